import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import type { CatalogEntry } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';

import { getSuggestions } from './getSuggestions';
import { createSearchIndex, type SearchIndex } from './searchIndex';
import { sortChips } from './sortChips';

const indexesByType: Partial<Record<ComponentType, SearchIndex<CatalogEntry>>> = {};

function getSearchText(entry: CatalogEntry): string {
  const aliases = entry.perfScore === null ? [] : entry.aliases;
  return [`${entry.manufacturer} ${entry.name}`, entry.name, ...aliases].join('\n');
}

function createCatalogIndex(type: ComponentType): SearchIndex<CatalogEntry> {
  const entries = getCatalogEntries(type);
  // Products are already stored in order of popularity.
  const sortedEntries = entries.every((entry) => entry.perfScore !== null) ? sortChips(entries) : entries;
  return createSearchIndex(sortedEntries, getSearchText);
}

/** Returns the autosuggest entries of `type` for `query`, best first. */
export function searchCatalog(type: ComponentType, query: string): CatalogEntry[] {
  return getSuggestions(() => (indexesByType[type] ??= createCatalogIndex(type)), query);
}
