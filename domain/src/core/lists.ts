/** As `Map.groupBy`, which neither Node 20 nor Hermes has. */
export function groupBy<T, K>(items: T[], keyOf: (item: T) => K) {
  const groups = new Map<K, [T, ...T[]]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
