/** Every later release must open these files whole. When a test here fails, add a migration. */
import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import omit from 'lodash/omit';
import { listStoredFiles } from '@/lib/capture/__tests__/capture-fixtures';
import { importInbox } from '@/lib/capture/import-inbox';
import { importContent, readAllItems } from '@/lib/import-export/__tests__/test-library';
import { getDatabasePath } from '@/lib/recovery/__tests__/corrupt-database';
import { syncLibrary } from '@/lib/sync/sync-library';
import type { CompleteItem } from '@/stores/db/export-queries';
import { getSettings } from '@/stores/db/settings';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { expectLibraryIntact } from '@/test/faults/library-invariants';
import { type Library, withLibrary, withNewLibrary } from '@/test/faults/with-library';

const FIXTURE_DIRECTORY = join(__dirname, 'fixture');

function readFixtureFile(...segments: string[]) {
    return readFileSync(join(FIXTURE_DIRECTORY, ...segments));
}

function copyFixtureDirectory(name: string, { directory }: TestServices, targetPath: string) {
    cpSync(join(FIXTURE_DIRECTORY, name), join(directory, targetPath), { recursive: true });
}

async function expectFixtureItems(library: Library) {
    const items: CompleteItem[] = JSON.parse(readFixtureFile('items.json').toString());
    // Each device has its own `updatedAt` and `deletedAt`, and orders simultaneous saves itself.
    const expectedItems = items.map((item) =>
        expect.objectContaining({
            ...omit(item, 'updatedAt'),
            deletedAt: item.deletedAt && expect.any(Number),
        })
    );
    const storedItems = await readAllItems(library);
    expect(storedItems).toEqual(expect.arrayContaining(expectedItems));
    expect(storedItems).toHaveLength(items.length);
    expect(listStoredFiles(library.services)).toHaveLength(2);
    await expectLibraryIntact(library);
}

test('opens a version 1 database', async () => {
    const services = createTestServices();
    // Unsafe mode lets the dump write FTS5's shadow tables.
    const connection = new Sqlite(getDatabasePath(services)).unsafeMode();
    connection.exec(`PRAGMA foreign_keys = OFF; BEGIN; ${readFixtureFile('library.sql')} COMMIT`);
    connection.close();
    copyFixtureDirectory('items', services, 'files/items');

    await withLibrary(services, async (library) => {
        await expectFixtureItems(library);
        expect(await getSettings(library.store)).toMatchObject({ autoOrganize: false });
    });
});

test('pulls version 1 sync files', () =>
    withNewLibrary(async (library) => {
        const cloud = library.services.syncStore.getCloud();
        for (const collection of ['changeFiles', 'mediaFiles'] as const) {
            for (const name of readdirSync(join(FIXTURE_DIRECTORY, collection))) {
                cloud[collection].set(name, readFixtureFile(collection, name));
            }
        }

        await syncLibrary(library);

        await expectFixtureItems(library);
        expect(await getSettings(library.store)).toMatchObject({ autoOrganize: false });
    }));

test('restores a version 1 backup', () =>
    withNewLibrary(async (library) => {
        await importContent(library, readFixtureFile('backup.zip'));
        await library.services.fileStore.deletePath('import');

        await expectFixtureItems(library);
    }));

test('imports a version 1 inbox entry', () =>
    withNewLibrary(async (library) => {
        copyFixtureDirectory('inbox', library.services, 'shared/inbox');

        await importInbox(library, new AbortController().signal);

        expect(await readAllItems(library)).toMatchObject([
            { title: 'Rye bread', url: 'https://bakery.example/rye' },
        ]);
    }));
