import { getDocumentAsync } from 'expo-document-picker';

const DOWNLOAD_TIMEOUT_MS = 60000;

function downloadBlob(blob, name) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_TIMEOUT_MS);
}

/** The browser's file input and downloads, in place of src/services/deviceFiles.js. */
export const previewFiles = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file, uri }] = assets;
    const bytes = new Uint8Array(await file.arrayBuffer());
    return {
      name: file.name,
      size: file.size,
      readBytes: (start, length) => bytes.subarray(start, start + length),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  createExport({ name, mimeType }) {
    const parts = [];
    return {
      append: (text) => parts.push(text),
      share: async () => downloadBlob(new Blob(parts, { type: mimeType }), name),
    };
  },

  deleteCachedFiles() {},
};
