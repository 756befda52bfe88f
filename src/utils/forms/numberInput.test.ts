import * as fc from 'fast-check';

import { formatNumberInput, parseNumberInput } from './numberInput';

describe('parseNumberInput', () => {
  it.each([
    ['16', 16],
    ['23.8', 23.8],
    ['23,8', 23.8],
    [' 16\u00a0', 16],
    ['２３．８', 23.8],
    [',5', 0.5],
    ['16.', 16],
    ['0.125', 0.125],
    ['1000.125', 1000.125],
    ['-4', -4],
  ])('reads "%s" as %d', (text, expectedValue) => {
    expect(parseNumberInput(text)).toBe(expectedValue);
  });

  it.each(['', ' \t'])('reads blank %j as null', (text) => {
    expect(parseNumberInput(text)).toBeNull();
  });

  it.each(['1,000', '1.000', '512,000'])('reports "%s" as ambiguous', (text) => {
    expect(parseNumberInput(text)).toBe('ambiguous');
  });

  it.each(['abc', '16 GB', '1e3', '0x10', 'Infinity', '1.2.3', '1 6', '.', '-'])(
    'reports "%s" as invalid',
    (text) => {
      expect(parseNumberInput(text)).toBe('invalid');
    },
  );
});

describe('formatNumberInput', () => {
  it.each([
    [null, 'en', ''],
    [2000, 'en', '2000'],
    [23.8, 'de', '23,8'],
    [1.125, 'en', '1.1250'],
  ])('formats %s in %s as "%s"', (value, locale, expectedText) => {
    expect(formatNumberInput(value, locale)).toBe(expectedText);
  });

  it('returns text that parses back to the same value', () => {
    const values = fc.integer({ min: 1, max: 2_000_000 }).map((thousandths) => thousandths / 1000);
    const locales = fc.constantFrom('en', 'de', 'de-CH', 'fr', 'ja', 'tr', 'uk');

    fc.assert(
      fc.property(values, locales, (value, locale) => {
        expect(parseNumberInput(formatNumberInput(value, locale))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});
