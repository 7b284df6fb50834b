export function sumOf<T>(list: readonly T[], amount: (item: T) => number): number {
  return list.reduce((total, item) => total + amount(item), 0);
}

/** A stable sort that leaves `list` as it is. */
export function sortedBy<T>(list: readonly T[], key: (item: T) => string | number): T[] {
  return [...list].sort((a, b) => Number(key(a) > key(b)) - Number(key(a) < key(b)));
}
