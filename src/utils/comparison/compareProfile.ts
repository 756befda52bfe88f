import type { RequirementProfile, RequirementTier, TierName } from '@/src/data/schemas/profile';
import type { Rig } from '@/src/data/schemas/rig';

import { compareRig } from './compareRig';
import type { Comparison, ProfileComparison, ProfileVerdict } from './types';

type ProfileRequirements = Omit<RequirementProfile, 'id' | 'title' | 'notes'>;

export function getTier(profile: ProfileRequirements, tierName: TierName): RequirementTier {
  return tierName === 'minimum'
    ? { cpu: profile.minCpu, gpu: profile.minGpu, ramGb: profile.minRamGb, storageGb: profile.minStorageGb }
    : {
        cpu: profile.recommendedCpu,
        gpu: profile.recommendedGpu,
        ramGb: profile.recommendedRamGb,
        storageGb: profile.recommendedStorageGb,
      };
}

/** With no minimum stated, a met recommended tier implies it and a missed one says nothing about it. */
function getProfileVerdict(minimum: Comparison, recommended: Comparison): ProfileVerdict {
  const isMinimumSettled = minimum.verdict === 'met' || minimum.rows.length === 0;
  return isMinimumSettled && recommended.verdict === 'met' ? 'recommended' : minimum.verdict;
}

export function compareProfile(
  rig: Pick<Rig, 'components'>,
  profile: ProfileRequirements,
): ProfileComparison {
  const minimum = compareRig(rig, getTier(profile, 'minimum'));
  const recommended = compareRig(rig, getTier(profile, 'recommended'));
  return {
    minimum,
    recommended: recommended.rows.length > 0 ? recommended : null,
    verdict: getProfileVerdict(minimum, recommended),
  };
}
