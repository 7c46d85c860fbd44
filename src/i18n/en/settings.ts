export const settings = {
  preferredRange: {
    title: 'Preferred range',
    auto: 'Auto',
    range: '{{min}}–{{max}}',
    autoDescription:
      'Live shows the tempo it finds most likely. Pick a range if it keeps reading half or double.',
    rangeDescription: 'Live halves or doubles its reading to stay between {{min}} and {{max}} BPM.',
  },
  privacy: {
    title: 'Privacy',
    options: 'Privacy options',
    accepted: 'Ads match the tab you have open.',
    rejected: 'You see the same ads as everyone else.',
    undecided: 'You have not made a choice about ads yet.',
    unavailable: 'The privacy options could not be opened. Try again.',
  },
  about: {
    title: 'About',
    processing: 'All processing is on-device. Microphone audio is never recorded or uploaded.',
    data: 'There is no account, and no personal data is collected.',
    offline: 'Everything but the ads works offline.',
    version: '$t(common.appName) {{version}}',
  },
} as const;
