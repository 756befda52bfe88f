import { createLazy } from '@/src/utils/cache/memoize';
import { foldText } from '@/src/utils/format/foldText';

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

/** Removes the first word of `pairToken` from `tokens` and returns the token to add. A pair can end another: "without ray tracing". */
function mergePair(tokens: Token[], pairToken: Token): Token {
  tokens.pop();
  const outerPairToken = getPairTokens()
    .get(getToken(tokens, tokens.length - 1).text)
    ?.get(pairToken.text);
  return outerPairToken ? mergePair(tokens, outerPairToken) : pairToken;
}

function splitAtSpaces(folded: string): string[] {
  // The "x" of "Direct X11" would otherwise join the version.
  return (folded.includes('direct x') ? folded.replaceAll('direct x', 'directx') : folded).split(' ');
}

/** Splits `text` into canonical words, numbers, quantities and separators. */
export function tokenize(text: string): Token[] {
  const pairTokens = getPairTokens();
  const tokens: Token[] = [];
  let previousText = '';
  const addToken = (nextToken: Token): void => {
    const pairToken = pairTokens.get(previousText)?.get(nextToken.text);
    const token = pairToken ? mergePair(tokens, pairToken) : nextToken;
    // The dash of "i7 - 7500U" separates no clauses.
    if (previousText === '-' && token.kind === 'number') tokens.pop();
    tokens.push(token);
    previousText = token.text;
  };
  splitAtSpaces(foldText(text)).forEach((chunk) => splitChunk(chunk).forEach(addToken));
  return readQuantities(tokens);
}
