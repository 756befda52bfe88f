import type { ChipType } from '@/src/data/catalog/types';

/** Covers the distinct words of a full document: 300 profiles with four CPU and GPU fields each. */
const MAX_CACHE_SIZE = 5000;

/** A full `cache` is emptied, so typing cannot grow it without bound. */
function storeValue<Key, Value>(cache: Map<Key, Value>, key: Key, value: Value): Value {
  if (cache.size >= MAX_CACHE_SIZE) cache.clear();
  cache.set(key, value);
  return value;
}

/** Caches `compute` by its argument. */
export function memoize<Key, Value extends object | string | null>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key);
    return value === undefined ? storeValue(cache, key, compute(key)) : value;
  };
}

/** Caches `compute` by the string that `getCacheKey` derives from its argument. */
export function memoizeByKey<Input, Value extends object | null>(
  compute: (input: Input) => Value,
  getCacheKey: (input: Input) => string,
): (input: Input) => Value {
  const cache = new Map<string, Value>();
  return (input) => {
    const key = getCacheKey(input);
    const value = cache.get(key);
    return value === undefined ? storeValue(cache, key, compute(input)) : value;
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
