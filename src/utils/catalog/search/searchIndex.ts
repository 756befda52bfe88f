import { BOUNDARY, type CompactText, createCompactText } from './compactText';
import { ALIGNMENT, createPhrase, findPhrase, getAlignment } from './findPhrase';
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

/** The ranks of terms that match in any order, best first. */
const TERM_ALIGNMENTS = [ALIGNMENT.whole, ALIGNMENT.prefix, ALIGNMENT.fragment];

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

function getRecordAt<T>(index: SearchIndex<T>, offset: number): SearchRecord<T> | undefined {
  return index.records[index.recordIndexByOffset[offset] ?? -1];
}

/** Returns the records that contain every term as a substring. `terms` must not be empty. */
export function findCandidates<T>(index: SearchIndex<T>, terms: readonly string[]): SearchRecord<T>[] {
  const { value } = index.text;
  const candidates: SearchRecord<T>[] = [];
  let start = 0;
  let foundTermCount = 0;
  // The terms take turns, and each skips the records before its next occurrence.
  for (let termIndex = 0; ; termIndex = (termIndex + 1) % terms.length) {
    const offset = value.indexOf(terms[termIndex] ?? '', start);
    const record = offset !== -1 && getRecordAt(index, offset);
    if (!record) return candidates;
    foundTermCount = record.start === start ? foundTermCount + 1 : 1;
    const hasEveryTerm = foundTermCount === terms.length;
    if (hasEveryTerm) candidates.push(record);
    start = hasEveryTerm ? record.end : record.start;
  }
}

/** Returns the record of each occurrence of the adjacent `terms` that starts a token, best first. */
function findPhraseMatches<T>(index: SearchIndex<T>, terms: readonly string[]): SearchRecord<T>[] {
  const { text } = index;
  const { value, boundaries } = text;
  const phrase = createPhrase(terms);
  const canEndWord = (terms[terms.length - 1] ?? '').length >= MIN_WHOLE_WORD_LENGTH;
  const wholeLines: SearchRecord<T>[] = [];
  const wholeTokens: SearchRecord<T>[] = [];
  const textPrefixes: SearchRecord<T>[] = [];
  const tokenPrefixes: SearchRecord<T>[] = [];
  for (
    let start = value.indexOf(phrase.value);
    start !== -1;
    start = value.indexOf(phrase.value, start + 1)
  ) {
    const startBoundary = boundaries[start];
    const record = startBoundary && getRecordAt(index, start);
    if (!record) continue;
    const endBoundary = boundaries[start + phrase.value.length] ?? BOUNDARY.none;
    const alignment = getAlignment(text, phrase, start);
    if (endBoundary >= BOUNDARY.line && startBoundary >= BOUNDARY.line) wholeLines.push(record);
    else if (alignment === ALIGNMENT.fragment) continue;
    else if (alignment === ALIGNMENT.whole && canEndWord) wholeTokens.push(record);
    else if (startBoundary === BOUNDARY.textStart) textPrefixes.push(record);
    else tokenPrefixes.push(record);
  }
  return wholeLines.concat(wholeTokens, textPrefixes, tokenPrefixes);
}

/** Appends the records that match `terms` in any order to `matches`, best first, up to a total of `limit`. */
function addTermMatches<T>(
  matches: SearchRecord<T>[],
  index: SearchIndex<T>,
  terms: readonly string[],
  limit: number,
): void {
  const candidates = findCandidates(index, terms);
  // Every one of `matches` is a candidate too.
  if (candidates.length === matches.length) return;
  const phrases = terms.map((term) => createPhrase([term]));
  for (const alignment of TERM_ALIGNMENTS) {
    for (const record of candidates) {
      if (matches.includes(record)) continue;
      if (
        phrases.every(
          (phrase) => findPhrase(index.text, phrase, alignment, record.start, record.end) !== null,
        )
      )
        matches.push(record);
      if (matches.length >= limit) return;
    }
  }
}

/** Returns up to `limit` items that contain every one of `terms`, best first. `terms` must not be empty. */
export function findItems<T>(index: SearchIndex<T>, terms: readonly string[], limit: number): T[] {
  const matches: SearchRecord<T>[] = [];
  findPhraseMatches(index, terms).forEach((record) => {
    if (matches.length < limit && !matches.includes(record)) matches.push(record);
  });
  if (matches.length < limit) addTermMatches(matches, index, terms, limit);
  return matches.map((record) => record.item);
}

/** Returns up to `limit` items that contain every term of `query`, best first. */
export function querySearchIndex<T>(index: SearchIndex<T>, query: string, limit: number): T[] {
  const terms = getQueryTerms(query);
  return terms.length === 0 ? [] : findItems(index, terms, limit);
}
