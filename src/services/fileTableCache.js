import { Directory, File, Paths } from 'expo-file-system';

const MANIFEST_NAME = 'manifest.json';

function getDirectory(tableSetId) {
  return new Directory(Paths.cache, 'solver-tables', tableSetId);
}

function writeFile(tableSetId, name, content) {
  const directory = getDirectory(tableSetId);
  directory.create({ intermediates: true, idempotent: true });
  new File(directory, name).write(content);
}

/** The table cache of tableTransfer.js, as one directory per table set in the cache directory. */
export const fileTableCache = {
  async readManifest(tableSetId) {
    const file = new File(getDirectory(tableSetId), MANIFEST_NAME);
    return file.exists ? JSON.parse(await file.text()) : null;
  },
  async writeManifest(tableSetId, manifest) {
    writeFile(tableSetId, MANIFEST_NAME, JSON.stringify(manifest));
  },
  readChunk(tableSetId, chunkIndex) {
    return new File(getDirectory(tableSetId), `${chunkIndex}.bin`).bytes();
  },
  async writeChunk(tableSetId, chunkIndex, bytes) {
    writeFile(tableSetId, `${chunkIndex}.bin`, bytes);
  },
  async remove(tableSetId) {
    const directory = getDirectory(tableSetId);
    if (directory.exists) directory.delete();
  },
};
