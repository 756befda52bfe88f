import { useDeferredValue, useMemo, useState } from 'react';

import type { RequirementProfile } from '@/src/data/schemas/profile';
import type { Rig } from '@/src/data/schemas/rig';
import { identifyChip } from '@/src/utils/catalog/match/identifyChip';
import { applyUpgrade } from '@/src/utils/comparison/applyUpgrade';
import type { ProfileComparison, ProfileVerdict } from '@/src/utils/comparison/types';
import { getTotalGb } from '@/src/utils/rig/totals';

import { useComparisons } from './useComparison';

interface UpgradeInput {
  cpu: string;
  gpu: string;
  ramGb: number | null;
}

export interface VerdictChange extends Pick<RequirementProfile, 'id' | 'title'> {
  before: ProfileVerdict;
  after: ProfileVerdict;
}

interface UpgradePreview {
  input: UpgradeInput;
  changeInput: (changes: Partial<UpgradeInput>) => void;
  hasUpgrade: boolean;
  currentComparisons: ProfileComparison[];
  upgradedComparisons: ProfileComparison[];
  changes: VerdictChange[];
}

/** Compares `profiles` with `rig` as it is and with other parts swapped in. Nothing is stored. */
export function useUpgradePreview(rig: Rig, profiles: readonly RequirementProfile[]): UpgradePreview {
  const [input, setInput] = useState<UpgradeInput>({ cpu: '', gpu: '', ramGb: null });
  const { cpu, gpu, ramGb: selectedRamGb } = useDeferredValue(input);
  // A half-typed name is no upgrade yet; swapping it in would turn every verdict to unknown.
  const cpuName = identifyChip('cpu', cpu).length > 0 ? cpu : null;
  const gpuName = identifyChip('gpu', gpu).length > 0 ? gpu : null;
  const ramGb = selectedRamGb === getTotalGb(rig.components, 'ram') ? null : selectedRamGb;
  const upgradedRig = useMemo(
    () => applyUpgrade(rig, { cpuName, gpuName, ramGb }),
    [rig, cpuName, gpuName, ramGb],
  );
  const hasUpgrade = cpuName !== null || gpuName !== null || ramGb !== null;
  const currentComparisons = useComparisons(rig, profiles);
  const upgradedComparisons = useComparisons(hasUpgrade ? upgradedRig : rig, profiles);
  const changes = profiles.flatMap(({ id, title }, index) => {
    const before = currentComparisons[index]?.verdict;
    const after = upgradedComparisons[index]?.verdict;
    return before && after && before !== after ? { id, title, before, after } : [];
  });

  return {
    input,
    changeInput: (changes) => setInput((previous) => ({ ...previous, ...changes })),
    hasUpgrade,
    currentComparisons,
    upgradedComparisons,
    changes,
  };
}
