export const units = {
  open: 'Show as bars, steps, note lengths and pitch',
  hint: 'Bars, steps, ms, pitch ›',
  title: '{{value}} BPM',
  bars: { title: 'Bars per minute', in2: 'In 2', in3: 'In 3 (waltz)', in4: 'In 4' },
  steps: {
    title: 'Steps per minute',
    perBeat1: 'One step a beat',
    perBeat2: 'Two steps a beat',
    send: 'Send {{value}} to metronome',
  },
  notes: {
    title: 'Note lengths in ms',
    quarter: 'Beat',
    eighth: '1/8',
    sixteenth: '1/16',
    straight: '{{note}}',
    dotted: '{{note}} dotted',
    triplet: '{{note}} triplet',
  },
  pitch: {
    title: 'Pitch to match',
    pitchedTrack: 'Track to pitch',
    saved: {
      option: 'Saved track',
      explanation: 'Pitch a saved track. This one stays at {{value}}.',
      rowTitle: '{{name}}',
    },
    current: {
      option: 'This track',
      explanation: 'Pitch this track. The saved one stays as it is.',
      rowTitle: 'To match {{name}}',
    },
    percent: { faster: '+{{value}}%', slower: '−{{value}}%', unchanged: '{{value}}%' },
    instructions: {
      faster: 'Speed up from {{from}} to {{to}}',
      slower: 'Slow down from {{from}} to {{to}}',
      unchanged: 'Leave at {{from}}',
    },
    multiples: {
      same: '{{instruction}}',
      half: '{{instruction}} (half time)',
      double: '{{instruction}} (double time)',
    },
    showMore: 'Show more ({{remaining}})',
    noReadings: 'Save other tracks’ tempos to see which ones mix with this one.',
    noMatches: 'No saved reading is within {{limit}}% of this tempo, its half or its double.',
  },
} as const;
