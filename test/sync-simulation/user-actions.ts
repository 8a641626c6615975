import { insertItems } from '@/stores/db/insert-items';
import {
    moveItemsToTrash,
    resaveItem,
    restoreItems,
    setItemNote,
    setItemsArchived,
    setItemsColor,
    setItemsTopic,
    setItemText,
    setItemTitle,
} from '@/stores/db/item-edits';
import { writeItemFields } from '@/stores/db/item-fields';
import { getTopicSummaries } from '@/stores/db/label-queries';
import { purgeItems } from '@/stores/db/purge';
import { setSetting } from '@/stores/db/settings';
import { dismissConflictingNote } from '@/stores/db/sync/note-versions';
import { getSyncTime } from '@/stores/db/sync/replica';
import { writeTag } from '@/stores/db/tags';
import {
    findOrCreateTopic,
    findTopicByName,
    getTopic,
    removeTopic,
    renameTopic,
} from '@/stores/db/topics';
import type { Transaction } from '@/stores/db/transaction';
import { getReleasedFiles, releaseFiles } from '@/stores/db/unreferenced-files';
import { ITEM_COLORS } from '@/utils/item-colors';
import { getItemDirectory, getMediaFileName, getMediaPath } from '@/utils/media-paths';
import type { Model, Write } from './expected-state';
import { type ItemView, MARKER_PREFIX, readItemViews } from './library-view';
import type { SimulatedDevice } from './simulated-device';

const LINK_URLS = ['https://site.example/a', 'https://site.example/b'];
const TOPIC_NAMES = ['Food', 'Travel', 'Work', 'Art'];

interface ActionContext {
    transaction: Transaction;
    device: SimulatedDevice;
    model: Model;
    /** Random numbers that select the action's target and value. */
    target: number;
    choice: number;
}

type Effect = Pick<Write, 'isUserEdit' | 'changes' | 'removedNote'>;
type ItemAction = (context: ActionContext, item: ItemView, uniqueText: string) => Promise<Effect>;

function pick<Value>(values: readonly Value[], number: number): Value {
    return values[number % values.length] as Value;
}

/** A file holds its own name, so that a mix-up shows. */
function addFile({ device, transaction }: ActionContext, itemId: string): string {
    const path = getMediaPath(itemId, transaction.createUuid(), 'jpg');
    device.files.set(path, Buffer.from(getMediaFileName(path)));
    return path;
}

async function logWrite(
    { transaction, device, model }: ActionContext,
    item: Pick<ItemView, 'local' | 'url' | 'writeIds'>,
    effect: Effect
): Promise<void> {
    const id = model.writes.length;
    const releasedPaths = await getReleasedFiles(transaction, 1000);
    await writeTag(transaction, [item.local.id], {
        label: `${MARKER_PREFIX}${id}`,
        source: 'auto',
    });
    model.writes.push({
        ...effect,
        id,
        url: item.url,
        author: device.getInstallationName(),
        time: await getSyncTime(transaction),
        seenIds: item.writeIds,
        hasAttachment:
            !releasedPaths.includes(getItemDirectory(item.local.id)) &&
            item.local.paths.every((path) => device.files.has(path)),
    });
}

/** An odd `choice` is the user's write, and an even one an automatic write. */
function getSource(choice: number) {
    const isUserEdit = choice % 2 === 1;
    return { isUserEdit, rank: Number(isUserEdit), source: isUserEdit ? 'user' : 'auto' } as const;
}

const ITEM_ACTIONS = {
    async title({ transaction, choice }, { local }, value) {
        const { isUserEdit } = getSource(choice);
        await setItemTitle(transaction, local.id, value, isUserEdit ? 'user' : 'page');
        return { isUserEdit, changes: [{ field: 'title', value, rank: isUserEdit ? 2 : 1 }] };
    },
    async note({ transaction, choice }, { local, fields }, uniqueText) {
        const value = choice % 5 === 0 ? null : uniqueText;
        await setItemNote(transaction, local.id, value ?? '');
        return { isUserEdit: true, changes: [{ field: 'note', value }], removedNote: fields.note };
    },
    async dismissNote({ transaction }, { local, conflictingNotes: [removedNote] }) {
        if (removedNote) await dismissConflictingNote(transaction, local.id, removedNote);
        return { isUserEdit: false, changes: [], removedNote };
    },
    async color({ transaction, choice }, { local }) {
        const value = pick([...ITEM_COLORS, null], choice);
        await setItemsColor(transaction, [local.id], value);
        return { isUserEdit: true, changes: [{ field: 'color', value }] };
    },
    async archive({ transaction }, { local, fields }) {
        await setItemsArchived(transaction, [local.id], !fields.archived);
        return { isUserEdit: true, changes: [{ field: 'archived', value: !fields.archived }] };
    },
    async trashOrRestore({ transaction }, { local, fields }) {
        await (fields.deleted ? restoreItems : moveItemsToTrash)(transaction, [local.id]);
        return {
            isUserEdit: fields.deleted,
            changes: [{ field: 'deleted', value: !fields.deleted }],
        };
    },
    async tag({ transaction, choice }, { local, fields }) {
        const { isUserEdit, rank, source } = getSource(choice);
        await writeTag(transaction, [local.id], { label: 'shared', source, isRemoved: fields.tag });
        return { isUserEdit, changes: [{ field: 'tag', value: !fields.tag, rank }] };
    },
    async topic({ transaction, choice }, { local }) {
        const { isUserEdit, rank, source } = getSource(choice);
        const topicId = await findOrCreateTopic(
            transaction,
            pick(TOPIC_NAMES, choice >> 1),
            source
        );
        await setItemsTopic(transaction, [local.id], topicId, source);
        const topic = topicId === null ? null : await getTopic(transaction, topicId);
        return { isUserEdit, changes: [{ field: 'topic', value: topic?.name ?? null, rank }] };
    },
    async fetchPage(context, { local, attachmentNames }, text) {
        if (attachmentNames.length > 0) return { isUserEdit: false, changes: [] };
        const { transaction } = context;
        const coverPath = addFile(context, local.id);
        await releaseFiles(transaction, local.paths);
        await writeItemFields(transaction, [local.id], 'page', {
            kind: 'web',
            siteName: null,
            developer: null,
            community: null,
            coverPath,
            coverWidth: 4,
            coverHeight: 3,
            fetchedAt: transaction.time,
        });
        await setItemText(transaction, local.id, text);
        const changes: Effect['changes'] = [
            { field: 'cover', value: getMediaFileName(coverPath) },
            { field: 'text', value: text },
        ];
        return { isUserEdit: false, changes };
    },
} satisfies Record<string, ItemAction>;

async function runItemAction(context: ActionContext, action: ItemAction): Promise<void> {
    const items = await readItemViews(context.transaction);
    if (items.length === 0) return saveItem(context);
    const item = pick(items, context.target);
    await logWrite(
        context,
        item,
        await action(context, item, `Text ${context.model.writes.length}`)
    );
}

async function saveItem(context: ActionContext): Promise<void> {
    const { transaction, model, choice } = context;
    const isPhoto = choice % 3 === 0;
    const url = isPhoto ? `https://photos.example/${model.writes.length}` : pick(LINK_URLS, choice);
    const changes: Effect['changes'] = isPhoto ? [] : [{ field: 'deleted', value: false }];
    const savedItem = (await readItemViews(transaction)).find((item) => item.url === url);
    if (savedItem) {
        await resaveItem(transaction, savedItem.local.id, transaction.time);
        changes.push({ field: 'archived', value: false });
        return logWrite(context, savedItem, { isUserEdit: true, changes });
    }

    const id = transaction.createUuid();
    const paths = isPhoto ? [addFile(context, id)] : [];
    const size = { width: 4, height: 3, mime: 'image/jpeg' };
    await insertItems(transaction, [
        {
            id,
            url,
            kind: isPhoto ? 'photo' : 'web',
            linkKey: isPhoto ? null : url,
            title: 'Untitled',
            titleSource: 'placeholder',
            language: 'en',
            createdAt: transaction.time,
            attachments: paths.map((localPath) => ({
                id,
                localPath,
                thumbnailPath: null,
                ...size,
            })),
        },
    ]);
    changes.push({ field: 'title', value: 'Untitled' });
    await logWrite(
        context,
        { local: { id, paths }, url, writeIds: [] },
        { isUserEdit: true, changes }
    );
}

/** Purges an item, after moving it to the trash if it is not there. */
async function purgeItem(context: ActionContext): Promise<void> {
    const readTarget = async () => pick(await readItemViews(context.transaction), context.target);
    if ((await readTarget())?.fields.deleted === false) {
        await runItemAction(context, ITEM_ACTIONS.trashOrRestore);
    }
    const item = await readTarget();
    if (!item) return;
    await purgeItems(context.transaction, [item.local.id]);
    context.model.purges.push({ url: item.url, seenIds: item.writeIds });
}

/** Renames, merges or deletes a topic. */
async function changeTopic({ transaction, model, target, choice }: ActionContext): Promise<void> {
    const topic = pick(await getTopicSummaries(transaction), target);
    if (!topic) return;
    const name = pick(TOPIC_NAMES, choice);
    const sameNameTopic = await findTopicByName(transaction, name);
    model.changedTopicNames.add(topic.name).add(name);
    if (!sameNameTopic) await renameTopic(transaction, topic.id, name);
    else
        await removeTopic(
            transaction,
            topic.id,
            sameNameTopic.id === topic.id ? null : sameNameTopic.id
        );
}

export const USER_ACTIONS: Record<string, (context: ActionContext) => Promise<void>> = {
    saveItem,
    purgeItem,
    changeTopic,
    changeSetting: ({ transaction, choice }) =>
        setSetting(transaction, 'autoOrganize', choice % 2 === 0),
    ...Object.fromEntries(
        Object.entries<ItemAction>(ITEM_ACTIONS).map(([name, action]) => [
            name,
            (context: ActionContext) => runItemAction(context, action),
        ])
    ),
};
