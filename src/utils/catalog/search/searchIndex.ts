import { type CompactText, createCompactText, sliceCompactText } from './compactText';
import { createModePredicate, createPhrase, findOccurrences, findPhrase, type MatchMode } from './findPhrase';
import { getQueryTerms, TEXT_SEPARATOR } from './searchTokens';

/** An item and its range in the index's text. `end` is exclusive. */
interface SearchRecord<T> {
  item: T;
  start: number;
  end: number;
}

export interface SearchIndex<T> {
  records: readonly SearchRecord<T>[];
  /** The text of all records, so that one native `indexOf` skips every record without a term. */
  text: CompactText;
  recordIndexByOffset: Uint32Array;
}

/** The ranks, best first: the terms are adjacent, and then the terms are in any order. */
const PHRASE_MODES: readonly MatchMode[] = ['exact', 'whole', 'textPrefix', 'prefix'];
const TERM_MODES: readonly MatchMode[] = ['whole', 'prefix', 'fragment'];

/** A shorter last term is treated as a prefix: "v" means "Valorant" before "Grand Theft Auto V". */
const MIN_WHOLE_WORD_LENGTH = 3;

/** `getText` may return several names of an item, one per line. The order of `items` breaks ranking ties. */
export function createSearchIndex<T>(items: readonly T[], getText: (item: T) => string): SearchIndex<T> {
  const text = createCompactText(items.map(getText));
  const recordIndexByOffset = new Uint32Array(text.value.length);
  let start = 0;
  const records = items.map((item, recordIndex) => {
    const separatorOffset = text.value.indexOf(TEXT_SEPARATOR, start);
    const record = { item, start, end: separatorOffset === -1 ? text.value.length : separatorOffset };
    recordIndexByOffset.fill(recordIndex, record.start, record.end);
    start = record.end + 1;
    return record;
  });
  return { records, text, recordIndexByOffset };
}

/** Returns `undefined` for an `offset` outside the text, such as -1. */
function getRecordAt<T>(index: SearchIndex<T>, offset: number): SearchRecord<T> | undefined {
  const recordIndex = index.recordIndexByOffset[offset];
  return recordIndex === undefined ? undefined : index.records[recordIndex];
}

/** Returns the records that contain every term as a substring. `terms` must not be empty. */
export function findCandidates<T>(index: SearchIndex<T>, terms: readonly string[]): SearchRecord<T>[] {
  const candidates: SearchRecord<T>[] = [];
  let start = 0;
  while (start < index.text.value.length) {
    const offsets = terms.map((term) => index.text.value.indexOf(term, start));
    // No record before the furthest next occurrence can contain every term.
    const record = getRecordAt(index, Math.max(...offsets));
    if (!record || offsets.includes(-1)) break;
    const hasEveryTerm = Math.min(...offsets) >= record.start;
    if (hasEveryTerm) candidates.push(record);
    start = hasEveryTerm ? record.end : record.start;
  }
  return candidates;
}

/** Returns up to `limit` records in which `terms` are adjacent, best first. */
function findPhraseMatches<T>(
  index: SearchIndex<T>,
  terms: readonly string[],
  limit: number,
): Set<SearchRecord<T>> {
  const matches = new Set<SearchRecord<T>>();
  const phrase = createPhrase(terms);
  const offsets = findOccurrences(index.text, phrase);
  if (offsets.length === 0) return matches;
  const canEndWord = (terms.at(-1) ?? '').length >= MIN_WHOLE_WORD_LENGTH;
  for (const mode of PHRASE_MODES) {
    if (mode === 'whole' && !canEndWord) continue;
    const satisfiesMode = createModePredicate(index.text, phrase, mode);
    for (const offset of offsets) {
      const record = satisfiesMode(offset) && getRecordAt(index, offset);
      if (record) matches.add(record);
      if (matches.size >= limit) return matches;
    }
  }
  return matches;
}

/** Returns up to `limit` of `candidates` that match `terms` in any order, best first. */
function findTermMatches<T>(
  index: SearchIndex<T>,
  candidates: readonly SearchRecord<T>[],
  terms: readonly string[],
  limit: number,
): Set<SearchRecord<T>> {
  const matches = new Set<SearchRecord<T>>();
  if (candidates.length === 0) return matches;
  const phrases = terms.map((term) => createPhrase([term]));
  for (const mode of TERM_MODES) {
    for (const record of candidates) {
      const text = sliceCompactText(index.text, record.start, record.end);
      if (phrases.every((phrase) => findPhrase(text, phrase, mode) !== null)) matches.add(record);
      if (matches.size >= limit) return matches;
    }
  }
  return matches;
}

/** Returns up to `limit` items that contain every one of `terms`, best first. `terms` must not be empty. */
export function findItems<T>(index: SearchIndex<T>, terms: readonly string[], limit: number): T[] {
  const phraseMatches = findPhraseMatches(index, terms, limit);
  const matches = [...phraseMatches];
  if (matches.length < limit) {
    const candidates = findCandidates(index, terms).filter((record) => !phraseMatches.has(record));
    matches.push(...findTermMatches(index, candidates, terms, limit - matches.length));
  }
  return matches.map(({ item }) => item);
}

/** Returns up to `limit` items that contain every term of `query`, best first. */
export function querySearchIndex<T>(index: SearchIndex<T>, query: string, limit: number): T[] {
  const terms = getQueryTerms(query);
  return terms.length === 0 ? [] : findItems(index, terms, limit);
}
