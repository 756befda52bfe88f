import architectureFactors from './architectureFactors.json';
import { computeCpuScore } from './computeCpuScore';
import type { CpuGroup, CpuModel } from './types';

function computeScoreWith(modelFields: Partial<CpuModel> = {}, groupFields: Partial<CpuGroup> = {}) {
  return computeCpuScore(
    { name: 'Test CPU', coreCount: 8, threadCount: 8, boostGhz: 4, tdpWatts: 125, ...modelFields },
    { architecture: 'Zen 3', segment: 'desktop', ...groupFields },
  );
}

describe('computeCpuScore', () => {
  it('scores a single core as the architecture factor times the boost clock', () => {
    expect(computeScoreWith({ coreCount: 1, threadCount: 1 })).toBe(architectureFactors['Zen 3'] * 4);
  });

  it.each([
    ['a higher boost clock', { boostGhz: 4.2 }],
    ['more cores', { coreCount: 10, threadCount: 10 }],
    ['more threads', { threadCount: 16 }],
    ['3D V-Cache', { has3dVCache: true }],
  ])('raises the score for %s', (_description, modelFields) => {
    expect(computeScoreWith(modelFields)).toBeGreaterThan(computeScoreWith());
  });

  it.each([
    ['efficiency cores in place of performance cores', { efficiencyCoreCount: 4 }],
    ['a low power limit', { tdpWatts: 35 }],
  ])('lowers the score for %s', (_description, modelFields) => {
    expect(computeScoreWith(modelFields)).toBeLessThan(computeScoreWith());
  });

  it.each(['laptop', 'handheld'] as const)('lowers the score for the %s segment', (segment) => {
    expect(computeScoreWith({}, { segment })).toBeLessThan(computeScoreWith());
  });

  it('ignores power beyond what the boost clock requires', () => {
    expect(computeScoreWith({ tdpWatts: 350 })).toBe(computeScoreWith());
  });

  it('ignores cores beyond the twelfth', () => {
    expect(computeScoreWith({ coreCount: 64, threadCount: 128 })).toBe(
      computeScoreWith({ coreCount: 12, threadCount: 12 }),
    );
  });

  it('scores dual-die and single-die 3D V-Cache parts within 5% of each other', () => {
    const singleDieScore = computeScoreWith({ has3dVCache: true, threadCount: 16, boostGhz: 5.2 });
    const dualDieScore = computeScoreWith({
      has3dVCache: true,
      coreCount: 16,
      threadCount: 32,
      boostGhz: 5.7,
    });

    expect(dualDieScore / singleDieScore).toBeCloseTo(1, 1);
  });
});
