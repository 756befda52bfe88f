import type { ComponentType } from '@/src/data/schemas/component';

import { startsWithManufacturer } from '../components/manufacturers';
import { getKeyType } from '../text/componentKeys';
import type { ReportedDevice } from '../types';
import { classifyText } from './classifyText';
import { readFields } from './readFields';
import { splitKeyedDevices, splitUnkeyedDevices } from './splitDevices';
import type { Field } from './splitFields';

/** A typed list is short. The limit bounds the time spent on a large file of another kind. */
const MAX_LIST_LENGTH = 12_000;
const MAX_LIST_LINE_COUNT = 300;
/** A key that is also the only description of the drive: "SSD: 1TB" */
const DRIVE_KIND = /ssd|hdd|nvme/i;
/** A further mention of one of these without a key refers to the same part. */
const SINGLE_MENTION_TYPES: readonly ComponentType[] = ['cpu', 'ram', 'motherboard', 'psu', 'case', 'os'];
/** Keys that also occur in text that is not about a computer. */
const AMBIGUOUS_LABEL =
  /^(?:board|cam|camera|case|chip|display|drive|edition|fan|power|screen|speaker|tower|video|wheel)s?$/i;

function isComputerPart({ label, type, value }: Field): boolean {
  if (!type) return false;
  return !AMBIGUOUS_LABEL.test(label) || startsWithManufacturer(value) || classifyText(value) !== undefined;
}

/** "| CPU | GPU | RAM |" */
function isTableHeader({ value }: Field): boolean {
  return value.includes('|') && getKeyType(value.slice(0, value.indexOf('|'))) !== undefined;
}

/** A repeated CPU key starts another computer, whose RAM must not be added to the first one's. */
function selectFirstComputer(fields: readonly Field[]): Field[] {
  const [firstCpu, ...otherCpus] = fields.filter(({ type }) => type === 'cpu');
  const repeatedCpu = otherCpus.find(({ label }) => label === firstCpu?.label);
  return fields.slice(0, repeatedCpu && fields.indexOf(repeatedCpu));
}

function readDevices({ label, type, value }: Field): ReportedDevice[] {
  const driveKind = DRIVE_KIND.exec(label)?.[0];
  return (type ? splitKeyedDevices(value, type) : splitUnkeyedDevices(value)).map((device) =>
    device.type === 'storage' && driveKind ? { ...device, name: `${device.name} (${driveKind})` } : device,
  );
}

/** Reads a typed list: keyed lines, nested lists, tables, or parts separated by commas. */
export function readFreeform(lines: readonly string[]): ReportedDevice[] {
  const listLines = lines.slice(0, MAX_LIST_LINE_COUNT).join('\n').slice(0, MAX_LIST_LENGTH).split('\n');
  const fields = selectFirstComputer(readFields(listLines).filter((field) => !isTableHeader(field)));
  const partFields = fields.some(isComputerPart) ? fields : fields.filter(({ type }) => !type);
  const keyedTypes = new Set(partFields.map(({ type }) => type));
  const devices: ReportedDevice[] = [];
  const isRepeatedMention = ({ type }: ReportedDevice): boolean =>
    SINGLE_MENTION_TYPES.includes(type)
      ? keyedTypes.has(type) || devices.some((device) => device.type === type)
      : type === 'gpu' && keyedTypes.has(type);
  for (const field of partFields) {
    for (const device of readDevices(field)) {
      if (device.type === field.type || !isRepeatedMention(device)) devices.push(device);
    }
  }
  return devices;
}
