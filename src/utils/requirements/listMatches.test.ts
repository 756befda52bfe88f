import { listMatches } from './listMatches';

describe('listMatches', () => {
  it('advances past an empty match', () => {
    expect(listMatches('a:b', /:|$/g).map(({ index }) => index)).toEqual([1, 3]);
  });

  it('starts at index 0 when a pattern is reused', () => {
    const pattern = /\d/g;
    listMatches('a 1', pattern);
    expect(listMatches('2', pattern)).toHaveLength(1);
  });
});
