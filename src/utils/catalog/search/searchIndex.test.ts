import * as fc from 'fast-check';

import { createSearchIndex, querySearchIndex } from './searchIndex';

const TITLES = [
  "Baldur's Gate 3",
  'Counter-Strike 2',
  'Pokémon Legends',
  'S.T.A.L.K.E.R. 2',
  'Ведьмак 3: Дикая Охота',
  'エルデンリング',
  '黑神话：悟空',
  '배틀그라운드',
];

function searchTexts(texts: string[], query: string, limit = 10) {
  return querySearchIndex(
    createSearchIndex(texts, (text) => text),
    query,
    limit,
  );
}

describe('matching', () => {
  it.each([
    ['baldurs gate', "Baldur's Gate 3"],
    ['baldur’s', "Baldur's Gate 3"],
    ['gate baldur', "Baldur's Gate 3"],
    ['counterstrike2', 'Counter-Strike 2'],
    ['ＣＯＵＮＴＥＲ\u00a0strike', 'Counter-Strike 2'],
    ['STRİKE', 'Counter-Strike 2'],
    ['pokemon', 'Pokémon Legends'],
    ['stalker', 'S.T.A.L.K.E.R. 2'],
    ['ОХОТА ведь', 'Ведьмак 3: Дикая Охота'],
    ['リング', 'エルデンリング'],
    ['ｴﾙﾃﾞﾝ', 'エルデンリング'],
    ['悟', '黑神话：悟空'],
    ['神话：悟空', '黑神话：悟空'],
    ['배틀', '배틀그라운드'],
  ])('%s finds %s', (query, expected) => {
    expect(searchTexts(TITLES, query)).toEqual([expected]);
  });

  it.each([
    ['MV7+', 'mv7＋'],
    ['MV7＋', 'mv7+'],
  ])('matches the plus sign of %s with %s', (text, query) => {
    expect(searchTexts(['MV7', text], query)).toEqual([text]);
  });

  it('requires every term', () => {
    expect(searchTexts(TITLES, 'baldur strike')).toEqual([]);
  });

  it('does not join the end of one word to the start of the next', () => {
    expect(searchTexts(['The Ring'], 'er')).toEqual([]);
  });

  it.each(['doomquake', 'doom quake'])('does not match %s across two items', (query) => {
    expect(searchTexts(['Doom', 'Quake'], query)).toEqual([]);
  });

  it.each(['', '!!!', 'Half\fLife', '\n'])('finds the item after the text %j', (text) => {
    expect(searchTexts([text, 'Doom', 'Quake'], 'doom')).toEqual(['Doom']);
  });

  it('returns nothing for a blank query', () => {
    expect(searchTexts(TITLES, ' ')).toEqual([]);
  });

  it('returns nothing for a query of punctuation', () => {
    expect(searchTexts(TITLES, '([*')).toEqual([]);
  });

  it('stops at the limit', () => {
    expect(searchTexts(['Doom 2', 'Doom 3', 'Doom 64'], 'doom', 2)).toEqual(['Doom 2', 'Doom 3']);
  });

  it('finds any text by itself', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (suffix) => {
        const text = `game ${suffix}`;
        expect(searchTexts([text], text)).toEqual([text]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe('ranking', () => {
  it.each([
    ['an exact name', 'portal', 'Portal 2', 'Portal'],
    ['an exact second name', 'cs2', 'CS2 Tools', 'Counter-Strike 2\nCS2'],
    ['a whole word', 'rx 570', 'Radeon RX 5700', 'Radeon RX 570'],
    ['the start of the text', 'v', 'Grand Theft Auto V', 'Valorant'],
    ['adjacent terms', 'ryzen 5', 'Ryzen 7 5800X', 'Ryzen 5 3600'],
    ['an unbroken number', 'ryzen 56', 'Ryzen 5 6600H', 'Ryzen 5 5600'],
    ['the start of a word', 'craf', 'Minecraft', 'The Planet Crafter'],
  ])('prefers %s', (_rule, query, worseMatch, betterMatch) => {
    expect(searchTexts([worseMatch, betterMatch], query)).toEqual([betterMatch, worseMatch]);
  });

  it('breaks ties by item order', () => {
    expect(searchTexts(['Far Cry 6', 'Far Cry 3'], 'far')).toEqual(['Far Cry 6', 'Far Cry 3']);
  });
});
