import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { memoize, memoizeByType } from '@/src/utils/cache/memoize';
import { findMentions } from '@/src/utils/catalog/match/findMentions';

import { acceptsAnyPart, isUncheckableRequirement } from './acceptsAnyPart';
import { readAvxExtension } from './avxSupport';
import { listAlternatives } from './listAlternatives';
import { readFacts } from './readFacts';
import { type Line, readLine } from './readLine';
import type { ChipRequirement } from './types';

function listExcludedEntries(type: ChipType, { excluded }: Line): ChipEntry[] {
  if (excluded.length === 0) return [];
  return findMentions(type, excluded).flatMap(({ referent }) => referent.entries.slice(-1));
}

function parseLine(type: ChipType, text: string): ChipRequirement {
  const line = readLine(type, text);
  const { tokens, mentions } = line;
  const facts = readFacts(type, line);
  const alternatives = listAlternatives(line, facts);
  return {
    alternatives,
    names: [...new Set(alternatives.map(({ name }) => name))],
    facts,
    avxExtension: type === 'cpu' ? readAvxExtension(line) : null,
    unrecognizedManufacturers: mentions
      .filter(({ referent }) => referent.kind === 'unrecognized')
      .map(({ referent }) => referent.manufacturer),
    excludedEntries: listExcludedEntries(type, line),
    hasUncheckableRequirement: mentions.length === 0 && tokens.some(isUncheckableRequirement),
    acceptsAnyPart: mentions.length === 0 && facts.length === 0 && acceptsAnyPart(tokens),
  };
}

const getLineParser = memoizeByType((type) => memoize((text: string) => parseLine(type, text)));

/** Interprets one CPU or GPU line. Results are cached, because each line is compared with every rig. */
export function parseChipRequirement(type: ChipType, text: string): ChipRequirement {
  return getLineParser(type)(text);
}
