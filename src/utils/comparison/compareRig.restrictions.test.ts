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
    ['GTX 950M', 'GTX 1060, laptop GPUs not supported', 'not_met'],
  ])('compares the %s with "%s" as %s', (partName, line, expected) => {
    expect(getStatus('gpu', partName, line)).toBe(expected);
  });
});

describe('a count after its label or in words', () => {
  it.each([
    ['3 GHz, Cores: 6', 'not_met'],
    ['3 GHz; Core count: 6', 'not_met'],
    ['Cores/Threads: 6/12', 'not_met'],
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
