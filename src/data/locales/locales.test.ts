import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../schemas/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;

function flattenEntries(value, keyPath = []) {
  if (typeof value === 'string') return [[keyPath.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...keyPath, key]));
}

function readStrings(language) {
  return new Map(flattenEntries(JSON.parse(readFileSync(path.join(__dirname, `${language}.json`), 'utf8'))));
}

const englishStrings = readStrings('en');
const getEnglishText = (key) => englishStrings.get(key.replace(PLURAL_SUFFIX, '_other'));
const listPlaceholders = (text) => (text.match(PLACEHOLDER) ?? []).sort();

describe.each(LANGUAGES)('locale %s', (language) => {
  it('has every English key, in each plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...englishStrings.keys()].flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
    );

    expect([...readStrings(language).keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  it('uses the placeholders of the English text', () => {
    const entries = [...readStrings(language)];

    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(
      entries.map(([key]) => [key, listPlaceholders(getEnglishText(key))]),
    );
  });

  it('has no blank text', () => {
    expect([...readStrings(language)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each(LANGUAGES.filter((language) => language !== 'en'))(
  'locale %s leaves no sentence in English',
  (language) => {
    const untranslated = [...readStrings(language)].filter(
      ([key, text]) => /[a-z]{2,} [a-z]{2,} [a-z]{2,}/.test(text) && text === getEnglishText(key),
    );

    expect(untranslated).toEqual([]);
  },
);

function readSourceCode() {
  return ['app', 'components', 'plugins', 'src']
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('');
}

it('uses every English key in the source, literally or through a template of its group', () => {
  const sourceCode = readSourceCode();
  const keys = [...englishStrings.keys()].map((key) => key.replace(PLURAL_SUFFIX, ''));
  const isUsed = (key) => sourceCode.includes(`'${key}'`) || sourceCode.includes(key.replace(/\w+$/, '${'));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});
