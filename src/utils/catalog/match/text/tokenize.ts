import { foldText } from '@/src/utils/format/foldText';

import { createLazy, memoize } from '../memoize';
import { readQuantities } from './readQuantities';
import { getCanonicalWords, SEPARATOR_KINDS } from './spellings';
import { splitWord } from './splitWord';
import type { Token } from './token';

/** Trademark signs in ASCII: "intel(r) core(tm)", "radeon tm". */
const TRADEMARK = /\((?:r|tm|c)\)|tm\b/;
/** "core" written together with its tier: "corei5". */
const CORE_BEFORE_TIER = /(?:intel)?core(?=i\d|tm)/;
/** The "x" of "direct x11" belongs to the word, not to the version. */
const SPACED_DIRECTX = /direct[ -]x/;
/** A tier written together with its model number: "i5" in "i58400", "r9" in "r9290". */
const TIER_BEFORE_NUMBER = /i[3579](?=\d{3})|r[579](?=[23]\d\d(?!\d))/;
/** "3d", "x3d", "d3d". */
const THREE_D = /x3d2|[dx]?3d(?![a-z])/;
/** One letter with one or two digits is a word: "i5", "x4", "a10". */
const SHORT_CODE = /[a-z]\d\d?(?!\d|\.\d(?!\.|\d\d))/;
/** "2.4", "2,66", and the feature level "11_0". */
const DECIMAL = /\d\d?[.,_]\d{1,3}(?!\d)/;
/** Snapdragon numbers are written both ways: "x1e-78-100", "x1e78100". */
const INTEGER = /\d\d-100(?!\d)|\d+/;
const LETTERS = /[a-z\u00df-\u024f]+|[\u0400-\u04ff]+|[\u3040-\u9fff]+/;
/** A dash between clauses, not the one in "i7 - 7500u". */
const CLAUSE_DASH = /[-–—](?= \D)/;
/** A full stop that ends a sentence, not the one in "min. 2 gb". */
const FULL_STOP = /\.(?! ?\d)/;
const PUNCTUATION = /[/|\\,;:!&+*×()[\]{}、。【】]/;

const getTokenPattern = createLazy(() => {
  const patterns = [
    TRADEMARK,
    CORE_BEFORE_TIER,
    SPACED_DIRECTX,
    TIER_BEFORE_NUMBER,
    THREE_D,
    SHORT_CODE,
    LETTERS,
    DECIMAL,
    INTEGER,
    CLAUSE_DASH,
    FULL_STOP,
    PUNCTUATION,
  ];
  // The optional first character is the gap before the token, which decides `isJoined`.
  return new RegExp(`[\\s@'’"_~‐-―-]?(?:${patterns.map(({ source }) => source).join('|')})`, 'g');
});

/** The gap that `getTokenPattern` matches before a token: " " in " gtx". */
const LEADING_GAP = /^[\s@'’"_~‐-―-](?=[^])/;
const HYPHEN = /[‐-―-]/;
const WHOLE_TRADEMARK = /^(?:\(\w+\)|tm)$/;
const NUMBER = /^\d(?:[\d.,_-]*\d)?$/;

function createWordToken(text: string, isJoined: boolean): Token {
  return { kind: SEPARATOR_KINDS.get(text) ?? 'word', text, value: 0, isJoined };
}

/** Texts reuse few lexemes, so their tokens are created once and shared. */
const getLexemeTokens = memoize((lexeme: string): Token[] => {
  const gap = LEADING_GAP.exec(lexeme)?.[0] ?? '';
  const text = lexeme.slice(gap.length);
  if (WHOLE_TRADEMARK.test(text)) return [];
  if (!NUMBER.test(text)) return splitWord(text).map((word) => createWordToken(word, gap === ''));
  const value = Number(text.replace(',', '.').replace('_', '.').replace('-', ''));
  return [{ kind: 'number', text, value, isJoined: gap === '' || HYPHEN.test(gap) }];
});

/** The first words of the two-word spellings: "ray" of "ray tracing". */
const getPairStarts = createLazy(() => {
  const pairs = [...getCanonicalWords().keys()].filter((spelling) => spelling.includes(' '));
  return new Set(pairs.map((pair) => pair.split(' ')[0]));
});

/** Splits `text` into canonical words, numbers, quantities and separators. */
export function tokenize(text: string): Token[] {
  const pairStarts = getPairStarts();
  const tokens: Token[] = [];
  let previousText = '';
  for (const lexeme of foldText(text).match(getTokenPattern()) ?? []) {
    for (const token of getLexemeTokens(lexeme)) {
      const pairWord =
        pairStarts.has(previousText) && getCanonicalWords().get(`${previousText} ${token.text}`);
      if (pairWord) tokens[tokens.length - 1] = createWordToken(pairWord, false);
      else tokens.push(token);
      previousText = pairWord || token.text;
    }
  }
  return readQuantities(tokens);
}
