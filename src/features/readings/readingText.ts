import type { readings as readingStrings } from '../../i18n/en/readings';
import { i18n } from '../../i18n/i18n';
import { MAX_LABEL_LENGTH } from './label';

const DAY_OPTIONS = { month: 'short', day: 'numeric' } as const;
const dayAndYearFormat = new Intl.DateTimeFormat(undefined, { ...DAY_OPTIONS, year: 'numeric' });
const dayAndTimeFormat = new Intl.DateTimeFormat(undefined, {
  ...DAY_OPTIONS,
  hour: 'numeric',
  minute: '2-digit',
});

/** The day and time within the current year; otherwise the day and year. */
export function formatTimestamp(timestamp: string): string {
  const date = new Date(timestamp);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return (isCurrentYear ? dayAndTimeFormat : dayAndYearFormat).format(date);
}

/** Chooses the plural form without Intl.PluralRules, which Hermes lacks. */
export function formatCount(key: keyof typeof readingStrings.counts, count: number): string {
  return i18n.t(`readings.counts.${key}.${count === 1 ? 'one' : 'other'}`, {
    total: count.toLocaleString(),
    maxLength: MAX_LABEL_LENGTH,
  });
}
