import type { ChipEntry } from '@/src/data/catalog/types';

import type { Referent } from './types';

/** " 6GB" in "GeForce GTX 1060 6GB", " 512" in "GeForce 8800 GTS 512". */
const MEMORY_SIZE = / (?:[\d.]+[GM]B|512)$/;
/** " X1E-80-100" in "Snapdragon X Elite X1E-80-100". */
const SNAPDRAGON_PART_NUMBER = / X\d[EP]-\d\d-100$/;
/** Drivers report slightly less than the nominal size: 6,052 MB for 6 GB. */
const SIZE_TOLERANCE = 0.08;
/** Board partners fitted older cards with other sizes up to this. A larger one beside a name is system RAM. */
const MAX_PARTNER_SIZE_GB = 4;

/** Returns the name that the variants of `entry` share. */
export function getModelName(entry: ChipEntry): string {
  if (entry.manufacturer === 'Qualcomm') return entry.name.replace(SNAPDRAGON_PART_NUMBER, '');
  return entry.type === 'gpu' ? entry.name.replace(MEMORY_SIZE, '') : entry.name;
}

export function getVramGb(entry: ChipEntry): number | null {
  return entry.type === 'gpu' ? entry.vramGb : null;
}

/** The catalog's `workstation` GPUs are desktop cards too; mobile workstation GPUs have the segment `laptop`. */
export function isDesktopCard({ type, segment }: ChipEntry): boolean {
  return type === 'gpu' && (segment === 'desktop' || segment === 'workstation');
}

export function sortWeakestFirst(entries: readonly ChipEntry[]): ChipEntry[] {
  return [...new Set(entries)].sort(
    (left, right) => left.perfScore - right.perfScore || (getVramGb(left) ?? 0) - (getVramGb(right) ?? 0),
  );
}

export function hasSize(entry: ChipEntry, sizeGb: number): boolean {
  return Math.abs((getVramGb(entry) ?? 0) - sizeGb) <= sizeGb * SIZE_TOLERANCE;
}

/** Tells whether `entry` is an older card that may exist with a `sizeGb` that the catalog lacks: "GTX 650 2GB". */
export function isPartnerSize(entry: ChipEntry, sizeGb: number): boolean {
  const standardGb = getVramGb(entry);
  return standardGb !== null && Math.max(sizeGb, standardGb) <= MAX_PARTNER_SIZE_GB;
}

/** Returns the `variants` that have `sizeGb`, or all of them when none has. */
export function selectVariants(variants: readonly ChipEntry[], sizeGb: number | null): readonly ChipEntry[] {
  if (sizeGb === null || variants.length < 2) return variants;
  const selected = variants.filter((variant) => hasSize(variant, sizeGb));
  return selected.length > 0 ? selected : variants;
}

/** The last model of each weakest variant. A repeated name gives the same object, so a `Set` drops it. */
const modelsByWeakest = new Map<ChipEntry, Referent>();

/** Creates the model that the catalog entries `variants` belong to, or `null` when there are none. */
export function createModel(variants: readonly ChipEntry[]): Referent | null {
  const weakest = variants[0];
  if (!weakest) return null;
  const cached = modelsByWeakest.get(weakest);
  if (cached?.entries.length === variants.length && variants.every((entry) => cached.entries.includes(entry)))
    return cached;
  const model: Referent = {
    kind: 'model',
    name: getModelName(weakest),
    manufacturer: weakest.manufacturer,
    entries: variants,
  };
  modelsByWeakest.set(weakest, model);
  return model;
}

export function createUnrecognized(manufacturer: string | null): Referent {
  return { kind: 'unrecognized', name: '', manufacturer, entries: [] };
}
