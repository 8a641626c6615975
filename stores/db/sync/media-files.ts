/** Decides which media files are to be uploaded, downloaded or deleted from the cloud. */
import uniqBy from 'lodash/uniqBy';
import { IN_JSON_ARRAY, insertRows, type Transaction } from '@/stores/db/transaction';
import { releaseFiles } from '@/stores/db/unreferenced-files';
import { getItemDirectory } from '@/utils/media-paths';
import type { ItemRecord, ItemState } from './sync-records';
import type { ItemChange } from './write-items';

type MediaFileRow = {
    name: string;
    item_id: string;
    path: string;
    is_original: boolean;
    saved_at: number;
    state: 'toUpload' | 'toDownload';
};

/** A cloud name starts with the item's sync key, so no record can name another item's file. */
function createRows(key: string, item: ItemState | null): MediaFileRow[] {
    if (!item) return [];
    const { page, saved, attachments } = item.fields;
    const originals = attachments?.value.attachments ?? [];
    const thumbnailNames = [page.value.coverPath, ...originals.map((file) => file.thumbnailPath)];
    const fileNames = [...thumbnailNames, ...originals.map((file) => file.localPath)];
    const rows = fileNames
        .filter((fileName) => fileName !== null)
        .map<MediaFileRow>((fileName) => ({
            name: `${key}.${fileName}`,
            item_id: item.id,
            path: `${getItemDirectory(item.id)}/${fileName}`,
            is_original: !thumbnailNames.includes(fileName),
            saved_at: saved.value.lastSavedAt,
            state: 'toUpload',
        }));
    return uniqBy(rows, 'name');
}

/** Makes `rows` the files of `itemIds`. A file that is already known keeps its state. */
async function replaceRows(
    transaction: Transaction,
    itemIds: readonly string[],
    rows: readonly MediaFileRow[]
): Promise<void> {
    const namesJson = JSON.stringify(rows.map((row) => row.name));
    await transaction.runStatement(
        `UPDATE media_files SET item_id = NULL
         WHERE item_id ${IN_JSON_ARRAY} AND name NOT ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds), namesJson]
    );
    if (rows.length === 0) return;
    await transaction.runStatement(
        `DELETE FROM media_files WHERE name ${IN_JSON_ARRAY} AND +item_id IS NULL`,
        [namesJson]
    );
    await insertRows(transaction, 'INSERT OR IGNORE INTO media_files', rows);
}

/** Queues the upload of the files that local writes have added to `records`. */
export function registerLocalMediaFiles(
    transaction: Transaction,
    records: readonly ItemRecord[]
): Promise<void> {
    return replaceRows(
        transaction,
        records.flatMap((record) => record.item?.id ?? []),
        records.flatMap((record) => createRows(record.key, record.item))
    );
}

/** Queues the download of the files that a merge has added, and releases those that it dropped. */
export async function registerMergedMediaFiles(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    const rowsBefore = changes.flatMap(({ key, before }) => createRows(key, before));
    const rowsAfter = changes.flatMap(({ key, after }) => createRows(key, after));
    const pathsBefore = new Set(rowsBefore.map((row) => row.path));
    const pathsAfter = new Set(rowsAfter.map((row) => row.path));
    await replaceRows(
        transaction,
        changes.map((change) => change.after.id),
        rowsAfter.map((row) => (pathsBefore.has(row.path) ? row : { ...row, state: 'toDownload' }))
    );
    const droppedPaths = [...pathsBefore].filter((path) => !pathsAfter.has(path));
    if (droppedPaths.length > 0) await releaseFiles(transaction, droppedPaths);
}

export async function requeueMediaUploads(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    if (itemIds.length === 0) return;
    await transaction.runStatement(
        `UPDATE media_files SET state = 'toUpload' WHERE item_id ${IN_JSON_ARRAY} AND state = 'synced'`,
        [JSON.stringify(itemIds)]
    );
}
