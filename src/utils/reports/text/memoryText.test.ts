import { parseComponents } from '@/tests/support/reportQueries';

const parseTotalGb = (value) =>
  parseComponents(`RAM: ${value}`, 'ram').reduce(
    (sum, { capacityGb, quantity }) => sum + capacityGb * quantity,
    0,
  );

describe('typed RAM', () => {
  it.each([
    '2x8GB (up to 64GB)',
    '2x8GB, max. 64 GB',
    '2x8GB (64GB max)',
    '16GB max 64GB',
    '16GB (upgradable to 2x32GB)',
    'max 64GB, 2x8GB installed',
    '2x8GB (bis zu 64GB)',
    '2x8GB (board takes 64GB)',
    '8GB + 8GB, up to 64GB',
    '16GB + 8GB swap',
  ])('does not count the size that is not installed in "%s"', (value) => {
    expect(parseTotalGb(value)).toBe(16);
  });

  it.each([
    '16GB, 8GB + 8GB',
    '16GB DDR4 = 8GB+8GB',
    '16GB (8GB + 8GB)',
    '16GB, 2x4GB + 8GB',
    '16GB - 4GB + 4GB + 8GB',
    '8GB + 8GB, 16GB total',
    '8GB + 8GB = 16GB',
    '16GB, 2x8GB + 1TB SSD',
  ])('counts a total and its modules once in "%s"', (value) => {
    expect(parseTotalGb(value)).toBe(16);
  });

  it.each(['16GB + 8GB + 8GB', '16GB (2x8GB) + 16GB (2x8GB)', '2x8GB + old 2x8GB', '2x8GB (32GB total)'])(
    'counts every module of "%s"',
    (value) => {
      expect(parseTotalGb(value)).toBe(32);
    },
  );
});
