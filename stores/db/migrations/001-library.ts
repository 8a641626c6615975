/** Times are milliseconds since the Unix epoch. Paths are relative to the app's file store. */
export const CREATE_LIBRARY = `
-- Derived from topic_records.
CREATE TABLE topics (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    name_key TEXT NOT NULL UNIQUE,
    created_by TEXT NOT NULL
);

CREATE TABLE items (
    id TEXT PRIMARY KEY,
    -- Orders every list and is the rowid of the search row; derived from last_saved_at.
    sort_key INTEGER NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    kind_filter TEXT GENERATED ALWAYS AS (iif(kind = 'post', 'web', kind)),
    created_at INTEGER NOT NULL,
    last_saved_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    -- By this device's clock: for another device's deletion, the time of its arrival.
    deleted_at INTEGER,
    is_archived INTEGER NOT NULL DEFAULT 0,
    list TEXT GENERATED ALWAYS AS (
        iif(deleted_at IS NULL, iif(is_archived, 'archive', 'library'), 'trash')),
    color TEXT,
    topic_id TEXT,
    topic_source TEXT NOT NULL DEFAULT 'auto',
    language TEXT NOT NULL,
    reading_position REAL NOT NULL DEFAULT 0,
    -- The four statuses belong to this device and do not sync.
    page_status TEXT NOT NULL DEFAULT 'none',
    text_status TEXT NOT NULL DEFAULT 'unchecked',
    ocr_status TEXT NOT NULL DEFAULT 'none',
    sort_status TEXT NOT NULL DEFAULT 'pending',
    fetched_at INTEGER,
    cover_path TEXT,
    cover_width INTEGER,
    cover_height INTEGER,
    title TEXT NOT NULL,
    title_source TEXT NOT NULL,
    url TEXT,
    -- Never changes, because a link's sync key is derived from it.
    link_key TEXT,
    site_name TEXT,
    developer TEXT,
    community TEXT,
    note TEXT
);
CREATE UNIQUE INDEX items_by_link_key ON items (link_key) WHERE link_key IS NOT NULL;
CREATE INDEX items_by_archive ON items (is_archived, sort_key) WHERE deleted_at IS NULL;
CREATE INDEX items_by_kind ON items (kind_filter, is_archived, sort_key) WHERE deleted_at IS NULL;
CREATE INDEX items_by_color ON items (color, is_archived, sort_key) WHERE deleted_at IS NULL;
CREATE INDEX items_by_topic ON items (topic_id, deleted_at, is_archived, sort_key);
CREATE INDEX items_by_topic_and_kind ON items (topic_id, kind_filter, is_archived, sort_key)
    WHERE deleted_at IS NULL;
CREATE INDEX items_by_creation ON items (created_at) WHERE deleted_at IS NULL;
CREATE INDEX items_to_classify ON items (sort_status, deleted_at) WHERE sort_status <> 'done';
CREATE INDEX unread_screenshots ON items (deleted_at)
    WHERE kind = 'screenshot' AND ocr_status = 'none';
CREATE INDEX items_in_trash ON items (deleted_at) WHERE deleted_at IS NOT NULL;
-- Lets a search filter and count its matches without reading their rows.
CREATE INDEX items_for_search ON items (sort_key, is_archived, color, kind) WHERE deleted_at IS NULL;

-- Derived from items. topic_id is '' for the items without a topic.
CREATE TABLE item_counts (
    topic_id TEXT NOT NULL,
    list TEXT NOT NULL,
    item_count INTEGER NOT NULL,
    PRIMARY KEY (topic_id, list)
) WITHOUT ROWID;
CREATE TRIGGER count_inserted_item AFTER INSERT ON items BEGIN
    INSERT INTO item_counts VALUES (coalesce(new.topic_id, ''), new.list, 1)
    ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;
CREATE TRIGGER count_deleted_item AFTER DELETE ON items BEGIN
    UPDATE item_counts SET item_count = item_count - 1
    WHERE topic_id = coalesce(old.topic_id, '') AND list = old.list;
END;
CREATE TRIGGER count_moved_item AFTER UPDATE OF topic_id, is_archived, deleted_at ON items
WHEN new.topic_id IS NOT old.topic_id OR new.list <> old.list BEGIN
    UPDATE item_counts SET item_count = item_count - 1
    WHERE topic_id = coalesce(old.topic_id, '') AND list = old.list;
    INSERT INTO item_counts VALUES (coalesce(new.topic_id, ''), new.list, 1)
    ON CONFLICT DO UPDATE SET item_count = item_count + 1;
END;

-- Long text is kept apart, so that lists never read it. Every item has one row.
CREATE TABLE item_texts (
    item_id TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    word_count INTEGER NOT NULL DEFAULT 0,
    ocr_text TEXT,
    body_text TEXT,
    blocks_json TEXT
);

CREATE TABLE attachments (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    position INTEGER NOT NULL,
    local_path TEXT NOT NULL,
    thumbnail_path TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    mime TEXT NOT NULL
);
CREATE INDEX attachments_by_item ON attachments (item_id, position);

-- A tag's identity is its item and label key, so the same tag added on two devices is one tag.
CREATE TABLE tags (
    item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    label_key TEXT NOT NULL,
    label TEXT NOT NULL,
    position INTEGER NOT NULL,
    source TEXT NOT NULL,
    -- A removed tag with source 'user' was removed by the user, and classification cannot add it.
    is_removed INTEGER NOT NULL,
    -- Set by a removal throughout the library: the tag's new label, or '' when it was deleted.
    replaced_by TEXT,
    -- A copy of items.sort_key, so that tags_by_label holds a tag's items in list order.
    item_sort_key INTEGER,
    PRIMARY KEY (item_id, label_key)
) WITHOUT ROWID;
CREATE INDEX tags_by_label ON tags (label_key, item_sort_key, label) WHERE is_removed = 0;
CREATE INDEX replaced_tags ON tags (label_key) WHERE replaced_by IS NOT NULL;

CREATE TRIGGER copy_sort_key_to_new_tag AFTER INSERT ON tags BEGIN
    UPDATE tags SET item_sort_key = (SELECT sort_key FROM items WHERE id = new.item_id)
    WHERE item_id = new.item_id AND label_key = new.label_key;
END;
CREATE TRIGGER copy_new_sort_key_to_tags AFTER UPDATE OF sort_key ON items
WHEN new.sort_key <> old.sort_key BEGIN
    UPDATE tags SET item_sort_key = new.sort_key WHERE item_id = new.id;
END;

-- Derived from tags. use_count includes archived and trashed items.
CREATE TABLE tag_counts (label_key TEXT PRIMARY KEY, use_count INTEGER NOT NULL) WITHOUT ROWID;
CREATE TRIGGER count_inserted_tag AFTER INSERT ON tags WHEN NOT new.is_removed BEGIN
    INSERT INTO tag_counts VALUES (new.label_key, 1)
    ON CONFLICT DO UPDATE SET use_count = use_count + 1;
END;
CREATE TRIGGER count_deleted_tag AFTER DELETE ON tags WHEN NOT old.is_removed BEGIN
    UPDATE tag_counts SET use_count = use_count - 1 WHERE label_key = old.label_key;
END;
CREATE TRIGGER count_updated_tag AFTER UPDATE OF is_removed ON tags
WHEN new.is_removed <> old.is_removed BEGIN
    INSERT INTO tag_counts VALUES (new.label_key, iif(new.is_removed, -1, 1))
    ON CONFLICT DO UPDATE SET use_count = use_count + excluded.use_count;
END;
CREATE TRIGGER delete_unused_tag_count AFTER UPDATE ON tag_counts WHEN new.use_count = 0 BEGIN
    DELETE FROM tag_counts WHERE label_key = new.label_key;
END;

CREATE TABLE summaries (
    item_id TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE,
    -- The state of the latest request belongs to this device; the other columns sync.
    state TEXT NOT NULL,
    points_json TEXT NOT NULL DEFAULT '[]',
    is_sampled INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER
);
CREATE INDEX running_summaries ON summaries (state) WHERE state = 'running';

CREATE TABLE settings (name TEXT PRIMARY KEY, is_enabled INTEGER NOT NULL) WITHOUT ROWID;

CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    trial_start INTEGER,
    receipts_json TEXT NOT NULL
);

-- The version of each synced field group. clock ends with the id of the author replica.
CREATE TABLE field_versions (
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    field_group TEXT NOT NULL,
    rank INTEGER NOT NULL,
    clock TEXT NOT NULL,
    PRIMARY KEY (record_type, record_id, field_group)
) WITHOUT ROWID;

-- One row per item, which stays as its tombstone after a purge.
CREATE TABLE item_records (
    sync_key TEXT PRIMARY KEY,
    item_id TEXT UNIQUE,
    -- Version vectors: the user's edits of the item, and those that its purges had seen.
    edits_json TEXT,
    purged_edits_json TEXT,
    trash_clock TEXT,
    -- The synced value behind items.topic_id. It may name a merged, deleted or missing topic.
    assigned_topic_id TEXT,
    note_versions_json TEXT
);
CREATE INDEX item_records_by_topic ON item_records (assigned_topic_id)
    WHERE assigned_topic_id IS NOT NULL;

-- Every topic that any device has created, merged and deleted ones included.
CREATE TABLE topic_records (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_by TEXT NOT NULL,
    name_keys_json TEXT NOT NULL,
    successor_id TEXT,
    -- Derived: the row of topics that holds the items, and whether this record still names it.
    resolved_id TEXT,
    is_live INTEGER NOT NULL DEFAULT 0
) WITHOUT ROWID;

-- tokens holds every searched word, and those of title, tags and topic again with a prefix.
CREATE VIRTUAL TABLE item_search USING fts5 (
    tokens,
    content = '', contentless_delete = 1, detail = none, prefix = '1 2 3 4', tokenize = 'ascii'
);
CREATE TABLE stale_search_rows (
    item_id TEXT PRIMARY KEY REFERENCES items ON DELETE CASCADE
) WITHOUT ROWID;

-- The remaining tables belong to this device.
CREATE TABLE jobs (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    item_id TEXT NOT NULL REFERENCES items ON DELETE CASCADE,
    type TEXT NOT NULL,
    priority INTEGER NOT NULL,
    resource TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    run_after INTEGER NOT NULL DEFAULT 0,
    -- Set once a page job has stored its page, so that a retry downloads only the cover.
    cover_urls_json TEXT,
    UNIQUE (item_id, type)
);
CREATE INDEX jobs_by_priority ON jobs (type, priority DESC, id, run_after, resource);
CREATE INDEX delayed_jobs ON jobs (run_after) WHERE run_after > 0;

CREATE TABLE replica (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    device_id TEXT NOT NULL,
    replica_id TEXT NOT NULL,
    edit_number INTEGER NOT NULL DEFAULT 0,
    -- How far the fastest clock among the user's devices is ahead of this one.
    clock_offset INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE pending_records (
    id INTEGER PRIMARY KEY,
    record_type TEXT NOT NULL,
    record_key TEXT NOT NULL,
    includes_texts INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0,
    UNIQUE (record_type, record_key)
);

-- The sync cursor. The counts are set for the files that this database has uploaded.
CREATE TABLE change_files (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    is_confirmed INTEGER NOT NULL DEFAULT 1,
    byte_count INTEGER NOT NULL DEFAULT 0,
    record_count INTEGER NOT NULL DEFAULT 0,
    current_count INTEGER NOT NULL DEFAULT 0,
    has_purged_content INTEGER NOT NULL DEFAULT 0
);

CREATE TABLE uploaded_records (
    record_type TEXT NOT NULL,
    record_key TEXT NOT NULL,
    file_id INTEGER NOT NULL REFERENCES change_files ON DELETE CASCADE,
    includes_texts INTEGER NOT NULL,
    is_current INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (record_type, record_key, file_id)
) WITHOUT ROWID;
CREATE INDEX uploaded_records_by_file ON uploaded_records (file_id);

-- name is the file's name in the cloud. A row without an item is to be deleted from the cloud.
CREATE TABLE media_files (
    name TEXT PRIMARY KEY,
    item_id TEXT REFERENCES items ON DELETE SET NULL,
    path TEXT NOT NULL,
    is_original INTEGER NOT NULL,
    saved_at INTEGER NOT NULL,
    state TEXT NOT NULL,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    retry_time INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX media_files_by_item ON media_files (item_id);
CREATE INDEX queued_media_files
    ON media_files (state, is_original, retry_time, saved_at DESC, item_id)
    WHERE state <> 'synced' AND item_id IS NOT NULL;

CREATE TABLE imported_inbox_entries (entry_id TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE unreferenced_files (path TEXT PRIMARY KEY, is_reserved INTEGER NOT NULL) WITHOUT ROWID;
CREATE TABLE device_state (name TEXT PRIMARY KEY, value_json TEXT NOT NULL) WITHOUT ROWID;
`;
