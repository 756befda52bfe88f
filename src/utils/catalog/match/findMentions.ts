import type { ChipType } from '@/src/data/catalog/types';

import { findNameContext } from './findNameContext';
import { findUnnumberedMentions, mayHaveUnnumberedName } from './findUnnumberedMentions';
import { type ModelName, readModelName } from './readModelName';
import { resolveNumberedName } from './resolveNumberedName';
import { hasReusedNumber, resolveReusedNumbers } from './resolveReusedNumbers';
import { isModelNumber, type Token } from './text/token';
import type { Mention, Referent } from './types';

const MAX_ERA_YEARS = 8;

/** A bare number continues the name before it only within one era: "GTX 1070 / 6600" lists no GeForce 6600. */
function isFromEarlierEra(referent: Referent, previous: Referent | undefined): boolean {
  const year = referent.entries[0]?.releaseYear;
  const previousYear = previous?.entries[0]?.releaseYear;
  return year !== undefined && previousYear !== undefined && previousYear - year > MAX_ERA_YEARS;
}

/** Returns every model, family and unrecognized model number in `tokens`, in text order. */
export function findMentions(type: ChipType, tokens: readonly Token[]): Mention[] {
  const mentions: Mention[] = [];
  const reusedNames: [Mention, ModelName][] = [];
  let previous: ModelName | null = null;
  let gapStart = 0;
  const searchGap = (end: number): void => {
    if (mayHaveUnnumberedName(type, tokens, gapStart, end))
      findUnnumberedMentions(type, tokens, gapStart, end).forEach((mention) => mentions.push(mention));
  };
  const readNumberedName = (index: number): void => {
    const name = readModelName(type, tokens, index, gapStart);
    let context = name.words.length === 0 ? findNameContext(name, previous, tokens) : null;
    // After a model, a lone number is the end of a range or part of a product code: "GeForce 6100-6800".
    if (previous?.manufacturer && !context && name.end - name.start === 1) return;
    let referent = resolveNumberedName(name, context, tokens);
    if (
      referent &&
      context &&
      context === previous &&
      isFromEarlierEra(referent, mentions.at(-1)?.referent)
    ) {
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
  };
  tokens.forEach((token, index) => {
    if (token.kind === 'number' && index >= gapStart && isModelNumber(token)) readNumberedName(index);
  });
  searchGap(tokens.length);
  return reusedNames.length > 0 ? resolveReusedNumbers(mentions, new Map(reusedNames), tokens) : mentions;
}
