import type { ComponentType } from '@/src/data/schemas/component';

import { getKeyType } from '../text/componentKeys';
import { parseBinaryAsDecimalGb, parseMemoryGb, parseNumber, REFRESH_RATE } from '../text/measurements';
import { MEMORY_TYPE } from '../text/memoryText';
import type { ReportedDevice } from '../types';
import { findPeripherals } from './findPeripherals';

const SUMMARY_LINE_COUNT = 200;
/** "45 °C", also with an undecoded degree sign */
const TEMPERATURE = /\s\d{1,3} ?[^\w\s()-]{1,2}[CFС](?: .*|$)/;
/** "931GB " or "4095MB " */
const SIZE_PREFIX = /^[\d.,]+ ?[MGTМГТ][BoБ] /;
/** "(SATA (SSD))", "(U3E1)", "(ASUStek Computer Inc)" */
const TRAILING_DETAIL = / \((?:[^()]|\([^()]*\))*\)$/;
/** " (1920x1080@60Hz)", or " @ 1024x768" in old versions */
const DISPLAY_MODE = /(?:\(|@ )\d{3,5}x\d{3,4}.*/;
const GPU_VENDOR = /\b(?:nvidia|geforce|ati|amd|radeon|intel)\b/i;
/** "Specification  Intel Core i7-8750H CPU @ 2.20GHz" in the details of a full export */
const CPU_SPECIFICATION = /^\s*Specification:?\s+(?=.*(?:Intel|AMD))/;
/** "@ 2.20GHz": below 3 GHz */
const LAPTOP_BASE_CLOCK = /@ [12][.,]\d+ ?GHz/;

/** Returns the lines under each heading of the summary, which ends where a heading repeats. */
function readSections(lines: readonly string[]): Map<ComponentType, string[]> {
  const sections = new Map<ComponentType, string[]>();
  let sectionLines: string[] = [];
  for (const line of lines.slice(0, SUMMARY_LINE_COUNT)) {
    const type = line.trim() === 'Audio' ? 'soundcard' : getKeyType(line.trim());
    if (type && sections.has(type)) break;
    if (type) sections.set(type, (sectionLines = []));
    else sectionLines.push(line.replace(TEMPERATURE, '').trim());
  }
  return sections;
}

function getDeviceName(line: string): string {
  return line.replace(SIZE_PREFIX, '').replace(TRAILING_DETAIL, '');
}

/** The VRAM prefix is ignored: it wraps at 4 GB. */
function readGraphicsLine(line: string, hasLaptopHint: boolean): ReportedDevice[] {
  const displayMode = DISPLAY_MODE.exec(line)?.[0];
  if (displayMode) {
    const refreshHz = parseNumber(displayMode, REFRESH_RATE);
    return [{ type: 'monitor', name: line.replace(DISPLAY_MODE, ''), displayMode, refreshHz }];
  }
  return GPU_VENDOR.test(line) ? [{ type: 'gpu', name: getDeviceName(line), hasLaptopHint }] : [];
}

function readDrive(line: string): ReportedDevice {
  return {
    type: 'storage',
    name: getDeviceName(line),
    capacityGb: parseBinaryAsDecimalGb(line),
    isRemovable: line.includes('(USB'),
  };
}

export function readSpeccy(lines: readonly string[]): ReportedDevice[] {
  const sections = readSections(lines);
  const getFirstLine = (type: ComponentType): string => sections.get(type)?.[0] ?? '';
  const graphicsLines = sections.get('gpu') ?? [];
  const cpuSpecification = lines.find((line) => CPU_SPECIFICATION.test(line))?.replace(CPU_SPECIFICATION, '');
  // The summary can lack the CPU model. A low base clock with active Intel graphics is typical of a laptop.
  const hasLaptopHint =
    LAPTOP_BASE_CLOCK.test(getFirstLine('cpu')) && graphicsLines.some((line) => line.includes('Intel'));
  return [
    { type: 'os', name: getFirstLine('os') },
    { type: 'cpu', name: cpuSpecification ?? getFirstLine('cpu') },
    {
      type: 'ram',
      name: MEMORY_TYPE.exec(getFirstLine('ram'))?.[0] ?? '',
      visibleGb: parseMemoryGb(getFirstLine('ram')),
    },
    { type: 'motherboard', name: getDeviceName(getFirstLine('motherboard')) },
    ...graphicsLines.flatMap((line) => readGraphicsLine(line, hasLaptopHint)),
    ...(sections.get('storage') ?? []).filter((line) => SIZE_PREFIX.test(line)).map(readDrive),
    ...findPeripherals(sections.get('soundcard') ?? []),
  ];
}
