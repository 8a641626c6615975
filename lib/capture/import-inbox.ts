import { isInboxEntryImported } from '@/stores/db/inbox-receipts';
import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';
import type { CaptureContext } from './capture-context';
import { type StoredProblem, storeProblem, type WaitReason } from './capture-problems';
import { beginAttempt, clearAttempts, MAX_ATTEMPT_COUNT } from './import-attempts';
import { getEntryDirectory, INBOX_DIRECTORY, QUARANTINE_DIRECTORY } from './inbox-paths';
import { readInboxEntry } from './read-inbox-entry';
import { saveInboxEntry } from './save-inbox-entry';

/**
 * Imports every entry in the inbox, and returns the reason of each one that has to wait. One
 * entry's failure never stops the others. Calls must not overlap; see `startInboxImporter`.
 */
export async function importInbox(
    context: CaptureContext,
    signal: AbortSignal
): Promise<WaitReason[]> {
    const waitReasons: WaitReason[] = [];
    for (const entryId of await listEntryIds(context)) {
        if (signal.aborted) break;
        const waitReason = await importWithRetries(context, entryId);
        if (waitReason) waitReasons.push(waitReason);
    }
    return waitReasons;
}

/** Oldest first, so that the first share of a link creates its item. */
async function listEntryIds({ services }: CaptureContext): Promise<string[]> {
    const { files } = services.shareInbox;
    const entries = [];
    for (const id of await files.listDirectory(INBOX_DIRECTORY)) {
        // The Finder writes `.DS_Store` files when the app runs on a Mac.
        if (id.startsWith('.')) continue;
        const entry = await readInboxEntry(files, id).catch(() => 'unreadable' as const);
        entries.push({ id, sharedAt: typeof entry === 'string' ? 0 : entry.manifest.sharedAt });
    }
    return entries.sort((first, second) => first.sharedAt - second.sharedAt).map(({ id }) => id);
}

async function importWithRetries(
    context: CaptureContext,
    entryId: string
): Promise<WaitReason | null> {
    let lastError: unknown;
    // The run after the last attempt quarantines the entry.
    for (let runIndex = 0; runIndex <= MAX_ATTEMPT_COUNT; runIndex++) {
        try {
            return await importEntry(context, entryId);
        } catch (error) {
            if (isStorageFullError(error)) return deferEntry(context, entryId);
            lastError = error;
        }
    }
    logError(`Importing inbox entry ${entryId}`, lastError);
    return null;
}

async function importEntry(context: CaptureContext, entryId: string): Promise<WaitReason | null> {
    const { store } = context;
    const { files } = context.services.shareInbox;
    if (await isInboxEntryImported(store, entryId)) {
        await files.deletePath(getEntryDirectory(entryId));
        return null;
    }

    const attemptNumber = await store.write((transaction) => beginAttempt(transaction, entryId));
    if (attemptNumber > MAX_ATTEMPT_COUNT) return quarantineEntry(context, entryId, 'failed');

    const entry = await readInboxEntry(files, entryId);
    if (entry === 'unreadable') return quarantineEntry(context, entryId, 'unreadable');
    if (entry === 'newerVersion') {
        await store.write((transaction) => clearAttempts(transaction, entryId));
        return 'newerVersion';
    }

    const result = await saveInboxEntry(context, entry);
    if (result.status === 'refused') return quarantineEntry(context, entryId, result.reason);
    await files.deletePath(getEntryDirectory(entryId));
    return null;
}

/** A full disk is not the entry's fault, so it does not count as an attempt. */
async function deferEntry({ store }: CaptureContext, entryId: string): Promise<WaitReason> {
    // The disk may be too full for this write as well.
    await store.write((transaction) => clearAttempts(transaction, entryId)).catch(() => undefined);
    return 'storageFull';
}

/** Reports the problem first, so that a kill cannot hide an entry without a report. */
async function quarantineEntry(
    { services: { device, shareInbox }, store }: CaptureContext,
    entryId: string,
    reason: StoredProblem['reason']
): Promise<null> {
    const quarantinePath = `${QUARANTINE_DIRECTORY}/${device.createUuid()}`;
    await store.write(async (transaction) => {
        await storeProblem(transaction, { entryId, reason, count: 1, quarantinePath });
        await clearAttempts(transaction, entryId);
    });
    await shareInbox.files.movePath(getEntryDirectory(entryId), quarantinePath);
    return null;
}
