import * as fc from 'fast-check';

import { getChipEntries, getModelNumber, NO_NUMBER } from '@/src/utils/catalog/match/chipIndex';
import { matchCatalogEntries } from '@/src/utils/catalog/match/matchCatalogEntries';
import { getModelName } from '@/src/utils/catalog/match/variants';
import { createComponent, createRam, createRig, createTier } from '@/tests/support/factories';

import { compareRig } from './compareRig';

const OPTIONS = { seed: 20260114, numRuns: 1000 };
const STATUS_RANKS = { not_met: 0, unknown: 1, met: 2 };
const COMPARED_FACTS = {
  cpu: ['perfScore', 'coreCount', 'threadCount', 'boostGhz'],
  gpu: [
    'perfScore',
    'vramGb',
    'directXFeatureLevel',
    'directXVersion',
    'openGlVersion',
    'vulkanVersion',
    'shaderModel',
    'hasRayTracing',
  ],
};
const FRAGMENTS = {
  cpu: [
    'Core i5',
    'Core i7 8th gen',
    'Ryzen 5',
    'FX',
    'Pentium 4',
    'Core i5-9999',
    'Ryzen 5 9999',
    'quad core',
    '12 threads',
    '3.5 GHz',
    'x64',
  ],
  gpu: [
    'GTX 900 series',
    'Radeon HD 7000',
    'RTX 9995',
    'RX 9995',
    '2GB',
    '6 GB VRAM',
    'DirectX 11',
    'DirectX 12',
    'feature level 12_0',
    'OpenGL 4.5',
    'Vulkan',
    'Shader Model 5',
    'ray tracing required',
    'dedicated',
  ],
};

const getFullName = ({ manufacturer, name }) => `${manufacturer} ${name}`;

function getRow(type, partName, line) {
  const rig = createRig({ components: [createComponent(type, partName), createRam(16)] });
  return compareRig(rig, createTier({ [type]: line })).rows[0];
}

/** Shared and dedicated memory have no order, so both entries must have the same kind. */
function isNoWorse(entry, baseline) {
  return (
    entry.manufacturer === baseline.manufacturer &&
    (entry.vramGb === null) === (baseline.vramGb === null) &&
    COMPARED_FACTS[entry.type].every((fact) => Number(entry[fact]) >= Number(baseline[fact]))
  );
}

describe.each(['cpu', 'gpu'])('%s rows', (type) => {
  const entries = getChipEntries(type);
  const entryArbitrary = fc.constantFrom(...entries);
  const fragmentArbitrary = fc.oneof(entryArbitrary.map(getFullName), fc.constantFrom(...FRAGMENTS[type]));
  const joinFragments = (arbitrary) =>
    fc
      .array(fc.tuple(arbitrary, fc.constantFrom(' or ', ', ', '; ', ' ')), { minLength: 1, maxLength: 5 })
      .map((pairs) => pairs.flat().join(''));

  it('never gives a worse status to a part of the same manufacturer that is no worse on any fact', () => {
    const property = fc.property(
      entryArbitrary,
      fc.nat(),
      joinFragments(fragmentArbitrary),
      (baseline, offset, line) => {
        const upgrades = entries.filter((entry) => isNoWorse(entry, baseline));
        const upgrade = upgrades[offset % upgrades.length];
        const getRank = (entry) => STATUS_RANKS[getRow(type, getFullName(entry), line).status];

        expect(getRank(upgrade)).toBeGreaterThanOrEqual(getRank(baseline));
      },
    );

    fc.assert(property, OPTIONS);
  });

  it('is met by each model that the line lists', () => {
    const property = fc.property(
      fc.array(entryArbitrary.map(getFullName), { minLength: 1, maxLength: 3 }),
      (names) => {
        expect(names.map((name) => getRow(type, name, names.join(' or ')).status)).toEqual(
          names.map(() => 'met'),
        );
      },
    );

    fc.assert(property, OPTIONS);
  });

  const noiseArbitrary = fc.oneof(
    fragmentArbitrary,
    fc.string({ unit: 'binary' }),
    fc.nat(20000).map(String),
    fc.constantFrom(
      'not',
      'except',
      '(',
      ')',
      'series',
      'xx',
      '0 GB',
      '0 cores',
      'constructor',
      'GTX 0',
      '0th gen',
    ),
  );

  const noiseTextArbitrary = joinFragments(noiseArbitrary);

  it('has a reason exactly when it is not met, for any text', () => {
    const property = fc.property(noiseTextArbitrary, noiseTextArbitrary, (partName, line) => {
      const { status, reason } = getRow(type, partName, `${line}.`);

      expect(reason === null).toBe(status === 'met');
    });

    fc.assert(property, OPTIONS);
  });

  it('has a finite ratio or none, for any text', () => {
    const property = fc.property(noiseTextArbitrary, noiseTextArbitrary, (partName, line) => {
      const { ratio } = getRow(type, partName, `${line}.`);

      expect(ratio === null || Number.isFinite(ratio)).toBe(true);
    });

    fc.assert(property, OPTIONS);
  });

  it('matches only the entry of its own type in a text that also names the other type', () => {
    // A name without a number can be a family ("UHD Graphics"), which gives no entry.
    const numberedEntryArbitrary = entryArbitrary.filter(({ name }) => getModelNumber(name) !== NO_NUMBER);
    const otherName = type === 'cpu' ? 'NVIDIA GeForce RTX 3070' : 'Intel Core i5-8400';
    const property = fc.property(numberedEntryArbitrary, (entry) => {
      const matches = matchCatalogEntries(type, `${otherName}; ${getFullName(entry)}`);

      expect(matches.map(getModelName)).toEqual([getModelName(entry)]);
    });

    fc.assert(property, OPTIONS);
  });
});
