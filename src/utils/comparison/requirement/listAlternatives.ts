import type { ChipEntry } from '@/src/data/catalog/types';
import { getOwnedValues } from '@/src/utils/catalog/match/findStatements';
import { listStatedVariants } from '@/src/utils/catalog/match/matchText';
import type { Mention, Referent } from '@/src/utils/catalog/match/types';

import { getFactValue } from './factValues';
import type { Line } from './readLine';
import { selectFamilies } from './selectFamilies';
import type { Alternative, Fact, NumericFactKind } from './types';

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
  const { laterReading } = referent;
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
    laterReading: laterReading ? createAlternative(laterReading, laterReading.entries, sizeGb) : null,
  };
}

/** Maps each family of `line` that is an alternative in its own right to the members that the line accepts. */
function selectFamilyMembers(line: Line): Map<Mention, readonly ChipEntry[]> {
  const coreCounts = getOwnedValues(line.statements.cores);
  const clocksGhz = getOwnedValues(line.statements.clockGhz);
  return new Map(
    selectFamilies(line).map((family) => [
      family,
      selectMembers(family.referent, coreCounts.get(family), clocksGhz.get(family)),
    ]),
  );
}

function selectModelVariants(line: Line, model: Mention, facts: readonly Fact[]): readonly ChipEntry[] {
  const { entries } = model.referent;
  if (entries.length === 1) return entries;
  const vramFact = facts.find(({ kind }) => kind === 'vramGb');
  return skipBelow(
    listStatedVariants(line, model),
    'vramGb',
    vramFact?.kind === 'vramGb' ? vramFact.value : 0,
  );
}

/** Returns the recognized models and families of `line`. `facts` are those that bind the whole line. */
export function listAlternatives(line: Line, facts: readonly Fact[]): Alternative[] {
  const alternatives: Alternative[] = [];
  let membersByFamily: Map<Mention, readonly ChipEntry[]> | undefined;
  line.mentions.forEach((mention) => {
    const { referent } = mention;
    const entries =
      referent.kind === 'model'
        ? selectModelVariants(line, mention, facts)
        : (membersByFamily ??= selectFamilyMembers(line)).get(mention);
    if (entries) alternatives.push(createAlternative(referent, entries, line.sizesGb.get(mention) ?? null));
  });
  return alternatives;
}
