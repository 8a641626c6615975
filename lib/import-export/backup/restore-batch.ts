import partition from 'lodash/partition';
import union from 'lodash/union';
import type { ImportReport } from '@/lib/import-export/import/import-plan';
import { deleteReservedFiles } from '@/lib/import-export/reserved-files';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { backdateItems } from '@/stores/db/import-queries';
import { insertItems } from '@/stores/db/insert-items';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { mergeImportedItems } from '@/stores/db/merge-imported-items';
import { setSummaryContent } from '@/stores/db/summaries';
import type { Transaction } from '@/stores/db/transaction';
import { claimFiles, releaseFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { getItemFilePaths } from './backup-format';
import { type BackupFile, createFileIssues, extractFiles } from './extract-files';
import {
    createRestoredItem,
    getRestoredPath,
    type MatchedRow,
    matchBackupRows,
} from './match-backup-rows';
import type { Backup, BackupRow } from './read-backup';
import { restoreMissingFiles } from './restore-missing-files';

type BatchReport = Omit<ImportReport, 'skippedRows'>;

interface CommitResult {
    addedCount: number;
    updatedIds: string[];
}

function getBackupFiles(row: MatchedRow): BackupFile[] {
    return getItemFilePaths(row.item).map((entryName) => ({
        row,
        entryName,
        path: getRestoredPath(row, entryName),
    }));
}

async function commitRows(
    transaction: Transaction,
    rows: readonly MatchedRow[]
): Promise<CommitResult> {
    const [savedRows, newRows] = partition(rows, (row) => row.isSaved);
    const newItems = newRows.map(createRestoredItem);
    await insertItems(transaction, newItems, JOB_PRIORITIES.bulk);
    for (const { id, summary } of newItems) {
        if (summary) await setSummaryContent(transaction, id, summary);
    }
    await backdateItems(transaction, newItems);
    const savedItems = savedRows.map(({ item, targetId }) => ({ ...item, id: targetId }));
    return {
        addedCount: newRows.length,
        updatedIds: await mergeImportedItems(transaction, savedItems),
    };
}

/** Restores `rows` with their files, or nothing of them. A kill leaves only reserved files. */
export async function restoreBatch(
    context: TransferContext,
    backup: Backup,
    rows: readonly BackupRow[]
): Promise<BatchReport> {
    const { store, signal } = context;
    const [savedRows, newRows] = partition(await matchBackupRows(store, rows), 'isSaved');
    const { restoredFiles, failedFiles } = await restoreMissingFiles(context, backup, savedRows);
    const files = newRows.flatMap(getBackupFiles);
    const paths = files.map((file) => file.path);
    if (paths.length > 0) await store.write((transaction) => reserveFiles(transaction, paths));
    try {
        failedFiles.push(...(await extractFiles(context, backup, files)));
        signal?.throwIfAborted();
        const { addedCount, updatedIds } = await store.write(async (transaction) => {
            // A share or sync may have brought one of the items while its files were extracted.
            const currentRows = await matchBackupRows(transaction, rows);
            const usedPaths = new Set(currentRows.flatMap(getBackupFiles).map((file) => file.path));
            const unusedPaths = paths.filter((path) => !usedPaths.has(path));
            await claimFiles(transaction, paths);
            if (unusedPaths.length > 0) await releaseFiles(transaction, unusedPaths);
            return commitRows(transaction, currentRows);
        });
        const completedIds = restoredFiles.map((file) => file.row.targetId);
        return {
            addedCount,
            alreadySavedCount: rows.length - addedCount,
            updatedCount: union(updatedIds, completedIds).length,
            incompleteRows: createFileIssues(failedFiles),
        };
    } catch (error) {
        await deleteReservedFiles(context, paths);
        throw error;
    }
}
