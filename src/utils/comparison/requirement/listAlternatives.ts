import type { ChipEntry } from '@/src/data/catalog/types';
import { findStatements, getOwnedValues } from '@/src/utils/catalog/match/findStatements';
import type { Referent } from '@/src/utils/catalog/match/types';
import { selectVariants } from '@/src/utils/catalog/match/variants';

import { getFactValue } from './factValues';
import type { Line } from './getLineValue';
import type { Alternative, NumericFactKind } from './types';

/** Lines round clocks: 2.66 GHz appears as "2.7 GHz". */
const CLOCK_TOLERANCE_GHZ = 0.05;

/** Returns the `entries` that reach `value`, or all of them when none does. */
function keepReaching(
  entries: readonly ChipEntry[],
  kind: NumericFactKind,
  value: number | undefined,
): readonly ChipEntry[] {
  if (value === undefined) return entries;
  const minValue = kind === 'clockGhz' ? value - CLOCK_TOLERANCE_GHZ : value;
  const index = entries.findIndex((entry) => (getFactValue(entry, kind) ?? value) >= minValue);
  return index > 0 ? entries.slice(index) : entries;
}

function createAlternative(
  { kind, name, manufacturer, entries: allEntries }: Referent,
  entries: readonly ChipEntry[],
  sizeGb: number | null,
): Alternative {
  const [weakest] = entries;
  const isFamily = kind === 'family';
  const isOneVariant = !isFamily && entries.length === 1 && allEntries.length > 1;
  return {
    name: (isOneVariant && weakest?.name) || name,
    manufacturer,
    isFamily,
    entries,
    perfScore: weakest?.perfScore ?? 0,
    sizeGb,
  };
}

/** "Core i5 (i5-4460 or better)" and "FX-Series FX-4350" name one alternative, not two. */
function introducesModel(family: Referent, next: Referent | undefined): boolean {
  return next?.kind === 'model' && next.name.startsWith(family.name);
}

/** Returns the recognized models and families of `line`. `vramGb` is the size that binds the whole line. */
export function listAlternatives({ tokens, mentions }: Line, vramGb: number | undefined): Alternative[] {
  if (mentions.length === 0) return [];
  const hasFamily = mentions.some(({ referent }) => referent.kind === 'family');
  const sizesGb = getOwnedValues(findStatements(tokens, mentions, 'sizeGb'));
  const clocksGhz = hasFamily ? getOwnedValues(findStatements(tokens, mentions, 'clockGhz')) : null;
  const coreCounts = hasFamily ? getOwnedValues(findStatements(tokens, mentions, 'cores')) : null;

  return mentions.flatMap((mention, index) => {
    const { referent } = mention;
    const sizeGb = sizesGb.get(mention) ?? null;
    if (referent.kind === 'model') {
      return createAlternative(
        referent,
        keepReaching(selectVariants(referent.entries, sizeGb), 'vramGb', vramGb),
        sizeGb,
      );
    }
    const next = mentions[index + 1];
    const isIntroduction =
      introducesModel(referent, next?.referent) &&
      !tokens.slice(mention.end, next?.start).some(({ kind }) => kind === 'or');
    if (referent.kind === 'unrecognized' || isIntroduction) return [];
    // "Core 2 Duo 3.0 GHz" starts at the weakest member with that clock.
    const members = keepReaching(
      keepReaching(referent.entries, 'cores', coreCounts?.get(mention)),
      'clockGhz',
      clocksGhz?.get(mention),
    );
    return createAlternative(referent, members, sizeGb);
  });
}
