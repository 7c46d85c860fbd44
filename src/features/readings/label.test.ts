import fc from 'fast-check';
import { getLabelLength, limitLabelEdit, normalizeLabel } from './label';

const anyText = fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' });

describe('normalizeLabel', () => {
  test.each([
    ['  Warmup ', 'Warmup'],
    ['   ', ''],
    ['Side A\r\nTrack 2', 'Side A Track 2'],
  ])('turns %j into %j', (text, expected) => {
    expect(normalizeLabel(text)).toBe(expected);
  });

  test.each(['a', '👩‍👩‍👧‍👦', '🇧🇷', '👍🏽', 'e\u0301'])('keeps 40 whole %s', (character) => {
    expect(normalizeLabel(character.repeat(41))).toBe(character.repeat(40));
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(anyText.map(normalizeLabel), (label) => normalizeLabel(label) === label),
      { seed: 1 },
    );
  });
});

describe('limitLabelEdit', () => {
  test('keeps a trailing space while typing', () => {
    expect(limitLabelEdit('Blue', 'Blue ')).toBe('Blue ');
  });

  test('cuts a long paste at its end', () => {
    expect(limitLabelEdit('old', `new${'x'.repeat(60)}`)).toBe(`new${'x'.repeat(37)}`);
  });

  test('cuts an insertion rather than the text after it', () => {
    const head = 'a'.repeat(35);
    expect(limitLabelEdit(`${head}end`, `${head}12345end`)).toBe(`${head}12end`);
  });

  test('never exceeds the limit', () => {
    fc.assert(
      fc.property(anyText.map(normalizeLabel), anyText, (previousText, nextText) => {
        expect(getLabelLength(limitLabelEdit(previousText, nextText))).toBeLessThanOrEqual(40);
      }),
      { seed: 1 },
    );
  });
});
