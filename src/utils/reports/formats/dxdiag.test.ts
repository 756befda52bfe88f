import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const REPORT = REPORTS.dxdiag;
const DISPLAY_RECORD = REPORT.slice(REPORT.indexOf('Card name'));

const createVolumes = (model: string, sizes: number[]) =>
  sizes.map((size) => `Drive: D:\nTotal Space: ${size} GB\nModel: ${model}\n`).join('');

const FIRST_CARD_ID = 'PCI\\VEN_10DE&DEV_2484\\4&1F2E3D&0&0008';
const SECOND_CARD_ID = 'PCI\\VEN_10DE&DEV_2484\\4&4C5B6A&0&0010';
const CARD_AUDIO_ID = 'PCI\\VEN_10DE&DEV_228B\\4&1F2E3D&0&0108';

const createSystemDevices = (instanceIds: string[]) =>
  `---\nSystem Devices\n---\n${instanceIds.map((instanceId) => `Device ID: ${instanceId}\n`).join('')}`;

describe('a DxDiag report', () => {
  it('gives short names with separate manufacturers', () => {
    expect(summarizeReport(REPORT)).toEqual([
      'cpu: AMD | Ryzen 5 5600X',
      'gpu: NVIDIA | GeForce RTX 3070',
      'ram: 32 GB',
      'motherboard: Gigabyte | B550M AORUS PRO',
      'os: Microsoft | Windows 11 Pro',
      'monitor: LG | 27GP850',
    ]);
  });

  it('counts a card that is listed once per monitor once', () => {
    expect(parseComponents(REPORT + DISPLAY_RECORD, 'gpu')).toMatchObject([{ quantity: 1 }]);
  });

  it.each([
    ['two identical cards with a monitor each', 2, REPORT + DISPLAY_RECORD, [FIRST_CARD_ID, SECOND_CARD_ID]],
    ['two linked cards with one display record', 2, REPORT, [FIRST_CARD_ID, SECOND_CARD_ID]],
    ['one card with two monitors', 1, REPORT + DISPLAY_RECORD, [FIRST_CARD_ID]],
    ['one card and its audio controller', 1, REPORT, [FIRST_CARD_ID, CARD_AUDIO_ID]],
    ['one card in a report that is pasted twice', 1, REPORT + REPORT, [FIRST_CARD_ID, FIRST_CARD_ID]],
  ])('counts %s as %i', (_description, quantity, text, instanceIds) => {
    expect(parseComponents(text + createSystemDevices(instanceIds), 'gpu')).toMatchObject([{ quantity }]);
  });

  it.each([
    ['36864MB', 36],
    ['6144MB', 6],
    ['4094MB', 4],
  ])('reads %s of installed RAM beside a Ryzen as %i GB', (size, capacityGb) => {
    expect(parseComponents(REPORT.replace('32768MB', size), 'ram')).toMatchObject([{ capacityGb }]);
  });

  it('counts monitors with the same model and id separately', () => {
    expect(parseComponents(REPORT + DISPLAY_RECORD, 'monitor')).toMatchObject([
      { quantity: 2, refreshHz: 165 },
    ]);
  });

  it.each(['Parsec Virtual Display Adapter', 'Citrix Indirect Display Adapter'])(
    'drops %s and its monitor',
    (name) => {
      const text = REPORT + DISPLAY_RECORD.replace('NVIDIA GeForce RTX 3070', name);

      expect(summarizeReport(text)).toEqual(summarizeReport(REPORT));
    },
  );

  it.each(['Intel(R) AI Boost', 'NPU Compute Accelerator Device'])('does not read %s as a GPU', (name) => {
    expect(parseNames(`${REPORT}Card name: ${name}`, 'gpu')).toEqual(['GeForce RTX 3070']);
  });

  it('keeps a GPU without a display mode and adds no monitor for it', () => {
    const text = `${REPORT}Card name: Intel(R) UHD Graphics 630\nCurrent Mode: Unknown`;

    expect(parseNames(text, 'gpu')).toEqual(['GeForce RTX 3070', 'UHD Graphics 630']);
    expect(parseNames(text, 'monitor')).toEqual(['27GP850']);
  });

  it.each(['unknown', ''])('names a monitor with the model %j after its resolution', (model) => {
    expect(parseNames(REPORT.replace('27GP850', model), 'monitor')).toEqual(['2560 × 1440']);
  });

  it.each(['System Product Name', 'To Be Filled By O.E.M.', 'OMEN 25L GT12', 'MS-7C56'])(
    'does not read %s as a board',
    (model) => {
      expect(parseNames(REPORT.replace('B550M AORUS PRO', model), 'motherboard')).toEqual([]);
    },
  );

  it.each([
    ['partitions of one drive', 'ADATA SX8200PNP', [210.2, 135, 135], 512, 1],
    ['two full drives', 'TOSHIBA HDWD120', [1907.7, 1907.7], 2000, 2],
    ['halves of a drive with a stated capacity', 'ST2000DM008-2FR102', [953.8, 953.8], 2000, 1],
    ['two drives and a reserved partition', 'KINGSTON SA400S37240G', [0.5, 228.3, 228.9], 240, 2],
  ])('infers %s from volume sizes', (_description, model, sizes, capacityGb, quantity) => {
    expect(parseComponents(REPORT + createVolumes(model, sizes), 'storage')).toMatchObject([
      { capacityGb, quantity },
    ]);
  });

  it.each(['', 'Msft Virtual Disk', 'HL-DT-ST DVDRAM GH24NSD1', 'Kingston DataTraveler 3.0 USB Device'])(
    'drops the volume of %j',
    (model) => {
      expect(parseNames(REPORT + createVolumes(model, [30]), 'storage')).toEqual([]);
    },
  );

  it('reads a headset that is listed for playback and capture once', () => {
    const text = `${REPORT}Description: Speakers (2- Razer BlackShark V2)\nDescription: Microphone (Razer BlackShark V2)`;

    expect(parseComponents(text, 'headset')).toMatchObject([{ name: 'BlackShark V2', quantity: 1 }]);
  });

  it('ignores system devices and generic input devices', () => {
    const text = `${REPORT}Device Name: USB Keyboard\n---\nSystem Devices\n---\nName: NVIDIA GeForce RTX 3070`;

    expect(summarizeReport(text)).toEqual(summarizeReport(REPORT));
  });
});
