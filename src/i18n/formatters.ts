import type { TFunction } from 'i18next';

const BYTE_UNITS = ['KB', 'MB', 'GB', 'TB'];
const NO_BREAK_SPACE = '\u00A0';

/** 0:07. Rounds down, as a player's clock does. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(Math.max(0, durationMs) / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** 0:07.0 */
export function formatPreciseDuration(durationMs: number): string {
  return `${formatDuration(durationMs)}.${Math.floor(Math.max(0, durationMs) / 100) % 10}`;
}

/** Intl formatters are slow to construct, so one set is shared per language. */
export function createFormatters(languageTag: string, t: TFunction) {
  const integerFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const timeFormat = new Intl.DateTimeFormat(languageTag, { hour: 'numeric', minute: '2-digit' });
  const dayOptions = { month: 'short', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(languageTag, dayOptions);
  const yearFormat = new Intl.DateTimeFormat(languageTag, { ...dayOptions, year: 'numeric' });

  /** Decimal units, as both systems' storage settings use. */
  function formatByteCount(byteCount: number): string {
    let value = byteCount / 1000;
    let unitIndex = 0;
    while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
      value /= 1000;
      unitIndex += 1;
    }
    const numberFormat = unitIndex > 0 && value < 100 ? decimalFormat : integerFormat;
    return `${numberFormat.format(value)}${NO_BREAK_SPACE}${BYTE_UNITS[unitIndex]}`;
  }

  /** "Today, 9:38", "Yesterday", "Jan 6" or "Dec 28, 2025". */
  function formatDate(isoDate: string, now = new Date()): string {
    const date = new Date(isoDate);
    const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
    if (date.toDateString() === now.toDateString()) {
      return t('today', { time: timeFormat.format(date) });
    }
    if (date.toDateString() === yesterday.toDateString()) {
      return t('yesterday');
    }
    return (date.getFullYear() === now.getFullYear() ? dayFormat : yearFormat).format(date);
  }

  /** `ratio` is 0 to 1. Rounds down, so that 100% means finished. */
  function formatPercent(ratio: number): string {
    return t('percent', { value: Math.floor(ratio * 100) });
  }

  return { formatByteCount, formatDate, formatDuration, formatPreciseDuration, formatPercent };
}

export type Formatters = ReturnType<typeof createFormatters>;
