const VALUES_PER_POLL = 2048;

/** Returns the image of value 0: the first value that the images of the same moves leave unchanged. */
function findFirstImage(moveTable, moveImages, symmetry) {
  const moveCount = moveImages.length;
  const isFixedBy = (value, move) => moveTable[value * moveCount + move] === value;
  for (let value = 0; value * moveCount < moveTable.length; value++) {
    const isImage = moveImages.every(
      (images, move) => isFixedBy(0, move) === isFixedBy(value, images[symmetry]),
    );
    if (isImage) return value;
  }
  throw new RangeError(`symmetry ${symmetry} of moveImages is not a symmetry of moveTable`);
}

/**
 * Returns the image of each coordinate value under each symmetry, at
 * `value * symmetryCount + symmetry`. `moveImages[move][symmetry]` is the index of a move's image.
 *
 * The image of a value after a move is the value's image after the move's image, so one traversal of
 * `moveTable` from value 0 yields all of them.
 */
export function buildConjugationTable(moveTable, moveImages, job) {
  const moveCount = moveImages.length;
  const symmetryCount = moveImages[0].length;
  const size = moveTable.length / moveCount;
  const table = new Uint16Array(size * symmetryCount);
  const isVisited = new Uint8Array(size);
  const queue = [0];
  isVisited[0] = 1;
  table.set(moveImages[0].map((_, symmetry) => findFirstImage(moveTable, moveImages, symmetry)));

  for (let queueIndex = 0; queue.length < size; queueIndex++) {
    if (queueIndex % VALUES_PER_POLL === 0) job.checkCancelled();
    const value = queue[queueIndex];
    for (let move = 0; move < moveCount; move++) {
      const nextValue = moveTable[value * moveCount + move];
      if (isVisited[nextValue]) continue;
      isVisited[nextValue] = 1;
      queue.push(nextValue);
      const images = moveImages[move];
      const row = value * symmetryCount;
      const nextRow = nextValue * symmetryCount;
      for (let symmetry = 0; symmetry < symmetryCount; symmetry++) {
        table[nextRow + symmetry] = moveTable[table[row + symmetry] * moveCount + images[symmetry]];
      }
    }
  }
  return table;
}
