import { isSize, parseBinaryAsDecimalGb } from '../text/measurements';
import { findValue, type Row } from '../text/rows';
import type { ReportedDevice } from '../types';
import { readInstalledMemory } from './readInstalledMemory';

// Keys and section names are translated, but the order of rows and the shape of values are not.

/** A tab, or the spaces that replace it in a pasted copy. */
const COLUMN_SEPARATOR = /\t\s*| {2,}/;
/** The English keys that are read, for a pasted copy whose tabs became single spaces. */
const ENGLISH_KEY =
  /^(?:OS Name|System (?:Manufacturer|Model|Type)|Processor|BaseBoard \w+|\w+ Physical Memory(?: \(RAM\))?|Name|PNP Device ID|Adapter (?:Type|Description)|Model|Bytes\/Sector|Size)(?= )/;
/** ", 3900 Mhz, 8 Core(s), 16 Logical Processor(s)" */
const PROCESSOR_DETAILS = /[,、] ?\d{3,4} ?(?:mhz|мгц).*/i;
const WINDOWS_NAME = /\bWindows\W+(?:\d|Vista|XP|Server)/i;
/** "x64-based PC" */
const SYSTEM_TYPE = /x64|x86|ARM64/i;
/** "C:\Windows" */
const DIRECTORY = /^[a-z]:\\/i;
/** "PCI\VEN_10DE&DEV_2484" */
const HARDWARE_ID = /^(?:PCI|ACPI|USB)\\/;
/** "[00000001] Intel(R) Wi-Fi 6 AX200" */
const NETWORK_ADAPTER_INDEX = /^\[\d{8}\] /;
/** "476.94 GB (512,105,932,800 bytes)" */
const DISK_SIZE = /^[\d.,]+ ?[GTГТ]\S \(/;

const SUMMARY_ROW_COUNT = 100;
/** BIOS version, SMBIOS version and BIOS mode. */
const BIOS_ROW_COUNT = 3;
/** Manufacturer, product and version. */
const BOARD_ROW_COUNT = 3;
const DISPLAY_ADAPTER_ROW_COUNT = 7;
const DISK_ROW_COUNT = 11;
const NETWORK_ADAPTER_ROW_COUNT = 5;
const SECTOR_SIZES = ['512', '4096'];

function splitColumns(line: string): Row {
  const text = line.includes('\t') ? line.trim() : line.trim().replace(ENGLISH_KEY, '$&\t');
  const separator = COLUMN_SEPARATOR.exec(text);
  if (!separator) return { key: text, value: '' };
  return { key: text.slice(0, separator.index), value: text.slice(separator.index).trim() };
}

/** The board's rows lie between the BIOS rows and the Windows directory. Windows 7 has none. */
function findBoardRows(summary: readonly Row[]): Row[] {
  const biosModeRow = summary.filter(({ key }) => key.includes('BIOS'))[BIOS_ROW_COUNT - 1];
  const directoryIndex = summary.findIndex(({ value }) => DIRECTORY.test(value));
  const rows =
    biosModeRow && directoryIndex > 0 ? summary.slice(summary.indexOf(biosModeRow) + 1, directoryIndex) : [];
  return rows.length > BOARD_ROW_COUNT ? rows : summary.filter(({ key }) => key.includes('BaseBoard'));
}

function readBoard(summary: readonly Row[]): ReportedDevice {
  const [manufacturer, product] = findBoardRows(summary).map(({ value }) => value);
  // "Other OS Description", two rows below the name, holds this language's "Not Available".
  const unavailableText = summary[summary.findIndex(({ value }) => WINDOWS_NAME.test(value)) + 2]?.value;
  if (product && (product !== unavailableText || /\d/.test(product)))
    return { type: 'motherboard', name: product, manufacturer };

  const typeIndex = summary.findIndex(({ value }) => SYSTEM_TYPE.test(value));
  const name = summary[typeIndex - 1]?.value ?? '';
  return { type: 'motherboard', name, manufacturer: summary[typeIndex - 2]?.value, isSystemModel: true };
}

function readSummary(summary: readonly Row[]): ReportedDevice[] {
  const values = summary.map(({ value }) => value);
  const processors = values.filter((value) => PROCESSOR_DETAILS.test(value));
  return [
    { type: 'os', name: findValue(summary, WINDOWS_NAME) },
    ...processors.map((value): ReportedDevice => ({
      type: 'cpu',
      name: value.replace(PROCESSOR_DETAILS, ''),
    })),
    readInstalledMemory(values.find(isSize) ?? ''),
    readBoard(summary),
  ];
}

/** Only a display adapter lists an INF file, or a type "chip, vendor compatible" before its name again. */
function isDisplayAdapter(name: string, rowsAfterId: readonly Row[]): boolean {
  const [adapterType = '', description, , , , infFile = ''] = rowsAfterId.map(({ value }) => value);
  return infFile.includes('.inf') || (description === name && adapterType.includes(','));
}

/** Returns the device whose record has its distinctive row at `index`. */
function readDevice({ value }: Row, index: number, rows: readonly Row[]): ReportedDevice[] {
  const name = rows[index - 1]?.value ?? '';
  if (HARDWARE_ID.test(value))
    return isDisplayAdapter(name, rows.slice(index + 1, index + DISPLAY_ADAPTER_ROW_COUNT))
      ? [{ type: 'gpu', name }]
      : [];
  if (SECTOR_SIZES.includes(value)) {
    const size = findValue(rows.slice(index, index + DISK_ROW_COUNT), DISK_SIZE);
    return size ? [{ type: 'storage', name, capacityGb: parseBinaryAsDecimalGb(size) }] : [];
  }
  if (NETWORK_ADAPTER_INDEX.test(value)) {
    const hardwareId = findValue(rows.slice(index, index + NETWORK_ADAPTER_ROW_COUNT), HARDWARE_ID);
    return hardwareId ? [{ type: 'network', name: value.replace(NETWORK_ADAPTER_INDEX, '') }] : [];
  }
  return [];
}

export function readMsinfo32(lines: readonly string[]): ReportedDevice[] {
  const rows = lines.map(splitColumns);
  return [...readSummary(rows.slice(0, SUMMARY_ROW_COUNT)), ...rows.flatMap(readDevice)];
}
