import { screen } from '@testing-library/react-native';
import { deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import { createTestServices } from '@/test/create-test-services';
import { openItem } from '@/test/item-detail-screen';
import { renderApp } from '@/test/render-app';

const ARTICLE_URL = 'https://notes.example/picos';

test('a saved article gets a topic and tags without any action', async () => {
    const services = createTestServices();
    services.localModel.setStatus('available');
    services.localModel.setClassification({ topic: 'Travel', tags: ['hiking', 'spain', 'huts'] });
    services.pageFetcher.setResponse(ARTICLE_URL, {
        body: '<title>Hut to hut</title><p>The path leaves the last village.</p>',
    });
    await deliverShare(services, { url: ARTICLE_URL });

    await renderApp({ services });

    await screen.findByText('hiking · spain · huts');
    await openItem('Hut to hut');
    expect(await screen.findByRole('button', { name: 'Topic: Travel' })).toBeVisible();
    expect(services.localModel.inferences).toMatchObject([
        { text: expect.stringContaining('the last village') },
    ]);
});
