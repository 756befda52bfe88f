import type { TFunction } from 'i18next';

import type { CatalogEntry, ChipEntry } from '@/src/data/catalog/types';
import type { ComponentInput } from '@/src/data/schemas/component';
import { identifyComponent } from '@/src/utils/rig/identifyComponent';

import { formatGb, joinDetails } from './formatValues';

type NumericFields = Partial<Pick<ComponentInput, 'capacityGb' | 'watts' | 'sizeInch' | 'refreshHz'>>;

function formatNumericFields(
  { capacityGb, watts, sizeInch, refreshHz }: NumericFields,
  t: TFunction,
): string {
  return joinDetails([
    capacityGb ? formatGb(capacityGb, t) : null,
    watts ? t('format.watts', { value: watts }) : null,
    sizeInch ? t('format.inches', { value: sizeInch }) : null,
    refreshHz ? t('format.hertz', { value: refreshHz }) : null,
  ]);
}

function formatChipFact(entry: ChipEntry, t: TFunction): string {
  if (entry.type === 'cpu') return t('format.cores', { count: entry.coreCount });
  return entry.vramGb === null ? '' : formatGb(entry.vramGb, t);
}

/** Returns the core count or VRAM of a recognized chip, unless its possible variants differ in it. */
function formatCatalogFact(component: ComponentInput, t: TFunction): string {
  const [fact = '', ...otherFacts] = identifyComponent(component).map((entry) => formatChipFact(entry, t));
  return otherFacts.every((otherFact) => otherFact === fact) ? fact : '';
}

function prefixQuantity(quantity: number, detail: string): string {
  if (quantity === 1) return detail;
  return detail ? `${quantity} × ${detail}` : `× ${quantity}`;
}

/** Returns the figures of a component: "8 cores", "2 × 16 GB", "27″ · 165 Hz", or an empty string. */
export function formatComponentDetail(component: ComponentInput, t: TFunction): string {
  return prefixQuantity(
    component.quantity,
    formatNumericFields(component, t) || formatCatalogFact(component, t),
  );
}

/** Returns the type with the figures that the user entered: "Memory · 2 × 16 GB". */
export function formatComponentLabel(component: ComponentInput, t: TFunction): string {
  return joinDetails([
    t(`componentType.${component.type}`),
    prefixQuantity(component.quantity, formatNumericFields(component, t)),
  ]);
}

export function formatCatalogDetail(entry: CatalogEntry, t: TFunction): string {
  const figures =
    entry.perfScore === null
      ? prefixQuantity(entry.quantity ?? 1, formatNumericFields(entry, t))
      : formatChipFact(entry, t);
  return joinDetails([entry.manufacturer, figures]);
}
