import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import uniq from 'lodash/uniq';
import { createPhoto, deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import {
    createHtml,
    createImageResponse,
    createParagraphs,
} from '@/lib/page-loading/__tests__/page-fixtures';
import { addCleanup } from '@/test/cleanup';
import { createTestServices } from '@/test/create-test-services';
import { openItem } from '@/test/item-detail-screen';
import { findCard, typeSearchText } from '@/test/library-screen';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

const ARTICLE_URL = 'https://ridges.example/walks';
const COVER_URL = 'https://images.example/cover.jpg';
const FIGURE_URL = 'https://images.example/figure.jpg';
const SCRIPTED_PAGE_URL = 'https://scripted.example/story';

/** Everything here that names `tracker.example` would be loaded by a browser. */
const ARTICLE_HTML = createHtml({
    head: `<meta property="og:image" content="${COVER_URL}">
        <script src="https://tracker.example/script.js"></script>
        <link rel="stylesheet" href="https://tracker.example/style.css">
        <link rel="icon" href="https://tracker.example/icon.png">
        <link rel="alternate" type="application/json+oembed" href="https://tracker.example/oembed">`,
    body: `<img src="${FIGURE_URL}" alt="The hut" width="800" height="600">${createParagraphs(12)}
        <img src="https://tracker.example/pixel.gif" width="1" height="1">
        <iframe src="https://tracker.example/frame"></iframe>`,
});
const SCRIPTED_HTML = createHtml({ title: 'A story', body: '<div id="root"></div>' });

/** Launches the app with an article, a page that needs its scripts, a photo and a quotation. */
async function launchWithShares() {
    const services = createTestServices();
    const { pageFetcher } = services;
    services.localModel.setStatus('available');
    pageFetcher.setResponse(ARTICLE_URL, { body: ARTICLE_HTML });
    pageFetcher.setResponse(SCRIPTED_PAGE_URL, { body: SCRIPTED_HTML });
    for (const url of [COVER_URL, FIGURE_URL]) {
        pageFetcher.setResponse(url, await createImageResponse(200, 100));
    }
    services.pageRenderer.setPage(SCRIPTED_PAGE_URL, { html: createHtml({ title: 'A story' }) });
    await deliverShare(services, { url: ARTICLE_URL });
    await deliverShare(services, { url: SCRIPTED_PAGE_URL });
    await deliverShare(services, { subject: 'The lake', files: [await createPhoto()] });
    await deliverShare(services, { text: '“A quotation” https://quoted.example/a#:~:text=A' });

    const app = await renderApp({ services });
    await act(async () => {
        await app.runtime.inboxImporter.importInbox();
        await app.runtime.jobRunner.runDueJobs();
        await app.runtime.syncController.syncNow();
    });
    return app;
}

async function visitItem(title: string, ...buttonNames: string[]) {
    await openItem(title);
    for (const name of buttonNames) await pressButton(name);
}

/** Visits every screen, and reads and summarizes the article. */
async function tourApp() {
    await visitItem('Ridge walks', 'Summarize');
    await screen.findByRole('button', { name: 'Summarize Again' });
    await pressButton('Read');
    await screen.findByLabelText('The hut');
    await pressButton('Back');
    await pressButton('Back');
    await visitItem('The lake', 'Back');
    await visitItem('A story', 'Back');
    await typeSearchText('ridge');
    await findCard('Ridge walks');
    await pressButton('Clear search');
    for (const label of ['Topics', 'Calendar', 'Trash', 'Settings']) await pressDrawerRow(label);
    for (const name of [/^Privacy/, /^Import/, /^Export/]) {
        await pressButton(name);
        await pressButton('Back');
    }
}

test('a tour of the app contacts only the saved links, their images and the cloud drive', async () => {
    const renderImage = jest.spyOn(Image.prototype, 'render');
    const globalFetch = jest.spyOn(globalThis, 'fetch');
    addCleanup(() => [renderImage, globalFetch].map((spy) => spy.mockRestore()));
    const { services } = await launchWithShares();

    await tourApp();

    const imageSources = renderImage.mock.contexts.map((image) => (image as Image).props.source);
    expect({
        requestedUrls: uniq(services.pageFetcher.requestedUrls).sort(),
        imageSchemes: uniq(imageSources.map((source) => new URL(String(source)).protocol)),
        webViewUrls: services.pageRenderer.renderedUrls,
        openedUrls: services.externalApps.openedUrls,
        otherRequests: globalFetch.mock.calls,
        hasSynced: services.syncStore.getCloud().changeFiles.size > 0,
    }).toEqual({
        requestedUrls: [COVER_URL, FIGURE_URL, ARTICLE_URL, SCRIPTED_PAGE_URL],
        imageSchemes: ['file:'],
        webViewUrls: [],
        openedUrls: [],
        otherRequests: [],
        hasSynced: true,
    });
}, 120_000);

test.each(['Read', 'Summarize'])('the web view opens only after %s is pressed', async (name) => {
    const { renderedUrls } = (await launchWithShares()).services.pageRenderer;
    await openItem('A story');
    await screen.findByRole('button', { name });
    expect(renderedUrls).toEqual([]);

    await pressButton(name);

    await waitFor(() => expect(renderedUrls).toEqual([SCRIPTED_PAGE_URL]));
});
