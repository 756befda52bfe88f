import { identifyChip } from './identifyChip';
import { listPossibleModels } from './listPossibleModels';

describe('listPossibleModels', () => {
  it.each([
    ['AMD Radeon Graphics', 4],
    ['Intel Graphics', 3],
    ['Intel UHD Graphics', 3],
    ['Intel HD Graphics', 3],
  ])('expands the driver name "%s" into %d models', (name, expected) => {
    expect(listPossibleModels(identifyChip('gpu', name))).toHaveLength(expected);
  });

  it.each(['UHD Graphics 620', 'GTX 1060', 'The spare card'])(
    'returns the variants of "%s" unchanged',
    (name) => {
      const variants = identifyChip('gpu', name);

      expect(listPossibleModels(variants)).toBe(variants);
    },
  );
});
