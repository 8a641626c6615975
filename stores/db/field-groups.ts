import { z } from 'zod';
import { ITEM_COLORS } from '@/utils/item-colors';
import { ITEM_KINDS } from '@/utils/item-kinds';
import { SOURCE_RANKS } from './field-versions';
import type { ChangeScope } from './transaction';

/**
 * Where a title came from, in rising rank. `placeholder` is the URL or a share's subject;
 * `sharedText` is text that came with the link and becomes the note if the page has another title.
 */
export const TITLE_SOURCES = ['placeholder', 'sharedText', 'page', 'user'] as const;
export type TitleSource = (typeof TITLE_SOURCES)[number];

const text = z.string().nullable();
const time = z.number().int();

/** The fields of an item that are written, versioned and synced together. Keys name columns. */
export const FIELD_GROUP_SCHEMAS = {
    origin: z.object({ url: text, linkKey: text, createdAt: time, language: z.string() }),
    title: z.object({ title: z.string(), titleSource: z.enum(TITLE_SOURCES) }),
    page: z.object({
        kind: z.enum(ITEM_KINDS),
        siteName: text,
        developer: text,
        community: text,
        coverPath: text,
        coverWidth: z.number().nullable(),
        coverHeight: z.number().nullable(),
        fetchedAt: time.nullable(),
    }),
    text: z.object({ bodyText: text, blocksJson: text, wordCount: z.number() }),
    ocr: z.object({ ocrText: text }),
    note: z.object({ note: text }),
    topic: z.object({ topicId: text, topicSource: z.enum(['auto', 'user']) }),
    color: z.object({ color: z.enum(ITEM_COLORS).nullable() }),
    archived: z.object({ isArchived: z.literal([0, 1]) }),
    deleted: z.object({ deletedAt: time.nullable() }),
    saved: z.object({ lastSavedAt: time }),
    reading: z.object({ readingPosition: z.number() }),
};

export type FieldGroup = keyof typeof FIELD_GROUP_SCHEMAS;
export type FieldValues<Group extends FieldGroup> = z.infer<(typeof FIELD_GROUP_SCHEMAS)[Group]>;

interface FieldGroupRules<Group extends FieldGroup> {
    table: 'items' | 'item_texts';
    scopes: readonly ChangeScope[];
    /** The rank of a version with `values`. Without this function, every version has rank 0. */
    getRank?(values: FieldValues<Group>): number;
    /** Whether a write of `values` is a user edit, which outlasts a purge that has not seen it. */
    isUserEdit?(values: FieldValues<Group>): boolean;
}

export const FIELD_GROUP_RULES: { [Group in FieldGroup]: FieldGroupRules<Group> } = {
    origin: { table: 'items', scopes: ['membership', 'search'] },
    title: {
        table: 'items',
        scopes: ['search'],
        getRank: ({ titleSource }) => TITLE_SOURCES.indexOf(titleSource),
        isUserEdit: ({ titleSource }) => titleSource === 'user',
    },
    page: {
        table: 'items',
        scopes: ['pages', 'search'],
        getRank: ({ fetchedAt }) => Number(fetchedAt !== null),
    },
    text: { table: 'item_texts', scopes: ['search'] },
    ocr: { table: 'item_texts', scopes: ['search'] },
    note: { table: 'items', scopes: ['search'] },
    topic: {
        table: 'items',
        scopes: ['topics', 'search'],
        getRank: ({ topicSource }) => SOURCE_RANKS[topicSource],
        isUserEdit: ({ topicSource }) => topicSource === 'user',
    },
    color: { table: 'items', scopes: ['colors'], isUserEdit: () => true },
    archived: { table: 'items', scopes: ['membership'], isUserEdit: () => true },
    deleted: {
        table: 'items',
        scopes: ['membership', 'jobs'],
        isUserEdit: ({ deletedAt }) => deletedAt === null,
    },
    saved: { table: 'items', scopes: ['membership', 'search'], isUserEdit: () => true },
    reading: { table: 'items', scopes: [] },
};
