import { getItem } from './item-queries';
import { setItemStatuses } from './item-statuses';
import type { Job } from './jobs';
import { queueClassification } from './organizing-jobs';
import type { Transaction } from './transaction';

/** Deletes a job that has no attempt left, and ends the statuses that were waiting for it. */
export async function dropJob(
    transaction: Transaction,
    { id, itemId, type, priority }: Job
): Promise<void> {
    const rows = await transaction.getRows('DELETE FROM jobs WHERE id = ? RETURNING id', [id]);
    // Without a row, a newer job has replaced this one or the item was purged.
    const item = rows.length > 0 ? await getItem(transaction, itemId) : null;
    if (!item) return;

    if (type === 'classification') {
        return setItemStatuses(transaction, [itemId], { sortStatus: 'failed' });
    }
    if (type === 'ocr' && item.ocrStatus === 'pending') {
        await setItemStatuses(transaction, [itemId], { ocrStatus: 'failed' });
    }
    if (type === 'page' && item.pageStatus === 'pending') {
        await setItemStatuses(transaction, [itemId], { pageStatus: 'unreachable' });
    }
    if (item.sortStatus === 'pending') await queueClassification(transaction, [itemId], priority);
}
