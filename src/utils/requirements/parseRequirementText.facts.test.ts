import { parseRequirementText } from './parseRequirementText';

describe('parseRequirementText facts on lines of their own', () => {
  it.each([
    ['Processor: 3 GHz\nCores: 6\nThreads: 12', '3 GHz; Cores: 6; Threads: 12'],
    ['Processor: 3 GHz\nCores / Threads: 6 / 12', '3 GHz; Cores / Threads: 6 / 12'],
    ['Processor: 3 GHz\nP-cores: 6', '3 GHz; P-cores: 6'],
    ['Processor: 3 GHz\nPerformance cores: 6', '3 GHz; Performance cores: 6'],
    ['CPU Cores: 6\nMemory: 8 GB', 'CPU Cores: 6'],
    ['Processor: 4 Cores: Core i5-4460', '4 Cores: Core i5-4460'],
    ['Processor: 3 GHz\nThreads: 1,204', '3 GHz'],
  ])('reads the CPU of %j as "%s"', (text, expected) => {
    expect(parseRequirementText(text).minimum.cpu).toBe(expected);
  });

  it.each(['\n', ' '])('reads "Dedicated Memory" after %j as VRAM', (separator) => {
    const text = ['Graphics: GTX 960', 'Dedicated Memory: 4 GB', 'Memory: 2 GB'].join(separator);

    expect(parseRequirementText(text).minimum).toMatchObject({ gpu: 'GTX 960; 4 GB VRAM', ramGb: 2 });
  });

  it('reads the RAM that follows a dedicated card on one line', () => {
    expect(parseRequirementText('Graphics: 1 GB Dedicated Memory: 4 GB RAM').minimum.ramGb).toBe(4);
  });

  it.each(['Laptop GPUs not supported', 'AMD cards are not supported.'])(
    'appends "%s" to the GPU text',
    (line) => {
      expect(parseRequirementText(`Graphics: GTX 970\n${line}`).minimum.gpu).toBe(`GTX 970; ${line}`);
    },
  );

  it.each([
    ['Version 11 (feature level 12_0 recommended)', 'GTX 760; DirectX 11'],
    ['12 (feature level 11_0 or 12_0)', 'GTX 760; DirectX 12'],
  ])('does not require the optional feature level of "%s"', (line, expected) => {
    expect(parseRequirementText(`Graphics: GTX 760\nDirectX: ${line}`).minimum.gpu).toBe(expected);
  });
});
