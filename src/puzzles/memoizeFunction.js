/** Returns `compute` with its result cached by its first argument, if it takes one. */
export function memoizeFunction(compute) {
  const results = new Map();
  return (key) => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key);
  };
}
