import { searchManufacturers } from './searchManufacturers';

it.each([
  ['gpu', 'nv', 'NVIDIA'],
  ['cpu', 'İNTEL', 'Intel'],
  ['ram', 'gskill', 'G.Skill'],
  ['psu', 'bequiet', 'be quiet!'],
] as const)('finds the %s manufacturer for %s once', (type, query, expected) => {
  expect(searchManufacturers(type, query)).toEqual([expected]);
});

it('ranks the manufacturer with more products first', () => {
  expect(searchManufacturers('case', 'co').slice(0, 2)).toEqual(['Corsair', 'Cooler Master']);
});

it('leaves out manufacturers of other types', () => {
  expect(searchManufacturers('cpu', 'logitech')).toEqual([]);
});

it('returns nothing for one character', () => {
  expect(searchManufacturers('gpu', 'n')).toEqual([]);
});
