import { findCandidates, findItems, type SearchIndex } from './searchIndex';
import { getQueryTerms } from './searchTokens';

interface SuggestionOptions {
  /** Retries a query that has no match without one of its terms: "logitech g502 mouse". */
  allowsExtraTerm?: boolean;
}

const MIN_QUERY_LENGTH = 2;
/** A shorter remainder matches unrelated items: the "my" of "my keyboard". */
const MIN_REMAINDER_LENGTH = 3;
const MAX_SUGGESTION_COUNT = 8;
/** "g502" */
const DIGIT = /\d/;

/** Omits the term that the fewest items contain first. The first term with a digit, the model number, stays. */
function findItemsWithoutOneTerm<T>(index: SearchIndex<T>, terms: readonly string[]): T[] {
  const modelTerm = terms.find((term) => DIGIT.test(term));
  const optionalTerms = terms
    .filter((term) => term !== modelTerm)
    .map((term) => ({ term, itemCount: findCandidates(index, [term]).length }))
    .sort((first, second) => first.itemCount - second.itemCount);
  for (const { term: omittedTerm, itemCount } of optionalTerms) {
    const remainingTerms = terms.filter((term) => term !== omittedTerm);
    if (remainingTerms.join('').length < MIN_REMAINDER_LENGTH) continue;
    const items = findItems(index, remainingTerms, MAX_SUGGESTION_COUNT);
    // A term that no item contains would fail every later retry.
    if (items.length > 0 || itemCount === 0) return items;
  }
  return [];
}

/** Applies the autosuggest limits. `getIndex` is not called for a short query, so opening a form is free. */
export function getSuggestions<T>(
  getIndex: () => SearchIndex<T>,
  query: string,
  { allowsExtraTerm = false }: SuggestionOptions = {},
): T[] {
  const terms = getQueryTerms(query);
  if (terms.join('').length < MIN_QUERY_LENGTH) return [];
  const index = getIndex();
  const items = findItems(index, terms, MAX_SUGGESTION_COUNT);
  return items.length === 0 && allowsExtraTerm ? findItemsWithoutOneTerm(index, terms) : items;
}
