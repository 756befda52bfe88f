import { createComponent, createRig, createTier } from '@/tests/support/factories';

import { compareRig } from './compareRig';

function getStatus(type, partName, line) {
  const rig = createRig({ components: [createComponent(type, partName)] });
  return compareRig(rig, createTier({ [type]: line })).rows[0].status;
}

describe('a series number of two eras', () => {
  it.each([
    ['GTX 1050', 'GeForce 5000 series', 'unknown'],
    ['RX 560', 'Radeon 9000 series', 'unknown'],
    ['RX 560', 'GeForce 5000 series or Radeon 7000 series', 'unknown'],
    ['GTX 1050', 'NVIDIA 5000 series or RX 7600', 'not_met'],
    ['GTX 1050', 'GeForce 5000 series or Radeon 9600', 'met'],
    ['GTX 1050', 'GeForce 5000 series, 128 MB', 'met'],
    ['RX 560', 'Radeon 6000 series', 'unknown'],
    ['GTX 1050', 'AMD Radeon 7000 series', 'unknown'],
    ['RX 560', 'Radeon 5000 or newer', 'unknown'],
    ['RX 560', 'Radeon 6800 series', 'unknown'],
    ['RX 7800 XT', 'Radeon 6000 series', 'met'],
    ['RTX 4080', 'Radeon 7000 series', 'met'],
    ['RTX 4080', 'GeForce 5000 series', 'met'],
    ['Radeon HD 4350', 'Radeon 7000 series', 'not_met'],
    ['RX 560', 'Radeon 7000 series, 1 GB', 'met'],
    ['RX 560', 'Radeon HD 7000 series', 'met'],
    ['GTX 1050', 'GeForce FX 5000 series', 'met'],
  ])('compares the %s with "%s" as %s', (partName, line, expected) => {
    expect(getStatus('gpu', partName, line)).toBe(expected);
  });
});

describe.each([
  'GTX 1060 (NVIDIA only)',
  'GTX 1060, nur NVIDIA',
  '4 GB VRAM; only NVIDIA cards are supported',
  'Requires an NVIDIA GPU, 4 GB VRAM',
  'GTX 1060. AMD and Intel GPUs are not supported',
  'GTX 1060, AMD and Intel not supported',
  'GTX 1060. AMD Radeon graphics cards are not supported',
  'GTX 1060 (no AMD cards)',
])('the manufacturer restriction "%s"', (line) => {
  it('leaves an AMD card unknown', () => {
    expect(getStatus('gpu', 'RX 6800', line)).toBe('unknown');
  });

  it('accepts an NVIDIA card', () => {
    expect(getStatus('gpu', 'RTX 3060', line)).toBe('met');
  });
});

describe('a line that restricts no manufacturer', () => {
  it.each([
    'Requires NVIDIA GeForce GTX 970',
    'GTX 970 or RX 570 (PhysX: NVIDIA only)',
    'NVIDIA or AMD card required, 2 GB',
  ])('accepts an AMD card for "%s"', (line) => {
    expect(getStatus('gpu', 'RX 6800', line)).toBe('met');
  });
});

describe('a line that rules out laptops', () => {
  it.each([
    ['RTX 4060 Laptop GPU', 'GTX 1060, laptop GPUs not supported', 'unknown'],
    ['RTX 4060 Laptop GPU', 'GTX 1060 (desktop only)', 'unknown'],
    ['RTX 4060', 'GTX 1060, laptop GPUs not supported', 'met'],
    ['RTX A2000 8GB Laptop GPU', 'GTX 960, laptop GPUs not supported', 'unknown'],
    ['GTX 950M', 'GTX 1060, laptop GPUs not supported', 'not_met'],
  ])('compares the %s with "%s" as %s', (partName, line, expected) => {
    expect(getStatus('gpu', partName, line)).toBe(expected);
  });
});

describe.each(['NVIDIA RTX A2000', 'Quadro P2000', 'Quadro P600'])('the workstation GPU "%s"', (gpuName) => {
  it.each([
    ['Core i7-8750H', 'unknown'],
    ['Xeon E-2176M', 'unknown'],
    ['Core i7-8700', 'met'],
  ])('beside a %s is %s when laptops are ruled out', (cpuName, expected) => {
    const rig = createRig({ components: [createComponent('cpu', cpuName), createComponent('gpu', gpuName)] });
    const tier = createTier({ gpu: 'GT 730, laptop GPUs not supported' });

    expect(compareRig(rig, tier).rows[0].status).toBe(expected);
  });
});

describe('a count of performance cores', () => {
  it.each([
    ['i5-1235U', '6 P-cores', 'not_met'],
    ['i5-1235U', 'six performance cores', 'not_met'],
    ['i5-1235U', 'P-cores: 6', 'not_met'],
    ['i5-1235U', '6 P-cores + 4 E-cores', 'not_met'],
    ['i5-1235U', '6P+4E cores', 'not_met'],
    ['i5-1235U', '6 cores', 'met'],
    ['i5-12600K', '6 P-cores', 'met'],
    ['Ryzen 5 5600', '6 P-cores', 'met'],
  ])('compares the %s with "%s" as %s', (partName, line, expected) => {
    expect(getStatus('cpu', partName, line)).toBe(expected);
  });
});

describe('a count after its label or in words', () => {
  it.each([
    ['3 GHz, Cores: 6', 'not_met'],
    ['3 GHz; Core count: 6', 'not_met'],
    ['Cores/Threads: 6/12', 'not_met'],
    ['Cores/Threads: 4/12', 'not_met'],
    ['Cores / Threads 4 / 12', 'not_met'],
    ['4/12 cores/threads', 'not_met'],
    ['Cores/Threads: 4/8', 'met'],
    ['Threads/Cores: 8/4', 'met'],
    ['Cores: 4 Threads: 12', 'not_met'],
    ['Cores: 4 Threads: 8', 'met'],
    ['3 GHz twelve-core', 'not_met'],
    ['3 GHz twenty-four core', 'not_met'],
    ['3 GHz Zwölfkernprozessor', 'not_met'],
  ])('compares four cores and eight threads with "%s" as %s', (line, expected) => {
    expect(getStatus('cpu', 'i3-12100', line)).toBe(expected);
  });
});

describe('other conditions of a GPU line', () => {
  it.each(['PS5 equivalent', 'PS4 Pro class; DirectX 11', 'Xbox Series X equivalent; DirectX 11'])(
    'cannot check the console in "%s"',
    (line) => {
      expect(getStatus('gpu', 'GT 710', line)).toBe('unknown');
    },
  );

  it.each(['PS 3.0', 'PS4.0 support'])('reads "%s" as a pixel shader version', (line) => {
    expect(getStatus('gpu', 'GT 710', line)).toBe('met');
  });

  it.each(['GTX 650 Dedicated Memory: 4 GB', 'DirectX 11, Dedicated Memory: 4096'])(
    'requires the VRAM of "%s"',
    (line) => {
      expect(getStatus('gpu', 'GTX 1050 2GB', line)).toBe('not_met');
    },
  );

  it.each(['DirectX 9.0c (June 2010), 256 MB', '256 MB, drivers from 2012'])(
    'does not apply the software date in "%s" to the card',
    (line) => {
      expect(getStatus('gpu', '8800 GT', line)).toBe('met');
    },
  );
});
