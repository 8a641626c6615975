import sumBy from 'lodash/sumBy';
import type { Store } from '@/stores/db/store';
import { recordUpload } from '@/stores/db/sync/change-files';
import { exportRecords } from '@/stores/db/sync/exchange-records';
import {
    countPendingRecords,
    getPendingRecords,
    type PendingRecord,
} from '@/stores/db/sync/pending-records';
import { getReplicaId, getSyncTime } from '@/stores/db/sync/replica';
import type { SyncRecord } from '@/stores/db/sync/sync-records';
import type { Transaction } from '@/stores/db/transaction';
import {
    BATCH_LIMITS,
    createFileName,
    encodeChangeFile,
    encodeRecord,
    isBatchFull,
} from './change-file';
import { assertAccountAvailable, type SyncSession } from './sync-session';

/** A file takes no further batch once it has this size. */
export const FULL_FILE_BYTE_COUNT = 1024 * 1024;

interface FileContent {
    lines: Uint8Array[];
    byteCount: number;
    records: PendingRecord[];
    liveItemKeys: string[];
}

async function readBatch(
    transaction: Transaction,
    afterId: number
): Promise<{ pendingRecords: PendingRecord[]; records: SyncRecord[] }> {
    const pendingRecords: PendingRecord[] = [];
    let textByteCount = 0;
    for (const record of await getPendingRecords(transaction, afterId, BATCH_LIMITS.recordCount)) {
        if (isBatchFull(pendingRecords.length, textByteCount)) break;
        pendingRecords.push(record);
        textByteCount += record.textByteCount;
    }
    const records =
        pendingRecords.length > 0 ? await exportRecords(transaction, pendingRecords) : [];
    return { pendingRecords, records };
}

/** Encodes queued records from the start of the queue until the file is full or none is left. */
async function collectFileContent(store: Store): Promise<FileContent> {
    const content: FileContent = { lines: [], byteCount: 0, records: [], liveItemKeys: [] };
    while (content.byteCount < FULL_FILE_BYTE_COUNT) {
        const afterId = content.records.at(-1)?.id ?? 0;
        const batch = await store.write((transaction) => readBatch(transaction, afterId));
        if (batch.pendingRecords.length === 0) break;
        content.records.push(...batch.pendingRecords);
        for (const record of batch.records) {
            const lines = await encodeRecord(record);
            content.lines.push(...lines);
            content.byteCount += sumBy(lines, 'length');
            if (record.type === 'item' && record.item) content.liveItemKeys.push(record.key);
        }
    }
    return content;
}

/** Uploads every record that is queued at the call, and returns the number of files written. */
export async function pushChanges(session: SyncSession): Promise<number> {
    const { services, store } = session;
    const totalCount = await countPendingRecords(store);
    const replicaId = await getReplicaId(store);
    let completedCount = 0;
    let fileCount = 0;
    for (let hasMore = totalCount > 0; hasMore;) {
        const { lines, ...upload } = await collectFileContent(store);
        if (upload.records.length === 0) break;
        session.reportProgress?.({ direction: 'upload', completedCount, totalCount });
        await assertAccountAvailable(session);
        const name = createFileName(replicaId, services.device.createUuid());
        const time = await store.write(getSyncTime);
        await services.syncStore.pushChanges(name, encodeChangeFile(lines, time));
        await store.write((transaction) => recordUpload(transaction, { ...upload, name }));
        completedCount = Math.min(completedCount + upload.records.length, totalCount);
        fileCount += 1;
        hasMore = upload.byteCount >= FULL_FILE_BYTE_COUNT;
    }
    return fileCount;
}
