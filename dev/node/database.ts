import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import memoize from 'lodash/memoize';
import type { Database, DatabaseFile, SqlValue } from '@/services/database';

/** Opens the SQLite file at `path`, or a private in-memory database for `:memory:`. */
export function openNodeDatabase(path: string): Database {
    const connection = new Sqlite(path);
    const prepareStatement = memoize((sql: string) => connection.prepare<SqlValue[]>(sql));
    return {
        executeScript: async (sql) => void connection.exec(sql),
        runStatement: async (sql, parameters = []) => void prepareStatement(sql).run(...parameters),
        getRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
            prepareStatement(sql).all(...parameters) as Row[],
        close: async () => void connection.close(),
    };
}

export function createNodeDatabaseFile(path: string): DatabaseFile {
    return {
        async openDatabase() {
            mkdirSync(dirname(path), { recursive: true });
            return openNodeDatabase(path);
        },
        async quarantineDatabase() {
            const quarantinePath = `${path}.quarantined-${Date.now()}`;
            for (const suffix of ['', '-wal', '-shm']) {
                if (existsSync(path + suffix)) renameSync(path + suffix, quarantinePath + suffix);
            }
        },
    };
}
