import { createDrive, createRam } from '@/tests/support/factories';

import { getTotalGb } from './totals';

it('sums capacity times quantity over the components of one type', () => {
  expect(getTotalGb([createRam(16, 2), createRam(8), createDrive(1000)], 'ram')).toBe(40);
});

it('returns null when no component states a capacity', () => {
  expect(getTotalGb([createRam(null)], 'ram')).toBeNull();
});

it('has no binary rounding error', () => {
  expect(getTotalGb([createDrive(0.1), createDrive(0.7)], 'storage')).toBe(0.8);
});
