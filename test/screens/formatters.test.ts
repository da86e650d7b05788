import { createI18n } from '../../src/i18n/createI18n';
import { createFormatters, formatDuration, formatPreciseDuration } from '../../src/i18n/formatters';

function getFormatters(languageTag: string) {
  return createFormatters(languageTag, createI18n([languageTag]).t);
}

test.each([
  [0, '0:00', '0:00.0'],
  [7_999, '0:07', '0:07.9'],
  [600_000, '10:00', '10:00.0'],
])('%d ms is %s, or %s precisely', (durationMs, expected, expectedPrecise) => {
  expect(formatDuration(durationMs)).toBe(expected);
  expect(formatPreciseDuration(durationMs)).toBe(expectedPrecise);
});

test.each([
  ['en-US', 0, '0\u00A0KB'],
  ['en-US', 999_900, '1\u00A0MB'],
  ['en-US', 10_840_000, '10.8\u00A0MB'],
  ['en-US', 412_400_000, '412\u00A0MB'],
  ['de-DE', 1_500_000_000, '1,5\u00A0GB'],
])('in %s, %d bytes are %s', (languageTag, byteCount, expected) => {
  expect(getFormatters(languageTag).formatByteCount(byteCount)).toBe(expected);
});

test.each([
  ['en-GB', new Date(2026, 0, 10, 9, 38), 'Today, 9:38'],
  ['en-US', new Date(2026, 0, 9, 23, 59), 'Yesterday'],
  ['en-US', new Date(2026, 0, 6), 'Jan 6'],
  ['en-US', new Date(2025, 11, 28), 'Dec 28, 2025'],
  ['ja-JP', new Date(2026, 0, 6), '1月6日'],
])('in %s, on 10 January 2026, %s is "%s"', (languageTag, date, expected) => {
  const now = new Date(2026, 0, 10, 12);

  expect(getFormatters(languageTag).formatDate(date.toISOString(), now)).toBe(expected);
});

test('a percentage is rounded down, so that 100% means finished', () => {
  expect(getFormatters('en-US').formatPercent(0.999)).toBe('99%');
});
