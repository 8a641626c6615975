import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { corruptHeader, corruptTable } from '@/lib/recovery/__tests__/corrupt-database';
import { syncLibrary } from '@/lib/sync/sync-library';
import { openStore } from '@/stores/db/store';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { launchApp, pressButton, pressDrawerRow, renderWindow } from '@/test/render-app';

beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(noop);
});

afterEach(() => {
    jest.mocked(console.error).mockRestore();
});

async function createSyncedLibrary() {
    const services = createTestServices();
    const store = await openStore(services);
    await insertTestItem(store, { title: 'Rye bread' });
    await syncLibrary({ services, store });
    await store.close();
    return services;
}

test('restores a library that cannot be opened from the cloud', async () => {
    const services = await createSyncedLibrary();
    corruptHeader(services);
    await renderWindow(launchApp(services).App);

    await pressButton(/Restore from iCloud Drive/);
    await screen.findByRole('heading', { name: 'Settings' });
    await pressDrawerRow('Library');

    expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
});

test('leads to the Import screen for a backup', async () => {
    const services = await createSyncedLibrary();
    corruptHeader(services);
    await renderWindow(launchApp(services).App);

    await pressButton(/Restore from a Backup/);

    expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
});

test('opens the readable part of a corrupt library on request', async () => {
    const services = await createSyncedLibrary();
    corruptTable(services, 'unreferenced_files');
    await renderWindow(launchApp(services).App);

    await pressButton(/Try to Open It Anyway/);

    expect(await screen.findByText('Rye bread')).toBeOnTheScreen();
});

test('shows an error when the disk is too full for a new library', async () => {
    const services = await createSyncedLibrary();
    corruptHeader(services);
    jest.spyOn(services.databaseFile, 'quarantineDatabase').mockRejectedValue(new Error('ENOSPC'));
    await renderWindow(launchApp(services).App);

    await pressButton(/Restore from iCloud Drive/);

    expect(await screen.findByRole('alert')).toHaveTextContent(/storage is full/);
});
