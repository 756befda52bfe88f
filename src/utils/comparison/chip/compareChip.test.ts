import { createComponent, createRam, createRig, createTier } from '@/tests/support/factories';

import { compareRig } from '../compareRig';

function getRow(type, partNames, line, ramGb = 16) {
  const parts = [partNames].flat().map((name) => createComponent(type, name));
  const rig = createRig({ components: [...parts, createRam(ramGb)] });
  return compareRig(rig, createTier({ [type]: line })).rows[0];
}

/** Returns "met", or the status with its reason code. */
function getResult(...args) {
  const { status, reason } = getRow(...args);
  return reason ? `${status}: ${reason.code}` : status;
}

describe('alternatives', () => {
  it.each([
    ['the listed part', 'GTX 1070', 'GTX 1070', 'met'],
    ['a slower part', 'RTX 3060', 'RTX 3060 Ti', 'not_met: lower_score'],
    ['the laptop version', 'RTX 4090 Laptop GPU', 'RTX 4090', 'not_met: lower_score'],
    ['the weakest of its manufacturer', 'GTX 970', 'RTX 2060 or GTX 950', 'met'],
    ['its own manufacturer only', 'GTX 1650', 'RX 550 or RTX 2060', 'not_met: lower_score'],
    ['above both other manufacturers', 'Arc B580', 'RX 550 or GTX 970', 'met'],
    ['between the other manufacturers', 'Arc A750', 'RX 550 or RTX 4080', 'unknown: between_alternatives'],
    ['below both other manufacturers', 'Arc A310', 'RX 6800 or RTX 4080', 'not_met: lower_score'],
    ['the weakest variant of a bare name', 'GTX 1060 3GB', 'GTX 1060', 'met'],
    ['a variant below the standard card of a bare name', 'RTX 3060 8GB', 'RTX 3060', 'met'],
  ])('compares %s', (_kind, part, line, expected) => {
    expect(getResult('gpu', part, line)).toBe(expected);
  });

  it.each([
    ['Core i5-8500', true],
    ['Core i5-8400', false],
    ['Core i9-14900K', false],
  ])('sets isCloseCall for a %s against a Core i5-8400 to %s', (part, expected) => {
    expect(getRow('cpu', part, 'Core i5-8400').isCloseCall).toBe(expected);
  });

  it('reports both sides by their catalog names', () => {
    expect(getRow('gpu', 'EVGA gtx970 SC', 'gtx970/rx590')).toMatchObject({
      required: 'gtx970/rx590',
      requiredNames: ['GeForce GTX 970', 'Radeon RX 590'],
      actual: 'GeForce GTX 970',
      ratio: 1,
    });
  });
});

describe('unrecognized models', () => {
  it.each([
    ['GTX 1650', 'RTX 9995 with 2 GB, DirectX 11', 'unknown: unrecognized_requirement'],
    ['GTX 1070', 'GTX 9995 or RX 590', 'unknown: unrecognized_requirement'],
    ['GTX 1070', 'GTX 9995 or GTX 1080', 'unknown: unrecognized_requirement'],
    ['GTX 1070', 'GTX 9995 or GTX 970', 'met'],
    ['RX 6600', 'GTX 9995 or RX 590', 'met'],
    ['RTX 4090', 'GTX 9995 or RX 590', 'met'],
    ['GT 710', 'GTX 9995 or RX 590', 'not_met: lower_score'],
  ])('compares a %s with "%s"', (part, line, expected) => {
    expect(getResult('gpu', part, line)).toBe(expected);
  });
});

describe('families', () => {
  it.each([
    ['gpu', 'GTX 950', 'GTX 900 series', 'met'],
    ['gpu', 'GTX 750', 'GTX 900 series', 'not_met: lower_score'],
    ['gpu', 'GeForce 210', 'GeForce 3 or GeForce 4', 'met'],
    ['cpu', 'Core i5-2400', 'Core i5', 'met'],
    ['cpu', 'Core i5-2400', 'Core i5 8th gen', 'not_met: lower_score'],
    ['cpu', 'Core i3-8100', 'Core i7', 'unknown: fewer_threads_than_family'],
    ['cpu', 'Core 2 Duo E6600', 'Core i7', 'not_met: lower_score'],
    ['cpu', 'Ryzen 5 3500', 'Ryzen 5', 'met'],
    ['cpu', 'Core 2 Duo E4300', 'Core 2 Duo 3.0 GHz', 'not_met: lower_score'],
    ['cpu', 'Atom N270', 'Pentium 4 1.5 GHz', 'met'],
  ])('compares the %s %s with "%s"', (type, part, line, expected) => {
    expect(getResult(type, part, line)).toBe(expected);
  });
});

describe('facts', () => {
  it.each([
    ['cpu', 'Core i5-8400', 'Quad core 3.5 GHz', 'met'],
    ['cpu', 'Core i3-6100', 'Quad core', 'not_met: too_few_cores'],
    ['cpu', 'Core i5-8400', '8 threads; Core i7-2600', 'not_met: too_few_threads'],
    ['cpu', 'Core i3-6100', 'Core i3 or AMD quad-core', 'met'],
    ['cpu', 'Athlon 3000G', 'Core i3 or AMD quad-core', 'not_met: too_few_cores'],
    ['cpu', 'Core i3-6100', 'Intel or AMD quad-core, such as a Core i5-750', 'not_met: too_few_cores'],
    ['cpu', 'Core i5-8400', '4.5 GHz', 'unknown: lower_clock'],
    ['cpu', 'Core i3-6100', 'Quad core 4.5 GHz', 'not_met: too_few_cores'],
    ['gpu', 'GTX 1060 3GB', 'GTX 1050 Ti; 4 GB VRAM', 'not_met: too_little_vram'],
    ['gpu', 'GTX 285', 'DirectX 11', 'not_met: directx_too_low'],
    ['gpu', 'GTX 285', 'GTX 285; DirectX 11', 'met'],
    ['gpu', 'GTX 780', 'DirectX 12', 'met'],
    ['gpu', 'GTX 780', 'DirectX 12 (feature level 12_0)', 'not_met: directx_too_low'],
    ['gpu', 'GTX 1080', 'DirectX 12 Ultimate', 'not_met: directx_too_low'],
    ['gpu', 'GTX 285', 'OpenGL 4.5', 'not_met: opengl_too_low'],
    ['gpu', 'GTX 285', 'Shader Model 5', 'not_met: shader_model_too_low'],
    ['gpu', 'GTX 285', 'Vulkan support', 'not_met: no_vulkan'],
    ['gpu', 'GTX 1080 Ti', 'RTX 3050; ray tracing required', 'not_met: no_ray_tracing'],
    ['gpu', 'Radeon 780M', 'Dedicated card', 'not_met: not_dedicated'],
    ['gpu', 'Radeon 780M', 'DirectX 11, integrated GPUs may not work', 'unknown: not_dedicated'],
    ['gpu', 'Radeon 780M', 'Radeon HD 5770, no integrated graphics', 'unknown: not_dedicated'],
    ['gpu', 'GeForce 210', 'Integrated graphics', 'met'],
    ['gpu', 'RTX 4090', 'A decent card', 'unknown: unrecognized_requirement'],
  ])('compares the %s %s with "%s"', (type, part, line, expected) => {
    expect(getResult(type, part, line)).toBe(expected);
  });

  it('gives the numbers and ratio of the deciding fact', () => {
    expect(getRow('gpu', 'GTX 1060 3GB', '6 GB VRAM')).toMatchObject({
      reason: { code: 'too_little_vram', required: 6, actual: 3 },
      ratio: 0.5,
    });
  });
});

describe('video memory', () => {
  it.each([
    ['RTX 3070', 'RTX 3060 12GB', 'met'],
    ['RTX 3070', 'RTX 3060 12GB or RX 6700 XT 12GB', 'unknown: less_vram_than_alternatives'],
    ['RTX 3070', 'RTX 3060 12GB or RX 6600 8GB', 'met'],
    ['GTX 1650', 'RTX 3060 12GB or RX 6700 XT 12GB', 'not_met: lower_score'],
  ])('compares a %s with the sized alternatives "%s"', (part, line, expected) => {
    expect(getResult('gpu', part, line)).toBe(expected);
  });

  it.each([
    ['UHD Graphics 620', 4, '1 GB VRAM', 'met'],
    ['UHD Graphics 620', 32, '2 GB VRAM', 'unknown: shared_memory'],
    ['UHD Graphics 620', 8, 'Intel HD 520; 2 GB VRAM', 'unknown: shared_memory'],
    ['Radeon 780M', 16, '4 GB VRAM', 'met'],
    ['Radeon 780M', 8, '4 GB VRAM', 'unknown: shared_memory'],
  ])('compares a %s sharing %i GB of RAM with "%s"', (part, ramGb, line, expected) => {
    expect(getResult('gpu', part, line, ramGb)).toBe(expected);
  });
});

describe('the parts of the rig', () => {
  it.each([
    [[], 'unknown: missing_part'],
    [['The spare card'], 'unknown: unrecognized_part'],
    [['UHD Graphics 630', 'RTX 3070'], 'met'],
    [['UHD Graphics 630', 'The spare card'], 'unknown: unrecognized_part'],
    [['RTX 3070', 'The spare card'], 'met'],
  ])('compares %j with a GTX 970', (parts, expected) => {
    expect(getResult('gpu', parts, 'GTX 970')).toBe(expected);
  });

  it('asks which variant the part is when their statuses differ', () => {
    expect(getRow('gpu', 'RX 580', '6 GB VRAM').reason).toEqual({
      code: 'ambiguous_variant',
      variantNames: ['Radeon RX 580 4GB', 'Radeon RX 580 8GB'],
    });
  });

  it.each([
    ['4 GB VRAM', 'met'],
    ['12 GB VRAM', 'not_met: too_little_vram'],
  ])('decides "%s" when all variants agree', (line, expected) => {
    expect(getResult('gpu', 'RX 580', line)).toBe(expected);
  });

  it.each([
    ['AMD Radeon(TM) Graphics', 'GT 1030'],
    ['Intel(R) Graphics', 'GT 1030'],
    ['Intel(R) UHD Graphics', 'HD Graphics 520'],
    ['Intel(R) HD Graphics Family', 'HD Graphics 4000'],
  ])('treats the driver name "%s" as several possible GPUs', (part, line) => {
    expect(getResult('gpu', part, line)).toBe('unknown: ambiguous_variant');
  });

  it('shows a driver name with its manufacturer', () => {
    expect(getRow('gpu', 'Intel(R) Graphics', 'GT 1030').actual).toBe('Intel Graphics');
  });
});

describe('excluded parts', () => {
  it.each([
    ['HD Graphics 4000', 'unknown: unrecognized_requirement'],
    ['HD Graphics 2500', 'unknown: unrecognized_requirement'],
    ['Iris Xe Graphics', 'met'],
    ['GeForce GT 610', 'met'],
  ])('compares a %s with a line that rules out the HD Graphics 4000', (part, expected) => {
    expect(getResult('gpu', part, 'DirectX 11 (Intel HD 4000 not supported)')).toBe(expected);
  });
});

describe('AVX', () => {
  it.each([
    ['Core 2 Quad Q9650', 'Quad core with AVX2'],
    ['Core i7-3770K', 'Quad core with AVX2'],
    ['Pentium G4560', 'Dual core, AVX support'],
    ['Apple M2', 'Quad core with AVX'],
    ['Core i5-760', 'Core i5 with AVX'],
    ['Core i5-12400', 'Quad core with AVX-512'],
    ['Core i7-3770K', 'Core i3-4130, AVX2 required'],
  ])('leaves a %s unknown against "%s"', (part, line) => {
    expect(getResult('cpu', part, line)).toBe('unknown: unrecognized_requirement');
  });

  it.each([
    ['Core i5-4460', 'Quad core with AVX2'],
    ['Ryzen 5 5600X', 'AVX2 quad core'],
    ['FX-8350', 'Quad core with AVX'],
    ['Core 2 Quad Q9650', 'Quad core (AVX2 recommended)'],
    ['Core i5-2500K', 'Core i5-2500K with AVX2'],
  ])('lets a %s meet "%s"', (part, line) => {
    expect(getResult('cpu', part, line)).toBe('met');
  });
});

describe('requirements that the catalog cannot check', () => {
  it.each([
    'PassMark 5000',
    'High-end card',
    'VR Ready card',
    'Mesh shader support',
    'Mid-range card',
    'Gaming GPU',
    '4 TFLOPS',
    'CUDA support',
  ])('does not let a met DirectX version decide "%s"', (requirement) => {
    expect(getResult('gpu', 'GT 710', `${requirement}; DirectX 11`)).toBe(
      'unknown: unrecognized_requirement',
    );
  });

  it('lets a listed model decide', () => {
    expect(getResult('gpu', 'GTX 1070', 'High-end card such as a GTX 970')).toBe('met');
  });
});
