import { strToU8, zipSync } from 'fflate';
import { LIMITS } from '@/utils/limits';
import { parseContent } from './parse-content';

const HEADER = 'title,url,time_added,tags,status';
const ROW = '"Crème\nbrûlée",https://example.com/a,1714557600,baking,archive';
const CLEAN_CSV = `${HEADER}\n${ROW}\n`;

test.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['another header case', `Title, URL ,Time Added,TAGS,Status\n${ROW}`],
    ['empty rows', `\n${HEADER}\n,,,,\n\n${ROW}\n\n`],
    ['a title above the header', `Links,,,,\nExported in May\n\n${CLEAN_CSV}`],
    ['a repeated header', `${HEADER}\n${CLEAN_CSV}`],
])('reads a CSV with %s like a clean one', async (_, content) => {
    expect(await parseContent(content)).toEqual(await parseContent(CLEAN_CSV));
});

test('finds the URL column under a header in another language', async () => {
    const { records } = await parseContent('Nr;Adresse\n1;https://example.com/a');

    expect(records).toMatchObject([{ url: 'https://example.com/a' }]);
});

test('keeps rows and characters whole across read chunks', async () => {
    const titles = Array.from({ length: 4000 }, (_, index) => `東京 "${index}", ラーメン`);
    const rows = titles.map(
        (title, index) => `"${title.replaceAll('"', '""')}",https://example.com/${index},"a\r\nb"`
    );

    const { records } = await parseContent(['title,url,note', ...rows].join('\r\n'));

    expect(records).toMatchObject(titles.map((title) => ({ title, note: 'a\nb' })));
});

test('skips only the row whose quote is not closed', async () => {
    const content = 'title,url\n"Open,https://example.com/1\n"B, b",https://example.com/2';

    expect(await parseContent(content)).toMatchObject({
        records: [{ title: 'B, b' }],
        skippedRows: [{ rowNumber: 2, reason: 'unreadable' }],
    });
});

test('skips only the JSON entry that has the wrong shape', async () => {
    const content = JSON.stringify([{ href: { a: 1 } }, { href: 'https://example.com/a' }]);

    expect(await parseContent(content)).toMatchObject({
        records: [{ url: 'https://example.com/a' }],
        skippedRows: [{ rowNumber: 1, reason: 'unreadable' }],
    });
});

test.each([
    ['notWebLink', 'title,url\nRecent,place:sort=8'],
    ['noContent', 'title,url\nphoto.png,'],
    ['feedEntry', 'URL,Document tags,Location\nhttps://example.com/a,,feed'],
    ['textTooLong', `url,note\nhttps://example.com/a,${'a'.repeat(LIMITS.textByteCount + 1)}`],
])('reports a row as %s', async (reason, content) => {
    expect((await parseContent(content)).skippedRows).toMatchObject([{ rowNumber: 2, reason }]);
});

test('merges the tags of a repeated link into its first row', async () => {
    const content = 'url,tags\nhttps://example.com/a,one\nhttp://www.example.com/a/,two';

    expect(await parseContent(content)).toMatchObject({
        records: [{ tags: ['one', 'two'] }],
        skippedRows: [{ rowNumber: 3, reason: 'repeated' }],
    });
});

test.each([
    ['emptyFile', ' \n'],
    ['emptyFile', HEADER],
    ['invalidEncoding', Buffer.from(CLEAN_CSV, 'latin1')],
    ['invalidJson', '[{"href": "https://example.com/a"'],
    ['unknownFormat', '{"items": []}'],
    ['unknownFormat', '<!DOCTYPE html><a href="https://example.com/a">Home</a>'],
    ['missingUrlColumn', 'name,price\nTea,3'],
    ['spreadsheetFile', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
    ['damagedArchive', zipSync({ 'part_0.csv': strToU8(CLEAN_CSV) }).subarray(0, 80)],
])('refuses a file with %s', async (code, content) => {
    await expect(parseContent(content)).rejects.toMatchObject({ code });
});

test('refuses an archive that exceeds the limit after unzipping', async () => {
    const archive = Buffer.from(zipSync({ 'part_0.csv': strToU8(CLEAN_CSV) }));
    const byteCountOffset = archive.indexOf('PK\x01\x02') + 24;
    archive.writeUInt32LE(LIMITS.importByteCount + 1, byteCountOffset);

    await expect(parseContent(archive)).rejects.toMatchObject({ code: 'fileTooLarge' });
});
