/**
 * Saves one inbox entry as an item. A kill at any step is safe:
 *
 * 1. The new item's directory is reserved, so the next launch deletes it unless an item claims it.
 * 2. Files are copied, never moved, so the entry stays whole.
 * 3. One transaction writes the item and the entry's receipt. With the receipt, the caller only
 *    has to delete the entry.
 */

import differenceBy from 'lodash/differenceBy';
import { markInboxEntryImported } from '@/stores/db/inbox-receipts';
import { insertItems } from '@/stores/db/insert-items';
import { resaveItem } from '@/stores/db/item-edits';
import { filterExistingItemIds } from '@/stores/db/item-fields';
import { findItemIdsByLinkKey } from '@/stores/db/item-queries';
import type { Transaction } from '@/stores/db/transaction';
import { claimFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { getItemDirectory, getSharedPageHtmlPath } from '@/utils/media-paths';
import { getPreferredLanguageTag } from '@/utils/preferred-language';
import type { CaptureContext } from './capture-context';
import { storeProblem } from './capture-problems';
import { copySharedMedia, getInboxFileType, type SharedMedia } from './copy-shared-media';
import { clearAttempts } from './import-attempts';
import { getEntryFilePath, QUARANTINE_DIRECTORY } from './inbox-paths';
import { createItemContent, type ItemContent } from './item-content';
import type { InboxEntry } from './read-inbox-entry';
import { findRedeliveredItemId, getShareFingerprint, recordRecentShare } from './recent-shares';
import { resaveLink } from './resave-link';

export interface SavedShare {
    /** With `alreadySaved`, the existing item has returned to the top of the library. */
    status: 'saved' | 'alreadySaved';
    itemId: string;
    /** The files of the share that are not in the item. They are also reported as a problem. */
    failedFileCount: number;
}

export type EntryResult = SavedShare | { status: 'refused'; reason: 'unsupported' | 'unreadable' };

/** An entry with the values that every step needs. */
interface PendingShare {
    entry: InboxEntry;
    fingerprint: string;
    /** The time of the share, which a wrong clock cannot put into the future. */
    savedTime: number;
}

export async function saveInboxEntry(
    context: CaptureContext,
    entry: InboxEntry
): Promise<EntryResult> {
    const { store, services } = context;
    const { sharedAt } = entry.manifest;
    const fingerprint = await getShareFingerprint(services.shareInbox.files, entry);
    const share = { entry, fingerprint, savedTime: Math.min(sharedAt, services.clock.getTime()) };

    const earlierItemId = await findRedeliveredItemId(store, fingerprint, sharedAt);
    if (earlierItemId !== null) {
        return store.write(async (transaction) => {
            await resaveItem(transaction, earlierItemId, share.savedTime);
            const result = { itemId: earlierItemId, failedFileCount: 0 };
            return recordImport(transaction, share, { status: 'alreadySaved', ...result });
        });
    }

    const itemId = services.device.createUuid();
    await store.write((transaction) => reserveFiles(transaction, [getItemDirectory(itemId)]));
    try {
        return await saveNewShare(context, share, itemId);
    } finally {
        await deleteUnusedDirectory(context, itemId);
    }
}

async function saveNewShare(
    context: CaptureContext,
    share: PendingShare,
    itemId: string
): Promise<EntryResult> {
    const { store, services } = context;
    const { manifest } = share.entry;
    const media = await copySharedMedia(services, share.entry, itemId);
    const failedFileCount = manifest.failedFileCount + manifest.files.length - media.length;
    const content = createItemContent(manifest, media);
    if (!content) {
        const hadMedia = manifest.failedFileCount > 0 || manifest.files.some(getInboxFileType);
        return { status: 'refused', reason: hadMedia ? 'unreadable' : 'unsupported' };
    }

    await quarantineUnsavedFiles(context, share.entry, media);

    const savedLinkId = await findSavedLinkId(context, content);
    const hasPageHtml = await copyPageHtml(context, share.entry, content, savedLinkId ?? itemId);
    if (savedLinkId !== null) {
        return store.write(async (transaction) => {
            const { savedTime } = share;
            await resaveLink(transaction, { itemId: savedLinkId, content, savedTime, hasPageHtml });
            const result = { itemId: savedLinkId, failedFileCount };
            return recordImport(transaction, share, { status: 'alreadySaved', ...result });
        });
    }

    // A link keeps only the thumbnail of its preview image.
    for (const { attachment } of content.attachments ? [] : media) {
        await services.fileStore.deletePath(attachment.localPath);
    }
    const language = getPreferredLanguageTag(services.device);
    return store.write(async (transaction) => {
        const item = { ...content, id: itemId, language, createdAt: share.savedTime };
        await insertItems(transaction, [item]);
        await claimFiles(transaction, [getItemDirectory(itemId)]);
        return recordImport(transaction, share, { status: 'saved', itemId, failedFileCount });
    });
}

/** Keeps the files that are not in `media`, because the entry may hold their only copy. */
async function quarantineUnsavedFiles(
    { services }: CaptureContext,
    { id, manifest }: InboxEntry,
    media: readonly SharedMedia[]
): Promise<void> {
    const { files } = services.shareInbox;
    for (const { fileName } of differenceBy(manifest.files, media, 'fileName')) {
        const path = getEntryFilePath(id, fileName);
        if (!(await files.getByteCount(path))) continue;
        await files.copyFromUri(files.getUri(path), `${QUARANTINE_DIRECTORY}/${id}/${fileName}`);
    }
}

async function findSavedLinkId(
    { store }: CaptureContext,
    { linkKey }: ItemContent
): Promise<string | null> {
    if (!linkKey) return null;
    return (await findItemIdsByLinkKey(store, [linkKey])).get(linkKey) ?? null;
}

/** Leaves the page that was open in Safari for the page job. Returns whether there was one. */
async function copyPageHtml(
    { services: { fileStore, shareInbox } }: CaptureContext,
    { id, manifest }: InboxEntry,
    { linkKey }: ItemContent,
    itemId: string
): Promise<boolean> {
    if (!linkKey || !manifest.pageHtmlFileName) return false;
    const sourcePath = getEntryFilePath(id, manifest.pageHtmlFileName);
    if (!(await shareInbox.files.getByteCount(sourcePath))) return false;
    await fileStore.copyFromUri(shareInbox.files.getUri(sourcePath), getSharedPageHtmlPath(itemId));
    return true;
}

async function recordImport(
    transaction: Transaction,
    { entry, fingerprint }: PendingShare,
    result: SavedShare
): Promise<SavedShare> {
    const { itemId, failedFileCount: count } = result;
    await markInboxEntryImported(transaction, entry.id);
    await clearAttempts(transaction, entry.id);
    await recordRecentShare(transaction, {
        fingerprint,
        itemId,
        sharedAt: entry.manifest.sharedAt,
    });
    if (count > 0) {
        await storeProblem(transaction, { entryId: entry.id, reason: 'someFilesFailed', count });
    }
    return result;
}

/**
 * Deletes the directory at once, which frees space on a full disk. It asks the database, because
 * `store.write` also rejects when a subscriber throws after the commit.
 */
async function deleteUnusedDirectory(
    { services, store }: CaptureContext,
    itemId: string
): Promise<void> {
    if ((await filterExistingItemIds(store, [itemId])).length > 0) return;
    const itemDirectory = getItemDirectory(itemId);
    await services.fileStore.deletePath(itemDirectory);
    await store.write((transaction) => claimFiles(transaction, [itemDirectory]));
}
