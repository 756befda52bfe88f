import { getQueryTerms, getTermPattern, tokenizeText } from './searchTokens';

interface SearchRecord<T> {
  item: T;
  /** " core i 5 8400 " */
  spacedText: string;
  /** "corei58400" between line breaks. */
  compactText: string;
}

export interface SearchIndex<T> {
  records: readonly SearchRecord<T>[];
}

type RecordPredicate = (record: SearchRecord<unknown>) => boolean;

/** A shorter query is the start of a word: "v" means "Valorant" before "Grand Theft Auto V". */
const MIN_WHOLE_WORD_LENGTH = 3;

/** `getText` may return several names of an item, one per line. The order of `items` breaks ranking ties. */
export function createSearchIndex<T>(items: readonly T[], getText: (item: T) => string): SearchIndex<T> {
  const records = items.map((item) => {
    const tokens = tokenizeText(getText(item));
    return { item, spacedText: ` ${tokens.join(' ')} `, compactText: `\n${tokens.join('')}\n` };
  });
  return { records };
}

function createPatternPredicate(patterns: readonly string[]): RecordPredicate {
  const expressions = patterns.map((pattern) => new RegExp(pattern));
  return ({ spacedText }) => expressions.every((expression) => expression.test(spacedText));
}

/** Returns one predicate per rank, best first. */
function createRankPredicates(terms: readonly string[]): RecordPredicate[] {
  const compactQuery = terms.join('');
  const exactLine = `\n${compactQuery}\n`;
  const patterns = terms.map(getTermPattern);
  const phrase = patterns.join(' ?');
  const isExactName: RecordPredicate = ({ compactText }) => compactText.includes(exactLine);
  const hasWholePhrase = createPatternPredicate([` ${phrase} `]);
  const startsWithPhrase = createPatternPredicate([`^ ${phrase}`]);
  const hasPhrasePrefix = createPatternPredicate([` ${phrase}`]);
  const hasWholeTerms = createPatternPredicate(patterns.map((pattern) => ` ${pattern} `));
  const hasTermPrefixes = createPatternPredicate(patterns.map((pattern) => ` ${pattern}`));
  // Inside one token ("adder"), or from a token start across any boundary ("i58400").
  const hasTermFragments = createPatternPredicate(terms.map((term) => `${term}| ${[...term].join(' ?')}`));
  return [
    isExactName,
    ...(compactQuery.length >= MIN_WHOLE_WORD_LENGTH ? [hasWholePhrase] : []),
    startsWithPhrase,
    hasPhrasePrefix,
    hasWholeTerms,
    hasTermPrefixes,
    hasTermFragments,
  ];
}

/** Returns up to `limit` items that contain every term of `query`, best first. A blank query matches all. */
export function querySearchIndex<T>(index: SearchIndex<T>, query: string, limit: number): T[] {
  const terms = getQueryTerms(query);
  if (terms.length === 0) return index.records.slice(0, limit).map(({ item }) => item);

  let candidates = index.records;
  for (const term of terms) candidates = candidates.filter(({ compactText }) => compactText.includes(term));

  const matches = new Set<SearchRecord<T>>();
  for (const hasRank of createRankPredicates(terms)) {
    for (const record of candidates) {
      if (matches.size >= limit) break;
      if (hasRank(record)) matches.add(record);
    }
  }
  return [...matches].map(({ item }) => item);
}
