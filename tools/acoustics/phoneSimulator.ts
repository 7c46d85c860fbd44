import { createRandom, type Random } from '../../test/sound/random';
import {
  applyGain,
  convertDecibelsToGain,
  measureEnergy,
  measureLevel,
  mixInto,
  mixSignals,
  setLevel,
} from '../../test/sound/signal';
import type { MonoAudio } from '../corpus/audioFile';
import { createConvolver, type Convolver } from './convolver';
import { resample } from './resample';

/** Impulse responses and noise recordings. `T` is a list entry or its decoded audio. */
export interface AcousticSources<T> {
  loudspeakers: T[];
  rooms: T[];
  noises: T[];
  microphones: T[];
}

/** Returns what a phone records when `samples` is played. The length does not change. */
export type PhoneSimulator = (samples: Float32Array, seed: number) => Float32Array;

const LOUDSPEAKER_PROBABILITY = 0.5;
const DIRECT_TO_REVERBERANT_DB = [-6, 6] as const;
const SIGNAL_TO_NOISE_DB = [5, 20] as const;
const LEVEL_DBFS = [-40, -18] as const;
const DIRECT_SOUND_SECONDS = 0.0025;

/** Returns a room's response without its direct sound, scaled to the energy of a unit impulse. */
function extractReverberation({ samples, sampleRate }: MonoAudio): MonoAudio {
  const tail = samples.slice().fill(0, 0, Math.round(DIRECT_SOUND_SECONDS * sampleRate));
  return { samples: applyGain(tail, 1 / (Math.sqrt(measureEnergy(tail)) || 1)), sampleRate };
}

/** Returns `length` samples from a random position, wrapping around at the recording's end. */
function takeLoopedExcerpt(recording: Float32Array, length: number, random: Random): Float32Array {
  const excerpt = new Float32Array(length);
  const firstOffset = -random.integer(0, recording.length);
  for (let offset = firstOffset; offset < length; offset += recording.length) {
    mixInto(excerpt, recording, offset);
  }
  return excerpt;
}

/**
 * Creates the chain loudspeaker, room, noise, microphone, level for audio at `sampleRate`.
 * A seed picks one of each source and the ratios.
 */
export function createPhoneSimulator(
  sources: AcousticSources<MonoAudio>,
  sampleRate: number,
): PhoneSimulator {
  for (const [name, list] of Object.entries(sources)) {
    if (list.length === 0) throw new RangeError(`sources.${name} must not be empty`);
  }

  const convertRate = (audio: MonoAudio) => resample(audio.samples, audio.sampleRate, sampleRate);
  // Scaling by the ratio of the rates keeps the filter's gain the same at every rate.
  const createFilter = (response: MonoAudio): Convolver =>
    createConvolver(applyGain(convertRate(response), response.sampleRate / sampleRate));

  const loudspeakers = sources.loudspeakers.map(createFilter);
  const reverberations = sources.rooms.map(extractReverberation).map(createFilter);
  const noises = sources.noises.map(convertRate);
  const microphones = sources.microphones.map(createFilter);

  return (samples, seed) => {
    const random = createRandom(seed);
    const direct = random.chance(LOUDSPEAKER_PROBABILITY)
      ? random.pick(loudspeakers)(samples)
      : samples;

    const inRoom = random.pick(reverberations)(direct);
    mixInto(inRoom, direct, 0, convertDecibelsToGain(random.uniform(...DIRECT_TO_REVERBERANT_DB)));

    const noise = takeLoopedExcerpt(random.pick(noises), samples.length, random);
    const noiseDbfs = measureLevel(inRoom) - random.uniform(...SIGNAL_TO_NOISE_DB);
    const atMicrophone = mixSignals(inRoom, setLevel(noise, noiseDbfs));

    return setLevel(random.pick(microphones)(atMicrophone), random.uniform(...LEVEL_DBFS));
  };
}
