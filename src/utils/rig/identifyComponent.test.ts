import { createComponent, createCpu, createGpu } from '@/tests/support/factories';

import { getFullName, identifyComponent } from './identifyComponent';

describe('getFullName', () => {
  it.each([
    ['AMD', 'Ryzen 5 5600X', 'AMD Ryzen 5 5600X'],
    [null, 'Ryzen 5 5600X', 'Ryzen 5 5600X'],
    ['Intel', 'INTEL Core i5-8400', 'INTEL Core i5-8400'],
  ])('combines manufacturer %s and name "%s" into "%s"', (manufacturer, name, expectedName) => {
    expect(getFullName(createCpu(name, { manufacturer }))).toBe(expectedName);
  });
});

describe('identifyComponent', () => {
  it('matches free text to its catalog entry', () => {
    const cpu = createCpu('Intel(R) Core(TM) i5-8400 CPU @ 2.80GHz');

    expect(identifyComponent(cpu)).toMatchObject([{ name: 'Core i5-8400' }]);
  });

  it('returns the variants of an ambiguous name weakest first', () => {
    const variants = identifyComponent(createGpu('GTX 1060'));

    expect([variants[0].vramGb, variants.at(-1).vramGb]).toEqual([3, 6]);
  });

  it.each([
    ['an unknown model', createGpu('Prototype card')],
    ['a GPU name on a CPU', createCpu('GeForce RTX 3070')],
    ['a type without scores', createComponent('cooler', 'GeForce RTX 3070')],
  ])('returns no entry for %s', (_description, component) => {
    expect(identifyComponent(component)).toEqual([]);
  });
});
