/** Shared text, page markup and queries have property tests beside their code. */
import fc from 'fast-check';
import { COVER_TAG, createHtml, PAGE_URL } from '@/lib/page-loading/__tests__/page-fixtures';
import { readResponse } from '@/lib/page-loading/read-response';
import { highlightWords } from '@/lib/search/highlight';
import { parseSearchQuery } from '@/lib/search/search-query';
import { parseClassification, parsePoints } from '@/platform/local-model/replies';
import { cleanLink } from '@/utils/clean-link';
import { getLinkKey } from '@/utils/link-key';
import { getLinkKind } from '@/utils/link-kind';
import { ModelError } from '@/utils/model-error';
import { parseWebUrl } from '@/utils/web-url';
import { getFuzzParameters, mutateBytes, mutateJson, unusualText } from './mutations';

const decodeBytes = (bytes: Uint8Array) => Buffer.from(bytes).toString();

function readPage(bytes: Uint8Array, contentType: string | null) {
    return readResponse({
        status: 200,
        finalUrl: PAGE_URL,
        contentType,
        bytes,
        isTruncated: false,
    });
}

test('a damaged page of any declared type is read or refused', async () => {
    const pages = mutateBytes(createHtml({ head: `<meta charset="shift_jis">${COVER_TAG}` }));
    const contentTypes = fc.oneof(
        fc.constantFrom(null, 'text/html', 'text/plain', 'application/pdf', 'image/png'),
        fc
            .constantFrom('utf-16', 'iso-2022-kr', 'x-user-defined')
            .map((name) => `text/html; charset=${name}`),
        unusualText.map((name) => `text/plain; charset=${name}`)
    );

    await fc.assert(
        fc.asyncProperty(pages, contentTypes, async (bytes, contentType) => {
            expect(['read', 'refused']).toContain((await readPage(bytes, contentType)).status);
        }),
        getFuzzParameters(200)
    );
});

test('a page with damaged structured data is read', async () => {
    const entities = mutateJson({
        '@graph': [
            { '@type': 'Article', headline: 'Ridge', image: [{ url: '/a.jpg', width: 900 }] },
            { '@type': 'SoftwareApplication', name: 'Maps', author: { name: 'Ridges' } },
            { '@type': 'DiscussionForumPosting', text: 'Hut', publisher: { name: 'Ridges' } },
        ],
    });

    await fc.assert(
        fc.asyncProperty(entities, async (entity) => {
            const head = `<script type="application/ld+json">${JSON.stringify(entity)}</script>`;
            const result = await readPage(Buffer.from(createHtml({ head })), 'text/html');
            expect(result.status).toBe('read');
        }),
        getFuzzParameters(150)
    );
});

test('a damaged URL is refused, or has a key and a kind', () => {
    const urls = fc.oneof(
        mutateBytes('https://www.google.com/url?q=https%3A%2F%2Fa.example%2Fb%3Futm_source%3Dx'),
        mutateBytes('https://user@www.youtube.com:443/watch?v=abc%20d&t=1#top'),
        mutateBytes('https://apps.apple.com/de/app/münchen/id123')
    );

    fc.assert(
        fc.property(urls.map(decodeBytes), (text) => {
            const url = cleanLink(text);
            if (url === null) return;
            expect(parseWebUrl(url)).not.toBeNull();
            expect([getLinkKey(url), getLinkKind(url)]).toEqual([
                expect.any(String),
                expect.any(String),
            ]);
        }),
        getFuzzParameters(1000)
    );
});

test('highlighting any query in any text keeps the text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'aé İß東🐸"-', '\u0301', 'ﬁ', '\ud800') });

    fc.assert(
        fc.property(texts, texts, (query, text) => {
            const segments = highlightWords(text, parseSearchQuery(query, 'en')?.words ?? []);
            expect(segments.map((segment) => segment.text).join('')).toBe(text.normalize('NFC'));
        }),
        getFuzzParameters(500)
    );
});

test.each([
    ['classification', parseClassification, { topic: 'Hiking', tags: ['Alps', 'Huts'] }],
    ['summary', parsePoints, { points: ['- Start early', 'Book the hut'] }],
])('a damaged %s reply gives labels with text, or a ModelError', (_, parseReply, reply) => {
    const replies = fc.oneof(
        mutateJson(reply).map((value) => JSON.stringify(value)),
        mutateBytes(`Here it is: ${JSON.stringify(reply)}`).map(decodeBytes)
    );

    fc.assert(
        fc.property(replies, (text) => {
            let result: object;
            try {
                result = parseReply(text);
            } catch (error) {
                return error instanceof ModelError;
            }
            return Object.values(result)
                .flat()
                .every((label) => /[\p{L}\p{N}]/u.test(label));
        }),
        getFuzzParameters(300)
    );
});
