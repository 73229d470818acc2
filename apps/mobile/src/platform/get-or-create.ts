/** Returns the value of `key`, first storing the result of `createValue` if there is none. */
export function getOrCreate<Key extends object, Value>(
  values: WeakMap<Key, Value>,
  key: Key,
  createValue: () => Value,
): Value {
  const value = values.get(key) ?? createValue();
  values.set(key, value);
  return value;
}
