import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { BackupFiles } from '../services';

const SHARED_FOLDER = 'Backups';
/** Where expo-document-picker puts its copies, on both platforms. */
const PICKED_FOLDER = 'DocumentPicker';

function removeFromCache(folderName: string): void {
  const folder = new Directory(Paths.cache, folderName);
  if (folder.exists) folder.delete();
}

export function createBackupFiles(): BackupFiles {
  return {
    async share(fileName, text) {
      // On Android the receiving app may read the file after the sheet has closed, so each export
      // stays until the next.
      removeFromCache(SHARED_FOLDER);
      const file = new File(Paths.cache, SHARED_FOLDER, fileName);
      file.create({ intermediates: true });
      file.write(text);
      await shareAsync(file.uri, {
        dialogTitle: 'Save your Citlali backup',
        mimeType: 'application/json',
        UTI: 'public.json',
      });
    },

    async pick() {
      removeFromCache(PICKED_FOLDER);
      // Mail and drive apps relabel JSON as text or binary, which a narrower type would grey out.
      const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return null;
      // Some Android providers give no size, but the copy always has one.
      const copy = new File(asset.uri);
      return { bytes: copy.size, readText: () => copy.text() };
    },

    async clearCache() {
      removeFromCache(SHARED_FOLDER);
      removeFromCache(PICKED_FOLDER);
    },
  };
}
