import { parseDate } from '@/lib/import-export/parsing/dates';
import { parseContent } from './parse-content';

function createDatedCsv(dates: string[]): string {
    const rows = dates.map((date, index) => `https://example.com/${index},${date}`);
    return ['url,date', ...rows].join('\n');
}

test.each([
    '1714557600',
    '1714557600000',
    '1714557600000000',
    '1,714,557,600',
    '2024-05-01T12:00:00+0200',
    '2024-05-01 10:00:00.000000+00:00',
    '2024-05-01 10:00:00 UTC',
    'Wed, 01 May 2024 10:00:00 GMT',
])('reads %s as an instant', (text) => {
    expect(parseDate(text, 'dayFirst')).toBe(Date.parse('2024-05-01T10:00:00Z'));
});

test.each(['2024-05-01 15:30', '01.05.2024 15:30', 'May 1, 2024 3:30 PM', '1/5/24 15:30'])(
    'reads %s in the local time zone',
    (text) => {
        expect(parseDate(text, 'dayFirst')).toBe(new Date(2024, 4, 1, 15, 30).getTime());
    }
);

test.each(['soon', '45413', '1.71E+09', '2024-02-31'])('reads no date from %s', (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
});

test('imports a row whose date is unreadable and reports the value', async () => {
    expect(await parseContent(createDatedCsv(['soon']))).toMatchObject({
        records: [{ savedAt: null }],
        incompleteRows: [{ rowNumber: 2, reason: 'unreadableDate', value: 'soon' }],
    });
});

test('takes the date order from a date that has one reading', async () => {
    const { records } = await parseContent(createDatedCsv(['01/02/2024', '01/25/2024']));

    expect(records[0]?.savedAt).toBe(new Date(2024, 0, 2).getTime());
});

test('refuses to guess the order of an ambiguous date', async () => {
    await expect(parseContent(createDatedCsv(['01/02/2024']))).rejects.toMatchObject({
        code: 'ambiguousDate',
        details: { rowNumber: 2, value: '01/02/2024' },
    });
});

test('reads an ambiguous date in the chosen order', async () => {
    const { records } = await parseContent(createDatedCsv(['01/02/2024']), 'dayFirst');

    expect(records[0]?.savedAt).toBe(new Date(2024, 1, 1).getTime());
});
