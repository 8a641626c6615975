import { getItemIds } from '@/stores/db/item-lists';
import { getTopicSummaries } from '@/stores/db/label-queries';
import { findOrCreateTopic, removeTopic, renameTopic } from '@/stores/db/topics';
import { insertTestItem } from '@/test/insert-test-item';
import { openDevicePair, type SyncDevice } from '@/test/sync-device';

function insertItemInTopic({ store }: SyncDevice, name: string) {
    return insertTestItem(store, { topic: { name, source: 'user' } });
}

async function getTopicId(device: SyncDevice, name: string) {
    return String(await device.write(findOrCreateTopic, name, 'user'));
}

async function getItemCounts({ store }: SyncDevice) {
    const topics = await getTopicSummaries(store);
    return Object.fromEntries(topics.map((topic) => [topic.name, topic.itemCount]));
}

async function openPairWithTopics(...names: string[]) {
    const pair = await openDevicePair();
    for (const name of names) await insertItemInTopic(pair.phone, name);
    await pair.syncBoth();
    pair.advanceClocks(1000);
    return pair;
}

test('one name created on two devices ends as one topic with the items of both', async () => {
    const { phone, tablet, syncBoth, advanceClocks } = await openDevicePair();
    await insertItemInTopic(phone, 'food');
    advanceClocks(1000);
    await insertItemInTopic(tablet, 'Food');

    await syncBoth();

    expect(await getItemCounts(phone)).toEqual({ Food: 2 });
    expect(await getItemCounts(tablet)).toEqual({ Food: 2 });
});

test('a topic that two devices created stays one when it is renamed', async () => {
    const { phone, tablet, syncBoth } = await openDevicePair();
    for (const device of [phone, tablet]) await insertItemInTopic(device, 'Food');
    await syncBoth();

    await phone.write(renameTopic, await getTopicId(phone, 'Food'), 'Cooking');
    await syncBoth();

    expect(await getItemCounts(tablet)).toEqual({ Cooking: 2 });
});

test('an item follows a merge of its topic on another device', async () => {
    const { phone, tablet, syncBoth } = await openPairWithTopics('Food', 'Cooking');

    await phone.write(
        removeTopic,
        await getTopicId(phone, 'Food'),
        await getTopicId(phone, 'Cooking')
    );
    await insertItemInTopic(tablet, 'Food');
    await syncBoth();

    expect(await getItemCounts(phone)).toEqual({ Cooking: 3 });
});

test('of two opposite merges, the later one holds', async () => {
    const { phone, tablet, syncBoth, advanceClocks } = await openPairWithTopics('Food', 'Cooking');
    const [foodId, cookingId] = [
        await getTopicId(phone, 'Food'),
        await getTopicId(phone, 'Cooking'),
    ];

    await phone.write(removeTopic, foodId, cookingId);
    advanceClocks(1000);
    await tablet.write(removeTopic, cookingId, foodId);
    await syncBoth();

    expect(await getItemCounts(phone)).toEqual({ Food: 2 });
    expect(await getItemCounts(tablet)).toEqual({ Food: 2 });
});

test('classification on another device follows a rename', async () => {
    const { phone, tablet, syncBoth } = await openPairWithTopics('Food');
    const topicId = await getTopicId(phone, 'Food');

    await phone.write(renameTopic, topicId, 'Cooking');
    await syncBoth();

    expect(await tablet.write(findOrCreateTopic, 'Food', 'auto')).toBe(topicId);
});

test('search finds an item by the new name of its topic', async () => {
    const { phone, tablet, syncBoth } = await openPairWithTopics('Food');

    await phone.write(renameTopic, await getTopicId(phone, 'Food'), 'Cooking');
    await syncBoth();

    expect(await getItemIds(tablet.store, { searchTokens: ['cooking'] })).toHaveLength(1);
});

test('an item that arrives before its topic joins it later', async () => {
    const { cloud, phone, tablet } = await openDevicePair();
    await getTopicId(phone, 'Food');
    await phone.sync();
    const { hiddenNames } = tablet.services.syncStore;
    for (const name of cloud.changeFiles.keys()) hiddenNames.add(name);
    const itemId = await insertItemInTopic(phone, 'Food');
    await phone.sync();
    await tablet.sync();
    expect(await tablet.getItem(itemId)).toMatchObject({ topicName: null });

    hiddenNames.clear();
    await tablet.sync();

    expect(await tablet.getItem(itemId)).toMatchObject({ topicName: 'Food' });
});
