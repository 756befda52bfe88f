import {
  COMPONENT_TYPES,
  type ComponentInput,
  componentInputSchema,
  createComponentInput,
} from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';
import { sliceText } from '@/src/utils/format/sliceText';

import { cleanName } from '../text/cleanName';
import type { ComponentFields, ReportedDevice } from '../types';
import { buildCpu, buildGpu } from './buildChip';
import { buildDrive } from './buildDrive';
import { buildMemory } from './buildMemory';
import { buildMonitor } from './buildMonitor';
import { buildMotherboard } from './buildMotherboard';
import { buildOperatingSystem } from './buildOperatingSystem';
import { buildPowerSupply, buildProduct } from './buildProduct';
import { type CpuContext, getCpuContext } from './cpuContext';

/** Bounds the catalog lookups for a file that repeats itself. No real report comes near it. */
const MAX_DEVICE_COUNT = 200;

type NumericField = 'capacityGb' | 'watts' | 'sizeInch' | 'refreshHz';

/** Returns `null` for a device that an owner would not record. */
function buildFields(device: ReportedDevice, cpu: CpuContext): ComponentFields | null {
  switch (device.type) {
    case 'cpu':
      return buildCpu(device);
    case 'gpu':
      return buildGpu(device, cpu);
    case 'ram':
      return buildMemory(device, cpu);
    case 'motherboard':
      return buildMotherboard(device, cpu);
    case 'storage':
      return buildDrive(device);
    case 'psu':
      return buildPowerSupply(device);
    case 'os':
      return buildOperatingSystem(device);
    case 'monitor':
      return buildMonitor(device);
    default:
      return buildProduct(device);
  }
}

/** An out-of-range number is dropped on its own, so that the component is kept. */
function getValidNumber(fields: ComponentFields, field: NumericField): number | null {
  return componentInputSchema.shape[field].safeParse(fields[field] ?? null).data ?? null;
}

function buildComponent(device: ReportedDevice, cpu: CpuContext): ComponentInput[] {
  const fields = buildFields(device, cpu);
  const name = sliceText(fields?.name ?? '', LIMITS.componentNameLength).trim();
  if (!fields || !name) return [];
  return [
    createComponentInput(device.type, {
      name,
      manufacturer: sliceText(fields.manufacturer ?? '', LIMITS.manufacturerLength).trim() || null,
      quantity: fields.quantity ?? device.quantity ?? 1,
      capacityGb: getValidNumber(fields, 'capacityGb'),
      watts: getValidNumber(fields, 'watts'),
      sizeInch: getValidNumber(fields, 'sizeInch'),
      refreshHz: getValidNumber(fields, 'refreshHz'),
    }),
  ];
}

/** Adds up the quantities of `items` whose other fields are equal. */
function mergeIdentical<Item extends { quantity?: number }>(items: readonly Item[]): Item[] {
  const itemsByKey = new Map<string, Item>();
  for (const item of items) {
    const { quantity = 1, ...fields } = item;
    const key = JSON.stringify(fields);
    itemsByKey.set(key, { ...item, quantity: quantity + (itemsByKey.get(key)?.quantity ?? 0) });
  }
  return [...itemsByKey.values()];
}

/** Returns 20 fans as components of 16 and 4, and a quantity of 0 as none. */
function splitAtQuantityLimit(component: ComponentInput): ComponentInput[] {
  const length = Math.min(Math.ceil(component.quantity / LIMITS.quantity), LIMITS.componentCount);
  return Array.from({ length }, (_, index) => ({
    ...component,
    quantity: Math.min(LIMITS.quantity, component.quantity - index * LIMITS.quantity),
  }));
}

/** Returns valid components in the order of `COMPONENT_TYPES`, and in report order within a type. */
export function buildComponents(reportedDevices: readonly ReportedDevice[]): ComponentInput[] {
  const devices = reportedDevices.slice(0, MAX_DEVICE_COUNT).map((device) => ({
    ...device,
    name: cleanName(device.name),
    manufacturer: cleanName(device.manufacturer ?? ''),
  }));
  const cpu = getCpuContext(devices);
  // Merging first lets a generated RAM name state the total of its modules.
  const components = mergeIdentical(devices).flatMap((device) => buildComponent(device, cpu));
  return mergeIdentical(components)
    .flatMap(splitAtQuantityLimit)
    .sort((first, second) => COMPONENT_TYPES.indexOf(first.type) - COMPONENT_TYPES.indexOf(second.type));
}
