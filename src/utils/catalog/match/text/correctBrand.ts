const BRANDS = [
  'nvidia',
  'geforce',
  'radeon',
  'intel',
  'pentium',
  'celeron',
  'ryzen',
  'athlon',
  'phenom',
  'directx',
];
const MIN_WORD_LENGTH = 5;
/** Real words that are one edit away from a brand. */
const REAL_WORDS = ['direct', 'directs'];

/** One edit is an inserted, deleted or replaced letter, or two swapped neighbours. */
function isOneEditApart(word: string, brand: string): boolean {
  if (Math.abs(word.length - brand.length) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === brand[index]) index += 1;
  const wordRest = word.slice(index + 1);
  const brandRest = brand.slice(index + 1);
  if (wordRest === brandRest || wordRest === brand.slice(index) || word.slice(index) === brandRest)
    return true;
  return (
    word[index] === brandRest[0] && wordRest[0] === brand[index] && wordRest.slice(1) === brandRest.slice(1)
  );
}

/** Returns the brand that `word` misspells ("gforce", "raedon"), otherwise `word`. */
export function correctBrand(word: string): string {
  if (word.length < MIN_WORD_LENGTH || REAL_WORDS.includes(word)) return word;
  return BRANDS.find((brand) => brand[0] === word[0] && isOneEditApart(word, brand)) ?? word;
}
