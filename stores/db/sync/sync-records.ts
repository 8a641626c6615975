/**
 * The records that travel between devices. Each is the sender's whole state of one item, topic or
 * setting, so records can be applied in any order and any number of times. See docs/sync.md.
 */
import { z } from 'zod';
import { entitlementSchema } from '@/stores/db/entitlement';
import { FIELD_GROUP_SCHEMAS } from '@/stores/db/field-groups';
import type { FieldVersion } from '@/stores/db/field-versions';
import { CLOCK_VALUE_PATTERN } from '@/stores/db/hybrid-clock';
import { parseWebUrl } from '@/utils/web-url';

/** Ids and file names become path segments, so none can hold a separator or start with a dot. */
const id = z.string().regex(/^\w[\w-]{0,63}$/);
const fileName = z.string().regex(/^\w[\w.-]{0,127}$/);

/** A time that a `Date` can hold. Formatting any other one throws. */
const time = z.int().min(-8.64e15).max(8.64e15);
const clock = z.string().regex(CLOCK_VALUE_PATTERN);
const source = z.enum(['auto', 'user']);
const replicaId = z.string().regex(/^[\da-f]{12}$/);
const versionVector = z.record(replicaId, z.number().int());

export interface Versioned<Value> extends FieldVersion {
    value: Value;
}

function createVersionedSchema<Value>(value: z.ZodType<Value>): z.ZodType<Versioned<Value>> {
    return z.object({ rank: z.number().int(), clock, value });
}

const attachment = z.object({
    id,
    localPath: fileName,
    thumbnailPath: fileName.nullable(),
    width: z.number(),
    height: z.number(),
    mime: z.string(),
});

/** The value of each field group in a record. Paths are relative to the item's directory. */
export const SYNCED_GROUP_SCHEMAS = {
    ...FIELD_GROUP_SCHEMAS,
    origin: FIELD_GROUP_SCHEMAS.origin.extend({
        url: z.string().refine(parseWebUrl).nullable(),
        createdAt: time,
    }),
    saved: z.object({ lastSavedAt: time }),
    page: FIELD_GROUP_SCHEMAS.page.extend({ coverPath: fileName.nullable() }),
    /** The time of a deletion does not travel, because the sender's clock may be wrong. */
    deleted: z.object({ isDeleted: z.literal([0, 1]) }),
    attachments: z.object({ attachments: z.array(attachment) }),
    summary: z.object({
        summary: z.object({
            points: z.array(z.string()),
            isSampled: z.literal([0, 1]),
            createdAt: z.number(),
        }),
    }),
};

const fieldsSchema = z.object({
    origin: createVersionedSchema(SYNCED_GROUP_SCHEMAS.origin),
    saved: createVersionedSchema(SYNCED_GROUP_SCHEMAS.saved),
    title: createVersionedSchema(SYNCED_GROUP_SCHEMAS.title),
    page: createVersionedSchema(SYNCED_GROUP_SCHEMAS.page),
    text: createVersionedSchema(SYNCED_GROUP_SCHEMAS.text).optional(),
    ocr: createVersionedSchema(SYNCED_GROUP_SCHEMAS.ocr).optional(),
    note: createVersionedSchema(SYNCED_GROUP_SCHEMAS.note).optional(),
    topic: createVersionedSchema(SYNCED_GROUP_SCHEMAS.topic).optional(),
    color: createVersionedSchema(SYNCED_GROUP_SCHEMAS.color).optional(),
    archived: createVersionedSchema(SYNCED_GROUP_SCHEMAS.archived).optional(),
    deleted: createVersionedSchema(SYNCED_GROUP_SCHEMAS.deleted).optional(),
    reading: createVersionedSchema(SYNCED_GROUP_SCHEMAS.reading).optional(),
    attachments: createVersionedSchema(SYNCED_GROUP_SCHEMAS.attachments).optional(),
    summary: createVersionedSchema(SYNCED_GROUP_SCHEMAS.summary).optional(),
});

const tagSchema = z.object({
    labelKey: z.string(),
    label: z.string(),
    position: z.number().int(),
    source,
    isRemoved: z.literal([0, 1]),
    replacedBy: z.string().nullable(),
});

const noteVersionsSchema = z.object({
    /** Every note edit that is known. One that is absent from `texts` was replaced or dismissed. */
    edits: versionVector,
    texts: z.array(z.object({ replicaId, editNumber: z.number().int(), text: z.string() })),
});

const itemStateSchema = z.object({
    id,
    /** The user's edits of the item, its creation included. */
    edits: versionVector,
    fields: fieldsSchema,
    tags: z.array(createVersionedSchema(tagSchema)),
    noteVersions: noteVersionsSchema,
});

const tombstoneSchema = z.object({
    /** The user's edits that the purging devices had seen. */
    edits: versionVector,
    /** The clock value of the move to the trash that the purge followed. */
    trashClock: clock,
});

const itemRecordSchema = z.object({
    type: z.literal('item'),
    key: id,
    /** `null` while the item is purged. */
    item: itemStateSchema.nullable(),
    tombstone: tombstoneSchema.nullable(),
});

const topicRecordSchema = z.object({
    type: z.literal('topic'),
    key: id,
    name: createVersionedSchema(z.object({ name: z.string(), createdBy: source })),
    /** The label keys of its current and former names. */
    nameKeys: z.array(z.string()),
    /** Set by a merge, or with a `null` value by a deletion. */
    successor: createVersionedSchema(id.nullable()).nullable(),
});

const settingRecordSchema = z.object({
    type: z.literal('setting'),
    key: id,
    isEnabled: createVersionedSchema(z.literal([0, 1])),
});

const entitlementRecordSchema = z.object({
    type: z.literal('entitlement'),
    entitlement: entitlementSchema,
});

export const syncRecordSchema = z.discriminatedUnion('type', [
    itemRecordSchema,
    topicRecordSchema,
    settingRecordSchema,
    entitlementRecordSchema,
]);

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type ItemRecord = z.infer<typeof itemRecordSchema>;
export type ItemState = z.infer<typeof itemStateSchema>;
export type ItemFields = z.infer<typeof fieldsSchema>;
export type SyncedGroup = keyof ItemFields;
export type NoteVersions = z.infer<typeof noteVersionsSchema>;
export type Tombstone = z.infer<typeof tombstoneSchema>;
export type TopicRecord = z.infer<typeof topicRecordSchema>;
export type SettingRecord = z.infer<typeof settingRecordSchema>;

export const SYNCED_GROUPS = fieldsSchema.keyof().options;
