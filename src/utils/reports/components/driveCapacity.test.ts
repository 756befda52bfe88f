import { parseComponents } from '@/tests/support/reportQueries';

it.each([
  ['a marketed size', '28TB', 28_000],
  ['a size above every marketed one', '48TB', 48_000],
  ['a size copied from Windows', '932GB', 1000],
])('reads %s, %s, as %i GB', (_description, size, capacityGb) => {
  expect(parseComponents(`Storage: ${size} HDD`, 'storage')).toMatchObject([{ capacityGb }]);
});
