import { createProfile, createRam, createRig } from '@/tests/support/factories';

import { compareProfile, getTier } from './compareProfile';

const rig = createRig({ components: [createRam(16)] });

describe('compareProfile', () => {
  it.each([
    [{ minRamGb: 8, recommendedRamGb: 16 }, 'recommended'],
    [{ minRamGb: 8, recommendedRamGb: 32 }, 'met'],
    [{ minRamGb: 8 }, 'met'],
    [{ minRamGb: 32, recommendedRamGb: 16 }, 'not_met'],
    [{ minCpu: 'Core i5', recommendedRamGb: 16 }, 'unknown'],
    [{ recommendedRamGb: 16 }, 'recommended'],
    [{ recommendedRamGb: 32 }, 'unknown'],
    [{}, 'unknown'],
  ])('gives a 16 GB rig against %j the verdict %s', (fields, expected) => {
    expect(compareProfile(rig, createProfile(fields)).verdict).toBe(expected);
  });

  it('does not read the recommended tier for the verdict of a missed minimum', () => {
    const getRecommendedGpu = jest.fn();
    const profile = Object.defineProperty(createProfile({ minRamGb: 32 }), 'recommendedGpu', {
      get: getRecommendedGpu,
    });

    compareProfile(rig, profile);

    expect(getRecommendedGpu).not.toHaveBeenCalled();
  });

  it('compares the recommended tier on access after a missed minimum', () => {
    const { recommended } = compareProfile(rig, createProfile({ minRamGb: 32, recommendedRamGb: 64 }));

    expect(recommended.rows).toMatchObject([{ requiredGb: 64, status: 'not_met' }]);
  });

  it('has no recommended comparison when that tier is blank', () => {
    expect(compareProfile(rig, createProfile({ minRamGb: 8 })).recommended).toBeNull();
  });
});

describe('getTier', () => {
  it.each([
    ['minimum', { cpu: 'Core i3', gpu: 'GTX 950', ramGb: 8, storageGb: 40 }],
    ['recommended', { cpu: 'Core i7', gpu: 'GTX 1080', ramGb: 16, storageGb: 60 }],
  ])('returns the %s fields', (tierName, expected) => {
    const profile = createProfile({
      minCpu: 'Core i3',
      minGpu: 'GTX 950',
      minRamGb: 8,
      minStorageGb: 40,
      recommendedCpu: 'Core i7',
      recommendedGpu: 'GTX 1080',
      recommendedRamGb: 16,
      recommendedStorageGb: 60,
    });

    expect(getTier(profile, tierName)).toEqual(expected);
  });
});
