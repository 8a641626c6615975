import { closeSync, openSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type { TestServices } from '@/test/create-test-services';

export function getDatabasePath({ directory }: TestServices): string {
    return join(directory, 'library.db');
}

function overwriteBytes(path: string, offset: number, length: number): void {
    const file = openSync(path, 'r+');
    writeSync(file, Buffer.alloc(length, 0xff), 0, length, offset);
    closeSync(file);
}

/** Makes the closed database fail while it is opened. */
export function corruptHeader(services: TestServices): void {
    overwriteBytes(getDatabasePath(services), 0, 100);
}

/** Makes the closed database fail only in the statements that use `table`. */
export function corruptTable(services: TestServices, table: string): void {
    const path = getDatabasePath(services);
    const connection = new Sqlite(path);
    const pageSize = Number(connection.pragma('page_size', { simple: true }));
    const rootPage = Number(
        connection.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table)
    );
    connection.close();
    overwriteBytes(path, (rootPage - 1) * pageSize, pageSize);
}
