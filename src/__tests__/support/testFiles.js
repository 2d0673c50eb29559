/** Returns a result of `pickFile`. */
export function createPickedFile(name, text) {
  const bytes = new Uint8Array(Buffer.from(text));
  const readBytes = (start, length) => bytes.subarray(start, start + length);
  return { name, size: bytes.length, readBytes, release: jest.fn() };
}

/** An in-memory `files` service. Its picker is cancelled, and `sharedFiles` lists what was shared. */
export function createTestFiles() {
  const sharedFiles = [];
  return {
    sharedFiles,
    pickFile: jest.fn(async () => null),
    createExport({ name, mimeType }) {
      const parts = [];
      return {
        append: (text) => parts.push(text),
        share: async () => void sharedFiles.push({ name, mimeType, text: parts.join('') }),
      };
    },
    deleteCachedFiles: jest.fn(),
  };
}
