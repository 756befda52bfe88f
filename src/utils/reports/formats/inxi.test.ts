import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const REPORT = REPORTS.inxi;
const insertBefore = (key: string, lines: string) => REPORT.replace(`${key}:`, `${lines}\n${key}:`);

describe('inxi output', () => {
  it('gives the components of fields that wrap across lines', () => {
    expect(summarizeReport(REPORT)).toEqual([
      'cpu: AMD | Ryzen 7 5700X',
      'gpu: NVIDIA | GeForce GTX 1660 SUPER',
      'ram: 32 GB',
      'motherboard: ASUS | PRIME X570-P',
      'storage: Crucial | CT500MX500SSD1',
      'os: Debian GNU/Linux 12',
      'network: Intel | I211 Gigabit Network',
      'monitor: 2560 × 1440',
    ]);
  });

  it('is read in the layout of version 2', () => {
    const text = `
CPU:       Quad core Intel Core i7-4790 (-HT-MCP-) cache: 8192 KB
Graphics:  Card: NVIDIA GM204 [GeForce GTX 970] bus-ID: 01:00.0
           Display Server: X.Org 1.18.4 Resolution: 1680x1050@59.88hz, 1680x1050@59.88hz
Drives:    HDD Total Size: 500.1GB (9% used) ID-1: /dev/sda model: WDC_WD5000AAKX size: 500.1GB
Info:      Processes: 200 Memory: 900.5/15990.2MB inxi: 2.2.35`;

    expect(summarizeReport(text)).toEqual([
      'cpu: Intel | Core i7-4790',
      'gpu: NVIDIA | GeForce GTX 970',
      'ram: 16 GB',
      'storage: Western Digital | WD5000AAKX',
      'monitor: 2 × 1680 × 1050',
    ]);
  });

  it('counts identical cards on different buses', () => {
    const text = insertBefore('Display', 'Device-2: NVIDIA TU116 [GeForce GTX 1660 SUPER] bus-ID: 0a:00.0');

    expect(parseComponents(text, 'gpu')).toMatchObject([{ quantity: 2 }]);
  });

  it('reads a USB device under Graphics as a webcam', () => {
    const text = insertBefore('Display', 'Device-2: Logitech StreamCam driver: uvcvideo type: USB');

    expect(summarizeReport(text)).toEqual([...summarizeReport(REPORT), 'webcam: Logitech | StreamCam']);
  });

  it('settles a list of candidate GPUs by the renderer', () => {
    const text = insertBefore(
      'Network',
      '  API: OpenGL renderer: AMD Radeon RX 6800 XT (navi21 LLVM 15.0.6)',
    ).replace(
      /NVIDIA TU116.*\]/,
      'Advanced Micro Devices [AMD/ATI] Navi 21 [Radeon RX 6800/6800 XT / 6900 XT]',
    );

    expect(parseNames(text, 'gpu')).toEqual(['Radeon RX 6800 XT']);
  });

  it('names a GPU that is missing from the PCI database after the renderer', () => {
    const text = insertBefore('Network', '  API: OpenGL renderer: GeForce RTX 3080/PCIe/SSE2').replace(
      /TU116.*\] /,
      '',
    );

    expect(parseNames(text, 'gpu')).toEqual(['GeForce RTX 3080']);
  });

  it('reads installed modules instead of the capacity of the array', () => {
    const memory = `Memory:
  Array-1: capacity: 128 GiB slots: 4
  Device-1: DIMM_A1 size: No Module Installed
  Device-2: DIMM_A2 type: DDR4 size: 16 GiB speed: 3200 MT/s
  Device-3: DIMM_B2 type: DDR4 size: 16 GiB speed: 3200 MT/s`;

    expect(parseComponents(insertBefore('CPU', memory), 'ram')).toMatchObject([
      { name: '32 GB DDR4', capacityGb: 16, quantity: 2 },
    ]);
  });

  it.each(['LPDDR5X', 'DDR3L'])('keeps the memory type %s of a module', (memoryType) => {
    const memory = `Memory:\n  Device-1: DIMM_A1 type: ${memoryType} size: 8 GiB`;

    expect(parseComponents(insertBefore('CPU', memory), 'ram')).toMatchObject([
      { name: `8 GB ${memoryType}` },
    ]);
  });

  it('reads the details of a monitor', () => {
    const text = insertBefore(
      'Network',
      '  Monitor-1: DP-1 model: Dell P2419H res: 1920x1080 hz: 60 size: 527x296mm diag: 604mm (23.8")',
    );

    expect(parseComponents(text, 'monitor')).toMatchObject([
      { name: 'P2419H', sizeInch: 23.8, refreshHz: 60 },
    ]);
  });

  it.each([
    ['28.65 GiB', [500]],
    ['1.82 TiB', [500, 2000]],
  ])('tells a USB stick from an external disk at %s', (size, expected) => {
    const text = insertBefore(
      'Partition',
      `  ID-2: /dev/sdb type: USB vendor: Toshiba model: Portable size: ${size}`,
    );

    expect(parseComponents(text, 'storage').map(({ capacityGb }) => capacityGb)).toEqual(expected);
  });
});
