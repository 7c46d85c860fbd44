export const live = {
  start: 'Start',
  stop: 'Stop',
  last: 'Last',
  confidence: 'Confidence',
  rivals: 'Could also be',
  useRival: '{{value}} beats per minute, use this tempo instead',
  status: {
    ready: 'Play some music, then press Start.',
    permission: 'Waiting for the microphone…',
    buffering: 'Finding the beat…',
    listening: 'Listening',
    uncertain: 'Listening. Not sure yet.',
    noBeat: 'No steady beat',
    quiet: "Can't hear music. Move closer or try Tap.",
    stopped: 'Stopped',
    interruption: 'Stopped by a call or other audio.',
    background: 'Stopped when you left the app.',
    error: 'Not listening',
  },
  spokenStatus: {
    quiet: 'Too quiet to read.',
    noBeat: 'No beat found.',
    interruption: 'Listening was interrupted.',
    error: 'Cannot listen. The reason is at the top of the screen.',
  },
  errors: {
    permissionDenied: {
      title: 'Microphone access is off',
      body: 'Live needs the microphone to hear the music. Nothing is recorded or sent anywhere. Tap and Metronome work without it.',
    },
    noMicrophone: {
      title: 'No microphone found',
      body: 'Connect a microphone and press Start, or use Tap.',
    },
    microphoneBusy: {
      title: 'The microphone is in use',
      body: 'End the call or close the app that is using it, then press Start.',
    },
    insecureOrigin: {
      title: 'This page cannot use the microphone',
      body: 'Browsers allow it only on secure pages. Open the app from an address that begins with https.',
    },
    captureFailed: {
      title: 'The microphone stopped working',
      body: 'Press Start to try again, or use Tap.',
    },
  },
  openSettings: 'Microphone settings',
  permissionHelp: {
    title: 'Allow the microphone',
    openSiteSettings: '1. Press the icon at the left of the address bar.',
    allow: '2. Set Microphone to Allow.',
    restart: '3. Come back here and press Start.',
  },
} as const;
