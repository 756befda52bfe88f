import { createI18n } from '@/src/data/locales/createI18n';
import { compareProfile } from '@/src/utils/comparison/compareProfile';
import { createGpu, createProfile, createRam, createRig } from '@/tests/support/factories';

import { formatComparisonText } from './formatComparisonText';

const RIG = createRig({ name: 'Desk PC', components: [createGpu('GeForce RTX 3070'), createRam(8, 2)] });

function formatResult(profileFields) {
  const profile = createProfile({ title: 'Sword & Sail', ...profileFields });
  return formatComparisonText(profile, RIG.name, compareProfile(RIG, profile), createI18n('en').t);
}

it('lists the notes as not checked', () => {
  expect(formatResult({ minRamGb: 8, notes: 'SSD required' })).toContain('Not checked\nSSD required');
});

it('lists the verdict, both tiers with their reasons, and the estimate notice', () => {
  expect(formatResult({ minGpu: 'GTX 1070', minRamGb: 8, recommendedRamGb: 32 }).split('\n')).toEqual([
    'Sword & Sail · Desk PC',
    'Meets minimum',
    '',
    'Minimum',
    'Graphics card: Met · GeForce RTX 3070 · Needs GeForce GTX 1070',
    'Memory: Met · 16 GB · Needs 8 GB',
    '',
    'Recommended',
    'Memory: Not met · 16 GB · Needs 32 GB · Has 16 GB of the 32 GB it needs.',
    '',
    'Processor and graphics scores are estimates, not benchmarks.',
  ]);
});

it.each([
  ['Recommended', { minRamGb: 8 }],
  ['Minimum', { recommendedRamGb: 8 }],
])('omits the %s heading when that tier is blank', (heading, profileFields) => {
  expect(formatResult(profileFields).split('\n')).not.toContain(heading);
});
