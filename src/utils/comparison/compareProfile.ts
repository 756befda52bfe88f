import {
  type RequirementProfile,
  type RequirementTier,
  TIER_FIELD_NAMES,
  type TierName,
} from '@/src/data/schemas/profile';
import type { Rig } from '@/src/data/schemas/rig';
import { createLazy } from '@/src/utils/cache/memoize';

import { compareRig } from './compareRig';
import type { Comparison, ProfileComparison, ProfileVerdict } from './types';

type ProfileRequirements = Omit<RequirementProfile, 'id' | 'title' | 'notes'>;

export function getTier(profile: ProfileRequirements, tierName: TierName): RequirementTier {
  const { cpu, gpu, ramGb, storageGb } = TIER_FIELD_NAMES[tierName];
  return { cpu: profile[cpu], gpu: profile[gpu], ramGb: profile[ramGb], storageGb: profile[storageGb] };
}

/** With no minimum stated, a met recommended tier implies it and a missed one says nothing about it. */
function getProfileVerdict(minimum: Comparison, getRecommended: () => Comparison): ProfileVerdict {
  const isMinimumSettled = minimum.verdict === 'met' || minimum.rows.length === 0;
  return isMinimumSettled && getRecommended().verdict === 'met' ? 'recommended' : minimum.verdict;
}

/** `recommended` is a getter: that tier is compared on first use, which the verdict needs only after a settled minimum. */
export function compareProfile(
  rig: Pick<Rig, 'components'>,
  profile: ProfileRequirements,
): ProfileComparison {
  const minimum = compareRig(rig, getTier(profile, 'minimum'));
  const getRecommended = createLazy(() => compareRig(rig, getTier(profile, 'recommended')));
  return {
    minimum,
    get recommended(): Comparison | null {
      const recommended = getRecommended();
      return recommended.rows.length > 0 ? recommended : null;
    },
    verdict: getProfileVerdict(minimum, getRecommended),
  };
}
