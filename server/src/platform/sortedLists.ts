/** The index of the first item that passes a test which all later items pass too. */
export function firstPassing<Item>(sorted: ArrayLike<Item>, passes: (item: Item) => boolean): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (passes(sorted[middle] as Item)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The first `count` items in an order, without sorting the others. */
export function firstInOrder<Item>(
  items: Iterable<Item>,
  count: number,
  compare: (a: Item, b: Item) => number,
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    const last = kept[count - 1];
    if (last !== undefined && compare(item, last) >= 0) continue;
    kept.splice(
      firstPassing(kept, (other) => compare(item, other) < 0),
      0,
      item,
    );
    if (kept.length > count) kept.pop();
  }
  return kept;
}

interface Named {
  folded: string;
}

export const byName = (a: Named, b: Named): number =>
  a.folded < b.folded ? -1 : Number(a.folded > b.folded);

export function startingWith<Item extends Named>(sortedByName: readonly Item[], start: string): Item[] {
  const firstFrom = (text: string): number => firstPassing(sortedByName, ({ folded }) => folded >= text);
  return sortedByName.slice(firstFrom(start), firstFrom(`${start}\uFFFF`));
}
