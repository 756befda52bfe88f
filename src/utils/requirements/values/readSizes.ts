import type { TierName } from '@/src/data/schemas/profile';

import { findTierName } from '../layout/headingWords';
import { foldPreservingIndexes } from '../normalizeText';
import type { FieldName, FieldValue } from '../types';
import { findSizes, MB_PER_GB, type Size } from './findSizes';
import { RAM_WORD, STORAGE_WORD, VRAM_WORD } from './keywords';

/** A size with what the words beside it say it is for. */
export interface QualifiedSize extends Pick<Size, 'amount' | 'gb'> {
  field: FieldName;
  tier?: TierName;
  /** True for a size on top of the previous one: "5 GB + 1 GB swap file". */
  isAddition: boolean;
}

/** On one line, nothing separates the last value from the page text after it. */
const MAX_VALUE_LENGTH = 300;
/** Ends the words that describe one size: "8 gb minimum, 16 gb recommended" */
const PHRASE_BOUNDARY = /[,;(/+、]|\. | - | (?:and|with|plus) /g;
/** "+ 1 gb", "plus 400 mb" */
const ADDITION_PREFIX = /^(?:\+| plus )/;
/** "1 gb additional space" */
const ADDITION_WORD = /additional|extra\b/;
/** "8 gb page file" on a memory line is neither memory nor the game's storage. */
const SWAP_WORD = /swap|page ?file|virtual/;
/** "8 gb ram, shared with vram", "4 gb (page file on)" */
const LEADING_RAM_SIZE = /^[\d.,]+ ?[a-z]{2}(?: (?:of )?ram| ?[(,])/;
/** A value without a unit: "16", "256 ram" */
const BARE_AMOUNT = /^(\d{1,6}(?:\.\d+)?)\+?(?: ram| ssd)?$/;
/** A memory amount without a unit is in megabytes from here up. */
const MIN_BARE_RAM_MB = 128;

/** Returns the index at which the text between two sizes stops describing the first. */
function findPhraseEnd(folded: string, size: Size, next: Size | undefined): number {
  if (!next) return folded.length;
  const boundaries = [...folded.slice(size.end, next.start).matchAll(PHRASE_BOUNDARY)];
  const boundary = boundaries.at(-1);
  // The brackets in "8 gb (minimum) 16 gb" close before the next size, so they describe the first.
  const isClosed = boundary && folded.slice(size.end + boundary.index, next.start).includes(')');
  return boundary && !isClosed ? size.end + boundary.index : next.start;
}

/** The first size of a line belongs to that line's field unless its own noun clearly says otherwise. */
function getPhraseField(phrase: string, lineField: FieldName, isFirst: boolean): FieldName {
  if (isFirst && (lineField === 'storage' || (lineField === 'ram' && LEADING_RAM_SIZE.test(phrase))))
    return lineField;
  if (VRAM_WORD.test(phrase)) return 'vram';
  if (lineField !== 'ram' && lineField !== 'storage') return lineField;
  if (lineField === 'ram' && SWAP_WORD.test(phrase)) return 'notes';
  const isRam = RAM_WORD.test(phrase);
  if (isRam === STORAGE_WORD.test(phrase)) return lineField;
  return isRam ? 'ram' : 'storage';
}

function readBareAmount(folded: string, field: FieldName): QualifiedSize[] {
  const amount = Number(BARE_AMOUNT.exec(folded)?.[1] ?? 0);
  const isMegabytes = field !== 'storage' && amount >= MIN_BARE_RAM_MB;
  return amount > 0
    ? [{ amount, gb: isMegabytes ? amount / MB_PER_GB : amount, field, isAddition: false }]
    : [];
}

/** Reads the sizes of one value. A tier word counts only where it tells several sizes apart. */
export function readSizes({ field, text }: Pick<FieldValue, 'field' | 'text'>): QualifiedSize[] {
  const folded = foldPreservingIndexes(text.slice(0, MAX_VALUE_LENGTH));
  const sizes = findSizes(folded);
  if (sizes.length === 0) return readBareAmount(folded, field);
  // In "minimum 8 gb recommended 16 gb" each tier word precedes its size.
  const hasLeadingTiers = findTierName(folded.slice(0, sizes[0]?.start)) !== undefined;
  let phraseStart = 0;
  return sizes.map((size, index) => {
    const next = sizes[index + 1];
    const boundary = findPhraseEnd(folded, size, next);
    const phraseEnd = hasLeadingTiers && boundary === next?.start ? size.end : boundary;
    const phrase = folded.slice(phraseStart, phraseEnd);
    phraseStart = phraseEnd;
    return {
      amount: size.amount,
      gb: size.gb,
      field: getPhraseField(phrase, field, index === 0),
      tier: sizes.length > 1 ? findTierName(phrase) : undefined,
      isAddition: index > 0 && (ADDITION_PREFIX.test(phrase) || ADDITION_WORD.test(phrase)),
    };
  });
}
