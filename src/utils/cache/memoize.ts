import type { ChipType } from '@/src/data/catalog/types';

/** Covers the distinct words of a full document: 300 profiles with four CPU and GPU fields each. */
const MAX_CACHE_SIZE = 5000;

/** Caches `compute` by its argument. A full cache is emptied, so typing cannot grow it without bound. */
export function memoize<Key, Value extends object | string | null>(
  compute: (key: Key) => Value,
  getCacheKey?: (key: Key) => string,
): (key: Key) => Value {
  const cache = new Map<unknown, Value>();
  return (key) => {
    const cacheKey = getCacheKey ? getCacheKey(key) : key;
    let value = cache.get(cacheKey);
    if (value === undefined) {
      if (cache.size >= MAX_CACHE_SIZE) cache.clear();
      value = compute(key);
      cache.set(cacheKey, value);
    }
    return value;
  };
}

/** Caches one table for each chip type. The lookup is cheaper than that of `memoize`, and rules repeat it often. */
export function memoizeByType<Value extends object>(
  create: (type: ChipType) => Value,
): (type: ChipType) => Value {
  let cpuValue: Value | undefined;
  let gpuValue: Value | undefined;
  return (type) => (type === 'cpu' ? (cpuValue ??= create(type)) : (gpuValue ??= create(type)));
}

/** Defers `create` to the first call, so importing a module builds no table. */
export function createLazy<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
