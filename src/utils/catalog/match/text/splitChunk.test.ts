import { splitChunk } from './splitChunk';

describe('splitChunk', () => {
  it.each([
    ['970', ['970']],
    ['1050ti', ['1050', 'ti']],
    ['4070tisuper', ['4070', 'ti', 'super']],
    ['fx-6300', ['fx', '6300']],
    ['a10-7850k', ['a10', '7850', 'k']],
    ['i5-8400tm', ['i5', '8400']],
  ])('splits the model %s into %j', (chunk, expected) => {
    expect(splitChunk(chunk).map(({ text }) => text)).toEqual(expected);
  });

  it.each(['970', '1050ti', 'fx-6300', 'i7-4790k'])('gives %s the same tokens before a comma', (chunk) => {
    expect(splitChunk(`${chunk},`).slice(0, -1)).toEqual(splitChunk(chunk));
  });
});
