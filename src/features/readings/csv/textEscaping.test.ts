import { createCellEscaper, unescapeCellText } from './textEscaping';

const escapeInGerman = createCellEscaper('de');

test.each(['3 AM', '4:33pm', 'March 2020', 'Dec-63', 'Mon 3/4', '$5', '5 €', ',5', 'falsch'])(
  'marks %s as text',
  (label) => {
    expect(createCellEscaper('en')(label)).toBe(`'${label}`);
  },
);

test.each(['1. Mai', '4 März 99'])(
  "marks %s, a date in the device's language, as text",
  (label) => {
    expect(escapeInGerman(label)).toBe(`'${label}`);
  },
);

test.each(['Track 5', 'September', 'Summer of 69', '9 to 5'])('leaves %s as it is', (label) => {
  expect(escapeInGerman(label)).toBe(label);
});

test.each(['1. Mai', "'1. Mai", "'99 mix"])('restores %s without knowing the language', (label) => {
  expect(unescapeCellText(escapeInGerman(label))).toBe(label);
});
