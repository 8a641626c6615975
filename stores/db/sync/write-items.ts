/** Writes merged items to their tables, with a fixed number of statements apart from long texts. */
import isEqual from 'lodash/isEqual';
import { FIELD_GROUP_RULES } from '@/stores/db/field-groups';
import { createVersionRow } from '@/stores/db/field-versions';
import { deleteSearchRows } from '@/stores/db/search-index';
import { allocateSortKeys } from '@/stores/db/sort-keys';
import { getTagFieldGroup } from '@/stores/db/tags';
import {
    type ChangeScope,
    IN_JSON_ARRAY,
    insertRows,
    type Transaction,
    upsertRows,
} from '@/stores/db/transaction';
import { getItemDirectory } from '@/utils/media-paths';
import type { StoredItemRecord } from './read-item-records';
import { type ItemState, SYNCED_GROUPS, type SyncedGroup } from './sync-records';

export interface ItemChange extends Omit<StoredItemRecord, 'record'> {
    key: string;
    /** `null` for an item that is new here. */
    before: ItemState | null;
    after: ItemState;
}

/** A merge returns the local object of every group that it leaves as it is. */
function hasChanged({ before, after }: ItemChange, group: SyncedGroup): boolean {
    return before?.fields[group] !== after.fields[group];
}

function getPath(item: ItemState, fileName: string | null): string | null {
    return fileName && `${getItemDirectory(item.id)}/${fileName}`;
}

function getIds(changes: readonly ItemChange[]): string[] {
    return changes.map((change) => change.after.id);
}

function deleteRows(
    transaction: Transaction,
    table: string,
    changes: readonly ItemChange[]
): Promise<void> {
    return transaction.runStatement(`DELETE FROM ${table} WHERE item_id ${IN_JSON_ARRAY}`, [
        JSON.stringify(getIds(changes)),
    ]);
}

async function writeItemRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    const movedChanges = changes.filter((change) => hasChanged(change, 'saved'));
    await deleteSearchRows(transaction, getIds(movedChanges));
    const sortKeys = await allocateSortKeys(
        transaction,
        movedChanges.map(({ after }) => after.fields.saved.value.lastSavedAt)
    );
    const newSortKeys = new Map(movedChanges.map((change, index) => [change, sortKeys[index]]));

    const rows = changes.map((change) => {
        const { origin, saved, title, page, note, topic, color, archived, deleted, reading } =
            change.after.fields;
        // The retention of another device's deletion starts at its arrival, by this device's clock.
        const deletedAt = hasChanged(change, 'deleted') ? transaction.time : change.deletedAt;
        return {
            id: change.after.id,
            sort_key: newSortKeys.get(change) ?? change.sortKey,
            updated_at: transaction.time,
            url: origin.value.url,
            link_key: origin.value.linkKey,
            created_at: origin.value.createdAt,
            language: origin.value.language,
            last_saved_at: saved.value.lastSavedAt,
            title: title.value.title,
            title_source: title.value.titleSource,
            kind: page.value.kind,
            site_name: page.value.siteName,
            developer: page.value.developer,
            community: page.value.community,
            cover_path: getPath(change.after, page.value.coverPath),
            cover_width: page.value.coverWidth,
            cover_height: page.value.coverHeight,
            fetched_at: page.value.fetchedAt,
            note: note?.value.note ?? null,
            topic_source: topic?.value.topicSource ?? 'auto',
            color: color?.value.color ?? null,
            is_archived: archived?.value.isArchived ?? 0,
            deleted_at: deleted?.value.isDeleted ? deletedAt : null,
            reading_position: reading?.value.readingPosition ?? 0,
        };
    });
    await upsertRows(transaction, 'items', 'id', rows);
}

/** Each long text is bound on its own, so that no JSON of a whole batch of pages is built. */
async function writeTextRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    await transaction.runStatement(
        'INSERT OR IGNORE INTO item_texts (item_id) SELECT value FROM json_each(?)',
        [JSON.stringify(getIds(changes))]
    );
    for (const change of changes) {
        const { id, fields } = change.after;
        if (hasChanged(change, 'text')) {
            const { bodyText = null, blocksJson = null, wordCount = 0 } = fields.text?.value ?? {};
            // Invalid JSON would fail every query that reads the blocks, a backup's included.
            await transaction.runStatement(
                `UPDATE item_texts SET body_text = ?,
                    blocks_json = (SELECT text FROM (SELECT ? AS text) WHERE json_valid(text)),
                    word_count = ?
                 WHERE item_id = ?`,
                [bodyText, blocksJson, wordCount, id]
            );
        }
        if (hasChanged(change, 'ocr')) {
            await transaction.runStatement('UPDATE item_texts SET ocr_text = ? WHERE item_id = ?', [
                fields.ocr?.value.ocrText ?? null,
                id,
            ]);
        }
    }
}

async function writeAttachmentRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    if (changes.length === 0) return;
    await deleteRows(transaction, 'attachments', changes);
    const rows = changes.flatMap(({ after }) =>
        (after.fields.attachments?.value.attachments ?? []).map((attachment, position) => ({
            id: attachment.id,
            item_id: after.id,
            position,
            local_path: getPath(after, attachment.localPath),
            thumbnail_path: getPath(after, attachment.thumbnailPath),
            width: attachment.width,
            height: attachment.height,
            mime: attachment.mime,
        }))
    );
    await insertRows(transaction, 'INSERT INTO attachments', rows);
}

async function writeSummaryRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    if (changes.length === 0) return;
    await deleteRows(transaction, 'summaries', changes);
    const rows = changes.flatMap(({ after }) => {
        const summary = after.fields.summary?.value.summary;
        if (!summary) return [];
        return {
            item_id: after.id,
            state: 'ready',
            points_json: JSON.stringify(summary.points),
            is_sampled: summary.isSampled,
            created_at: summary.createdAt,
        };
    });
    await insertRows(transaction, 'INSERT INTO summaries', rows);
}

async function writeTagRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    if (changes.length === 0) return;
    await deleteRows(transaction, 'tags', changes);
    const rows = changes.flatMap(({ after }) =>
        after.tags.map(({ value }) => ({
            item_id: after.id,
            label_key: value.labelKey,
            label: value.label,
            position: value.position,
            source: value.source,
            is_removed: value.isRemoved,
            replaced_by: value.replacedBy,
        }))
    );
    await insertRows(transaction, 'INSERT INTO tags', rows);
    transaction.reportChange(['tags', 'search'], getIds(changes));
}

async function writeVersionRows(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    await transaction.runStatement(
        `DELETE FROM field_versions WHERE record_type = 'item' AND record_id ${IN_JSON_ARRAY}`,
        [JSON.stringify(getIds(changes))]
    );
    const rows = changes.flatMap(({ after: { id, fields, tags } }) => [
        ...Object.entries(fields).map(([group, version]) =>
            createVersionRow('item', id, group, version)
        ),
        ...tags.map((tag) =>
            createVersionRow('item', id, getTagFieldGroup(tag.value.labelKey), tag)
        ),
    ]);
    await insertRows(transaction, 'INSERT INTO field_versions', rows);
}

function getScopes(group: SyncedGroup): readonly ChangeScope[] {
    return group === 'attachments' || group === 'summary' ? [] : FIELD_GROUP_RULES[group].scopes;
}

/** Leaves `item_records`, `topic_id`, jobs and files to the caller. */
export async function writeItems(
    transaction: Transaction,
    changes: readonly ItemChange[]
): Promise<void> {
    const filterChanges = (group: SyncedGroup): ItemChange[] =>
        changes.filter((change) => hasChanged(change, group));
    await writeItemRows(transaction, changes);
    await writeTextRows(transaction, changes);
    await writeAttachmentRows(transaction, filterChanges('attachments'));
    await writeSummaryRows(transaction, filterChanges('summary'));
    await writeTagRows(
        transaction,
        changes.filter(({ before, after }) => !isEqual(before?.tags ?? [], after.tags))
    );
    await writeVersionRows(transaction, changes);

    transaction.reportChange([], getIds(changes));
    for (const group of SYNCED_GROUPS) {
        const itemIds = getIds(filterChanges(group));
        if (itemIds.length > 0) transaction.reportChange(getScopes(group), itemIds);
    }
}
