import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFile } from '@/services/database';
import type { FileStore } from '@/services/file-store';
import { createCachingDatabase } from './statement-cache';

const DATABASE_FILE_NAME = 'library.db';
/** expo-sqlite's default directory, below the document directory on both platforms. */
const DATABASE_DIRECTORY = 'SQLite';

/** `documentFiles` is the store whose root is the document directory. */
export function createDatabaseFile(documentFiles: FileStore): DatabaseFile {
    return {
        async openDatabase() {
            const connection = await openDatabaseAsync(DATABASE_FILE_NAME, {
                useNewConnection: true,
                // That cleanup also finalizes FTS5's own statements, which FTS5 then frees again.
                finalizeUnusedStatementsBeforeClosing: false,
            });
            return createCachingDatabase(connection);
        },
        // One rename takes the database together with its WAL and shared-memory files.
        quarantineDatabase: () =>
            documentFiles.movePath(DATABASE_DIRECTORY, `quarantine/database-${Date.now()}`),
    };
}
