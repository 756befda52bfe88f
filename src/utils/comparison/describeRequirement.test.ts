import { describeRequirement } from './describeRequirement';

const getFacts = (type, text) =>
  Object.fromEntries(describeRequirement(type, text).facts.map(({ kind, value }) => [kind, value ?? true]));

describe('names', () => {
  it.each([
    ['gpu', 'GTX 1060 or RX 580 8GB', ['GeForce GTX 1060', 'Radeon RX 580 8GB']],
    ['gpu', 'GTX 1060 / RX 590, 6 GB VRAM', ['GeForce GTX 1060 6GB', 'Radeon RX 590']],
    ['gpu', 'GTX 700/RX 500 series', ['GeForce GTX 7xx', 'Radeon RX 5xx']],
    ['gpu', 'RTX 30 series or Radeon HD 77xx', ['GeForce RTX 30xx', 'Radeon HD 77xx']],
    ['gpu', 'GeForce 400 series', ['GeForce 4xx']],
    ['gpu', 'GeForce 8800', ['GeForce 88xx']],
    ['gpu', 'Intel HD Graphics or better', ['HD Graphics']],
    ['cpu', 'Intel i5 / AMD Phenom II X4', ['Core i5', 'Phenom II X4']],
    ['cpu', 'Core i5/i7 8th gen', ['Core i5-8xxx', 'Core i7-8xxx']],
    ['cpu', 'Haswell i5 or Zen 2', ['Core i5-4xxx', 'Ryzen 3 3xxx']],
    ['cpu', 'Core i5 (i5-4460 or better)', ['Core i5-4460']],
    ['gpu', 'RTX 3070 (RTX card required)', ['GeForce RTX 3070']],
    ['cpu', 'Core i7-8700 or AMD Ryzen equivalent', ['Core i7-8700']],
    ['gpu', 'GTX 970 or equivalent Radeon graphics', ['GeForce GTX 970']],
    ['cpu', 'Core i7-8700 or Ryzen 7 equivalent', ['Core i7-8700', 'Ryzen 7']],
    ['cpu', 'Core i5-4xxx', ['Core i5-4xxx']],
    ['cpu', 'Pentium III 800', ['Pentium III']],
    ['cpu', 'Ryzen AI / Snapdragon X Elite / Xeon E5', ['Ryzen AI', 'Snapdragon X Elite', 'Xeon E5']],
    ['cpu', 'Core i7-9700K (Pentium and Celeron are not supported)', ['Core i7-9700K']],
    ['cpu', '6th generation (or later) Intel Core i5', ['Core i5-6xxx']],
    ['gpu', 'GTX 970, avoid the GT 1030', ['GeForce GTX 970']],
    ['gpu', 'NVIDIA Pascal or AMD RDNA 2', ['Pascal', 'RDNA 2']],
    ['gpu', 'RTX 20 series (Turing)', ['GeForce RTX 20xx']],
    ['gpu', 'GTX 970 or Radeon graphics', ['GeForce GTX 970']],
    ['gpu', 'GeForce GTX/RTX 2070', ['GeForce RTX 2070']],
  ])('reads the %s line "%s"', (type, text, expected) => {
    expect(describeRequirement(type, text).names).toEqual(expected);
  });

  it.each([
    ['GTX 650 / Radeon 7700', 'Radeon HD 77xx'],
    ['RTX 2080 / Radeon 6800', 'Radeon RX 6800'],
    ['RTX 3070 or AMD 6000 series', 'Radeon RX 6xxx'],
    ['GTX 1070 / 6600', 'Radeon RX 6600'],
    ['GeForce2 MX 400 or Radeon 7000', 'Radeon 7000'],
  ])('reads the reused number of "%s" in the era of the other part', (text, expected) => {
    expect(describeRequirement('gpu', text).names[1]).toBe(expected);
  });

  it('reads a Radeon series without another part as HD cards', () => {
    expect(describeRequirement('gpu', 'Radeon 6600M and 6700M Series').names[0]).toMatch(/^Radeon HD 66/);
  });

  it.each([
    '10th',
    'tenth generation',
    'de 10.ª generación',
    'de 10ème génération',
    '10-го покоління',
    '10:e generationen',
  ])('reads the generation in "Core i5 %s"', (generation) => {
    expect(describeRequirement('cpu', `Core i5 ${generation}`).names).toEqual(['Core i5-10xxx']);
  });

  it.each([
    ['Core 2 Duo 3.0 GHz', true],
    ['Core i5-8400 or Ryzen 5', true],
    ['Core i5-8400', false],
    ['Quad core', false],
  ])('sets hasFamily for "%s" to %s', (text, expected) => {
    expect(describeRequirement('cpu', text).hasFamily).toBe(expected);
  });

  it('flags a model that is not in the catalog', () => {
    expect(describeRequirement('gpu', 'RTX 9995 or RX 590')).toMatchObject({
      names: ['Radeon RX 590'],
      hasUnrecognizedModel: true,
    });
  });
});

describe('CPU facts', () => {
  it.each([
    ['Quad-core 2,5 GHz', { cores: 4, clockGhz: 2.5 }],
    ['Dual core 2.4', { cores: 2, clockGhz: 2.4 }],
    ['1500 MHz', { clockGhz: 1.5 }],
    ['2.0-3.0 GHz', { clockGhz: 2 }],
    ['4 x 3.2 GHz', { cores: 4, clockGhz: 3.2 }],
    ['2C; 2.8 GHz', { cores: 2, clockGhz: 2.8 }],
    ['4 hardware CPU threads', { threads: 4 }],
    ['four plus cores', { cores: 4 }],
    ['6C/12T', { cores: 6, threads: 12 }],
    ['3 GHz single core or 2 GHz dual core', { cores: 1, clockGhz: 2 }],
    ['2 GHz (quad core recommended)', { clockGhz: 2 }],
    ['4 cores / 8 threads | Core i7-4770', { cores: 4, threads: 8 }],
    ['Core i5-8400 or Ryzen 5 2600, 6 cores', { cores: 6 }],
    ['Intel Core i5 quad-core', { cores: 4 }],
    ['FX-8350 Eight-Core 4.0 GHz or Core i5-4460', {}],
    ['Core i3-4130 (2 cores) or FX-6300 (6 cores)', {}],
    ['Quad core; Core i3-4130 or FX-4300', { cores: 2 }],
  ])('reads "%s"', (text, expected) => {
    expect(getFacts('cpu', text)).toEqual(expected);
  });

  it.each([
    'Vierkernprozessor, 3 GHz',
    'Processeur quatre cœurs 3 GHz',
    'Procesador de 4 núcleos a 3 GHz',
    'Czterordzeniowy 3 GHz',
    'Čtyřjádrový 3 GHz',
    'Fyrkärnig 3 GHz',
    '4 kerner, 3 GHz',
    'Vier kernen, 3 GHz',
    'Dört çekirdekli 3 GHz',
    'Четириядрен 3 ГГц',
    'Чотириядерний 3 ГГц',
    'クアッドコアプロセッサ 3GHz以上',
  ])('reads cores and clock in "%s"', (text) => {
    expect(getFacts('cpu', text)).toEqual({ cores: 4, clockGhz: 3 });
  });
});

describe('GPU facts', () => {
  it.each([
    ['512 MB', 0.5],
    ['1,024 MB', 1],
    ['2 Go de mémoire', 2],
    ['2 ГБ відеопам’яті', 2],
    ['GTX 970 or RX 590; 4 GB VRAM', 4],
    ['GTX 970 or RX 590 with 4GB', 4],
    ['4GB GTX 970 / RX 590', 4],
    ['GTX 970 (at least 4 GB)', 4],
    ['GTX 970 (min. 4 GB) / RX 590 (min. 4 GB)', 4],
    ['No less than 4 GB', 4],
    ['Non-integrated card with 4 GB', 4],
    ['GeForce 7600256 MB', undefined],
    ['GTX 970 4GB or RX 590 8GB', undefined],
    ['RTX 3060 (VRAM 12GB)', undefined],
    ['GTX 970 or RX 590 8GB VRAM', undefined],
    ['GTX 1060 3GB/6GB', undefined],
    ['RX 580 4/8GB', undefined],
  ])('reads the whole-line size of "%s" as %s', (text, expected) => {
    expect(getFacts('gpu', text).vramGb).toBe(expected);
  });

  it.each([
    ['DirectX® 9.0c, Shader Model 3.0', { directX: 9, shaderModel: 3 }],
    ['Direct X11 or DX12', { directX: 11 }],
    ['DX11 with feature level 10_0', { directX: 10 }],
    ['DirectX 12 Ultimate', { directX: 12.2 }],
    ['Open GL 3.3', { openGl: 3.3 }],
    ['DirectX 10/OpenGL 4.1', { directX: 10 }],
    ['Vulkan 1.2', { vulkan: true }],
    ['DirectX 11 or Vulkan', { directX: 11 }],
    ['Discrete GPU', { dedicated: true }],
    ['1 GB dedicated video memory', { vramGb: 1 }],
    ['GTX 970, integrated graphics not supported', { dedicated: true }],
    ['No dedicated card required', {}],
    ['GPU with support for ray tracing', { rayTracing: true }],
    ['RTX 2060; ray tracing required', { rayTracing: true }],
    ['RTX 2060, ray tracing optional', {}],
    ['RTX 2060 (ray tracing off)', {}],
    ['GTX 970 or RTX 2060 for ray tracing', {}],
    ['GTX 970 / RTX 2060 (RT only)', {}],
  ])('reads "%s"', (text, expected) => {
    expect(getFacts('gpu', text)).toEqual(expected);
  });
});

describe('acceptsAnyPart', () => {
  it.each([
    ['gpu', 'Integrated graphics', true],
    ['gpu', '1280x720 display', true],
    ['cpu', 'x64 with SSE2', true],
    ['cpu', 'Intel or AMD processor', true],
    ['cpu', 'x64 with AVX2', false],
    ['gpu', '1024 x 768 resolution', true],
    ['gpu', 'Any modern card', false],
    ['gpu', 'Any card that runs 1440p at 60 fps', false],
    ['gpu', 'Anything from 2018', false],
    ['gpu', 'Any card with 2 GB', false],
    ['cpu', 'Something quick', false],
  ])('for the %s line "%s" is %s', (type, text, expected) => {
    expect(describeRequirement(type, text).acceptsAnyPart).toBe(expected);
  });
});
