import { join } from 'node:path';
import { MICROPHONE_SAMPLE_RATE as sampleRate, writeMicrophoneWav } from '../browser/microphone';
import { generateClickTrack } from '../sound/clickTrack';
import { generateSilence } from '../sound/signal';

/** Eight beats: the fewest at 128 BPM that are a whole number of samples. */
const LOOP_SECONDS = 3.75;

const sounds = {
  clickTrack: generateClickTrack({ bpm: 128, durationSeconds: LOOP_SECONDS, sampleRate }),
  silence: generateSilence({ durationSeconds: 0.25, sampleRate }),
};
for (const [name, samples] of Object.entries(sounds)) {
  writeMicrophoneWav(join(__dirname, 'sounds', `${name}.wav`), samples);
}
