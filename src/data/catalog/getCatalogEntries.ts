import type { ComponentType } from '../schemas/component';
import { getCpuEntries } from './cpus/getCpuEntries';
import { getGpuEntries } from './gpus/getGpuEntries';
import { getProductEntries } from './products/getProductEntries';
import type { CatalogEntry } from './types';

export function getCatalogEntries(type: ComponentType): readonly CatalogEntry[] {
  if (type === 'cpu') return getCpuEntries();
  if (type === 'gpu') return getGpuEntries();
  return getProductEntries(type);
}
