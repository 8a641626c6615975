import { act, screen, waitFor } from '@testing-library/react-native';
import { findTopicByName, removeTopic } from '@/stores/db/topics';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, queryCard, typeSearchText } from '@/test/library-screen';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

async function renderLibrary() {
    const app = await renderApp({
        async seedStore(store) {
            await insertTestItem(store, { title: 'Green tea', bodyText: 'Steep it in a kyusu.' });
            await insertTestItem(store, { title: 'Old maps', isArchived: true });
            await insertTestItem(store, {
                title: 'Alpine huts',
                kind: 'video',
                topic: { name: 'Travel', source: 'user' },
            });
        },
    });
    await findCard('Green tea');
    return app;
}

test('a kind chip hides the other kinds', async () => {
    await renderLibrary();

    await pressButton('Video');

    await waitFor(() => expect(queryCard('Green tea')).toBeNull());
    expect(queryCard('Alpine huts')).toBeOnTheScreen();
});

test('a match in the page text shows its passage on the card', async () => {
    await renderLibrary();

    await typeSearchText('kyusu');

    expect(await screen.findByText('Steep it in a kyusu.')).toBeOnTheScreen();
});

test('a match in the host is highlighted on a card that shows the site name', async () => {
    const item = { url: 'https://nytimes.example/figs', siteName: 'The Times' };
    await renderApp({ seedStore: (store) => insertTestItem(store, item) });

    await typeSearchText('nytimes');

    expect(await screen.findByTestId('search-match')).toHaveTextContent('nytimes');
});

test('a color name offers the items that mention it', async () => {
    await renderLibrary();
    await typeSearchText('green');

    await pressButton(/1 item mentions “green”/);

    expect(await findCard('Green tea')).toBeOnTheScreen();
});

test('a search leads to its matches in the archive', async () => {
    await renderLibrary();
    await typeSearchText('maps');

    await pressButton(/1 match in the archive/);

    expect(await findCard('Old maps')).toBeOnTheScreen();
});

test('removing the topic chip shows everything again', async () => {
    await renderLibrary();
    await pressDrawerRow('Travel');
    await waitFor(() => expect(queryCard('Green tea')).toBeNull());

    await pressButton('Remove filter: Travel');

    expect(await findCard('Green tea')).toBeOnTheScreen();
});

test('the library shows everything when its open topic is deleted', async () => {
    const { store } = await renderLibrary();
    await pressDrawerRow('Travel');
    await screen.findByRole('heading', { name: 'Travel' });
    const topic = await findTopicByName(store, 'Travel');

    await act(() => store.write((transaction) => removeTopic(transaction, topic?.id ?? '', null)));

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
});
