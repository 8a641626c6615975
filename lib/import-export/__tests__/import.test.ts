import { startJobRunner } from '@/lib/jobs/job-runner';
import { createPageJobHandler } from '@/lib/page-loading/page-job';
import { setItemNote, setItemsArchived, setItemsTopic } from '@/stores/db/item-edits';
import { getItem, getItemText } from '@/stores/db/item-queries';
import { findNextJob, JOB_PRIORITIES } from '@/stores/db/jobs';
import { writeTag } from '@/stores/db/tags';
import { insertTestItem } from '@/test/insert-test-item';
import { importContent, openTestLibrary, planContent, readAllItems } from './test-library';

const url = 'https://example.com/a';
const CSV = `url,title,tags,topic,note,date,archived
${url},Custard,baking,Food,Try it,2024-05-01T10:00:00Z,true`;

test("stores a row with its topic and tags as the user's", async () => {
    const library = await openTestLibrary();

    await importContent(library, CSV);

    expect(await readAllItems(library)).toMatchObject([
        {
            url,
            title: 'Custard',
            note: 'Try it',
            isArchived: true,
            createdAt: Date.parse('2024-05-01T10:00:00Z'),
            topic: { name: 'Food', source: 'user' },
            tags: [{ label: 'baking', source: 'user' }],
        },
    ]);
});

test('queues the page of an imported link behind new saves', async () => {
    const library = await openTestLibrary();

    await importContent(library, url);

    const job = await findNextJob(library.store, {
        type: 'page',
        minimumPriority: JOB_PRIORITIES.bulk,
        time: library.services.clock.getTime(),
        busyResources: [],
    });
    expect(job).toMatchObject({ priority: JOB_PRIORITIES.bulk });
});

test('previews the saved links without writing anything', async () => {
    const library = await openTestLibrary();
    await insertTestItem(library.store, { url });

    const { preview } = await planContent(library, `${url}?utm_source=x\n${url}2\nnot a link`);

    expect(preview).toMatchObject({ itemCount: 2, alreadySavedCount: 1, skippedCount: 1 });
    expect(await readAllItems(library)).toHaveLength(1);
});

test.each([
    ['a link', CSV],
    ['a note without a URL', 'id,type,url,content,created\n1,Note,,Buy milk,'],
])('importing %s twice changes nothing', async (_, content) => {
    const library = await openTestLibrary();
    await importContent(library, content);
    const itemsBefore = await readAllItems(library);
    library.services.clock.advanceTime(1000);

    const report = await importContent(library, content);

    expect(report).toMatchObject({ addedCount: 0, alreadySavedCount: 1, updatedCount: 0 });
    expect(await readAllItems(library)).toEqual(itemsBefore);
});

test('gives a saved link the fields that it never had', async () => {
    const library = await openTestLibrary();
    const itemId = await insertTestItem(library.store, { url, title: 'Saved' });

    await importContent(library, CSV);

    expect(await getItem(library.store, itemId)).toMatchObject({
        title: 'Saved',
        note: 'Try it',
        topicName: 'Food',
        tags: ['baking'],
    });
});

test('keeps what the user cleared or removed after an earlier import', async () => {
    const library = await openTestLibrary();
    await importContent(library, CSV);
    const [{ id = '' } = {}] = await readAllItems(library);
    await library.store.write(async (transaction) => {
        await setItemNote(transaction, id, '');
        await setItemsTopic(transaction, [id], null, 'user');
        await setItemsArchived(transaction, [id], false);
        await writeTag(transaction, [id], { label: 'baking', source: 'user', isRemoved: true });
    });

    await importContent(library, CSV);

    expect(await getItem(library.store, id)).toMatchObject({
        note: null,
        topicName: null,
        tags: [],
        isArchived: false,
    });
});

test('stores the article that an export includes', async () => {
    const library = await openTestLibrary();

    await importContent(library, JSON.stringify([{ url, is_archived: 0, content: '<p>Whisk.' }]));

    const [{ id = '' } = {}] = await readAllItems(library);
    expect(await getItemText(library.store, id)).toBe('Whisk.');
});

test('keeps the included article when the link is dead', async () => {
    const library = await openTestLibrary();
    const { services, store } = library;
    services.pageFetcher.setResponse(url, { status: 404, body: '<p>This page was not found.' });
    await importContent(library, JSON.stringify([{ url, is_archived: 0, content: '<p>Whisk.' }]));
    const jobRunner = startJobRunner(services, store, { page: createPageJobHandler(library) });

    await jobRunner.runDueJobs();
    await jobRunner.stop();

    expect(services.pageFetcher.requestedUrls).toEqual([url]);
    expect(await readAllItems(library)).toMatchObject([{ bodyText: 'Whisk.' }]);
});

test('lists undated rows in file order', async () => {
    const library = await openTestLibrary();

    await importContent(library, `${url}1\n${url}2`);

    const newestFirst = (await readAllItems(library)).reverse();
    expect(newestFirst).toMatchObject([{ url: `${url}1` }, { url: `${url}2` }]);
});

test('dates a row from the future at the time of the import', async () => {
    const library = await openTestLibrary();

    await importContent(library, `url,date\n${url},2099-01-01`);

    const createdAt = library.services.clock.getTime();
    expect(await readAllItems(library)).toMatchObject([{ createdAt }]);
});
