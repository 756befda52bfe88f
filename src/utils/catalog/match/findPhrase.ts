import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { memoizeByType } from '@/src/utils/cache/memoize';

import { getLabelsByNumber, NO_NUMBER } from './chipIndex';
import { getNameWords } from './nameWords';
import { readPrefix } from './readModelName';
import { getToken, type Token } from './text/token';
import { tokenize } from './text/tokenize';
import type { Mention } from './types';
import { createModel, createUnrecognized } from './variants';

interface PhraseIndex {
  /** Names with a word of their own: "Radeon RX Vega 56", "M1 Pro". */
  distinctiveEntries: Map<string, ChipEntry>;
  distinctiveWords: Set<string>;
  /** Names made of name words only: "UHD Graphics", "GeForce2 MX". */
  genericEntries: Map<string, ChipEntry>;
}

/** People leave these out: "Fury X" for "Radeon R9 Fury X". */
const OPTIONAL_WORDS = new Set([
  'geforce',
  'gtx',
  'radeon',
  'rx',
  'r9',
  'ryzen',
  'core',
  'cpu',
  'gpu',
  'graphics',
  'edition',
  'laptop',
  'technology',
  '(',
]);
/** After a known name these make it another model: "M4 Ultra" is not the M4. */
const TIER_WORDS = new Set(['pro', 'max', 'ultra', 'extreme', 'plus']);
const MAX_PHRASE_LENGTH = 7;

const getPhraseKey = (words: readonly string[]): string => [...words].sort().join(' ');

/** "Graphics" is optional in Intel's names ("Iris Xe"), but tells "Radeon R7 Graphics" from the R7 cards. */
function getGenericKey(manufacturer: string | null, words: readonly string[]): string {
  const nameWords = getNameWords('gpu');
  const keyWords = words.filter((word) => ['line', 'hint'].includes(nameWords.get(word)?.role ?? ''));
  const needsGraphics = manufacturer === 'AMD' || keyWords.length === 0;
  return `${manufacturer} ${keyWords.join(' ')} ${needsGraphics && words.includes('graphics')}`;
}

const getPhraseIndex = memoizeByType((type): PhraseIndex => {
  const nameWords = getNameWords(type);
  const index: PhraseIndex = {
    distinctiveEntries: new Map(),
    distinctiveWords: new Set(),
    genericEntries: new Map(),
  };
  for (const { entry, label } of getLabelsByNumber(type).get(NO_NUMBER) ?? []) {
    const words = tokenize(label).map(({ text }) => text);
    if (words.every((word) => nameWords.has(word)) && entry.manufacturer !== 'Apple') {
      index.genericEntries.set(getGenericKey(entry.manufacturer, words), entry);
      continue;
    }
    const keyWords = words.filter((word) => !OPTIONAL_WORDS.has(word));
    index.distinctiveEntries.set(getPhraseKey(keyWords), entry);
    keyWords.forEach((word) => index.distinctiveWords.add(word));
  }
  return index;
});

export function getPhraseWords(type: ChipType): ReadonlySet<string> {
  return getPhraseIndex(type).distinctiveWords;
}

/** Returns the entry whose whole name is `words`, such as "Intel UHD Graphics". */
export function findGenericEntry(
  type: ChipType,
  manufacturer: string | null,
  words: readonly string[],
): ChipEntry | undefined {
  return getPhraseIndex(type).genericEntries.get(getGenericKey(manufacturer, words));
}

/** Finds the longest name without a model number that starts at `start` and ends by `maxEnd`. */
export function findPhrase(
  type: ChipType,
  tokens: readonly Token[],
  start: number,
  maxEnd: number,
): Mention | null {
  const { distinctiveEntries, distinctiveWords } = getPhraseIndex(type);

  const words: string[] = [];
  let match: { entry: ChipEntry; end: number } | null = null;
  for (let index = start; index < Math.min(maxEnd, start + MAX_PHRASE_LENGTH); index += 1) {
    const { text } = getToken(tokens, index);
    if (OPTIONAL_WORDS.has(text)) continue;
    if (!distinctiveWords.has(text)) break;
    words.push(text);
    const entry = distinctiveEntries.get(getPhraseKey(words));
    if (entry) match = { entry, end: index + 1 };
  }
  if (!match) return null;

  const { entry, end } = match;
  const prefix = readPrefix(type, tokens, 0, start);
  if (prefix.manufacturer !== null && prefix.manufacturer !== entry.manufacturer) return null;
  const model = TIER_WORDS.has(getToken(tokens, end).text) ? null : createModel([entry]);
  return { referent: model ?? createUnrecognized(entry.manufacturer), start: prefix.start, end };
}
