import { z } from 'zod';
import { getItemDirectory } from '@/utils/media-paths';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from './device-state';
import { deleteSearchRows } from './search-index';
import { markFilesWithPurgedContent } from './sync/change-files';
import { clearItemRecords, recordPurge } from './sync/item-records';
import { enqueueRecords } from './sync/pending-records';
import { IN_JSON_ARRAY, selectValues, type Transaction } from './transaction';
import { releaseFiles } from './unreferenced-files';

/** A longer gap between two checks of the trash cannot be told from a clock that has jumped. */
const MAX_TRUSTED_GAP_MS = 30 * 24 * 60 * 60 * 1000;

const LAST_TRASH_CHECK_TIME: DeviceStateEntry<number | null> = {
    name: 'lastTrashCheckTime',
    schema: z.number().nullable(),
    defaultValue: null,
};

/** Deletes the items' rows, search rows and versions, and releases their files and cloud copies. */
export async function deleteItemRows(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    const itemIdsJson = JSON.stringify(itemIds);
    await markFilesWithPurgedContent(transaction, itemIds);
    await clearItemRecords(transaction, itemIds);
    await deleteSearchRows(transaction, itemIds);
    await transaction.runStatement(
        `DELETE FROM field_versions WHERE record_type = 'item' AND record_id ${IN_JSON_ARRAY}`,
        [itemIdsJson]
    );
    await transaction.runStatement(`DELETE FROM items WHERE id ${IN_JSON_ARRAY}`, [itemIdsJson]);
    await releaseFiles(transaction, itemIds.map(getItemDirectory));
    transaction.reportChange(['membership'], itemIds);
}

/** Removes those of `itemIds` that are in the trash for good. A tombstone remains of each. */
export async function purgeItems(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    const trashedIds = await selectValues(
        transaction,
        `SELECT id AS value FROM items WHERE deleted_at IS NOT NULL AND id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
    if (trashedIds.length === 0) return;
    await recordPurge(transaction, trashedIds);
    await enqueueRecords(transaction, 'item', trashedIds, { includesTexts: true });
    await deleteItemRows(transaction, trashedIds);
}

/**
 * Restarts the retention of trashed items that a change of this device's clock has made wrong: those
 * dated in the future and, after a jump forward, those that another device deleted. Call it before
 * looking for expired items.
 */
export async function correctTrashTimes(transaction: Transaction): Promise<void> {
    const { time, replicaId } = transaction;
    const lastCheckTime = (await getDeviceState(transaction, LAST_TRASH_CHECK_TIME)) ?? time;
    const rows = await transaction.getRows<{ id: string }>(
        `UPDATE items SET deleted_at = ?
         WHERE deleted_at IS NOT NULL AND (deleted_at > ? OR (? AND EXISTS (
            SELECT 1 FROM field_versions
            WHERE record_type = 'item' AND record_id = items.id AND field_group = 'deleted'
                AND instr(clock, ?) = 0)))
         RETURNING id`,
        [time, time, Number(time - lastCheckTime > MAX_TRUSTED_GAP_MS), replicaId]
    );
    await setDeviceState(transaction, LAST_TRASH_CHECK_TIME, time);
    if (rows.length === 0) return;
    transaction.reportChange(
        ['membership'],
        rows.map((row) => row.id)
    );
}
