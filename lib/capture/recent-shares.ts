/**
 * Recognizes a share that arrives as two inbox entries: Android can deliver an intent again, and a
 * user can tap twice. The same content shared later than that is a new save.
 */
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { z } from 'zod';
import type { FileStore } from '@/services/file-store';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from '@/stores/db/device-state';
import { filterExistingItemIds } from '@/stores/db/item-fields';
import type { RowReader, Transaction } from '@/stores/db/transaction';
import { yieldWhenDue } from '@/utils/time-slicing';
import { getEntryFilePath } from './inbox-paths';
import type { InboxEntry } from './read-inbox-entry';

export const REDELIVERY_WINDOW_MS = 60_000;
const MAX_RECENT_SHARE_COUNT = 20;
const HASH_CHUNK_BYTE_COUNT = 4096;

const recentShareSchema = z.object({
    fingerprint: z.string(),
    sharedAt: z.number(),
    itemId: z.string(),
});
type RecentShare = z.infer<typeof recentShareSchema>;

const RECENT_SHARES: DeviceStateEntry<RecentShare[]> = {
    name: 'recentShares',
    schema: z.array(recentShareSchema),
    defaultValue: [],
};

/** Hashes the text, and each file's name, size and last bytes; a whole video would take minutes. */
export async function getShareFingerprint(files: FileStore, entry: InboxEntry): Promise<string> {
    const { text, subject, url, files: sharedFiles } = entry.manifest;
    const hash = sha256.create();
    const fileFacts = [];
    for (const { fileName, originalName } of sharedFiles) {
        const path = getEntryFilePath(entry.id, fileName);
        const byteCount = await files.getByteCount(path);
        fileFacts.push([originalName, byteCount]);
        if (byteCount) hash.update(await readLastChunk(files, path));
    }
    const facts = new TextEncoder().encode(JSON.stringify([text, subject, url, fileFacts]));
    for (let offset = 0; offset < facts.length; offset += HASH_CHUNK_BYTE_COUNT) {
        hash.update(facts.subarray(offset, offset + HASH_CHUNK_BYTE_COUNT));
        await yieldWhenDue();
    }
    return bytesToHex(hash.digest());
}

async function readLastChunk(files: FileStore, path: string): Promise<Uint8Array> {
    const reader = await files.openReader(path);
    try {
        const offset = Math.max(0, reader.byteCount - HASH_CHUNK_BYTE_COUNT);
        return await reader.readBytes(offset, HASH_CHUNK_BYTE_COUNT);
    } finally {
        await reader.close();
    }
}

/** Returns the id of the item that an earlier delivery of the same share created. */
export async function findRedeliveredItemId(
    reader: RowReader,
    fingerprint: string,
    sharedAt: number
): Promise<string | null> {
    const itemIds = (await getDeviceState(reader, RECENT_SHARES))
        .filter((share) => share.fingerprint === fingerprint)
        .filter((share) => Math.abs(share.sharedAt - sharedAt) <= REDELIVERY_WINDOW_MS)
        .map((share) => share.itemId);
    const [itemId = null] = await filterExistingItemIds(reader, itemIds);
    return itemId;
}

export async function recordRecentShare(
    transaction: Transaction,
    share: RecentShare
): Promise<void> {
    const shares = [share, ...(await getDeviceState(transaction, RECENT_SHARES))];
    await setDeviceState(transaction, RECENT_SHARES, shares.slice(0, MAX_RECENT_SHARE_COUNT));
}
