import { getItemDirectory } from '@/utils/media-paths';
import { recordFieldWrite } from './field-versions';
import { deleteSearchRows } from './search-index';
import { IN_JSON_ARRAY, selectValues, type Transaction } from './transaction';
import { releaseFiles } from './unreferenced-files';

/** Deletes the items' rows, search rows and versions, and releases their files. */
export async function deleteItemRows(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    const itemIdsJson = JSON.stringify(itemIds);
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
    await transaction.runStatement(
        `INSERT OR REPLACE INTO item_tombstones (item_id, clock)
         SELECT record_id, max(clock) FROM field_versions
         WHERE record_type = 'item' AND record_id ${IN_JSON_ARRAY} GROUP BY record_id`,
        [JSON.stringify(trashedIds)]
    );
    await recordFieldWrite(transaction, {
        recordType: 'itemTombstone',
        recordIds: trashedIds,
        fieldGroup: 'purged',
        rank: 0,
    });
    await deleteItemRows(transaction, trashedIds);
}
