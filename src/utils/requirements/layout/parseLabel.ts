import { memoize } from '@/src/utils/cache/memoize';

import type { LabelMeaning } from '../types';
import { getLabelField } from './fieldLabels';
import {
  FILLER_WORD,
  findPlatformName,
  findTierName,
  HIGHER_TIER_NAME,
  HIGHER_TIER_WORD,
  PLATFORM_HEADING,
  RAY_TRACING_TIER_PREFIX,
  REQUIREMENTS_WORD,
} from './headingWords';

export const MAX_LABEL_LENGTH = 90;

const WORD_SEPARATOR = /[\s*.()[\]【】]+/;
/** What a label says in brackets or after a dash: "minimum (1080p, 30 fps)", "recommended - high" */
const LABEL_REMARK = / ?\(.*| [-–—] .*| (?:for|at|@) .*\d.*| (?:\d{3,4}p|4k)\b.*/;
/** Qualifies a field label without changing its field: "windows processor", "gpu (amd)" */
const FIELD_QUALIFIER = /^(?:windows|amd|intel|nvidia|required|requirements?|supported)$/;
/** "intel graphics" is a value, while "graphics (intel)" is a label. */
const LEADING_VENDOR = /^(?:amd|intel|nvidia) /;

function splitWords(folded: string): string[] {
  return folded.split(WORD_SEPARATOR).filter(Boolean);
}

function parseFieldLabel(folded: string): LabelMeaning | null {
  if (LEADING_VENDOR.test(folded)) return null;
  const words = splitWords(folded).filter((word) => !FIELD_QUALIFIER.test(word) && !findTierName(word));
  // "processor (cpu)" names its field twice.
  const lastWordField = getLabelField(words.at(-1) ?? '');
  const isNamedTwice = lastWordField && lastWordField === getLabelField(words.slice(0, -1).join(' '));
  const field = isNamedTwice ? lastWordField : getLabelField(words.join(' '));
  // "internet connection required" is a whole statement, so no value follows it.
  if (field === 'equipment' && folded.endsWith(' required')) return null;
  return field ? { field, tier: findTierName(folded) } : null;
}

function isHeadingWord(word: string): boolean {
  return (
    Boolean(findTierName(word) ?? findPlatformName(word)) ||
    FILLER_WORD.test(word) ||
    REQUIREMENTS_WORD.test(word)
  );
}

/** Cached, because tiers and pages repeat their headings, labels and many values. */
const getLabelMeaning = memoize((folded: string): LabelMeaning | null => {
  const field = getLabelField(folded);
  if (field) return { field };
  if (PLATFORM_HEADING.test(folded)) return { platform: findPlatformName(folded) ?? 'windows' };
  if (HIGHER_TIER_NAME.test(folded) && HIGHER_TIER_WORD.test(folded)) return { tier: 'higher' };

  const tier = findTierName(folded);
  if (!tier) return parseFieldLabel(folded);
  if (RAY_TRACING_TIER_PREFIX.test(folded)) return { tier: 'higher' };
  const heading = { tier, platform: findPlatformName(folded) };
  const words = splitWords(folded.replace(LABEL_REMARK, ''));
  if (words.length > 0 && words.every(isHeadingWord)) return heading;
  // A title may precede the heading: "portal 2 minimum requirements".
  const isTitledHeading =
    REQUIREMENTS_WORD.test(folded) && !folded.endsWith('.') && words.slice(-2).every(isHeadingWord);
  return parseFieldLabel(folded) ?? (isTitledHeading ? heading : null);
});

/** Returns what `folded` names when all of it is one label or heading, else null. */
export function parseLabel(folded: string): LabelMeaning | null {
  return folded.length < 2 || folded.length > MAX_LABEL_LENGTH ? null : getLabelMeaning(folded);
}
