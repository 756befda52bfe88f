import { createGpu, createProfile, createRam, createRig } from '@/tests/support/factories';

import { compareProfile } from './compareProfile';
import { getUpgradeAdvice } from './upgradeAdvice';

const rig = createRig({ components: [createGpu('GTX 970'), createRam(8)] });
const getAdvice = (...profiles) =>
  getUpgradeAdvice(profiles.map((fields) => compareProfile(rig, createProfile(fields))));

describe('getUpgradeAdvice', () => {
  it('returns null when no minimum row is not met', () => {
    expect(getAdvice({ minRamGb: 8, recommendedRamGb: 32 }, { minCpu: 'Core i5' })).toBeNull();
  });

  it('counts a game as unlocked only when every other row is met', () => {
    const advice = getAdvice({ minGpu: 'RTX 3070' }, { minGpu: 'RTX 3070', minCpu: 'Core i5' });

    expect(advice).toEqual({ key: 'gpu', blockedCount: 2, unlockedCount: 1 });
  });

  it('prefers the part that blocks more games to the one that unlocks more', () => {
    const undecided = { minGpu: 'RTX 3070', minCpu: 'Core i5' };

    expect(getAdvice(undecided, undecided, { minRamGb: 16 }).key).toBe('gpu');
  });

  it('breaks a tie by the number of unlocked games', () => {
    expect(getAdvice({ minGpu: 'RTX 3070', minCpu: 'Core i5' }, { minRamGb: 16 }).key).toBe('ram');
  });
});
