import {
    ARTICLE_BODY,
    createJsonLd,
    createMeta,
    createPost,
    createProse,
    extractTestPage,
} from './create-page';

const POST_DECLARATION = createJsonLd({ '@type': 'DiscussionForumPosting' });

describe('title', () => {
    test.each([
        ['Ridge walks | Example', 'Ridge walks'],
        ['Example - Ridge walks', 'Ridge walks'],
        ['Ridge walks - a guide — Example', 'Ridge walks - a guide'],
        ['山歩き_散歩の友', '山歩き'],
        ['Ana&#039;s walks &amp; rides', "Ana's walks & rides"],
        ['Write &amp;amp; in HTML', 'Write &amp; in HTML'],
        ['Exam - Ten tips | Example', 'Exam - Ten tips'],
        ['Home | Example', 'Example'],
    ])('reads %s as %s', async (source, expectedTitle) => {
        const { title } = await extractTestPage({ head: `<title>${source}</title>` });

        expect(title).toBe(expectedTitle);
    });

    test('prefers the heading that the declared title rewords', async () => {
        const head = createMeta('og:title', 'Best ridge walks 2026 (free maps)');

        const { title } = await extractTestPage({ head, body: '<h1>Our best ridge walks</h1>' });

        expect(title).toBe('Our best ridge walks');
    });

    test('ignores an unrelated heading', async () => {
        const head = '<title>Ridge walks</title>';

        const { title } = await extractTestPage({ head, body: '<h1>Join our newsletter</h1>' });

        expect(title).toBe('Ridge walks');
    });

    test('takes the heading when the title is the slogan of the site', async () => {
        const head = '<title>Example - The place to talk</title>';

        expect((await extractTestPage({ head, body: '<h1>Which boots?</h1>' })).title).toBe(
            'Which boots?'
        );
    });

    test('ignores the title of an SVG image', async () => {
        expect(
            (await extractTestPage({ body: '<svg><title>Menu</title></svg>' })).title
        ).toBeNull();
    });
});

describe('site name', () => {
    test.each([
        createMeta('og:site_name', 'Trail Post'),
        createJsonLd({ '@graph': [{ '@type': 'Article', publisher: { name: 'Trail Post' } }] }),
        '<title>Ridge walks | Trail Post</title>',
    ])('is read from %s', async (head) => {
        expect((await extractTestPage({ head })).siteName).toBe('Trail Post');
    });

    test('is null when the page names none', async () => {
        expect((await extractTestPage({ head: '<title>Ridge walks</title>' })).siteName).toBeNull();
    });
});

describe('cover', () => {
    test.each([
        ['tor.jpg', ['https://example.com/walks/tor.jpg']],
        ['//cdn.example.com/tor.jpg', ['https://cdn.example.com/tor.jpg']],
        ['file:///tor.jpg', []],
    ])('resolves the og:image %s', async (reference, expectedUrls) => {
        const { coverUrls } = await extractTestPage({ head: createMeta('og:image', reference) });

        expect(coverUrls).toEqual(expectedUrls);
    });

    test('lists an image of the content after the declared one', async () => {
        const { coverUrls } = await extractTestPage({
            head: createMeta('og:image', '/share.jpg'),
            body: `<article><img src="/tor.jpg">${ARTICLE_BODY}</article>`,
        });

        expect(coverUrls).toEqual(['https://example.com/share.jpg', 'https://example.com/tor.jpg']);
    });

    test('of a post is its own image', async () => {
        const { coverUrls } = await extractTestPage({
            head: POST_DECLARATION + createMeta('og:image', '/site.png'),
            body:
                createPost('ana', `${createProse('A')}<img src="/tor.jpg">`) +
                createPost('ben', createProse('B')),
        });

        expect(coverUrls).toEqual(['https://example.com/tor.jpg']);
    });

    test('of a post is never the site image, an advert or the image of a reply', async () => {
        const { coverUrls } = await extractTestPage({
            head: POST_DECLARATION + createMeta('og:image', '/site.png'),
            body: `<a href="/"><img src="/site.png"></a>
                ${createPost('ana', `${createProse('A')}<div class="ad"><img src="/sale.jpg"></div>`)}
                ${createPost('ben', `${createProse('B')}<img src="/reply.jpg">`)}`,
        });

        expect(coverUrls).toEqual([]);
    });
});

describe('kind', () => {
    const title = '<title>Ridge</title>';
    const video = { '@type': 'VideoObject', name: 'Ridge' };

    test.each([
        ['video', createMeta('og:type', 'video.other')],
        ['video', title + createJsonLd(video)],
        ['web', title + createJsonLd([{ '@type': 'NewsArticle' }, video])],
        ['web', title + createJsonLd({ '@type': 'SoftwareApplication', name: 'Other app' })],
        ['post', POST_DECLARATION],
        ['post', '<div itemscope itemtype="https://schema.org/QAPage"></div>'],
        ['web', '<script type="application/ld+json">{broken</script>'],
    ])('is %s for %s', async (expectedKind, head) => {
        expect((await extractTestPage({ head })).kind).toBe(expectedKind);
    });

    test('is app, with the icon and developer, for a declared application', async () => {
        const app = {
            '@type': 'SoftwareApplication',
            name: 'Ridge',
            image: 'https://example.com/icon.png',
            author: { '@type': 'Organization', name: 'Tor Labs' },
        };

        const page = await extractTestPage({
            head: title + createMeta('og:image', '/banner.png') + createJsonLd(app),
        });

        expect(page).toMatchObject({ kind: 'app', title: 'Ridge', developer: 'Tor Labs' });
        expect(page.coverUrls[0]).toBe('https://example.com/icon.png');
    });

    test.each([
        ['Tor', 'Tor'],
        ['More by This Developer', 'Tor Labs'],
    ])('reads the developer link "%s" as the developer %s', async (linkText, developer) => {
        const app = { '@type': 'SoftwareApplication', name: 'Ridge', author: { name: 'Tor Labs' } };

        const page = await extractTestPage({
            head: title + createJsonLd(app),
            body: `<h1>Ridge</h1><a href="/developer/tor">${linkText}</a>`,
        });

        expect(page.developer).toBe(developer);
    });
});

describe('community', () => {
    test('is read from the path of a link aggregator', async () => {
        const url = 'https://example.com/r/hiking/comments/1';

        expect((await extractTestPage({ head: POST_DECLARATION, url })).community).toBe('r/hiking');
    });

    test('is the last breadcrumb above the post', async () => {
        const itemListElement = ['Home', 'Gear', 'Which boots?'].map((name) => ({ name }));
        const breadcrumbs = createJsonLd({ '@type': 'BreadcrumbList', itemListElement });

        const page = await extractTestPage({
            head: `<title>Which boots?</title>${POST_DECLARATION}${breadcrumbs}`,
        });

        expect(page.community).toBe('Gear');
    });
});

test('resolves the oEmbed URL against the base element', async () => {
    const head =
        '<base href="/api/"><link rel="alternate" type="application/json+oembed" href="oembed?id=1">';

    expect((await extractTestPage({ head })).oembedUrl).toBe('https://example.com/api/oembed?id=1');
});
