import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

function deleteExports() {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}

/** Files enter through the system picker and leave through the share sheet. */
export const deviceFiles = {
  /** Resolves to `{ name, size, readText(), release() }`, or to null if the user cancels. */
  async pickFile() {
    // Without the cache copy, Android returns the user's own document, and iOS a temporary copy
    // that is ours to delete. With it, iOS would leave that first copy at a path it does not report.
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (canceled) return null;
    const [{ uri, name, size }] = assets;
    const file = new File(uri);
    return {
      name,
      // An Android document provider may report no size.
      size: size ?? file.size,
      readText: () => file.text(),
      release() {
        if (Platform.OS === 'ios' && file.exists) file.delete();
      },
    };
  },

  /**
   * Returns `{ append(text), share() }` for a new file. On Android the receiving app may read it
   * after `share` has resolved, so it stays until the next export or `deleteExports`.
   */
  createExport({ name, mimeType }) {
    deleteExports();
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },

  deleteExports,
};
