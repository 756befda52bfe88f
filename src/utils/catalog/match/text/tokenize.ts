import { foldText } from '@/src/utils/format/foldText';

import { createLazy } from '../memoize';
import { readQuantities } from './readQuantities';
import { getCanonicalWords } from './spellings';
import { createWordToken, splitChunk } from './splitChunk';
import { getToken, type Token } from './token';

/** First word → second word → the token of each two-word spelling: "ray" → "tracing" → "raytracing". */
const getPairTokens = createLazy(() => {
  const pairTokens = new Map<string, Map<string, Token>>();
  getCanonicalWords().forEach((word, spelling) => {
    const [first, second] = spelling.includes(' ') ? spelling.split(' ') : [];
    if (!first || !second) return;
    const tokensBySecondWord = pairTokens.get(first) ?? new Map<string, Token>();
    pairTokens.set(first, tokensBySecondWord.set(second, createWordToken(word, false)));
  });
  return pairTokens;
});

/** Splits `text` into canonical words, numbers, quantities and separators. */
export function tokenize(text: string): Token[] {
  const pairTokens = getPairTokens();
  const tokens: Token[] = [];
  let previousText = '';
  const addToken = (token: Token): void => {
    let pairToken = pairTokens.get(previousText)?.get(token.text);
    // The dash of "i7 - 7500U" separates no clauses.
    if (previousText === '-' && token.kind === 'number') tokens.pop();
    let merged = token;
    // A pair can end another pair: "without ray tracing".
    while (pairToken) {
      merged = pairToken;
      tokens.pop();
      pairToken = pairTokens.get(getToken(tokens, tokens.length - 1).text)?.get(merged.text);
    }
    tokens.push(merged);
    previousText = merged.text;
  };
  // The "x" of "Direct X11" would otherwise join the version.
  const chunks = foldText(text).replaceAll('direct x', 'directx').split(' ');
  chunks.forEach((chunk) => splitChunk(chunk).forEach(addToken));
  return readQuantities(tokens);
}
