import type { ContentBlock } from '@/utils/content-blocks';
import type { ItemColor } from '@/utils/item-colors';
import type { ItemKind } from '@/utils/item-kinds';
import type { TitleSource } from './field-groups';
import type { WriteSource } from './field-versions';
import { ATTACHMENTS_JSON, COVER_JSON } from './item-json';
import type { Attachment, Cover } from './item-types';
import type { SummaryContent } from './summaries';
import type { NewTag } from './tags';
import { type RowReader, selectObjects, selectValues, toJsonBoolean } from './transaction';

/** What the HTML and CSV exports say about a link or a saved text. */
export interface ExportedItem {
    url: string | null;
    text: string | null;
    title: string;
    note: string | null;
    topic: string | null;
    tags: string[];
    color: ItemColor | null;
    isArchived: boolean;
    savedAt: number;
}

/** Everything about an item that does not belong to this device. */
export interface CompleteItem {
    id: string;
    kind: ItemKind;
    title: string;
    titleSource: TitleSource;
    language: string;
    createdAt: number;
    lastSavedAt: number;
    updatedAt: number;
    deletedAt: number | null;
    fetchedAt: number | null;
    url: string | null;
    /** `false` when `url` is only the source of a quotation. */
    isLink: boolean;
    siteName: string | null;
    developer: string | null;
    community: string | null;
    cover: Cover | null;
    bodyText: string | null;
    blocks: ContentBlock[] | null;
    ocrText: string | null;
    note: string | null;
    topic: { name: string | null; source: WriteSource } | null;
    tags: Required<NewTag>[];
    color: ItemColor | null;
    isArchived: boolean;
    readingPosition: number;
    attachments: Attachment[];
    summary: SummaryContent | null;
}

export interface CompleteTopic {
    id: string;
    name: string;
    createdBy: WriteSource;
    /** The label keys of its current and former names, and of the topics merged into it. */
    nameKeys: string[];
    isDeleted: boolean;
}

const SELECTIONS = {
    everything: 'ORDER BY sort_key',
    linksAndTexts: `WHERE deleted_at IS NULL AND (link_key IS NOT NULL OR kind = 'text')
        ORDER BY sort_key`,
    linksByTopic: `WHERE deleted_at IS NULL AND link_key IS NOT NULL
        ORDER BY (SELECT name_key FROM topics WHERE topics.id = topic_id) NULLS LAST, sort_key`,
};

const TOPIC_NAME = '(SELECT name FROM topics WHERE topics.id = topic_id)';
const FROM_ROW_IDS = `FROM json_each(?) AS row_ids
    CROSS JOIN items ON items.rowid = row_ids.value
    CROSS JOIN item_texts ON item_texts.item_id = items.id`;

/** A snapshot that stays complete while saves reorder the library. Rowids keep it small. */
export function getExportRowIds(
    reader: RowReader,
    selection: keyof typeof SELECTIONS
): Promise<number[]> {
    return selectValues(reader, `SELECT rowid AS value FROM items ${SELECTIONS[selection]}`);
}

export function getExportedItems(reader: RowReader, rowIds: number[]): Promise<ExportedItem[]> {
    return selectObjects(
        reader,
        `SELECT json_object('url', url, 'text', iif(kind = 'text', body_text, NULL), 'title', title,
            'note', note, 'topic', ${TOPIC_NAME}, 'color', color, 'savedAt', created_at,
            'isArchived', ${toJsonBoolean('is_archived')},
            'tags', (SELECT json_group_array(label ORDER BY position, label_key) FROM tags
                     WHERE tags.item_id = items.id AND is_removed = 0)) AS json
         ${FROM_ROW_IDS}`,
        [JSON.stringify(rowIds)]
    );
}

export function getCompleteItems(reader: RowReader, rowIds: number[]): Promise<CompleteItem[]> {
    return selectObjects(
        reader,
        `SELECT json_object('id', items.id, 'kind', kind, 'title', title,
            'titleSource', title_source, 'language', language, 'createdAt', created_at,
            'lastSavedAt', last_saved_at, 'updatedAt', updated_at, 'deletedAt', deleted_at,
            'fetchedAt', fetched_at, 'url', url, 'isLink', ${toJsonBoolean('link_key IS NOT NULL')},
            'siteName', site_name, 'developer', developer, 'community', community,
            'note', note, 'color', color, 'isArchived', ${toJsonBoolean('is_archived')},
            'readingPosition', reading_position,
            'cover', ${COVER_JSON},
            'topic', iif(topic_id IS NULL AND topic_source = 'auto', NULL,
                json_object('name', ${TOPIC_NAME}, 'source', topic_source)),
            'tags', (
                SELECT json_group_array(json_object('label', label, 'source', source,
                    'replacedBy', replaced_by,
                    'isRemoved', ${toJsonBoolean('is_removed')}) ORDER BY position, label_key)
                FROM tags WHERE tags.item_id = items.id),
            'attachments', ${ATTACHMENTS_JSON},
            'summary', (
                SELECT json_object('points', json(points_json), 'createdAt', summaries.created_at,
                    'isSampled', ${toJsonBoolean('is_sampled')})
                FROM summaries WHERE summaries.item_id = items.id
                    AND summaries.created_at IS NOT NULL),
            'ocrText', ocr_text, 'bodyText', body_text, 'blocks', json(blocks_json)) AS json
         ${FROM_ROW_IDS}`,
        [JSON.stringify(rowIds)]
    );
}

/** Returns the topics by name, and then the deleted ones. */
export function getCompleteTopics(reader: RowReader): Promise<CompleteTopic[]> {
    return selectObjects(
        reader,
        `WITH name_keys AS (
            SELECT coalesce(resolved_id, topic_records.id) AS topic_id,
                json_group_array(DISTINCT value ORDER BY value) AS keys_json
            FROM topic_records, json_each(name_keys_json) GROUP BY topic_id)
         SELECT json_object('id', id, 'name', coalesce(topics.name, records.name),
            'createdBy', coalesce(topics.created_by, records.created_by),
            'nameKeys', json(keys_json),
            'isDeleted', ${toJsonBoolean('resolved_id IS NULL')}) AS json
         FROM name_keys JOIN topic_records AS records ON records.id = topic_id
            LEFT JOIN topics USING (id)
         ORDER BY name_key NULLS LAST, id`
    );
}
