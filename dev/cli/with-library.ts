import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { TEMPORARY_DIRECTORY } from '@/dev/node/file-store';
import { type InboxImporter, startInboxImporter } from '@/lib/capture/inbox-importer';
import { STAGING_DIRECTORY } from '@/lib/capture/inbox-paths';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { openStore, type Store } from '@/stores/db/store';
import { UsageError } from './command';
import { reportProblems } from './report-problems';
import { type CliServices, createCliServices } from './services';

const LOCK_TIMEOUT_MS = 10 * 60 * 1000;

export interface Library {
    services: CliServices;
    store: Store;
    inboxImporter: InboxImporter;
}

/** Opens the library as a launch of the app does, calls `run`, and closes it. No job runs. */
export async function withLibrary(
    dataDirectory: string | null,
    run: (library: Library) => Promise<void>
): Promise<void> {
    if (dataDirectory === null) throw new UsageError('This command needs --data-directory');
    const lock = lockDirectory(dataDirectory);
    try {
        const services = createCliServices(dataDirectory);
        await deletePartialFiles(services);
        await runWithStore(services, run);
    } finally {
        lock.close();
    }
}

/** Deletes what a killed command was writing. Call it only while the directory is locked. */
async function deletePartialFiles({ fileStore, shareInbox }: CliServices): Promise<void> {
    await fileStore.deletePath(TEMPORARY_DIRECTORY);
    await shareInbox.files.deletePath(TEMPORARY_DIRECTORY);
    await shareInbox.files.deletePath(STAGING_DIRECTORY);
}

async function runWithStore(
    services: CliServices,
    run: (library: Library) => Promise<void>
): Promise<void> {
    const store = await openStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    const inboxImporter = startInboxImporter(services, store);
    try {
        // Imports the inbox too. A script has no Try Again button for entries that it interrupted.
        await inboxImporter.retryFailedEntries();
        await maintenance.waitUntilIdle();
        await run({ services, store, inboxImporter });
        await reportProblems(inboxImporter);
        await maintenance.waitUntilIdle();
    } finally {
        await inboxImporter.stop();
        await maintenance.stop();
        await store.close();
    }
}

/**
 * The app's logic assumes one process per library, so a second command waits here. The lock is a
 * transaction on an empty SQLite file, which the system releases when a process is killed.
 */
function lockDirectory(directory: string): Sqlite.Database {
    mkdirSync(directory, { recursive: true });
    const lock = new Sqlite(join(directory, 'lock'), { timeout: LOCK_TIMEOUT_MS });
    return lock.exec('BEGIN EXCLUSIVE');
}
