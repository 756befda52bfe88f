import { buildMemory } from './buildMemory';

const CPU = { name: 'Core i5-8400', isLaptop: false };

describe('buildMemory', () => {
  it.each([
    ['2x16', 2, 16],
    ['8x2', 2, 8],
    ['16GB x 4', 4, 16],
    ['16x8GB', 16, 8],
    ['48gb kit (2x24gb)', 2, 24],
    ['64 GB (2x16GB, two kits)', 4, 16],
    ['2x Kingston Fury 8GB', 2, 8],
    ['16 GB (2 sticks)', 2, 8],
    ['16 GB (3 sticks)', 1, 16],
    ['2 sticks of 8 GB', 2, 8],
    ['2 x 512MB', 2, 0.5],
    ['2 x (2x8GB)', 4, 8],
    ['16', 1, 16],
    ['15.6 GiB', 1, 16],
    ['512 GB', 2, 256],
  ])('reads %s as %d × %d GB', (name, quantity, capacityGb) => {
    expect(buildMemory({ type: 'ram', name }, CPU)).toMatchObject({ quantity, capacityGb });
  });

  it.each([
    [7.6, 'Core i5-8400', 8],
    [13.4, 'Ryzen 7 5800H', 16],
    [5.7, 'Core i5-2400', 6],
    [5.7, 'Ryzen 5 3500U', 8],
    [18, 'M3 Pro', 18],
  ])('reads %d GB visible to a %s as %d GB installed', (visibleGb, cpuName, capacityGb) => {
    expect(buildMemory({ type: 'ram', name: '', visibleGb }, { ...CPU, name: cpuName })).toMatchObject({
      capacityGb,
    });
  });

  it.each([
    ['2x8gb ddr4 @ 3200MHz CL16', '16 GB DDR4-3200'],
    ['32GB G.Skill Flare X5 DDR5 6000', 'Flare X5 DDR5-6000'],
  ])('names %s as %s', (name, expected) => {
    expect(buildMemory({ type: 'ram', name }, CPU)?.name).toBe(expected);
  });

  it('does not read a model suffix as a module count', () => {
    expect(buildMemory({ type: 'ram', name: '32GB G.Skill Flare X5' }, CPU)).toMatchObject({
      quantity: 1,
      capacityGb: 32,
    });
  });

  it('keeps a bare part number without a capacity', () => {
    expect(buildMemory({ type: 'ram', name: 'F4-3200C16D-16GVKB' }, CPU)).toMatchObject({
      name: 'F4-3200C16D-16GVKB',
      capacityGb: undefined,
    });
  });
});
