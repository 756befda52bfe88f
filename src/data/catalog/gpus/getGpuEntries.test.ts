import { getGpuEntries } from './getGpuEntries';

/** The memory size that ends a variant's name: " 6GB", " 512MB". */
const SIZE_SUFFIX_PATTERN = / (\d+)([GM])B$/;
/** The suffix of "GeForce RTX 3060 Laptop GPU" or "GeForce GTX 970M". */
const LAPTOP_SUFFIX_PATTERN = /(?<=^(GeForce [GR]TX|Radeon RX) .+)( Laptop GPU| Mobile| Max-Q|M)$/;

const entries = getGpuEntries();
const getBaseName = (name: string) => name.replace(SIZE_SUFFIX_PATTERN, '');
const getVariants = (baseName: string) => entries.filter(({ name }) => getBaseName(name) === baseName);
const findDuplicates = (keys: string[]) => keys.filter((key, index) => keys.indexOf(key) !== index);

function getEntry(name: string) {
  const entry = entries.find((candidate) => candidate.name === name);
  if (!entry) throw new Error(`no GPU entry has the name "${name}"`);
  return entry;
}

describe('getGpuEntries', () => {
  it('returns the same array on every call', () => {
    expect(getGpuEntries()).toBe(entries);
  });

  it('has at least 650 entries', () => {
    expect(entries.length).toBeGreaterThanOrEqual(650);
  });

  it.each([
    ['desktop', 300],
    ['laptop', 200],
    ['integrated', 100],
    ['workstation', 80],
    ['handheld', 4],
  ])('covers the %s segment with at least %i entries', (segment, minimumCount) => {
    expect(entries.filter((entry) => entry.segment === segment).length).toBeGreaterThanOrEqual(minimumCount);
  });

  it('has unique names and aliases, ignoring case', () => {
    const keys = entries.flatMap(({ name, aliases }) => [name, ...aliases]).map((key) => key.toLowerCase());

    expect(findDuplicates(keys)).toEqual([]);
  });

  it('omits the manufacturer from every name', () => {
    expect(entries.filter(({ name, manufacturer }) => name.includes(manufacturer))).toEqual([]);
  });
});

describe('GPU facts', () => {
  it('has shared memory for exactly the integrated and handheld parts', () => {
    expect(entries.filter(({ vramGb }) => vramGb === null)).toEqual(
      entries.filter(({ segment }) => segment === 'integrated' || segment === 'handheld'),
    );
  });

  it('has the vramGb that the size suffix states', () => {
    const mismatches = entries.filter(({ name, vramGb }) => {
      const [, size, unit] = SIZE_SUFFIX_PATTERN.exec(name) ?? [];
      return size !== undefined && vramGb !== Number(size) / (unit === 'M' ? 1024 : 1);
    });

    expect(mismatches).toEqual([]);
  });

  it('has a different vramGb for each variant of a model', () => {
    expect(findDuplicates(entries.map(({ name, vramGb }) => `${getBaseName(name)}: ${vramGb}`))).toEqual([]);
  });

  it('has ray tracing on every DirectX 12 Ultimate part', () => {
    expect(entries.filter((entry) => entry.directXFeatureLevel === 12.2 && !entry.hasRayTracing)).toEqual([]);
  });

  it.each([
    ['GeForce RTX 3060', { manufacturer: 'NVIDIA', segment: 'desktop', vramGb: 12, hasRayTracing: true }],
    ['GeForce GTX 1660 Ti', { directXFeatureLevel: 12.1, hasRayTracing: false }],
    ['GeForce GTX 760', { directXVersion: 12, directXFeatureLevel: 11 }],
    ['GeForce 8800 GT', { directXVersion: 10, openGlVersion: 3.3, vulkanVersion: null, shaderModel: 4 }],
    ['Radeon RX 5700 XT', { vramGb: 8, hasRayTracing: false }],
    ['Radeon HD 5770', { manufacturer: 'AMD', directXVersion: 11, releaseYear: 2009 }],
    ['Steam Deck GPU', { segment: 'handheld', aliases: expect.arrayContaining(['Custom GPU 0405']) }],
    ['M2 Pro GPU', { manufacturer: 'Apple', directXVersion: 0, aliases: [] }],
  ])('records the facts of the %s', (name, expected) => {
    expect(getEntry(name)).toMatchObject(expected);
  });
});

describe('GPU scores', () => {
  it('keeps every score an integer from 1 to 1000', () => {
    const isInRange = (score: number) => Number.isInteger(score) && score >= 1 && score <= 1000;

    expect(entries.filter(({ perfScore }) => !isInRange(perfScore))).toEqual([]);
  });

  it('anchors the scale at 100 for the GeForce GTX 1060 6GB', () => {
    expect(getEntry('GeForce GTX 1060 6GB').perfScore).toBe(100);
  });

  it('scores the GeForce RTX 5090 about 1.3 times the GeForce RTX 4090', () => {
    expect(getEntry('GeForce RTX 5090').perfScore / getEntry('GeForce RTX 4090').perfScore).toBeCloseTo(
      1.3,
      1,
    );
  });

  it('never scores a variant below the same model with less memory', () => {
    const inversions = entries.filter((entry) =>
      getVariants(getBaseName(entry.name)).some(
        ({ vramGb, perfScore }) => Number(vramGb) < Number(entry.vramGb) && perfScore > entry.perfScore,
      ),
    );

    expect(inversions).toEqual([]);
  });

  it('scores a GeForce or Radeon laptop part below the fastest desktop variant of its model number', () => {
    const inversions = entries.filter(({ name, perfScore }) => {
      const baseName = getBaseName(name);
      if (!LAPTOP_SUFFIX_PATTERN.test(baseName)) return false;
      const desktopVariants = getVariants(baseName.replace(LAPTOP_SUFFIX_PATTERN, ''));
      return desktopVariants.length > 0 && desktopVariants.every((variant) => variant.perfScore <= perfScore);
    });

    expect(inversions).toEqual([]);
  });

  it.each([
    ['GeForce RTX 4090', 'GeForce RTX 5080'],
    ['GeForce RTX 5080', 'Radeon RX 7900 XTX'],
    ['Radeon RX 9070', 'GeForce RTX 5070'],
    ['Radeon RX 7800 XT', 'GeForce RTX 4070'],
    ['GeForce RTX 3070', 'GeForce RTX 4060 Ti 16GB'],
    ['GeForce RTX 3060 Ti', 'GeForce RTX 4060'],
    ['GeForce RTX 4070 Ti', 'GeForce RTX 4080 Laptop GPU'],
    ['Arc B580', 'GeForce RTX 4060'],
    ['GeForce GTX 1080 Ti', 'GeForce RTX 3060'],
    ['GeForce RTX 3060', 'Radeon RX 6600'],
    ['GeForce RTX 2060', 'GeForce RTX 3050'],
    ['GeForce GTX 1660', 'Radeon RX 6500 XT'],
    ['GeForce GTX 970', 'GeForce GTX 1650'],
    ['Radeon RX 570 4GB', 'GeForce GTX 1650'],
    ['GeForce GTX 1050 Ti', 'Radeon RX 560 4GB'],
    ['GeForce GTX 660', 'GeForce GTX 750 Ti'],
    ['GeForce GTX 750 Ti', 'GeForce GT 1030'],
    ['Radeon 780M', 'Steam Deck GPU'],
    ['Steam Deck GPU', 'Iris Xe Graphics'],
    ['Radeon Vega 8', 'UHD Graphics 630'],
    ['Radeon Vega 8', 'Radeon Graphics'],
    ['GeForce 8800 GT', 'GeForce GT 710'],
    ['HD Graphics 4000', 'HD Graphics'],
    ['GeForce 6600', 'GeForce FX 5200'],
  ])('scores the %s above the %s', (fasterName, slowerName) => {
    expect(getEntry(fasterName).perfScore).toBeGreaterThan(getEntry(slowerName).perfScore);
  });

  it.each([
    ['GeForce RTX 4080 SUPER', 'Radeon RX 7900 XTX'],
    ['GeForce RTX 5070 Ti', 'Radeon RX 9070 XT'],
    ['GeForce RTX 3080', 'Radeon RX 6800 XT'],
    ['GeForce RTX 3070', 'GeForce RTX 2080 Ti'],
    ['GeForce RTX 3060 Ti', 'Radeon RX 6700 XT'],
    ['GeForce RTX 4060', 'Radeon RX 7600'],
    ['GeForce RTX 3060', 'Arc A750'],
    ['GeForce GTX 1080 Ti', 'GeForce RTX 2070 SUPER'],
    ['GeForce RTX 2060', 'Radeon RX 5600 XT'],
    ['GeForce GTX 1060 6GB', 'Radeon RX 580 8GB'],
    ['GeForce GTX 970', 'Radeon R9 290'],
    ['GeForce GTX 960 2GB', 'Radeon R9 380 2GB'],
    ['GeForce GTX 660', 'Radeon HD 7850'],
    ['GeForce GTX 460', 'Radeon HD 6850'],
  ])('scores the %s within a factor of 1.1 of the %s', (firstName, secondName) => {
    const scores = [getEntry(firstName).perfScore, getEntry(secondName).perfScore];

    expect(Math.max(...scores) / Math.min(...scores)).toBeLessThan(1.1);
  });
});
