import fc from 'fast-check';
import Papa from 'papaparse';
import { getExportedItems, getExportRowIds } from '@/stores/db/export-queries';
import { insertTestItem } from '@/test/insert-test-item';
import { ITEM_COLORS } from '@/utils/item-colors';
import { exportContent, importContent, openTestLibrary, type TestLibrary } from './test-library';

const TEXT_PARTS = [...'aé東😀,;"\'<>&=+@[]\\', '</A>', '&amp;', 'a b', 'Unsorted', 'Archive'];
const line = fc.string({ unit: fc.constantFrom(...TEXT_PARTS), minLength: 1, maxLength: 4 });
const paragraphs = fc.array(line, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'));

const link = fc.record({
    title: line,
    note: fc.option(paragraphs),
    topic: fc.option(line.map((name) => ({ name, source: 'user' as const }))),
    tags: fc.array(
        line.map((label) => ({ label, source: 'user' as const })),
        { maxLength: 3 }
    ),
    color: fc.option(fc.constantFrom(...ITEM_COLORS)),
    isArchived: fc.boolean(),
    createdAt: fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2026, 0) }),
});

async function readExportedItems({ store }: TestLibrary) {
    const items = await getExportedItems(store, await getExportRowIds(store, 'linksAndTexts'));
    return new Set(items);
}

test.each(['html', 'csv'] as const)('a %s export imports again without loss', async (format) => {
    const [source, target] = [await openTestLibrary(), await openTestLibrary()];
    for (const item of fc.sample(link, { seed: 1, numRuns: 150 })) {
        await insertTestItem(source.store, item);
    }

    await importContent(target, await exportContent(source, format));

    expect(await readExportedItems(target)).toEqual(await readExportedItems(source));
});

test('a CSV export carries saved text with its source', async () => {
    const [source, target] = [await openTestLibrary(), await openTestLibrary()];
    const url = 'https://example.com/a';
    await insertTestItem(source.store, { kind: 'text', title: 'List', bodyText: '- a\n- b', url });

    await importContent(target, await exportContent(source, 'csv'));

    expect(await readExportedItems(target)).toEqual(await readExportedItems(source));
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=A1\n2'])(
    'the CSV cell %j cannot run as a formula',
    async (note) => {
        const library = await openTestLibrary();
        await insertTestItem(library.store, { note });

        const csv = (await exportContent(library, 'csv')).toString();

        expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({ note: `'${note}` });
    }
);

test('the HTML export has one escaped bookmark a line, in the folder of its topic', async () => {
    const library = await openTestLibrary();
    await insertTestItem(library.store, {
        url: 'https://example.com/?a=1&b=2',
        title: '<b>Bold</b>',
        createdAt: 1714557600000,
        topic: { name: 'R&D', source: 'user' },
    });

    expect((await exportContent(library, 'html')).toString()).toContain(`<DT><H3>R&amp;D</H3>
<DL><p>
<DT><A HREF="https://example.com/?a=1&amp;b=2" ADD_DATE="1714557600" DATA-SAVED-AT="2024-05-01T10:00:00.000Z">&lt;b&gt;Bold&lt;/b&gt;</A>
</DL><p>`);
});

test.each(['html', 'csv'] as const)('a %s export leaves out the trash', async (format) => {
    const library = await openTestLibrary();
    await insertTestItem(library.store, { title: 'Trashed', deletedAt: 1 });

    expect((await exportContent(library, format)).toString()).not.toContain('Trashed');
});
