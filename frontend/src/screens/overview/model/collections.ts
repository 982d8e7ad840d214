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

/** A copy of `ids` with `id` added if it was absent, or removed if it was present. */
export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

export const sumCounts = (items: readonly { count: number }[]) =>
  items.reduce((total, { count }) => total + count, 0);
