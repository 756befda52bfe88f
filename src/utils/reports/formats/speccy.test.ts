import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const REPORT = REPORTS.speccy;
const REPORT_WITHOUT_CPU_MODEL = REPORT.replace('4690K @ 3.50GHz', '@ 2.30GHz');

describe('a Speccy report', () => {
  it('gives the components of the summary', () => {
    expect(summarizeReport(REPORT)).toEqual([
      'cpu: Intel | Core i5-4690K',
      'gpu: NVIDIA | GeForce GTX 970',
      'ram: 8 GB DDR3',
      'motherboard: ASUS | Z97-A',
      'storage: Samsung | 860 EVO',
      'os: Microsoft | Windows 10 Pro',
      'monitor: Dell | U2414H',
    ]);
  });

  it.each([
    ['Fahrenheit', REPORT.replaceAll('°C', '°F')],
    ['undecodable degree signs', REPORT.replaceAll('°', '\uFFFD')],
    ['translated units', REPORT.replace('8.00GB', '8,00ГБ').replace('232GB', '232ГБ')],
    ['no indentation', REPORT.replaceAll('\n\t', '\n')],
    ['a USB stick marked as an SSD', REPORT.replace('Storage', 'Storage\n28GB SanDisk Fit USB Device (SSD)')],
    [
      'detail sections',
      `${REPORT}Graphics\nNVIDIA GeForce GTX 970\nStorage\n232GB Samsung SSD 860 EVO (SSD)`,
    ],
  ])('gives the same components with %s', (_description, text) => {
    expect(summarizeReport(text)).toEqual(summarizeReport(REPORT));
  });

  it('converts a binary drive size to the marketed capacity', () => {
    expect(parseComponents(REPORT, 'storage')).toMatchObject([{ capacityGb: 250 }]);
  });

  it('counts identical monitor lines', () => {
    expect(parseComponents(REPORT.replace(/\tDELL.*\n/, '$&$&'), 'monitor')).toMatchObject([{ quantity: 2 }]);
  });

  it('does not choose a memory variant by the VRAM prefix', () => {
    expect(parseNames(REPORT.replace(/4095MB.*970/, '3071MB NVIDIA GeForce GTX 1060'), 'gpu')).toEqual([
      'GeForce GTX 1060',
    ]);
  });

  it('keeps only the family of a CPU without a model', () => {
    expect(parseNames(REPORT_WITHOUT_CPU_MODEL, 'cpu')).toEqual(['Core i5']);
  });

  it('takes a missing CPU model from the details of a full export', () => {
    const text = `${REPORT_WITHOUT_CPU_MODEL}CPU\n\tSpecification\tIntel Core i5-8300H CPU @ 2.30GHz`;

    expect(parseNames(text, 'cpu')).toEqual(['Core i5-8300H']);
  });

  it('takes a low base clock with Intel graphics for a laptop', () => {
    const text = REPORT_WITHOUT_CPU_MODEL.replace(
      /4095MB.*970/,
      'Intel UHD Graphics 630 (MSI)\nNVIDIA GeForce GTX 1070',
    );

    expect(parseNames(text, 'gpu')).toEqual(['UHD Graphics 630', 'GeForce GTX 1070 Mobile']);
  });
});
