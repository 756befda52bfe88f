import type { ChipType } from '@/src/data/catalog/types';

import { findNameContext } from './findNameContext';
import { findPhrase, getPhraseWords } from './findPhrase';
import { type ModelName, readModelName } from './readModelName';
import { getRunWords, readWordRun, type WordRun } from './readWordRun';
import { resolveNumberedName } from './resolveNumberedName';
import { hasReusedNumber, resolveReusedNumbers } from './resolveReusedNumbers';
import { resolveWordRun } from './resolveWordRun';
import { getToken, isModelNumber, type Token } from './text/token';
import type { Mention, Referent } from './types';

const MAX_ERA_YEARS = 8;

function findFamilies(type: ChipType, tokens: readonly Token[], start: number, end: number): Mention[] {
  const runWords = getRunWords(type);
  const mentions: Mention[] = [];
  let previous: WordRun | null = null;
  for (let index = start; index < end; index += 1) {
    const { kind, text } = getToken(tokens, index);
    if (!runWords.has(text) && kind !== 'generation') continue;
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

/** A bare number continues the name before it only within one era: "GTX 1070 / 6600" lists no GeForce 6600. */
function isFromOtherEra(referent: Referent, previous: Referent | undefined): boolean {
  const year = referent.entries[0]?.releaseYear;
  const previousYear = previous?.entries[0]?.releaseYear;
  return year !== undefined && previousYear !== undefined && previousYear - year > MAX_ERA_YEARS;
}

function hasWord(tokens: readonly Token[], start: number, end: number): boolean {
  for (let index = start; index < end; index += 1) {
    const { kind, text } = getToken(tokens, index);
    if (kind === 'word' && text !== '+') return true;
  }
  return false;
}

/** Returns every model, family and unrecognized model number in `tokens`, in text order. */
export function findMentions(type: ChipType, tokens: readonly Token[]): Mention[] {
  const mentions: Mention[] = [];
  const reusedNames: [Mention, ModelName][] = [];
  let previous: ModelName | null = null;
  let gapStart = 0;
  const searchGap = (end: number): void => {
    // Most gaps are only separators and quantities.
    if (hasWord(tokens, gapStart, end))
      findUnnumberedMentions(type, tokens, gapStart, end).forEach((mention) => mentions.push(mention));
  };
  tokens.forEach((token, index) => {
    if (token.kind !== 'number' || index < gapStart || !isModelNumber(token)) return;
    const name = readModelName(type, tokens, index, gapStart);
    let context = name.words.length === 0 ? findNameContext(name, previous, tokens) : null;
    // After a model, a lone number is the end of a range or part of a product code: "GeForce 6100-6800".
    if (previous?.manufacturer && !context && name.end - name.start === 1) return;
    let referent = resolveNumberedName(name, context, tokens);
    if (referent && context && context === previous && isFromOtherEra(referent, mentions.at(-1)?.referent)) {
      context = null;
      referent = resolveNumberedName(name, context, tokens);
    }
    if (!referent) return;
    searchGap(name.start);
    const mention = { referent, start: name.start, end: name.end };
    mentions.push(mention);
    previous = context ? { ...name, words: context.words, manufacturer: context.manufacturer } : name;
    if (hasReusedNumber(previous)) reusedNames.push([mention, previous]);
    gapStart = name.end;
  });
  searchGap(tokens.length);
  return reusedNames.length > 0 ? resolveReusedNumbers(mentions, new Map(reusedNames), tokens) : mentions;
}
