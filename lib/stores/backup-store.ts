import { createStore } from 'zustand/vanilla';

import { MAX_BACKUP_BYTES, readBackup, type Backup } from '../backup/backup-file';
import { exportBackup } from '../backup/export-backup';
import { importBackup, type ImportSummary } from '../backup/import-backup';
import {
  describeExportGaps,
  describeImportGaps,
  describeImportProblem,
  type ImportProblem,
} from '../backup/messages';
import { localDateAt } from '../calendar/date';
import type { Services } from '../services';
import type { Database } from '../storage/database';

interface BackupState {
  working: 'export' | 'import' | null;
  /** What went wrong in the last export or import, or what it had to leave out. */
  problem: string | null;
  exportFile(): Promise<void>;
  /** Resolves to what was added, or to null if no import was completed. */
  importFile(): Promise<ImportSummary | null>;
}

interface Dependencies extends Pick<Services, 'backupFiles' | 'clock'> {
  database: Database;
  closed: AbortSignal;
  /** Makes the other stores read again what an import may have changed. */
  reload(): Promise<void>;
}

export function createBackupStore({ backupFiles, clock, database, closed, reload }: Dependencies) {
  async function pickBackup(): Promise<{ status: 'valid'; backup: Backup } | ImportProblem | null> {
    try {
      const file = await backupFiles.pick();
      if (file === null) return null;
      if (file.bytes > MAX_BACKUP_BYTES) return { status: 'too-large' };
      return readBackup(await file.readText());
    } catch {
      return { status: 'not-opened' };
    }
  }

  return createStore<BackupState>((set, get) => {
    async function merge(backup: Backup): Promise<ImportSummary | null> {
      try {
        const summary = await importBackup(database, backup, clock.now());
        set({ problem: describeImportGaps(summary) });
        return summary;
      } catch {
        set({ problem: describeImportProblem({ status: 'interrupted' }) });
        return null;
      } finally {
        await reload();
      }
    }

    return {
      working: null,
      problem: null,

      async exportFile() {
        if (get().working) return;
        set({ working: 'export', problem: null });
        try {
          const { text, summary } = await exportBackup(database, clock.now());
          // Sharing writes a file, which must not outlive a deletion that came meanwhile.
          if (closed.aborted) return;
          await backupFiles.share(`citlali-${localDateAt(clock.now())}.json`, text);
          set({ problem: describeExportGaps(summary) });
        } catch {
          set({ problem: 'The backup could not be made. Free some space and try again.' });
        } finally {
          set({ working: null });
        }
      },

      async importFile() {
        if (get().working) return null;
        set({ working: 'import', problem: null });
        try {
          const picked = await pickBackup();
          if (picked?.status === 'valid') return await merge(picked.backup);
          set({ problem: picked && describeImportProblem(picked) });
          return null;
        } finally {
          set({ working: null });
        }
      },
    };
  });
}
