import type { ChipType } from '@/src/data/catalog/types';
import { memoizeByType } from '@/src/utils/cache/memoize';

import { GENERATIONS } from './generations';
import { getNameWords } from './nameWords';
import { listFamilyWords } from './resolveFamily';
import { getToken, type Token } from './text/token';

/** Consecutive name words of one manufacturer with no model number: "6th gen Intel Core i5". */
export interface WordRun {
  type: ChipType;
  manufacturer: string | null;
  words: string[];
  generation: number | null;
  /** Exclusive. */
  end: number;
}

const CORE_TIERS = ['i3', 'i5', 'i7', 'i9'];
/** How far after a run its generation may stand: "Core i5 2.5 GHz (4th gen)". */
const GENERATION_DISTANCE = 3;

export const getRunWords = memoizeByType(
  (type): ReadonlySet<string> => new Set([...getNameWords(type).keys(), ...listFamilyWords(type)]),
);

/** Reads "4th gen", "Haswell" and "Zen 2". */
function getGeneration(tokens: readonly Token[], index: number): number | null {
  const { kind, text, value } = getToken(tokens, index);
  return kind === 'generation' ? value : (GENERATIONS.get(text) ?? null);
}

function includeTrailingGeneration(run: WordRun, tokens: readonly Token[]): WordRun {
  // "Core i5/i7 8th gen": the generation of the next tier is this one's too.
  if (CORE_TIERS.includes(getToken(tokens, run.end + 1).text))
    return { ...run, generation: getGeneration(tokens, run.end + 2) };
  for (let index = run.end; index < run.end + GENERATION_DISTANCE; index += 1) {
    const { kind } = getToken(tokens, index);
    if (kind === 'or' || kind === 'stop') break;
    const generation = getGeneration(tokens, index);
    // In "Ryzen 5, 8th gen Core i5" the generation opens the next name.
    if (generation === null || getNameWords('cpu').get(getToken(tokens, index + 1).text)?.manufacturer)
      continue;
    return { ...run, generation, end: index + 1 };
  }
  return run;
}

/** Reads the run that starts at `start`; its `end` equals `start` when no name word is there. */
export function readWordRun(
  type: ChipType,
  tokens: readonly Token[],
  start: number,
  maxEnd: number,
): WordRun {
  const nameWords = getNameWords(type);
  const run: WordRun = { type, manufacturer: null, words: [], generation: null, end: start };
  for (let index = start; index < maxEnd; index += 1) {
    const token = getToken(tokens, index);
    const nameWord = nameWords.get(token.text);
    const generation = type === 'cpu' ? getGeneration(tokens, index) : null;
    // "Intel Core 2.4 GHz i5".
    if (index > start && (token.kind === 'clockGhz' || token.kind === 'cores')) continue;
    if (!nameWord && generation === null && !getRunWords(type).has(token.text)) break;
    if (run.manufacturer && nameWord?.manufacturer && nameWord.manufacturer !== run.manufacturer) break;
    if (CORE_TIERS.includes(token.text) && run.words.some((word) => CORE_TIERS.includes(word))) break;
    run.manufacturer ??= nameWord?.manufacturer ?? null;
    run.generation ??= generation;
    if (generation === null && !run.words.includes(token.text)) run.words.push(token.text);
    run.end = index + 1;
  }
  return type === 'cpu' && run.end > start && run.generation === null
    ? includeTrailingGeneration(run, tokens)
    : run;
}
