import { act, screen, waitFor, within } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import type { TestInstance } from 'test-renderer';
import { writeInboxEntry } from '@/lib/capture/write-inbox-entry';
import {
    COVER_TAG,
    COVER_URL,
    createHtml,
    createImageResponse,
    PAGE_URL,
} from '@/lib/page-loading/__tests__/page-fixtures';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { renderApp } from '@/test/render-app';

async function createServicesWithSite() {
    const services = createTestServices();
    const head = `${COVER_TAG}<meta property="og:site_name" content="Field Notes">`;
    services.pageFetcher.setResponse(PAGE_URL, { body: createHtml({ head }) });
    services.pageFetcher.setResponse(COVER_URL, await createImageResponse());
    return services;
}

/** Does what the share sheet does, and returns to the app. */
async function shareLink(services: TestServices) {
    await act(async () => {
        services.appLifecycle.setForeground(false);
        await writeInboxEntry(services, { url: PAGE_URL });
        services.appLifecycle.setForeground(true);
    });
}

function getCellIndex({ props, parent }: TestInstance): number {
    if (props.index !== undefined) return props.index;
    if (!parent) throw new Error('The element is not inside a list cell');
    return getCellIndex(parent);
}

// The fake clock does not advance, so no step of these tests waits for a timer or a retry.
test('a link shared into the empty app becomes a card with title and cover', async () => {
    const { services } = await renderApp({ services: await createServicesWithSite() });
    await screen.findByText(/^Nothing saved yet/);

    await shareLink(services);

    const card = await screen.findByRole('button', { name: /^Ridge walks, Field Notes/ });
    await waitFor(() => {
        const images = card.queryAll(({ props }) => props.source !== undefined);
        expect(JSON.stringify(images.map(({ props }) => props.source))).toMatch(/items\/.+\.jpg/);
    });
});

test('the new card is the first of the library', async () => {
    const { services } = await renderApp({
        services: await createServicesWithSite(),
        seedStore: (store) => insertTestItem(store, { title: 'Older walks' }),
    });

    await shareLink(services);

    await screen.findByRole('button', { name: /^Ridge walks/ });
    const cards = screen.getAllByRole('button', { name: / walks, / });
    // The list recycles its cells, so their indexes give the order and the tree does not.
    const [firstCard] = sortBy(cards, getCellIndex);
    expect(firstCard).toHaveAccessibleName(/^Ridge walks/);
});

test('a link shared offline shows at once and gets its title when the network returns', async () => {
    const { services } = await renderApp({ services: await createServicesWithSite() });
    await act(() => services.networkMonitor.setState('offline'));
    await shareLink(services);
    const card = await screen.findByRole('button', { name: /^ridges\.example\/walks/ });
    expect(within(card).getByText('Waiting for a connection')).toBeOnTheScreen();

    await act(() => services.networkMonitor.setState('metered'));

    expect(await screen.findByRole('button', { name: /^Ridge walks/ })).toBeOnTheScreen();
});
