import { screen } from '@testing-library/react-native';
import { deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import { createTestServices } from '@/test/create-test-services';
import { openItem } from '@/test/item-detail-screen';
import { pressButton, renderApp } from '@/test/render-app';

const PAGE_URL = 'https://photos.example/ridge';
const PAGE_HTML = '<title>The ridge</title><img src="ridge.jpg">';

test('a page with only an image says that it can’t be summarized', async () => {
    const services = createTestServices();
    services.localModel.setStatus('available');
    services.pageFetcher.setResponse(PAGE_URL, { body: PAGE_HTML });
    services.pageRenderer.setPage(PAGE_URL, { html: PAGE_HTML });
    await deliverShare(services, { url: PAGE_URL });
    await renderApp({ services });
    await openItem('The ridge');

    await pressButton('Summarize');

    expect(await screen.findByText('This page can’t be summarized')).toBeVisible();
    expect(services.localModel.inferences.map(({ type }) => type)).not.toContain('summary');
});
