import type { RequirementTier } from '@/src/data/schemas/profile';
import type { Rig } from '@/src/data/schemas/rig';

import { compareChip } from './chip/compareChip';
import { compareCapacity } from './compareCapacity';
import { summarizeRig } from './summarizeRig';
import type { Comparison, ComparisonRow, ComparisonStatus } from './types';

/** Returns 'unknown' for empty `rows`: a tier with no requirement proves nothing. */
function getVerdict(rows: readonly ComparisonRow[]): ComparisonStatus {
  if (rows.some(({ status }) => status === 'not_met')) return 'not_met';
  return rows.length > 0 && rows.every(({ status }) => status === 'met') ? 'met' : 'unknown';
}

/** Returns one row for each requirement that `tier` states, in the order CPU, GPU, RAM, storage. */
export function compareRig(rig: Pick<Rig, 'components'>, tier: RequirementTier): Comparison {
  const { cpu, gpu, ram, storage } = summarizeRig(rig.components);
  const rows: ComparisonRow[] = [];
  if (tier.cpu?.trim()) rows.push(compareChip('cpu', cpu, tier.cpu, ram.totalGb));
  if (tier.gpu?.trim()) rows.push(compareChip('gpu', gpu, tier.gpu, ram.totalGb));
  if (tier.ramGb) rows.push(compareCapacity('ram', ram, tier.ramGb));
  if (tier.storageGb) rows.push(compareCapacity('storage', storage, tier.storageGb));
  return { rows, verdict: getVerdict(rows) };
}
