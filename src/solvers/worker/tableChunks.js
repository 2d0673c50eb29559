/**
 * Converts tables to and from chunks of their concatenated bytes. Only the main runtime can use
 * files, and a chunk is small enough for it to copy and write without dropping many frames.
 */
export const CHUNK_BYTE_COUNT = 2 ** 20;

const WORD_BYTE_COUNT = Int32Array.BYTES_PER_ELEMENT;
const ARRAY_TYPES = {
  Int8Array,
  Uint8Array,
  Uint8ClampedArray,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

/** Returns what `allocateTables` needs to create empty tables of the same shape. */
export function createLayout(tables) {
  const arrays = Object.entries(tables).map(([name, table]) => ({
    name,
    type: table.constructor.name,
    length: table.length,
  }));
  return { arrays, checksum: computeJsonChecksum(arrays) };
}

export function allocateTables({ arrays, checksum }) {
  if (computeJsonChecksum(arrays) !== checksum) {
    throw new Error(`layout.arrays does not match layout.checksum ${checksum}`);
  }
  return Object.fromEntries(
    arrays.map(({ name, type, length }) => [name, new ARRAY_TYPES[type](length)]),
  );
}

export function countChunks(tables) {
  const byteCount = Object.values(tables).reduce((sum, table) => sum + table.byteLength, 0);
  return Math.ceil(byteCount / CHUNK_BYTE_COUNT);
}

/** Returns `{ bytes, checksum }`, with `bytes` padded to whole 32-bit words. */
export function readChunk(tables, chunkIndex) {
  const segments = listSegments(tables, chunkIndex);
  const byteCount = segments.reduce((sum, { view }) => sum + view.length, 0);
  const words = new Int32Array(Math.ceil(byteCount / WORD_BYTE_COUNT));
  const bytes = new Uint8Array(words.buffer);
  for (const { view, chunkOffset } of segments) bytes.set(view, chunkOffset);
  return { bytes, checksum: computeChecksum(words) };
}

/** Copies `bytes` into `tables`, and throws if the result does not match `checksum`. */
export function writeChunk(tables, chunkIndex, { bytes, checksum }) {
  for (const { view, chunkOffset } of listSegments(tables, chunkIndex)) {
    view.set(bytes.subarray(chunkOffset, chunkOffset + view.length));
  }
  if (readChunk(tables, chunkIndex).checksum !== checksum) {
    throw new Error(`The bytes of chunkIndex ${chunkIndex} do not match checksum ${checksum}`);
  }
}

/** Returns a byte view of each table's part of the chunk, with its offset in the chunk. */
function listSegments(tables, chunkIndex) {
  const segments = [];
  let tableOffset = -chunkIndex * CHUNK_BYTE_COUNT;
  for (const table of Object.values(tables)) {
    const start = Math.max(0, -tableOffset);
    const end = Math.min(table.byteLength, CHUNK_BYTE_COUNT - tableOffset);
    if (start < end) {
      const view = new Uint8Array(table.buffer, table.byteOffset + start, end - start);
      segments.push({ view, chunkOffset: tableOffset + start });
    }
    tableOffset += table.byteLength;
  }
  return segments;
}

/** A polynomial hash with multiplier 31, which any change to a single value alters. */
function computeChecksum(values) {
  const { length } = values;
  let checksum = length;
  for (let index = 0; index < length; index++) checksum = (checksum * 31 + values[index]) | 0;
  return checksum;
}

function computeJsonChecksum(value) {
  return computeChecksum([...JSON.stringify(value)].map((character) => character.charCodeAt(0)));
}
