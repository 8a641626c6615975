import { resolveTag, resolveTopic } from '@/lib/classification/resolve-labels';
import { getTopicSummaries } from '@/stores/db/label-queries';
import { deleteTag, renameTag } from '@/stores/db/tags';
import { findOrCreateTopic, removeTopic, renameTopic } from '@/stores/db/topics';
import { insertTestItem } from '@/test/insert-test-item';
import { openDevicePair } from '@/test/sync-device';
import { exportContent, importContent } from './test-library';

/** The phone holds one item with the topic Travel and the tag hike. Nothing has synced yet. */
async function openDevices() {
    const pair = await openDevicePair();
    const topicId = (await pair.phone.write(findOrCreateTopic, 'Travel', 'auto')) ?? '';
    await insertTestItem(pair.phone.store, {
        topic: { name: 'Travel', source: 'auto' },
        tags: [{ label: 'hike', source: 'auto' }],
    });
    pair.advanceClocks(60_000);
    return { ...pair, topicId };
}

describe('after a restore, classification', () => {
    test('follows the rename of a topic', async () => {
        const { phone, tablet, topicId } = await openDevices();
        await phone.write(renameTopic, topicId, 'Trips');

        await importContent(tablet, await exportContent(phone, 'zip'));

        const [item] = await tablet.getItems();
        expect(await tablet.write(resolveTopic, 'Travel')).toBe(item?.topicId);
    });

    test('follows the merge of a topic', async () => {
        const { phone, tablet, topicId } = await openDevices();
        const successorId = await phone.write(findOrCreateTopic, 'Trips', 'user');
        await phone.write(removeTopic, topicId, successorId);

        await importContent(tablet, await exportContent(phone, 'zip'));

        const [item] = await tablet.getItems();
        expect(await tablet.write(resolveTopic, 'Travel')).toBe(item?.topicId);
    });

    test('does not create a deleted topic again', async () => {
        const { phone, tablet, topicId } = await openDevices();
        await phone.write(removeTopic, topicId, null);

        await importContent(tablet, await exportContent(phone, 'zip'));

        expect(await tablet.write(resolveTopic, 'Travel')).toBeNull();
    });

    test('follows the rename of a tag', async () => {
        const { phone, tablet } = await openDevices();
        await phone.write(renameTag, 'hike', 'walk');

        await importContent(tablet, await exportContent(phone, 'zip'));

        expect(await resolveTag(tablet.store, 'hike')).toBe('walk');
    });

    test('does not add a deleted tag again', async () => {
        const { phone, tablet } = await openDevices();
        await phone.write(deleteTag, 'hike');

        await importContent(tablet, await exportContent(phone, 'zip'));

        expect(await resolveTag(tablet.store, 'hike')).toBeNull();
    });
});

test('a restore before the first sync does not undo a later rename of a topic', async () => {
    const { phone, tablet, topicId, syncBoth } = await openDevices();
    const backup = await exportContent(phone, 'zip');
    await phone.write(renameTopic, topicId, 'Trips');

    await importContent(tablet, backup);
    await syncBoth();

    for (const { store } of [phone, tablet]) {
        expect(await getTopicSummaries(store)).toMatchObject([{ name: 'Trips', itemCount: 1 }]);
    }
});

test("a deleted topic in the backup leaves the library's own topic of that name", async () => {
    const { phone, tablet, topicId } = await openDevices();
    await phone.write(removeTopic, topicId, null);
    await tablet.write(findOrCreateTopic, 'Travel', 'user');

    await importContent(tablet, await exportContent(phone, 'zip'));

    expect(await getTopicSummaries(tablet.store)).toMatchObject([{ name: 'Travel' }]);
});

test('a restore does not bring back a topic that was deleted after the backup', async () => {
    const { phone, topicId } = await openDevices();
    const backup = await exportContent(phone, 'zip');
    await phone.write(removeTopic, topicId, null);

    await importContent(phone, backup);

    expect(await getTopicSummaries(phone.store)).toEqual([]);
});
