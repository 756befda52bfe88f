import {
  isSize,
  parseDecimalGb,
  parseMemoryGb,
  parseNumber,
  REFRESH_RATE,
  RESOLUTION,
} from '../text/measurements';
import { findValue, getValue, type Row, splitRow } from '../text/rows';
import { stripMarkup } from '../text/stripMarkup';
import type { ReportedDevice } from '../types';
import { findPeripherals } from './findPeripherals';

// Keys are translated, so rows are found by their order and the shape of their values.

/** The runtime diagnostics that can follow these lines repeat the hardware. */
const REPORT_LINE_COUNT = 400;
/** "#### " or "- " of a report that was reformatted as Markdown. */
const MARKDOWN_PREFIX = /^[\s#*-]+/;
const CPU_VENDOR = /^(?:GenuineIntel|AuthenticAMD)$/;
/** In an old report, the row after the vendor is not the brand. */
const CPU_BRAND = /Intel|AMD|Pentium|Celeron/;
/** "Windows 11 (64 bit)", "Ubuntu 24.04 (64-разрядная)" */
const OS_ARCHITECTURE = /\((?:32|64)\D{1,15}\)$/;
const GPU_VENDOR =
  /^(?:nvidia|geforce|amd|ati|radeon|advanced micro|intel|apple|qualcomm|x\.org|mesa|nouveau)\b/i;
const COUNT = /^\d{1,2}$/;
/** '(27.13" diag)' */
const DIAGONAL_INCHES = /\((\d+[.,]\d+)"/;
/** "(39,4 cm diag.)" */
const DIAGONAL_CENTIMETERS = /\((\d+[.,]\d+) ?(?:cm|см)/;
/** "1000G,500G,0B" */
const DRIVE_SIZES = /^\d+[BKMGT](?:, ?\d+[BKMGT])*$/;
const DRIVE_KIND = /SSD|HDD/;
const PERIPHERAL_KEY = /VR|Controller/;
const CENTIMETERS_PER_INCH = 2.54;
/** A 32-bit client wraps or caps larger sizes to this range. */
const MAX_UNRELIABLE_VRAM_GB = 4;

function readGpus(videoRows: readonly Row[], vramGb: number, hasLaptopHint: boolean): ReportedDevice[] {
  // Windows names the GPU twice, as "Driver" and "DirectX Card". The two differ on a laptop with two GPUs.
  const [driver = '', card = ''] = videoRows
    .map(({ value }) => value)
    .filter((value) => GPU_VENDOR.test(value));
  if (!driver.includes(card)) return [driver, card].map((name) => ({ type: 'gpu', name, hasLaptopHint }));
  return [
    {
      type: 'gpu',
      name: driver,
      hasLaptopHint,
      vramGb: vramGb > MAX_UNRELIABLE_VRAM_GB ? vramGb : undefined,
    },
  ];
}

function readDiagonalInches(rows: readonly Row[]): number | undefined {
  const centimeters = parseNumber(findValue(rows, DIAGONAL_CENTIMETERS), DIAGONAL_CENTIMETERS);
  return centimeters
    ? centimeters / CENTIMETERS_PER_INCH
    : parseNumber(findValue(rows, DIAGONAL_INCHES), DIAGONAL_INCHES);
}

/** Only the primary monitor is described. The others are named by their number. */
function readMonitors(videoRows: readonly Row[]): ReportedDevice[] {
  const monitorCount = Number(findValue(videoRows, COUNT));
  const primaryMonitor: ReportedDevice = {
    type: 'monitor',
    name: '',
    displayMode: findValue(videoRows, RESOLUTION),
    refreshHz: parseNumber(findValue(videoRows, REFRESH_RATE), REFRESH_RATE),
    sizeInch: readDiagonalInches(videoRows),
  };
  const otherNames = Array.from({ length: monitorCount - 1 }, (_, index) => `#${index + 2}`);
  return [primaryMonitor, ...otherNames.map((name): ReportedDevice => ({ type: 'monitor', name }))];
}

/** Drives with a size are not named SSD or HDD, because the Linux client lists every drive as an SSD. */
function readDrives(rows: readonly Row[]): ReportedDevice[] {
  return rows.flatMap(({ key, value }, index): ReportedDevice[] => {
    if (DRIVE_SIZES.test(value)) {
      return value
        .split(',')
        .map((size) => ({ type: 'storage', name: '', capacityGb: parseDecimalGb(size) }));
    }
    const kind = DRIVE_KIND.exec(key)?.[0];
    const isCountOnly = COUNT.test(value) && !DRIVE_SIZES.test(rows[index + 1]?.value ?? '');
    return kind && isCountOnly ? [{ type: 'storage', name: kind, quantity: Number(value) }] : [];
  });
}

/** The manufacturer, the model and the form factor are the last values before the CPU vendor. */
function readBoard(computerRows: readonly Row[]): ReportedDevice {
  const [manufacturer, name = ''] = computerRows
    .map(({ value }) => value)
    .filter(Boolean)
    .slice(-3);
  return { type: 'motherboard', name, manufacturer, isSystemModel: true };
}

/** RAM is the first size that directly follows a heading, which tells it from VRAM and disk space. */
function isMemoryRow({ key, value }: Row, previousLine = ''): boolean {
  return isSize(value) && (key === 'RAM' || previousLine.endsWith(':'));
}

export function readSteam(lines: readonly string[]): ReportedDevice[] {
  const plainLines = lines
    .slice(0, REPORT_LINE_COUNT)
    .map((line) => stripMarkup(line).replace(MARKDOWN_PREFIX, ''));
  const rows = plainLines.map(splitRow);
  const vendorIndex = rows.findIndex(({ value }) => CPU_VENDOR.test(value));
  const brandIndex = vendorIndex < 0 ? rows.findIndex(({ key }) => key === 'CPU Brand') : vendorIndex + 1;
  const brand = rows[brandIndex]?.value ?? '';
  const memoryRow = rows.find((row, index) => isMemoryRow(row, plainLines[index - 1]));
  const videoRows = rows.slice(brandIndex + 1, memoryRow && rows.indexOf(memoryRow));
  const vramGb = parseMemoryGb(videoRows.find(({ value }) => isSize(value))?.value ?? '') ?? 0;
  return [
    { type: 'cpu', name: CPU_BRAND.test(brand) ? brand : '' },
    { type: 'ram', name: '', visibleGb: parseMemoryGb(memoryRow?.value ?? '') },
    { type: 'os', name: rows.find(({ key }) => OS_ARCHITECTURE.test(key))?.key ?? '' },
    readBoard(rows.slice(0, Math.max(vendorIndex, 0))),
    ...readGpus(videoRows, vramGb, getValue(rows, 'Form Factor') === 'Laptop'),
    ...readMonitors(videoRows),
    ...readDrives(rows),
    ...findPeripherals(rows.filter(({ key }) => PERIPHERAL_KEY.test(key)).map(({ value }) => value)),
  ];
}
