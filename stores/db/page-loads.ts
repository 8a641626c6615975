/** The state of page loading that belongs to this device and does not sync. */
import { enqueueJobs, type JobPriority } from './jobs';
import { type RowReader, selectValues, type Transaction } from './transaction';

/**
 * `unchecked`: this device has not read the page; any text was imported or synced.
 * `partial`: the page's scripts may add text. `complete`: a web view would add nothing.
 */
export type TextStatus = 'unchecked' | 'partial' | 'complete';

export async function getTextStatus(reader: RowReader, itemId: string): Promise<TextStatus> {
    const [textStatus = 'unchecked'] = await selectValues<TextStatus>(
        reader,
        'SELECT text_status AS value FROM items WHERE id = ?',
        [itemId]
    );
    return textStatus;
}

export async function setTextStatus(
    transaction: Transaction,
    itemId: string,
    textStatus: TextStatus
): Promise<void> {
    await transaction.runStatement('UPDATE items SET text_status = ? WHERE id = ?', [
        textStatus,
        itemId,
    ]);
}

/** Returns `null` while the page job `jobId` still has to read its page. */
export async function getPendingCoverUrls(
    reader: RowReader,
    jobId: number
): Promise<string[] | null> {
    const [coverUrlsJson] = await selectValues<string | null>(
        reader,
        'SELECT cover_urls_json AS value FROM jobs WHERE id = ?',
        [jobId]
    );
    return coverUrlsJson ? JSON.parse(coverUrlsJson) : null;
}

/** Limits the later attempts of the page job `jobId` to the download of one of `coverUrls`. */
export async function setPendingCoverUrls(
    transaction: Transaction,
    jobId: number,
    coverUrls: readonly string[]
): Promise<void> {
    await transaction.runStatement('UPDATE jobs SET cover_urls_json = ? WHERE id = ?', [
        JSON.stringify(coverUrls),
        jobId,
    ]);
}

/** Replaces the item's page job with one that only downloads one of `coverUrls`. */
export async function enqueueCoverJob(
    transaction: Transaction,
    itemId: string,
    coverUrls: readonly string[],
    priority: JobPriority
): Promise<void> {
    await enqueueJobs(transaction, 'page', [itemId], priority);
    await transaction.runStatement(
        "UPDATE jobs SET cover_urls_json = ? WHERE item_id = ? AND type = 'page'",
        [JSON.stringify(coverUrls), itemId]
    );
}
