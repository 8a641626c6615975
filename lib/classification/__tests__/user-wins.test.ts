/** Interleaves the user's edits with classifications, also inside a running inference. */
import fc from 'fast-check';
import { setItemsTopic } from '@/stores/db/item-edits';
import { deleteTag, renameTag } from '@/stores/db/tags';
import { findOrCreateTopic, findTopicByName, removeTopic, renameTopic } from '@/stores/db/topics';
import type { Transaction } from '@/stores/db/transaction';
import { addUserTag, removeUserTag } from '@/stores/db/user-tags';
import { startOrganizing } from './organizing-fixtures';

const topicName = fc.constantFrom('Art', 'Food', 'Home', 'Travel');
const tag = fc.constantFrom('blue', 'cake', 'huts', 'maps', 'snow');
const itemIndex = fc.constantFrom(0, 1);

const edit = fc.oneof(
    fc.record({ type: fc.constant('setTopic'), itemIndex, name: fc.option(topicName) }),
    fc.record({ type: fc.constantFrom('addTag', 'removeTag'), itemIndex, tag }),
    fc.record({ type: fc.constant('replaceTag'), tag, newTag: fc.option(tag) }),
    fc.record({ type: fc.constant('replaceTopic'), name: topicName, newName: fc.option(topicName) })
);
const step = fc.record({
    editsBefore: fc.array(edit, { maxLength: 3 }),
    editsDuring: fc.array(edit, { maxLength: 3 }),
    itemIndex,
    reply: fc.record({ topic: topicName, tags: fc.array(tag, { maxLength: 5 }) }),
});

type Edit = typeof edit extends fc.Arbitrary<infer Value> ? Value : never;
type Library = Awaited<ReturnType<typeof startOrganizing>>;

/** What the user has decided about one item. `topicName` is absent until they choose or clear it. */
interface ExpectedItem {
    id: string;
    topicName?: string | null;
    hasTag: Map<string, boolean>;
}

interface Expected {
    items: [ExpectedItem, ExpectedItem];
    retiredTopics: Set<string>;
    retiredTags: Set<string>;
}

/** Renames, merges or deletes a topic. */
async function replaceTopic(
    transaction: Transaction,
    expected: Expected,
    name: string,
    newName: string | null
) {
    const topic = await findTopicByName(transaction, name);
    if (!topic || name === newName) return;
    const successor = newName === null ? null : await findTopicByName(transaction, newName);
    if (newName !== null && !successor) await renameTopic(transaction, topic.id, newName);
    else await removeTopic(transaction, topic.id, successor?.id ?? null);

    expected.retiredTopics.add(name);
    if (newName !== null) expected.retiredTopics.delete(newName);
    for (const item of expected.items) if (item.topicName === name) item.topicName = newName;
}

/** Renames, merges or deletes a tag across the library. */
async function replaceTag(
    library: Library,
    expected: Expected,
    label: string,
    newLabel: string | null
) {
    if (label === newLabel) return;
    for (const item of expected.items) {
        if (!(await library.readItem(item.id)).tags.includes(label)) continue;
        item.hasTag.set(label, false);
        expected.retiredTags.add(label);
        if (newLabel === null) continue;
        item.hasTag.set(newLabel, true);
        expected.retiredTags.delete(newLabel);
    }
    await library.store.write((transaction) =>
        newLabel === null ? deleteTag(transaction, label) : renameTag(transaction, label, newLabel)
    );
}

async function applyEdit(library: Library, expected: Expected, edit: Edit) {
    if (edit.type === 'replaceTag') return replaceTag(library, expected, edit.tag, edit.newTag);
    await library.store.write(async (transaction) => {
        if (edit.type === 'replaceTopic')
            return replaceTopic(transaction, expected, edit.name, edit.newName);
        const item = expected.items[edit.itemIndex];
        if (edit.type === 'setTopic') {
            item.topicName = edit.name;
            if (edit.name) expected.retiredTopics.delete(edit.name);
            const topicId = edit.name && (await findOrCreateTopic(transaction, edit.name, 'user'));
            return setItemsTopic(transaction, [item.id], topicId, 'user');
        }
        item.hasTag.set(edit.tag, edit.type === 'addTag');
        if (edit.type === 'removeTag') return removeUserTag(transaction, item.id, edit.tag);
        expected.retiredTags.delete(edit.tag);
        return addUserTag(transaction, item.id, edit.tag);
    });
}

async function expectUserDecisions(library: Library, expected: Expected) {
    for (const { id, topicName: expectedTopicName, hasTag } of expected.items) {
        const { topicName: actualTopicName, tags } = await library.readItem(id);
        if (expectedTopicName !== undefined) expect(actualTopicName).toBe(expectedTopicName);
        for (const [label, isPresent] of hasTag) expect(tags.includes(label)).toBe(isPresent);
        expect(tags.filter((label) => expected.retiredTags.has(label))).toEqual([]);
    }
    const topicNames = await library.listTopicNames();
    expect(topicNames.filter((name) => expected.retiredTopics.has(name))).toEqual([]);
}

test('no classification undoes a decision of the user', async () => {
    const property = fc.asyncProperty(
        fc.array(step, { minLength: 4, maxLength: 8 }),
        async (steps) => {
            const library = await startOrganizing();
            const createItem = async () => ({
                id: (await library.saveItem()).id,
                hasTag: new Map(),
            });
            const expected: Expected = {
                items: [await createItem(), await createItem()],
                retiredTopics: new Set(),
                retiredTags: new Set(),
            };
            for (const { editsBefore, editsDuring, itemIndex: index, reply } of steps) {
                for (const value of editsBefore) await applyEdit(library, expected, value);
                library.localModel.setClassification(async () => {
                    for (const value of editsDuring) await applyEdit(library, expected, value);
                    return reply;
                });

                const { sortStatus } = await library.classifyAgain(expected.items[index].id);

                expect(sortStatus).toBe('done');
                await expectUserDecisions(library, expected);
            }
        }
    );

    await fc.assert(property, { seed: 20270111, numRuns: 40 });
}, 60_000);
