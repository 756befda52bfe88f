import { foldText } from '@/src/utils/format/foldText';

import { createLazy } from '../memoize';
import { readQuantities } from './readQuantities';
import { getCanonicalWords } from './spellings';
import { createWordToken, splitChunk } from './splitChunk';
import type { Token } from './token';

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
  const addToken = (token: Token): void => {
    const pairWord = pairStarts.has(previousText) && getCanonicalWords().get(`${previousText} ${token.text}`);
    // The dash of "i7 - 7500U" separates no clauses.
    if (pairWord || (previousText === '-' && token.kind === 'number')) tokens.pop();
    tokens.push(pairWord ? createWordToken(pairWord, false) : token);
    previousText = pairWord || token.text;
  };
  // The "x" of "Direct X11" would otherwise join the version.
  const chunks = foldText(text).replaceAll('direct x', 'directx').split(' ');
  chunks.forEach((chunk) => splitChunk(chunk).forEach(addToken));
  return readQuantities(tokens);
}
