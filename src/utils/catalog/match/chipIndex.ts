import { getCpuEntries } from '@/src/data/catalog/cpus/getCpuEntries';
import { getGpuEntries } from '@/src/data/catalog/gpus/getGpuEntries';
import type { ChipEntry, ChipType } from '@/src/data/catalog/types';
import { memoize, memoizeByType } from '@/src/utils/cache/memoize';

import { MARKED_LINE_WORDS } from './nameWords';
import { type ModelName, readModelName } from './readModelName';
import { isModelNumber } from './text/token';
import { tokenize } from './text/tokenize';

interface CatalogName extends Pick<ModelName, 'words' | 'letter' | 'suffix' | 'formFactor' | 'qualifier'> {
  /** Those of `words` that are in `MARKED_LINE_WORDS`. */
  markedWords: readonly string[];
}

export interface Candidate {
  entry: ChipEntry;
  name: CatalogName;
}

/** The name or one alias of an entry. */
interface EntryLabel {
  entry: ChipEntry;
  label: string;
  /** The model number as `label` writes it; empty when it has none. */
  digits: string;
  /** Set on lookup, so first use tokenizes only the names that a text asks for. */
  candidate: Candidate | null;
}

/** The first model number of a name: "8800" in "GeForce 8800 GT 512MB", "78-100" in "Snapdragon X1E-78-100". */
const MODEL_NUMBER = /\d\d(?:\d+|-100)/;
/** Its first digit is no tier, so the tokenizer keeps it whole after a letter. */
const PLACEHOLDER_NUMBER = '88888';
/** The key of names without a model number: "Radeon VII". */
export const NO_NUMBER = 0;

export function getChipEntries(type: ChipType): readonly ChipEntry[] {
  return type === 'cpu' ? getCpuEntries() : getGpuEntries();
}

const findDigits = (label: string): string => MODEL_NUMBER.exec(label)?.[0] ?? '';
const parseDigits = (digits: string): number => (digits ? Number(digits.replace('-', '')) : NO_NUMBER);

export function getModelNumber(label: string): number {
  return parseDigits(findDigits(label));
}

export const getLabelsByNumber = memoizeByType((type): ReadonlyMap<number, readonly EntryLabel[]> => {
  const labelsByNumber = new Map<number, EntryLabel[]>();
  const addLabel = (entry: ChipEntry, label: string): void => {
    const digits = findDigits(label);
    const number = parseDigits(digits);
    const labels = labelsByNumber.get(number);
    const entryLabel = { entry, label, digits, candidate: null };
    if (labels) labels.push(entryLabel);
    else labelsByNumber.set(number, [entryLabel]);
  };
  getChipEntries(type).forEach((entry) => {
    addLabel(entry, entry.name);
    if (entry.aliases.length > 0) entry.aliases.forEach((alias) => addLabel(entry, alias));
  });
  return labelsByNumber;
});

/** Names that differ only in their number share one reading: "Core i5-88888K". */
const getPatternReader = memoizeByType((type) =>
  memoize((pattern: string): CatalogName => {
    const tokens = tokenize(pattern);
    const { words, letter, suffix, formFactor, qualifier } = readModelName(
      type,
      tokens,
      tokens.findIndex(isModelNumber),
      0,
    );
    const markedWords = type === 'gpu' ? words.filter((word) => MARKED_LINE_WORDS.has(word)) : [];
    return { words, letter, suffix, formFactor, qualifier, markedWords };
  }),
);

function createCandidate({ entry, label, digits }: EntryLabel): Candidate {
  return { entry, name: getPatternReader(entry.type)(label.replace(digits, PLACEHOLDER_NUMBER)) };
}

export function getCandidate(label: EntryLabel): Candidate {
  return (label.candidate ??= createCandidate(label));
}

/** A `manufacturer` of `null` stands for any. */
export function hasManufacturer(entry: ChipEntry, manufacturer: string | null): boolean {
  return manufacturer === null || manufacturer === entry.manufacturer;
}

/** Rules out a name without tokenizing it: "GTX 970" has no suffix, and that of "GTX 970M" starts with "m". */
function mayHaveSuffix({ label, digits }: EntryLabel, suffix: string): boolean {
  const nextCharacter = label[label.indexOf(digits) + digits.length];
  if (nextCharacter === undefined) return suffix === '';
  const isLetter = nextCharacter >= 'A';
  return !isLetter || (suffix !== '' && suffix[0] === nextCharacter.toLowerCase());
}

/** Returns the catalog names with the manufacturer and number of a stated name. */
export function listSameNumberCandidates({ type, number, manufacturer }: ModelName): Candidate[] {
  const labels = getLabelsByNumber(type).get(number) ?? [];
  return labels.filter(({ entry }) => hasManufacturer(entry, manufacturer)).map(getCandidate);
}

export function hasDesktopModel({ type, number }: ModelName, manufacturer: string): boolean {
  const labels = getLabelsByNumber(type).get(number) ?? [];
  return labels.some(({ entry }) => entry.segment === 'desktop' && entry.manufacturer === manufacturer);
}

/** Returns the catalog names with the manufacturer, number and suffix of a stated name. */
export function listCandidates({ type, number, manufacturer, suffix }: ModelName): Candidate[] {
  const candidates: Candidate[] = [];
  const labels = getLabelsByNumber(type).get(number);
  labels?.forEach((label) => {
    if (!hasManufacturer(label.entry, manufacturer)) return;
    const candidate = label.candidate ?? (mayHaveSuffix(label, suffix) ? getCandidate(label) : null);
    if (candidate?.name.suffix === suffix) candidates.push(candidate);
  });
  return candidates;
}
