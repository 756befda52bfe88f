import { weakMapMemoize } from '@reduxjs/toolkit';
import { useEffect, useMemo, useState } from 'react';

import { selectRig, selectWidgetRig } from '@/context/store/documentSlice';
import { useAppSelector } from '@/context/store/hooks';
import { selectComparedRigId } from '@/context/store/sessionSlice';
import type { RequirementProfile } from '@/src/data/schemas/profile';
import type { Rig } from '@/src/data/schemas/rig';
import { compareProfile } from '@/src/utils/comparison/compareProfile';
import type { ProfileComparison } from '@/src/utils/comparison/types';

const BATCH_SIZE = 12;

/** Shared by every screen: a pair is compared again only after its rig or profile changes. */
const getComparison = weakMapMemoize(compareProfile);

/** Returns the rig that the user last chose to compare, or else the widget rig. */
export function useComparedRig(): Rig | undefined {
  return useAppSelector((state) => selectRig(state, selectComparedRigId(state)) ?? selectWidgetRig(state));
}

export function useComparison(
  rig: Rig | undefined,
  profile: RequirementProfile | undefined,
): ProfileComparison | undefined {
  return rig && profile && getComparison(rig, profile);
}

/** Returns one comparison per element of `profiles`, in the same order; none without a rig. */
export function useComparisons(
  rig: Rig | undefined,
  profiles: readonly RequirementProfile[],
): ProfileComparison[] {
  return useMemo(() => (rig ? profiles.map((profile) => getComparison(rig, profile)) : []), [rig, profiles]);
}

/** Compares a few profiles per frame, so that hundreds never delay a tap. Empty until the first pass ends. */
export function useBackgroundComparisons(
  rig: Rig,
  profiles: readonly RequirementProfile[],
): ProfileComparison[] {
  const [comparisons, setComparisons] = useState<ProfileComparison[]>([]);

  useEffect(() => {
    const results: ProfileComparison[] = [];
    let timer: ReturnType<typeof setTimeout> | undefined;
    function compareBatch(): void {
      const batch = profiles.slice(results.length, results.length + BATCH_SIZE);
      results.push(...batch.map((profile) => getComparison(rig, profile)));
      if (results.length < profiles.length) timer = setTimeout(compareBatch);
      else setComparisons(results);
    }
    compareBatch();
    return () => clearTimeout(timer);
  }, [rig, profiles]);

  return comparisons;
}
