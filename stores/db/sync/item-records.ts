/** What a local write records in `item_records`, the sync state that outlives a purge. */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { IN_JSON_ARRAY, type Transaction, upsertRows } from '@/stores/db/transaction';
import { yieldWhenDue } from '@/utils/time-slicing';
import { takeEditNumber } from './replica';
import type { NoteVersions } from './sync-records';

const LINK_HASH_BYTE_COUNT = 16;

interface NewItemRecord {
    id: string;
    linkKey?: string | null;
    note?: string | null;
}

/**
 * Returns the identity of an item across devices. A link's is the hash of its link key, so two
 * saves of one link are one record and a tombstone does not reveal the URL.
 */
function getSyncKey({ id, linkKey }: NewItemRecord): string {
    if (!linkKey) return id;
    return `link-${bytesToHex(sha256(utf8ToBytes(linkKey)).subarray(0, LINK_HASH_BYTE_COUNT))}`;
}

/** Records the creation of `items` as a user edit. A link that was purged keeps its tombstone. */
export async function insertItemRecords(
    transaction: Transaction,
    items: readonly NewItemRecord[]
): Promise<void> {
    const { replicaId } = transaction;
    const editNumber = await takeEditNumber(transaction);
    const edits = { [replicaId]: editNumber };
    const rows = [];
    for (const item of items) {
        const noteVersions: NoteVersions = item.note
            ? { edits, texts: [{ replicaId, editNumber, text: item.note }] }
            : { edits: {}, texts: [] };
        rows.push({
            sync_key: getSyncKey(item),
            item_id: item.id,
            edits_json: JSON.stringify(edits),
            note_versions_json: JSON.stringify(noteVersions),
        });
        await yieldWhenDue();
    }
    await upsertRows(transaction, 'item_records', 'sync_key', rows);
    await recordAssignedTopics(
        transaction,
        items.map((item) => item.id)
    );
}

/** Records an edit that brings the items back if another device purges them without seeing it. */
export async function recordUserEdit(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `UPDATE item_records SET edits_json = json_set(edits_json, ?, CAST(? AS INTEGER))
         WHERE item_id ${IN_JSON_ARRAY}`,
        [`$."${transaction.replicaId}"`, await takeEditNumber(transaction), JSON.stringify(itemIds)]
    );
}

/** Keeps the `topic_id` that was just written to the items as their synced value. */
export async function recordAssignedTopics(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `UPDATE item_records SET assigned_topic_id = (SELECT topic_id FROM items WHERE id = item_id)
         WHERE item_id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
}

/** Adds the edits and the move to the trash of each item to its tombstone. */
export async function recordPurge(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `UPDATE item_records SET
            purged_edits_json = (
                SELECT json_group_object(key, edit_number) FROM (
                    SELECT key, max(value) AS edit_number FROM (
                        SELECT key, value FROM json_each(edits_json)
                        UNION ALL SELECT key, value FROM json_each(purged_edits_json))
                    GROUP BY key)),
            trash_clock = max(coalesce(trash_clock, ''), (
                SELECT clock FROM field_versions
                WHERE record_type = 'item' AND record_id = item_id AND field_group = 'deleted'))
         WHERE item_id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
}

/** Reduces the records of `itemIds` to their tombstones. */
export async function clearItemRecords(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    await transaction.runStatement(
        `UPDATE item_records
         SET item_id = NULL, edits_json = NULL, note_versions_json = NULL, assigned_topic_id = NULL
         WHERE item_id ${IN_JSON_ARRAY}`,
        [JSON.stringify(itemIds)]
    );
}
