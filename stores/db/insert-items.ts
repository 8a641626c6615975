import type { ContentBlock } from '@/utils/content-blocks';
import type { ItemColor } from '@/utils/item-colors';
import type { ItemKind } from '@/utils/item-kinds';
import { yieldWhenDue } from '@/utils/time-slicing';
import { TITLE_SOURCES, type TitleSource } from './field-groups';
import { createVersionRow, SOURCE_RANKS, type WriteSource } from './field-versions';
import { createClockValue } from './hybrid-clock';
import { createTextFields } from './item-edits';
import type { Attachment, Cover } from './item-types';
import { enqueueJobs, JOB_PRIORITIES, JOB_TYPES, type JobPriority, type JobType } from './jobs';
import { allocateSortKeys } from './sort-keys';
import { insertItemRecords } from './sync/item-records';
import { enqueueRecords } from './sync/pending-records';
import { getSyncTime } from './sync/replica';
import { createTagRows, getTagFieldGroup, type NewTag } from './tags';
import { findOrCreateTopic } from './topics';
import { insertRows, type Transaction } from './transaction';

export interface NewItem {
    id: string;
    kind: ItemKind;
    /** Empty for an item without a title, such as a photo. */
    title: string;
    titleSource: TitleSource;
    language: string;
    createdAt: number;
    /** Defaults to `createdAt`. */
    lastSavedAt?: number;
    url?: string | null;
    /** Set for a link, and unique. A quotation's source `url` has none and is not fetched. */
    linkKey?: string | null;
    siteName?: string | null;
    developer?: string | null;
    community?: string | null;
    cover?: Cover | null;
    /** When the link's page was read. Without it, the page job is queued. */
    fetchedAt?: number | null;
    bodyText?: string | null;
    blocks?: readonly ContentBlock[] | null;
    ocrText?: string | null;
    note?: string | null;
    /** A topic that does not exist yet is created. A `null` name is a topic that was cleared. */
    topic?: { name: string | null; source: WriteSource } | null;
    tags?: readonly NewTag[];
    color?: ItemColor | null;
    isArchived?: boolean;
    deletedAt?: number | null;
    readingPosition?: number;
    attachments?: readonly Attachment[];
}

/** Page and OCR jobs queue the classification job when they finish. */
function getFirstJobType(item: NewItem): JobType | null {
    if (item.linkKey && !item.fetchedAt) return 'page';
    if (item.kind === 'screenshot' && typeof item.ocrText !== 'string') return 'ocr';
    return item.topic && item.tags?.length ? null : 'classification';
}

/**
 * Returns the rank of each field group that `item` sets. A group at its default gets no version, so
 * it cannot override an edit when sync merges two saves of one link.
 */
function getInitialRanks(item: NewItem): [fieldGroup: string, rank: number][] {
    const ranks: [string, number][] = [
        ['origin', 0],
        ['saved', 0],
        ['title', TITLE_SOURCES.indexOf(item.titleSource)],
        ['page', Number(Boolean(item.fetchedAt))],
    ];
    if (item.attachments?.length) ranks.push(['attachments', 0]);
    if (item.bodyText) ranks.push(['text', 0]);
    if (typeof item.ocrText === 'string') ranks.push(['ocr', 0]);
    if (item.note) ranks.push(['note', 0]);
    if (item.topic) ranks.push(['topic', SOURCE_RANKS[item.topic.source]]);
    if (item.color) ranks.push(['color', 0]);
    if (item.isArchived) ranks.push(['archived', 0]);
    // Saving a link outranks an earlier deletion of it on another device.
    if (item.deletedAt || item.linkKey) ranks.push(['deleted', 0]);
    if (item.readingPosition) ranks.push(['reading', 0]);
    return ranks;
}

async function insertItemRows(transaction: Transaction, items: readonly NewItem[]): Promise<void> {
    const sortKeys = await allocateSortKeys(
        transaction,
        items.map((item) => item.lastSavedAt ?? item.createdAt)
    );
    const topicIds = new Map<string, string | null>();
    const rows = [];
    for (const [index, item] of items.entries()) {
        const { name, source = 'auto' } = item.topic ?? {};
        if (name && !topicIds.has(name)) {
            topicIds.set(name, await findOrCreateTopic(transaction, name, source));
        }
        const jobType = getFirstJobType(item);
        const finishedOcrStatus = typeof item.ocrText === 'string' ? 'done' : 'none';
        const finishedPageStatus = item.linkKey ? 'done' : 'none';
        rows.push({
            id: item.id,
            sort_key: sortKeys[index] ?? null,
            kind: item.kind,
            title: item.title,
            title_source: item.titleSource,
            language: item.language,
            created_at: item.createdAt,
            last_saved_at: item.lastSavedAt ?? item.createdAt,
            updated_at: transaction.time,
            url: item.url ?? null,
            link_key: item.linkKey ?? null,
            site_name: item.siteName ?? null,
            developer: item.developer ?? null,
            community: item.community ?? null,
            cover_path: item.cover?.path ?? null,
            cover_width: item.cover?.width ?? null,
            cover_height: item.cover?.height ?? null,
            fetched_at: item.fetchedAt ?? null,
            note: item.note || null,
            topic_id: topicIds.get(name ?? '') ?? null,
            topic_source: source,
            color: item.color ?? null,
            is_archived: item.isArchived ?? false,
            deleted_at: item.deletedAt ?? null,
            reading_position: item.readingPosition ?? 0,
            page_status: jobType === 'page' ? 'pending' : finishedPageStatus,
            ocr_status: jobType === 'ocr' ? 'pending' : finishedOcrStatus,
            sort_status: jobType ? 'pending' : 'done',
        });
    }
    await insertRows(transaction, 'INSERT INTO items', rows);
}

async function insertTextRows(transaction: Transaction, items: readonly NewItem[]): Promise<void> {
    const rows = [];
    for (const item of items) {
        const fields = await createTextFields(item.bodyText || null, item.blocks ?? null);
        rows.push({
            item_id: item.id,
            word_count: fields.wordCount,
            ocr_text: item.ocrText ?? null,
            body_text: fields.bodyText,
            blocks_json: fields.blocksJson,
        });
    }
    await insertRows(transaction, 'INSERT INTO item_texts', rows);
}

async function insertAttachmentRows(
    transaction: Transaction,
    items: readonly NewItem[]
): Promise<void> {
    const rows = items.flatMap((item) =>
        (item.attachments ?? []).map((attachment, position) => ({
            id: attachment.id,
            item_id: item.id,
            position,
            local_path: attachment.localPath,
            thumbnail_path: attachment.thumbnailPath,
            width: attachment.width,
            height: attachment.height,
            mime: attachment.mime,
        }))
    );
    await insertRows(transaction, 'INSERT INTO attachments', rows);
}

async function insertTagAndVersionRows(
    transaction: Transaction,
    items: readonly NewItem[]
): Promise<void> {
    const clock = createClockValue(await getSyncTime(transaction), transaction.replicaId, null);
    const tagRows = [];
    const versionRows = [];
    for (const item of items) {
        const ranks = getInitialRanks(item);
        for (const tagRow of createTagRows(item.id, item.tags ?? [])) {
            tagRows.push(tagRow);
            ranks.push([getTagFieldGroup(tagRow.label_key), SOURCE_RANKS[tagRow.source]]);
        }
        for (const [fieldGroup, rank] of ranks) {
            versionRows.push(createVersionRow('item', item.id, fieldGroup, { rank, clock }));
        }
        await yieldWhenDue();
    }
    await insertRows(transaction, 'INSERT INTO tags', tagRows);
    await insertRows(transaction, 'INSERT INTO field_versions', versionRows);
}

/**
 * Adds `items` with a fixed number of statements and queues the first job of each. Pass a few
 * hundred at most per transaction. Rejects when an id or link key is already in use.
 */
export async function insertItems(
    transaction: Transaction,
    items: readonly NewItem[],
    priority: JobPriority = JOB_PRIORITIES.newSave
): Promise<void> {
    await insertItemRows(transaction, items);
    await insertTextRows(transaction, items);
    await insertAttachmentRows(transaction, items);
    await insertTagAndVersionRows(transaction, items);
    await insertItemRecords(transaction, items);
    await enqueueRecords(transaction, 'item', getIds(items), { includesTexts: true });
    for (const jobType of JOB_TYPES) {
        const jobItems = items.filter((item) => getFirstJobType(item) === jobType);
        await enqueueJobs(transaction, jobType, getIds(jobItems), priority);
    }
    transaction.reportChange(['membership', 'search'], getIds(items));
}

function getIds(items: readonly NewItem[]): string[] {
    return items.map((item) => item.id);
}
