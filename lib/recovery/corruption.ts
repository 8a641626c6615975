import type { DatabaseFile, SqlValue } from '@/services/database';
import { getErrorCode } from '@/utils/error-code';

/**
 * SQLITE_CORRUPT (11) and SQLITE_NOTADB (26): expo-sqlite gives the number in its message,
 * better-sqlite3 the name as `code`, and SQLite's WebAssembly build the name in its message.
 */
const CORRUPTION_PATTERN = /Error code (11|26)\b|SQLITE_(CORRUPT|NOTADB)/;

/** A full disk, an I/O error and a newer `user_version` are not corruption. */
export function isCorruptionError(error: unknown): boolean {
    if (typeof error !== 'object' || error === null || !('message' in error)) return false;
    return CORRUPTION_PATTERN.test(`${getErrorCode(error)} ${error.message}`);
}

/** Returns `databaseFile` with connections that also pass corruption errors to `onCorruption`. */
export function watchForCorruption(
    databaseFile: DatabaseFile,
    onCorruption: (error: unknown) => void
): DatabaseFile {
    function reportAndRethrow(error: unknown): never {
        if (isCorruptionError(error)) onCorruption(error);
        throw error;
    }

    return {
        ...databaseFile,
        async openDatabase() {
            const database = await databaseFile.openDatabase();
            return {
                ...database,
                executeScript: (sql) => database.executeScript(sql).catch(reportAndRethrow),
                runStatement: (sql, parameters) =>
                    database.runStatement(sql, parameters).catch(reportAndRethrow),
                getRows: <Row>(sql: string, parameters?: readonly SqlValue[]) =>
                    database.getRows<Row>(sql, parameters).catch(reportAndRethrow),
            };
        },
    };
}
