/** Returns the first item with the smallest value. `items` must not be empty. */
export function findMinimum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return items.reduce((minimum, item) => (getValue(item) < getValue(minimum) ? item : minimum));
}

/** Returns the first item with the largest value. `items` must not be empty. */
export function findMaximum<Item>(items: readonly Item[], getValue: (item: Item) => number): Item {
  return findMinimum(items, (item) => -getValue(item));
}
