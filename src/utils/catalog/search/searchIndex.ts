import { type CompactText, createCompactText, createPhrase, findPhrase, type MatchMode } from './findPhrase';
import { getQueryTerms } from './searchTokens';

interface SearchRecord<T> {
  item: T;
  text: CompactText;
}

export interface SearchIndex<T> {
  records: readonly SearchRecord<T>[];
}

type RankPredicate = (text: CompactText) => boolean;

/** A shorter last term is treated as a prefix: "v" means "Valorant" before "Grand Theft Auto V". */
const MIN_WHOLE_WORD_LENGTH = 3;

/** `getText` may return several names of an item, one per line. The order of `items` breaks ranking ties. */
export function createSearchIndex<T>(items: readonly T[], getText: (item: T) => string): SearchIndex<T> {
  return { records: items.map((item) => ({ item, text: createCompactText(getText(item)) })) };
}

/** Returns one predicate per rank, best first. */
function createRankPredicates(terms: readonly string[]): RankPredicate[] {
  const phrase = createPhrase(terms);
  const termPhrases = terms.map((term) => createPhrase([term]));
  const canEndWord = (terms.at(-1) ?? '').length >= MIN_WHOLE_WORD_LENGTH;
  const hasEveryTerm = (text: CompactText, mode: MatchMode): boolean =>
    termPhrases.every((termPhrase) => findPhrase(text, termPhrase, mode) !== null);
  return [
    (text) => findPhrase(text, phrase, 'exact') !== null,
    (text) => canEndWord && findPhrase(text, phrase, 'whole') !== null,
    (text) => findPhrase(text, phrase, 'prefix') === 0,
    (text) => findPhrase(text, phrase, 'prefix') !== null,
    (text) => hasEveryTerm(text, 'whole'),
    (text) => hasEveryTerm(text, 'prefix'),
    (text) => hasEveryTerm(text, 'fragment'),
  ];
}

/** Returns up to `limit` items that contain every term of `query`, best first. A blank query matches all. */
export function querySearchIndex<T>(index: SearchIndex<T>, query: string, limit: number): T[] {
  if (query.trim() === '') return index.records.slice(0, limit).map(({ item }) => item);
  const terms = getQueryTerms(query);
  if (terms.length === 0) return [];

  // The last term is usually the model number, which eliminates the most records.
  const candidates = terms.reduceRight(
    (records, term) => records.filter((record) => record.text.value.includes(term)),
    index.records,
  );

  const matches = new Set<SearchRecord<T>>();
  for (const hasRank of createRankPredicates(terms)) {
    for (const record of candidates) {
      if (matches.size >= limit) break;
      if (hasRank(record.text)) matches.add(record);
    }
  }
  return [...matches].map(({ item }) => item);
}
