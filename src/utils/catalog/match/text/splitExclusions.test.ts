import { matchCatalogEntries } from '../matchCatalogEntries';

const matchNames = (text) => matchCatalogEntries('gpu', text).map(({ name }) => name);

describe('a negation that rules out no model', () => {
  it.each([
    'Not less than GTX 970',
    'Dedicated GPU not older than GTX 970',
    'не ниже GTX 970',
    'nie gorsza niż GTX 970',
    'no mínimo GTX 970',
    'nicht schlechter als GTX 970',
  ])('keeps the lower bound "%s"', (text) => {
    expect(matchNames(text)).toEqual(['GeForce GTX 970']);
  });

  it.each(['No RT: GTX 970', 'Without ray tracing: GTX 970', 'Non-VR: GTX 970'])(
    'keeps the model for the mode in "%s"',
    (text) => {
      expect(matchNames(text)).toEqual(['GeForce GTX 970']);
    },
  );

  it.each([
    'GTX 970 laptop versions not supported',
    'GTX 970 Intel HD not supported',
    'GTX 970 SLI not supported',
  ])('keeps the model before the unpunctuated remark in "%s"', (text) => {
    expect(matchNames(text)).toEqual(['GeForce GTX 970']);
  });

  it.each(['required', 'minimum'])('keeps a sentence that ends in "%s" apart from the next', (word) => {
    expect(matchNames(`GTX 970 ${word}. Older cards are not supported`)).toEqual(['GeForce GTX 970']);
  });
});

describe('an excluded model', () => {
  it.each([
    'is too slow',
    "can't run it",
    'is below minimum system requirements',
    'non pris en charge',
    'no es compatible',
    'não é suportada',
    'nie jest obsługiwana',
    'není podporována',
    'desteklenmez',
    'не се поддържа',
  ])('is left out when "%s" follows it', (remark) => {
    expect(matchNames(`GTX 970 (GT 1030 ${remark})`)).toEqual(['GeForce GTX 970']);
  });

  it('is left out with the model that "and" joins to it', () => {
    expect(matchNames('OpenGL 4.5. GT 710 and GT 730 are not supported')).toEqual([]);
  });
});

describe('a model for ray tracing', () => {
  it('is left out beside the models for playing without it', () => {
    expect(matchNames('GTX 1660/970 / RX 590 | For Ray Tracing: RTX 2060')).toEqual([
      'GeForce GTX 1660',
      'GeForce GTX 970',
      'Radeon RX 590',
    ]);
  });

  it('is kept when the line has no other', () => {
    expect(matchNames('RTX 2070 for ray tracing')).toEqual(['GeForce RTX 2070']);
  });
});
