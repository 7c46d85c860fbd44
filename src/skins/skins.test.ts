import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { dark } from './dark';
import { skins } from './skins';

extend([a11yPlugin]);

// WCAG 2.2 level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TEXT_COLOR_KEYS = ['textColor', 'mutedColor', 'accentColor', 'dangerColor'] as const;

describe.each(Object.values(skins))('$name', (skin) => {
  test.each(Object.entries(skin.surfaces))(
    'every text colour is legible on %s',
    (_name, surface) => {
      const illegibleKeys = TEXT_COLOR_KEYS.filter(
        (key) => colord(surface[key]).contrast(surface.color) < MIN_TEXT_CONTRAST,
      );
      expect(illegibleKeys).toEqual([]);
    },
  );

  test('dimmed segments stand out from unlit ones', () => {
    const contrast = colord(skin.surfaces.display.mutedColor).contrast(skin.readout.unlitColor);
    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test('bundles every font that it uses', () => {
    const textStyles = [
      ...Object.values(skin.text),
      skin.pad.label,
      skin.gauge.numerals,
      skin.gauge.tempoTerms ?? skin.gauge.numerals,
    ];
    const usedFamilies = new Set(textStyles.map((style) => style.fontFamily));
    expect(usedFamilies).toEqual(new Set(Object.keys(skin.fonts)));
  });
});

test('Dark has no bright surface', () => {
  const luminances = Object.values(dark.surfaces).map(({ color }) => colord(color).luminance());
  expect(Math.max(...luminances)).toBeLessThanOrEqual(0.01);
});
