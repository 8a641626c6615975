import { decodePage } from '@/lib/page-extraction/decode-page';

const ENCODED_TEXTS = [
    { charset: 'GBK', hex: 'b1b1bea9', text: '北京' },
    { charset: 'Shift_JIS', hex: '938c8b9e', text: '東京' },
    { charset: 'windows-1251', hex: 'ece8f0', text: 'мир' },
];

test.each(ENCODED_TEXTS)(
    'decodes $charset declared in the header',
    async ({ charset, hex, text }) => {
        expect(await decodePage(Buffer.from(hex, 'hex'), `text/html; charset="${charset}"`)).toBe(
            text
        );
    }
);

test.each(ENCODED_TEXTS)(
    'decodes $charset declared in a meta tag',
    async ({ charset, hex, text }) => {
        const bytes = Buffer.concat([
            Buffer.from(`<meta charset=${charset}>`),
            Buffer.from(hex, 'hex'),
        ]);

        expect(await decodePage(bytes, 'text/html')).toContain(text);
    }
);

test('finds a meta tag after a long comment', async () => {
    const head = `<!--${' '.repeat(3000)}--><meta charset="windows-1251">`;

    expect(await decodePage(Buffer.from(`${head}\xec\xe8\xf0`, 'latin1'), null)).toContain('мир');
});

test('prefers the header to a meta tag', async () => {
    const bytes = Buffer.from('<meta charset="gbk">北京');

    expect(await decodePage(bytes, 'text/html;charset=utf-8')).toContain('北京');
});

test.each([null, 'text/html; charset=unknown'])(
    'decodes UTF-8 for the type %s',
    async (contentType) => {
        expect(await decodePage(Buffer.from('Crème brûlée'), contentType)).toBe('Crème brûlée');
    }
);

test('keeps every character of a page that is decoded in several chunks', async () => {
    const text = '北京'.repeat(20_000);

    expect(await decodePage(Buffer.from(text), null)).toBe(text);
});

test('returns no text for an encoding that the standard has retired', async () => {
    expect(await decodePage(Buffer.from('Seoul'), 'text/html; charset=iso-2022-kr')).toBe('');
});
