import { FIELD_GROUP_SCHEMAS } from '@/stores/db/field-groups';
import type { FieldVersion } from '@/stores/db/field-versions';
import { ATTACHMENTS_JSON } from '@/stores/db/item-json';
import { getTagFieldGroup } from '@/stores/db/tags';
import { IN_JSON_ARRAY, type RowReader, selectObjects } from '@/stores/db/transaction';
import { getMediaFileName } from '@/utils/media-paths';
import {
    type ItemFields,
    type ItemRecord,
    type ItemState,
    SYNCED_GROUP_SCHEMAS,
    SYNCED_GROUPS,
    type SyncedGroup,
} from './sync-records';

/** The record of an item in this database, with the columns that do not sync. */
export interface StoredItemRecord {
    record: ItemRecord;
    sortKey: number | null;
    deletedAt: number | null;
}

interface ItemRecordRow extends Omit<StoredItemRecord, 'record'> {
    key: string;
    tombstone: ItemRecord['tombstone'];
    item: ItemRow | null;
}

interface ItemRow extends Pick<ItemState, 'id' | 'edits' | 'noteVersions'> {
    versions: Partial<Record<string, FieldVersion>>;
    tags: ItemState['tags'][number]['value'][];
    /** The fields of all groups but the long texts, with paths relative to the file store. */
    values: Record<string, unknown> & {
        coverPath: string | null;
        attachments: { localPath: string; thumbnailPath: string | null }[];
    };
}

/** Properties are in the order of the schemas, so that equal values have equal JSON. */
const ITEM_JSON = `json_object(
    'id', items.id, 'edits', json(edits_json), 'noteVersions', json(note_versions_json),
    'versions', (
        SELECT json_group_object(field_group, json_object('rank', rank, 'clock', clock))
        FROM field_versions WHERE record_type = 'item' AND record_id = items.id),
    'tags', (
        SELECT json_group_array(json_object('labelKey', label_key, 'label', label,
            'position', position, 'source', source, 'isRemoved', is_removed,
            'replacedBy', replaced_by))
        FROM tags WHERE item_id = items.id),
    'values', json_object(
        'url', url, 'linkKey', link_key, 'createdAt', created_at, 'language', language,
        'lastSavedAt', last_saved_at, 'title', title, 'titleSource', title_source, 'kind', kind,
        'siteName', site_name, 'developer', developer, 'community', community,
        'coverPath', cover_path, 'coverWidth', cover_width, 'coverHeight', cover_height,
        'fetchedAt', fetched_at, 'note', note, 'topicId', assigned_topic_id,
        'topicSource', topic_source, 'color', color, 'isArchived', is_archived,
        'isDeleted', deleted_at IS NOT NULL, 'readingPosition', reading_position,
        'attachments', ${ATTACHMENTS_JSON},
        'summary', (
            SELECT json_object('points', json(points_json), 'isSampled', is_sampled,
                'createdAt', summaries.created_at)
            FROM summaries WHERE item_id = items.id)))`;

const FIELD_NAMES = new Map<SyncedGroup, string[]>(
    SYNCED_GROUPS.map((group) => [group, Object.keys(SYNCED_GROUP_SCHEMAS[group].shape)])
);

function createFields({ versions, values }: ItemRow): ItemFields {
    const syncedValues: Record<string, unknown> = {
        ...values,
        coverPath: values.coverPath && getMediaFileName(values.coverPath),
        attachments: values.attachments.map((attachment) => ({
            ...attachment,
            localPath: getMediaFileName(attachment.localPath),
            thumbnailPath: attachment.thumbnailPath && getMediaFileName(attachment.thumbnailPath),
        })),
    };
    const fields: Record<string, unknown> = {};
    for (const [group, names] of FIELD_NAMES) {
        const version = versions[group];
        if (!version) continue;
        const value = Object.fromEntries(names.map((name) => [name, syncedValues[name] ?? null]));
        fields[group] = { ...version, value };
    }
    return fields as ItemFields;
}

function createItemState(row: ItemRow): ItemState {
    const tags = row.tags.flatMap((value) => {
        const version = row.versions[getTagFieldGroup(value.labelKey)];
        return version ? { ...version, value } : [];
    });
    return {
        id: row.id,
        edits: row.edits,
        fields: createFields(row),
        tags,
        noteVersions: row.noteVersions,
    };
}

/** Reads the records of `keys`. The long text groups have their versions, but `null` values. */
export async function readItemRecords(
    reader: RowReader,
    keys: readonly string[]
): Promise<StoredItemRecord[]> {
    const rows = await selectObjects<ItemRecordRow>(
        reader,
        `SELECT json_object('key', sync_key, 'sortKey', sort_key, 'deletedAt', deleted_at,
            'tombstone', iif(trash_clock IS NULL, NULL,
                json_object('edits', json(purged_edits_json), 'trashClock', trash_clock)),
            'item', iif(items.id IS NULL, NULL, ${ITEM_JSON})) AS json
         FROM item_records LEFT JOIN items ON items.id = item_records.item_id
         WHERE sync_key ${IN_JSON_ARRAY}`,
        [JSON.stringify(keys)]
    );
    return rows.map(({ key, item, tombstone, sortKey, deletedAt }) => ({
        record: { type: 'item', key, item: item && createItemState(item), tombstone },
        sortKey,
        deletedAt,
    }));
}

interface TextRow {
    key: string;
    bodyText: string | null;
    blocksJson: string | null;
    wordCount: number;
    ocrText: string | null;
}

/** Gives the records of `textKeys` their long texts, and takes those groups out of the others. */
export async function attachLongTexts(
    reader: RowReader,
    records: readonly ItemRecord[],
    textKeys: readonly string[]
): Promise<ItemRecord[]> {
    const rows = await reader.getRows<TextRow>(
        `SELECT sync_key AS key, body_text AS bodyText, blocks_json AS blocksJson,
            word_count AS wordCount, ocr_text AS ocrText
         FROM item_records JOIN item_texts USING (item_id) WHERE sync_key ${IN_JSON_ARRAY}`,
        [JSON.stringify(textKeys)]
    );
    const rowsByKey = new Map(rows.map((row) => [row.key, row]));
    return records.map((record) => {
        if (!record.item) return record;
        const { text, ocr, ...otherFields } = record.item.fields;
        const fields: ItemFields = otherFields;
        const row = rowsByKey.get(record.key);
        if (row && text) fields.text = { ...text, value: FIELD_GROUP_SCHEMAS.text.parse(row) };
        if (row && ocr) fields.ocr = { ...ocr, value: FIELD_GROUP_SCHEMAS.ocr.parse(row) };
        return { ...record, item: { ...record.item, fields } };
    });
}
