import { createLazy, memoize } from '@/src/utils/cache/memoize';

import { SEPARATOR_KINDS } from './spellings';
import { EXTREME_ABBREVIATION, splitWord } from './splitWord';
import type { Token } from './token';

/** Trademark signs in ASCII: "core(tm)", "radeon tm". */
const TRADEMARK = /\((?:r|tm|c)\)|tm\b/;
/** "core" written together with its tier: "corei5". */
const CORE_BEFORE_TIER = /(?:intel)?core(?=i\d|tm)/;
/** Name words written together with the letter of a model: "celeron" in "celeronn2840", "phenomii" in "phenomiix4". */
const NAME_BEFORE_LETTER =
  /(?=[a-z]{3,22}\d)[a-z]*(?:celeron|pentium|gold|silver|xeon|atom|duo|quad|athlon|phenom|ii|quadro|tesla|rtx|radeon|pro(?!n)|arc|extreme|elite|plus(?=x))(?=(?:[a-z]|qx|s[lu])\d)/;
/** The same before a hyphen: "xeon" in "xeonw-3245". */
const NAME_BEFORE_HYPHENATED_LETTER = /(?:intel)?xeon(?=[a-z]-\d)/;
/** A tier written together with its model number: "i5" in "i58400", "r9" in "r9290", "e5" in "e52680". */
const TIER_BEFORE_NUMBER = /i[3579](?=\d{3})|r[579](?=[23]\d\d(?!\d))|[er][3579](?=\d{4})/;
/** A tier that only the word before it marks: "5" in "ryzen53500u", "7" in "ultra7155h", "x4" in "phenomiix4955". */
const TIER_AFTER_LINE = /(?<=ryzen)[3579](?=\d{4})|(?<=ultra)[3579](?=\d{3})|(?<=ii)x[2346](?=\d{3})/;
/** A tier before a number that is shorter than is usual in its line: "4" in "pentium4520", "3" in "ryzen330". */
const TIER_BEFORE_SHORT_NUMBER = /(?<=pentium)4(?=5[1-7]\d|6[3-7]\d)|(?<=ryzen)(?:3(?=30\b)|5(?=40\b))/;
/** "3d", "d3d", "x3d", "x3d2". */
const THREE_D = /x3d2|[dx]?3d(?![a-z])/;
/** One letter with one or two digits is a word: "i5", "x4", "a10", but not the version "v3.0". */
const SHORT_CODE = /[a-z]\d\d?(?!\d|\.\d(?!\.|\d\d))/;
/** An abbreviation whose full stop ends no sentence: "min." in "min. 4 GB". */
const ABBREVIATION = /(?:mind?|req)\./;
/** A run of Latin, Cyrillic or Japanese letters: "gtx", "ггц", "コア". */
const LETTERS = /[a-z\u00df-\u024f]+|[\u0400-\u04ff]+|[\u3040-\u9fff]+/;
/** A series with wildcard digits, Latin or Cyrillic: "5xxx", "10xx", "5x00". */
const WILDCARD_SERIES = /\d\d?(?:[xх]{2,3}|x00)/;
const DIGITS = /^\d+$/;
const NON_DIGITS = /\D/g;
/** "2.4", "2,66", the feature level "11_0" and the driver version "460.89". */
const DECIMAL = /\d(?:\d?[.,_]\d{1,3}|\d\d\.\d\d)(?!\d)/;
/** "970". Snapdragon numbers are written both ways: "78-100", "78100". */
const INTEGER = /\d\d-100(?!\d)|\d+/;
/** A dash counts only before a space, so "i5-8400" has none. */
const PUNCTUATION = /[/|\\.,;:!&+*×()[\]{}、。【】]|[-–—]$/;
/** What may stand between two lexemes of a chunk: "-" in "i5-8400", "@" in "2500k@3.3ghz". */
const GAP = /[\s@'’"_~‐-―−-]/;
const HYPHEN = /[‐-―−-]/;
/** A whole lexeme that is a number: "2,66" but not "3d". */
const NUMBER = /^\d(?:.*\d)?$/;
/** A whole chunk that is a model number with an optional tier and suffix: "i5-8400", "fx-6300", "5600x", "970". */
const PLAIN_MODEL = /^(?:([a-z]\d\d?|fx)-)?(\d{3,})([a-z]+)?$/;
const TRADEMARKS = ['(r)', '(tm)', '(c)', 'tm'];

const getLexemePattern = createLazy(() => {
  const patterns = [
    TRADEMARK,
    CORE_BEFORE_TIER,
    NAME_BEFORE_LETTER,
    NAME_BEFORE_HYPHENATED_LETTER,
    TIER_BEFORE_NUMBER,
    TIER_AFTER_LINE,
    TIER_BEFORE_SHORT_NUMBER,
    THREE_D,
    EXTREME_ABBREVIATION,
    SHORT_CODE,
    ABBREVIATION,
    LETTERS,
    WILDCARD_SERIES,
    DECIMAL,
    INTEGER,
    PUNCTUATION,
  ];
  return new RegExp(`${GAP.source}?(?:${patterns.map(({ source }) => source).join('|')})`, 'g');
});

export function createWordToken(text: string, isJoined: boolean): Token {
  return { kind: SEPARATOR_KINDS.get(text) ?? 'word', text, value: 0, isJoined };
}

function createNumberToken(text: string, gap: string): Token {
  // Only "2,66", "11_0" and "78-100" need the replacements.
  const value = Number(text) || Number(text.replace(',', '.').replace('_', '.').replace('-', ''));
  return { kind: 'number', text, value, isJoined: gap === '' || HYPHEN.test(gap) };
}

const getLexemeTokens = memoize((lexeme: string): readonly Token[] => {
  const gap = lexeme.length > 1 && GAP.test(lexeme.charAt(0)) ? lexeme.charAt(0) : '';
  const text = lexeme.slice(gap.length);
  if (DIGITS.test(text)) return [createNumberToken(text, gap)];
  if (TRADEMARKS.includes(text)) return [];
  if (WILDCARD_SERIES.test(text))
    return [createNumberToken(text.replace(NON_DIGITS, '0'), gap), createWordToken('series', false)];
  if (NUMBER.test(text)) return [createNumberToken(text, gap)];
  return splitWord(text).map((word) => createWordToken(word, gap === ''));
});

function lexChunk(chunk: string): Token[] {
  const tokens: Token[] = [];
  chunk.match(getLexemePattern())?.forEach((lexeme) => tokens.push(...getLexemeTokens(lexeme)));
  return tokens;
}

const getSuffixTokens = memoize(lexChunk);

function createModelTokens(tier = '', digits = '', suffix = ''): readonly Token[] {
  const numberTokens: Token[] = [
    { kind: 'number', text: digits, value: Number(digits), isJoined: tier !== '' },
  ];
  return tier || suffix ? splitChunk(tier).concat(numberTokens, getSuffixTokens(suffix)) : numberTokens;
}

/** Returns the tokens of folded text without spaces. Texts reuse few chunks, so their tokens are shared. */
export const splitChunk = memoize((chunk: string): readonly Token[] => {
  // Most new chunks differ from an earlier one only in their model number, which needs no lexing.
  const model = PLAIN_MODEL.exec(chunk);
  return model ? createModelTokens(model[1], model[2], model[3]) : lexChunk(` ${chunk}`);
});
