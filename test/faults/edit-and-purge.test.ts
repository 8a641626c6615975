import { emptyTrash } from '@/lib/trash/purge-trash';
import { moveItemsToTrash, setItemNote, setItemsTopic } from '@/stores/db/item-edits';
import { getItem } from '@/stores/db/item-queries';
import { findOrCreateTopic, renameTopic } from '@/stores/db/topics';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { insertTestPhoto } from '@/test/sync-device';
import { testEachFault } from './test-each-fault';

/** More items than one write indexes itself, so that maintenance has to finish the index. */
const LARGE_TOPIC_ITEM_COUNT = 251;

testEachFault('a note is the new text exactly when its write was confirmed', {
    arrange: ({ store }) => insertTestItem(store, { note: 'Old' }),
    async run({ store }, itemId) {
        await store.write((transaction) => setItemNote(transaction, itemId, 'New'));
        return 'confirmed';
    },
    async verify({ store }, itemId, result) {
        expect(await getItem(store, itemId)).toMatchObject({ note: result ? 'New' : 'Old' });
    },
});

testEachFault('a large topic is renamed exactly when that was confirmed', {
    async arrange({ store }) {
        const itemIds = await insertTestItems(store, LARGE_TOPIC_ITEM_COUNT, { kind: 'text' });
        return store.write(async (transaction) => {
            const topicId = (await findOrCreateTopic(transaction, 'Old', 'user')) ?? '';
            await setItemsTopic(transaction, itemIds, topicId, 'user');
            return { topicId, itemId: itemIds[0] ?? '' };
        });
    },
    async run({ store }, { topicId }) {
        await store.write((transaction) => renameTopic(transaction, topicId, 'New'));
        return 'confirmed';
    },
    async verify({ store }, { itemId }, result) {
        expect(await getItem(store, itemId)).toMatchObject({ topicName: result ? 'New' : 'Old' });
    },
});

testEachFault('emptying the trash removes only the trashed photo', {
    async arrange(library) {
        const keptId = (await insertTestPhoto(library, { title: 'Kept' })).itemId;
        const trashedId = (await insertTestPhoto(library, { title: 'Trashed' })).itemId;
        await library.store.write((transaction) => moveItemsToTrash(transaction, [trashedId]));
        return { keptId, trashedId };
    },
    async run({ store }) {
        await emptyTrash(store);
        return 'confirmed';
    },
    async verify({ store }, { keptId, trashedId }, result) {
        expect(await getItem(store, keptId)).not.toBeNull();
        expect((await getItem(store, trashedId)) === null).toBe(result === 'confirmed');
    },
});
