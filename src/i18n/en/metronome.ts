export const metronome = {
  settings: {
    bpm: 'From (BPM)',
    accentFirst: 'Accent the first beat',
    beatsPerBar: 'Beats per bar',
    clicksPerBeat: 'Subdivisions',
    hasRamp: 'Tempo ramp',
    rampTargetBpm: 'To (BPM)',
    rampStepBpm: 'BPM per step',
    rampBarCount: 'Bars per step',
    hasSilentBars: 'Silent bars',
    playedBarCount: 'Bars to play',
    mutedBarCount: 'Bars to mute',
    volume: 'Click volume',
    hasVibration: 'Vibrate on the beat',
  },
} as const;
