import { screen } from '@testing-library/react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, selectCards } from '@/test/library-screen';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

test('a deleted item has 30 days left in Trash, and Restore returns it to Library', async () => {
    await renderApp({ seedStore: (store) => insertTestItem(store, { title: 'Twelve lamps' }) });
    await selectCards('Twelve lamps');
    await pressButton('Delete');
    await screen.findByText(/^Nothing saved yet/);

    await pressDrawerRow('Trash');
    expect(await screen.findByText('30 days left')).toBeOnTheScreen();

    await pressButton('Restore: Twelve lamps');
    await screen.findByText('The trash is empty');
    await pressDrawerRow('Library');
    expect(await findCard('Twelve lamps')).toBeOnTheScreen();
});
