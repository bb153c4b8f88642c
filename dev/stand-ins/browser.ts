import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles, Confirmation } from '../../lib/services';

/** React Native's alert does nothing in a browser. */
export async function confirm({ title, message }: Confirmation): Promise<boolean> {
  return window.confirm(`${title}\n\n${message}`);
}

/** A browser has no share sheet, so an export is a download. */
export function createBackupFiles(): BackupFiles {
  return {
    async share(fileName, text) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
    },
    async pick() {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      return file ? { bytes: file.size, readText: () => file.text() } : null;
    },
    async clearCache() {},
  };
}
