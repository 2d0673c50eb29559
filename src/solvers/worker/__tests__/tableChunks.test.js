import {
  allocateTables,
  CHUNK_BYTE_COUNT,
  countChunks,
  createLayout,
  readChunk,
  writeChunk,
} from '../tableChunks';

const TABLES = {
  oddLength: Int8Array.of(-1, 2, 3),
  empty: new Uint16Array(0),
  acrossChunks: new Int32Array(CHUNK_BYTE_COUNT / 4 + 5).map((_, index) => index * -7919),
  subarray: Float64Array.of(0.5, 1.5, 2.5).subarray(1),
};

function copyTables(changeChunk = (chunk) => chunk) {
  const copy = allocateTables(createLayout(TABLES));
  for (let chunkIndex = 0; chunkIndex < countChunks(TABLES); chunkIndex++) {
    writeChunk(copy, chunkIndex, changeChunk(readChunk(TABLES, chunkIndex)));
  }
  return copy;
}

it.each(Object.keys(TABLES))('restores the type and contents of the table %s', (name) => {
  const table = copyTables()[name];

  expect(table.constructor).toBe(TABLES[name].constructor);
  expect(table.join()).toBe(TABLES[name].join());
});

it('rejects a chunk with one changed bit', () => {
  function flipBit(chunk) {
    chunk.bytes[9] ^= 1;
    return chunk;
  }

  expect(() => copyTables(flipBit)).toThrow('do not match checksum');
});

it('rejects a truncated chunk', () => {
  const truncateChunk = (chunk) => ({ ...chunk, bytes: chunk.bytes.slice(0, 8) });

  expect(() => copyTables(truncateChunk)).toThrow('do not match checksum');
});

it('rejects a changed layout', () => {
  const layout = createLayout(TABLES);
  layout.arrays[0].type = 'Uint8Array';

  expect(() => allocateTables(layout)).toThrow('does not match layout.checksum');
});
