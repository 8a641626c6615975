/** Maps the model's words onto the library's topics and tags, so that no near-duplicates pile up. */
import { getTagLabels, getTagReplacement } from '@/stores/db/known-labels';
import { findOrCreateTopic, findTopicByName, findTopicIdByFormerName } from '@/stores/db/topics';
import type { RowReader, Transaction } from '@/stores/db/transaction';
import { getLabelKey } from '@/utils/label-key';
import { getKeyVariants } from './label-keys';

/** Returns `null` for the name of a topic that the user deleted. */
export async function resolveTopic(transaction: Transaction, name: string): Promise<string | null> {
    for (const key of getKeyVariants(name)) {
        const topic = await findTopicByName(transaction, key);
        const topicId = topic?.id ?? (await findTopicIdByFormerName(transaction, key));
        if (topicId !== undefined) return topicId;
    }
    return findOrCreateTopic(transaction, name, 'auto');
}

/**
 * Returns the library's spelling of `label`, following the user's renames, or `null` for a tag that
 * the user deleted from the library.
 */
export async function resolveTag(
    reader: RowReader,
    label: string,
    followedKeys: readonly string[] = []
): Promise<string | null> {
    // A label that the user typed as a new name is taken exactly.
    const keys = followedKeys.length === 0 ? getKeyVariants(label) : [getLabelKey(label)];
    for (const key of keys) {
        const replacement = await getTagReplacement(reader, key);
        if (replacement === '' || followedKeys.includes(key)) return null;
        if (replacement !== null) return resolveTag(reader, replacement, [...followedKeys, key]);
        const [existingLabel] = await getTagLabels(reader, [key], 1);
        if (existingLabel) return existingLabel;
    }
    return label;
}
