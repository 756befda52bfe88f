import { getToken, type Token } from '@/src/utils/catalog/match/text/token';

import type { Line } from './readLine';
import type { Fact } from './types';

/** After "ray tracing" these describe a setting. */
const SETTING_WORDS = ['off', 'disabled'];
/** Words that make an exclusion a warning: "integrated graphics may not work". */
const HEDGING_WORDS = new Set([
  'may',
  'might',
  'should',
  'recommended',
  'officially',
  'guaranteed',
  'tested',
]);

/** "Dedicated" asks for a card, except where it describes memory: "512 MB dedicated video memory". */
function isDedicatedCard({ text }: Token, index: number, tokens: readonly Token[]): boolean {
  if (text !== 'dedicated' || getToken(tokens, index - 1).kind === 'sizeGb') return false;
  const describesMemory = tokens.slice(index + 1, index + 3).some((token) => token.text === 'vram');
  return !describesMemory || !tokens.some(({ kind }) => kind === 'sizeGb');
}

export function readDedicatedFact({ tokens, excluded, mentions, words }: Line): Fact | null {
  const isExcluded = excluded.some(({ text }) => text === 'integrated');
  if (
    !isExcluded &&
    !(words.includes('dedicated') && !words.includes('integrated') && tokens.some(isDedicatedCard))
  )
    return null;
  // An integrated GPU that outscores the listed cards may be newer than the warning against its kind.
  return {
    kind: 'dedicated',
    isCertain: mentions.length === 0 && !excluded.some(({ text }) => HEDGING_WORDS.has(text)),
  };
}

/** Beside a listed model that lacks it, ray tracing is an extra, unless the clause ends in "required". */
export function requiresRayTracing({ tokens, mentions }: Line): boolean {
  const index = tokens.map(({ text }) => text).lastIndexOf('raytracing');
  const next = getToken(tokens, index + 1).text;
  if (SETTING_WORDS.includes(next)) return false;
  if (next === 'required' && getToken(tokens, index + 2).kind !== 'word') return true;
  return mentions.every(
    ({ referent }) =>
      referent.kind !== 'model' ||
      referent.entries.some((entry) => entry.type === 'gpu' && entry.hasRayTracing),
  );
}
