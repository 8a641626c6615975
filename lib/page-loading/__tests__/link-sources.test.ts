import { createHtml, createImageResponse, loadLink, saveLink } from './page-fixtures';

const createJsonResponse = (value: object) => ({
    body: JSON.stringify(value),
    contentType: 'application/json',
});

describe('a link to a file', () => {
    test.each(['application/pdf', 'text/html'])(
        'titles a PDF served as %s by its file name, without parsing it',
        async (contentType) => {
            const url = 'https://ridges.example/files/hut%20guide_2026.pdf?download=1';

            const link = await loadLink({ body: `%PDF-1.7 ${createHtml()}`, contentType }, { url });

            expect(await link.readItem()).toMatchObject({
                title: 'Hut guide 2026',
                wordCount: 0,
                pageStatus: 'done',
            });
        }
    );

    test('keeps the title that a PDF was shared with', async () => {
        const response = { body: '%PDF-1.7', contentType: 'application/pdf' };

        const link = await loadLink(response, { title: 'The hut guide' });

        expect(await link.readItem()).toMatchObject({ title: 'The hut guide' });
    });

    test('makes an image its own cover', async () => {
        const url = 'https://ridges.example/summit-view.jpg';

        const link = await loadLink(await createImageResponse(600, 400), { url });

        expect(await link.readItem()).toMatchObject({
            title: 'Summit view',
            cover: { width: 600 },
        });
    });

    test('stores plain text as it is', async () => {
        const link = await loadLink({ body: 'Use <b> for bold.', contentType: 'text/plain' });

        expect(await link.readText()).toBe('Use <b> for bold.');
    });
});

describe('a video', () => {
    const youtubeUrl = 'https://youtu.be/abc123?si=tracking';

    test('on YouTube is described by oEmbed, with its thumbnail when no larger one exists', async () => {
        const link = await saveLink({ url: youtubeUrl });
        const thumbnailUrl = 'https://i.ytimg.com/vi/abc123/hqdefault.jpg';
        link.pageFetcher.setResponse(
            'https://www.youtube.com/oembed?format=json&url=https%3A%2F%2Fwww.youtube.com%2Fwatch%3Fv%3Dabc123',
            createJsonResponse({ title: 'Crossing the ridge', thumbnail_url: thumbnailUrl })
        );
        link.pageFetcher.setResponse(thumbnailUrl, await createImageResponse(480, 360));

        await link.runJobs();

        expect(await link.readItem()).toMatchObject({
            kind: 'video',
            title: 'Crossing the ridge',
            siteName: 'YouTube',
            cover: { width: 480 },
        });
    });

    test('on Vimeo gets its description as text', async () => {
        const link = await saveLink({ url: 'https://vimeo.com/7654' });
        link.pageFetcher.setResponse(
            'https://vimeo.com/api/oembed.json?width=960&url=https%3A%2F%2Fvimeo.com%2F7654',
            createJsonResponse({ title: 'Fog', description: 'A morning in the Picos.' })
        );

        await link.runJobs();

        expect(await link.readText()).toBe('A morning in the Picos.');
    });

    test('is read from its page when oEmbed does not answer', async () => {
        const link = await loadLink({ body: createHtml() }, { url: youtubeUrl });

        expect(await link.readItem()).toMatchObject({ kind: 'video', title: 'Ridge walks' });
    });

    test('does not take the name of its site as title', async () => {
        const body = createHtml({ title: ' - YouTube', body: '' });

        const link = await loadLink({ body }, { url: youtubeUrl });

        expect(await link.readItem()).toMatchObject({
            title: youtubeUrl,
            pageStatus: 'unreachable',
        });
    });
});

describe('a Reddit post', () => {
    const postUrl = 'https://www.reddit.com/r/hiking/comments/1abc/best_huts_in_spain/';
    const refusal = { status: 403, body: '' };
    const post = { kind: 'post', siteName: 'Reddit', community: 'r/hiking' };

    test('is read from its page', async () => {
        const link = await loadLink({ body: createHtml() }, { url: postUrl });

        expect(await link.readItem()).toMatchObject({ ...post, title: 'Ridge walks' });
    });

    test('takes its title from oEmbed, for the target of a share link', async () => {
        const url = 'https://www.reddit.com/r/hiking/s/Xy12';
        const link = await saveLink({ url });
        link.pageFetcher.setResponse(url, { ...refusal, finalUrl: `${postUrl}?share_id=1` });
        link.pageFetcher.setResponse(
            `https://www.reddit.com/oembed?url=${encodeURIComponent(postUrl)}`,
            createJsonResponse({ title: 'Best huts in Spain?' })
        );

        await link.runJobs();

        expect(await link.readItem()).toMatchObject({
            ...post,
            title: 'Best huts in Spain?',
            pageStatus: 'done',
        });
    });

    test('keeps the shared title when every request is refused', async () => {
        const link = await loadLink(refusal, { url: postUrl, title: 'Which huts?' });

        expect(await link.readItem()).toMatchObject({ ...post, title: 'Which huts?' });
    });

    test.each([
        ['a refusal', refusal],
        ['an empty shell', { body: '<title>Reddit - The heart of the internet</title>' }],
    ])('takes its title from the slug after %s', async (_, response) => {
        const link = await loadLink(response, { url: postUrl });

        expect(await link.readItem()).toMatchObject({ ...post, title: 'Best huts in spain' });
    });
});
