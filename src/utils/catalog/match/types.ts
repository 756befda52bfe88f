import type { ChipEntry } from '@/src/data/catalog/types';

/** What a name in a text refers to. */
export interface Referent {
  kind: 'model' | 'family' | 'unrecognized';
  /** Display name, without a memory size; empty when unrecognized. */
  name: string;
  manufacturer: string | null;
  /** The memory variants of a model or the mainstream desktop members of a family, weakest first. */
  entries: readonly ChipEntry[];
  /** The family also has members that are older, and slower, than any catalog part. */
  predatesCatalog?: boolean;
  /** The family is a GPU architecture: "Turing". */
  isArchitecture?: boolean;
  /** The entry that has the family's own name, as a driver reports it: "UHD Graphics". */
  sameNameEntry?: ChipEntry;
  /** The newer cards that the same words may mean: the RX 6000 series for "Radeon 6000 series". */
  laterReading?: Referent;
}

/** A name in a text, with its token range (`end` exclusive). */
export interface Mention {
  referent: Referent;
  start: number;
  end: number;
}
