import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createHtml } from '@/lib/page-loading/__tests__/page-fixtures';
import { READER_APPEARANCE } from '@/lib/reader/reader-appearance';
import { getDeviceState } from '@/stores/db/device-state';
import type { NewItem } from '@/stores/db/insert-items';
import { getItem } from '@/stores/db/item-queries';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { pressButton, renderApp } from '@/test/render-app';

const ITEM_ID = 'ridge-walks';
const PAGE_URL = 'https://ridges.example/walks';
const MAP_URL = 'https://ridges.example/map';
const ARTICLE: Partial<NewItem> = {
    bodyText: 'word '.repeat(690),
    blocks: [
        { type: 'heading', level: 2, spans: [{ text: 'The first hut' }] },
        { type: 'paragraph', spans: [{ text: 'See ' }, { text: 'the map', href: MAP_URL }] },
        { type: 'paragraph', spans: [{ text: 'Call us', href: 'tel:123' }] },
    ],
};

async function openDetail(overrides: Partial<NewItem>, services = createTestServices()) {
    const item = { id: ITEM_ID, url: PAGE_URL, title: 'Saved walks', ...overrides };
    const app = await renderApp({ services, seedStore: (store) => insertTestItem(store, item) });
    await pressButton(/^Saved walks/);
    return app;
}

async function openReader(overrides: Partial<NewItem>, services = createTestServices()) {
    const app = await openDetail(overrides, services);
    await pressButton('Read');
    await screen.findByRole('progressbar', { name: 'Reading progress' });
    return app;
}

test('shows the stored article and its reading time while offline', async () => {
    const services = createTestServices();
    services.networkMonitor.setState('offline');

    await openReader(ARTICLE, services);

    expect(await screen.findByRole('heading', { name: 'The first hut' })).toBeOnTheScreen();
    expect(screen.getByText('3 min read · Available offline')).toBeOnTheScreen();
});

test('opens a web link in the text, and no other kind', async () => {
    const { services } = await openReader(ARTICLE);

    await fireEvent.press(await screen.findByText('Call us'));
    await fireEvent.press(screen.getByRole('link', { name: 'the map' }));

    await waitFor(() => expect(services.externalApps.openedUrls).toEqual([MAP_URL]));
});

test('archives at the end and returns to the library', async () => {
    const { store } = await openReader(ARTICLE);

    await fireEvent.press(await screen.findByText('Archive'));

    expect(await screen.findByRole('button', { name: 'Open menu' })).toBeOnTheScreen();
    expect(await getItem(store, ITEM_ID)).toMatchObject({ isArchived: true });
});

test('stores a larger text size', async () => {
    const { store } = await openReader(ARTICLE);

    await pressButton('Text size and typeface');
    await pressButton('Larger text');

    await screen.findByLabelText('Size 4 of 7');
    expect(await getDeviceState(store, READER_APPEARANCE)).toMatchObject({ textSize: 22 });
});

test('loads missing text when the network returns', async () => {
    const services = createTestServices();
    services.networkMonitor.setState('offline');
    services.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });
    await openReader({}, services);
    await screen.findByText('You’re offline');

    await act(() => services.networkMonitor.setState('metered'));

    expect(await screen.findByText(/^Stage 0 follows/)).toBeOnTheScreen();
});

test('Refresh in item detail reads the page again', async () => {
    const { services } = await openDetail({});
    services.pageFetcher.setResponse(PAGE_URL, { body: createHtml({ title: 'Coast walks' }) });

    await pressButton('More actions');
    await pressButton('Refresh');

    expect(await screen.findByDisplayValue('Coast walks')).toBeOnTheScreen();
});
