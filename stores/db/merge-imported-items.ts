import { getLabelKey } from '@/utils/label-key';
import { yieldWhenDue } from '@/utils/time-slicing';
import { TITLE_SOURCES } from './field-groups';
import { SOURCE_RANKS } from './field-versions';
import type { NewItem } from './insert-items';
import { setItemNote, setItemsColor, setItemsTopic, setItemText, setItemTitle } from './item-edits';
import { type SummaryContent, setSummaryContent } from './summaries';
import { getTagFieldGroup, writeTag } from './tags';
import { findOrCreateTopic } from './topics';
import { IN_JSON_ARRAY, type Transaction } from './transaction';

/** What an import knows about the item `id`, which is already in the library. */
export type ImportedFields = Pick<
    NewItem,
    'id' | 'title' | 'titleSource' | 'note' | 'color' | 'topic' | 'tags' | 'bodyText' | 'blocks'
> & { summary?: SummaryContent | null };

/** The rank of each field group that has ever been written. */
type FieldRanks = Partial<Record<string, number>>;

async function getFieldRanks(
    transaction: Transaction,
    itemIds: readonly string[]
): Promise<Map<string, FieldRanks>> {
    const rows = await transaction.getRows<{ itemId: string; ranksJson: string }>(
        `SELECT record_id AS itemId, json_group_object(field_group, rank) AS ranksJson
         FROM field_versions WHERE record_type = 'item' AND record_id ${IN_JSON_ARRAY}
         GROUP BY record_id`,
        [JSON.stringify(itemIds)]
    );
    return new Map(rows.map(({ itemId, ranksJson }) => [itemId, JSON.parse(ranksJson)]));
}

/** Returns whether anything was written. */
async function mergeFields(
    transaction: Transaction,
    { id, title, titleSource, note, color, topic, tags, bodyText, blocks, summary }: ImportedFields,
    ranks: FieldRanks
): Promise<boolean> {
    let isChanged = false;
    function takeField(fieldGroup: string, rank = 0): boolean {
        if (rank <= (ranks[fieldGroup] ?? -1)) return false;
        isChanged = true;
        return true;
    }

    if (title && takeField('title', TITLE_SOURCES.indexOf(titleSource))) {
        await setItemTitle(transaction, id, title, titleSource);
    }
    if (note && takeField('note')) await setItemNote(transaction, id, note);
    if (color && takeField('color')) await setItemsColor(transaction, [id], color);
    if (bodyText && takeField('text')) await setItemText(transaction, id, bodyText, blocks);
    if (summary && takeField('summary')) await setSummaryContent(transaction, id, summary);
    if (topic?.name && takeField('topic', SOURCE_RANKS[topic.source])) {
        const topicId = await findOrCreateTopic(transaction, topic.name, topic.source);
        await setItemsTopic(transaction, [id], topicId, topic.source);
    }
    for (const tag of tags ?? []) {
        const labelKey = getLabelKey(tag.label);
        if (labelKey && takeField(getTagFieldGroup(labelKey), SOURCE_RANKS[tag.source])) {
            await writeTag(transaction, [id], tag);
        }
    }
    return isChanged;
}

/**
 * Gives saved items the imported fields that they never had, or that only automation has written.
 * A value that the user set, cleared or removed has a version of at least the same rank, so it
 * stays. Returns the ids of the changed items.
 */
export async function mergeImportedItems(
    transaction: Transaction,
    items: readonly ImportedFields[]
): Promise<string[]> {
    const ranksById = await getFieldRanks(
        transaction,
        items.map((item) => item.id)
    );
    const changedIds: string[] = [];
    for (const item of items) {
        const ranks = ranksById.get(item.id);
        if (ranks && (await mergeFields(transaction, item, ranks))) changedIds.push(item.id);
        await yieldWhenDue();
    }
    return changedIds;
}
