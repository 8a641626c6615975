import { getBlockText } from '@/lib/page-extraction/block-text';
import { ARTICLE_BODY, createPost, createProse, extractTestPage } from './create-page';

const FORUM_URL = 'https://example.com/forum/1234';
const NOISE = createProse('Noise');

describe('an article', () => {
    test.each([
        `<nav>${NOISE}</nav>`,
        `<div role="dialog">${NOISE}</div>`,
        `<div style="display: none">${NOISE}</div>`,
        `<div class="box\nrelatedStories">${NOISE}</div>`,
        `<div id="comments">${NOISE}</div>`,
        '<div class="byline">Noise Writer</div>',
        '<ul><li><a href="/a">Noise, a walk</a><li><a href="/b">Noise, another</a></ul>',
    ])('omits %s', async (markup) => {
        const { text } = await extractTestPage({
            body: `<article>${ARTICLE_BODY}${markup}</article>`,
        });

        expect(text).toBe(['First', 'Second', 'Third', 'Fourth'].map(createProse).join('\n\n'));
    });

    test.each([
        `<div class="accordion-panel" hidden>${createProse('Kept')}</div>`,
        `<div class="hidden md:block">${createProse('Kept')}</div>`,
        `<div class="tag-social">${createProse('Kept')}</div>`,
        '<h2 id="sharing-files">Kept</h2>',
        `<p>${createProse('Last')} It reopens on <span class="date">Kept</span>.</p>`,
        '<pre><span class="comment">// Kept</span></pre>',
    ])('keeps %s', async (markup) => {
        const { text } = await extractTestPage({
            body: `<article>${ARTICLE_BODY}${markup}</article>`,
        });

        expect(text).toContain('Kept');
    });

    test('survives a wrapper with a misleading name', async () => {
        const { text } = await extractTestPage({
            body: `<div class="sidebar">${ARTICLE_BODY}</div>`,
        });

        expect(text).toContain(createProse('Fourth'));
    });

    test('is found in a layout table', async () => {
        const menu = '<a href="/a">Noise</a><br>'.repeat(20);
        const body = `<table><tr><td>${menu}<td><font>${ARTICLE_BODY}</font></table>`;

        const { blocks } = await extractTestPage({ body });

        expect(blocks.map(getBlockText)).toEqual(
            ['First', 'Second', 'Third', 'Fourth'].map(createProse)
        );
    });

    test('does not repeat the title', async () => {
        const body = `<article><h1>Ridge walks</h1>${ARTICLE_BODY}</article>`;

        const { blocks } = await extractTestPage({ head: '<title>Ridge walks</title>', body });

        expect(blocks.map(getBlockText)).not.toContain('Ridge walks');
    });

    test('has a caption in its blocks and not in its text', async () => {
        const figure = '<figure><img src="/tor.jpg"><figcaption>The tor</figcaption></figure>';

        const page = await extractTestPage({ body: `<article>${figure}${ARTICLE_BODY}</article>` });

        expect(page.blocks.map(getBlockText)).toContain('The tor');
        expect(page.text).not.toContain('The tor');
    });

    test('is not extendable', async () => {
        expect((await extractTestPage({})).isExtendable).toBe(false);
    });
});

describe('a thread', () => {
    const posts =
        createPost('ana', createProse('Question')) + createPost('ben', createProse('Answer'));

    test('has each post below its author, without the profile', async () => {
        const body = posts + createPost('cy', 'Thanks!');

        const { blocks } = await extractTestPage({ body, url: FORUM_URL });

        expect(blocks.map(getBlockText)).toEqual([
            ...['ana', createProse('Question')],
            ...['ben', createProse('Answer')],
            ...['cy', 'Thanks!'],
        ]);
    });

    test('starts with an opening post that has its own template', async () => {
        const body = `<h1>Which way?</h1><div class="question">${createProse('Opening')}</div>${posts}`;

        const { text } = await extractTestPage({ body, url: FORUM_URL });

        expect(text).toBe(['Opening', 'Question', 'Answer'].map(createProse).join('\n\n'));
    });

    test('has a quoted post once in its text', async () => {
        const body =
            posts + createPost('cy', `<blockquote>${createProse('Answer')}</blockquote>Yes.`);

        const { text } = await extractTestPage({ body, url: FORUM_URL });

        expect(text.match(/Answer/g)).toHaveLength(1);
    });

    test('is recognized on any URL when the page has only comments', async () => {
        const { text } = await extractTestPage({ body: `<div class="comments">${posts}</div>` });

        expect(text).toBe(['Question', 'Answer'].map(createProse).join('\n\n'));
    });

    test('is not assumed from a word in the slug of an article', async () => {
        const body = `<article>${ARTICLE_BODY}</article><div class="comments">${posts}</div>`;

        const { text } = await extractTestPage({
            body,
            url: 'https://example.com/forum-opens-2026',
        });

        expect(text).not.toContain('Question');
    });

    test('is extendable', async () => {
        expect((await extractTestPage({ body: posts, url: FORUM_URL })).isExtendable).toBe(true);
    });
});

describe('a listing', () => {
    const cards = Array.from(
        { length: 12 },
        (
            _,
            index
        ) => `<div class="card"><h2><a href="/boots/${index}">Walking boot ${index}</a></h2>
            <span class="price">$${index}9</span><span class="stock">In stock</span></div>`
    );
    const body = `<main>${cards.join('')}</main><div>${NOISE}</div>`;

    test('has every card and nothing outside the main landmark', async () => {
        const { text } = await extractTestPage({ body });

        expect(text.match(/Walking boot/g)).toHaveLength(12);
        expect(text).not.toContain('Noise');
    });

    test('separates the adjacent labels of a card', async () => {
        expect((await extractTestPage({ body })).text).toContain('$19 In stock');
    });

    test('is extendable', async () => {
        expect((await extractTestPage({ body })).isExtendable).toBe(true);
    });
});
