import type { ItemColor } from '@/utils/item-colors';
import {
    moveItemsToTrash,
    restoreItems,
    setItemsArchived,
    setItemsColor,
    setItemsTopic,
} from './item-edits';
import { resolveTopicId } from './topics';
import { IN_JSON_ARRAY, type Transaction, toJsonBoolean } from './transaction';

/** A user's edit that applies to one item or to thousands, and can be undone. */
export type BulkEdit =
    | { type: 'color'; color: ItemColor | null }
    | { type: 'topic'; topicId: string | null }
    | { type: 'archive'; isArchived: boolean }
    | { type: 'trash'; isInTrash: boolean };

export interface BulkEditStep {
    itemIds: readonly string[];
    edit: BulkEdit;
}

/** For each type, an SQL expression for the `BulkEdit` that sets an item's current value. */
const CURRENT_VALUE_EDITS: Record<BulkEdit['type'], string> = {
    color: `json_object('type', 'color', 'color', color)`,
    topic: `json_object('type', 'topic', 'topicId', topic_id)`,
    archive: `json_object('type', 'archive', 'isArchived', ${toJsonBoolean('is_archived')})`,
    trash: `json_object('type', 'trash', 'isInTrash', ${toJsonBoolean('deleted_at IS NOT NULL')})`,
};

async function writeStep(transaction: Transaction, { itemIds, edit }: BulkEditStep): Promise<void> {
    switch (edit.type) {
        case 'color':
            return setItemsColor(transaction, itemIds, edit.color);
        case 'topic': {
            const topicId = edit.topicId && (await resolveTopicId(transaction, edit.topicId));
            return setItemsTopic(transaction, itemIds, topicId, 'user');
        }
        case 'archive':
            return setItemsArchived(transaction, itemIds, edit.isArchived);
        case 'trash':
            return (edit.isInTrash ? moveItemsToTrash : restoreItems)(transaction, itemIds);
    }
}

/** Applies `edit` to `itemIds`, and returns the steps that `undoBulkEdit` takes. */
export async function applyBulkEdit(
    transaction: Transaction,
    itemIds: readonly string[],
    edit: BulkEdit
): Promise<BulkEditStep[]> {
    const rows = await transaction.getRows<{ editJson: string; itemIdsJson: string }>(
        `SELECT ${CURRENT_VALUE_EDITS[edit.type]} AS editJson, json_group_array(id) AS itemIdsJson
         FROM items WHERE id ${IN_JSON_ARRAY} GROUP BY editJson`,
        [JSON.stringify(itemIds)]
    );
    await writeStep(transaction, { itemIds, edit });
    return rows.map((row) => ({
        itemIds: JSON.parse(row.itemIdsJson),
        edit: JSON.parse(row.editJson),
    }));
}

export async function undoBulkEdit(
    transaction: Transaction,
    undoSteps: readonly BulkEditStep[]
): Promise<void> {
    for (const step of undoSteps) await writeStep(transaction, step);
}
