import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import { createI18n } from '@/src/data/locales/createI18n';
import { COMPONENT_TYPES, createComponentInput } from '@/src/data/schemas/component';

import { componentFormSchema, createComponentFormValues, getSuggestedValues } from './componentForm';
import { describeIssue } from './describeIssue';

const { t } = createI18n('en');

function parseForm(type, values = {}) {
  const defaultValues = createComponentFormValues(createComponentInput(type, { name: 'Part' }), 'en');
  return componentFormSchema.safeParse(
    { ...defaultValues, ...values },
    { error: (issue) => describeIssue(issue, t) },
  );
}

describe('componentFormSchema', () => {
  it.each(COMPONENT_TYPES)('accepts a %s with only a name', (type) => {
    expect(parseForm(type).data).toEqual(createComponentInput(type, { name: 'Part' }));
  });

  it('trims text and stores a blank manufacturer as null', () => {
    const { data } = parseForm('case', { name: ' North ', manufacturer: '  ', notes: ' Walnut\n' });

    expect(data).toMatchObject({ name: 'North', manufacturer: null, notes: 'Walnut' });
  });

  it('drops the numeric fields of other types', () => {
    const { data } = parseForm('mouse', { capacityGb: 'abc', watts: '5', sizeInch: '27', refreshHz: '0' });

    expect(data).toMatchObject({ capacityGb: null, watts: null, sizeInch: null, refreshHz: null });
  });

  describe.each([
    ['name', 80],
    ['manufacturer', 60],
    ['notes', 200],
  ])('%s', (fieldName, maxLength) => {
    it(`accepts ${maxLength} characters`, () => {
      expect(parseForm('case', { [fieldName]: 'x'.repeat(maxLength) }).success).toBe(true);
    });

    it('names the limit for one more', () => {
      expect(parseForm('case', { [fieldName]: 'x'.repeat(maxLength + 1) }).error.issues).toMatchObject([
        { path: [fieldName], message: `Use at most ${maxLength} characters` },
      ]);
    });
  });

  it.each([
    ['ram', 'quantity', 16, 16],
    ['ram', 'capacityGb', '256', 256],
    ['ram', 'capacityGb', '0,5', 0.5],
    ['storage', 'capacityGb', '512', 512],
    ['psu', 'watts', '100', 100],
    ['psu', 'watts', '3000', 3000],
    ['monitor', 'sizeInch', ' 23,8 ', 23.8],
    ['monitor', 'refreshHz', '165', 165],
  ])('accepts %s %s %j', (type, fieldName, input, expectedValue) => {
    expect(parseForm(type, { [fieldName]: input }).data[fieldName]).toBe(expectedValue);
  });

  it.each([
    ['cpu', 'name', '  ', "This can't be empty"],
    ['ram', 'quantity', 0, 'Enter at least 1'],
    ['ram', 'quantity', 17, 'Enter at most 16'],
    ['ram', 'capacityGb', '0', 'Enter more than 0'],
    ['ram', 'capacityGb', '257', 'Enter at most 256'],
    ['storage', 'capacityGb', '-1', 'Enter more than 0'],
    ['storage', 'capacityGb', '1000001', 'Enter at most 1000000'],
    ['storage', 'capacityGb', 'large', 'Enter a number'],
    ['storage', 'capacityGb', '1,000', t('validation.ambiguousNumber')],
    ['psu', 'watts', '99', 'Enter at least 100'],
    ['psu', 'watts', '3001', 'Enter at most 3000'],
    ['psu', 'watts', '650.5', 'Enter a whole number'],
    ['psu', 'watts', '1.000', t('validation.ambiguousNumber')],
    ['monitor', 'sizeInch', '0', 'Enter more than 0'],
    ['monitor', 'sizeInch', '301', 'Enter at most 300'],
    ['monitor', 'refreshHz', '0', 'Enter more than 0'],
    ['monitor', 'refreshHz', '59.94', 'Enter a whole number'],
    ['monitor', 'refreshHz', '2001', 'Enter at most 2000'],
  ])('rejects %s %s %j', (type, fieldName, input, expectedMessage) => {
    expect(parseForm(type, { [fieldName]: input }).error.issues).toMatchObject([
      { path: [fieldName], message: expectedMessage },
    ]);
  });

  it.each([
    ['storage', '2', 2000],
    ['storage', '1,92', 1920],
    ['storage', '4.03', 4030],
    ['storage', '1000', 1_000_000],
    ['ram', '16', 16],
  ])('stores %s capacity "%s" with TB selected as %d GB', (type, capacityGb, expectedGb) => {
    expect(parseForm(type, { capacityGb, capacityUnit: 'tb' }).data.capacityGb).toBe(expectedGb);
  });

  it('states the storage limit in TB when TB is selected', () => {
    expect(parseForm('storage', { capacityGb: '2000', capacityUnit: 'tb' }).error.issues).toMatchObject([
      { path: ['capacityGb'], message: 'Enter at most 1000' },
    ]);
  });
});

describe('createComponentFormValues', () => {
  it.each([
    [2000, { capacityGb: '2', capacityUnit: 'tb' }],
    [1920, { capacityGb: '1920', capacityUnit: 'gb' }],
    [null, { capacityGb: '', capacityUnit: 'gb' }],
  ])('shows a drive of %s GB as %j', (capacityGb, expectedValues) => {
    const drive = createComponentInput('storage', { capacityGb });

    expect(createComponentFormValues(drive, 'en')).toMatchObject(expectedValues);
  });

  it.each([
    ['ram', { capacityGb: 1.125, quantity: 4 }],
    ['storage', { capacityGb: 4000, manufacturer: 'Seagate' }],
    ['psu', { watts: 1200, notes: 'Modular' }],
    ['monitor', { sizeInch: 23.8, refreshHz: 144 }],
  ])('returns values that parse back to the same %s', (type, fields) => {
    const component = createComponentInput(type, { name: 'Part', ...fields });

    expect(componentFormSchema.parse(createComponentFormValues(component, 'de'))).toEqual(component);
  });
});

describe('getSuggestedValues', () => {
  const names = { name: 'Model', manufacturer: 'Maker' };

  it.each([
    [{ type: 'gpu', perfScore: 300, vramGb: 8 }, {}],
    [{ type: 'mouse' }, {}],
    [
      { type: 'ram', quantity: 2, capacityGb: 16 },
      { quantity: 2, capacityGb: '16', capacityUnit: 'gb' },
    ],
    [
      { type: 'storage', capacityGb: 2000 },
      { capacityGb: '2', capacityUnit: 'tb' },
    ],
    [{ type: 'psu', watts: 1000 }, { watts: '1000' }],
    [
      { type: 'monitor', sizeInch: 26.5, refreshHz: 240 },
      { sizeInch: '26,5', refreshHz: '240' },
    ],
  ])('returns only the values that %j fixes', (fields, expectedValues) => {
    const entry = { ...names, perfScore: null, ...fields };

    expect(getSuggestedValues(entry, 'de')).toEqual({ ...names, ...expectedValues });
  });

  it('yields a valid form for every catalog entry', () => {
    const entries = COMPONENT_TYPES.flatMap((type) => getCatalogEntries(type));

    const rejectedEntries = entries.filter(
      (entry) => parseForm(entry.type, getSuggestedValues(entry, 'de')).error,
    );

    expect(entries).not.toHaveLength(0);
    expect(rejectedEntries).toEqual([]);
  });
});
