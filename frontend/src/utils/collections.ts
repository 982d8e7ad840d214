/** Groups `items` by key, in order of first occurrence. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function memoizeByKey<Value>(compute: (key: string) => Value): (key: string) => Value {
  const cache: Record<string, Value> = {};
  return (key) => (cache[key] ??= compute(key));
}

/** A copy of `values` with `value` added if it was absent, or removed if it was present. */
export function toggleValue<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

export const sumCounts = (items: readonly { count: number }[]) =>
  items.reduce((total, { count }) => total + count, 0);
