import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

describe('a typed list', () => {
  it.each([
    'CPU: 5700x3d / GPU: 3070 / RAM: 32gb',
    'CPU: Ryzen 7 5700X3D Video Card: RTX 3070 Memory: 32 GB',
    '- **Processor** - R7 5700X3D\n- **Graphics** - EVGA 3070 FTW3\n- **Memory** - 32 GB',
    '| Part | Model |\n|---|---|\n| CPU | 5700X3D | $200 |\n| GPU | RTX 3070 |\n| RAM | 32GB |',
    '| CPU | GPU | RAM |\n|---|---|---|\n| 5700X3D | RTX 3070 | 32GB RAM |',
    'CPU\nAMD Ryzen 7 5700X3D\nGPU\nRTX 3070\nRAM\n32 GB',
    'cpu 5700x3d\ngpu 3070\nram 32gb',
    '1. Prozessor = 5700X3D\n2. Grafikkarte = RTX 3070\n3. Arbeitsspeicher = 32 GB',
    'Процессор: 5700X3D\nВидеокарта: RTX 3070\nОЗУ: 32 ГБ',
    'ＣＰＵ：５７００Ｘ３Ｄ\nグラボ：RTX3070\nメモリ：32GB',
    'My rig: 5700X3D, RTX 3070, 32GB RAM.',
    '5700X3D | RTX 3070 | 32GB RAM',
    '5700X3D - RTX 3070 - 32GB RAM',
    '5700x3d, 3070, 32gb',
    'My PC (5700X3D, RTX 3070, 32GB RAM) is slow',
    '5700X3D - RTX 3070 - 32GB 3600 MT/s',
    '| CPU | AMD | Ryzen 7 5700X3D |\n| GPU | RTX 3070 | 8GB 7000MHz |\n| RAM | 32 GB |',
    '| 1 | CPU | 5700X3D |\n| 2 | GPU | 3070 |\n| 3 | RAM | 32 |',
    '5700X3D/RTX 3070/32GB RAM',
    'CPU: AMD - Ryzen 7 (5700X3D)\nGPU: MSI - RTX 3070 Ventus 2X 8GB\nRAM: 32',
    'CPU\n Name: Ryzen 7 5700X3D\nGPU\n Brand: Zotac\n Model: RTX 3070\n Memory: 8 GB\nRAM\n Size: 32 GB',
    'ryzen 7 5700x3d rtx 3070 32gb ram',
    'I have a Ryzen 7 5700X3D with 32 GB of RAM and an RTX 3070',
  ])('is read from %j', (text) => {
    expect(summarizeReport(text)).toEqual([
      'cpu: AMD | Ryzen 7 5700X3D',
      'gpu: NVIDIA | GeForce RTX 3070',
      'ram: 32 GB',
    ]);
  });

  it.each([
    ['MSI B650 Tomahawk', 'motherboard: MSI | B650 Tomahawk'],
    ['Intel Arc B580', 'gpu: Intel | Arc B580'],
    ['Crucial MX500 1TB', 'storage: Crucial | MX500'],
    ['Seasonic Focus 650W', 'psu: Seasonic | Focus 650W'],
    ['NZXT H510 case', 'case: NZXT | H510'],
    ['Dell S2721DGF 165Hz', 'monitor: Dell | S2721DGF'],
    ['win11 pro', 'os: Microsoft | Windows 11 Pro'],
  ])('classifies %s without a key', (text, expected) => {
    expect(summarizeReport(text)).toEqual([expected]);
  });

  it.each([
    ['Storage: 1TB NVMe + 2TB HDD', ['1 × 1000', '1 × 2000']],
    ['Storage: 512GB SSD+1,5 TB HDD', ['1 × 512', '1 × 1500']],
    ['Storage: 477 GB SSD, 1.82 TB HDD', ['1 × 512', '1 × 2000']],
    ['SSD: Kingston NV2 500GB x 2', ['2 × 500']],
    ['HDD: 3x 4TB WD Red', ['3 × 4000']],
    ['SSD: Lexar NM790 2TB PCIe 4.0 x4', ['1 × 2000']],
    ['SSD: Samsung 870 EVO, 1,000 GB', ['1 × 1000']],
    ['Drives:\n  - OS: 250GB SSD\n  - photos: 4TB', ['1 × 250', '1 × 4000']],
  ])('reads the drives of %j', (text, expected) => {
    const drives = parseComponents(text, 'storage');

    expect(drives.map(({ quantity, capacityGb }) => `${quantity} × ${capacityGb}`)).toEqual(expected);
  });

  it('reads a sum as separate modules', () => {
    expect(parseNames('RAM: 8 + 16 GB', 'ram')).toEqual(['8 GB', '16 GB']);
  });

  it('separates monitors at slashes', () => {
    expect(parseNames('Screens: AOC 24G2 / Dell P2419H', 'monitor')).toEqual(['24G2', 'P2419H']);
  });

  it('reads details after commas as part of one device', () => {
    expect(parseComponents('Monitor: LG 27GL850, 27 inch, 144 Hz', 'monitor')).toMatchObject([
      { name: '27GL850', sizeInch: 27, refreshHz: 144 },
    ]);
  });

  it('ignores the details nested under a device', () => {
    expect(summarizeReport('- keyboard:\n  - Keychron Q1\n    - switches: Akko Blue')).toEqual([
      'keyboard: Keychron | Q1',
    ]);
  });

  it('does not read video memory as RAM', () => {
    expect(parseNames('GPU: RTX 3070 with 8 GB memory\n  Memory: 8 GB GDDR6', 'ram')).toEqual([]);
  });

  it.each([
    ['a second computer', 'CPU: i5-8400\nRAM: 16 GB\n\nLaptop\nCPU: i5-8250U\nRAM: 8 GB'],
    ['the limit of the board', 'Board: MSI B450, up to 64GB DDR4\nRAM: 16 GB'],
    ['a later sentence', 'RAM: 16 GB\nShould I get 32 GB of RAM?'],
  ])('does not add the RAM of %s', (_description, text) => {
    expect(parseNames(text, 'ram')).toEqual(['16 GB']);
  });

  it('finds nothing in a note whose keys only resemble parts', () => {
    expect(summarizeReport('Case: 24-1001\nDrive: 45 minutes\nVideo: on Monday')).toEqual([]);
  });

  it('keeps a keyed part that the catalog lacks', () => {
    expect(parseNames('CPU: Zhaoxin KX-U6780A', 'cpu')).toEqual(['Zhaoxin KX-U6780A']);
  });

  it('reads the About page of Windows Settings without its identifiers', () => {
    const text =
      'Device name\tB550-STUDY\nProcessor\tIntel(R) Core(TM) i5-8400 CPU @ 2.80GHz   2.81 GHz\nInstalled RAM\t16.0 GB (15.8 GB usable)\nSystem type\t64-bit operating system, x64-based processor';

    expect(summarizeReport(text)).toEqual(['cpu: Intel | Core i5-8400', 'ram: 16 GB']);
  });
});
