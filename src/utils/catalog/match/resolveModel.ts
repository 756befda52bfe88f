import type { ChipEntry, ChipType } from '@/src/data/catalog/types';

import { type Candidate, hasDesktopModel, listCandidates, listSameNumberCandidates } from './chipIndex';
import { getFirstReading, listOtherReadings } from './listReadings';
import { FIRST_REUSED_NUMBER, getNameWords, LINE_SUBSTITUTES } from './nameWords';
import type { ModelName } from './readModelName';
import { getModelName, sortWeakestFirst } from './variants';

/** The lines that people name by number alone: "a 1060", "Aorus Master 5090". */
const BARE_NUMBER_LINES = ['gtx', 'rtx', 'rx', 'i3', 'i5', 'i7', 'i9', 'ryzen'];
/** A bare CPU number up to this may be a clock in MHz. */
const MAX_CLOCK_LIKE_NUMBER = 3000;

function hasFormFactor(stated: ModelName, { entry, name }: Candidate): boolean {
  if (stated.formFactor === name.formFactor) return true;
  // NVIDIA's "Laptop GPU" names cover every power limit, Max-Q included.
  if (stated.formFactor === 'maxq') return entry.name.includes('Laptop GPU');
  if (name.formFactor === 'maxq') return false;
  if (stated.formFactor === 'laptop')
    return entry.segment !== 'desktop' && (entry.segment !== 'workstation' || name.suffix === 'm');
  // An "RTX 4050" exists only in laptops, but "HD 2600" also begins the names of desktop cards.
  return name.suffix !== '' || !hasDesktopModel(stated, entry.manufacturer);
}

/** Tells whether `word` names a product line that the candidate is not from. */
export function isForeignLine(type: ChipType, word: string, { name }: Candidate): boolean {
  return !name.words.includes(word) && getNameWords(type).get(word)?.role === 'line';
}

/** GPU manufacturers reuse numbers, so the words of `stated` must fit the era of the candidate. */
export function hasEra({ words, number }: ModelName, { name }: Candidate): boolean {
  // "ATI 5700" is never the RX 5700: that brand was retired years earlier.
  if (number >= FIRST_REUSED_NUMBER && words.includes('ati') && name.words.includes('rx'))
    return words.includes('rx');
  return name.markedWords.length === 0 || name.markedWords.some((word) => words.includes(word));
}

const countSharedWords = (stated: ModelName, { name }: Candidate): number =>
  name.words.filter((word) => stated.words.includes(word)).length;

/** A wrong line word is corrected only when it has one reading: "GT 750" may be a GT 750M, so it is no GTX 750. */
function hasLine(stated: ModelName, candidate: Candidate): boolean {
  return stated.words.every(
    (word) =>
      !isForeignLine(stated.type, word, candidate) ||
      (candidate.entry.segment !== 'workstation' &&
        LINE_SUBSTITUTES[word]?.some((substitute) => candidate.name.words.includes(substitute)) &&
        (stated.suffix !== '' ||
          !listSameNumberCandidates(stated).some(
            ({ name }) => name.words.includes(word) || name.suffix === word,
          ))),
  );
}

function isKnownByNumber({ entry, name }: Candidate, number: number): boolean {
  if (entry.type === 'cpu' && number <= MAX_CLOCK_LIKE_NUMBER) return false;
  return entry.segment === 'desktop' && name.words.some((word) => BARE_NUMBER_LINES.includes(word));
}

/** `candidate` has the number and suffix of `stated`. */
function isMatch(stated: ModelName, candidate: Candidate): boolean {
  const { entry, name } = candidate;
  if (!hasEra(stated, candidate) || !hasFormFactor(stated, candidate)) return false;
  // A letter and a number identify a part whatever its line is called: "Core 2 Duo Q6600".
  if (stated.letter) return stated.letter === name.letter;
  if (!hasLine(stated, candidate)) return false;
  const sharesWord = name.words.some((word) => stated.words.includes(word));
  if (name.letter) return sharesWord && (entry.segment === 'desktop' || entry.segment === 'integrated');
  if (sharesWord || stated.suffix || (name.qualifier && name.qualifier === stated.qualifier)) return true;
  return stated.manufacturer ? entry.segment !== 'workstation' : isKnownByNumber(candidate, stated.number);
}

/** Returns the criteria that order matching candidates, most significant first; greater is better. */
function getRank(stated: ModelName, candidate: Candidate): number[] {
  const { entry, name } = candidate;
  const sharedWordCount = countSharedWords(stated, candidate);
  return [
    sharedWordCount,
    Number(name.formFactor === stated.formFactor),
    Number(name.qualifier === stated.qualifier),
    Number(name.letter === stated.letter),
    Number(sharedWordCount === name.words.length),
    Number(entry.segment === 'desktop'),
    Number(name.qualifier === ''),
    Number(!name.words.includes('pro')),
    // A letter is left out only until a second model shares the number: "Core 2 CPU 6600" is the E6600.
    name.letter === stated.letter ? entry.releaseYear : -entry.releaseYear,
  ];
}

function isHigherRank(rank: readonly number[], otherRank: readonly number[]): boolean {
  const index = rank.findIndex((value, valueIndex) => value !== otherRank[valueIndex]);
  return index >= 0 && (rank[index] ?? 0) > (otherRank[index] ?? 0);
}

function selectBestEntry(stated: ModelName, matches: readonly Candidate[]): ChipEntry {
  return matches
    .map((candidate) => ({ entry: candidate.entry, rank: getRank(stated, candidate) }))
    .reduce((best, next) => (isHigherRank(next.rank, best.rank) ? next : best)).entry;
}

function resolveReading(stated: ModelName): ChipEntry[] {
  const matches = listCandidates(stated).filter((candidate) => isMatch(stated, candidate));
  if (matches.length < 2) return matches[0] ? [matches[0].entry] : [];
  const entries = matches.map(({ entry }) => entry);
  const best = selectBestEntry(stated, matches);
  // A bare "7600" is a Core i5 or a Ryzen 5.
  const isBare = stated.words.length === 0 && stated.qualifier !== '+';
  if (isBare && entries.some(({ manufacturer }) => manufacturer !== best.manufacturer)) return [];
  const modelName = getModelName(best);
  return sortWeakestFirst(entries.filter((entry) => getModelName(entry) === modelName));
}

/** Returns the memory variants of the model that `stated` names, weakest first, or none. */
export function resolveModel(stated: ModelName): ChipEntry[] {
  const firstVariants = resolveReading(getFirstReading(stated));
  if (firstVariants.length > 0) return firstVariants;
  for (const reading of listOtherReadings(stated)) {
    const variants = resolveReading(reading);
    if (variants.length > 0) return variants;
  }
  return [];
}
