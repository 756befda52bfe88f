import { type ComponentInput, createComponentInput } from '@/src/data/schemas/component';
import type { Rig } from '@/src/data/schemas/rig';

/** A `null` field keeps the rig's own parts of that type. */
export interface Upgrade {
  cpuName: string | null;
  gpuName: string | null;
  ramGb: number | null;
}

function listNewParts({ cpuName, gpuName, ramGb }: Upgrade): ComponentInput[] {
  const parts: ComponentInput[] = [];
  if (cpuName?.trim()) parts.push(createComponentInput('cpu', { name: cpuName }));
  if (gpuName?.trim()) parts.push(createComponentInput('gpu', { name: gpuName }));
  if (ramGb) parts.push(createComponentInput('ram', { name: `${ramGb} GB`, capacityGb: ramGb }));
  return parts;
}

/** Returns a preview copy of `rig` in which each part of `upgrade` replaces all parts of its type. It is never stored. */
export function applyUpgrade(rig: Rig, upgrade: Upgrade): Rig {
  const newParts = listNewParts(upgrade).map((part) => ({
    ...part,
    id: `upgrade-${part.type}`,
    rigId: rig.id,
  }));
  const keptParts = rig.components.filter(({ type }) => !newParts.some((part) => part.type === type));
  return {
    ...rig,
    components: [...keptParts, ...newParts].map((part, sortIndex) => ({ ...part, sortIndex })),
  };
}
