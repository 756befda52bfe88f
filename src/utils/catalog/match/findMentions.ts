import type { ChipType } from '@/src/data/catalog/types';

import { findPhrase } from './findPhrase';
import { type ModelName, readModelName } from './readModelName';
import { readWordRun, type WordRun } from './readWordRun';
import { resolveNumberedName } from './resolveNumberedName';
import { resolveWordRun } from './resolveWordRun';
import { getToken, isModelNumber, type Token } from './text/token';
import type { Mention } from './types';

/** A number takes the previous name's prefix across at most this many tokens: "GTX 1080 (8GB) / 2060". */
const MAX_INHERIT_DISTANCE = 5;

function findFamilies(type: ChipType, tokens: readonly Token[], start: number, end: number): Mention[] {
  const mentions: Mention[] = [];
  let previous: WordRun | null = null;
  for (let index = start; index < end; index += 1) {
    const { kind } = getToken(tokens, index);
    if (kind !== 'word' && kind !== 'generation') continue;
    const run = readWordRun(type, tokens, index, end);
    if (run.end === index) continue;
    // "4th gen Core i3, i5 or i7".
    if (previous?.manufacturer === run.manufacturer) run.generation ??= previous.generation;
    const referent = resolveWordRun(run, tokens);
    if (referent) mentions.push({ referent, start: index, end: run.end });
    previous = run;
    index = run.end - 1;
  }
  return mentions;
}

/** Finds the names without a model number between `start` and `end`. */
function findUnnumberedMentions(
  type: ChipType,
  tokens: readonly Token[],
  start: number,
  end: number,
): Mention[] {
  const mentions: Mention[] = [];
  let gapStart = start;
  for (let index = start; index < end; index += 1) {
    const { kind } = getToken(tokens, index);
    const phrase = (kind === 'word' || kind === 'number') && findPhrase(type, tokens, index, end);
    if (!phrase) continue;
    mentions.push(...findFamilies(type, tokens, gapStart, phrase.start), phrase);
    gapStart = phrase.end;
    index = phrase.end - 1;
  }
  return mentions.concat(findFamilies(type, tokens, gapStart, end));
}

/** Returns every model, family and unrecognized model number in `tokens`, in text order. */
export function findMentions(type: ChipType, tokens: readonly Token[]): Mention[] {
  const mentions: Mention[] = [];
  let previous: ModelName | null = null;
  let gapStart = 0;
  tokens.forEach((token, index) => {
    if (index < gapStart || !isModelNumber(token)) return;
    const name = readModelName(type, tokens, index, gapStart);
    const { kind } = getToken(tokens, name.start - 1);
    const continuesList =
      (kind === 'or' || kind === 'comma') && name.start - gapStart <= MAX_INHERIT_DISTANCE;
    const referent = resolveNumberedName(name, continuesList ? previous : null, tokens);
    if (!referent) return;
    if (name.start > gapStart) mentions.push(...findUnnumberedMentions(type, tokens, gapStart, name.start));
    mentions.push({ referent, start: name.start, end: name.end });
    if (name.words.length > 0) previous = name;
    gapStart = name.end;
  });
  return gapStart < tokens.length
    ? mentions.concat(findUnnumberedMentions(type, tokens, gapStart, tokens.length))
    : mentions;
}
