import {
  DIAGONAL,
  parseBinaryAsDecimalGb,
  parseMemoryGb,
  parseNumber,
  REFRESH_RATE,
  RESOLUTION,
} from '../text/measurements';
import { splitQuantity } from '../text/splitQuantity';
import type { ReportedDevice } from '../types';

const OUTPUT_LINE_COUNT = 400;
/** "GPU 2: value" or "Display (27GL850): value", anywhere after the logo. Themes replace the colon. */
const FIELD =
  /\b(OS|Host|Board|Motherboard|CPU|GPU|Memory|RAM|Display|Resolution|Physical Disk)(?: ?\d)?(?: \(([^:]{1,80})\))? {0,12}(?::|->|[→➜❯›]| {2}) *(\S.*)/;
/** A field whose key is only an icon, from a private use area. */
const ICON_FIELD = /[\udc00-\uf8ff] {0,3}: (.+)/;
const KEYS_BY_VALUE_SHAPE: readonly (readonly [string, RegExp])[] = [
  ['CPU', /\(\d+\) @ /],
  ['GPU', /GeForce|Radeon|Graphics|\[(?:Discrete|Integrated)\]/],
  ['Display', /^\d+x\d+ /],
  ['Memory', /iB \(\d+%\)$/],
];
const WSL_MARKER = /Windows Subsystem for Linux|-microsoft-standard| on Windows 1\d/;
/** "(11.83 GiB)", or the total of "(1.20 GiB / 11.83 GiB, 10%)" */
const VRAM = /[\d.,]+ [MG]iB(?=\)|, \d+%)/;
/** The total of "2981MiB / 16024MiB", or the "31.2 GiB" of a theme that prints nothing else. */
const MEMORY_TOTAL = /\/.*|^[\d.,]+ ?Gi?B[^/]*$/;
/** The firmware's version field after a model: " 1.0", " (Rev X.0x)", " -CF", " Default string" */
const VERSION_SUFFIX = / \(?(?:(?:Rev )?[\dx]\.[\dx]+|-CF|Default string|System Version)\)?$/i;
/** The comma in "1920x1080, 2560x1440", but not in '2560x1440 in 27", 60 Hz' */
const MONITOR_SEPARATOR = /, (?=\d+x\d)/;

function readMonitors(name: string, value: string): ReportedDevice[] {
  return value
    .split(MONITOR_SEPARATOR)
    .filter((displayMode) => RESOLUTION.test(displayMode))
    .map((displayMode) => ({
      type: 'monitor',
      name,
      displayMode,
      sizeInch: parseNumber(displayMode, DIAGONAL),
      refreshHz: parseNumber(displayMode, REFRESH_RATE),
    }));
}

function restoreIconKey(line: string): string {
  const value = ICON_FIELD.exec(line)?.[1] ?? '';
  const key = KEYS_BY_VALUE_SHAPE.find(([, shape]) => shape.test(value))?.[0];
  return key ? `${key}: ${value}` : '';
}

function readField(line: string): ReportedDevice[] {
  const [, key, deviceName = '', value = ''] = FIELD.exec(line) ?? FIELD.exec(restoreIconKey(line)) ?? [];
  switch (key) {
    case 'OS':
      return [{ type: 'os', name: value }];
    case 'Host':
    case 'Board':
    case 'Motherboard':
      return [
        { type: 'motherboard', name: value.replace(VERSION_SUFFIX, ''), isSystemModel: key === 'Host' },
      ];
    case 'CPU':
      return [{ type: 'cpu', ...splitQuantity('cpu', value) }];
    case 'GPU':
      return [{ type: 'gpu', name: value, vramGb: parseMemoryGb(VRAM.exec(value)?.[0] ?? '') }];
    case 'Memory':
    case 'RAM':
      return [{ type: 'ram', name: '', visibleGb: parseMemoryGb(MEMORY_TOTAL.exec(value)?.[0] ?? '') }];
    case 'Display':
    case 'Resolution':
      return readMonitors(deviceName, value);
    case 'Physical Disk':
      return [
        {
          type: 'storage',
          name: deviceName,
          capacityGb: parseBinaryAsDecimalGb(value),
          isRemovable: value.includes('Removable'),
        },
      ];
    default:
      return [];
  }
}

/** Reads fastfetch and neofetch, which share their keys. Their "Disk" lines are mount points, not drives. */
export function readFetchOutput(lines: readonly string[]): ReportedDevice[] {
  const outputLines = lines.slice(0, OUTPUT_LINE_COUNT);
  const allDevices = outputLines.flatMap(readField);
  // A copied terminal can hold several runs, each starting with the operating system.
  const secondRunStart = allDevices.filter(({ type }) => type === 'os')[1];
  const devices = allDevices.slice(0, secondRunStart && allDevices.indexOf(secondRunStart));
  // Under WSL, the memory and the operating system are those of the virtual machine.
  if (outputLines.some((line) => WSL_MARKER.test(line)))
    return devices.filter(({ type }) => type !== 'ram' && type !== 'os');
  // With icons as keys, the swap line looks like a second memory line.
  const memory = devices.find(({ type }) => type === 'ram');
  return devices.filter((device) => device.type !== 'ram' || device === memory);
}
