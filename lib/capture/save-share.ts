import { isStorageFullError } from '@/utils/storage-full-error';
import type { CaptureContext } from './capture-context';
import { getEntryDirectory } from './inbox-paths';
import { readInboxEntry } from './read-inbox-entry';
import { type SavedShare, saveInboxEntry } from './save-inbox-entry';
import { type Share, type ShareRefusal, writeInboxEntry } from './write-inbox-entry';

export type ShareResult = SavedShare | ShareRefusal;

/**
 * Saves `share` through the inbox, so that a kill cannot lose it. After a refusal or a rejection
 * nothing is kept, because the caller still holds the input and tells the user. Must not overlap
 * with `importInbox`; see `startInboxImporter`.
 */
export async function saveShare(context: CaptureContext, share: Share): Promise<ShareResult> {
    const { files } = context.services.shareInbox;
    const writeResult = await writeInboxEntry(context.services, share);
    if (writeResult.status === 'refused') return writeResult;
    try {
        const entry = await readInboxEntry(files, writeResult.entryId);
        if (typeof entry === 'string') return { status: 'refused', reason: 'unreadable' };
        return await saveInboxEntry(context, entry);
    } catch (error) {
        if (isStorageFullError(error)) return { status: 'refused', reason: 'storageFull' };
        throw error;
    } finally {
        await files.deletePath(getEntryDirectory(writeResult.entryId));
    }
}
