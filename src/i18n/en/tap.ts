export const tap = {
  padLabel: 'TAP',
  padName: 'Tap on each beat',
  reset: 'Reset',
  status: {
    idle: '{{tapCount}} taps',
    firstTap: '1 tap',
    provisional: '{{tapCount}} taps · keep going',
    stable: '{{tapCount}} taps · stable',
    tooFast: '{{tapCount}} taps · too fast',
    tooSlow: '{{tapCount}} taps · too slow',
  },
  fit: '{{value}} ±{{margin}} over {{tapCount}} taps',
  // Shown in the space reserved for `fit`, so none may be longer than it.
  hints: {
    idle: 'Tap once on each beat',
    provisional: 'Stable from four taps',
    stable: 'More taps refine it',
    tooFast: 'Reads up to {{max}} BPM',
    tooSlow: 'Reads down to {{min}} BPM',
    varied: 'The tempo has varied',
  },
  spokenStatus: {
    tooFast: 'Too fast to read. Tap every other beat.',
    tooSlow: 'Too slow to read. Tap twice as often.',
  },
} as const;
