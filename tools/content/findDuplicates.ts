/** Returns each item whose key an earlier item has, paired with the first item that has that key. */
export function findDuplicates<Item>(items: Item[], getKey: (item: Item) => string): { item: Item; first: Item }[] {
  const firstByKey = new Map<string, Item>();
  return items.flatMap(item => {
    const key = getKey(item);
    const first = firstByKey.get(key);
    if (first === undefined) {
      firstByKey.set(key, item);
      return [];
    }
    return [{ item, first }];
  });
}
