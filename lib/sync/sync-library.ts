import { setDeviceState } from '@/stores/db/device-state';
import { clearTransferDelays } from '@/stores/db/sync/media-queue';
import type { Transaction } from '@/stores/db/transaction';
import { type SyncResult, syncChanges } from './sync-changes';
import { deleteOrphanedMedia, transferMedia } from './sync-media';
import type { SyncSession } from './sync-session';
import { LAST_MEDIA_CHECK_TIME } from './sync-settings';

/** Makes the next media run compare the cloud's files with this device's and retry every transfer. */
export async function requestMediaCheck(transaction: Transaction): Promise<void> {
    await clearTransferDelays(transaction);
    await setDeviceState(transaction, LAST_MEDIA_CHECK_TIME, null);
}

/** Does one full pull and push, media files included. The app schedules these steps separately. */
export async function syncLibrary(
    session: SyncSession
): Promise<SyncResult & { mediaFileCount: number }> {
    const result = await syncChanges(session);
    await session.store.write(requestMediaCheck);
    await deleteOrphanedMedia(session);
    return { ...result, mediaFileCount: await transferMedia(session) };
}
