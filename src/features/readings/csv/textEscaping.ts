// A spreadsheet evaluates a cell that starts like a formula, and converts one such as 7/4 or 007
// to a date or a number. Leading apostrophes are matched too, which makes escaping reversible.
const NEEDS_ESCAPING = /^'*([=+\-@]|[.(]?\d[\d\s.,:/%)e+-]*$|(true|false)$)/i;

export function escapeCellText(text: string): string {
  return NEEDS_ESCAPING.test(text) ? `'${text}` : text;
}

export function unescapeCellText(cell: string): string {
  return cell.startsWith("'") && NEEDS_ESCAPING.test(cell) ? cell.slice(1) : cell;
}
