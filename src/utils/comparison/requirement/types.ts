import type { ChipEntry } from '@/src/data/catalog/types';

/** One of the models or families that a line offers. */
export interface Alternative {
  name: string;
  manufacturer: string | null;
  isFamily: boolean;
  /** The variants or members that the line accepts, weakest first; empty for a family older than the catalog. */
  entries: readonly ChipEntry[];
  /** The score of the weakest of `entries`; 0 when there is none. */
  perfScore: number;
  /** The memory size stated for this alternative alone. */
  sizeGb: number | null;
  /** The newer series that the same words may mean. */
  laterReading: Alternative | null;
}

export type NumericFactKind =
  | 'cores'
  | 'performanceCores'
  | 'threads'
  | 'clockGhz'
  | 'vramGb'
  | 'directX'
  | 'featureLevel'
  | 'openGl'
  | 'vulkan'
  | 'shaderModel';

/** Something that the whole line asks of a part. */
export type Fact =
  /** With a `manufacturer`, the fact binds only the parts of that manufacturer. */
  | { kind: NumericFactKind; value: number; manufacturer?: string }
  | { kind: 'rayTracing' }
  /** Without `isCertain` an integrated GPU is Unknown instead of Not met. */
  | { kind: 'dedicated'; isCertain: boolean };

export type Exclusion =
  /** Rules out the parts of `manufacturer` that score up to `perfScore`. */
  | { kind: 'manufacturer'; manufacturer: string; perfScore: number }
  /** Rules out laptop parts, and integrated GPUs because they may be in a laptop. */
  | { kind: 'laptop' };

export type AvxExtension = 'avx' | 'avx2' | 'avx512';

/** The interpretation of one CPU or GPU line. */
export interface ChipRequirement {
  alternatives: readonly Alternative[];
  /** The distinct display names of `alternatives`. */
  names: readonly string[];
  facts: readonly Fact[];
  /** The instruction set extension that a CPU line requires. */
  avxExtension: AvxExtension | null;
  /** One item for each unrecognized model; `null` when its manufacturer is not stated. */
  unrecognizedManufacturers: readonly (string | null)[];
  exclusions: readonly Exclusion[];
  /** An older part is at best Unknown; 0 when the line states no year. */
  minReleaseYear: number;
  /** The line names no part, and its facts are not all that it asks for: "high-end GPU; DirectX 11". */
  hasUncheckableRequirement: boolean;
  acceptsAnyPart: boolean;
}
