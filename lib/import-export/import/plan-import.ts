import { planBackupRestore } from '@/lib/import-export/backup/plan-backup-restore';
import { findBackup } from '@/lib/import-export/backup/read-backup';
import type { DateOrder } from '@/lib/import-export/parsing/dates';
import { parseExportFile } from '@/lib/import-export/parsing/parse-export-file';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import type { ImportPlan } from './import-plan';
import { planRecordImport } from './plan-record-import';

/**
 * Recognizes the `FileStore` file at `path` by its content, and reads it without writing anything.
 * Rejects with `ImportError` for a file that cannot be imported.
 */
export async function planImport(
    context: TransferContext,
    path: string,
    dateOrder?: DateOrder
): Promise<ImportPlan> {
    const { fileStore } = context.services;
    const backup = await findBackup(fileStore, path);
    if (backup) return planBackupRestore(context, backup);
    return planRecordImport(context, await parseExportFile(fileStore, path, dateOrder));
}
