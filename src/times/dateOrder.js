/** Returns the number of entries in the date-ordered `times` that are older than `timestamp`. */
export function countEntriesBefore(times, timestamp) {
  let start = 0;
  let end = times.length;
  while (start < end) {
    const middle = (start + end) >> 1;
    if (times[middle].createdAt < timestamp) start = middle + 1;
    else end = middle;
  }
  return start;
}

/** Merges two date-ordered lists. Among equal dates, the entries of `first` come first. */
export function mergeByDate(first, second) {
  if (first.length === 0 || second.length === 0 || first.at(-1).createdAt <= second[0].createdAt) {
    return first.concat(second);
  }
  let firstIndex = countEntriesBefore(first, second[0].createdAt);
  const merged = first.slice(0, firstIndex);
  for (const entry of second) {
    while (firstIndex < first.length && first[firstIndex].createdAt <= entry.createdAt) {
      merged.push(first[firstIndex++]);
    }
    merged.push(entry);
  }
  return merged.concat(first.slice(firstIndex));
}

function mergeRuns(runs) {
  if (runs.length <= 1) return runs[0] ?? [];
  const middle = runs.length >> 1;
  return mergeByDate(mergeRuns(runs.slice(0, middle)), mergeRuns(runs.slice(middle)));
}

/** A stable sort by date that takes linear time on a history, which is a few ordered runs. */
export function sortByDate(entries) {
  const runs = [];
  let start = 0;
  for (let end = 1; end <= entries.length; end++) {
    if (end < entries.length && entries[end - 1].createdAt <= entries[end].createdAt) continue;
    runs.push(entries.slice(start, end));
    start = end;
  }
  return mergeRuns(runs);
}

/**
 * Returns the Set of the date-ordered `entries` whose id an earlier one has. Copies share their date,
 * which spares a Set of every id: growing one blocks Hermes for 100 ms in a long history.
 */
export function findDuplicates(entries) {
  const duplicates = new Set();
  for (let start = 0, end = 0; start < entries.length; start = end) {
    const { createdAt } = entries[start];
    while (end < entries.length && entries[end].createdAt === createdAt) end++;
    if (end - start === 1) continue;
    const ids = new Set();
    for (const entry of entries.slice(start, end)) {
      if (ids.has(entry.id)) duplicates.add(entry);
      ids.add(entry.id);
    }
  }
  return duplicates;
}
