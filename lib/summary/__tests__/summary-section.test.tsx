import { act, screen, waitFor } from '@testing-library/react-native';
import type { ModelStatus } from '@/services/local-model';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { openItem } from '@/test/item-detail-screen';
import { pressButton, renderApp } from '@/test/render-app';

async function requestSummary(status: ModelStatus, delayMs: number) {
    const services = createTestServices();
    services.localModel.setStatus(status);
    services.localModel.setDelay(delayMs);
    await renderApp({
        services,
        seedStore: (store) =>
            insertTestItem(store, {
                title: 'Hut to hut',
                bodyText: 'word '.repeat(300),
                topic: { name: 'Travel', source: 'user' },
                tags: [{ label: 'huts', source: 'user' }],
            }),
    });
    await openItem('Hut to hut');
    await pressButton('Summarize');
    return services;
}

test('after the 60 s timeout, Try Again creates the summary', async () => {
    const { localModel, clock } = await requestSummary('available', 61_000);
    await waitFor(() => expect(localModel.inferences).toHaveLength(1));
    await act(() => clock.advanceTime(61_000));
    localModel.setDelay(0);

    await pressButton('Try Again');

    expect(await screen.findByText('The first point.')).toBeVisible();
});

test('Cancel shows the Summarize button again', async () => {
    await requestSummary('available', 5000);
    await screen.findByRole('progressbar', { name: 'Finding the main points…' });

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Summarize' })).toBeVisible();
});

test('without a model, Summarize says what would turn it on', async () => {
    await requestSummary('disabled', 0);

    expect(await screen.findByText(/^Apple Intelligence is off/)).toBeVisible();
});
