import {
  createCpu,
  createDrive,
  createGpu,
  createRam,
  createRig,
  createTier,
} from '@/tests/support/factories';

import { compareRig } from './compareRig';

const compareParts = (components, tier) => compareRig(createRig({ components }), createTier(tier));

describe('compareRig', () => {
  it('orders the rows CPU, GPU, RAM, storage', () => {
    const { rows } = compareParts([], { storageGb: 50, ramGb: 8, gpu: 'GTX 970', cpu: 'Core i5' });

    expect(rows.map(({ key }) => key)).toEqual(['cpu', 'gpu', 'ram', 'storage']);
  });

  it('is unknown for a tier with only blank requirements', () => {
    expect(compareParts([createRam(16)], { cpu: '  ', gpu: '' })).toEqual({ rows: [], verdict: 'unknown' });
  });

  it.each([
    [{ gpu: 'GTX 970', ramGb: 8 }, 'met'],
    [{ cpu: 'Core i5', ramGb: 8 }, 'unknown'],
    [{ cpu: 'Core i5', ramGb: 16 }, 'not_met'],
  ])('gives %j the verdict of its worst row', (tier, expected) => {
    expect(compareParts([createGpu('RTX 3070'), createRam(8)], tier).verdict).toBe(expected);
  });

  it('identifies a part by its manufacturer and name together', () => {
    const { rows } = compareParts([createCpu('7600', { manufacturer: 'AMD' })], { cpu: 'Ryzen 5 3600' });

    expect(rows[0].actual).toBe('Ryzen 5 7600');
  });
});

describe('capacities', () => {
  it('meets a requirement equal to the total of all modules', () => {
    expect(compareParts([createRam(8, 2)], { ramGb: 16 }).rows[0]).toMatchObject({
      status: 'met',
      actualGb: 16,
      ratio: 1,
    });
  });

  it('gives both totals when storage falls short', () => {
    expect(compareParts([createDrive(60), createDrive(30)], { storageGb: 120 }).rows[0]).toMatchObject({
      status: 'not_met',
      reason: { code: 'too_little_capacity', required: 120, actual: 90 },
    });
  });

  it.each([
    [[], 'missing_part'],
    [[null], 'missing_capacity'],
    [[8, null], 'missing_capacity'],
  ])('is unknown for the module sizes %j', (sizesGb, code) => {
    const { rows } = compareParts(
      sizesGb.map((sizeGb) => createRam(sizeGb)),
      { ramGb: 16 },
    );

    expect(rows[0]).toMatchObject({ status: 'unknown', reason: { code } });
  });

  it('ignores a missing capacity that cannot change the outcome', () => {
    expect(compareParts([createRam(16), createRam(null)], { ramGb: 16 }).verdict).toBe('met');
  });
});
