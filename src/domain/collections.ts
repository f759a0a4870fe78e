/** Returns a copy of `values` in stable ascending order. Calls `getKey` once per value. */
export function sortBy<T>(values: readonly T[], getKey: (value: T) => number): T[] {
  return values
    .map((value) => ({ value, key: getKey(value) }))
    .sort((first, second) => first.key - second.key)
    .map((entry) => entry.value);
}

/** Groups `values` by key, in their order. Drops a value whose key is null. */
export function groupBy<T, Key>(
  values: readonly T[],
  getKey: (value: T) => Key | null,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  values.forEach((value) => {
    const key = getKey(value);
    if (key === null) return;
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  });
  return groups;
}

/** Keeps the first value of each key. */
export function uniqueBy<T>(values: readonly T[], getKey: (value: T) => string): T[] {
  const seenKeys = new Set<string>();
  return values.filter((value) => {
    const key = getKey(value);
    if (seenKeys.has(key)) return false;
    seenKeys.add(key);
    return true;
  });
}

/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoize<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new WeakMap<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };
}
