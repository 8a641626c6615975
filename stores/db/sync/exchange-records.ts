/** The two directions of sync: reading the queued records, and applying the received ones. */

import { getEntitlement, mergeEntitlement } from '@/stores/db/entitlement';
import { createVersionRow, selectVersion } from '@/stores/db/field-versions';
import {
    IN_JSON_ARRAY,
    insertRows,
    type RowReader,
    selectObjects,
    type Transaction,
} from '@/stores/db/transaction';
import { applyItemRecords } from './apply-item-records';
import { registerLocalMediaFiles } from './media-files';
import { pickVersion } from './merge-records';
import type { PendingRecord, RecordType } from './pending-records';
import { attachLongTexts, readItemRecords } from './read-item-records';
import type { SettingRecord, SyncRecord } from './sync-records';
import { applyTopicRecords, readTopicRecords } from './topic-records';

function readSettingRecords(reader: RowReader, keys: readonly string[]): Promise<SettingRecord[]> {
    return selectObjects(
        reader,
        `SELECT json_object('type', 'setting', 'key', name,
            'isEnabled', ${selectVersion('setting', 'name', 'value', 'is_enabled')}) AS json
         FROM settings WHERE name ${IN_JSON_ARRAY}`,
        [JSON.stringify(keys)]
    );
}

async function applySettingRecord(transaction: Transaction, remote: SettingRecord): Promise<void> {
    const { key, isEnabled } = remote;
    const [local] = await readSettingRecords(transaction, [key]);
    if (local && pickVersion(local.isEnabled, isEnabled) === local.isEnabled) return;
    await insertRows(transaction, 'INSERT OR REPLACE INTO settings', [
        { name: key, is_enabled: isEnabled.value },
    ]);
    await insertRows(transaction, 'INSERT OR REPLACE INTO field_versions', [
        createVersionRow('setting', key, 'value', isEnabled),
    ]);
    transaction.reportChange(['settings']);
}

/** Returns the current state of `pendingRecords`, and queues the upload of the items' new files. */
export async function exportRecords(
    transaction: Transaction,
    pendingRecords: readonly PendingRecord[]
): Promise<SyncRecord[]> {
    const getKeys = (type: RecordType, records = pendingRecords): string[] =>
        records.filter((record) => record.type === type).map((record) => record.key);

    const storedItems = await readItemRecords(transaction, getKeys('item'));
    const itemRecords = storedItems.map((stored) => stored.record);
    await registerLocalMediaFiles(transaction, itemRecords);
    const textKeys = getKeys(
        'item',
        pendingRecords.filter((record) => record.includesTexts)
    );
    const records: SyncRecord[] = [
        ...(await readSettingRecords(transaction, getKeys('setting'))),
        ...(await readTopicRecords(transaction, getKeys('topic'))),
        ...(await attachLongTexts(transaction, itemRecords, textKeys)),
    ];
    if (getKeys('entitlement').length > 0) {
        records.push({ type: 'entitlement', entitlement: await getEntitlement(transaction) });
    }
    return records;
}

/** Merges `records` of one change file. Pass a few hundred at most per transaction. */
export async function applyRecords(
    transaction: Transaction,
    records: readonly SyncRecord[]
): Promise<void> {
    for (const record of records) {
        if (record.type === 'setting') await applySettingRecord(transaction, record);
        if (record.type === 'entitlement') await mergeEntitlement(transaction, record.entitlement);
    }
    await applyTopicRecords(
        transaction,
        records.filter((record) => record.type === 'topic')
    );
    await applyItemRecords(
        transaction,
        records.filter((record) => record.type === 'item')
    );
}
