import { listMatches } from '../listMatches';
import type { LabelMatch } from '../types';
import {
  FILLER_WORD,
  findTierName,
  HIGHER_TIER_WORD,
  MINIMUM_WORD,
  RECOMMENDED_WORD,
  REQUIREMENTS_WORD,
} from './headingWords';
import { MAX_LABEL_LENGTH } from './parseLabel';

/** A tab, pipe or run of spaces between two titles. */
export const EXPLICIT_CELL_SEPARATOR = /[\t|]| {2}/;
/** A word, or a whole remark in brackets: "minimum", "(1080p, low)" */
const HEADER_PART = /\([^()]*\)|[^\s/:()#*]+/g;
/** Titles the label column, or is a remark: "component", "(1080p)" */
const NEUTRAL_PART = /^(?:components?$|category$|item$|part$|\()/;
const OTHER_TIER_WORD = /^(?:low|medium)$/;

/** Finds the tiers of a table header that only single spaces or slashes separate: "Minimum / Recommended". */
export function findHeaderLabels(folded: string): LabelMatch[] {
  if (folded.length > MAX_LABEL_LENGTH || !MINIMUM_WORD.test(folded) || !RECOMMENDED_WORD.test(folded))
    return [];
  if (EXPLICIT_CELL_SEPARATOR.test(folded.trim())) return [];
  const matches: LabelMatch[] = [];
  for (const { 0: part, index: start } of listMatches(folded, HEADER_PART)) {
    if (NEUTRAL_PART.test(part)) continue;
    const tier = HIGHER_TIER_WORD.test(part) || OTHER_TIER_WORD.test(part) ? 'higher' : findTierName(part);
    if (tier) matches.push({ tier, start, end: start + part.length });
    else if (!FILLER_WORD.test(part) && !REQUIREMENTS_WORD.test(part)) return [];
  }
  return matches.length > 1 ? matches : [];
}
