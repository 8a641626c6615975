import partition from 'lodash/partition';
import { getItemLabel, type ImportReport } from '@/lib/import-export/import/import-plan';
import { ImportError } from '@/lib/import-export/import-error';
import type { RowIssue } from '@/lib/import-export/import-record';
import { deleteReservedFiles } from '@/lib/import-export/reserved-files';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { backdateItems } from '@/stores/db/import-queries';
import { insertItems } from '@/stores/db/insert-items';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { mergeImportedItems } from '@/stores/db/merge-imported-items';
import { setSummaryContent } from '@/stores/db/summaries';
import type { Transaction } from '@/stores/db/transaction';
import { claimFiles, releaseFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { writeChunks } from '@/utils/file-chunks';
import { getItemFilePaths } from './backup-format';
import {
    createRestoredItem,
    getRestoredPath,
    type MatchedRow,
    matchBackupRows,
} from './match-backup-rows';
import type { Backup, BackupRow } from './read-backup';

type BatchReport = Omit<ImportReport, 'skippedRows'>;

function getRestoredPaths(row: MatchedRow): string[] {
    return getItemFilePaths(row.item).map((path) => getRestoredPath(row, path));
}

/** Returns the rows that lack a file. A missing or damaged file does not stop the others. */
async function extractFiles(
    { services, signal }: TransferContext,
    backup: Backup,
    rows: readonly MatchedRow[]
): Promise<RowIssue[]> {
    async function* readUntilAborted(entryName: string): AsyncGenerator<Uint8Array> {
        for await (const bytes of backup.readFile(entryName)) {
            signal?.throwIfAborted();
            yield bytes;
        }
    }

    const incompleteRows: RowIssue[] = [];
    for (const row of rows) {
        let isComplete = true;
        for (const path of getItemFilePaths(row.item)) {
            try {
                const restoredPath = getRestoredPath(row, path);
                await writeChunks(services.fileStore, restoredPath, readUntilAborted(path));
            } catch (error) {
                if (!(error instanceof ImportError)) throw error;
                isComplete = false;
            }
        }
        if (isComplete) continue;
        const label = getItemLabel([row.item.title, row.item.url]);
        incompleteRows.push({ rowNumber: row.rowNumber, reason: 'missingFile', label });
    }
    return incompleteRows;
}

async function commitRows(
    transaction: Transaction,
    rows: readonly MatchedRow[]
): Promise<Omit<BatchReport, 'incompleteRows'>> {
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
        alreadySavedCount: savedRows.length,
        updatedCount: await mergeImportedItems(transaction, savedItems),
    };
}

/** Restores `rows` with their files, or nothing of them. A kill leaves only reserved files. */
export async function restoreBatch(
    context: TransferContext,
    backup: Backup,
    rows: readonly BackupRow[]
): Promise<BatchReport> {
    const { store, signal } = context;
    const newRows = (await matchBackupRows(store, rows)).filter((row) => !row.isSaved);
    const paths = newRows.flatMap(getRestoredPaths);
    if (paths.length > 0) await store.write((transaction) => reserveFiles(transaction, paths));
    try {
        const incompleteRows = await extractFiles(context, backup, newRows);
        signal?.throwIfAborted();
        const counts = await store.write(async (transaction) => {
            // A share or sync may have brought one of the items while its files were extracted.
            const currentRows = await matchBackupRows(transaction, rows);
            const usedPaths = new Set(currentRows.flatMap(getRestoredPaths));
            const unusedPaths = paths.filter((path) => !usedPaths.has(path));
            await claimFiles(transaction, paths);
            if (unusedPaths.length > 0) await releaseFiles(transaction, unusedPaths);
            return commitRows(transaction, currentRows);
        });
        return { ...counts, incompleteRows };
    } catch (error) {
        await deleteReservedFiles(context, paths);
        throw error;
    }
}
