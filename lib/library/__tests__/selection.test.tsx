import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as cardText from '@/components/item-card/card-text';
import { setItemsColor } from '@/stores/db/item-edits';
import { PAGE_SIZE } from '@/stores/db/item-lists';
import { getItem, getLibraryCounts } from '@/stores/db/item-queries';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { findCard, queryCard, selectCards } from '@/test/library-screen';
import { pressButton, renderApp } from '@/test/render-app';

async function renderLibrary() {
    const app = await renderApp({
        async seedStore(store) {
            for (const title of ['Figs', 'Lamps', 'Rivers']) {
                await insertTestItem(store, { id: title, title });
            }
        },
    });
    await findCard('Figs');
    return app;
}

/** Returns a function that lists the cards rendered since this call. */
function recordRenderedCards() {
    const spy = jest.spyOn(cardText, 'getStatusText');
    return () => [...new Set(spy.mock.calls.map(([card]) => card.title))];
}

afterEach(() => jest.restoreAllMocks());

test('a screen reader starts a selection without a long press', async () => {
    await renderLibrary();

    const event = { nativeEvent: { actionName: 'select' } };
    await fireEvent(await findCard('Figs'), 'accessibilityAction', event);

    expect(screen.getByRole('checkbox', { name: /^Figs/ })).toBeChecked();
});

test('selecting another card renders only that card', async () => {
    await renderLibrary();
    await selectCards('Figs');
    const getRenderedTitles = recordRenderedCards();

    await fireEvent.press(await findCard('Lamps'));

    expect(getRenderedTitles()).toEqual(['Lamps']);
});

test('an edit to one item renders only its card', async () => {
    const { store } = await renderLibrary();
    const getRenderedTitles = recordRenderedCards();

    await act(() => store.write((transaction) => setItemsColor(transaction, ['Lamps'], 'red')));
    await screen.findByLabelText(/^Lamps, .*Red/);

    expect(getRenderedTitles()).toEqual(['Lamps']);
});

test('Select All includes the items of pages that are not loaded', async () => {
    const itemCount = 10 * PAGE_SIZE;
    const { store } = await renderApp({
        async seedStore(store) {
            await insertTestItems(store, itemCount - 1);
            await insertTestItem(store, { title: 'Figs' });
        },
    });
    await selectCards('Figs');

    await pressButton('Select All');
    await screen.findByText(`${itemCount} selected`);
    await pressButton('Delete');

    await screen.findByText(/Nothing saved yet/);
    expect(await getLibraryCounts(store)).toMatchObject({ trashCount: itemCount });
});

test('Undo returns archived items to the library', async () => {
    await renderLibrary();
    await selectCards('Figs', 'Lamps');
    await pressButton('Archive');
    await waitFor(() => expect(queryCard('Figs')).toBeNull());

    await pressButton('Undo');

    expect(await findCard('Figs')).toBeOnTheScreen();
    expect(await findCard('Lamps')).toBeOnTheScreen();
});

test('Set Topic creates the typed topic for the selected items', async () => {
    const { store } = await renderLibrary();
    await selectCards('Figs');
    await pressButton('Set Topic');

    await fireEvent.changeText(screen.getByLabelText('Find or create a topic'), 'Cooking');
    await pressButton('Create “Cooking”');

    await screen.findByText('Set the topic of 1 item');
    expect(await getItem(store, 'Figs')).toMatchObject({ topicName: 'Cooking' });
});
