import fc from 'fast-check';

import { createBlockCollector } from './blockCollector';

test('passes on every complete block of its input, in order', () => {
  const chunkLists = fc.array(fc.array(fc.nat(1000)));
  const property = fc.property(chunkLists, fc.integer({ min: 1, max: 9 }), (chunks, length) => {
    const received: number[] = [];
    const collect = createBlockCollector(length, (block) => received.push(...block));

    chunks.forEach((chunk) => collect(Float32Array.from(chunk)));

    const sent = chunks.flat();
    expect(received).toEqual(sent.slice(0, sent.length - (sent.length % length)));
  });
  fc.assert(property, { seed: 1 });
});
