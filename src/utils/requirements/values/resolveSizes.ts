import { LIMITS } from '@/src/data/schemas/limits';
import { TIER_NAMES, type TierName } from '@/src/data/schemas/profile';

import { foldPreservingIndexes } from '../normalizeText';
import type { FieldValue, Section } from '../types';
import { MB_PER_GB } from './findSizes';
import { RAM_WORD } from './keywords';
import { type QualifiedSize, readSizes } from './readSizes';
import { selectValues } from './selectValues';

const SMALLEST_GB = 0.001;
/** "8 MB RAM" means gigabytes unless the text names vintage hardware. */
const MAX_MISTYPED_MB = 16;
/** "32 MB RAM" means gigabytes only when the text names modern hardware. */
const MAX_MISTYPED_MODERN_MB = 64;
/** "512 GB RAM" and "4096 GB RAM" mean megabytes. */
const MIN_MISTYPED_GB = 500;
/** "166 mhz", "486", "windows 95" */
const VINTAGE_HARDWARE = /\b\d{2,3} ?mhz|\b[34]86|\bdos\b|windows +9[58]/;
/** "core i5", "ryzen", "rtx 3060" */
const MODERN_HARDWARE = /\bi[3579]\b|ryzen|core ultra|\b[gr]tx|\brx ?\d/;

export function roundSize(gb: number, limitGb: number): number {
  return Math.min(limitGb, Math.max(SMALLEST_GB, Number(gb.toFixed(3))));
}

function namesRam({ label, text }: FieldValue): boolean {
  return RAM_WORD.test(foldPreservingIndexes(`${label} ${text}`));
}

/** Some languages have one word for both ("Speicher"), so one of two memory lines can be the storage line. */
function findStorageLine([first, second]: readonly FieldValue[]): FieldValue | undefined {
  if (!first || !second?.label) return undefined;
  return [second, first].find((value) => !namesRam(value));
}

function listSizeValues(values: readonly FieldValue[]): FieldValue[] {
  const storageValues = selectValues(values, 'storage');
  const memoryValues = selectValues(values, 'ram');
  const storageLine = storageValues.length === 0 ? findStorageLine(memoryValues) : undefined;
  const ramValues = memoryValues.map((value): FieldValue =>
    value === storageLine ? { ...value, field: 'storage' } : value,
  );
  return [...ramValues, ...storageValues, ...selectValues(values, 'vram')];
}

/** Lists the sizes of each tier. "(16 GB recommended)" counts where that tier has no such line itself. */
export function listTierSizes(section: Section): Record<TierName, QualifiedSize[]> {
  const tierSizes: Record<TierName, QualifiedSize[]> = { minimum: [], recommended: [] };
  const fallbacks: [TierName, QualifiedSize][] = [];
  for (const tierName of TIER_NAMES) {
    for (const value of listSizeValues(section[tierName])) {
      for (const size of readSizes(value)) {
        const sizeTier = size.tier ?? tierName;
        if (sizeTier === tierName && size.field === value.field) tierSizes[tierName].push(size);
        else fallbacks.push([sizeTier, size]);
      }
    }
  }
  const statedKeys = new Set(
    TIER_NAMES.flatMap((tierName) => tierSizes[tierName].map(({ field }) => tierName + field)),
  );
  for (const [tierName, size] of fallbacks) {
    if (!statedKeys.has(tierName + size.field)) tierSizes[tierName].push(size);
  }
  return tierSizes;
}

/** Steam's form has a unit menu beside the number, and publishers often leave it on the wrong unit. */
function correctRamUnit({ amount, gb }: QualifiedSize, maxMistypedMb: number): number {
  if (gb === amount) return amount >= MIN_MISTYPED_GB ? amount / MB_PER_GB : gb;
  const isMegabytes = gb === amount / MB_PER_GB;
  return isMegabytes && amount <= maxMistypedMb ? amount : gb;
}

function getMaxMistypedMb(values: readonly FieldValue[]): number {
  const folded = foldPreservingIndexes(values.map(({ text }) => text).join('\n'));
  if (MODERN_HARDWARE.test(folded)) return MAX_MISTYPED_MODERN_MB;
  return VINTAGE_HARDWARE.test(folded) ? 0 : MAX_MISTYPED_MB;
}

/** Returns the largest memory size, so that a size that depends on the system never gives a wrong "Met". */
export function resolveRamGb(sizes: readonly QualifiedSize[], values: readonly FieldValue[]): number | null {
  const ramSizes = sizes.filter(({ field }) => field === 'ram');
  if (ramSizes.length === 0) return null;
  const hasSmallSize = ramSizes.some(({ gb }) => gb <= MAX_MISTYPED_MODERN_MB / MB_PER_GB);
  const maxMistypedMb = hasSmallSize ? getMaxMistypedMb(values) : 0;
  return roundSize(
    Math.max(...ramSizes.map((size) => correctRamUnit(size, maxMistypedMb))),
    LIMITS.profileRamGb,
  );
}

/** Returns the largest storage size plus the largest size that is stated on top of it. */
export function resolveStorageGb(sizes: readonly QualifiedSize[]): number | null {
  const storageSizes = sizes.filter(({ field }) => field === 'storage');
  if (storageSizes.length === 0) return null;
  const getLargestGb = (isAddition: boolean): number =>
    Math.max(0, ...storageSizes.filter((size) => size.isAddition === isAddition).map(({ gb }) => gb));
  return roundSize(getLargestGb(false) + getLargestGb(true), LIMITS.storageGb);
}
