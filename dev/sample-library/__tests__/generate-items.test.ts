import meanBy from 'lodash/meanBy';
import { generateItems } from '@/dev/sample-library/generate-items';
import { createRandom } from '@/dev/sample-library/random';
import { createVocabulary } from '@/dev/sample-library/vocabulary';
import { writeGeneratedLibrary } from '@/dev/sample-library/write-generated-library';
import { openTestStore } from '@/test/create-test-services';
import { ITEM_KINDS } from '@/utils/item-kinds';

const OPTIONS = { itemCount: 600, meanWordCount: 100, endTime: Date.UTC(2026, 0, 1) };

test('generates equal items from an equal seed', () => {
    expect([...generateItems(OPTIONS)]).toEqual([...generateItems(OPTIONS)]);
});

test('generates other items from another seed', () => {
    const [firstItem] = generateItems({ ...OPTIONS, seed: 1 });
    const [secondItem] = generateItems({ ...OPTIONS, seed: 2 });

    expect(firstItem).not.toEqual(secondItem);
});

test('generates every kind', () => {
    const kinds = [...generateItems(OPTIONS)].map((item) => item.kind);

    expect(new Set(kinds)).toEqual(new Set(ITEM_KINDS));
});

test('gives pages about meanWordCount words', () => {
    const pages = [...generateItems(OPTIONS)].filter((item) => item.kind === 'web');

    const meanWordCount = meanBy(pages, (page) => page.bodyText?.split(/\s+/).length);

    expect(meanWordCount).toBeGreaterThan(80);
    expect(meanWordCount).toBeLessThan(120);
});

test('draws the first word about ten times as often as the tenth', () => {
    const { words, drawWord } = createVocabulary();
    const random = createRandom(1);
    const drawnWords = Array.from({ length: 100_000 }, () => drawWord(random));
    const countWord = (rank: number) =>
        drawnWords.filter((word) => word === words[rank - 1]).length;

    expect(countWord(1) / countWord(10) / 10).toBeCloseTo(1, 0);
});

test('writes itemCount searchable items and queues no job', async () => {
    const store = await openTestStore();

    await writeGeneratedLibrary(store, OPTIONS);

    const counts = await store.getRows(
        `SELECT (SELECT count(*) FROM items) AS itemCount,
            (SELECT count(*) FROM item_search) AS searchRowCount,
            (SELECT count(*) FROM jobs) AS jobCount`
    );
    expect(counts).toEqual([{ itemCount: 600, searchRowCount: 600, jobCount: 0 }]);
});
