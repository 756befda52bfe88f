import { EMPTY_PROFILE_FIELDS } from '@/src/data/schemas/profile';
import { createTier } from '@/tests/support/factories';

import { createTierFormValues, mergeNotes, profileFormSchema, splitLastAlternative } from './profileForm';

const BLANK_TIER_VALUES = createTierFormValues({ minimum: null, recommended: null }, 'en');

const parseForm = (values) =>
  profileFormSchema.safeParse({ title: 'Iron Meridian', notes: '', ...BLANK_TIER_VALUES, ...values });

describe('profileFormSchema', () => {
  it('needs only a title', () => {
    expect(parseForm({ title: ' Iron Meridian ' }).data).toEqual({
      ...EMPTY_PROFILE_FIELDS,
      title: 'Iron Meridian',
    });
  });

  it('reads whitespace as a blank requirement', () => {
    const { data } = parseForm({ title: 'Iron Meridian', minCpu: ' \n', recommendedRamGb: '\u00A0' });

    expect(data).toEqual({ ...EMPTY_PROFILE_FIELDS, title: 'Iron Meridian' });
  });

  it.each(['minRamGb', 'minStorageGb', 'recommendedRamGb', 'recommendedStorageGb'])(
    'reads a decimal comma in %s',
    (fieldName) => {
      expect(parseForm({ [fieldName]: ' 1,5 ' }).data).toMatchObject({ [fieldName]: 1.5 });
    },
  );

  it.each(['0', '-8', '8 GB', '1,000', '1e3'])('rejects the size "%s"', (minRamGb) => {
    expect(parseForm({ minRamGb }).error?.issues).toMatchObject([{ path: ['minRamGb'] }]);
  });

  it.each([
    ['title', 60],
    ['minCpu', 300],
    ['recommendedGpu', 300],
    ['notes', 500],
  ])('limits %s to %d characters', (fieldName, limit) => {
    expect(parseForm({ [fieldName]: 'x'.repeat(limit) }).success).toBe(true);
    expect(parseForm({ [fieldName]: 'x'.repeat(limit + 1) }).error?.issues).toMatchObject([
      { path: [fieldName] },
    ]);
  });
});

describe('createTierFormValues', () => {
  it('writes sizes with the local decimal separator and no grouping', () => {
    const minimum = createTier({ ramGb: 1.5, storageGb: 1500 });

    expect(createTierFormValues({ minimum, recommended: null }, 'de')).toMatchObject({
      minRamGb: '1,5',
      minStorageGb: '1500',
    });
  });

  it.each(['en', 'de', 'fr'])('writes values in locale %s that the schema reads back unchanged', (locale) => {
    const recommended = createTier({ cpu: 'Core i7', gpu: 'RTX 3070', ramGb: 1.125, storageGb: 1000 });

    expect(parseForm(createTierFormValues({ minimum: null, recommended }, locale)).data).toMatchObject({
      recommendedCpu: 'Core i7',
      recommendedGpu: 'RTX 3070',
      recommendedRamGb: 1.125,
      recommendedStorageGb: 1000,
    });
  });
});

describe('mergeNotes', () => {
  it.each([
    ['fills empty notes', '', '', 'SSD', 'SSD'],
    [
      'keeps typed lines and the blank line between them',
      'Co-op\n\nOn sale',
      '',
      'SSD',
      'Co-op\n\nOn sale\nSSD',
    ],
    ['replaces the lines of an earlier fill', 'Windows 10\nCo-op', 'Windows 10', 'SSD', 'Co-op\nSSD'],
    ['keeps a filled line that the user edited', 'Windows 10 only', 'Windows 10', '', 'Windows 10 only'],
    ['does not repeat a line', 'SSD', '', 'SSD', 'SSD'],
  ])('%s', (_description, notes, previouslyAddedNotes, addedNotes, expected) => {
    expect(mergeNotes(notes, previouslyAddedNotes, addedNotes)).toBe(expected);
  });
});

describe('splitLastAlternative', () => {
  it.each([
    ['', 'or'],
    ['GTX 1060 / ', 'or'],
    ['GTX 1060, Arc A380; ', 'or'],
    ['GTX 1060 | ', 'or'],
    ['GTX 1060\n', 'or'],
    ['GTX 1060 OR ', 'or'],
    ['GTX 1060\u00A0or\u00A0', 'or'],
    ['GTX 1060 or ', 'oder'],
    ['GTX 1060 oder ', 'oder'],
    ['GTX 1060 або ', 'або'],
    ['GTX 1060または', 'または'],
    ['GTX 1060／', 'または'],
    ['GTX 1060、', 'または'],
  ])('splits after %j when "or" is %j', (prefix, orWord) => {
    expect(splitLastAlternative(`${prefix}rx 58`, orWord)).toEqual({ prefix, lastAlternative: 'rx 58' });
  });

  it('does not split inside a word that contains "or"', () => {
    expect(splitLastAlternative('Intel Processor Core i5', 'or').prefix).toBe('');
  });
});
