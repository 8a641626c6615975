import fc from 'fast-check';
import { z } from 'zod';
import { extractPage } from '@/lib/page-extraction/extract-page';
import { contentBlockSchema } from '@/utils/content-blocks';
import { createProse, PAGE_URL } from './create-page';

const tagName = fc.constantFrom(
    ...'a base br div form h1 img li link main meta noscript ol p pre script svg table td title'.split(
        ' '
    )
);
const attributeName = fc.constantFrom('class', 'content', 'href', 'id', 'property', 'src', 'start');
const attributeValue = fc.oneof(
    fc.string(),
    fc.constantFrom('og:image', 'comments', 'post', '/a', '//', 'javascript:a', 'http://[')
);
const markup = fc.oneof(
    fc
        .tuple(tagName, attributeName, attributeValue)
        .map(([tag, name, value]) => `<${tag} ${name}="${value}">`),
    tagName.map((tag) => `</${tag}>`),
    fc.json({ maxDepth: 2 }).map((json) => `<script type="application/ld+json">${json}</script>`),
    fc.string({ unit: 'binary' }),
    fc.constant(createProse('Text'))
);

test('returns valid blocks and only http URLs for arbitrary markup', async () => {
    const html = fc.array(markup, { maxLength: 40, size: 'max' }).map((parts) => parts.join(''));
    const url = fc.constantFrom(PAGE_URL, 'https://example.com/forum/1', 'not a URL');

    const property = fc.asyncProperty(html, url, async (pageHtml, pageUrl) => {
        const { blocks, coverUrls } = await extractPage(pageHtml, pageUrl);

        const blockUrls = z
            .array(contentBlockSchema)
            .parse(blocks)
            .flatMap((block) => {
                if (block.type === 'image') return block.url;
                return block.type === 'code' ? [] : block.spans.flatMap((span) => span.href ?? []);
            });
        expect([...coverUrls, ...blockUrls].filter((value) => !/^https?:\/\//.test(value))).toEqual(
            []
        );
    });
    await fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each([
    ['closed', '</div>'.repeat(20_000)],
    ['unclosed', ''],
])('reads the text inside 20,000 nested %s elements', async (_name, endTags) => {
    const html = '<div>'.repeat(20_000) + createProse('Deep') + endTags;

    expect((await extractPage(html, PAGE_URL)).text).toBe(createProse('Deep'));
});

test('lets timers run while it extracts a large page', async () => {
    let hasTimerRun = false;
    setTimeout(() => {
        hasTimerRun = true;
    }, 0);

    await extractPage(`<p>${createProse('Long')}</p>`.repeat(20_000), PAGE_URL);

    expect(hasTimerRun).toBe(true);
});
