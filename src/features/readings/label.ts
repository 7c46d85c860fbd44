import { collectGraphemes } from 'unicode-segmenter/grapheme';

/** In grapheme clusters, so that an emoji counts as one character. */
export const MAX_LABEL_LENGTH = 40;

function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : collectGraphemes(text).slice(0, maxLength).join('');
}

export function getLabelLength(text: string): number {
  return collectGraphemes(text).length;
}

export function convertToSingleLine(text: string): string {
  return text.replace(/[\r\n\t]+/g, ' ').trim();
}

/** The form in which a label is stored. */
export function normalizeLabel(text: string): string {
  return truncateText(convertToSingleLine(text), MAX_LABEL_LENGTH).trimEnd();
}

/** The text after the caret if `nextText` is `previousText` with one insertion; otherwise ''. */
function findTextAfterInsertion(previousText: string, nextText: string): string {
  let prefix = '';
  for (const grapheme of collectGraphemes(previousText)) {
    if (!nextText.startsWith(prefix + grapheme)) break;
    prefix += grapheme;
  }
  const suffix = previousText.slice(prefix.length);
  return nextText.endsWith(suffix) ? suffix : '';
}

/** Like a field's `maxLength`, in graphemes: it cuts the insertion, not the text already there. */
export function limitLabelEdit(previousText: string, nextText: string): string {
  if (getLabelLength(nextText) <= MAX_LABEL_LENGTH) return nextText;
  const suffix = findTextAfterInsertion(previousText, nextText);
  const head = nextText.slice(0, nextText.length - suffix.length).trimStart();
  return truncateText(head, Math.max(0, MAX_LABEL_LENGTH - getLabelLength(suffix))) + suffix;
}
