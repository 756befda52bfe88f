import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const REPORT = REPORTS.msinfo32;
const DISK =
  'Modell\tST1000DM010-2EP102\t\nBytes/Sektor\t512\t\nGröße\t931,51 GB (1.000.202.273.280 Bytes)\t\n';
const VOLUME = 'Laufwerk\tC:\t\nDateisystem\tNTFS\t\nGröße\t465,00 GB (499.289.948.160 Bytes)\t\n';

const createAdapter = (name: string, id = 'PCI\\VEN_10DE&DEV_1B81') =>
  `Nom\t${name}\t\nID PNP\t${id}\t\nType\t${name}, compatible\t\nDescription\t${name}\t\n`;

describe('an msinfo32 report', () => {
  it('gives the components of the summary', () => {
    expect(summarizeReport(REPORT)).toEqual([
      'cpu: AMD | Ryzen 5 2600',
      'ram: 16 GB',
      'motherboard: MSI | B450 TOMAHAWK',
      'os: Microsoft | Windows 10 Home',
    ]);
  });

  it('does not round up an unusual installed RAM size beside a Ryzen', () => {
    expect(parseComponents(REPORT.replace('16.0 GB', '36.0 GB'), 'ram')).toMatchObject([{ capacityGb: 36 }]);
  });

  it('is read whatever the language of its keys', () => {
    const text = REPORT.replace(/^[^\t\n]+/gm, (key) => (key.includes('BIOS') ? 'Ключ BIOS' : 'Ключ'));

    expect(summarizeReport(text)).toEqual(summarizeReport(REPORT));
  });

  it.each([' ', '    '])('is read with %j in place of tabs', (separator) => {
    expect(summarizeReport(REPORT.replaceAll('\t', separator))).toEqual(summarizeReport(REPORT));
  });

  it.each(['16,0 GB', '16,0 Go', '16,0 ГБ'])('reads %s of RAM', (size) => {
    expect(parseNames(REPORT.replace('16.0 GB', size), 'ram')).toEqual(['16 GB']);
  });

  it.each(['，3400 Mhz，', '、3400 Mhz、', ', 3400 МГц, '])('ends the CPU name at %j', (clock) => {
    expect(parseNames(REPORT.replace(', 3400 Mhz, ', clock), 'cpu')).toEqual(['Ryzen 5 2600']);
  });

  it('gives a translated Windows edition its English name', () => {
    expect(parseNames(REPORT.replace('Home', 'Famille'), 'os')).toEqual(['Windows 10 Home']);
  });

  it('drops a board that is a translated placeholder', () => {
    const text = REPORT.replace(/Not Available|B450.*\)/g, 'Nicht verfügbar');

    expect(parseNames(text, 'motherboard')).toEqual([]);
  });

  it('skips a remote display adapter', () => {
    const adapters =
      createAdapter('Microsoft Remote Display Adapter', 'SWD\\REMOTE') +
      createAdapter('NVIDIA GeForce GTX 1070');

    expect(parseNames(REPORT + adapters, 'gpu')).toEqual(['GeForce GTX 1070']);
  });

  it('counts identical disks and no volumes', () => {
    expect(parseComponents(REPORT + VOLUME + DISK + DISK, 'storage')).toMatchObject([
      { manufacturer: 'Seagate', capacityGb: 1000, quantity: 2 },
    ]);
  });

  it('reads only physical network adapters', () => {
    const adapters =
      'Name\t[00000001] Intel(R) Wi-Fi 6 AX200\nID\tPCI\\VEN_8086\nName\t[00000002] WAN Miniport\nID\tSWD\\MSRRAS';

    expect(parseNames(REPORT + adapters, 'network')).toEqual(['Wi-Fi 6 AX200']);
  });

  it('finds devices after a long resource section that names them too', () => {
    const resources = 'IRQ 16\tNVIDIA GeForce GTX 1070\tOK\t\n'.repeat(5000);

    expect(
      parseComponents(REPORT + resources + createAdapter('NVIDIA GeForce GTX 1070'), 'gpu'),
    ).toMatchObject([{ quantity: 1 }]);
  });
});
