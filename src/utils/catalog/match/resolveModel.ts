import type { ChipEntry } from '@/src/data/catalog/types';

import { type Candidate, getCandidates } from './chipIndex';
import { listReadings } from './listReadings';
import { getNameWords, LINE_SUBSTITUTES } from './nameWords';
import type { ModelName } from './readModelName';
import { getModelName, sortWeakestFirst } from './variants';

/** The lines that people name by number alone: "a 1060", "Aorus Master 5090". */
const BARE_NUMBER_LINES = ['gtx', 'rtx', 'rx', 'i3', 'i5', 'i7', 'i9', 'ryzen'];
/** "ATI 5700" is never the RX 5700: the brand was retired years before these numbers were reused. */
const LAST_ATI_YEAR = 2015;

function hasFormFactor({ formFactor }: ModelName, { entry, name }: Candidate): boolean {
  if (formFactor === 'unstated') return name.formFactor !== 'maxq';
  // NVIDIA's "Laptop GPU" names cover every power limit, Max-Q included.
  if (formFactor === 'maxq') return name.formFactor === 'maxq' || entry.name.includes('Laptop GPU');
  return (
    name.formFactor === 'laptop' ||
    (name.formFactor === 'unstated' &&
      entry.segment !== 'desktop' &&
      (entry.segment !== 'workstation' || name.suffix === 'm'))
  );
}

/** Returns the line words of `stated` that the candidate's name lacks. */
export function listForeignLines(stated: ModelName, { name }: Candidate): string[] {
  const nameWords = getNameWords(stated.type);
  return stated.words.filter((word) => !name.words.includes(word) && nameWords.get(word)?.role === 'line');
}

export function hasManufacturer({ manufacturer, words }: ModelName, { entry }: Candidate): boolean {
  if (
    entry.releaseYear > LAST_ATI_YEAR &&
    words.includes('ati') &&
    !words.includes('rx') &&
    entry.type === 'gpu' &&
    entry.name.includes('00')
  )
    return false;
  return manufacturer === null || manufacturer === entry.manufacturer;
}

const countSharedWords = (stated: ModelName, { name }: Candidate): number =>
  name.words.filter((word) => stated.words.includes(word)).length;

/** A wrong line word is corrected only when it has one reading: "GT 750" may be a GT 750M, so it is no GTX 750. */
function hasLine(stated: ModelName, candidate: Candidate, candidates: readonly Candidate[]): boolean {
  return listForeignLines(stated, candidate).every(
    (word) =>
      candidate.entry.segment !== 'workstation' &&
      LINE_SUBSTITUTES[word]?.some((substitute) => candidate.name.words.includes(substitute)) &&
      (stated.suffix !== '' ||
        !candidates.some(({ name }) => name.words.includes(word) || name.suffix === word)),
  );
}

function isMatch(stated: ModelName, candidate: Candidate, candidates: readonly Candidate[]): boolean {
  const { entry, name } = candidate;
  if (
    name.suffix !== stated.suffix ||
    !hasManufacturer(stated, candidate) ||
    !hasFormFactor(stated, candidate)
  )
    return false;
  // A letter and a number identify a part whatever its line is called: "Core 2 Duo Q6600".
  if (stated.letter) return stated.letter === name.letter;
  if (!hasLine(stated, candidate, candidates)) return false;
  const sharesWord = countSharedWords(stated, candidate) > 0;
  if (name.letter) return sharesWord && (entry.segment === 'desktop' || entry.segment === 'integrated');
  if (stated.suffix || (stated.manufacturer && entry.segment !== 'workstation')) return true;
  if (entry.segment === 'workstation') return sharesWord;
  return (
    sharesWord || (entry.segment === 'desktop' && name.words.some((word) => BARE_NUMBER_LINES.includes(word)))
  );
}

/** Returns the criteria that order matching candidates, most significant first; greater is better. */
function getRank(stated: ModelName, qualifier: string, candidate: Candidate): number[] {
  const { entry, name, qualifiers } = candidate;
  const sharedWordCount = countSharedWords(stated, candidate);
  return [
    sharedWordCount,
    Number(name.formFactor === stated.formFactor),
    Number(qualifiers.includes(qualifier)),
    Number(name.letter === stated.letter),
    Number(sharedWordCount === name.words.length),
    Number(entry.segment === 'desktop'),
    -qualifiers.length,
    Number(!name.words.includes('pro')),
    entry.releaseYear,
  ];
}

function resolveReading(stated: ModelName, qualifier: string): ChipEntry[] {
  const candidates = getCandidates(stated.type, stated.number);
  const matches = candidates.filter((candidate) => isMatch(stated, candidate, candidates));
  if (matches.length < 2) return matches.map(({ entry }) => entry);
  const ranked = matches.map((candidate) => ({
    entry: candidate.entry,
    rank: getRank(stated, qualifier, candidate),
  }));
  const best = ranked.reduce((left, right) => {
    const index = left.rank.findIndex((value, rankIndex) => value !== right.rank[rankIndex]);
    return (right.rank[index] ?? 0) > (left.rank[index] ?? 0) ? right : left;
  }).entry;
  const entries = matches.map(({ entry }) => entry);
  // A bare "7600" is a Core i5 or a Ryzen 5.
  if (stated.words.length === 0 && entries.some(({ manufacturer }) => manufacturer !== best.manufacturer))
    return [];
  const modelName = getModelName(best);
  return sortWeakestFirst(entries.filter((entry) => getModelName(entry) === modelName));
}

/**
 * Returns the memory variants of the model that `stated` names, weakest first, or none.
 * `qualifier` is the word after the name, which may tell two entries apart ("OEM").
 */
export function resolveModel(stated: ModelName, qualifier: string): ChipEntry[] {
  for (const reading of listReadings(stated)) {
    const variants = resolveReading(reading, qualifier);
    if (variants.length > 0) return variants;
  }
  return [];
}
