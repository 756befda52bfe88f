import { getCpuEntries } from './getCpuEntries';

/** The separators in "Core i5-8400". */
const SEPARATOR_PATTERN = /[ -]/g;

function getEntry(name: string) {
  const entry = getCpuEntries().find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`No CPU entry has name "${name}"`);
  return entry;
}

describe('getCpuEntries', () => {
  it('returns at least 1,200 entries', () => {
    expect(getCpuEntries().length).toBeGreaterThanOrEqual(1200);
  });

  it('returns the cached array on later calls', () => {
    expect(getCpuEntries()).toBe(getCpuEntries());
  });

  it('combines the facts of a model and its group', () => {
    expect(getEntry('Core i5-8400')).toEqual({
      type: 'cpu',
      name: 'Core i5-8400',
      architecture: 'Skylake',
      manufacturer: 'Intel',
      aliases: [],
      segment: 'desktop',
      releaseYear: 2017,
      coreCount: 6,
      threadCount: 6,
      boostGhz: 4,
      perfScore: expect.any(Number),
    });
  });

  it('has unique names and aliases, ignoring case and separators', () => {
    const sortedKeys = getCpuEntries()
      .flatMap((entry) => [entry.name, ...entry.aliases])
      .map((name) => name.toLowerCase().replace(SEPARATOR_PATTERN, ''))
      .sort();

    expect(sortedKeys.filter((key, index) => key === sortedKeys[index - 1])).toEqual([]);
  });

  it.each([
    ['Core 2 Duo E8400', 'Intel', 'desktop'],
    ['Core Ultra 7 265K', 'Intel', 'desktop'],
    ['Pentium D 805', 'Intel', 'desktop'],
    ['Core i7-9750H', 'Intel', 'laptop'],
    ['Xeon E5-1650 v3', 'Intel', 'workstation'],
    ['Athlon 64 X2 4200+', 'AMD', 'desktop'],
    ['Ryzen 7 5800X3D', 'AMD', 'desktop'],
    ['A10-5750M', 'AMD', 'laptop'],
    ['Ryzen AI 9 HX 370', 'AMD', 'laptop'],
    ['Ryzen Z1 Extreme', 'AMD', 'handheld'],
    ['Ryzen Threadripper 3970X', 'AMD', 'workstation'],
    ['M2 Pro', 'Apple', 'laptop'],
    ['Snapdragon X Elite X1E-80-100', 'Qualcomm', 'laptop'],
  ])('lists %s under %s in the %s segment', (name, manufacturer, segment) => {
    expect(getEntry(name)).toMatchObject({ manufacturer, segment });
  });

  it.each([
    ['Steam Deck LCD', 'Custom APU 0405'],
    ['Steam Deck OLED', 'Custom APU 0932'],
  ])('gives %s the alias %s', (name, alias) => {
    expect(getEntry(name).aliases).toContain(alias);
  });
});

describe('CPU perfScore', () => {
  it('is an integer from 1 to 1000', () => {
    const invalidEntries = getCpuEntries().filter(
      ({ perfScore }) => !Number.isInteger(perfScore) || perfScore < 1 || perfScore > 1000,
    );

    expect(invalidEntries).toEqual([]);
  });

  it.each([
    ['Athlon XP 3200+', 'Athlon 64 X2 4200+'],
    ['Pentium D 805', 'Core 2 Duo E6600'],
    ['Athlon 64 X2 6000+', 'Core 2 Duo E8400'],
    ['Core 2 Quad Q6600', 'Core i5-750'],
    ['Athlon II X4 640', 'Phenom II X4 945'],
    ['Phenom II X4 965', 'Core i5-2500K'],
    ['FX-6300', 'FX-8350'],
    ['FX-8350', 'Core i5-4460'],
    ['A10-7850K', 'Ryzen 3 1200'],
    ['Celeron N4020', 'Core i3-2100'],
    ['Core i7-7500U', 'Core i5-7400'],
    ['Core i7-7700HQ', 'Core i7-7700'],
    ['Xeon E5-2650 v2', 'Core i7-4790K'],
    ['Ryzen 5 1600', 'Core i5-8400'],
    ['Core i5-8400', 'Ryzen 5 3600'],
    ['Core i7-7700K', 'Core i3-12100F'],
    ['Ryzen 7 3700X', 'Core i9-9900K'],
    ['Ryzen 5 5600G', 'Ryzen 5 5600'],
    ['Ryzen Threadripper 3990X', 'Ryzen 5 5600X'],
    ['Ryzen 9 5950X', 'Ryzen 7 5800X3D'],
    ['Core i5-12400F', 'Ryzen 5 7600'],
    ['Core i7-1355U', 'Core i7-13700H'],
    ['Ryzen 9 7950X', 'Ryzen 7 7800X3D'],
    ['Core i9-14900K', 'Ryzen 7 9800X3D'],
    ['Core Ultra 9 285K', 'Ryzen 7 9800X3D'],
    ['Steam Deck OLED', 'Ryzen 5 3600'],
    ['Steam Deck LCD', 'Ryzen Z1 Extreme'],
    ['M1', 'M2 Pro'],
  ])('is lower for %s than for %s', (slowerName, fasterName) => {
    expect(getEntry(slowerName).perfScore).toBeLessThan(getEntry(fasterName).perfScore);
  });

  it.each([
    ['Core 2 Quad Q9550', 'Phenom II X4 940'],
    ['Core i5-2500K', 'FX-8350'],
    ['Core i5-8400', 'Ryzen 5 2600'],
    ['Core i5-10400F', 'Ryzen 5 3600'],
    ['Core i5-12400F', 'Ryzen 5 5600'],
    ['Core i5-13600K', 'Ryzen 7 7700X'],
  ])('differs by under 10%% between the equivalent parts %s and %s', (intelName, amdName) => {
    const scoreRatio = getEntry(intelName).perfScore / getEntry(amdName).perfScore;

    expect(Math.abs(scoreRatio - 1)).toBeLessThan(0.1);
  });
});
