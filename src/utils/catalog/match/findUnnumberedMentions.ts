import type { ChipType } from '@/src/data/catalog/types';
import { memoizeByType } from '@/src/utils/cache/memoize';

import { findPhrase, getPhraseWords } from './findPhrase';
import { getRunWords, readWordRun, type WordRun } from './readWordRun';
import { resolveWordRun } from './resolveWordRun';
import { getToken, type Token } from './text/token';
import type { Mention } from './types';

/** These name nothing without another name word, and often follow a model: "RTX 4060 Laptop GPU". */
const GENERIC_NOUNS = ['cpu', 'gpu', 'card', 'laptop'];

/** A name without a model number contains at least one of these words. */
const getTriggerWords = memoizeByType((type) => {
  const words = new Set([...getRunWords(type), ...getPhraseWords(type)]);
  GENERIC_NOUNS.forEach((noun) => words.delete(noun));
  return words;
});

/** Most ranges hold only separators and quantities, and need no search. */
export function mayHaveUnnumberedName(
  type: ChipType,
  tokens: readonly Token[],
  start: number,
  end: number,
): boolean {
  for (let index = start; index < end; index += 1) {
    const { kind, text } = getToken(tokens, index);
    if (kind === 'word' && getTriggerWords(type).has(text)) return true;
  }
  return false;
}

function findFamilies(type: ChipType, tokens: readonly Token[], start: number, end: number): Mention[] {
  const runWords = getRunWords(type);
  const mentions: Mention[] = [];
  let previous: WordRun | null = null;
  for (let index = start; index < end; index += 1) {
    const { kind, text } = getToken(tokens, index);
    if (!runWords.has(text) && kind !== 'generation') continue;
    const run = readWordRun(type, tokens, index, end);
    if (run.end === index) continue;
    // "4th gen Core i3, i5 or i7", "5th generation (or later) Core i5".
    if (previous && (previous.manufacturer ?? run.manufacturer) === run.manufacturer)
      run.generation ??= previous.generation;
    const referent = resolveWordRun(run, tokens);
    if (referent) mentions.push({ referent, start: index, end: run.end });
    previous = run;
    index = run.end - 1;
  }
  return mentions;
}

/** Finds the names without a model number between `start` and `end`. */
export function findUnnumberedMentions(
  type: ChipType,
  tokens: readonly Token[],
  start: number,
  end: number,
): Mention[] {
  const phraseWords = getPhraseWords(type);
  const mentions: Mention[] = [];
  let gapStart = start;
  for (let index = start; index < end; index += 1) {
    const phrase = phraseWords.has(getToken(tokens, index).text) && findPhrase(type, tokens, index, end);
    if (!phrase) continue;
    mentions.push(...findFamilies(type, tokens, gapStart, phrase.start), phrase);
    gapStart = phrase.end;
    index = phrase.end - 1;
  }
  return mentions.concat(findFamilies(type, tokens, gapStart, end));
}
