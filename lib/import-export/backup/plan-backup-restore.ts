import {
    createEmptyReport,
    getItemLabel,
    type ImportPlan,
    type ImportPreview,
    type ImportReport,
    SAMPLE_ITEM_COUNT,
    splitIntoBatches,
} from '@/lib/import-export/import/import-plan';
import type { RowIssue } from '@/lib/import-export/import-record';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { restoreTopics } from '@/stores/db/restore-topics';
import { matchBackupRows } from './match-backup-rows';
import type { Backup, BackupRow } from './read-backup';
import { restoreBatch } from './restore-batch';

/** Weighs an attachment like this much text, so that a batch of photos ends within seconds. */
const ATTACHMENT_TEXT_LENGTH = 20_000;

function readBatches(backup: Backup, skippedRows: RowIssue[]): AsyncGenerator<BackupRow[]> {
    return splitIntoBatches(
        backup.readItems(skippedRows),
        ({ item }) =>
            (item.bodyText?.length ?? 0) + item.attachments.length * ATTACHMENT_TEXT_LENGTH
    );
}

async function* restoreBackup(
    context: TransferContext,
    backup: Backup,
    skippedRows: RowIssue[]
): AsyncGenerator<ImportReport> {
    const report = { ...createEmptyReport(), skippedRows };
    yield { ...report };
    for await (const topics of splitIntoBatches(backup.readTopics(), ({ name }) => name.length)) {
        await context.store.write((transaction) => restoreTopics(transaction, topics));
    }
    for await (const rows of readBatches(backup, [])) {
        const batchReport = await restoreBatch(context, backup, rows);
        report.addedCount += batchReport.addedCount;
        report.alreadySavedCount += batchReport.alreadySavedCount;
        report.updatedCount += batchReport.updatedCount;
        report.incompleteRows.push(...batchReport.incompleteRows);
        yield { ...report };
    }
}

/** Reads every item once, so that a damaged list is refused before anything is written. */
export async function planBackupRestore(
    context: TransferContext,
    backup: Backup
): Promise<ImportPlan> {
    const skippedRows: RowIssue[] = [];
    const preview: ImportPreview = {
        source: 'backup',
        itemCount: 0,
        alreadySavedCount: 0,
        skippedCount: 0,
        hasOnlyLinks: false,
        sampleItems: [],
    };
    for await (const rows of readBatches(backup, skippedRows)) {
        context.signal?.throwIfAborted();
        for (const { item, isSaved } of await matchBackupRows(context.store, rows)) {
            preview.itemCount++;
            if (isSaved) preview.alreadySavedCount++;
            if (!item.title || item.deletedAt) continue;
            // A backup ends with its newest items, which the user recognizes best.
            const { title, url, createdAt } = item;
            preview.sampleItems.unshift({ label: getItemLabel([title]), url, savedAt: createdAt });
            preview.sampleItems.splice(SAMPLE_ITEM_COUNT);
        }
    }
    preview.skippedCount = skippedRows.length;
    return { preview, importBatches: () => restoreBackup(context, backup, skippedRows) };
}
