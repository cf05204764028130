/** A defect in the content. `file` is relative to the source directory, or to the output directory for an output. */
export interface Fault {
  file: string;
  field?: string;
  message: string;
}

export function formatFault({ file, field, message }: Fault): string {
  return field ? `${file}: ${field}: ${message}` : `${file}: ${message}`;
}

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
