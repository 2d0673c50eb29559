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
