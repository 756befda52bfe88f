import { createComponent, createRig, createTier } from '@/tests/support/factories';

import { compareRig } from './compareRig';

function getRow(type, partName, line, otherParts = []) {
  const rig = createRig({ components: [createComponent(type, partName), ...otherParts] });
  return compareRig(rig, createTier({ [type]: line })).rows[0];
}

describe('a GPU beside a laptop CPU', () => {
  const getLaptopRow = (gpuName, line) => getRow('gpu', gpuName, line, [createComponent('cpu', 'i7 13700H')]);

  it('asks which one it is when only the desktop card meets the line', () => {
    expect(getLaptopRow('rtx 4070', 'RTX 3070 Ti').reason).toEqual({
      code: 'ambiguous_variant',
      variantNames: ['GeForce RTX 4070 Laptop GPU', 'GeForce RTX 4070'],
    });
  });

  it('meets a line that the laptop GPU meets too', () => {
    expect(getLaptopRow('rtx 4070', 'GTX 1070').status).toBe('met');
  });

  it('is the desktop card when it has the exact catalog name', () => {
    expect(getLaptopRow('GeForce RTX 4070', 'RTX 3070 Ti').status).toBe('met');
  });
});

describe('an abbreviated or spaced suffix', () => {
  it.each([
    ['gpu', '4070 tis', 'GeForce RTX 4070 Ti SUPER'],
    ['gpu', 'rx 7600 s', 'Radeon RX 7600S'],
    ['gpu', 'RX 7600 s 8 GB', 'Radeon RX 7600'],
    ['gpu', 'z1e', 'Ryzen Z1 Extreme GPU'],
    ['cpu', 'Ryzen Z2E', 'Ryzen Z2 Extreme'],
    ['cpu', 'ryzen 5600 gt', 'Ryzen 5 5600GT'],
    ['cpu', 'ultra 7 258 v', 'Core Ultra 7 258V'],
  ])('compares the %s "%s" as %s', (type, partName, expected) => {
    expect(getRow(type, partName, 'Any').actual).toBe(expected);
  });
});

describe('conditions in a line', () => {
  it.each([
    ['cpu', 'i5-2500K', 'Core i5 from 2018 or newer', 'unknown'],
    ['cpu', 'i5-12400', 'Core i5 from 2018 or newer', 'met'],
    ['gpu', 'GT 710', 'Dedicated GPU (2018+)', 'unknown'],
    ['gpu', 'GTX 1080', 'GTX 1650 (2019)', 'met'],
  ])('applies a year: the %s %s against "%s" is %s', (type, partName, line, expected) => {
    expect(getRow(type, partName, line).status).toBe(expected);
  });

  it.each([
    ['gpu', 'RX 6800', 'GTX 1060 (AMD not supported)', 'unknown'],
    ['gpu', 'RTX 3060', 'GTX 1060 (AMD not supported)', 'met'],
    ['gpu', 'Arc B580', 'GTX 1060. Intel GPUs are not supported', 'unknown'],
    ['gpu', 'Arc B580', 'GTX 1060. Intel integrated graphics not supported', 'met'],
    ['cpu', 'Snapdragon X Elite', 'i5-4460 (ARM processors are not supported)', 'unknown'],
  ])('applies an excluded manufacturer: the %s %s against "%s" is %s', (type, partName, line, expected) => {
    expect(getRow(type, partName, line).status).toBe(expected);
  });

  it('does not require a model that is only recommended', () => {
    expect(getRow('gpu', 'GTX 1050', 'Intel HD 4000 (GTX 1060 recommended)').status).toBe('met');
  });

  it.each([
    ['4 096 Mo', 'not_met'],
    ['GeForce 6 256 MB', 'met'],
  ])('groups thousands only in a real size: a 2 GB card against "%s" is %s', (line, expected) => {
    expect(getRow('gpu', 'GTX 1050 2GB', line).status).toBe(expected);
  });

  it.each(['6 physische Kerne', '6 фізичних ядер', '6 performance cores', '6 P-cores'])(
    'reads "%s" as a core count',
    (coreText) => {
      expect(getRow('cpu', 'i5-2500K', `3 GHz, ${coreText}`).reason.code).toBe('too_few_cores');
    },
  );
});
