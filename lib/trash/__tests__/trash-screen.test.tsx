import { screen, waitFor } from '@testing-library/react-native';
import { RETENTION_MS } from '@/lib/trash/retention';
import { getItem } from '@/stores/db/item-queries';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { insertTestItem } from '@/test/insert-test-item';
import { closePaywall, endTrial } from '@/test/purchase';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

async function insertTrashedItems(store) {
    for (const title of ['Lamps', 'Rivers']) {
        await insertTestItem(store, { title, deletedAt: TEST_START_TIME });
    }
}

async function renderTrash() {
    await renderApp({ seedStore: insertTrashedItems });
    await pressDrawerRow('Trash');
}

test('Delete Now removes one item after a confirmation', async () => {
    await renderTrash();

    await pressButton('Delete Now: Lamps');
    await pressButton('Delete Now');

    await screen.findByText('Deleted for good');
    await waitFor(() => expect(screen.queryByText('Lamps')).toBeNull());
    expect(screen.getByText('Rivers')).toBeOnTheScreen();
});

test('Empty Trash removes nothing when it is cancelled', async () => {
    await renderTrash();

    await pressButton('Empty Trash');
    await pressButton('Cancel');

    expect(await screen.findAllByText('30 days left')).toHaveLength(2);
});

test('Empty Trash works after the trial', async () => {
    await renderApp({
        seedStore: (store) => Promise.all([endTrial(store), insertTrashedItems(store)]),
    });
    await closePaywall();
    await pressDrawerRow('Trash');

    await pressButton('Empty Trash');
    await screen.findByText(/^2 items will be removed/);
    await pressButton('Empty Trash');

    expect(await screen.findByText('The trash is empty')).toBeOnTheScreen();
});

test('the launch purges an item that was deleted 30 days ago', async () => {
    const services = createTestServices();
    const deletedAt = TEST_START_TIME - RETENTION_MS;
    const itemId = await insertTestItem(await openTestStore(services), { deletedAt });

    const { store } = await renderApp({ services });

    await waitFor(async () => expect(await getItem(store, itemId)).toBeNull());
});
