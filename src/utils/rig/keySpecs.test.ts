import { createI18n } from '@/src/data/locales/createI18n';
import { createComponent, createCpu, createGpu, createRam } from '@/tests/support/factories';

import { getKeySpecs, getMainChipName } from './keySpecs';

const { t } = createI18n('en');

describe('getMainChipName', () => {
  it.each([
    ['the highest-scoring part', ['UHD Graphics 630', 'RTX 3070', 'GTX 1650'], 'RTX 3070'],
    ['a recognized part over an unrecognized one', ['Prototype', 'UHD Graphics 630'], 'UHD Graphics 630'],
    ['the first of several unrecognized parts', ['Prototype', 'Spare card'], 'Prototype'],
    ['null without a part of the type', [], null],
  ])('returns %s', (_description, gpuNames, expectedName) => {
    const components = [createCpu('Ryzen 9 7950X'), ...gpuNames.map((name) => createGpu(name))];

    expect(getMainChipName(components, 'gpu')).toBe(expectedName);
  });
});

describe('getKeySpecs', () => {
  it('lists CPU, GPU, RAM total and monitor in that order', () => {
    const components = [
      createComponent('monitor', '27GP850', { refreshHz: 165 }),
      createRam(16, 2),
      createGpu('GeForce RTX 3070'),
      createCpu('Ryzen 5 5600X'),
    ];

    expect(getKeySpecs(components, t)).toEqual([
      { type: 'cpu', label: 'Processor', value: 'Ryzen 5 5600X', shortValue: 'Ryzen 5 5600X' },
      { type: 'gpu', label: 'Graphics card', value: 'GeForce RTX 3070', shortValue: 'RTX 3070' },
      { type: 'ram', label: 'Memory', value: '32 GB', shortValue: '32 GB' },
      { type: 'monitor', label: 'Monitor', value: '27GP850 · 165 Hz', shortValue: '27GP850' },
    ]);
  });

  it('uses the first monitor', () => {
    const monitors = [
      createComponent('monitor', 'P2419H'),
      createComponent('monitor', '27GP850', { refreshHz: 165 }),
    ];

    expect(getKeySpecs(monitors, t)).toMatchObject([{ value: 'P2419H' }]);
  });

  it('omits missing parts and RAM without a capacity', () => {
    expect(getKeySpecs([createRam(null)], t)).toEqual([]);
  });
});
