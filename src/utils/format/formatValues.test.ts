import { createI18n } from '@/src/data/locales/createI18n';

import { formatByteLimit, formatDate, formatDateTime, formatGb, joinDetails } from './formatValues';

const LOCAL_TIMESTAMP = new Date(2026, 2, 14, 23, 5).toISOString();

it.each([
  ['en-US', '1,500.5 GB'],
  ['de-DE', '1.500,5 GB'],
])('formats gigabytes with the separators of %s', (locale, expectedText) => {
  expect(formatGb(1500.5, createI18n(locale).t).normalize('NFKC')).toBe(expectedText);
});

it('formats a byte limit in decimal megabytes', () => {
  expect(formatByteLimit(20_000_000, createI18n('en').t)).toBe('20 MB');
});

it.each([
  ['en-US', 'Mar 14, 2026'],
  ['en-GB', '14 Mar 2026'],
])('formats a date in the field order of %s', (locale, expectedText) => {
  expect(formatDate(LOCAL_TIMESTAMP, createI18n(locale).t)).toBe(expectedText);
});

it('formats a date with its local time', () => {
  expect(formatDateTime(LOCAL_TIMESTAMP, createI18n('en-GB').t)).toBe('14 Mar 2026, 23:05');
});

it('joins only the non-empty details', () => {
  expect(joinDetails(['Processor', '', null, undefined, false, 'AMD'])).toBe('Processor · AMD');
});
