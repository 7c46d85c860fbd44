import { range } from 'd3-array';

const FORMULA_OR_BOOLEAN = /^'*([=+\-@]|(true|false|wahr|falsch)$)/i;
const NUMBER_CHARACTERS = /[\d\s.,:/%()+\-$€£¥]+/;
/** As in 3 AM, 1e5 and 2026-01-01T10:00. */
const NUMBER_WORD = /^([ap]m?|e|t)?$/;
const MIN_ABBREVIATION_LENGTH = 3;

/** The months and weekdays, in lower case. */
function listDateNames(locale: string | undefined): string[] {
  // The first days of the twelve months fall on all seven weekdays.
  const dates = range(12).map((monthIndex) => new Date(2026, monthIndex, 1, 12));
  return [{ month: 'long' } as const, { weekday: 'long' } as const].flatMap((options) => {
    const formatter = new Intl.DateTimeFormat(locale, options);
    return dates.map((date) => formatter.format(date).toLowerCase());
  });
}

/** Covers every label that any locale escapes, so that a file imports on any device. */
function hasEscapePrefix(cell: string): boolean {
  return cell.startsWith("'") && (FORMULA_OR_BOOLEAN.test(cell) || /\d/.test(cell));
}

/**
 * Returns a function that adds an apostrophe to text that a spreadsheet in English or in `locale`
 * would evaluate (=Intro) or convert to a number or a date (007, $5, 3 AM, March 2020).
 */
export function createCellEscaper(locale?: string): (text: string) => string {
  const dateNames = ['en', locale].flatMap(listDateNames);
  const isDateName = (word: string) =>
    word.length >= MIN_ABBREVIATION_LENGTH && dateNames.some((name) => name.startsWith(word));

  return (text) => {
    const words = text.toLowerCase().split(NUMBER_CHARACTERS);
    const isNumeric =
      /\d/.test(text) && words.every((word) => NUMBER_WORD.test(word) || isDateName(word));
    return isNumeric || FORMULA_OR_BOOLEAN.test(text) || hasEscapePrefix(text) ? `'${text}` : text;
  };
}

export function unescapeCellText(cell: string): string {
  return hasEscapePrefix(cell) ? cell.slice(1) : cell;
}
