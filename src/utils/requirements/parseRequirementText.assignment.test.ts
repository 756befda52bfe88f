import { parseRequirementText } from './parseRequirementText';

const parseMinimum = (lines) => parseRequirementText(`Minimum:\n${lines}`).minimum;

describe('parseRequirementText tier assignment', () => {
  const MINIMUM_BLOCK = 'Minimum\nCPU: Core i3\nRAM: 8 GB';
  const RECOMMENDED_BLOCK = 'Recommended\nCPU: Core i7\nRAM: 16 GB';

  it.each([
    ['a tier with an unknown title', [MINIMUM_BLOCK, 'Medium\nCPU: Core i5\nRAM: 12 GB', RECOMMENDED_BLOCK]],
    ['page text', ['Requires Windows 10', RECOMMENDED_BLOCK, MINIMUM_BLOCK]],
    ['a higher tier', ['Ultra Quality Presets\nCPU: Core i9\nRAM: 32 GB', RECOMMENDED_BLOCK, MINIMUM_BLOCK]],
  ])('reads the recommended tier after %s', (_name, blocks) => {
    const { minimum, recommended } = parseRequirementText(blocks.join('\n'));

    expect([minimum.cpu, recommended.cpu]).toEqual(['Core i3', 'Core i7']);
  });

  it.each([
    'GTX 970 (RTX 2070 recommended)',
    'GTX 970 minimum, RTX 2070 recommended.',
    'GTX 970 (Minimum), RTX 2070 (Recommended)',
    'GTX 970 (minimal) / RTX 2070 (empfohlen)',
  ])('splits "%s" between the tiers', (line) => {
    const { minimum, recommended } = parseRequirementText(`Graphics: ${line}\nMemory: 8 GB`);

    expect([minimum.gpu, recommended.gpu]).toEqual(['GTX 970', 'RTX 2070']);
  });

  it('keeps a line whole when the recommended tier has its own', () => {
    const line = 'GTX 970 (GTX 1070 recommended)';

    expect(parseMinimum(`GPU: ${line}\nRecommended:\nGPU: RTX 2070`).gpu).toBe(line);
  });
});

describe('parseRequirementText field assignment', () => {
  it.each([
    ['GPU\nGTX 1060\nor\nRX 580', 'GTX 1060 or RX 580'],
    ['Grafik\nGTX 1060\noder\nRX 580', 'GTX 1060 oder RX 580'],
    ['GPU: GTX 1060\n6GB', 'GTX 1060 6GB'],
    ['GPU: GeForce RTX\n3060 Ti', 'GeForce RTX 3060 Ti'],
  ])('joins the lines of %j', (lines, expected) => {
    expect(parseMinimum(lines).gpu).toBe(expected);
  });

  it.each([
    ['Графічний процесор: RTX 2060', { cpu: null, gpu: 'RTX 2060' }],
    ['Systémová paměť: 8 GB\nÚložný prostor: 50 GB', { ramGb: 8, storageGb: 50 }],
    ['メモリ: 4 GB\nグラフィックメモリ: 6 GB', { ramGb: 4, gpu: '6 GB VRAM' }],
    ['【CPU】Core i5\n【ストレージ】50GB', { cpu: 'Core i5', storageGb: 50 }],
    ['Speicher: 60 GB\nArbeitsspeicher: 8 GB', { ramGb: 8, storageGb: 60 }],
  ])('reads the labels of %j', (lines, expected) => {
    expect(parseMinimum(lines)).toMatchObject(expected);
  });

  it.each([
    ['8 GB x 2', 16],
    ['8 GB x64', 8],
  ])('reads the memory "%s" as %d GB', (value, expected) => {
    expect(parseMinimum(`Memory: ${value}`).ramGb).toBe(expected);
  });

  it.each([
    ['DirectX 12 API, Hardware Feature Level 12', 'DirectX 12_0'],
    ['Version 12_1', 'DirectX 12_1'],
    ['DirectX 12 API, Hardware Feature Level 11', 'DirectX 12'],
  ])('reads the DirectX line "%s" as %s', (value, expected) => {
    expect(parseMinimum(`DirectX: ${value}`).gpu).toBe(expected);
  });

  it('leaves a field empty that is "Not specified"', () => {
    expect(parseMinimum('Processor\tNot specified\nMemory\t8 GB').cpu).toBeNull();
  });

  it.each(['TPM 2.0 and Secure Boot', 'Needs AVX2', 'Controller required', 'Internet connection required'])(
    'keeps the unlabelled line "%s" as a note',
    (line) => {
      expect(parseRequirementText(`Minimum:\nMemory: 8 GB\n${line}`).notes).toBe(line);
    },
  );
});
