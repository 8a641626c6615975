import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { LIMITS } from '@/utils/limits';
import { getSharedPageHtmlPath } from '@/utils/media-paths';
import {
    createHtml,
    createParagraphs,
    FIRST_RETRY_DELAY_MS,
    loadLink,
    PAGE_URL,
    saveLink,
    waitUntil,
} from './page-fixtures';

describe('a page that loads', () => {
    test('gives the item its title, site name and text', async () => {
        const head = '<meta property="og:site_name" content="Field Notes">';
        const link = await loadLink({ body: createHtml({ head }) });

        expect(await link.readItem()).toMatchObject({
            title: 'Ridge walks',
            siteName: 'Field Notes',
            pageStatus: 'done',
            wordCount: 240,
        });
        expect(await link.findJob('page')).toBeNull();
    });

    test('queues classification with the priority of the page job', async () => {
        const link = await saveLink({}, JOB_PRIORITIES.bulk);
        link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });

        await link.runJobs();

        expect(await link.findJob('classification')).toMatchObject({
            priority: JOB_PRIORITIES.bulk,
        });
    });

    test.each([
        ['GBK', [0xc9, 0xbd, 0xc2, 0xb7], '山路'],
        ['Shift_JIS', [0x8e, 0x52, 0x93, 0xb9], '山道'],
        ['windows-1251', [0xc3, 0xee, 0xf0, 0xfb], 'Горы'],
    ])(
        'is decoded from %s, declared in the header or a meta tag',
        async (charset, bytes, title) => {
            const createBody = (head: string) =>
                Buffer.concat(
                    [`${head}<title>`, bytes, '</title>'].map((part) => Buffer.from(part))
                );
            const links = [
                await loadLink({
                    body: createBody(''),
                    contentType: `text/html; charset=${charset}`,
                }),
                await loadLink({
                    body: createBody(`<meta charset="${charset}">`),
                    contentType: 'text/html',
                }),
            ];

            for (const link of links) expect(await link.readItem()).toMatchObject({ title });
        }
    );

    test.each([
        ['a video', '<meta property="og:type" content="video.other">', { kind: 'video' }],
        [
            'an app',
            '<script type="application/ld+json">{"@type":"SoftwareApplication","name":"Ridge walks","author":{"name":"Cairn Ltd"}}</script>',
            { kind: 'app', developer: 'Cairn Ltd' },
        ],
    ])('takes the kind of %s from its markup', async (_, head, expected) => {
        const link = await loadLink({ body: createHtml({ head }) });

        expect(await link.readItem()).toMatchObject(expected);
    });

    test('sends no request to an oEmbed service that it names', async () => {
        const head = '<link rel="alternate" type="application/json+oembed" href="//other.example">';
        const link = await loadLink({ body: createHtml({ head }) });

        expect(link.pageFetcher.requestedUrls).toEqual([PAGE_URL]);
    });
});

describe('a page that does not load', () => {
    const createWall = (title: string, body: string) => ({ body: createHtml({ title, body }) });

    test.each([
        ['status 429', { status: 429, body: createHtml() }],
        ['status 403', { status: 403, body: createHtml() }],
        ['a bot check', createWall('Just a moment...', '<p>Verify you are human.</p>')],
        ['a consent wall', createWall('Before you continue', '<p>We use cookies.</p>')],
        ['a login page', createWall('Log in', '<input type="password">')],
    ])('uses nothing of %s and retries after a delay', async (_, response) => {
        const link = await loadLink(response);
        expect(await link.readItem()).toMatchObject({
            title: PAGE_URL,
            wordCount: 0,
            pageStatus: 'unreachable',
        });

        link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });
        link.clock.advanceTime(FIRST_RETRY_DELAY_MS);
        await link.runJobs();

        expect(await link.readItem()).toMatchObject({ title: 'Ridge walks', pageStatus: 'done' });
    });

    test.each([404, 410])('keeps the shared title and stops at status %i', async (status) => {
        const shared = { title: 'For the weekend', titleSource: 'sharedText' } as const;
        const link = await loadLink({ status, body: createHtml({ title: 'Not found' }) }, shared);

        expect(await link.readItem()).toMatchObject({ ...shared, pageStatus: 'gone' });
        expect(await link.findJob('page')).toBeNull();
    });

    test.each([404, 503])('is classified by what is known after status %i', async (status) => {
        const link = await loadLink({ status, body: '' });

        expect(await link.findJob('classification')).not.toBeNull();
    });

    test('is unreachable after the timeout', async () => {
        const link = await saveLink();
        link.pageFetcher.setResponse(PAGE_URL, 'hang');
        const run = link.runJobs();
        await waitUntil(() => link.pageFetcher.requestedUrls.length > 0);

        link.clock.advanceTime(LIMITS.pageTimeoutMs);
        await run;

        expect(await link.readItem()).toMatchObject({ pageStatus: 'unreachable' });
    });
});

describe('the network', () => {
    test('gets no request while offline, and one when it returns', async () => {
        const link = await saveLink();
        link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });
        link.networkMonitor.setState('offline');
        await link.runJobs();
        expect(link.pageFetcher.requestedUrls).toEqual([]);

        link.networkMonitor.setState('metered');
        await link.runJobs();

        expect(await link.readItem()).toMatchObject({ title: 'Ridge walks' });
    });

    test('gets no bulk request while it is metered', async () => {
        const link = await saveLink({}, JOB_PRIORITIES.bulk);
        link.networkMonitor.setState('metered');

        await link.runJobs();

        expect(link.pageFetcher.requestedUrls).toEqual([]);
    });

    test('uses up no attempt when it is lost during a request', async () => {
        const link = await saveLink();
        link.pageFetcher.setResponse(PAGE_URL, 'hang');
        const run = link.runJobs();
        await waitUntil(() => link.pageFetcher.requestedUrls.length > 0);

        link.networkMonitor.setState('offline');
        link.clock.advanceTime(LIMITS.pageTimeoutMs);
        await run;

        expect(await link.findJob('page')).toMatchObject({ attemptCount: 0 });
        expect(await link.readItem()).toMatchObject({ pageStatus: 'pending' });
    });
});

describe('the HTML that Safari shared', () => {
    async function loadSharedHtml(html: string) {
        const link = await saveLink();
        await link.fileStore.writeBytes(getSharedPageHtmlPath(link.itemId), Buffer.from(html));
        link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });
        await link.runJobs();
        return link;
    }

    test('is read as UTF-8 in place of a request', async () => {
        const link = await loadSharedHtml(
            createHtml({ title: 'Crème brûlée', head: '<meta charset="windows-1251">' })
        );

        expect(await link.readItem()).toMatchObject({ title: 'Crème brûlée' });
        expect(link.pageFetcher.requestedUrls).toEqual([]);
    });

    test('is deleted afterwards', async () => {
        const link = await loadSharedHtml(createHtml());

        expect(await link.fileStore.getByteCount(getSharedPageHtmlPath(link.itemId))).toBeNull();
    });

    test('gives way to a request when it is a consent wall', async () => {
        const body = createParagraphs(1);
        const link = await loadSharedHtml(createHtml({ title: 'Before you continue', body }));

        expect(await link.readItem()).toMatchObject({ title: 'Ridge walks' });
    });
});
