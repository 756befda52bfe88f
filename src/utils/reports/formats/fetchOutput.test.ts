import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const { fastfetch, neofetch } = REPORTS;

describe('fastfetch output', () => {
  it('gives the components beside the logo, and no drive for a mount point', () => {
    expect(summarizeReport(fastfetch)).toEqual([
      'cpu: AMD | Ryzen 9 7900X',
      'gpu: AMD | Radeon RX 7800 XT',
      'ram: 32 GB',
      'motherboard: ASRock | X670E Steel Legend',
      'os: Fedora Linux 41',
      'monitor: Dell | S2721DGF',
    ]);
  });

  it('is read with terminal escape codes', () => {
    const text = fastfetch.replace(/ +(\w+): /g, '\x1b[40C\x1b[1;34m$1\x1b[0m: ');

    expect(summarizeReport(text)).toEqual(summarizeReport(fastfetch));
  });

  it.each([
    ['icons as keys', fastfetch.replace(/(?:CPU|GPU|Memory):/g, '├\uf4bc:') + '└\uf4bc: 0 B / 8.00 GiB (0%)'],
    ['spaces as separators', fastfetch.replace(/(CPU|GPU|Memory): /g, '$1   ')],
  ])('is read in a theme with %s', (_description, text) => {
    expect(summarizeReport(text)).toEqual(summarizeReport(fastfetch));
  });

  it('is read once when the terminal holds two runs', () => {
    expect(summarizeReport(fastfetch + fastfetch)).toEqual(summarizeReport(fastfetch));
  });

  it('gives the size and refresh rate of a display', () => {
    expect(parseComponents(fastfetch, 'monitor')).toMatchObject([{ sizeInch: 27, refreshHz: 165 }]);
  });

  it('names a display after its resolution instead of its connector', () => {
    expect(parseNames(fastfetch.replace('DELL S2721DGF', 'HDMI-A-1'), 'monitor')).toEqual(['2560 × 1440']);
  });

  it('gives no RAM under WSL', () => {
    expect(parseNames(fastfetch.replace('X670E Steel Legend', 'Windows Subsystem for Linux'), 'ram')).toEqual(
      [],
    );
  });

  it('reads a physical disk', () => {
    const text = `${fastfetch}Physical Disk (Samsung SSD 990 PRO 2TB): 1.82 TiB [SSD, Fixed]`;

    expect(parseComponents(text, 'storage')).toMatchObject([{ name: '990 PRO', capacityGb: 2000 }]);
  });
});

describe('neofetch output', () => {
  it('gives no board for a laptop whose model resembles a chipset', () => {
    expect(summarizeReport(neofetch)).toEqual([
      'cpu: Intel | Core i5-7200U',
      'gpu: Intel | HD Graphics 620',
      'ram: 8 GB',
      'os: Debian GNU/Linux 12',
      'monitor: 1366 × 768',
    ]);
  });

  it('gives one monitor per resolution', () => {
    expect(parseNames(neofetch.replace('1366x768', '1366x768, 1920x1200'), 'monitor')).toEqual([
      '1366 × 768',
      '1920 × 1200',
    ]);
  });

  it('reads a CPU from a truncated line', () => {
    expect(parseNames(neofetch.replace(/Intel i5.*/, 'AMD Ryzen 7 5700U with Rad'), 'cpu')).toEqual([
      'Ryzen 7 5700U',
    ]);
  });

  it.each(['1200MiB / 76', '1200MiB'])('gives no RAM for a line truncated to %s', (memory) => {
    expect(parseNames(neofetch.replace('1200MiB / 7690MiB', memory), 'ram')).toEqual([]);
  });
});
