import { getCpuGroups } from '@/src/data/catalog/cpus/getCpuGroups';
import type { ChipEntry, GpuEntry } from '@/src/data/catalog/types';
import { createLazy } from '@/src/utils/cache/memoize';

import type { NumericFactKind } from './types';

const DIRECTX_12_MIN_FEATURE_LEVEL = 11;

const getEfficiencyCoreCounts = createLazy((): ReadonlyMap<string, number | undefined> => {
  const hybridModels = getCpuGroups().flatMap(({ models }) =>
    models.filter((model) => model.efficiencyCoreCount),
  );
  return new Map(hybridModels.map(({ name, efficiencyCoreCount }) => [name, efficiencyCoreCount]));
});

/** A DirectX 10 card loads the DirectX 11 runtime too, so below feature level 11 the hardware level counts. */
function getDirectXVersion({ directXFeatureLevel, directXVersion }: GpuEntry): number {
  return directXFeatureLevel < DIRECTX_12_MIN_FEATURE_LEVEL
    ? directXFeatureLevel
    : Math.max(directXVersion, directXFeatureLevel);
}

/** Returns the catalog value of `kind` for `entry`, or `null` when it has none. */
export function getFactValue(entry: ChipEntry, kind: NumericFactKind): number | null {
  if (entry.type === 'cpu') {
    if (kind === 'cores') return entry.coreCount;
    if (kind === 'performanceCores')
      return entry.coreCount - (getEfficiencyCoreCounts().get(entry.name) ?? 0);
    if (kind === 'threads') return entry.threadCount;
    return kind === 'clockGhz' ? entry.boostGhz : null;
  }
  if (kind === 'vramGb') return entry.vramGb;
  if (kind === 'directX') return getDirectXVersion(entry);
  if (kind === 'featureLevel') return entry.directXFeatureLevel;
  if (kind === 'vulkan') return entry.vulkanVersion ?? 0;
  if (kind === 'openGl') return entry.openGlVersion;
  return kind === 'shaderModel' ? entry.shaderModel : null;
}
