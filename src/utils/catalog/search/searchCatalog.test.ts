import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import { COMPONENT_TYPES, type ComponentType } from '@/src/data/schemas/component';

import { searchCatalog } from './searchCatalog';

function searchNames(type: ComponentType, query: string) {
  return searchCatalog(type, query).map((entry) => entry.name);
}

describe('limits', () => {
  it.each(['', 'r', ' r ', '--'])('returns nothing for %j', (query) => {
    expect(searchCatalog('gpu', query)).toEqual([]);
  });

  it('returns at most 8 entries', () => {
    expect(searchCatalog('gpu', 'rt')).toHaveLength(8);
  });

  it('searches only the given type', () => {
    expect(searchCatalog('cpu', 'rtx 3060')).toEqual([]);
  });
});

describe('matching', () => {
  it.each([
    ['gpu', 'rtx3060', 'GeForce RTX 3060'],
    ['gpu', '3060ti', 'GeForce RTX 3060 Ti'],
    ['gpu', '3070 nvıdıa', 'GeForce RTX 3070'],
    ['gpu', 'rtx 3060 12gb', 'GeForce RTX 3060'],
    ['cpu', 'i5 8400', 'Core i5-8400'],
    ['cpu', 'i58400', 'Core i5-8400'],
    ['cpu', '5800x3d', 'Ryzen 7 5800X3D'],
    ['cpu', 'ryzen5800x3d', 'Ryzen 7 5800X3D'],
    ['mouse', 'death adder', 'DeathAdder V3 Pro'],
    ['monitor', 'gp850', '27GP850'],
    ['motherboard', 'tomahawk b550', 'MAG B550 Tomahawk'],
    ['psu', 'corsair 750w', 'RM750x'],
    ['ram', 'lpx 2×16', 'Vengeance LPX DDR4-3200 32GB (2x16GB)'],
    ['storage', 'samsung 990 2 tb', '990 Pro 2TB'],
    ['os', 'win11 pro', 'Windows 11 Pro'],
  ] as const)('%s query %s starts with %s', (type, query, expected) => {
    expect(searchNames(type, query)[0]).toBe(expected);
  });

  it.each(['cpu', 'gpu'] as const)('finds the %s of the Steam Deck', (type) => {
    expect(searchCatalog(type, 'steam deck')[0]).toMatchObject({ segment: 'handheld' });
  });

  it.each(COMPONENT_TYPES)('returns every %s entry for its name, with that name first', (type) => {
    const missingEntries = getCatalogEntries(type).filter((entry) => {
      const results = searchCatalog(type, entry.name);
      return !results.includes(entry) || results[0]?.name !== entry.name;
    });

    expect(missingEntries).toEqual([]);
  });
});

describe('an extra term', () => {
  it.each([
    ['storage', 'samsung 980 pro ssd', 'samsung 980 pro'],
    ['storage', 'ssd samsung evo', 'samsung evo'],
    ['storage', '980 pro m.2', '980 pro'],
    ['mouse', 'logitech g502 mouse', 'logitech g502'],
    ['mouse', 'logitech mouse g502', 'logitech g502'],
    ['mouse', 'мышь deathadder', 'deathadder'],
    ['ram', 'corsair vengeance ram', 'corsair vengeance'],
    ['ram', 'vengeance 3200mhz', 'vengeance 3200'],
  ] as const)('is ignored in the %s query %s', (type, query, baseQuery) => {
    expect(searchNames(type, query)).toContain(searchNames(type, baseQuery)[0]);
  });

  it.each([
    ['the model number', 'mouse', 'logitech g9999'],
    ['one of two unknown terms', 'mouse', 'g502 secondhand bargain'],
    ['nearly the whole query', 'mouse', 'secondhand lo'],
    ['in a GPU query', 'gpu', '4060 notebook'],
  ] as const)('is not ignored when it is %s', (_case, type, query) => {
    expect(searchCatalog(type, query)).toEqual([]);
  });

  it('is not ignored when every term matches', () => {
    expect(searchNames('mouse', 'g502 hero')).toEqual(['G502 Hero']);
  });
});

describe('ranking', () => {
  it('lists the desktop cards of a series in natural order', () => {
    const models = ['3050', '3060', '3060 Ti', '3070', '3070 Ti', '3080', '3080 Ti', '3090'];

    expect(searchNames('gpu', 'rtx 30')).toEqual(models.map((model) => `GeForce RTX ${model}`));
  });

  it('lists one memory variant of a card whose every name has a memory size', () => {
    const names = searchNames('gpu', 'gtx 10').slice(0, 7);

    expect(names.filter((name) => name.includes('1060'))).toEqual(['GeForce GTX 1060 6GB']);
  });

  it.each(['ryzen 5', 'i5'])('starts %s with recent desktop parts', (query) => {
    const recentEntries = searchCatalog('cpu', query).filter(
      (entry) => entry.type === 'cpu' && entry.segment === 'desktop' && entry.releaseYear >= 2022,
    );

    expect(recentEntries).toHaveLength(8);
  });

  it('ranks a low-power edition after the retail parts', () => {
    expect(searchNames('cpu', '5600').slice(0, 5)).toContain('Ryzen 5 5600X');
  });

  it('mixes manufacturers for a shared term', () => {
    const manufacturers = searchCatalog('motherboard', 'b550').map((entry) => entry.manufacturer);

    expect(manufacturers.slice(0, 3)).toEqual(['MSI', 'ASUS', 'Gigabyte']);
  });
});

describe('searchCatalog short names', () => {
  it.each([
    ['cpu', 'r5 3600', 'Ryzen 5 3600'],
    ['cpu', 'R7 5800x3d', 'Ryzen 7 5800X3D'],
    ['gpu', 'iris xe', 'Iris Xe Graphics'],
    ['gpu', 'hd 530', 'HD Graphics 530'],
  ])('suggests the common %s first for "%s"', (type, query, expected) => {
    expect(searchCatalog(type, query)[0].name).toBe(expected);
  });
});
