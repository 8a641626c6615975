import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';
import * as itemQueries from '@/stores/db/item-queries';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { launchApp, pressButton, pressDrawerRow, renderApp, renderWindow } from '@/test/render-app';

beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(noop);
});

afterEach(() => {
    jest.mocked(console.error).mockRestore();
});

test('asks for an update when the database is from a newer version', async () => {
    const services = createTestServices();
    const database = await services.databaseFile.openDatabase();
    await database.executeScript('PRAGMA user_version = 1000');
    await database.close();

    await renderWindow(launchApp(services).App);

    expect(await screen.findByText('Update Bowerbird to continue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Try Again' })).toBeNull();
});

test('opens the library on Try Again after the database failed to open', async () => {
    const services = createTestServices();
    const openDatabase = jest
        .spyOn(services.databaseFile, 'openDatabase')
        .mockRejectedValue(new Error('disk I/O error'));
    await renderWindow(launchApp(services).App);
    await screen.findByText('Your library can’t be opened');

    openDatabase.mockRestore();
    await pressButton('Try Again');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('shows a screen that failed to read its data again after Try Again', async () => {
    const { store } = await renderApp();
    const getRows = jest.spyOn(store, 'getRows');
    await pressButton('Open menu');
    getRows.mockRejectedValue(new Error('disk I/O error'));
    await pressButton('Settings');
    await screen.findByText('Something went wrong');

    getRows.mockRestore();
    await pressButton('Try Again');
    await pressDrawerRow('Settings');

    expect(await screen.findByRole('switch', { name: 'Auto-organize' })).toBeOnTheScreen();
});

test('Try Again leads to the library in a window that opened on an unreadable item', async () => {
    const { App, getRuntime } = launchApp(createTestServices());
    const { store } = await getRuntime();
    const itemId = await insertTestItem(store);
    const getItem = jest.spyOn(itemQueries, 'getItem').mockRejectedValue(new Error('I/O error'));
    addCleanup(() => getItem.mockRestore());
    await renderWindow(App, undefined, { itemId });

    await pressButton('Try Again');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('opens the database once for two windows', async () => {
    const services = createTestServices();
    const openDatabase = jest.spyOn(services.databaseFile, 'openDatabase');
    const { App } = await renderApp({ services });

    const secondWindow = await renderWindow(App);

    expect(await secondWindow.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
    expect(openDatabase).toHaveBeenCalledTimes(1);
});
