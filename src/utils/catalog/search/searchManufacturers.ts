import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import type { ComponentType } from '@/src/data/schemas/component';

import { getSuggestions } from './getSuggestions';
import { createSearchIndex, type SearchIndex } from './searchIndex';

const indexesByType: Partial<Record<ComponentType, SearchIndex<string>>> = {};

function createManufacturerIndex(type: ComponentType): SearchIndex<string> {
  const entryCounts = new Map<string, number>();
  for (const { manufacturer } of getCatalogEntries(type)) {
    entryCounts.set(manufacturer, (entryCounts.get(manufacturer) ?? 0) + 1);
  }
  const manufacturers = [...entryCounts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([manufacturer]) => manufacturer);
  return createSearchIndex(manufacturers, (manufacturer) => manufacturer);
}

/** Returns the autosuggest manufacturers of `type`. Among equal matches, more catalog entries rank first. */
export function searchManufacturers(type: ComponentType, query: string): string[] {
  return getSuggestions(() => (indexesByType[type] ??= createManufacturerIndex(type)), query);
}
