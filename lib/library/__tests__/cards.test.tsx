import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard } from '@/test/library-screen';
import { renderApp } from '@/test/render-app';

const URL = 'https://www.site.example/figs';
const COVER = { path: 'media/figs/cover.jpg', width: 600, height: 400 };

test('a link saved offline shows its address and waits for a connection', async () => {
    const services = createTestServices();
    services.networkMonitor.setState('offline');

    await renderApp({
        services,
        seedStore: (store) =>
            insertTestItem(store, {
                url: URL,
                title: URL,
                titleSource: 'placeholder',
                fetchedAt: null,
            }),
    });

    expect(await findCard('site.example/figs')).toHaveTextContent(/Waiting for a connection/);
});

test('a picture that is not downloaded shows a placeholder until its file exists', async () => {
    const { services, store } = await renderApp({
        seedStore: (store) => insertTestItem(store, { title: 'Figs', cover: COVER }),
    });
    const image = within(await findCard('Figs')).getByTestId('local-image');
    await fireEvent(image, 'error', { nativeEvent: { error: 'No such file' } });
    await screen.findByText('Not downloaded yet');

    await services.fileStore.writeBytes(COVER.path, new Uint8Array([1]));
    await act(() => store.write(async (transaction) => transaction.reportChange(['files'])));

    await waitFor(() => expect(screen.queryByText('Not downloaded yet')).toBeNull());
    expect(screen.getByTestId('local-image')).toBeOnTheScreen();
});
