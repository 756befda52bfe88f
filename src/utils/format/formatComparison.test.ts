import { createI18n } from '@/src/data/locales/createI18n';
import { compareProfile } from '@/src/utils/comparison/compareProfile';
import { compareRig } from '@/src/utils/comparison/compareRig';
import {
  createCpu,
  createDrive,
  createGpu,
  createProfile,
  createRam,
  createRig,
  createTier,
} from '@/tests/support/factories';

import {
  formatActual,
  formatRemark,
  formatRequired,
  formatUnmetRequirements,
  formatVerdictSummary,
} from './formatComparison';

const { t } = createI18n('en');
const RIG = createRig({
  components: [
    createCpu('Ryzen 5 5600'),
    createGpu('MSI GTX1070 Gaming X'),
    createRam(8, 2),
    createDrive(2000),
  ],
});

const formatRows = (formatRow, tierFields, rig = RIG) =>
  compareRig(rig, createTier(tierFields)).rows.map((row) => formatRow(row, t));

describe('formatActual', () => {
  it.each([
    [{ gpu: 'GTX 970' }, 'GeForce GTX 1070'],
    [{ ramGb: 8 }, '16 GB'],
    [{ storageGb: 60 }, '2,000 GB in total'],
  ])('shows what the rig has for %j', (tierFields, expected) => {
    expect(formatRows(formatActual, tierFields)).toEqual([expected]);
  });

  it.each([{ cpu: 'Core i5-8400' }, { ramGb: 8 }])('says when the rig has nothing for %j', (tierFields) => {
    expect(formatRows(formatActual, tierFields, createRig())).toEqual(['Not added']);
  });
});

describe('formatRequired', () => {
  it.each([
    [{ gpu: 'gtx970 / rx 5700 xt or better' }, 'Needs GeForce GTX 970 or Radeon RX 5700 XT'],
    [{ cpu: 'Quad core' }, 'Needs Quad core'],
    [{ ramGb: 0.5 }, 'Needs 0.5 GB'],
    [{ storageGb: 60 }, 'Needs 60 GB free'],
  ])('shows the requirement %j', (tierFields, expected) => {
    expect(formatRows(formatRequired, tierFields)).toEqual([expected]);
  });

  it('shows a family as entered, with its clock', () => {
    expect(formatRows(formatRequired, { cpu: 'Core 2 Duo 3.0 GHz' })).toEqual(['Needs Core 2 Duo 3.0 GHz']);
  });

  it('shows a line as entered when one of its models is not in the catalog', () => {
    expect(formatRows(formatRequired, { gpu: 'GTX 9999 or RX 5700 XT' })).toEqual([
      'Needs GTX 9999 or RX 5700 XT',
    ]);
  });
});

describe('formatRemark', () => {
  it.each([
    [{ gpu: 'GTX 750' }, ''],
    [{ cpu: 'Ryzen 5 5600X' }, 'Close call · Slower than the required model.'],
    [{ cpu: '8 cores' }, 'Too few cores: 6 of 8.'],
    [{ gpu: '12 GB VRAM' }, 'Too little video memory: 8 GB of 12 GB.'],
    [{ gpu: 'Ray tracing required' }, 'Has no hardware ray tracing.'],
    [{ storageGb: 2500 }, 'Has 2,000 GB of the 2,500 GB it needs.'],
  ])('explains the row for %j with "%s"', (tierFields, expected) => {
    expect(formatRows(formatRemark, tierFields)).toEqual([expected]);
  });

  it.each([
    ['Frobnitz & Co', '“Frobnitz & Co” is not in the catalog. Edit the rig and pick its exact model.'],
    [
      'GTX 1060',
      'Which one is yours: GeForce GTX 1060 3GB or GeForce GTX 1060 5GB or GeForce GTX 1060 6GB? Edit the rig to choose.',
    ],
  ])('says how to resolve the rig part "%s"', (name, expected) => {
    const rig = createRig({ components: [createGpu(name)] });

    expect(formatRows(formatRemark, { gpu: '4 GB VRAM' }, rig)).toEqual([expected]);
  });
});

describe('formatVerdictSummary', () => {
  it.each([
    [{ minRamGb: 8, recommendedRamGb: 16 }, 'Every checked part reaches the recommended level.'],
    [{ minRamGb: 8, recommendedRamGb: 32 }, 'Every checked part reaches the minimum.'],
    [{ minRamGb: 32, minStorageGb: 60 }, 'Only the memory falls short.'],
    [{ minRamGb: 32, minGpu: 'RTX 4080' }, 'Several parts fall short.'],
    [{ minRamGb: 8, minGpu: 'Frobnitz Turbo' }, "Some parts couldn't be checked."],
    [{ recommendedRamGb: 32 }, 'There is no minimum to check yet.'],
  ])('summarizes %j as "%s"', (fields, expected) => {
    expect(formatVerdictSummary(compareProfile(RIG, createProfile(fields)), t)).toBe(expected);
  });

  it('does not call a shortfall the only one while another row is unknown', () => {
    const comparison = compareProfile(RIG, createProfile({ minRamGb: 32, minGpu: 'Frobnitz Turbo' }));

    expect(formatVerdictSummary(comparison, t)).toBe('Below the minimum: Memory');
  });
});

it.each([
  [{ minRamGb: 8 }, null],
  [{ minRamGb: 16 }, 'Memory is below the minimum'],
  [{ minRamGb: 16, minStorageGb: 500 }, 'Below the minimum: Memory, Storage'],
])('formats the unmet requirements for %j as %j', (fields, expectedText) => {
  const smallRig = createRig({ components: [createRam(8), createDrive(256)] });

  expect(formatUnmetRequirements(compareProfile(smallRig, createProfile(fields)), t)).toBe(expectedText);
});
