import { createLazy } from '../memoize';
import { correctBrand } from './correctBrand';
import { getCanonicalWords } from './spellings';

/** A brand written together with the next word of the name: "geforcegtx", "phenomii". */
const JOINED_BRAND =
  /^(nvidia|geforce|amd|ati|radeon|intel|athlon|phenom|pentium)(gt[sx]?|rt?x|u?hd|fx|xp|ii+|core|geforce|radeon|ryzen)$/;
/** The second half of a compound that counts cores: "quadcore", "vierkernprozessor", "dwurdzeniowy". */
const CORE_COMPOUND = /^(.{2,8}?)(?:core|kern|karn|coeur|cœur|rdzen|jadr|ъ?ядер|ядрен)/;
const JAPANESE = /^[\u3040-\u9fff]/;

/** Canonical count word → the folded stems that start such a compound. */
const CORE_COUNT_STEMS: Record<string, readonly string[]> = {
  single: ['single', 'ein', 'einzel', 'mono', 'jedno', 'одно', 'едно'],
  dual: [
    'dual',
    'duo',
    'multi',
    'zwei',
    'doppel',
    'bi',
    'dwu',
    'dvou',
    'tva',
    'dubbel',
    'to',
    'двух',
    'дво',
    'дву',
  ],
  quad: ['quad', 'vier', 'quadri', 'cztero', 'ctyr', 'fyr', 'fire', 'четырех', 'чотири', 'четири'],
  hexa: ['hexa', 'six', 'sechs', 'szescio', 'sesti', 'sex', 'seks', 'шести', 'шест'],
  octa: ['octa', 'octo', 'acht', 'osmio', 'osmi', 'atta', 'otte', 'восьми', 'осем'],
};

/** Japanese has no spaces, so its known words are searched for inside a run of characters. */
const getJapaneseWordPattern = createLazy(() => {
  const words = [...getCanonicalWords().keys()].filter((spelling) => JAPANESE.test(spelling));
  return new RegExp(words.join('|'), 'g');
});

function splitCompound(word: string): string[] {
  if (JAPANESE.test(word)) return word.match(getJapaneseWordPattern()) ?? [word];
  const stem = CORE_COMPOUND.exec(word)?.[1];
  const countWord =
    stem && Object.keys(CORE_COUNT_STEMS).find((key) => CORE_COUNT_STEMS[key]?.includes(stem));
  if (countWord) return [countWord, 'core'];
  return JOINED_BRAND.exec(word)?.slice(1) ?? [word];
}

/** Returns the canonical words of one folded `word`; a compound has several. */
export function splitWord(word: string): string[] {
  return splitCompound(word).map((part) => getCanonicalWords().get(part) ?? correctBrand(part));
}
