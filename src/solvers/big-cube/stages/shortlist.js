/**
 * Returns `{ addItem, listItems }`, which keeps the `capacity` items of lowest integer cost.
 * `addItem(item, cost)` returns the cost below which a further item is worth adding, so that a loop
 * can reject most items without a call. `listItems()` returns them, cheapest first.
 */
export function createShortlist(capacity) {
  const itemsByCost = [];
  let itemCount = 0;
  let maxCost = 0;

  function addItem(item, cost) {
    itemsByCost[cost] ??= [];
    itemsByCost[cost].push(item);
    if (cost > maxCost) maxCost = cost;
    if (++itemCount > capacity) {
      itemsByCost[maxCost].pop();
      itemCount--;
      while (!itemsByCost[maxCost]?.length) maxCost--;
    }
    return itemCount === capacity ? maxCost : Infinity;
  }

  return { addItem, listItems: () => itemsByCost.flat() };
}
