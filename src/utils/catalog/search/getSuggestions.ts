import { querySearchIndex, type SearchIndex } from './searchIndex';
import { getQueryTerms } from './searchTokens';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 8;

/** Applies the autosuggest limits. `getIndex` is not called for a short query, so opening a form is free. */
export function getSuggestions<T>(getIndex: () => SearchIndex<T>, query: string): T[] {
  if (getQueryTerms(query).join('').length < MIN_QUERY_LENGTH) return [];
  return querySearchIndex(getIndex(), query, MAX_SUGGESTION_COUNT);
}
