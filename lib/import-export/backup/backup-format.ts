/** The backup format that docs/import-export.md describes. Old versions must stay readable. */
import { z } from 'zod';
import type { CompleteItem, CompleteTopic } from '@/stores/db/export-queries';
import { TITLE_SOURCES } from '@/stores/db/field-groups';
import { ITEM_COLORS } from '@/utils/item-colors';
import { ITEM_KINDS } from '@/utils/item-kinds';
import { parseWebUrl } from '@/utils/web-url';

export const BACKUP_FORMAT = 'bowerbird-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_ENTRY = 'bowerbird.json';
export const TOPICS_ENTRY = 'topics.jsonl';
export const ITEMS_ENTRY = 'items.jsonl';

export const manifestSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int() });

const id = z.string().regex(/^\w[\w-]{0,63}$/);
/** A restore builds its paths from the item's id and this pattern's last segment only. */
const mediaPath = z.string().regex(/^(\w[\w.-]{0,127}\/){1,4}\w[\w.-]{0,127}$/);
const text = z.string().nullable();
const time = z.int().min(0).max(Date.UTC(9999, 0));
const pixelCount = z.number().nonnegative();
const source = z.enum(['auto', 'user']);

export const topicSchema = z.object({
    id,
    name: z.string(),
    createdBy: source,
    nameKeys: z.array(z.string()),
    isDeleted: z.boolean(),
}) satisfies z.ZodType<CompleteTopic>;

/** `blocks` can be long, so the reader validates its elements in time slices. */
export const itemSchema = z.object({
    id,
    kind: z.enum(ITEM_KINDS),
    title: z.string(),
    titleSource: z.enum(TITLE_SOURCES),
    language: z.string(),
    createdAt: time,
    lastSavedAt: time,
    updatedAt: time,
    deletedAt: time.nullable(),
    fetchedAt: time.nullable(),
    url: z.string().refine(parseWebUrl).nullable(),
    isLink: z.boolean(),
    siteName: text,
    developer: text,
    community: text,
    cover: z.object({ path: mediaPath, width: pixelCount, height: pixelCount }).nullable(),
    bodyText: text,
    blocks: z.array(z.unknown()).nullable(),
    ocrText: text,
    note: text,
    topic: z.object({ name: text, source }).nullable(),
    tags: z.array(
        z.object({ label: z.string(), source, isRemoved: z.boolean(), replacedBy: text })
    ),
    color: z.enum(ITEM_COLORS).nullable(),
    isArchived: z.boolean(),
    readingPosition: z.number(),
    attachments: z.array(
        z.object({
            id,
            localPath: mediaPath,
            thumbnailPath: mediaPath.nullable(),
            width: pixelCount,
            height: pixelCount,
            mime: z.string(),
        })
    ),
    summary: z
        .object({ points: z.array(z.string()), isSampled: z.boolean(), createdAt: time })
        .nullable(),
}) satisfies z.ZodType<Omit<CompleteItem, 'blocks'>>;

/** Returns the paths of an item's files. Each is also the name of its entry in the archive. */
export function getItemFilePaths({
    cover,
    attachments,
}: Pick<CompleteItem, 'cover' | 'attachments'>): string[] {
    const paths = attachments.flatMap(({ localPath, thumbnailPath }) => [localPath, thumbnailPath]);
    return [...new Set([...paths, cover?.path].flatMap((path) => path ?? []))];
}
