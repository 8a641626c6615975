import { screen } from '@testing-library/react-native';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { pressButton, pressDrawerRow, renderApp, resizeWindow } from '@/test/render-app';

test('opens straight into the library', async () => {
    await renderApp();

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});

test('updates the library count when an item is saved', async () => {
    const { store } = await renderApp({ seedStore: (store) => insertTestItems(store, 2) });
    await pressButton('Open menu');
    await screen.findByRole('button', { name: 'Library, 2 items' });

    await insertTestItem(store);

    expect(await screen.findByRole('button', { name: 'Library, 3 items' })).toBeOnTheScreen();
});

test('marks the color that filters the library as selected', async () => {
    await renderApp();

    await pressDrawerRow('Green');
    await pressButton('Open menu');

    expect(screen.getByRole('button', { name: 'Green' })).toBeSelected();
    expect(screen.getByRole('button', { name: 'Library' })).not.toBeSelected();
});

test('replaces the menu button with a sidebar at a window width of 900 points', async () => {
    await renderApp({ width: 899 });
    expect(screen.getByRole('button', { name: 'Open menu' })).toBeOnTheScreen();

    await resizeWindow(900);

    expect(screen.queryByRole('button', { name: 'Open menu' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});
