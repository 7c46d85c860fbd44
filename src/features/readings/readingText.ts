import type { readings as readingStrings } from '../../i18n/en/readings';
import { i18n } from '../../i18n/i18n';
import { MAX_LABEL_LENGTH } from './label';

const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});
const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  return i18n.t('readings.dateAndTime', {
    date: dateFormat.format(date),
    time: timeFormat.format(date),
  });
}

/** Chooses the plural form itself: i18next would need Intl.PluralRules, which Hermes lacks. */
export function formatCount(key: keyof typeof readingStrings.counts, count: number): string {
  return i18n.t(`readings.counts.${key}.${count === 1 ? 'one' : 'other'}`, {
    total: count.toLocaleString(),
    maxLength: MAX_LABEL_LENGTH,
  });
}
