import { createI18n } from '@/src/data/locales/createI18n';
import { createProfile } from '@/tests/support/factories';

import { formatFact, summarizeProfile } from './formatRequirement';

const { t } = createI18n('en');

it.each([
  [{ kind: 'cores', value: 1 }, '1 core'],
  [{ kind: 'threads', value: 8 }, '8 threads'],
  [{ kind: 'clockGhz', value: 2.5 }, '2.5 GHz'],
  [{ kind: 'vramGb', value: 0.5 }, '0.5 GB VRAM'],
  [{ kind: 'directX', value: 12 }, 'DirectX 12'],
  [{ kind: 'openGl', value: 3.3 }, 'OpenGL 3.3'],
  [{ kind: 'shaderModel', value: 5 }, 'Shader Model 5'],
  [{ kind: 'rayTracing' }, 'Ray tracing'],
  [{ kind: 'vulkan' }, 'Vulkan'],
  [{ kind: 'dedicated' }, 'Dedicated card'],
] as const)('formats the fact %j as "%s"', (fact, expected) => {
  expect(formatFact(fact, t)).toBe(expected);
});

describe('summarizeProfile', () => {
  it('names the first CPU, the first GPU and the RAM of the minimum', () => {
    const profile = createProfile({
      minCpu: 'Intel Core i5-8400 or AMD Ryzen 5 2600',
      minGpu: 'NVIDIA GeForce GTX 1070 / RX 5700',
      minRamGb: 12,
      minStorageGb: 60,
      recommendedRamGb: 16,
    });

    expect(summarizeProfile(profile, t)).toBe('Core i5-8400 · GTX 1070 · 12 GB');
  });

  it.each([
    ['the first fact of a line without a model', { minCpu: 'Any quad core processor' }, '4 cores'],
    ['an unrecognized line as entered', { minGpu: 'Frobnitz Turbo' }, 'Frobnitz Turbo'],
    ['storage when nothing else is required', { minStorageGb: 60 }, 'Needs 60 GB free'],
    ['the recommended tier when there is no minimum', { recommendedRamGb: 16 }, '16 GB'],
    ['that there are no requirements', {}, 'No requirements entered'],
  ])('shows %s', (_description, fields, expected) => {
    expect(summarizeProfile(createProfile(fields), t)).toBe(expected);
  });
});
