import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { filterExistingItemIds } from '@/stores/db/item-fields';
import { getItems } from '@/stores/db/item-queries';
import { cancelDownload } from '@/stores/db/sync/media-queue';
import type { Transaction } from '@/stores/db/transaction';
import { releaseFiles } from '@/stores/db/unreferenced-files';
import { getItemDirectory, getMediaFileName } from '@/utils/media-paths';
import { yieldWhenDue } from '@/utils/time-slicing';
import { getItemFilePaths } from './backup-format';
import { type BackupFile, extractFiles } from './extract-files';
import { getRestoredPath, type MatchedRow } from './match-backup-rows';
import type { Backup } from './read-backup';

/** Returns the backup's files that the saved items of `rows` refer to but this device lacks. */
async function findMissingFiles(
    { services, store }: TransferContext,
    rows: readonly MatchedRow[]
): Promise<BackupFile[]> {
    const itemIds = rows.map((row) => row.targetId);
    const itemsById = keyBy(await getItems(store, itemIds), 'id');
    const files: BackupFile[] = [];
    for (const row of rows) {
        const item = itemsById[row.targetId];
        const savedPaths = item ? getItemFilePaths(item) : [];
        for (const entryName of getItemFilePaths(row.item)) {
            // Sync keeps a file's name under another item id; an earlier restore changes it.
            const syncedPath = `${getItemDirectory(row.targetId)}/${getMediaFileName(entryName)}`;
            const candidates = [syncedPath, getRestoredPath(row, entryName)];
            const path = candidates.find((candidate) => savedPaths.includes(candidate));
            if (path && (await services.fileStore.getByteCount(path)) === null) {
                files.push({ row, entryName, path });
            }
        }
        await yieldWhenDue();
    }
    return files;
}

async function recordRestoredFile(
    transaction: Transaction,
    { row: { targetId }, path }: BackupFile
): Promise<void> {
    const isPurged = (await filterExistingItemIds(transaction, [targetId])).length === 0;
    if (isPurged) await releaseFiles(transaction, [getItemDirectory(targetId)]);
    else await cancelDownload(transaction, targetId, path);
}

/** Gives the saved items of `rows` the files that they lack. An existing file is not replaced. */
export async function restoreMissingFiles(
    context: TransferContext,
    backup: Backup,
    rows: readonly MatchedRow[]
): Promise<{ restoredFiles: BackupFile[]; failedFiles: BackupFile[] }> {
    const files = await findMissingFiles(context, rows);
    const failedFiles = await extractFiles(context, backup, files);
    const restoredFiles = difference(files, failedFiles);
    for (const file of restoredFiles) {
        await context.store.write((transaction) => recordRestoredFile(transaction, file));
    }
    return { restoredFiles, failedFiles };
}
