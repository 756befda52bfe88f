import { getChipEntries } from './chipIndex';
import { getChipName, identifyChip } from './identifyChip';
import { matchCatalogEntries } from './matchCatalogEntries';
import { getModelName, sortWeakestFirst } from './variants';

const identifyNames = (type, text) => identifyChip(type, text).map(({ name }) => name);

describe('identifyChip', () => {
  it('returns every variant of a name without a size, weakest first', () => {
    expect(identifyNames('gpu', 'RX 580')).toEqual(['Radeon RX 580 4GB', 'Radeon RX 580 8GB']);
  });

  it('returns the standard card when the catalog names it without a size', () => {
    expect(identifyNames('gpu', 'RTX 3060')).toEqual(['GeForce RTX 3060']);
  });

  it('selects a variant by a size anywhere in the name', () => {
    expect(identifyNames('gpu', 'MSI RTX 3060 Ventus 2X OC 8G')).toEqual(['GeForce RTX 3060 8GB']);
  });

  it('keeps a board partner size that the catalog lacks', () => {
    expect(identifyChip('gpu', 'GTX 550 Ti 3GB')).toEqual([expect.objectContaining({ vramGb: 3 })]);
  });

  it('does not take system RAM for video memory', () => {
    expect(identifyChip('gpu', 'GTX 1650 16GB RAM')).toEqual([expect.objectContaining({ vramGb: 4 })]);
  });

  it('returns the same entries for the same text', () => {
    expect(identifyChip('gpu', 'GTX 550 Ti 3GB')).toBe(identifyChip('gpu', 'GTX 550 Ti 3GB'));
  });

  it('adds the laptop GPU when only that has the stated size', () => {
    expect(identifyNames('gpu', 'RTX 4070 8GB')).toEqual(['GeForce RTX 4070 Laptop GPU', 'GeForce RTX 4070']);
  });

  it.each([
    'Gaming laptop with RTX 4070',
    'RTX 4070 portátil',
    'RTX 4070 pour ordinateur portable',
    'RTX 4070 ノート',
  ])('reads "%s" as the laptop GPU', (text) => {
    expect(identifyNames('gpu', text)).toEqual(['GeForce RTX 4070 Laptop GPU']);
  });

  it('returns every part number of a Snapdragon that is named without one', () => {
    expect(identifyNames('cpu', 'Snapdragon X Elite')).toEqual([
      'Snapdragon X Elite X1E-78-100',
      'Snapdragon X Elite X1E-80-100',
      'Snapdragon X Elite X1E-84-100',
    ]);
  });

  it('returns each model of a driver string that lists several', () => {
    expect(identifyNames('gpu', 'Navi 23 [Radeon RX 6600/6600 XT]')).toEqual([
      'Radeon RX 6600',
      'Radeon RX 6600 XT',
    ]);
  });

  it('recognizes a driver name that has no number', () => {
    expect(identifyNames('gpu', 'Intel(R) UHD Graphics (CML GT2)')).toEqual(['UHD Graphics']);
  });

  it.each([
    ['cpu', 'Intel Core i7'],
    ['gpu', 'AMD Radeon R9 200 Series'],
    ['gpu', 'Intel Arc'],
    ['gpu', 'The spare card'],
  ])('returns no entry for the %s "%s"', (type, text) => {
    expect(identifyChip(type, text)).toEqual([]);
  });
});

describe('getChipName', () => {
  it('names the part numbers of a Snapdragon by what they share', () => {
    expect(getChipName(identifyChip('cpu', 'snapdragon x elite'))).toBe('Snapdragon X Elite');
  });

  it.each([
    ['RX 580 8GB', 'Radeon RX 580 8GB'],
    ['RX 580', 'Radeon RX 580'],
    ['RX 6600/6600 XT', 'Radeon RX 6600 / Radeon RX 6600 XT'],
    ['The spare card', ''],
  ])('names "%s" as "%s"', (text, expected) => {
    expect(getChipName(identifyChip('gpu', text))).toBe(expected);
  });
});

function getWeakestVariant(entry) {
  const variants = getChipEntries(entry.type).filter((other) => getModelName(other) === entry.name);
  return sortWeakestFirst(variants)[0] ?? entry;
}

describe.each([
  ['identifyChip', identifyChip, (entry) => entry],
  // A name without a size gives the weakest variant of its model.
  ['matchCatalogEntries', matchCatalogEntries, getWeakestVariant],
])('%s over the whole catalog', (_name, findEntries, getExpectedEntry) => {
  it.each(['cpu', 'gpu'])('resolves every %s name and alias to its own entry', (type) => {
    const labels = getChipEntries(type).flatMap((entry) =>
      [entry.name, ...entry.aliases].map((label) => ({ entry, text: `${entry.manufacturer} ${label}` })),
    );

    const mismatches = labels.filter(({ entry, text }) => {
      const entries = findEntries(type, text);
      return entries.length !== 1 || entries[0] !== getExpectedEntry(entry);
    });

    expect(labels.length).toBeGreaterThan(650);
    expect(mismatches.map(({ text }) => text)).toEqual([]);
  });
});
