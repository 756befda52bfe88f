import type { ChipEntry } from '@/src/data/catalog/types';
import { getOwnedValues } from '@/src/utils/catalog/match/findStatements';
import { listStatedVariants } from '@/src/utils/catalog/match/matchText';
import type { Referent } from '@/src/utils/catalog/match/types';

import { getFactValue } from './factValues';
import type { Line } from './readLine';
import { selectFamilies } from './selectFamilies';
import type { Alternative, NumericFactKind } from './types';

/** Lines round clocks: 2.66 GHz appears as "2.7 GHz". */
const CLOCK_TOLERANCE_GHZ = 0.05;

/** Drops the `entries` that are weaker than the first to reach `value`; keeps all when none does. */
function skipBelow(
  entries: readonly ChipEntry[],
  kind: NumericFactKind,
  value: number,
): readonly ChipEntry[] {
  if (value <= 0 || entries.length < 2) return entries;
  const index = entries.findIndex((entry) => (getFactValue(entry, kind) ?? value) >= value);
  return index > 0 ? entries.slice(index) : entries;
}

/** "Core 2 Duo 3.0 GHz" starts at the weakest member with that clock; "Pentium 233 MHz" before any catalog part. */
function selectMembers(
  { entries, predatesCatalog }: Referent,
  coreCount = 0,
  clockGhz = 0,
): readonly ChipEntry[] {
  const weakest = entries[0];
  const isOlderMember =
    coreCount < 2 && clockGhz < ((weakest && getFactValue(weakest, 'clockGhz')) ?? Infinity);
  if (predatesCatalog && isOlderMember) return [];
  return skipBelow(skipBelow(entries, 'cores', coreCount), 'clockGhz', clockGhz - CLOCK_TOLERANCE_GHZ);
}

function createAlternative(
  referent: Referent,
  entries: readonly ChipEntry[],
  sizeGb: number | null,
): Alternative {
  const weakest = entries[0];
  const isFamily = referent.kind === 'family';
  const isOneVariant = !isFamily && entries.length === 1;
  const name = isOneVariant && weakest ? weakest.name : referent.name;
  return {
    name,
    manufacturer: referent.manufacturer,
    isFamily,
    entries,
    perfScore: weakest?.perfScore ?? 0,
    sizeGb,
  };
}

/** Returns the recognized models and families of `line`. `vramGb` is the size that binds the whole line, or 0. */
export function listAlternatives(line: Line, vramGb: number): Alternative[] {
  const { mentions, sizesGb, statements } = line;
  const coreCounts = getOwnedValues(statements.cores);
  const clocksGhz = getOwnedValues(statements.clockGhz);
  const families = selectFamilies(line);
  const alternatives: Alternative[] = [];
  mentions.forEach((mention) => {
    const { referent } = mention;
    const sizeGb = sizesGb.get(mention) ?? null;
    if (referent.kind === 'model') {
      const variants = skipBelow(listStatedVariants(line, mention), 'vramGb', vramGb);
      alternatives.push(createAlternative(referent, variants, sizeGb));
    } else if (families?.has(mention)) {
      const members = selectMembers(referent, coreCounts.get(mention), clocksGhz.get(mention));
      alternatives.push(createAlternative(referent, members, sizeGb));
    }
  });
  return alternatives;
}
