import fc from 'fast-check';
import { interpretText } from '@/lib/capture/interpret-text';
import { LIMITS } from '@/utils/limits';

const URL = 'https://example.com/a';
const QUOTE_URL = 'https://example.com/a#:~:text=blue%20things';

describe('a link', () => {
    test.each([
        `Ridge walks ${URL}`,
        `${URL} Ridge walks`,
        `Ridge walks\n${URL}`,
        `${URL}\r\n\r\nRidge walks`,
        `Ridge walks - ${URL}`,
        `Ridge walks: ${URL}.`,
        `Ridge walks (${URL})`,
        `Ridge walks <${URL}>`,
        `[Ridge walks](${URL})`,
        `Ridge walks ${URL} via @walker`,
        'Ridge walks example.com/a',
    ])('takes its caption from %j', (text) => {
        expect(interpretText({ text })).toEqual({ type: 'link', url: URL, caption: 'Ridge walks' });
    });

    test.each([
        'https://example.com/wiki/Bow_(ship)',
        'https://example.com/wiki/Yahoo!',
        'https://example.com/wiki/Washington,_D.C.',
        'https://example.com/wiki/東京',
        'HTTP://www.Example.com/A/?utm_source=x#top',
        'https://web.archive.org/web/2020/https://example.com/a',
        'https://youtu.be/abc_def-',
        QUOTE_URL,
    ])('keeps the URL %s as shared', (url) => {
        expect(interpretText({ text: ` ${url}\n` })).toEqual({ type: 'link', url, caption: '' });
    });

    test('keeps a closing bracket that belongs to a URL inside brackets', () => {
        const url = 'https://example.com/wiki/Bow_(ship)';

        expect(interpretText({ text: `(see ${url}).` })).toMatchObject({ url, caption: 'see' });
    });

    test.each([
        `(see ${URL}).`,
        `${URL}.`,
        `${URL}。`,
        `見て${URL}。`,
        `${URL}，很好`,
        `「${URL}」`,
        `“${URL}”`,
        `${URL}😀`,
        `${URL}\u200b`,
    ])('leaves the punctuation in %j out of the URL', (text) => {
        expect(interpretText({ text })).toMatchObject({ type: 'link', url: URL });
    });

    test.each(['example.com/a', 'example.com', 'www.example.com', 'example.com:8080/a'])(
        'adds https:// to %s',
        (text) => {
            expect(interpretText({ text })).toMatchObject({ type: 'link', url: `https://${text}` });
        }
    );

    test('is the target of a redirect wrapper', () => {
        const text = `https://www.google.com/url?q=${encodeURIComponent(URL)}&sa=D`;

        expect(interpretText({ text })).toMatchObject({ type: 'link', url: URL });
    });

    test.each(['U.S. and U.K. sign a deal', 'He left. Then he came back.', 'Amazon.com: Boots'])(
        'may have the title %j',
        (caption) => {
            expect(interpretText({ text: `${caption} ${URL}` })).toMatchObject({ caption });
        }
    );

    test('may stand on its own line between two lines', () => {
        const text = `Ridge walks\n${URL}\nSent from my phone`;

        expect(interpretText({ text })).toMatchObject({ type: 'link', url: URL });
    });

    test('keeps a long text as its caption when the source app names the URL', () => {
        const text = 'One sentence. '.repeat(30).trim();

        expect(interpretText({ url: URL, text })).toEqual({
            type: 'link',
            url: URL,
            caption: text,
        });
    });

    test('has no caption when the text repeats the named URL', () => {
        expect(interpretText({ url: URL, text: URL })).toMatchObject({ caption: '' });
    });
});

describe('text', () => {
    test.each([
        'TODO: buy milk',
        'v1.2',
        'javascript:alert(1)',
        'file:///notes.txt',
        'ftp://example.com/a',
        'someone@example.com',
        'notes.md',
        'I like ASP.NET',
        `I read ${URL} yesterday and liked it.`,
        `The ridge is steep. Bring water. The map is at ${URL}`,
        `${'word '.repeat(60)}${URL}`,
        `milk\neggs\nbread\n${URL}`,
        `${URL} https://example.com/b`,
        `${URL},https://example.com/b`,
    ])('stays whole for %j', (text) => {
        expect(interpretText({ text })).toEqual({ type: 'text', bodyText: text, sourceUrl: null });
    });

    test.each([
        { text: `"Blue things"\n ${QUOTE_URL}` },
        { text: `“Blue things” ${QUOTE_URL}` },
        { text: 'Blue things', url: QUOTE_URL },
    ])('has the URL of a quotation as its source in %j', (facts) => {
        expect(interpretText(facts)).toEqual({
            type: 'text',
            bodyText: 'Blue things',
            sourceUrl: QUOTE_URL,
        });
    });

    test('is what a named URL of another scheme becomes', () => {
        expect(interpretText({ url: 'tel:123' })).toMatchObject({ bodyText: 'tel:123' });
    });

    test.each(['a.', 'a-', '(', ' ', `${URL} `, '#', '"'])('stays whole for 1 MB of %j', (unit) => {
        const text = `x ${unit.repeat(LIMITS.textByteCount / unit.length - 4)}x`;

        expect(interpretText({ text })).toMatchObject({ type: 'text', bodyText: text });
    });
});

test('whitespace is nothing', () => {
    expect(interpretText({ text: ' \n\t\u00a0' })).toBeNull();
});

test('a link is always http or https', () => {
    const fragment = fc.constantFrom('http://', 'javascript:', 'a.com', '/', ' ', '(', ')', '。');
    fc.assert(
        fc.property(fc.string({ unit: fragment }), (text) => {
            const result = interpretText({ text });
            return result?.type !== 'link' || /^https?:\/\//.test(result.url);
        }),
        { seed: 1 }
    );
});
