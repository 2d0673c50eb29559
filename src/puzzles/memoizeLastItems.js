/** Returns `compute(items)` with its last result cached for an array of the same strings. */
export function memoizeLastItems(compute) {
  let last = null;
  return (items) => {
    const key = items.join();
    if (last?.key !== key) last = { key, result: compute(items) };
    return last.result;
  };
}
