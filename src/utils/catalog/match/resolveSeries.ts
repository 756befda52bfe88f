import { type Candidate, getCandidates, getChipIndex } from './chipIndex';
import { createFamily } from './createFamily';
import type { ModelName } from './readModelName';
import { hasBrand, listForeignLines } from './resolveModel';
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

function isMember(stated: ModelName, candidate: Candidate): boolean {
  const { entry, name } = candidate;
  const isLaptopSeries = stated.suffix === 'm' || stated.formFactor === 'laptop';
  return (
    (isLaptopSeries
      ? entry.segment === 'laptop'
      : entry.segment === 'desktop' || entry.segment === 'integrated') &&
    name.letter === stated.letter &&
    hasBrand(stated, candidate) &&
    listForeignLines(stated, candidate).length === 0
  );
}

/** Names a series after a member, keeping its brand and the stated line: "GeForce GTX 900 series". */
function getSeriesName(stated: ModelName, memberName: string): string {
  const prefix = memberName
    .replace(FROM_MODEL_NUMBER, '')
    .replace(NAME_PART, (part, offset) =>
      offset === 0 || stated.words.includes(part.slice(0, -1).toLowerCase()) ? part : '',
    );
  return `${prefix}${stated.number}${stated.suffix === 'm' ? 'M' : ''}`;
}

/** Returns the family of the `span` model numbers from `stated.number` up, or `null` when it has no member. */
export function resolveSeries(stated: ModelName, span: number): Referent | null {
  const members: Candidate[] = [];
  getChipIndex(stated.type).labelsByNumber.forEach((labels, number) => {
    if (number < stated.number || number >= stated.number + span) return;
    members.push(...getCandidates(stated.type, number).filter((candidate) => isMember(stated, candidate)));
  });
  const family = createFamily(
    '',
    '',
    members.map(({ entry }) => entry),
  );
  const [weakest] = family.entries;
  return weakest
    ? { ...family, name: getSeriesName(stated, weakest.name), manufacturer: weakest.manufacturer }
    : null;
}
