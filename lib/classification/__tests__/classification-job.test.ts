import { getItems } from '@/stores/db/item-queries';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import {
    countSkippedItems,
    queueClassification,
    resumeClassification,
} from '@/stores/db/organizing-jobs';
import { FAKE_CLASSIFICATION } from '@/test/fakes/local-model';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { createAttachments, startOrganizing } from './organizing-fixtures';

describe('the input', () => {
    test('holds the title and text, and asks for the item’s language', async () => {
        const { saveItem, localModel } = await startOrganizing();

        await saveItem({ title: 'Hut to hut', bodyText: 'A limestone path.', language: 'de-DE' });

        expect(localModel.inferences).toMatchObject([
            { language: 'de-DE', text: expect.stringMatching(/Hut to hut.*A limestone path\./s) },
        ]);
    });

    test.each(['word ', '漢字'])('fits the context for a very long text of "%s"', async (unit) => {
        const { saveItem } = await startOrganizing();
        const text = unit.repeat(20_000);

        const item = await saveItem({ title: text, note: text, bodyText: text });

        expect(item.sortStatus).toBe('done');
    });

    test('of a photo is its image labels', async () => {
        const { saveItem, localModel, imageLabeler } = await startOrganizing();
        imageLabeler.setLabels(['dog', 'beach']);

        await saveItem({ kind: 'photo', attachments: createAttachments('a.png', 'b.png') });

        expect(localModel.inferences).toMatchObject([{ text: 'The picture shows: dog, beach' }]);
    });

    test('is not guessed for a photo without labels', async () => {
        const { saveItem } = await startOrganizing();

        const item = await saveItem({ kind: 'photo', attachments: createAttachments('a.png') });

        expect(item).toMatchObject({ sortStatus: 'done', topicName: null, tags: [] });
    });

    test.each([
        ['sourdough', 'How to keep a Sourdough starter'],
        ['寿司', '東京で一番の寿司を食べる'],
    ])('offers the rare tag %s first when the text mentions it', async (label, title) => {
        const { saveItem, store, localModel } = await startOrganizing();
        const topic = { name: 'Food', source: 'user' } as const;
        await insertTestItem(store, { topic, tags: [{ label, source: 'user' }] });
        await insertTestItems(store, 3, { topic, tags: [{ label: 'common', source: 'user' }] });

        await saveItem({ title });

        expect(localModel.inferences[0]?.knownLabels).toEqual({
            topics: ['Food'],
            tags: [label, 'common'],
        });
    });
});

describe('the status', () => {
    test.each([
        ['busy', 'pending'],
        ['unavailable', 'skipped'],
        ['refused', 'failed'],
        ['invalidReply', 'failed'],
    ] as const)('after the error %s is %s', async (reason, sortStatus) => {
        const { saveItem, localModel } = await startOrganizing();
        localModel.setFailure(reason);

        expect(await saveItem()).toMatchObject({ sortStatus, topicName: null, tags: [] });
    });

    test('is failed when the inference takes longer than 60 s', async () => {
        const { saveItem, localModel, clock } = await startOrganizing();
        localModel.setClassification(async () => {
            await Promise.resolve();
            clock.advanceTime(60_000);
            return new Promise(() => {});
        });

        expect((await saveItem()).sortStatus).toBe('failed');
    });

    test('stays pending until the app is in the foreground', async () => {
        const { saveItem, appLifecycle, runJobs, readItem } = await startOrganizing();
        appLifecycle.setForeground(false);
        const { id, sortStatus } = await saveItem();
        expect(sortStatus).toBe('pending');

        appLifecycle.setForeground(true);
        await runJobs();

        expect((await readItem(id)).sortStatus).toBe('done');
    });
});

describe('a busy model', () => {
    test('is not asked for every queued item', async () => {
        const { store, localModel, runJobs } = await startOrganizing();
        localModel.setFailure('busy');

        await insertTestItems(store, 20);
        await runJobs();

        expect(localModel.inferences).toHaveLength(1);
    });

    test('is asked again after 30 s', async () => {
        const { saveItem, localModel, clock, runJobs, readItem } = await startOrganizing();
        localModel.setFailure('busy');
        const { id } = await saveItem();

        localModel.setFailure(null);
        clock.advanceTime(30_000);
        await runJobs();

        expect((await readItem(id)).topicName).toBe('Travel');
    });
});

describe('without a model', () => {
    test('one job skips every item, also those that wait for their page', async () => {
        const { store, localModel, runJobs } = await startOrganizing();
        localModel.setStatus('disabled');
        const isAvailable = jest.spyOn(localModel, 'isAvailable');

        await insertTestItems(store, 100, { fetchedAt: null });
        await insertTestItems(store, 100);
        await runJobs();

        expect(isAvailable).toHaveBeenCalledTimes(1);
        expect(await countSkippedItems(store)).toBe(200);
    });

    test('the page job of a skipped item queues no classification', async () => {
        const { store, localModel, saveItem, appLifecycle, listJobTypes } = await startOrganizing();
        localModel.setStatus('disabled');
        const { id } = await saveItem();
        appLifecycle.setForeground(false);

        await store.write((transaction) =>
            queueClassification(transaction, [id], JOB_PRIORITIES.bulk)
        );

        expect(await listJobTypes()).toEqual([]);
    });

    test('resuming classifies the skipped items, but none before its page is read', async () => {
        const { store, localModel, saveItem, runJobs } = await startOrganizing();
        localModel.setStatus('disabled');
        const itemIds = [(await saveItem({ fetchedAt: null })).id, (await saveItem()).id];

        localModel.setStatus('available');
        await store.write(resumeClassification);
        await runJobs();

        expect(await getItems(store, itemIds)).toMatchObject([
            { sortStatus: 'pending' },
            { sortStatus: 'done' },
        ]);
    });
});

describe('Auto-organize', () => {
    test('when turned off, removes the queued work', async () => {
        const { saveItem, appLifecycle, setSwitch, readItem, listJobTypes } =
            await startOrganizing();
        appLifecycle.setForeground(false);
        const { id } = await saveItem();

        await setSwitch('autoOrganize', false);

        expect((await readItem(id)).sortStatus).toBe('skipped');
        expect(await listJobTypes()).toEqual([]);
    });

    test('when turned off during an inference, drops its reply', async () => {
        const { store, localModel, setSwitch, runJobs, readItem } = await startOrganizing();
        localModel.setClassification(async () => {
            await setSwitch('autoOrganize', false);
            return FAKE_CLASSIFICATION;
        });

        const itemId = await insertTestItem(store);
        await runJobs();

        expect(await readItem(itemId)).toMatchObject({ sortStatus: 'skipped', tags: [] });
    });

    test('when turned on, classifies what was skipped', async () => {
        const { saveItem, setSwitch, runJobs, readItem } = await startOrganizing();
        await setSwitch('autoOrganize', false);
        const { id, sortStatus } = await saveItem();
        expect(sortStatus).toBe('skipped');

        await setSwitch('autoOrganize', true);
        await runJobs();

        expect((await readItem(id)).topicName).toBe('Travel');
    });

    test('when off, does not stop Sort Again', async () => {
        const { saveItem, setSwitch, classifyAgain } = await startOrganizing();
        await setSwitch('autoOrganize', false);
        const { id } = await saveItem();

        expect((await classifyAgain(id)).topicName).toBe('Travel');
    });

    test('when off, is not overridden by a requested page refresh', async () => {
        const { store, saveItem, setSwitch, runJobs, localModel } = await startOrganizing();
        const { id } = await saveItem();
        await setSwitch('autoOrganize', false);

        await store.write((transaction) =>
            queueClassification(transaction, [id], JOB_PRIORITIES.requested)
        );
        await runJobs();

        expect(localModel.inferences).toHaveLength(1);
    });
});
