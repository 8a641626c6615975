import { parseSearchQuery } from '@/lib/search/search-query';
import {
    createTopicLabel,
    deleteLabel,
    filterLabels,
    findLabelByName,
    type LabelType,
    mergeLabel,
    readTagLabels,
    renameLabel,
} from '@/lib/topics/labels';
import type { NewItem } from '@/stores/db/insert-items';
import { getItemIds } from '@/stores/db/item-lists';
import { getItem } from '@/stores/db/item-queries';
import { getTopicSummaries } from '@/stores/db/label-queries';
import type { Store } from '@/stores/db/store';
import { TAG_PAGE_SIZE } from '@/stores/db/tag-summaries';
import { renameTag } from '@/stores/db/tags';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';

let store: Store;

beforeEach(async () => {
    store = await openTestStore();
});

function searchItems(text: string) {
    return getItemIds(store, parseSearchQuery(text, 'en-US')?.filter ?? {});
}

describe.each<LabelType>(['topic', 'tag'])('a %s', (type) => {
    function insertLabeledItem(name: string, overrides: Partial<NewItem> = {}) {
        const label: Partial<NewItem> =
            type === 'topic'
                ? { topic: { name, source: 'auto' } }
                : { tags: [{ label: name, source: 'auto' }] };
        return insertTestItem(store, { ...label, ...overrides });
    }

    async function readLabels() {
        if (type === 'tag') return readTagLabels(store);
        return (await getTopicSummaries(store)).map(createTopicLabel);
    }

    async function getLabel(name: string) {
        const label = findLabelByName(await readLabels(), name);
        if (!label) throw new Error(`No ${type} has the name ${name}`);
        return label;
    }

    test('counts library and archive apart, and not the trash', async () => {
        await insertLabeledItem('Travel');
        await insertLabeledItem('Travel');
        await insertLabeledItem('Travel', { isArchived: true });
        await insertLabeledItem('Travel', { deletedAt: 1 });

        expect(await getLabel('Travel')).toMatchObject({ itemCount: 2, archivedCount: 1 });
    });

    test('is listed by its number of items, then by name', async () => {
        for (const name of ['Maps', 'Zoos', 'Zoos', 'Art']) await insertLabeledItem(name);

        expect((await readLabels()).map((label) => label.name)).toEqual(['Zoos', 'Art', 'Maps']);
    });

    test('is filtered without regard to case and accents', async () => {
        await insertLabeledItem('Crème');
        await insertLabeledItem('Cream');

        expect(filterLabels(await readLabels(), 'REME ')).toMatchObject([{ name: 'Crème' }]);
    });

    test('can be renamed to another case', async () => {
        await insertLabeledItem('über');
        const label = await getLabel('über');

        await store.write((transaction) => renameLabel(transaction, label, 'Über'));

        expect(await readLabels()).toMatchObject([{ name: 'Über', itemCount: 1 }]);
    });

    test('is found by search under its new name only', async () => {
        const itemId = await insertLabeledItem('Food');
        const label = await getLabel('Food');

        await store.write((transaction) => renameLabel(transaction, label, 'Cooking'));

        expect(await searchItems('cooking')).toEqual([itemId]);
        expect(await searchItems('food')).toEqual([]);
    });

    test('is found by search under the name that it was merged into', async () => {
        const sourceItemId = await insertLabeledItem('Trips');
        const targetItemId = await insertLabeledItem('Journeys');
        const [source, target] = [await getLabel('Trips'), await getLabel('Journeys')];

        await store.write((transaction) => mergeLabel(transaction, source, target));

        expect(await searchItems('journeys')).toEqual([targetItemId, sourceItemId]);
        expect(await searchItems('trips')).toEqual([]);
    });

    test('is not found by search after its deletion, while its item is', async () => {
        const itemId = await insertLabeledItem('Food', { title: 'Figs' });
        const label = await getLabel('Food');

        await store.write((transaction) => deleteLabel(transaction, label));

        expect(await searchItems('food')).toEqual([]);
        expect(await searchItems('figs')).toEqual([itemId]);
    });
});

test('reads every tag when there are several pages of them', async () => {
    const tagCount = 2 * TAG_PAGE_SIZE + 1;
    const tags = Array.from({ length: tagCount }, (_, index) => ({
        label: `tag ${index}`,
        source: 'user' as const,
    }));
    await insertTestItem(store, { tags });

    expect(await readTagLabels(store)).toHaveLength(tagCount);
});

test('keeps the position of a renamed tag on its item', async () => {
    const tags = ['figs', 'baking'].map((label) => ({ label, source: 'auto' as const }));
    const itemId = await insertTestItem(store, { tags });

    await store.write((transaction) => renameTag(transaction, 'figs', 'fruit'));

    expect(await getItem(store, itemId)).toMatchObject({ tags: ['fruit', 'baking'] });
});

test('leaves out a tag that only trashed items have', async () => {
    await insertTestItem(store, { tags: [{ label: 'lamps', source: 'user' }], deletedAt: 1 });

    expect(await readTagLabels(store)).toEqual([]);
});
