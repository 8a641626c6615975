import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { getItem } from '../item-queries';
import { MIGRATIONS, NewerDatabaseError } from '../migrate';
import { openStore } from '../store';

async function createNewerDatabase(services) {
    const database = await services.databaseFile.openDatabase();
    await database.executeScript(
        `CREATE TABLE future (id); PRAGMA user_version = ${MIGRATIONS.length + 1}`
    );
    await database.close();
}

test('keeps the items when the database is opened again', async () => {
    const services = createTestServices();
    const firstStore = await openStore(services);
    const itemId = await insertTestItem(firstStore, { title: 'Ridge walks' });
    await firstStore.close();

    const store = await openTestStore(services);

    expect(await getItem(store, itemId)).toMatchObject({ title: 'Ridge walks' });
});

test('refuses a database from a newer version', async () => {
    const services = createTestServices();
    await createNewerDatabase(services);

    await expect(openStore(services)).rejects.toThrow(NewerDatabaseError);
});

test('leaves the bytes of a newer database unchanged', async () => {
    const services = createTestServices();
    await createNewerDatabase(services);
    const path = join(services.directory, 'library.db');
    const bytes = readFileSync(path);

    await openStore(services).catch(() => undefined);

    expect(readFileSync(path)).toEqual(bytes);
});
