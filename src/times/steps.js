/**
 * Long work is written as "steps": a generator that yields its progress, from 0 to 1, after each
 * few milliseconds of work, and returns its result.
 */

const BATCH_SIZE = 500;

/** Steps that call `processBatch(batch, startIndex)` on consecutive parts of `items`. */
export function* forEachBatch(items, processBatch) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    processBatch(items.slice(start, start + BATCH_SIZE), start);
    yield Math.min(1, (start + BATCH_SIZE) / items.length);
  }
}

/** Runs `steps` with their progress mapped to the range from `start` to `end`. */
export function* scaleProgress(steps, start, end) {
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    yield start + step.value * (end - start);
  }
}

export function runSteps(steps) {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
