import groupBy from 'lodash/groupBy';
import type { TopicSummary } from '@/stores/db/label-queries';
import { getTagSummaryPage, TAG_PAGE_SIZE } from '@/stores/db/tag-summaries';
import { deleteTag, renameTag } from '@/stores/db/tags';
import { removeTopic, renameTopic } from '@/stores/db/topics';
import type { RowReader, Transaction } from '@/stores/db/transaction';
import { cleanLabel, getLabelKey } from '@/utils/label-key';
import { foldText } from '@/utils/text-folding';
import { yieldWhenDue } from '@/utils/time-slicing';

export type LabelType = 'topic' | 'tag';

/** A topic or a tag. The screen lists and edits both in the same way. */
export interface Label {
    type: LabelType;
    /** A topic's id, or a tag's key. */
    id: string;
    name: string;
    nameKey: string;
    foldedName: string;
    /** Items outside the archive and the trash. */
    itemCount: number;
    archivedCount: number;
    /** Absent for a tag, whose covers are read when its row is shown. */
    coverPaths?: readonly string[];
}

export function createTopicLabel(topic: TopicSummary): Label {
    const { name } = topic;
    return { ...topic, type: 'topic', nameKey: getLabelKey(name), foldedName: foldText(name) };
}

/**
 * Returns every tag, the most used first. It reads in pages, so that other work runs in between,
 * and ends with an incomplete list once `signal` is aborted.
 */
export async function readTagLabels(reader: RowReader, signal?: AbortSignal): Promise<Label[]> {
    const labels: Label[] = [];
    let pageSize: number;
    do {
        const page = await getTagSummaryPage(reader, labels.at(-1)?.id ?? '');
        for (const { key, label: name, ...counts } of page) {
            const foldedName = foldText(name);
            labels.push({ type: 'tag', id: key, name, nameKey: key, foldedName, ...counts });
        }
        pageSize = page.length;
        await yieldWhenDue();
    } while (pageSize === TAG_PAGE_SIZE && !signal?.aborted);
    // Integer keys are listed in ascending order, so this is a stable sort in linear time.
    const groups = Object.values(groupBy(labels, 'itemCount'));
    return groups.reverse().flat();
}

/** Returns the labels whose name contains `text`, ignoring case and accents. */
export function filterLabels(labels: readonly Label[], text: string): readonly Label[] {
    const foldedText = foldText(cleanLabel(text));
    if (foldedText === '') return labels;
    return labels.filter((label) => label.foldedName.includes(foldedText));
}

export function findLabelByName(labels: readonly Label[], name: string): Label | undefined {
    const nameKey = getLabelKey(name);
    return labels.find((label) => label.nameKey === nameKey);
}

export function renameLabel(transaction: Transaction, label: Label, name: string): Promise<void> {
    return label.type === 'topic'
        ? renameTopic(transaction, label.id, name)
        : renameTag(transaction, label.name, name);
}

/** Gives the items of `label` to `target`, which has the same type, and removes `label`. */
export function mergeLabel(transaction: Transaction, label: Label, target: Label): Promise<void> {
    return label.type === 'topic'
        ? removeTopic(transaction, label.id, target.id)
        : renameTag(transaction, label.name, target.name);
}

/** Takes `label` off all its items, which stay in the library. */
export function deleteLabel(transaction: Transaction, label: Label): Promise<void> {
    return label.type === 'topic'
        ? removeTopic(transaction, label.id, null)
        : deleteTag(transaction, label.name);
}
