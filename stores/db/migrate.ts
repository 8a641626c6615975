import type { Database } from '@/services/database';
import { CREATE_LIBRARY } from './migrations/001-library';
import { runInTransaction } from './transaction';

/** Entry N moves `user_version` from N to N + 1. A released entry never changes. */
export const MIGRATIONS: readonly string[] = [CREATE_LIBRARY];

/**
 * The page cache holds 16 MB, where the default is 2 MB. The last two settings halve what a bulk
 * write sends to the disk: statement journals stay in memory, and a page that consecutive
 * transactions change is checkpointed once.
 */
const CONNECTION_SETTINGS = `
    PRAGMA journal_mode = WAL;
    PRAGMA foreign_keys = ON;
    PRAGMA cache_size = -16000;
    PRAGMA temp_store = MEMORY;
    PRAGMA wal_autocheckpoint = 8000;`;

/** A view of the search index's terms, which belongs to the connection. */
const CREATE_SEARCH_TERMS = `
    CREATE VIRTUAL TABLE IF NOT EXISTS temp.search_terms USING fts5vocab (main, item_search, instance);`;

export class NewerDatabaseError extends Error {
    constructor(version: number) {
        super(`user_version is ${version}; this release reads up to ${MIGRATIONS.length}`);
        this.name = 'NewerDatabaseError';
    }
}

/** Applies the missing migrations, each atomically. A newer database is not written to. */
export async function migrateDatabase(database: Database): Promise<void> {
    const [row] = await database.getRows<{ user_version: number }>('PRAGMA user_version');
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) throw new NewerDatabaseError(version);

    await database.executeScript(CONNECTION_SETTINGS + CREATE_SEARCH_TERMS);
    for (const [index, migration] of MIGRATIONS.entries()) {
        if (index < version) continue;
        await runInTransaction(database, () =>
            database.executeScript(`${migration}; PRAGMA user_version = ${index + 1};`)
        );
    }
}
