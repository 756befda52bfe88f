import { parseRequirementText } from './parseRequirementText';

function getTierValues(text, key) {
  const { minimum, recommended } = parseRequirementText(text);
  return [minimum?.[key], recommended?.[key]];
}

describe('a table whose cells only spaces or slashes separate', () => {
  it.each([
    'Minimum Recommended\nRAM 8 GB 16 GB',
    'Minimum / Recommended\nRAM: 8 GB / 16 GB',
    'Minimum/Recommended:\nRAM: 8/16 GB',
    'Component Minimum (1080p) Recommended (1440p)\nRAM 8GB (2 x 4 GB) 16GB',
    'Minimum Requirements Recommended Requirements\nMemory 8 GB RAM 16 GB RAM',
    'Minimum Medium Recommended Ultra\nRAM 8 GB 12 GB 16 GB 32 GB',
    'Recommended Minimum\nRAM 16 GB 8 GB',
    'Minimum Empfohlen\nArbeitsspeicher 8 GB 16 GB\nSeite 2',
  ])('splits the sizes of %j', (text) => {
    expect(getTierValues(text, 'ramGb')).toEqual([8, 16]);
  });

  it('gives a storage size the unit of the next cell', () => {
    expect(getTierValues('Minimum / Recommended\nStorage: 50/70 GB', 'storageGb')).toEqual([50, 70]);
  });

  it.each([
    ['cpu', 'Intel Core i5-8400', ' ', 'Intel Core i7-9700K'],
    ['cpu', 'i5-8400', ' / ', 'i7-9700K'],
    ['cpu', 'Dual core 2.4 GHz', ' ', 'Quad core 3 GHz'],
    ['gpu', 'GeForce GTX 970 or GTX 1650', ' ', 'RTX 2070'],
    ['gpu', 'GTX 970 / GTX 1650', ' ', 'RTX 2070 / RTX 3060'],
    ['gpu', 'GTX 1060 / RX 580', ' / ', 'RTX 2070 / RX 5700'],
  ])('splits the %s row "%s%s%s"', (key, minimum, separator, recommended) => {
    const text = `Minimum Recommended\n${key.toUpperCase()} ${minimum}${separator}${recommended}`;

    expect(getTierValues(text, key)).toEqual([minimum, recommended]);
  });

  it('splits each line of a row', () => {
    const text = 'Minimum Recommended\nGPU GTX 970 RTX 3060\nRX 470 RX 6600';

    expect(getTierValues(text, 'gpu')).toEqual(['GTX 970 / RX 470', 'RTX 3060 / RX 6600']);
  });

  it.each(['Minimum recommended specs:', 'Recommended Minimum:'])('reads one tier under "%s"', (heading) => {
    const text = `${heading}\nGPU: GTX 970 / GTX 1650\nRAM: 8 GB`;

    expect(getTierValues(text, 'gpu')).toEqual(['GTX 970 / GTX 1650', undefined]);
  });

  describe('with a GPU row that may list alternatives', () => {
    const text = 'Minimum / Recommended\nGPU: GTX 1060 / RX 6600\nRAM: 8 GB / 16 GB';

    it('keeps that row whole', () => {
      expect(parseRequirementText(text).minimum).toMatchObject({ gpu: 'GTX 1060 / RX 6600', ramGb: 8 });
    });

    it('shows the recommended values as notes instead of an incomplete tier', () => {
      expect(parseRequirementText(text)).toMatchObject({ recommended: null, notes: 'RAM: 8 GB / 16 GB' });
    });
  });
});

describe('a header with one title a line', () => {
  it.each([
    'Minimum\nMedium\nRecommended\nRAM\n8 GB\n12 GB\n16 GB',
    'Minimum\nMittel\nEmpfohlen\nRAM\t8 GB\t12 GB\t16 GB',
    'Low\nMinimum\nRecommended\nRAM\n4 GB\n8 GB\n16 GB',
    'Minimum\n720p\nMedium\n1080p\nRecommended\n1440p\nUltra\nRAM\n8 GB\n12 GB\n16 GB\n32 GB',
  ])('skips the column of an unknown title in %j', (text) => {
    expect(getTierValues(text, 'ramGb')).toEqual([8, 16]);
  });

  it('takes a title without cells for a preset', () => {
    const text =
      'Minimum\nLow\nRecommended\nMedium\nGPU\nGTX 970\nRX 470\nRTX 3060\nRX 6600\nRAM\n8 GB\n16 GB';

    expect(getTierValues(text, 'gpu')).toEqual(['GTX 970 / RX 470', 'RTX 3060 / RX 6600']);
  });
});
