import type { Database } from '@/services/database';
import type { Device } from '@/services/device';
import { type RowReader, selectValues, type Transaction } from '@/stores/db/transaction';

const REPLICA_ID_LENGTH = 12;

/**
 * Returns the id under which this database writes. It is replaced when the database is opened on
 * another device, as after a system restore, so that two copies never write under one id.
 */
export async function loadReplicaId(database: Database, device: Device): Promise<string> {
    const deviceId = await device.getDeviceId();
    const [storedId] = await selectValues(
        database,
        'SELECT replica_id AS value FROM replica WHERE device_id = ?',
        [deviceId]
    );
    if (storedId) return storedId;
    const replicaId = device.createUuid().slice(-REPLICA_ID_LENGTH);
    await database.runStatement(
        'INSERT OR REPLACE INTO replica (id, device_id, replica_id) VALUES (1, ?, ?)',
        [deviceId, replicaId]
    );
    return replicaId;
}

export async function getReplicaId(reader: RowReader): Promise<string> {
    const [replicaId] = await selectValues(reader, 'SELECT replica_id AS value FROM replica');
    if (!replicaId) throw new Error('The replica table is empty; openStore has not run');
    return replicaId;
}

/** Returns a number that is greater than that of every earlier edit of this replica. */
export async function takeEditNumber(transaction: Transaction): Promise<number> {
    const [row] = await transaction.getRows<{ editNumber: number }>(
        'UPDATE replica SET edit_number = edit_number + 1 RETURNING edit_number AS editNumber'
    );
    if (!row) throw new Error('The replica table is empty; openStore has not run');
    return row.editNumber;
}

/**
 * Returns the time that dates versions. All devices follow the fastest clock among them, so their
 * writes are ordered as they happened even when one clock is wrong.
 */
export async function getSyncTime(transaction: Transaction): Promise<number> {
    const [clockOffset = 0] = await selectValues<number>(
        transaction,
        'SELECT clock_offset AS value FROM replica'
    );
    return transaction.time + clockOffset;
}

/** Moves the sync time forward to `remoteTime`, at which another device wrote a change file. */
export function advanceSyncTime(transaction: Transaction, remoteTime: number): Promise<void> {
    return transaction.runStatement('UPDATE replica SET clock_offset = max(clock_offset, ?)', [
        remoteTime - transaction.time,
    ]);
}
