import { getCpuEntries } from '@/src/data/catalog/cpus/getCpuEntries';
import { getGpuEntries } from '@/src/data/catalog/gpus/getGpuEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { memoize } from './memoize';
import { type ModelName, readModelName } from './readModelName';
import { isModelNumber } from './text/token';
import { tokenize } from './text/tokenize';

export interface Candidate {
  entry: ChipEntry;
  name: Omit<ModelName, 'number'>;
}

/** The name or one alias of an entry. */
interface EntryLabel {
  entry: ChipEntry;
  label: string;
  /** Set on lookup, so first use tokenizes only the names that a text asks for. */
  candidate: Candidate | null;
}

/** The first model number of a name: "8800" in "GeForce 8800 GT 512MB", "78-100" in "Snapdragon X1E-78-100". */
const MODEL_NUMBER = /\d\d(?:\d+|-100)/;
const PLACEHOLDER_NUMBER = '99999';
/** The key of names without a model number: "Radeon VII". */
export const NO_NUMBER = 0;

export function getChipEntries(type: ChipType): readonly ChipEntry[] {
  return type === 'cpu' ? getCpuEntries() : getGpuEntries();
}

export function getModelNumber(label: string): number {
  return Number(MODEL_NUMBER.exec(label)?.[0].replace('-', '') ?? NO_NUMBER);
}

export const getLabelsByNumber = memoize((type: ChipType): ReadonlyMap<number, readonly EntryLabel[]> => {
  const labelsByNumber = new Map<number, EntryLabel[]>();
  const addLabel = (entry: ChipEntry, label: string): void => {
    const number = getModelNumber(label);
    const labels = labelsByNumber.get(number);
    if (labels) labels.push({ entry, label, candidate: null });
    else labelsByNumber.set(number, [{ entry, label, candidate: null }]);
  };
  getChipEntries(type).forEach((entry) => {
    addLabel(entry, entry.name);
    if (entry.aliases.length > 0) entry.aliases.forEach((alias) => addLabel(entry, alias));
  });
  return labelsByNumber;
});

/** Names that differ only in their number share one reading: "Core i5-99999K". */
const readNamePattern = memoize(
  ({ type, pattern }: { type: ChipType; pattern: string }): Candidate['name'] => {
    const tokens = tokenize(pattern);
    return readModelName(type, tokens, tokens.findIndex(isModelNumber), 0);
  },
  ({ type, pattern }) => type + pattern,
);

function createCandidate({ entry, label }: EntryLabel): Candidate {
  return {
    entry,
    name: readNamePattern({ type: entry.type, pattern: label.replace(MODEL_NUMBER, PLACEHOLDER_NUMBER) }),
  };
}

/** Returns the catalog names with the model number `number` whose entry passes `isEligible`. */
export function getCandidates(
  type: ChipType,
  number: number,
  isEligible: (entry: ChipEntry) => boolean,
): Candidate[] {
  const labels = getLabelsByNumber(type).get(number) ?? [];
  return labels
    .filter(({ entry }) => isEligible(entry))
    .map((label) => (label.candidate ??= createCandidate(label)));
}
