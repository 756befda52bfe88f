import { createLazy } from '@/src/utils/cache/memoize';

import { correctBrand } from './correctBrand';
import { getCanonicalWords } from './spellings';

/** The words of a name that people write together: "geforcegtx", "laptopgpu". Each precedes its own prefixes. */
const JOINABLE_WORDS = [
  'nvidia geforce quadro nvs gtx gts gt rtx mx ti super',
  'amd ati radeon rx vega ryzen ai hx athlon phenom fx xp iii ii',
  'intel core ultra extreme pentium gold silver celeron xeon atom arc iris xe uhd hd',
  'laptop mobile mobility go maxq max pro plus gpu graphics',
];
/** The second half of a compound that counts cores: "quadcore", "vierkernprozessor", "dwurdzeniowy". */
const CORE_COMPOUND = /^(.{2,8}?)(?:core|kern|karn|coeur|cœur|rdzen|jadr|ъ?ядер|ядрен)/;
/** The short name of a handheld chip: "z1e" for "Z1 Extreme". */
export const EXTREME_ABBREVIATION = /z[12]e\b/;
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
  ten: ['ten', 'deca', 'zehn', 'десяти'],
  twelve: ['twelve', 'dodeca', 'zwolf', 'tolv'],
  sixteen: ['sixteen', 'hexadeca', 'sechzehn'],
};

/** Japanese has no spaces, so its known words are searched for inside a run of characters. */
const getJapaneseWordPattern = createLazy(() => {
  const words = [...getCanonicalWords().keys()].filter((spelling) => JAPANESE.test(spelling));
  return new RegExp(words.join('|'), 'g');
});

const getJoinableWordPattern = createLazy(
  () => new RegExp(JOINABLE_WORDS.join(' ').replaceAll(' ', '|'), 'g'),
);

function splitCompound(word: string): string[] {
  if (JAPANESE.test(word)) return word.match(getJapaneseWordPattern()) ?? [word];
  if (EXTREME_ABBREVIATION.test(word)) return [word.slice(0, -1), 'extreme'];
  const stem = CORE_COMPOUND.exec(word)?.[1];
  const countWord =
    stem && Object.keys(CORE_COUNT_STEMS).find((key) => CORE_COUNT_STEMS[key]?.includes(stem));
  if (countWord) return [countWord, 'core'];
  const nameWords = word.match(getJoinableWordPattern());
  return nameWords?.join('') === word ? nameWords : [word];
}

/** Returns the canonical words of one folded `word`; a compound has several. */
export function splitWord(word: string): string[] {
  return splitCompound(word).map((part) => getCanonicalWords().get(part) ?? correctBrand(part));
}
