/**
 * Writes the fixture of a stored format with the app's current code:
 * `npx tsx test/format-version-1/write-fixture.ts OUTPUT_DIRECTORY`.
 * Never run it over the fixture of a released version. A new version gets a new directory.
 */
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { createNodeDatabaseFile } from '@/dev/node/database';
import { createNodeFileStore } from '@/dev/node/file-store';
import { writeInboxEntry } from '@/lib/capture/write-inbox-entry';
import { exportLibrary } from '@/lib/import-export/export/export-library';
import { syncLibrary } from '@/lib/sync/sync-library';
import { getCompleteItems, getExportRowIds } from '@/stores/db/export-queries';
import { openStore } from '@/stores/db/store';
import { writeExampleLibrary } from '@/test/example-library';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeNetworkMonitor } from '@/test/fakes/network-monitor';
import { createFakeShareInbox } from '@/test/fakes/share-inbox';
import { createFakeSyncStore } from '@/test/fakes/sync-store';

interface SchemaRow {
    type: string;
    name: string;
    sql: string;
}

function dumpRows(connection: Sqlite.Database, table: string): string[] {
    const columns = connection.prepare('SELECT name FROM pragma_table_info(?)').pluck().all(table);
    const values = columns.map((column) => `quote("${column}")`).join(` || ', ' || `);
    const rows = connection.prepare(`SELECT ${values} FROM ${table}`).pluck().all();
    return rows.map((row) => `REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${row})`);
}

/** FTS5 creates its own shadow tables. Triggers come last, so that the rows do not fire them. */
function dumpDatabase(path: string): string {
    const connection = new Sqlite(path);
    const schema = connection
        .prepare<[], SchemaRow>(
            `SELECT coalesce(tables.type, sqlite_schema.type) AS type, sqlite_schema.name, sql
             FROM sqlite_schema LEFT JOIN pragma_table_list AS tables USING (name)
             WHERE sqlite_schema.name NOT LIKE 'sqlite%'`
        )
        .all();
    const getRows = (...types: string[]) => schema.filter(({ type }) => types.includes(type));
    const statements = [
        ...getRows('table', 'virtual').map(({ sql }) => sql),
        ...getRows('table', 'shadow').flatMap(({ name }) => dumpRows(connection, name)),
        ...getRows('index', 'view', 'trigger').map(({ sql }) => sql),
        `PRAGMA user_version = ${connection.pragma('user_version', { simple: true })}`,
    ];
    connection.close();
    return statements.map((statement) => `${statement};\n`).join('');
}

async function writeFixture(outputDirectory: string): Promise<void> {
    const deviceDirectory = mkdtempSync(join(tmpdir(), 'bowerbird-fixture-'));
    const databasePath = join(deviceDirectory, 'library.db');
    const fileStore = createNodeFileStore(deviceDirectory);
    const services = {
        clock: createFakeClock(),
        databaseFile: createNodeDatabaseFile(databasePath),
        device: createFakeDevice(),
        fileStore,
        networkMonitor: createFakeNetworkMonitor(),
        shareInbox: createFakeShareInbox(fileStore),
        syncStore: createFakeSyncStore({ fileStore }),
    };
    const store = await openStore(services);
    await writeExampleLibrary(fileStore, store);
    await syncLibrary({ services, store });
    await exportLibrary({ services, store }, 'zip', 'backup.zip');
    await writeInboxEntry(services, { subject: 'Rye bread', url: 'https://bakery.example/rye' });
    const items = await getCompleteItems(store, await getExportRowIds(store, 'everything'));
    await store.close();

    mkdirSync(outputDirectory);
    writeFileSync(join(outputDirectory, 'library.sql'), dumpDatabase(databasePath));
    writeFileSync(join(outputDirectory, 'items.json'), `${JSON.stringify(items, null, 4)}\n`);
    for (const name of ['backup.zip', 'inbox', 'items']) {
        cpSync(join(deviceDirectory, name), join(outputDirectory, name), { recursive: true });
    }
    for (const collection of ['changeFiles', 'mediaFiles'] as const) {
        mkdirSync(join(outputDirectory, collection));
        for (const [name, bytes] of services.syncStore.getCloud()[collection]) {
            writeFileSync(join(outputDirectory, collection, name), bytes);
        }
    }
    rmSync(deviceDirectory, { recursive: true });
}

const [outputDirectory] = process.argv.slice(2);
if (!outputDirectory) throw new Error('The first argument must be OUTPUT_DIRECTORY');
void writeFixture(outputDirectory);
