import { isVirtualDisplay } from '../components/virtualDevices';
import { cleanName } from '../text/cleanName';
import { parseMemoryGb, parseNumber, REFRESH_RATE, RESOLUTION } from '../text/measurements';
import { getValue, type Row, splitRow } from '../text/rows';
import type { ReportedDevice } from '../types';
import { findPeripherals } from './findPeripherals';
import { inferDrives } from './inferDrives';
import { readInstalledMemory } from './readInstalledMemory';

/** DxDiag's "GB" is 1,000 MiB. */
const DECIMAL_GB_PER_UNIT = 1.048576;
/** The device in "Microphone (2- Logitech BRIO)" */
const AUDIO_DEVICE = /^[^(]*\((?:\d+- )?(.+)\)$/;
/** "Enum\ROOT\DISPLAY": an adapter that is created by software or attached by USB. */
const NON_GPU_DEVICE_KEY = /^Enum\\(?:ROOT|SWD|USB)\\/i;
/** "PCI\VEN_10DE&DEV_2484\4&1F2E3D&0&0008": the hardware id in group 1, then the location on the bus. */
const PCI_INSTANCE_ID = /^(PCI\\[^\\]+)\\./;
const MODEL_NUMBER = /\d\d/;

/** By the first three letters of `Monitor Id`. */
const MONITOR_MANUFACTURERS: Record<string, string> = {
  ACI: 'ASUS',
  ACR: 'Acer',
  AOC: 'AOC',
  AUS: 'ASUS',
  BNQ: 'BenQ',
  DEL: 'Dell',
  GBT: 'Gigabyte',
  GSM: 'LG',
  HPN: 'HP',
  HWP: 'HP',
  IVM: 'iiyama',
  LEN: 'Lenovo',
  MSI: 'MSI',
  PHL: 'Philips',
  SAM: 'Samsung',
  VSC: 'ViewSonic',
};

/** Splits `rows` into records that each start with `firstKey`. */
function splitRecords(rows: readonly Row[], firstKey: string): Row[][] {
  const records: Row[][] = [];
  let record: Row[] | undefined;
  for (const row of rows) {
    if (row.key === firstKey) records.push((record = []));
    // A rule of dashes starts the next section.
    if (row.key.startsWith('---')) record = undefined;
    record?.push(row);
  }
  return records;
}

/** Returns the number of PCI devices by `Device Key`, from the instance ids under "System Devices". */
function countPciDevices(rows: readonly Row[]): Map<string, number> {
  const instanceIds = new Set(rows.filter(({ key }) => key === 'Device ID').map(({ value }) => value));
  const countsByKey = new Map<string, number>();
  for (const instanceId of instanceIds) {
    const hardwareId = PCI_INSTANCE_ID.exec(instanceId)?.[1];
    if (!hardwareId) continue;
    const deviceKey = `Enum\\${hardwareId}`;
    countsByKey.set(deviceKey, (countsByKey.get(deviceKey) ?? 0) + 1);
  }
  return countsByKey;
}

/** A card has one record per monitor, and identical cards share a `Device Key`, so `displays` give no count. */
function readGpus(displays: readonly Row[][], countsByKey: ReadonlyMap<string, number>): ReportedDevice[] {
  const gpusByKey = new Map<string, ReportedDevice>();
  for (const display of displays) {
    const name = getValue(display, 'Card name');
    const deviceKey = getValue(display, 'Device Key');
    if (NON_GPU_DEVICE_KEY.test(deviceKey) || getValue(display, 'Device Type').startsWith('Display-Only'))
      continue;
    const vramGb = parseMemoryGb(getValue(display, 'Dedicated Memory'));
    gpusByKey.set(name + deviceKey, { type: 'gpu', name, vramGb, quantity: countsByKey.get(deviceKey) });
  }
  return [...gpusByKey.values()];
}

/** `Monitor Name` is a driver's name, which is generic unless it has a model number. */
function getMonitorName(monitor: readonly Row[]): string {
  const driverName = getValue(monitor, 'Monitor Name');
  return cleanName(getValue(monitor, 'Monitor Model')) || (MODEL_NUMBER.test(driverName) ? driverName : '');
}

/** A record lists several monitors when they mirror one another, and none when the monitor has no driver. */
function readMonitors(display: readonly Row[]): ReportedDevice[] {
  const currentMode = getValue(display, 'Current Mode');
  if (!RESOLUTION.test(currentMode) || isVirtualDisplay(getValue(display, 'Card name'))) return [];
  const monitors = splitRecords(display, 'Monitor Name');
  return (monitors.length > 0 ? monitors : [display]).map((monitor) => ({
    type: 'monitor',
    name: getMonitorName(monitor),
    manufacturer: MONITOR_MANUFACTURERS[getValue(monitor, 'Monitor Id').slice(0, 3)],
    displayMode: `${getValue(monitor, 'Native Mode')} ${currentMode}`,
    refreshHz: parseNumber(currentMode, REFRESH_RATE),
  }));
}

function readDrives(rows: readonly Row[]): ReportedDevice[] {
  const volumes = splitRecords(rows, 'Drive').map((volume) => ({
    model: getValue(volume, 'Model'),
    sizeGb: (parseMemoryGb(getValue(volume, 'Total Space')) ?? 0) * DECIMAL_GB_PER_UNIT,
  }));
  // A cloud drive has no model and an optical drive has no size.
  return inferDrives(volumes.filter(({ model, sizeGb }) => model && sizeGb > 0));
}

function readPeripherals(rows: readonly Row[]): ReportedDevice[] {
  const names = rows
    .filter(({ key }) => key === 'Description' || key === 'Device Name' || key === 'FriendlyName')
    .map(({ value }) => AUDIO_DEVICE.exec(value)?.[1] ?? value);
  return findPeripherals(names);
}

export function readDxdiag(lines: readonly string[]): ReportedDevice[] {
  const rows = lines.map(splitRow);
  const displays = splitRecords(rows, 'Card name');
  return [
    { type: 'os', name: getValue(rows, 'Operating System') },
    { type: 'cpu', name: getValue(rows, 'Processor') },
    readInstalledMemory(getValue(rows, 'Memory')),
    {
      type: 'motherboard',
      name: getValue(rows, 'System Model'),
      manufacturer: getValue(rows, 'System Manufacturer'),
      isSystemModel: true,
    },
    ...readGpus(displays, countPciDevices(rows)),
    ...displays.flatMap(readMonitors),
    ...readDrives(rows),
    ...readPeripherals(rows),
  ];
}
