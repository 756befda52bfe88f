import { getCpuEntries } from '@/src/data/catalog/cpus/getCpuEntries';
import { getGpuEntries } from '@/src/data/catalog/gpus/getGpuEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { memoize } from './memoize';
import { type ModelName, readModelName } from './readModelName';
import { tokenize } from './text/tokenize';

/** The name or one alias of an entry. */
export interface EntryLabel {
  entry: ChipEntry;
  label: string;
}

export interface Candidate {
  entry: ChipEntry;
  name: ModelName;
}

interface ChipIndex {
  entries: readonly ChipEntry[];
  labelsByNumber: Map<number, EntryLabel[]>;
  /** Filled on lookup, so first use tokenizes only the names that a text asks for. */
  candidatesByNumber: Map<number, Candidate[]>;
}

/** The first model number of a name, not its memory size: "8800" in "GeForce 8800 GTS 512MB". */
const MODEL_NUMBER = /\d\d(?:\d+(?!\d|MB)|-100)/;
/** The key of names without a model number: "Radeon VII". */
export const NO_NUMBER = 0;

export function getModelNumber(label: string): number {
  return Number(MODEL_NUMBER.exec(label)?.[0].replace('-', '') ?? NO_NUMBER);
}

export const getChipIndex = memoize((type: ChipType): ChipIndex => {
  const entries: readonly ChipEntry[] = type === 'cpu' ? getCpuEntries() : getGpuEntries();
  const labelsByNumber = new Map<number, EntryLabel[]>();
  const addLabel = (entry: ChipEntry, label: string): void => {
    const number = getModelNumber(label);
    const labels = labelsByNumber.get(number);
    if (labels) labels.push({ entry, label });
    else labelsByNumber.set(number, [{ entry, label }]);
  };
  entries.forEach((entry) => {
    addLabel(entry, entry.name);
    entry.aliases.forEach((alias) => addLabel(entry, alias));
  });
  return { entries, labelsByNumber, candidatesByNumber: new Map() };
});

/** Returns the catalog names that have the model number `number`. */
export function getCandidates(type: ChipType, number: number): readonly Candidate[] {
  const { labelsByNumber, candidatesByNumber } = getChipIndex(type);
  const labels = labelsByNumber.get(number);
  if (!labels) return [];
  const candidates =
    candidatesByNumber.get(number) ??
    labels.map(({ entry, label }) => {
      const tokens = tokenize(label);
      const numberIndex = tokens.findIndex((token) => token.value === number);
      return { entry, name: readModelName(type, tokens, numberIndex, 0) };
    });
  candidatesByNumber.set(number, candidates);
  return candidates;
}
