import { useStore } from 'zustand';

import { describeImport } from '../lib/backup/messages';
import { useStores } from './app-context';
import { showToast } from './show-toast';

export function useBackup() {
  const backup = useStore(useStores().backup);

  async function importFile() {
    const summary = await backup.importFile();
    if (summary) showToast(describeImport(summary));
  }

  return { ...backup, importFile };
}
