import { identifyChip } from '@/src/utils/catalog/match/identifyChip';

import { buildComponents } from './buildComponents';

const getGpuName = (cpuName: string, name: string, vramGb?: number) =>
  buildComponents([
    { type: 'cpu', name: cpuName },
    { type: 'gpu', name, vramGb },
  ])[1]?.name;

describe('a reported GPU', () => {
  it.each([
    ['Core i7-9750H', 'NVIDIA GeForce RTX 2060', 'GeForce RTX 2060 Mobile'],
    ['Ryzen 7 5800H', 'RTX 3070', 'GeForce RTX 3070 Laptop GPU'],
    ['Core i7-8750H', 'NVIDIA GeForce GTX 1070 with Max-Q Design', 'GeForce GTX 1070 Max-Q'],
    ['Core i7-8700', 'NVIDIA GeForce GTX 1070', 'GeForce GTX 1070'],
    ['Core i7-1165G7', 'NVIDIA GeForce RTX 3090', 'GeForce RTX 3090'],
  ])('beside a %s, %s is the %s', (cpuName, gpuName, expected) => {
    expect(getGpuName(cpuName, gpuName)).toBe(expected);
  });

  it.each([
    [5.9, 'GeForce GTX 1060 6GB'],
    [2.9, 'GeForce GTX 1060 3GB'],
    [1, 'GeForce GTX 1060'],
    [undefined, 'GeForce GTX 1060'],
  ])('with %s GB of VRAM is the %s', (vramGb, expected) => {
    expect(getGpuName('Core i5-8400', 'NVIDIA GeForce GTX 1060', vramGb)).toBe(expected);
  });

  it.each([
    ['Ryzen 5 7600', 'AMD ATI 0c:00.0 Raphael', 'Radeon Graphics'],
    ['Ryzen 7 7840HS', 'AMD Phoenix1', 'Radeon 780M'],
    ['Ryzen 5 6600H', 'AMD Rembrandt [Radeon 680M]', 'Radeon 660M'],
    [
      'Ryzen 5 3500U',
      'AMD Picasso/Raven 2 [Radeon Vega Series / Radeon Vega Mobile Series]',
      'Radeon Vega 8',
    ],
    ['Core i5-3320M', 'Intel 3rd Gen Core processor Graphics Controller', 'HD Graphics 4000'],
    ['Ryzen 7 5800X', 'Gainward Phoenix RTX 3070', 'GeForce RTX 3070'],
  ])('beside a %s, the codename in %s means %s', (cpuName, gpuName, expected) => {
    expect(getGpuName(cpuName, gpuName)).toBe(expected);
  });

  it('is a smaller variant than the standard card when its VRAM says so', () => {
    expect(getGpuName('Core i5-8400', 'NVIDIA GeForce RTX 3050', 5.86)).toBe('GeForce RTX 3050 6GB');
  });

  it.each([
    ['GeForce GT 710', 0.96, 'GeForce GT 710 1GB'],
    ['GeForce GT 730', 3.9, 'GeForce GT 730 4GB'],
    ['GeForce GTX 750 Ti', 1, 'GeForce GTX 750 Ti 1GB'],
    ['GeForce GT 710 1GB', undefined, 'GeForce GT 710 1GB'],
    ['GeForce GT 710', 0.48, 'GeForce GT 710 512MB'],
    ['Radeon HD 5450', 0.5, 'Radeon HD 5450 512MB'],
  ])('named %s with %s GB of VRAM keeps its size as %s', (gpuName, vramGb, expected) => {
    expect(getGpuName('Core i5-8400', gpuName, vramGb)).toBe(expected);
  });

  it.each([0.5, 1, 4])('is identified with its reported %d GB', (vramGb) => {
    expect(identifyChip('gpu', getGpuName('Core i5-8400', 'GeForce GT 710', vramGb))).toMatchObject([
      { vramGb },
    ]);
  });

  it.each([
    ['the standard size', 'GeForce GT 710', 1.95],
    ['a size that its memory bus cannot have', 'GeForce GTX 970', 3],
    ['a size that a recent card never had', 'GeForce RTX 3070', 4],
    ['reserved system memory', 'UHD Graphics 630', 0.125],
  ])('keeps its bare name with %s', (_kind, gpuName, vramGb) => {
    expect(getGpuName('Core i5-8400', gpuName, vramGb)).toBe(gpuName);
  });

  it('stays a list when the report names several candidates', () => {
    expect(getGpuName('Core i5-8400', 'AMD ATI Radeon RX 5600 XT / 5700/5700 XT')).toBe(
      'Radeon RX 5600 XT / 5700/5700 XT',
    );
  });

  it.each([
    'Microsoft Basic Render Driver',
    'Intel Example IDDCX Adapter [Discrete]',
    'VMware SVGA II Adapter',
  ])('is dropped when it is %s', (gpuName) => {
    expect(getGpuName('Core i5-8400', gpuName)).toBeUndefined();
  });
});
