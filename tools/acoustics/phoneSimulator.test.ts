import { extent, range } from 'd3-array';

import { measureLevel } from '../../test/sound/signal';
import { createPhoneSimulator } from './phoneSimulator';

const SAMPLE_RATE = 8_000;
const LENGTH = 400;
const LOUDSPEAKER_DELAY = 10;
const ECHO_DELAY = 100;

function createImpulse(delay: number) {
  return { samples: new Float32Array(LENGTH).fill(1, delay, delay + 1), sampleRate: SAMPLE_RATE };
}

// Pure delays and constant noise, so that each stage can be read back from the output.
const SOURCES = {
  loudspeakers: [createImpulse(LOUDSPEAKER_DELAY)],
  rooms: [createImpulse(ECHO_DELAY)],
  noises: [{ samples: new Float32Array(30).fill(1), sampleRate: SAMPLE_RATE }],
  microphones: [createImpulse(0)],
};
const simulatePhone = createPhoneSimulator(SOURCES, SAMPLE_RATE);

function measureSimulation(seed: number) {
  const output = simulatePhone(createImpulse(0).samples, seed);
  const noise = output[LENGTH - 1];
  const hasLoudspeaker = output[LOUDSPEAKER_DELAY] > output[0];
  const delay = hasLoudspeaker ? LOUDSPEAKER_DELAY : 0;
  const direct = output[delay] - noise;
  const echo = output[delay + ECHO_DELAY] - noise;
  return {
    hasLoudspeaker,
    directToReverberantDb: 20 * Math.log10(direct / echo),
    signalToNoiseDb: 10 * Math.log10((direct ** 2 + echo ** 2) / (LENGTH * noise ** 2)),
    levelDbfs: measureLevel(output),
  };
}

const simulations = range(500).map(measureSimulation);

test.each([
  ['directToReverberantDb', -6, 6],
  ['signalToNoiseDb', 5, 20],
  ['levelDbfs', -40, -18],
] as const)('%s ranges from %i to %i over the seeds', (name, min, max) => {
  expect(extent(simulations, (simulation) => simulation[name])).toEqual([
    expect.closeTo(min, 0),
    expect.closeTo(max, 0),
  ]);
});

test('uses a loudspeaker for half of the seeds', () => {
  const loudspeakerCount = simulations.filter(({ hasLoudspeaker }) => hasLoudspeaker).length;

  expect(loudspeakerCount / simulations.length).toBeCloseTo(0.5, 1);
});

test('gives the same result for the same seed', () => {
  expect(measureSimulation(7)).toEqual(simulations[7]);
});

test('names an empty list of sources', () => {
  expect(() => createPhoneSimulator({ ...SOURCES, rooms: [] }, SAMPLE_RATE)).toThrow(
    'sources.rooms',
  );
});
