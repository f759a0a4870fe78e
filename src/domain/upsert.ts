/** Returns `values` with `value` in place of the element that has its id, or appended. */
export function upsertValue<Value>(
  values: readonly Value[],
  value: Value,
  getId: (value: Value) => string,
): Value[] {
  const id = getId(value);
  return values.some((other) => getId(other) === id)
    ? values.map((other) => (getId(other) === id ? value : other))
    : [...values, value];
}
