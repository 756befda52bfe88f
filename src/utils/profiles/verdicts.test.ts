import { compareProfile } from '@/src/utils/comparison/compareProfile';
import { createProfile, createRam, createRig } from '@/tests/support/factories';

import { countGames, getVerdictStatus } from './verdicts';

it.each([
  ['recommended', 'met'],
  ['met', 'met'],
  ['not_met', 'not_met'],
  ['unknown', 'unknown'],
] as const)('maps the verdict %s to the status %s', (verdict, expected) => {
  expect(getVerdictStatus(verdict)).toBe(expected);
});

it('counts the games that meet either tier as met', () => {
  const rig = createRig({ components: [createRam(16)] });
  const comparisons = [{ minRamGb: 8 }, { minRamGb: 8, recommendedRamGb: 16 }, { minRamGb: 32 }, {}].map(
    (fields) => compareProfile(rig, createProfile(fields)),
  );

  expect(countGames(comparisons, 'met')).toBe(2);
});
