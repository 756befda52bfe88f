import type { ChipEntry } from '@/src/data/catalog/types';
import { memoizeByType } from '@/src/utils/cache/memoize';

import { type Candidate, getCandidate, getLabelsByNumber, hasManufacturer, NO_NUMBER } from './chipIndex';
import type { ModelName } from './readModelName';
import { hasEra, isForeignLine } from './resolveModel';
import { selectMainstreamMembers } from './selectMainstreamMembers';
import type { Referent } from './types';

/** Everything from the model number on: "970 Ti" in "GeForce GTX 970 Ti". */
export const FROM_MODEL_NUMBER = /\d{3}.*/;
/** A word with the gap after it: "i5-" in "Core i5-". */
const NAME_PART = /\w+[ -]/g;

/** Returns how many numbers a series spans: 1,000 for "6000", 100 for "4800" and "900", otherwise 1. */
export function getSeriesSpan(number: number): number {
  if (number % 1000 === 0) return 1000;
  return number % 100 === 0 ? 100 : 1;
}

/** No series crosses a thousand, so one group holds all of its numbers. */
const getNumbersByThousand = memoizeByType((type): readonly (readonly number[])[] => {
  const groups: number[][] = [];
  for (const number of getLabelsByNumber(type).keys()) {
    if (number !== NO_NUMBER) (groups[Math.floor(number / 1000)] ??= []).push(number);
  }
  return groups;
});

function hasSegment({ suffix, formFactor }: ModelName, { segment }: ChipEntry): boolean {
  const isLaptopSeries = suffix === 'm' || formFactor === 'laptop';
  return isLaptopSeries ? segment === 'laptop' : segment === 'desktop' || segment === 'integrated';
}

function isMember(stated: ModelName, candidate: Candidate): boolean {
  return (
    candidate.name.letter === stated.letter &&
    hasEra(stated, candidate) &&
    !stated.words.some((word) => isForeignLine(stated.type, word, candidate))
  );
}

/** Writes the digits that vary within `span` as "x", so that a series never reads as a model: "8xxx", "9xx". */
export function formatSeriesNumber(firstNumber: number, span: number): string {
  return String(firstNumber / span).padEnd(String(firstNumber).length, 'x');
}

/** Names a series after a member, keeping its brand and the stated line: "GeForce GTX 9xx". */
function getSeriesName(stated: ModelName, span: number, memberName: string): string {
  const prefix = memberName
    .replace(FROM_MODEL_NUMBER, '')
    .replace(NAME_PART, (part, offset) =>
      offset === 0 || stated.words.includes(part.slice(0, -1).toLowerCase()) ? part : '',
    );
  return `${prefix}${formatSeriesNumber(stated.number, span)}${stated.suffix === 'm' ? 'M' : ''}`;
}

/** Returns the family of the `span` model numbers from `stated.number` up, or `null` when it has no member. */
export function resolveSeries(stated: ModelName, span: number): Referent | null {
  const { type, manufacturer, number: firstNumber } = stated;
  const labelsByNumber = getLabelsByNumber(type);
  const members: ChipEntry[] = [];
  const numbers = getNumbersByThousand(type)[Math.floor(firstNumber / 1000)] ?? [];
  numbers.forEach((number) => {
    if (number < firstNumber || number >= firstNumber + span) return;
    labelsByNumber.get(number)?.forEach((label) => {
      const { entry } = label;
      if (
        hasManufacturer(entry, manufacturer) &&
        hasSegment(stated, entry) &&
        isMember(stated, getCandidate(label))
      )
        members.push(entry);
    });
  });
  const entries = selectMainstreamMembers(members);
  const weakest = entries[0];
  return weakest
    ? {
        kind: 'family',
        name: getSeriesName(stated, span, weakest.name),
        manufacturer: weakest.manufacturer,
        entries,
      }
    : null;
}
