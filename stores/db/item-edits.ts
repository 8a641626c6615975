import { type ContentBlock, serializeBlocks } from '@/utils/content-blocks';
import type { ItemColor } from '@/utils/item-colors';
import { countWords } from '@/utils/word-count';
import type { FieldValues, TitleSource } from './field-groups';
import type { WriteSource } from './field-versions';
import { readItemFields, writeItemFields } from './item-fields';
import { updateSortKey } from './sort-keys';
import { recordUserEdit } from './sync/item-records';
import { recordNoteEdit } from './sync/note-versions';
import type { Transaction } from './transaction';

/** A title with a higher-ranking source than `titleSource` stays. */
export function setItemTitle(
    transaction: Transaction,
    itemId: string,
    title: string,
    titleSource: TitleSource
): Promise<void> {
    return writeItemFields(transaction, [itemId], 'title', { title, titleSource });
}

/**
 * An empty `note` removes it. Only a note with the source `user` counts as a user edit. `baseNote`
 * is the text that the user edited; a different note that arrived meanwhile stays as a conflict.
 */
export async function setItemNote(
    transaction: Transaction,
    itemId: string,
    note: string,
    source: WriteSource = 'user',
    baseNote?: string
): Promise<void> {
    const [current] = await readItemFields(transaction, [itemId], 'note');
    if (!current) return;
    await writeItemFields(transaction, [itemId], 'note', { note: note || null });
    await recordNoteEdit(transaction, itemId, baseNote ?? current.note, note || null);
    if (source === 'user') await recordUserEdit(transaction, [itemId]);
}

export async function createTextFields(
    bodyText: string | null,
    blocks: readonly ContentBlock[] | null
): Promise<FieldValues<'text'>> {
    return {
        bodyText,
        blocksJson: blocks?.length ? await serializeBlocks(blocks) : null,
        wordCount: await countWords(bodyText ?? ''),
    };
}

/** Sets a text item's text, or a page's text with its reader `blocks`. */
export async function setItemText(
    transaction: Transaction,
    itemId: string,
    bodyText: string,
    blocks: readonly ContentBlock[] | null = null
): Promise<void> {
    await writeItemFields(transaction, [itemId], 'text', await createTextFields(bodyText, blocks));
}

/** With `topicSource` `auto`, a topic that the user chose or cleared stays. */
export function setItemsTopic(
    transaction: Transaction,
    itemIds: readonly string[],
    topicId: string | null,
    topicSource: WriteSource
): Promise<void> {
    return writeItemFields(transaction, itemIds, 'topic', { topicId, topicSource });
}

export function setItemsColor(
    transaction: Transaction,
    itemIds: readonly string[],
    color: ItemColor | null
): Promise<void> {
    return writeItemFields(transaction, itemIds, 'color', { color });
}

export function setItemsArchived(
    transaction: Transaction,
    itemIds: readonly string[],
    isArchived: boolean
): Promise<void> {
    return writeItemFields(transaction, itemIds, 'archived', { isArchived: isArchived ? 1 : 0 });
}

export function moveItemsToTrash(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<void> {
    return writeItemFields(transaction, itemIds, 'deleted', { deletedAt: transaction.time });
}

export function restoreItems(transaction: Transaction, itemIds: readonly string[]): Promise<void> {
    return writeItemFields(transaction, itemIds, 'deleted', { deletedAt: null });
}

/** Returns an item that was saved again to the top of the library, with its edits. */
export async function resaveItem(
    transaction: Transaction,
    itemId: string,
    savedTime: number
): Promise<void> {
    await writeItemFields(transaction, [itemId], 'saved', { lastSavedAt: savedTime });
    await updateSortKey(transaction, itemId, savedTime);
    await setItemsArchived(transaction, [itemId], false);
    await restoreItems(transaction, [itemId]);
}
