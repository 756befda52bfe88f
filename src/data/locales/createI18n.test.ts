import { formatDate, formatGb } from '@/src/utils/format/formatValues';

import { createI18n } from './createI18n';

it.each([
  ['en', '1,500.5 GB'],
  ['de', '1.500,5 GB'],
  ['pt-BR', '1.500,5 GB'],
  ['fr', '1\u202F500,5 Go'],
  ['uk', '1\u00A0500,5 ГБ'],
])('formats a number and its unit in %s', (locale, expected) => {
  expect(formatGb(1500.5, createI18n(locale).t)).toBe(expected);
});

it.each([
  ['en-US', 'Mar 5, 2026'],
  ['en-GB', '5 Mar 2026'],
  ['de', '5. März 2026'],
  ['ja', '2026年3月5日'],
])('formats a date in %s', (locale, expected) => {
  expect(formatDate(new Date(2026, 2, 5).toISOString(), createI18n(locale).t)).toBe(expected);
});

it.each(['pt-PT', 'pt-BR'])('uses the one Portuguese translation for %s', (locale) => {
  expect(createI18n(locale).resolvedLanguage).toBe('pt');
});

it('falls back to English for an unsupported language', () => {
  expect(createI18n('it-IT').t('settings.title')).toBe('Settings');
});

it.each([`Tom's "<PC>" & co`, '{{name}}', '$t(common.save)', '$& $1'])(
  'leaves the user text %s as entered',
  (name) => {
    expect(createI18n('en').t('rig.deleteTitle', { name })).toBe(`Delete ${name}?`);
  },
);

describe('with the polyfill in place of Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;

  beforeAll(() => {
    Reflect.deleteProperty(Intl, 'PluralRules');
    jest.requireActual('intl-pluralrules');
  });
  afterAll(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each([
    ['pl-PL', ['1 gra', '2 gry', '5 gier', '12 gier', '21 gier', '22 gry']],
    ['uk', ['1 гра', '2 гри', '5 ігор', '12 ігор', '21 гра', '22 гри']],
    ['cs', ['1 hra', '2 hry', '5 her', '12 her', '21 her', '22 her']],
  ])('selects the plural forms of %s', (locale, expected) => {
    const { t } = createI18n(locale);

    expect([1, 2, 5, 12, 21, 22].map((count) => t('format.games', { count }))).toEqual(expected);
  });
});
