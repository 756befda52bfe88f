import { getCatalogEntries } from '@/src/data/catalog/getCatalogEntries';
import { type CatalogEntry, isChipType } from '@/src/data/catalog/types';
import type { ComponentType } from '@/src/data/schemas/component';

import { getSuggestions } from './getSuggestions';
import { createSearchIndex, type SearchIndex } from './searchIndex';
import { sortChips } from './sortChips';

/** The line word that people shorten to "R": "Ryzen " in "Ryzen 5 3600". */
const RYZEN_PREFIX = /^Ryzen (?=\d )/;

const indexesByType: Partial<Record<ComponentType, SearchIndex<CatalogEntry>>> = {};

/** Returns the aliases, and the figure that people type after a name: "rtx 3060 12gb", "corsair 750w". */
function getKeywords(entry: CatalogEntry): readonly string[] {
  if (entry.type === 'cpu') {
    const shortName = entry.name.replace(RYZEN_PREFIX, 'R');
    return shortName === entry.name ? entry.aliases : [...entry.aliases, shortName];
  }
  if (entry.type === 'gpu') return entry.vramGb ? [...entry.aliases, `${entry.vramGb}GB`] : entry.aliases;
  if (entry.watts) return [`${entry.watts}W`];
  return entry.refreshHz ? [`${entry.refreshHz}Hz`] : [];
}

const appendLine = (text: string, line: string): string => `${text}\n${line}`;

function getSearchText(entry: CatalogEntry): string {
  return getKeywords(entry).reduce(appendLine, appendLine(entry.manufacturer, entry.name));
}

function createCatalogIndex(type: ComponentType): SearchIndex<CatalogEntry> {
  const entries = getCatalogEntries(type);
  // Products are already stored in order of popularity.
  const sortedEntries = entries.every((entry) => entry.perfScore !== null) ? sortChips(entries) : entries;
  return createSearchIndex(sortedEntries, getSearchText);
}

/** Builds the index of `type` on the first call. A form calls it early, so no keystroke waits for it. */
export function getCatalogIndex(type: ComponentType): SearchIndex<CatalogEntry> {
  return (indexesByType[type] ??= createCatalogIndex(type));
}

/** Returns the autosuggest entries of `type` for `query`, best first. */
export function searchCatalog(type: ComponentType, query: string): CatalogEntry[] {
  // A word can change a chip's score ("4060 mobile"), so such text is left to the matcher.
  const allowsExtraTerm = !isChipType(type);
  return getSuggestions(() => getCatalogIndex(type), query, { allowsExtraTerm });
}
