import { z } from 'zod';

import type { CatalogEntry } from '@/src/data/catalog/types';
import {
  type ComponentInput,
  componentInputSchema,
  type ComponentType,
  getSection,
} from '@/src/data/schemas/component';
import { LIMITS } from '@/src/data/schemas/limits';

import { formatNumberInput, parseNumberInput } from './numberInput';

export const CAPACITY_UNITS = ['gb', 'tb'] as const;
const GB_PER_TB = 1000;
const MAX_STORAGE_TB = LIMITS.storageGb / GB_PER_TB;

export interface ComponentFormValues {
  type: ComponentType;
  name: string;
  manufacturer: string;
  quantity: number;
  /** In `capacityUnit` for storage. */
  capacityGb: string;
  capacityUnit: (typeof CAPACITY_UNITS)[number];
  watts: string;
  sizeInch: string;
  refreshHz: string;
  notes: string;
}

type CapacityValues = Pick<ComponentFormValues, 'capacityGb' | 'capacityUnit'>;

function formatCapacity(type: ComponentType, capacityGb: number | null, locale: string): CapacityValues {
  if (type === 'storage' && capacityGb !== null && capacityGb % GB_PER_TB === 0) {
    return { capacityGb: formatNumberInput(capacityGb / GB_PER_TB, locale), capacityUnit: 'tb' };
  }
  return { capacityGb: formatNumberInput(capacityGb, locale), capacityUnit: 'gb' };
}

function parseCapacity(
  { type, capacityGb, capacityUnit }: ComponentFormValues,
  context: z.RefinementCtx,
): ReturnType<typeof parseNumberInput> {
  const capacity = parseNumberInput(capacityGb);
  const isTerabytes = type === 'storage' && capacityUnit === 'tb' && typeof capacity === 'number';
  if (!isTerabytes) return capacity;
  // `componentInputSchema` would state this limit in GB, beneath a field that is in TB.
  if (capacity > MAX_STORAGE_TB) {
    context.addIssue({ code: 'too_big', origin: 'number', maximum: MAX_STORAGE_TB, path: ['capacityGb'] });
  }
  return Math.round(capacity * GB_PER_TB);
}

/** Fields that the chosen type does not show are dropped, whatever they held. */
export const componentFormSchema = z.preprocess(
  (values: ComponentFormValues, context) => ({
    ...values,
    section: getSection(values.type),
    manufacturer: values.manufacturer.trim() || null,
    capacityGb: values.type === 'ram' || values.type === 'storage' ? parseCapacity(values, context) : null,
    watts: values.type === 'psu' ? parseNumberInput(values.watts) : null,
    sizeInch: values.type === 'monitor' ? parseNumberInput(values.sizeInch) : null,
    refreshHz: values.type === 'monitor' ? parseNumberInput(values.refreshHz) : null,
  }),
  componentInputSchema,
);

export function createComponentFormValues(component: ComponentInput, locale: string): ComponentFormValues {
  return {
    type: component.type,
    name: component.name,
    manufacturer: component.manufacturer ?? '',
    quantity: component.quantity,
    ...formatCapacity(component.type, component.capacityGb, locale),
    watts: formatNumberInput(component.watts, locale),
    sizeInch: formatNumberInput(component.sizeInch, locale),
    refreshHz: formatNumberInput(component.refreshHz, locale),
    notes: component.notes,
  };
}

/** Returns the form values that `entry` fixes. */
export function getSuggestedValues(entry: CatalogEntry, locale: string): Partial<ComponentFormValues> {
  const names = { name: entry.name, manufacturer: entry.manufacturer };
  if (entry.perfScore !== null) return names;
  return {
    ...names,
    ...(entry.quantity && { quantity: entry.quantity }),
    ...(entry.capacityGb && formatCapacity(entry.type, entry.capacityGb, locale)),
    ...(entry.watts && { watts: formatNumberInput(entry.watts, locale) }),
    ...(entry.sizeInch && { sizeInch: formatNumberInput(entry.sizeInch, locale) }),
    ...(entry.refreshHz && { refreshHz: formatNumberInput(entry.refreshHz, locale) }),
  };
}
