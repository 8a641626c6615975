import type { Classification } from '@/services/local-model';
import { setItemsTopic } from '@/stores/db/item-edits';
import type { Item } from '@/stores/db/item-types';
import { getItemTags, type ItemTag } from '@/stores/db/known-labels';
import { writeTag } from '@/stores/db/tags';
import type { RowReader, Transaction } from '@/stores/db/transaction';
import { getLabelKey } from '@/utils/label-key';
import { LIMITS } from '@/utils/limits';
import { getKeyVariants } from './label-keys';
import { resolveTag, resolveTopic } from './resolve-labels';

/** Leaves out repeats and what the user added to or removed from the item, in any spelling. */
async function selectTags(
    reader: RowReader,
    suggestedLabels: readonly string[],
    itemTags: readonly ItemTag[]
): Promise<string[]> {
    const usedKeys = new Set(itemTags.filter((tag) => tag.source === 'user').map((tag) => tag.key));
    const labels = [];
    for (const suggestedLabel of suggestedLabels) {
        if (labels.length === LIMITS.automaticTagCount) break;
        const label = await resolveTag(reader, suggestedLabel);
        if (!label || getKeyVariants(label).some((key) => usedKeys.has(key))) continue;
        usedKeys.add(getLabelKey(label));
        labels.push(label);
    }
    return labels;
}

async function replaceAutomaticTags(
    transaction: Transaction,
    itemId: string,
    suggestedLabels: readonly string[]
): Promise<void> {
    const itemTags = await getItemTags(transaction, itemId);
    const labels = await selectTags(transaction, suggestedLabels, itemTags);
    const newKeys = labels.map(getLabelKey);
    for (const { key, label, source, isRemoved } of itemTags) {
        if (source === 'user' || isRemoved || newKeys.includes(key)) continue;
        await writeTag(transaction, [itemId], { label, source: 'auto', isRemoved: true });
    }
    for (const label of labels) await writeTag(transaction, [itemId], { label, source: 'auto' });
}

/** `item` must have been read in `transaction`, so that edits made during the inference count. */
export async function saveClassification(
    transaction: Transaction,
    item: Item,
    { topic, tags }: Classification
): Promise<void> {
    // Resolving may create the topic, which would stay empty beside the user's own.
    const topicId = item.topicSource === 'user' ? null : await resolveTopic(transaction, topic);
    if (topicId !== null) await setItemsTopic(transaction, [item.id], topicId, 'auto');
    await replaceAutomaticTags(transaction, item.id, tags);
}
