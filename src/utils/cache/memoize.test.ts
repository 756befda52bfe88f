import { memoize, memoizeByKey } from './memoize';

describe.each([
  ['memoize', memoize],
  ['memoizeByKey', (compute) => memoizeByKey(compute, String)],
])('%s', (_name, createMemoized) => {
  it('computes a null result once', () => {
    const compute = jest.fn(() => null);
    const getValue = createMemoized(compute);

    getValue(1);
    getValue(1);

    expect(compute).toHaveBeenCalledTimes(1);
  });

  it('evicts a result when the cache is full', () => {
    const getValue = createMemoized((key) => ({ key }));
    const firstValue = getValue(0);

    for (let key = 1; key <= 10_000; key += 1) getValue(key);

    expect(getValue(0)).not.toBe(firstValue);
  });
});
