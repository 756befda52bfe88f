import { REPORTS } from '@/dev/samples/systemReports';
import { parseComponents, parseNames, summarizeReport } from '@/tests/support/reportQueries';

const REPORT = REPORTS.steam;
const replaceDriver = (driver: string) => REPORT.replace(/NVIDIA Corporation.*/, driver);

describe('a Steam report', () => {
  it('gives one GPU whatever the number of logical cards', () => {
    expect(summarizeReport(REPORT)).toEqual([
      'cpu: AMD | Ryzen 7 3700X',
      'gpu: NVIDIA | GeForce RTX 2070',
      'ram: 16 GB',
      'motherboard: ASRock | B450M Pro4',
      'os: Manjaro Linux',
      'monitor: 1920 × 1080',
    ]);
  });

  it.each([
    ['translated keys', REPORT.replace(/^(?! *FCMOV)[^:\n]+:/gm, 'Clé :')],
    ['translated units', REPORT.replace(/M[Bb]$/gm, 'МБ').replace('Hz', 'Гц')],
    ['no indentation', REPORT.replace(/^ +/gm, '')],
    ['Markdown', REPORT.replace(/^\b/gm, '#### ').replace(/^ +/gm, '- ')],
    ['negative VRAM', REPORT.replace('8192 MB', '-2048 MB')],
    ['trailing diagnostics', `${REPORT}"renderer" : "AMD Radeon RX 6600",\n"memory" : "64 GB"`],
  ])('is read with %s', (_description, text) => {
    expect(summarizeReport(text)).toEqual(summarizeReport(REPORT));
  });

  it.each([
    ['AMD AMD Radeon RX 6600 (navi23, LLVM 15.0.7, DRM 3.49, 6.1.0)', ['Radeon RX 6600']],
    ['Intel Open Source Technology Center Mesa DRI Intel(R) HD Graphics 520 (SKL GT2)', ['HD Graphics 520']],
    ['X.Org AMD NAVY_FLOUNDER (DRM 3.40.0, LLVM 11.0.1)', ['NAVY_FLOUNDER']],
    ['NVIDIA GeForce GTX 980\nDirectX Card: NVIDIA GeForce GTX 980', ['GeForce GTX 980']],
    [
      'Intel(R) UHD Graphics 630\nDirectX Card: NVIDIA GeForce GTX 980',
      ['UHD Graphics 630', 'GeForce GTX 980'],
    ],
    ['Mesa llvmpipe (LLVM 15.0.7, 256 bits)', []],
  ])('reads the driver %j', (driver, expected) => {
    expect(parseNames(replaceDriver(driver), 'gpu')).toEqual(expected);
  });

  it('gives no CPU without a brand', () => {
    expect(parseNames(REPORT.replace(/CPU Brand.*/, 'CPU Family: 0x17'), 'cpu')).toEqual([]);
  });

  it('describes the primary monitor and numbers the others', () => {
    expect(parseComponents(REPORT.replace('Monitors:  1', 'Monitors:  2'), 'monitor')).toMatchObject([
      { name: '1920 × 1080', sizeInch: 24, refreshHz: 144 },
      { name: '#2', sizeInch: null, refreshHz: null },
    ]);
  });

  it.each([
    ['Number of SSDs: 3\nSSD sizes: 1000G,1000G,0B', [{ name: '1 TB', capacityGb: 1000, quantity: 2 }]],
    ['Number of SSDs: 0\nNumber of HDDs: 2', [{ name: 'HDD', capacityGb: null, quantity: 2 }]],
    ['Number of SSDs: 0\nNumber of HDDs: 0', []],
  ])('reads the drives of %j', (storage, expected) => {
    expect(parseComponents(`${REPORT}Storage:\n${storage}`, 'storage')).toMatchObject(expected);
  });

  it('reads a VR headset', () => {
    expect(parseNames(`${REPORT}VR Headset: Valve Index`, 'vr_headset')).toEqual(['Index']);
  });
});
