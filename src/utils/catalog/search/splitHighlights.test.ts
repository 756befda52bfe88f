import * as fc from 'fast-check';

import { splitHighlights } from './splitHighlights';

it.each([
  ['rtx 30', 'GeForce [RTX 30]60'],
  ['3060ti', 'GeForce RTX [3060 Ti]'],
  ['ti rtx', 'GeForce [RTX] 3060 [Ti]'],
  ['nvidia 3060', 'GeForce RTX [3060]'],
  ['i58400', 'Core [i5-8400]'],
  ['amd ryzen 5 56', '[Ryzen] [5] [56]00X'],
  ['gp850', '27[GP850]'],
  ['ti', 'Edition [Ti]'],
  ['baldurs', "[Baldur's] Gate"],
  ['poke', '[Poké]mon'],
  ['poke', '[Poke\u0301]mon'],
  ['リング', 'エルデン[リング]'],
  ['', 'Portal'],
  ['doom', 'Portal'],
])('marks %j as %s', (query, expected) => {
  const segments = splitHighlights(expected.replace(/[[\]]/g, ''), query);

  expect(segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(expected);
});

it('returns segments that concatenate to the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(5), (text, queryLength) => {
      const segments = splitHighlights(text, text.slice(0, queryLength));
      expect(segments.map((segment) => segment.text).join('')).toBe(text);
    }),
    { seed: 1 },
  );
});
