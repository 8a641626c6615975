import uniqBy from 'lodash/uniqBy';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { recordFieldWrite, SOURCE_RANKS, type WriteSource } from './field-versions';
import { filterExistingItemIds } from './item-fields';
import { IN_JSON_ARRAY, selectValues, type Transaction } from './transaction';

export interface NewTag {
    label: string;
    source: WriteSource;
    isRemoved?: boolean;
    /** For a removal throughout the library: the tag's new label, or '' when it was deleted. */
    replacedBy?: string | null;
}

export type TagRow = {
    item_id: string;
    label_key: string;
    label: string;
    position: number;
    source: WriteSource;
    is_removed: boolean;
    replaced_by: string | null;
};

/** Each tag of an item is versioned as a field group of its own. */
export function getTagFieldGroup(labelKey: string): string {
    return `tag:${labelKey}`;
}

/** Returns the rows of a new item's `tags`, without empty labels and repeats. */
export function createTagRows(itemId: string, tags: readonly NewTag[]): TagRow[] {
    const rows = tags.map((tag, position) => ({
        item_id: itemId,
        label_key: getLabelKey(tag.label),
        label: cleanLabel(tag.label),
        position,
        source: tag.source,
        is_removed: tag.isRemoved ?? false,
        replaced_by: tag.replacedBy ?? null,
    }));
    return uniqBy(rows, 'label_key').filter((row) => row.label !== '');
}

/**
 * Adds `tag` to the items or, with `isRemoved`, removes it. With the source `auto`, a tag that the
 * user added or removed stays as it is.
 */
export async function writeTag(
    transaction: Transaction,
    itemIds: readonly string[],
    { label, source, isRemoved = false, replacedBy }: NewTag,
    { isUserEdit } = { isUserEdit: source === 'user' }
): Promise<void> {
    const labelKey = getLabelKey(label);
    if (labelKey === '') return;
    const acceptedIds = await recordFieldWrite(transaction, {
        recordType: 'item',
        recordIds: await filterExistingItemIds(transaction, itemIds),
        fieldGroup: getTagFieldGroup(labelKey),
        rank: SOURCE_RANKS[source],
        isUserEdit,
    });
    await transaction.runStatement(
        `INSERT INTO tags (item_id, label_key, label, source, is_removed, replaced_by, position)
         SELECT value, ?, ?, ?, ?, ?,
            (SELECT coalesce(max(position) + 1, 0) FROM tags WHERE item_id = value)
         FROM json_each(?) WHERE true
         ON CONFLICT DO UPDATE SET label = excluded.label, source = excluded.source,
            is_removed = excluded.is_removed,
            replaced_by = iif(excluded.is_removed, coalesce(excluded.replaced_by, replaced_by), NULL),
            position = iif(is_removed, excluded.position, position)`,
        [
            labelKey,
            cleanLabel(label),
            source,
            Number(isRemoved),
            replacedBy ?? null,
            JSON.stringify(acceptedIds),
        ]
    );
    transaction.reportChange(['tags', 'search'], acceptedIds);
}

/** A change of a tag throughout the library is no edit of its items, so it revives no purged one. */
const LIBRARY_WIDE = { isUserEdit: false };

function getTaggedItemIds(transaction: Transaction, label: string): Promise<string[]> {
    return selectValues(
        transaction,
        'SELECT item_id AS value FROM tags WHERE label_key = ? AND is_removed = 0',
        [getLabelKey(label)]
    );
}

/** Removes a tag from every item. */
export async function deleteTag(transaction: Transaction, label: string): Promise<void> {
    const itemIds = await getTaggedItemIds(transaction, label);
    await writeTag(
        transaction,
        itemIds,
        { label, source: 'user', isRemoved: true, replacedBy: '' },
        LIBRARY_WIDE
    );
}

/** Renames a tag on every item. Renaming onto an existing tag merges the two. */
export async function renameTag(
    transaction: Transaction,
    label: string,
    newLabel: string
): Promise<void> {
    if (getLabelKey(newLabel) === '') throw new RangeError('newLabel is empty');
    const itemIds = await getTaggedItemIds(transaction, label);
    if (getLabelKey(label) !== getLabelKey(newLabel)) {
        await writeTag(
            transaction,
            itemIds,
            { label, source: 'user', isRemoved: true, replacedBy: cleanLabel(newLabel) },
            LIBRARY_WIDE
        );
    }
    await writeTag(transaction, itemIds, { label: newLabel, source: 'user' }, LIBRARY_WIDE);
    // A card shows only the first tags, so the new label takes the position of the old one.
    await transaction.runStatement(
        `UPDATE tags SET position = min(tags.position, old_tags.position) FROM tags AS old_tags
         WHERE tags.label_key = ? AND old_tags.label_key = ? AND old_tags.item_id = tags.item_id
            AND tags.item_id ${IN_JSON_ARRAY}`,
        [getLabelKey(newLabel), getLabelKey(label), JSON.stringify(itemIds)]
    );
}
