import { parseBinaryAsDecimalGb, parseDecimalGb, parseMemoryGb, parseNumber } from '../text/measurements';
import { MEMORY_TYPE } from '../text/memoryText';
import type { ReportedDevice } from '../types';
import { findPeripherals } from './findPeripherals';
import { readGpus, readMonitors } from './inxiGraphics';
import {
  DEVICE_KEYS,
  getField,
  getItems,
  getLeadingValue,
  getTextAfterKey,
  splitSections,
} from './inxiSections';

/** Where the name starts in output without a "model" key: "6 core Intel Core i5-9400F (-MCP-)" */
const CPU_NAME = /\b(?:Intel|AMD|Pentium|Celeron)\b.*/;
/** "Info: 2x 8-core" */
const SOCKET_COUNT = /: (\d)x \w+[ -]core/i;
/** "RAM: total: 16 GiB", "Memory: 15.5 GiB" or the total of "Memory: 1005.2/7901.6MB" */
const MEMORY_TOTAL =
  /\b(?:Memory|Mem|RAM): (?:total: )?(?:N\/A )?(?:available: )?(?:[\d.]+\/)?([\d.,]+ ?[MG]i?B)/;
const LAPTOP_CHASSIS = /\b(?:Type|Device): (?:laptop|notebook|convertible)/i;
const DIGIT = /\d/;

function readCpu(section: string): ReportedDevice {
  const name = getField(section, 'model') || getLeadingValue(CPU_NAME.exec(section)?.[0] ?? '');
  return { type: 'cpu', name, quantity: parseNumber(section, SOCKET_COUNT) };
}

function readBoard(section: string): ReportedDevice {
  const board = getTextAfterKey(section, 'Mobo');
  return { type: 'motherboard', name: getField(board, 'model'), manufacturer: getLeadingValue(board) };
}

/** Modules are listed only by `inxi -m`. */
function readMemory(section: string, fullText: string): ReportedDevice[] {
  const modules = getItems(section, DEVICE_KEYS)
    .map((item): ReportedDevice => ({
      type: 'ram',
      name: MEMORY_TYPE.exec(item)?.[0] ?? '',
      manufacturer: getField(item, 'manufacturer'),
      capacityGb: parseMemoryGb(getField(item, 'size')),
    }))
    .filter(({ capacityGb }) => capacityGb);
  if (modules.length > 0) return modules;
  return [{ type: 'ram', name: '', visibleGb: parseMemoryGb(MEMORY_TOTAL.exec(fullText)?.[1] ?? '') }];
}

/** Version 2 prints decimal "GB" and later versions binary "GiB". */
function readDrive(item: string): ReportedDevice {
  const size = getField(item, 'size');
  return {
    type: 'storage',
    name: getField(item, 'model'),
    manufacturer: getField(item, 'vendor'),
    capacityGb: size.includes('iB') ? parseBinaryAsDecimalGb(size) : parseDecimalGb(size),
    isRemovable: item.includes('USB') || item.includes('Removable'),
  };
}

export function readInxi(lines: readonly string[]): ReportedDevice[] {
  const sections = splitSections(lines);
  const fullText = [...sections.values()].join('');
  const getSection = (heading: string): string => sections.get(heading) ?? '';
  const getDeviceNames = (heading: string): string[] =>
    getItems(getSection(heading), DEVICE_KEYS).map(getLeadingValue);
  // A network device without a model number is a function of the chipset.
  const networkNames = getDeviceNames('Network').filter((name) => DIGIT.test(name));
  return [
    { type: 'os', name: getField(fullText, 'Distro') },
    readCpu(getSection('CPU')),
    readBoard(getSection('Machine')),
    ...readMemory(getSection('Memory'), fullText),
    ...readGpus(getSection('Graphics'), LAPTOP_CHASSIS.test(getSection('Machine'))),
    ...readMonitors(getSection('Graphics')),
    ...getItems(getSection('Drives'), ['ID', 'id']).map(readDrive),
    ...networkNames.map((name): ReportedDevice => ({ type: 'network', name })),
    ...findPeripherals(['Graphics', 'Audio'].flatMap(getDeviceNames)),
  ];
}
