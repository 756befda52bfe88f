import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import { COMPONENT_TYPES } from '@/src/data/schemas/component';

import { searchManufacturers } from './searchManufacturers';

it.each([
  ['gpu', 'nv', 'NVIDIA'],
  ['cpu', 'İNTEL', 'Intel'],
  ['ram', 'gskill', 'G.Skill'],
  ['psu', 'bequiet', 'be quiet!'],
] as const)('finds the %s manufacturer for %s once', (type, query, expected) => {
  expect(searchManufacturers(type, query)).toEqual([expected]);
});

it.each(COMPONENT_TYPES)('returns each %s manufacturer first for its name', (type) => {
  const manufacturers = [...new Set(getCatalogEntries(type).map((entry) => entry.manufacturer))];

  expect(manufacturers.map((name) => searchManufacturers(type, name)[0])).toEqual(manufacturers);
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
