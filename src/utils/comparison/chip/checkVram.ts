import type { GpuEntry } from '@/src/data/catalog/types';
import { createLazy } from '@/src/utils/cache/memoize';
import { identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { getVramGb } from '@/src/utils/catalog/match/variants';

import { createMet, createNotMet, createUnknown, type Outcome } from './outcome';
import type { Alternative } from '../requirement/types';

/** Every integrated GPU can borrow this much system memory. */
const ASSURED_SHARED_GB = 1;
/** The part of the RAM that counts for an integrated GPU as fast as a GeForce GT 1030. */
const SHARED_RAM_FRACTION = 0.25;
/** Lines mix decimal and binary units: a 768 MB card meets "0.75 GB", a 2 GB card "2050 MB". */
const SIZE_TOLERANCE = 0.01;

const getReferenceCards = createLazy(() => identifyChip('gpu', 'GeForce GT 1030'));

function checkSharedMemory(entry: GpuEntry, requiredGb: number, ramGb: number | null): Outcome {
  const isFast = getReferenceCards().some(({ perfScore }) => entry.perfScore >= perfScore);
  const usableGb = Math.max(ASSURED_SHARED_GB, isFast ? (ramGb ?? 0) * SHARED_RAM_FRACTION : 0);
  return usableGb >= requiredGb ? createMet() : createUnknown({ code: 'shared_memory' });
}

/** Checks a size that binds the whole line. `ramGb` is the rig's total. */
export function checkVram(entry: GpuEntry, required: number, ramGb: number | null): Outcome {
  const actual = entry.vramGb;
  if (actual === null) return checkSharedMemory(entry, required, ramGb);
  const ratio = actual / required;
  return ratio >= 1 - SIZE_TOLERANCE
    ? createMet(Math.max(ratio, 1))
    : createNotMet({ code: 'too_little_vram', required, actual }, ratio);
}

/** Less VRAM than each of several sized alternatives is at best Unknown: the sizes may be a requirement. */
export function checkAlternativeSizes(
  entry: GpuEntry,
  ramGb: number | null,
  alternatives: readonly Alternative[],
): Outcome {
  if (alternatives.filter(({ sizeGb }) => sizeGb !== null).length < 2) return createMet();
  // An alternative without a size counts with the memory it has.
  const required = alternatives.reduce(
    (lowest, { sizeGb, entries: [weakest] }) =>
      Math.min(lowest, sizeGb ?? (weakest && getVramGb(weakest)) ?? 0),
    Infinity,
  );
  const outcome = checkVram(entry, required, ramGb);
  if (outcome.status !== 'not_met') return outcome;
  return createUnknown(
    { code: 'less_vram_than_alternatives', required, actual: entry.vramGb ?? 0 },
    outcome.ratio,
  );
}
