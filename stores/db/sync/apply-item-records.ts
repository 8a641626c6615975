import isEqual from 'lodash/isEqual';
import { filterExistingItemIds } from '@/stores/db/item-fields';
import { deleteItemRows } from '@/stores/db/purge';
import { type Transaction, upsertRows } from '@/stores/db/transaction';
import { yieldWhenDue } from '@/utils/time-slicing';
import { markFilesWithPurgedContent } from './change-files';
import { registerMergedMediaFiles, requeueMediaUploads } from './media-files';
import { applyTombstone, mergeItemRecords } from './merge-records';
import { enqueueRecords } from './pending-records';
import { readItemRecords, type StoredItemRecord } from './read-item-records';
import { updateJobs } from './remote-jobs';
import type { ItemRecord } from './sync-records';
import { resolveItemTopics } from './topic-records';
import { type ItemChange, writeItems } from './write-items';

interface RecordChange extends StoredItemRecord {
    merged: ItemRecord;
}

function createUnknownRecord(key: string): StoredItemRecord {
    const record: ItemRecord = { type: 'item', key, item: null, tombstone: null };
    return { record, sortKey: null, deletedAt: null };
}

/** Returns the local records that `remoteRecords` change, each with its merged state. */
async function mergeWithLocalRecords(
    transaction: Transaction,
    remoteRecords: readonly ItemRecord[]
): Promise<RecordChange[]> {
    const storedRecords = await readItemRecords(
        transaction,
        remoteRecords.map((record) => record.key)
    );
    const storedByKey = new Map(storedRecords.map((stored) => [stored.record.key, stored]));
    const changesByKey = new Map<string, RecordChange>();
    for (const remote of remoteRecords) {
        const stored = storedByKey.get(remote.key) ?? createUnknownRecord(remote.key);
        const merged = mergeItemRecords(stored.record, remote);
        if (!isEqual(merged, stored.record)) changesByKey.set(remote.key, { ...stored, merged });
        await yieldWhenDue();
    }
    return [...changesByKey.values()];
}

/** A new item takes its sender's id, unless a different item has that id here. */
async function replaceUsedIds(transaction: Transaction, changes: RecordChange[]): Promise<void> {
    const newItems = changes.flatMap(({ record, merged }) =>
        record.item ? [] : (merged.item ?? [])
    );
    const newIds = newItems.map((item) => item.id);
    const usedIds = new Set(await filterExistingItemIds(transaction, newIds));
    for (const item of newItems) {
        if (usedIds.has(item.id)) item.id = transaction.createUuid();
        usedIds.add(item.id);
    }
}

function writeRecordRows(transaction: Transaction, records: readonly ItemRecord[]): Promise<void> {
    const rows = records.map(({ key, item, tombstone }) => ({
        sync_key: key,
        item_id: item?.id ?? null,
        edits_json: item && JSON.stringify(item.edits),
        note_versions_json: item && JSON.stringify(item.noteVersions),
        assigned_topic_id: item?.fields.topic?.value.topicId ?? null,
        purged_edits_json: tombstone && JSON.stringify(tombstone.edits),
        trash_clock: tombstone?.trashClock ?? null,
    }));
    return upsertRows(transaction, 'item_records', 'sync_key', rows);
}

/** Handles the local items that a new tombstone has reached, before their merged state is written. */
async function applyNewTombstones(
    transaction: Transaction,
    changes: readonly RecordChange[]
): Promise<void> {
    const purgedIds: string[] = [];
    const replacedIds: string[] = [];
    const survivingIds: string[] = [];
    for (const { record, merged } of changes) {
        if (!record.item || isEqual(record.tombstone, merged.tombstone)) continue;
        if (!merged.item) purgedIds.push(record.item.id);
        else if (applyTombstone(record, merged.tombstone)) survivingIds.push(record.item.id);
        else replacedIds.push(record.item.id);
    }
    if (purgedIds.length > 0) await deleteItemRows(transaction, purgedIds);
    if (replacedIds.length > 0) await markFilesWithPurgedContent(transaction, replacedIds);
    // Other devices have discarded these items and deleted their files from the cloud.
    await enqueueRecords(transaction, 'item', survivingIds, { includesTexts: true });
    await requeueMediaUploads(transaction, [...survivingIds, ...replacedIds]);
}

/** Merges `remoteRecords`, whose keys are distinct, into the library. */
export async function applyItemRecords(
    transaction: Transaction,
    remoteRecords: readonly ItemRecord[]
): Promise<void> {
    if (remoteRecords.length === 0) return;
    const changes = await mergeWithLocalRecords(transaction, remoteRecords);
    if (changes.length === 0) return;
    await replaceUsedIds(transaction, changes);
    await applyNewTombstones(transaction, changes);

    const itemChanges = changes.flatMap<ItemChange>(({ record, merged, sortKey, deletedAt }) =>
        merged.item
            ? { key: record.key, before: record.item, after: merged.item, sortKey, deletedAt }
            : []
    );
    await writeItems(transaction, itemChanges);
    await writeRecordRows(
        transaction,
        changes.map((change) => change.merged)
    );
    await resolveItemTopics(
        transaction,
        itemChanges.map((change) => change.after.id)
    );
    await registerMergedMediaFiles(transaction, itemChanges);
    await updateJobs(transaction, itemChanges);
}
