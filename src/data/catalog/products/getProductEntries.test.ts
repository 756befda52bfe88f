import { z } from 'zod';

import { COMPONENT_TYPES, componentInputSchema, createComponentInput } from '@/src/data/schemas/component';

import { getProductEntries } from './getProductEntries';

const PRODUCT_TYPES = COMPONENT_TYPES.filter((type) => type !== 'cpu' && type !== 'gpu');

/** "MAG B550 Tomahawk" */
const SINGLE_SPACED_TEXT = /^\S+( \S+)*$/;
/** "990 Pro 2TB" */
const DRIVE_CAPACITY = /(\d+)([GT])B$/;

const baseSchema = z.strictObject({
  type: z.enum(PRODUCT_TYPES),
  name: z.string().regex(SINGLE_SPACED_TEXT),
  manufacturer: z.string().regex(SINGLE_SPACED_TEXT),
  perfScore: z.null(),
});
const SCHEMAS_BY_TYPE: Record<string, z.ZodType> = {
  ram: baseSchema.or(baseSchema.extend({ quantity: z.int(), capacityGb: z.int() })),
  storage: baseSchema.extend({ capacityGb: z.int() }),
  psu: baseSchema.extend({ watts: z.int() }),
  monitor: baseSchema.extend({ sizeInch: z.number(), refreshHz: z.int() }),
};

describe.each(PRODUCT_TYPES)('%s products', (type) => {
  const entries = getProductEntries(type);

  it('are not empty', () => {
    expect(entries.length).toBeGreaterThan(0);
  });

  it('have exactly the fields of their type', () => {
    const schema = SCHEMAS_BY_TYPE[type] ?? baseSchema;

    expect(entries.filter((entry) => !schema.safeParse(entry).success)).toEqual([]);
  });

  it('make valid components', () => {
    const invalidEntries = entries.filter(
      (entry) => !componentInputSchema.safeParse(createComponentInput(type, entry)).success,
    );

    expect(invalidEntries).toEqual([]);
  });

  it('are unique by manufacturer and name, ignoring case and spacing', () => {
    const keys = entries.map((entry) =>
      `${entry.manufacturer}/${entry.name}`.toLowerCase().replace(/[ -]/g, ''),
    );

    expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  });
});

it('has at least 1,500 products', () => {
  expect(PRODUCT_TYPES.flatMap(getProductEntries).length).toBeGreaterThanOrEqual(1500);
});

it('gives each drive the capacity in its name', () => {
  const mismatches = getProductEntries('storage').filter(({ name, capacityGb }) => {
    const [, amount, unit] = DRIVE_CAPACITY.exec(name) ?? [];
    return capacityGb !== Number(amount) * (unit === 'T' ? 1000 : 1);
  });

  expect(mismatches).toEqual([]);
});

it('gives each memory kit the modules in its name', () => {
  const mismatches = getProductEntries('ram').filter(
    ({ name, quantity, capacityGb }) =>
      quantity && capacityGb && !name.endsWith(` ${quantity * capacityGb}GB (${quantity}x${capacityGb}GB)`),
  );

  expect(mismatches).toEqual([]);
});

it('gives each power supply the wattage in its name', () => {
  expect(getProductEntries('psu').filter(({ name, watts }) => !name.includes(String(watts)))).toEqual([]);
});
