import { plural } from '../plural';
import { MAX_BACKUP_MEGABYTES, type FileProblem } from './backup-file';
import type { ExportSummary } from './export-backup';
import type { ImportSummary } from './import-backup';

export type ImportProblem = FileProblem | { status: 'too-large' | 'not-opened' | 'interrupted' };

export function describeImportProblem(problem: ImportProblem): string {
  switch (problem.status) {
    case 'not-opened':
      return 'That file could not be opened. Nothing was changed.';
    case 'too-large':
      return `That file is over ${MAX_BACKUP_MEGABYTES} MB, too large for a Citlali backup. Nothing was changed.`;
    case 'empty':
      return 'That file is empty. Nothing was changed.';
    case 'not-a-backup':
      return 'That file is not a Citlali backup. Nothing was changed.';
    case 'incomplete':
      return 'That backup is cut short or broken. Try copying it again. Nothing was changed.';
    case 'newer-format':
      return 'That backup is from a newer version of Citlali. Update the app, then import it. Nothing was changed.';
    case 'damaged':
      return `That backup is damaged: it has ${problem.where}. Nothing was changed.`;
    case 'interrupted':
      return 'The import stopped part-way because the phone could not save. Nothing is lost. Free some space and import the file again.';
  }
}

export function describeImport({ days, conversations, birthDetails }: ImportSummary): string {
  const added: string[] = [];
  if (days > 0) added.push(`${plural(days, 'day')} of practice`);
  if (conversations > 0) added.push(plural(conversations, 'conversation'));
  if (birthDetails) added.push('your birth details');

  const last = added.pop();
  if (last === undefined) return 'Nothing new was added from that backup.';
  return added.length > 0 ? `Added ${added.join(', ')} and ${last}.` : `Added ${last}.`;
}

export function describeImportGaps({ skipped }: ImportSummary): string | null {
  if (skipped === 0) return null;
  return `The import left out ${plural(skipped, 'part')} whose copy on this phone is damaged. To replace the damaged data, export a new backup, delete all your data, then import both backups.`;
}

export function describeExportGaps({
  unreadable,
  conversationsLeftOut,
}: ExportSummary): string | null {
  const gaps: string[] = [];
  if (unreadable > 0) {
    gaps.push(
      `The backup lacks ${plural(unreadable, 'part')} of your data that could not be read.`,
    );
  }
  if (conversationsLeftOut > 0) {
    gaps.push(
      `To stay within ${MAX_BACKUP_MEGABYTES} MB, the backup lacks your oldest ${plural(conversationsLeftOut, 'conversation')}.`,
    );
  }
  return gaps.length > 0 ? gaps.join(' ') : null;
}
