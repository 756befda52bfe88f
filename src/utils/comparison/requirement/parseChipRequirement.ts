import type { ChipType } from '@/src/data/catalog/types';
import { memoize, memoizeByType } from '@/src/utils/cache/memoize';
import { includesWord, type Token } from '@/src/utils/catalog/match/text/token';

import { acceptsAnyPart, isUncheckableRequirement } from './acceptsAnyPart';
import { readAvxExtension } from './avxSupport';
import { listAlternatives } from './listAlternatives';
import { listExclusions } from './listExclusions';
import { readFacts } from './readFacts';
import { type Line, readLine } from './readLine';
import type { ChipRequirement } from './types';

/** Excludes the series 2000 and the RTX 2050. */
const YEAR_RANGE = { first: 2007, last: 2040 };
/** The most tokens from DirectX 9, the only version with dated releases, to its year: "DirectX 9.0c (June 2010)". */
const RUNTIME_DATE_LENGTH = 4;

function isHardwareYear({ kind, value }: Token, index: number, tokens: readonly Token[]): boolean {
  if (kind !== 'number' || value < YEAR_RANGE.first || value > YEAR_RANGE.last) return false;
  const preceding = tokens.slice(Math.max(0, index - RUNTIME_DATE_LENGTH), index);
  const datesRuntime = preceding.some((token) => token.kind === 'directX' && token.value === 9);
  return !datesRuntime && !includesWord(preceding.slice(-2), 'driver');
}

/** Reads the year of "Core i5 from 2018 or newer". Beside a model, a year only describes that model. */
function readMinReleaseYear({ tokens, mentions }: Line): number {
  if (mentions.some(({ referent }) => referent.kind === 'model')) return 0;
  return tokens.find(isHardwareYear)?.value ?? 0;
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
    exclusions: listExclusions(type, line),
    minReleaseYear: readMinReleaseYear(line),
    hasUncheckableRequirement: mentions.length === 0 && tokens.some(isUncheckableRequirement),
    acceptsAnyPart: mentions.length === 0 && facts.length === 0 && acceptsAnyPart(tokens),
  };
}

const getLineParser = memoizeByType((type) => memoize((text: string) => parseLine(type, text)));

/** Interprets one CPU or GPU line. Results are cached, because each line is compared with every rig. */
export function parseChipRequirement(type: ChipType, text: string): ChipRequirement {
  return getLineParser(type)(text);
}
