import { assert, integer, property } from 'fast-check';

import { computeGpuScore } from './computeGpuScore';

const ARCHITECTURE_FACTOR = 0.25;
const SPECS = { shaderCount: 2048, ropCount: 64, clockMhz: 2000, bandwidthGbPerSecond: 256 };

const computeDesktopScore = (overrides = {}) =>
  computeGpuScore({ ...SPECS, ...overrides }, 'desktop', ARCHITECTURE_FACTOR);

describe('computeGpuScore', () => {
  it.each(Object.keys(SPECS))('never decreases when %s increases', (field) => {
    const value = integer({ min: 1, max: 20000 });
    assert(
      property(value, value, (base, increment) => {
        expect(computeDesktopScore({ [field]: base + increment })).toBeGreaterThanOrEqual(
          computeDesktopScore({ [field]: base }),
        );
      }),
      { seed: 1 },
    );
  });

  it.each(['laptop', 'integrated', 'handheld', 'workstation'] as const)(
    'scores the %s segment below a desktop part with the same specifications',
    (segment) => {
      expect(computeGpuScore(SPECS, segment, ARCHITECTURE_FACTOR)).toBeLessThan(computeDesktopScore());
    },
  );

  it('scales a mid-range score by scoreAdjustment', () => {
    expect(computeDesktopScore({ scoreAdjustment: 0.8 }) / computeDesktopScore()).toBeCloseTo(0.8, 1);
  });

  it('gains less than twice the score from twice the throughput at the high end', () => {
    const ratio = computeDesktopScore({ scoreAdjustment: 6 }) / computeDesktopScore({ scoreAdjustment: 3 });

    expect(ratio).toBeLessThan(1.8);
  });

  it('separates low-end parts that a linear scale would round to the same score', () => {
    expect(computeDesktopScore({ scoreAdjustment: 0.013 })).toBeGreaterThan(
      computeDesktopScore({ scoreAdjustment: 0.009 }),
    );
  });

  it('returns 1 for negligible throughput', () => {
    expect(computeDesktopScore({ scoreAdjustment: 0.000001 })).toBe(1);
  });
});
