import * as fc from 'fast-check';

import { requirementProfileSchema } from '@/src/data/schemas/profile';

import { parseRequirementText } from './parseRequirementText';

const OPTIONS = { seed: 20260, numRuns: 500 };

const fragment = fc.oneof(
  fc.constantFrom('MINIMUM:', 'Recommended', 'Ultra', 'macOS', 'Windows', '推奨:'),
  fc.constantFrom(
    'OS:',
    'Processor:',
    'Memory:',
    'GPU',
    'Graphics:',
    'Storage:',
    'VRAM:',
    'DirectX:',
    'Notes:',
  ),
  fc.constantFrom('Core i5', 'GTX 1060, '.repeat(40), 'x'.repeat(400), 'SSD', 'ray tracing required', '12'),
  fc.constantFrom('\n', '\n', '\t', '|', '(', ')', ':'),
  fc
    .tuple(fc.oneof(fc.integer(), fc.double()), fc.constantFrom('KB', 'MB', 'GB', 'TB'))
    .map((size) => size.join(' ')),
  fc.string({ unit: 'binary' }),
);
const pageText = fc.array(fragment, { maxLength: 60, size: 'max' }).map((fragments) => fragments.join(' '));

function createProfile({ minimum, recommended, notes }) {
  return {
    id: 'profile',
    title: 'Game',
    minCpu: minimum?.cpu ?? null,
    minGpu: minimum?.gpu ?? null,
    minRamGb: minimum?.ramGb ?? null,
    minStorageGb: minimum?.storageGb ?? null,
    recommendedCpu: recommended?.cpu ?? null,
    recommendedGpu: recommended?.gpu ?? null,
    recommendedRamGb: recommended?.ramGb ?? null,
    recommendedStorageGb: recommended?.storageGb ?? null,
    notes,
  };
}

describe('parseRequirementText properties', () => {
  it('never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', size: 'medium' }), (text) => {
        expect(() => parseRequirementText(text)).not.toThrow();
      }),
      OPTIONS,
    );
  });

  it('returns values that the profile schema accepts unchanged', () => {
    fc.assert(
      fc.property(pageText, (text) => {
        const profile = createProfile(parseRequirementText(text));

        expect(requirementProfileSchema.parse(profile)).toEqual(profile);
      }),
      OPTIONS,
    );
  });

  it('gives the same result for CRLF', () => {
    fc.assert(
      fc.property(pageText, (text) => {
        expect(parseRequirementText(text.replaceAll('\n', '\r\n'))).toEqual(parseRequirementText(text));
      }),
      OPTIONS,
    );
  });
});
