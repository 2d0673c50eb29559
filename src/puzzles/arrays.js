/** Returns a map from each `getKey(item)` to the items that have it. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the indices of the `items` that satisfy `predicate`. */
export function findIndices(items, predicate) {
  return items.flatMap((item, index) => (predicate(item) ? index : []));
}

/** Returns `items` shifted cyclically, so that the item at `offset` is first. */
export function rotateItems(items, offset) {
  return [...items.slice(offset), ...items.slice(0, offset)];
}

/** Returns true if `items` and the distinct `expectedItems` differ at most in order. */
export function haveSameItems(items, expectedItems) {
  return (
    items.length === expectedItems.length && expectedItems.every((item) => items.includes(item))
  );
}

export function getSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}
