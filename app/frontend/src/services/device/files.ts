import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { Files } from '../files';

const EXPORT_DIRECTORY_NAME = 'Exports';

/** expo-document-picker copies a picked file to this cache subdirectory on both platforms. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** On iOS, `shareAsync` never settles if the user picks a destination and then cancels it. */
export const SHARE_TIMEOUT_MS = 2000;

export const deviceFiles: Files = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareFile({ name, mimeType, text }) {
    // The file stays in the cache: on Android, the receiving app may read it after this resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await Promise.race([
      shareAsync(file.uri, { mimeType, dialogTitle: name }),
      new Promise((resolve) => setTimeout(resolve, SHARE_TIMEOUT_MS)),
    ]);
  },

  async pickFile() {
    // No type filter: Android's document providers report JSON under several MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },

  async deleteCachedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
