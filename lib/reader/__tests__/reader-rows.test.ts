import { getBlockText } from '@/lib/page-extraction/block-text';
import { createReaderRows, MAX_ROW_LENGTH, readReaderRows } from '@/lib/reader/reader-rows';
import {
    findRowLocation,
    getReadingPosition,
    getReadingProgress,
} from '@/lib/reader/reading-position';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import type { ContentBlock } from '@/utils/content-blocks';

const createParagraph = (text: string): ContentBlock => ({ type: 'paragraph', spans: [{ text }] });

describe('rows', () => {
    test('keep the order of a page with thousands of blocks', async () => {
        const store = await openTestStore();
        const blocks = Array.from({ length: 2345 }, (_, index) => createParagraph(`"${index}"`));
        const itemId = await insertTestItem(store, { bodyText: 'Text', blocks });

        const rows = await readReaderRows(store, itemId, 'Title');

        expect(rows.map((row) => row.block)).toEqual(blocks);
    });

    test('come from the plain text of an item without blocks', async () => {
        const store = await openTestStore();
        const itemId = await insertTestItem(store, {
            bodyText: 'First line,\nwrapped.\n\nSecond.',
        });

        const rows = await readReaderRows(store, itemId, 'Title');

        expect(rows.map((row) => getBlockText(row.block))).toEqual([
            'First line, wrapped.',
            'Second.',
        ]);
    });

    test('leave out a first heading that repeats the title', async () => {
        const store = await openTestStore();
        const heading: ContentBlock = { type: 'heading', level: 1, spans: [{ text: 'Title' }] };
        const blocks = [heading, createParagraph('Text')];
        const itemId = await insertTestItem(store, { bodyText: 'Text', blocks });

        const rows = await readReaderRows(store, itemId, 'Title');

        expect(rows.map((row) => getBlockText(row.block))).toEqual(['Text']);
    });

    test('split a very long block without losing text', async () => {
        const text = 'A long sentence. '.repeat(2000);

        const rows = await createReaderRows([createParagraph(text)]);

        const rowTexts = rows.map((row) => getBlockText(row.block));
        expect(rowTexts.join('')).toBe(text);
        expect(Math.max(...rowTexts.map(({ length }) => length))).toBeLessThanOrEqual(
            MAX_ROW_LENGTH
        );
    });
});

describe('a reading position', () => {
    const createRows = () =>
        createReaderRows([100, 700, 200].map((length) => createParagraph('a'.repeat(length))));

    test('counts the characters above it', async () => {
        expect(getReadingPosition(await createRows(), { index: 1, fraction: 0.5 })).toBe(0.45);
    });

    test.each([
        [0, { index: 0, fraction: 0 }],
        [0.45, { index: 1, fraction: 0.5 }],
        [1, { index: 2, fraction: 1 }],
    ])('of %d leads back to its row', async (position, expectedLocation) => {
        expect(findRowLocation(await createRows(), position)).toEqual(expectedLocation);
    });

    test('is full progress once the last line is visible', () => {
        expect(getReadingProgress(0.75, 1)).toBe(1);
    });
});
