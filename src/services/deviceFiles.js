import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';
// Where expo-document-picker puts its copy on Android.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Deletes the last export, and any picked file that an interrupted import has left. */
function deleteCachedFiles() {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Files enter through the system picker and leave through the share sheet. */
export const deviceFiles = {
  /** Resolves to `{ name, size, readBytes(start, length), release() }`, or null if the user cancels. */
  async pickFile() {
    // Either way the result is a local copy that is ours to delete. Android needs the option, because
    // a provider's document may not be seekable. iOS always copies, and with the option would leave
    // that first copy at a path it does not report.
    const copyToCacheDirectory = Platform.OS === 'android';
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory });
    if (canceled) return null;
    const [{ uri, name }] = assets;
    const file = new File(uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      name,
      size: handle.size,
      readBytes(start, length) {
        handle.offset = start;
        return handle.readBytes(length);
      },
      release() {
        handle.close();
        if (file.exists) file.delete();
      },
    };
  },

  /**
   * Returns `{ append(text), share() }` for a new file. On Android the receiving app may read it
   * after `share` has resolved, so it stays until the next export or `deleteCachedFiles`.
   */
  createExport({ name, mimeType }) {
    deleteCachedFiles();
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true });
    return {
      append: (text) => file.write(text, { append: true }),
      share: () => shareAsync(file.uri, { mimeType }),
    };
  },

  deleteCachedFiles,
};
