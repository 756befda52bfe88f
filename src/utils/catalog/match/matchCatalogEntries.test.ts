import { getChipEntries } from './chipIndex';
import { matchCatalogEntries } from './matchCatalogEntries';

const matchNames = (type, text) => matchCatalogEntries(type, text).map(({ name }) => name);

describe('CPU spellings', () => {
  it.each([
    ['"or better"', 'Core i5-8400 or better', 'Core i5-8400'],
    ['trademark signs', 'Intel® Core™ i7-3770', 'Core i7-3770'],
    ['a field label', 'CPU: Ryzen 7 2700X', 'Ryzen 7 2700X'],
    ['a missing hyphen', 'AMD FX 6300', 'FX-6300'],
    ['a spaced dash', 'Intel Core i5 – 9400F', 'Core i5-9400F'],
    ['a clock after the model', 'Intel i7 6700 @3.4Ghz', 'Core i7-6700'],
    ['no vendor', 'i5-3570k@3.4GHz', 'Core i5-3570K'],
    ['no spaces', 'Corei58400', 'Core i5-8400'],
    ['a joined Ryzen tier', 'AMD Ryzen7 3700X', 'Ryzen 7 3700X'],
    ['an abbreviated Ryzen tier', 'AMD R5 3600', 'Ryzen 5 3600'],
    ['no Ryzen tier', 'Ryzen 2200G', 'Ryzen 3 2200G'],
    ['a spaced suffix', 'Core i7-4790 K', 'Core i7-4790K'],
    ['a split suffix', 'Ryzen 7 5800X 3D', 'Ryzen 7 5800X3D'],
    ['a bare number with a suffix', '9950x3d', 'Ryzen 9 9950X3D'],
    ['a joined Core 2', 'CORE2DUO E7500', 'Core 2 Duo E7500'],
    ['a wrong line beside a lettered number', 'Core 2 Duo Q6600', 'Core 2 Quad Q6600'],
    ['a misspelt brand', 'Pehnom II X4 955', 'Phenom II X4 955'],
    ['a number in brackets', 'Intel Core i5 (4460)', 'Core i5-4460'],
    ['a driver string', '12th Gen Intel(R) Core(TM) i7-12700H', 'Core i7-12700H'],
    ['a first-generation driver string', 'Intel(R) Core(TM) i5 CPU   M 520  @ 2.40GHz', 'Core i5-520M'],
    ['a Core 2 driver string', 'Intel(R) Core(TM)2 CPU 6600 @ 2.40GHz', 'Core 2 Duo E6600'],
    ['cores inside the name', 'AMD Athlon(tm) 64 X2 Dual Core Processor 4200+', 'Athlon 64 X2 4200+'],
    ['its integrated GPU', 'AMD Ryzen 7 8845HS w/ Radeon 780M Graphics', 'Ryzen 7 8845HS'],
    ['a Xeon version', 'Xeon(R) CPU E5-2680 v4', 'Xeon E5-2680 v4'],
    ['Cyrillic lookalike letters', 'Core і7-7700К', 'Core i7-7700K'],
    ['no model number', 'Apple M2 Pro', 'M2 Pro'],
  ])('reads a name with %s', (_kind, text, expected) => {
    expect(matchNames('cpu', text)).toEqual([expected]);
  });
});

describe('GPU spellings', () => {
  it.each([
    ['no space after the prefix', 'Nvidia GeForce GTX970', 'GeForce GTX 970'],
    ['no space before the suffix', 'Radeon RX 6700XT', 'Radeon RX 6700 XT'],
    ['no spaces', 'rtx4070tisuper', 'GeForce RTX 4070 Ti SUPER'],
    ['a misplaced hyphen', 'GTX 1050-Ti', 'GeForce GTX 1050 Ti'],
    ['a spaced dash before the suffix', 'RTX 3060 - Ti', 'GeForce RTX 3060 Ti'],
    ['Cyrillic lookalike letters', 'RX 6600 ХТ', 'Radeon RX 6600 XT'],
    ['no line word', 'NVIDIA 4080 Super', 'GeForce RTX 4080 SUPER'],
    ['a board partner and a bare number', 'Aorus Master 5090', 'GeForce RTX 5090'],
    ['a board partner number', 'XFX RX 6600 SWFT 210', 'Radeon RX 6600'],
    ['a board partner suffix', 'Colorful RTX 3070 Ultra W OC', 'GeForce RTX 3070'],
    ['an abbreviated integrated GPU', 'Intel HD4400', 'HD Graphics 4400'],
    ['a wrong prefix', 'NVIDIA GTX 3070', 'GeForce RTX 3070'],
    ['the prefix after the number', 'GeForce 980 GTX', 'GeForce GTX 980'],
    ['the suffix before the number', 'GeForce GTX 8800', 'GeForce 8800 GTX'],
    ['a misspelt brand', 'Raedon 6800 XT', 'Radeon RX 6800 XT'],
    ['full-width characters', 'ＲＴＸ\u3000３０７０', 'GeForce RTX 3070'],
    ['tabs and non-breaking spaces', 'GeForce\tRTX\u00a03070\r\n', 'GeForce RTX 3070'],
    ['"Series" after a model', 'Radeon RX 590 Series', 'Radeon RX 590'],
    ['an X suffix before its memory', 'R9 280X 3072MB', 'Radeon R9 280X'],
    ['a short number', 'AMD Vega56', 'Radeon RX Vega 56'],
    ['words in another order', 'RTX Titan', 'TITAN RTX'],
    ['brand words only', 'Intel(R) Iris(R) Xe Graphics', 'Iris Xe Graphics'],
  ])('reads a name with %s', (_kind, text, expected) => {
    expect(matchNames('gpu', text)).toEqual([expected]);
  });

  it.each([
    'GTX 1060 6GB',
    'GTX 1060, 6 GB',
    'GTX 1060 (6144 MB)',
    'GTX 1060 (6144 VRAM)',
    'GTX 1060 with 6 Go',
    '6GB GTX 1060',
  ])('selects the memory variant of "%s"', (text) => {
    expect(matchNames('gpu', text)).toEqual(['GeForce GTX 1060 6GB']);
  });

  it.each([
    ['GTX 970M', 'GeForce GTX 970M'],
    ['GTX 970 (laptop)', 'GeForce GTX 970M'],
    ['RTX 3070 Mobile', 'GeForce RTX 3070 Laptop GPU'],
    ['RTX 4060, laptop', 'GeForce RTX 4060 Laptop GPU'],
    ['Notebook RTX 4070', 'GeForce RTX 4070 Laptop GPU'],
    ['RTX 2070 with Max-Q Design', 'GeForce RTX 2070 Max-Q'],
    ['RTX 4050', 'GeForce RTX 4050 Laptop GPU'],
  ])('reads "%s" as a laptop part', (text, expected) => {
    expect(matchNames('gpu', text)).toEqual([expect.stringContaining(expected)]);
  });
});

describe('names without spaces', () => {
  it.each([
    ['cpu', 'Ryzen53500U', 'Ryzen 5 3500U'],
    ['cpu', 'AMDRyzen75800X3D', 'Ryzen 7 5800X3D'],
    ['cpu', 'Ryzen5600X', 'Ryzen 5 5600X'],
    ['cpu', 'R53600', 'Ryzen 5 3600'],
    ['cpu', 'CeleronN2840', 'Celeron N2840'],
    ['cpu', 'IntelPentiumG4560', 'Pentium G4560'],
    ['cpu', 'Core2DuoE8400', 'Core 2 Duo E8400'],
    ['cpu', 'CoreUltra7155H', 'Core Ultra 7 155H'],
    ['cpu', 'XeonE52680v4', 'Xeon E5-2680 v4'],
    ['cpu', 'PhenomIIX4955', 'Phenom II X4 955'],
    ['cpu', 'Sempron2800+', 'Sempron 2800+'],
    ['cpu', 'Core2DuoSU9400', 'Core 2 Duo SU9400'],
    ['gpu', 'IrisPlusGraphics650', 'Iris Plus Graphics 650'],
    ['gpu', 'RadeonPROW6600', 'Radeon PRO W6600'],
    ['gpu', 'QuadroP620', 'Quadro P620'],
    ['gpu', 'IntelArcA750', 'Arc A750'],
    ['gpu', 'IntelUHDGraphics620', 'UHD Graphics 620'],
    ['gpu', 'RTX4060LaptopGPU', 'GeForce RTX 4060 Laptop GPU'],
    ['gpu', 'NVIDIAGeForceRTX3070TiLaptopGPU', 'GeForce RTX 3070 Ti Laptop GPU'],
  ])('matches the %s "%s"', (type, text, expected) => {
    expect(matchNames(type, text)).toEqual([expected]);
  });

  it.each(['cpu', 'gpu'] as const)('never reads a catalog %s as another part', (type) => {
    const mismatchedEntries = getChipEntries(type).filter(({ name }) => {
      const expectedNames = matchNames(type, name);
      return matchNames(type, name.replaceAll(' ', '')).some((actual) => !expectedNames.includes(actual));
    });
    expect(mismatchedEntries).toEqual([]);
  });
});

describe('a name without a size', () => {
  it.each([
    ['GTX 1060', 'GeForce GTX 1060 3GB'],
    ['RTX 3060', 'GeForce RTX 3060 8GB'],
  ])('gives the weakest variant of "%s"', (text, expected) => {
    expect(matchNames('gpu', text)).toEqual([expected]);
  });
});

describe('older parts that requirements name', () => {
  it.each([
    ['gpu', 'ATI X1800 GTO', 'Radeon X1800 GTO'],
    ['gpu', 'ATI X1300XT', 'Radeon X1300 XT'],
    ['gpu', 'HD 3870 X2', 'Radeon HD 3870 X2'],
    ['gpu', 'R5 M240', 'Radeon R5 M240'],
    ['gpu', 'Nvidia GeForce 205', 'GeForce 205'],
    ['gpu', 'Quadro FX5600', 'Quadro FX 5600'],
    ['gpu', 'Nvidia FX 5600', 'GeForce FX 5600'],
    ['cpu', 'AMD A4 6320', 'A4-6320'],
  ])('matches the %s "%s"', (type, text, expected) => {
    expect(matchNames(type, text)).toEqual([expected]);
  });
});

describe('alternatives', () => {
  it.each([' or ', '/', ' | ', '; ', '、', ' oder ', 'または', ' - ', ' '])('splits at "%s"', (separator) => {
    expect(matchNames('gpu', `RX 590${separator}GTX 970`)).toEqual(['Radeon RX 590', 'GeForce GTX 970']);
  });

  it('splits names that only a clock with a decimal comma separates', () => {
    expect(matchNames('cpu', 'Core i5-8400 2,8 GHz Ryzen 5 2600 3,4 GHz')).toEqual([
      'Core i5-8400',
      'Ryzen 5 2600',
    ]);
  });

  it('shares a prefix between several numbers', () => {
    expect(matchNames('gpu', 'Radeon R9 290/390X')).toEqual(['Radeon R9 290', 'Radeon R9 390X']);
  });

  it('returns a repeated model once', () => {
    expect(matchNames('gpu', 'GTX 970 (GeForce GTX 970)')).toEqual(['GeForce GTX 970']);
  });

  it.each([
    'GTX 970 (except GT 1030)',
    'GTX 970, Intel HD 4000 not supported',
    'GTX 970. Not supported: GT 1030, GTX 950',
    'GTX 970. GT 1030, GTX 950 are not supported',
  ])('leaves out the excluded models of "%s"', (text) => {
    expect(matchNames('gpu', text)).toEqual(['GeForce GTX 970']);
  });
});

describe('texts without a specific model', () => {
  it.each([
    ['a family', 'cpu', 'Intel i3 3.2 GHz / AMD Athlon X4'],
    ['a generation', 'cpu', 'Core i7 6th Generation'],
    ['a series', 'gpu', 'GTX 700/Radeon RX 5700 series'],
    ['an unknown number', 'gpu', 'RTX 3065'],
    ['an unknown suffix', 'gpu', 'GTX 1060 Ti'],
    ['a missing suffix', 'cpu', 'Ryzen 7 7800'],
    ['an unknown tier', 'cpu', 'Apple M4 Ultra'],
    ['a tier that the number does not have', 'cpu', 'Core i7-8400'],
    ['a wrong prefix with two readings', 'gpu', 'GeForce GT 750'],
    ['a laptop version that does not exist', 'gpu', 'RTX 3090 Laptop GPU'],
    ['a number that two manufacturers use', 'cpu', '7600'],
    ['a resolution', 'gpu', '1920×1080, 1280 x 960 or 1080p'],
    ['a year', 'gpu', 'Any card made since 2010'],
    ['a driver version', 'gpu', 'NVIDIA driver 470'],
    ['a resolution before a semicolon', 'gpu', 'GeForce, 1920×1080;'],
    ['an unlabelled driver version', 'gpu', 'NVIDIA 460.89'],
    ['a benchmark score', 'cpu', 'AMD with a Passmark score of 4100'],
    ['a clock', 'cpu', 'Intel 2400 MHz'],
    ['a part of the other type', 'gpu', 'Ryzen 5 5600'],
    ['nothing', 'cpu', ''],
  ])('returns no entry for %s', (_kind, type, text) => {
    expect(matchNames(type, text)).toEqual([]);
  });
});
