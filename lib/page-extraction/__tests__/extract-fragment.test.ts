import { extractFragment } from '@/lib/page-extraction/extract-fragment';
import type { ContentBlock } from '@/utils/content-blocks';
import { PAGE_URL } from './create-page';

async function getBlocks(html: string): Promise<ContentBlock[]> {
    return (await extractFragment(html, PAGE_URL)).blocks;
}

async function getText(html: string): Promise<string> {
    return (await extractFragment(html, PAGE_URL)).text;
}

describe('text', () => {
    test('types headings, paragraphs and quotes', async () => {
        expect(await getBlocks('<h2>A</h2><p>B</p><blockquote><p>C</p></blockquote>')).toEqual([
            { type: 'heading', level: 2, spans: [{ text: 'A' }] },
            { type: 'paragraph', spans: [{ text: 'B' }] },
            { type: 'quote', spans: [{ text: 'C' }] },
        ]);
    });

    test('keeps nested emphasis as spans', async () => {
        const spans = [
            { text: 'a', isBold: true },
            { text: 'b', isBold: true, isItalic: true },
            { text: 'c', isCode: true },
        ];

        expect(await getBlocks('<b>a<i>b</i></b><code>c</code>')).toMatchObject([{ spans }]);
    });

    test('collapses whitespace across inline elements', async () => {
        expect(await getText('<p>\n one <b> two\n</b>  thr<i>ee</i> </p>')).toBe('one two three');
    });

    test('starts a line at one break and a paragraph at two', async () => {
        expect(await getBlocks('a<br>b<br> <br>c')).toMatchObject([
            { spans: [{ text: 'a\nb' }] },
            { spans: [{ text: 'c' }] },
        ]);
    });

    test('decodes character references that cross parser chunks', async () => {
        expect(await getText('&eacute;ab'.repeat(2000))).toBe('éab'.repeat(2000));
    });

    test('keeps what a whole page would lose as boilerplate', async () => {
        expect(await getText('<aside>Note</aside><p class="share">Share</p>')).toBe(
            'Note\n\nShare'
        );
    });

    test('omits scripts and styles', async () => {
        expect(await getText('<style>p {}</style>Text<script>run()</script>')).toBe('Text');
    });

    test('continues after a self-closed script', async () => {
        expect(await getText('<script src="a.js"/><p>Text</p>')).toBe('Text');
    });

    test('omits the permalink sign of a heading', async () => {
        expect(await getText('<h2>Setup<a href="#setup">¶</a></h2>')).toBe('Setup');
    });

    test('writes a table row as one paragraph', async () => {
        const html = '<table><tr><th>Peak<th>Height<tr><td><p>Tor</p><td><p>517 m</p></table>';

        expect(await getText(html)).toBe('Peak | Height\n\nTor | 517 m');
    });
});

describe('lists', () => {
    test('numbers an ordered list from its start and nests inner lists', async () => {
        const blocks = await getBlocks('<ol start="3"><li>a<ul><li>b</ul><li>c</ol>');

        expect(blocks).toEqual([
            { type: 'listItem', depth: 0, ordinal: 3, spans: [{ text: 'a' }] },
            { type: 'listItem', depth: 1, spans: [{ text: 'b' }] },
            { type: 'listItem', depth: 0, ordinal: 4, spans: [{ text: 'c' }] },
        ]);
    });

    test('gives only the first paragraph of an item a marker', async () => {
        const blocks = await getBlocks('<ul><li><p>a</p><p>b</p></li></ul>');

        expect(blocks.map((block) => block.type)).toEqual(['listItem', 'paragraph']);
    });
});

describe('code', () => {
    test('keeps indentation and empty lines', async () => {
        const html =
            '<pre>\r\n<code>if (a &lt; b) {\r\n\r\n    <span>run</span>();\r\n}</code></pre>';

        expect(await getBlocks(html)).toEqual([
            { type: 'code', text: 'if (a < b) {\n\n    run();\n}' },
        ]);
    });

    test('puts each line element of a highlighter on its own line', async () => {
        expect(await getText('<pre><div>a</div><div>  b</div></pre>')).toBe('a\n  b');
    });
});

describe('links', () => {
    test.each([
        ['/map?a=1&amp;b=2', 'https://example.com/map?a=1&b=2'],
        ['valley', 'https://example.com/walks/valley'],
        ['//other.example/a', 'https://other.example/a'],
    ])('resolves %s', async (reference, href) => {
        expect(await getBlocks(`<a href="${reference}">a</a>`)).toMatchObject([
            { spans: [{ href }] },
        ]);
    });

    test.each(['javascript:run()', 'file:///etc/hosts', 'app://open', '#top'])(
        'keeps only the text of a link to %s',
        async (reference) => {
            expect(await getBlocks(`<a href="${reference}">a</a>`)).toEqual([
                { type: 'paragraph', spans: [{ text: 'a' }] },
            ]);
        }
    );
});

describe('images', () => {
    test.each([
        '<img src="/tor.jpg" alt="Tor">',
        '<img src="/placeholder.png" data-src="/tor.jpg" alt="Tor">',
        '<img src="data:image/gif;base64,R0" srcset="/small.jpg 1x, /tor.jpg 2x" alt="Tor">',
        '<picture><source srcset="/tor.jpg 800w"><img alt="Tor"></picture>',
        '<img data-src="/tor.jpg" alt="Tor"><noscript><img src="/tor.jpg"></noscript>',
    ])('finds one image in %s', async (html) => {
        expect(await getBlocks(html)).toEqual([
            { type: 'image', url: 'https://example.com/tor.jpg', alt: 'Tor' },
        ]);
    });

    test.each([
        '<img src="/count.gif" width="1" height="1">',
        '<img src="/wink.png" class="emoji">',
        '<img src="/site_logo.png">',
        '<img src="file:///tor.jpg">',
    ])('omits %s', async (html) => {
        expect(await getBlocks(html)).toEqual([]);
    });
});
