import { randomUUID } from 'node:crypto';

import type { BackupFiles, Services } from '../../lib/services';
import { createStandIns } from './create-stand-ins';
import { createMemoryStorage } from './storage';

/** A whole phone in memory, for the tests and the benchmark. */
export function createMemoryPhone(loadCorpus: Services['loadCorpus']) {
  const values = new Map<string, string>();
  const files: { shared: string | null; toPick: string | null } = { shared: null, toPick: null };

  const backupFiles: BackupFiles = {
    async share(_fileName, text) {
      files.shared = text;
    },
    async pick() {
      const text = files.toPick;
      return text === null ? null : { bytes: Buffer.byteLength(text), readText: async () => text };
    },
    async clearCache() {
      files.shared = null;
    },
  };

  return {
    ...createStandIns({ storage: createMemoryStorage(values), loadCorpus }),
    values,
    files,
    backupFiles,
    newId: () => randomUUID(),
    confirm: async () => true,
    tick() {},
    announce() {},
  };
}

export type MemoryPhone = ReturnType<typeof createMemoryPhone>;
