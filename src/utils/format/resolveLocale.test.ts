import { resolveLocale } from './resolveLocale';

function createLocale(tag) {
  const [languageCode, regionCode = null] = tag.split('-');
  return { languageCode, regionCode };
}

describe('the system setting', () => {
  it.each([
    [['de-AT', 'en-US'], 'de-AT'],
    [['pt-BR'], 'pt-BR'],
    [['es-419'], 'es-419'],
    [['ja'], 'ja'],
    [['it-IT', 'fr-CH', 'en-US'], 'fr-CH'],
  ])('takes the first supported language of %j with its region', (tags, expected) => {
    expect(resolveLocale('system', tags.map(createLocale))).toBe(expected);
  });

  it.each([[[createLocale('it-IT')]], [[{ languageCode: null, regionCode: null }]], [[]]])(
    'falls back to English for %j',
    (systemLocales) => {
      expect(resolveLocale('system', systemLocales)).toBe('en');
    },
  );

  it('drops a region code that is not a BCP 47 region', () => {
    expect(resolveLocale('system', [createLocale('en-US_POSIX')])).toBe('en');
  });
});

describe('a chosen language', () => {
  it('overrides the system language and region', () => {
    expect(resolveLocale('pl', [createLocale('de-DE')])).toBe('pl');
  });

  it('takes its region from the system list', () => {
    expect(resolveLocale('en', ['de-DE', 'en-GB'].map(createLocale))).toBe('en-GB');
  });
});
