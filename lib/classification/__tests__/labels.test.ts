import { setItemsTopic } from '@/stores/db/item-edits';
import { deleteTag, renameTag } from '@/stores/db/tags';
import { removeTopic, renameTopic } from '@/stores/db/topics';
import { addUserTag, removeUserTag } from '@/stores/db/user-tags';
import { startOrganizing } from './organizing-fixtures';

function createReply(...tags: string[]) {
    return { topic: 'Travel', tags };
}

describe('tags', () => {
    test('past the sixth are dropped', async () => {
        const { saveItem } = await startOrganizing();

        const item = await saveItem({}, createReply(...'abcdefgh'));

        expect(item.tags).toEqual([...'abcdef']);
    });

    test.each([
        ['Über', 'über'],
        ['Über', '#Über'],
        ['Über', 'Über '],
        ['road trip', 'Road-Trip'],
        ['recipes', 'recipe'],
        ['library', 'libraries'],
        ['beach', 'beaches'],
        ['email', 'e-mail'],
    ])('the existing tag "%s" is used for "%s"', async (existingLabel, suggestedLabel) => {
        const { saveItem } = await startOrganizing();
        await saveItem({}, createReply(existingLabel));

        expect((await saveItem({}, createReply(suggestedLabel))).tags).toEqual([existingLabel]);
    });

    test.each([[['C++', 'C#', 'C']], [['2019', '2024']], [['new', 'news']]])(
        '%p stay distinct',
        async (labels) => {
            const { saveItem } = await startOrganizing();

            expect((await saveItem({}, createReply(...labels))).tags).toEqual(labels);
        }
    );

    test('two spellings in one reply become one tag', async () => {
        const { saveItem } = await startOrganizing();

        expect((await saveItem({}, createReply('hike', 'Hike', 'hikes'))).tags).toEqual(['hike']);
    });

    test('of an earlier classification are replaced', async () => {
        const { saveItem, classifyAgain } = await startOrganizing();
        const { id } = await saveItem({}, createReply('old', 'kept'));

        expect((await classifyAgain(id, createReply('kept', 'new'))).tags).toEqual(['kept', 'new']);
    });

    test('that the user removed do not return in the plural', async () => {
        const { store, saveItem, classifyAgain } = await startOrganizing();
        const { id } = await saveItem({}, createReply('recipe'));
        await store.write((transaction) => removeUserTag(transaction, id, 'recipe'));

        expect((await classifyAgain(id, createReply('recipes'))).tags).toEqual([]);
    });

    test('that the user removed from one item can go to another', async () => {
        const { store, saveItem } = await startOrganizing();
        const { id } = await saveItem({}, createReply('spain'));
        await store.write((transaction) => removeUserTag(transaction, id, 'spain'));

        expect((await saveItem()).tags).toEqual(['spain']);
    });
});

describe('a tag that the user changed across the library', () => {
    test('is given to new items under its latest name', async () => {
        const { store, saveItem } = await startOrganizing();
        await saveItem({}, createReply('ml'));
        await store.write((transaction) => renameTag(transaction, 'ml', 'machine learning'));
        await store.write((transaction) => renameTag(transaction, 'machine learning', 'AI'));

        expect((await saveItem()).tags).toEqual(['AI']);
    });

    test('is not given to new items after its deletion', async () => {
        const { store, saveItem } = await startOrganizing();
        await saveItem({}, createReply('article'));
        await store.write((transaction) => deleteTag(transaction, 'article'));

        expect((await saveItem({}, createReply('article', 'articles'))).tags).toEqual([]);
    });

    test('is used again once the user has added it again', async () => {
        const { store, saveItem } = await startOrganizing();
        await saveItem({}, createReply('article'));
        await store.write((transaction) => deleteTag(transaction, 'article'));
        const { id } = await saveItem();
        await store.write((transaction) => addUserTag(transaction, id, 'article'));

        expect((await saveItem()).tags).toEqual(['article']);
    });
});

describe('the topic', () => {
    test('is the existing one with another case or number', async () => {
        const { saveItem, listTopicNames } = await startOrganizing();

        for (const topic of ['Recipes', 'recipe', 'RECIPES'])
            await saveItem({}, { topic, tags: [] });

        expect(await listTopicNames()).toEqual(['Recipes']);
    });

    test('is the renamed one when the model returns its former name', async () => {
        const { store, saveItem } = await startOrganizing();
        const { topicId } = await saveItem();
        await store.write((transaction) => renameTopic(transaction, topicId ?? '', 'Trips'));

        expect((await saveItem()).topicName).toBe('Trips');
    });

    test('is left empty when the user deleted it', async () => {
        const { store, saveItem } = await startOrganizing();
        const { topicId } = await saveItem();
        await store.write((transaction) => removeTopic(transaction, topicId ?? '', null));

        expect((await saveItem({}, { topic: 'Travels', tags: [] })).topicName).toBeNull();
    });

    test('is not created for an item whose topic the user cleared', async () => {
        const { store, saveItem, classifyAgain, listTopicNames } = await startOrganizing();
        const { id } = await saveItem();
        await store.write((transaction) => setItemsTopic(transaction, [id], null, 'user'));

        await classifyAgain(id, { topic: 'Food', tags: [] });

        expect(await listTopicNames()).toEqual(['Travel']);
    });
});
