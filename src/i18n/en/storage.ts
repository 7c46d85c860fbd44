export const storage = {
  notices: 'Storage notices',
  dismiss: 'Dismiss this notice',
  announcement: 'There is a problem with storage. The details are at the top of the screen.',
  readings: {
    writeFailed:
      "Couldn't save your readings. Storage may be full. Free some space and keep the app open: it keeps trying.",
    readFailed: "Couldn't open your saved readings. Nothing was erased, and the app keeps trying.",
    newerVersion:
      'Your readings were saved by a newer version of this app. Update it to see them. Until then, new readings are not kept.',
    storageUnavailable:
      'This browser gives the page no storage, so readings last only until you close it. Export them to keep them.',
    salvaged:
      'Some saved readings were damaged. The rest are here, and the damaged file was kept aside.',
    restored:
      'Your readings file was damaged, so the last good copy is back. Your latest change may be missing. The damaged file was kept aside.',
    reset: 'Your readings file was damaged and could not be recovered. It was kept aside.',
  },
  preferences: {
    writeFailed: "Couldn't save your settings. Storage may be full. The app keeps trying.",
    readFailed: "Couldn't open your settings. The app uses its defaults and keeps trying.",
    newerVersion:
      'Your settings were saved by a newer version of this app. Until you update it, changes to them are not kept.',
    storageUnavailable: 'Settings last only until you close this page.',
    salvaged: 'Some settings were damaged and are back at their defaults.',
    restored: 'Your settings file was damaged, so the last good copy is back.',
    reset: 'Your settings file was damaged, so the app is back at its defaults.',
  },
} as const;
