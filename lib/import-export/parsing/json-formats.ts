import { decodeHTML } from 'entities';
import { z } from 'zod';
import type { ImportSource, SourceRecord } from '@/lib/import-export/import-record';
import { convertTextToHtml, getTopicName, isTrue, joinParagraphs } from './field-values';

export interface JsonFormat {
    source: ImportSource;
    /** Returns the document's entries, or `null` when the document has another format. */
    findEntries(document: unknown): JsonEntries | null;
}

export interface JsonEntries {
    entries: unknown[];
    /** Validates one entry and maps it. */
    entrySchema: z.ZodType<SourceRecord>;
}

const text = z.string().nullish();
const date = z.union([z.string(), z.number()]).nullish();
const flag = z.union([z.boolean(), z.number(), z.string()]).nullish();
const tagList = z
    .array(z.union([z.string(), z.object({ name: z.string() }).transform((tag) => tag.name)]))
    .nullish();
const array = z.custom<unknown[]>(Array.isArray);

/** What wallabag stores in place of a title or an article that it could not fetch. */
const WALLABAG_FAILURE = /^(No title found$|wallabag can't retrieve|Unable to retrieve readable)/i;

/** A format whose document is an array, recognized by a key that only its entries have. */
function defineArrayFormat(
    source: ImportSource,
    distinctiveKey: string,
    entrySchema: z.ZodType<SourceRecord>
): JsonFormat {
    const hasKey = (entry: unknown): boolean =>
        typeof entry === 'object' && entry !== null && distinctiveKey in entry;
    return {
        source,
        findEntries: (document) =>
            Array.isArray(document) && document.some(hasKey)
                ? { entries: document, entrySchema }
                : null,
    };
}

const omnivoreEntry = z
    .object({ url: text, slug: text, title: text, state: text, labels: tagList, savedAt: date })
    .transform((entry) => ({
        url: entry.url,
        slug: entry.slug,
        title: entry.title,
        date: entry.savedAt,
        tags: entry.labels,
        isArchived: entry.state?.toLowerCase() === 'archived',
    }));

const wallabagEntry = z
    .object({
        url: text,
        title: text,
        content: text,
        is_archived: flag,
        created_at: date,
        tags: tagList,
        annotations: z.array(z.object({ quote: text, text })).nullish(),
    })
    .transform((entry) => ({
        url: entry.url,
        title: WALLABAG_FAILURE.test(entry.title ?? '') ? null : entry.title,
        note: joinParagraphs(entry.annotations?.flatMap((note) => [note.quote, note.text]) ?? []),
        date: entry.created_at,
        tags: entry.tags,
        isArchived: isTrue(entry.is_archived),
        articleHtml: WALLABAG_FAILURE.test(entry.content ?? '') ? null : entry.content,
    }));

const goodLinksEntry = z
    .object({ url: text, title: text, summary: text, tags: tagList, addedAt: date, readAt: date })
    .transform((entry) => ({
        url: entry.url,
        title: entry.title,
        note: entry.summary,
        date: entry.addedAt,
        tags: entry.tags,
        isArchived: Boolean(entry.readAt),
    }));

const pinboardEntry = z
    .object({ href: text, description: text, extended: text, time: date, tags: text })
    .transform((entry) => ({
        url: entry.href,
        title: entry.description,
        note: entry.extended,
        date: entry.time,
        tags: entry.tags?.split(' '),
    }));

const karakeepDocument = z.object({
    bookmarks: array,
    lists: z.array(z.object({ id: z.string(), name: z.string() })).nullish(),
});

const karakeepEntry = z.object({
    createdAt: date,
    title: text,
    tags: tagList,
    lists: z.array(z.string()).nullish(),
    content: z.object({ url: text, text }).nullish(),
    note: text,
    archived: flag,
});

function findKarakeepEntries(document: unknown): JsonEntries | null {
    const { data } = karakeepDocument.safeParse(document);
    if (!data) return null;
    const listNames = new Map(data.lists?.map((list) => [list.id, list.name]));
    const entrySchema = karakeepEntry.transform((entry) => {
        // An item has one topic, so its further lists become tags.
        const [topic, ...otherLists] = entry.lists?.flatMap((id) => listNames.get(id) ?? []) ?? [];
        return {
            ...entry.content,
            title: entry.title,
            note: entry.note,
            date: entry.createdAt,
            tags: [...(entry.tags ?? []), ...otherLists],
            topic: getTopicName(topic),
            isArchived: isTrue(entry.archived),
        };
    });
    return { entries: data.bookmarks, entrySchema };
}

const linkwardenDocument = z.object({
    collections: z.array(z.object({ name: text, links: array.nullish() })),
});

const linkwardenEntry = z
    .object({
        collectionName: text,
        link: z.object({
            url: text,
            name: text,
            description: text,
            textContent: text,
            importDate: date,
            createdAt: date,
            tags: tagList,
        }),
    })
    .transform(({ collectionName, link }) => ({
        url: link.url,
        // Linkwarden stores a page's title with its character references.
        title: decodeHTML(link.name ?? ''),
        note: link.description,
        date: link.importDate || link.createdAt,
        tags: link.tags,
        topic: getTopicName(collectionName),
        articleHtml: link.textContent && convertTextToHtml(link.textContent),
    }));

function findLinkwardenEntries(document: unknown): JsonEntries | null {
    const entries = linkwardenDocument
        .safeParse(document)
        .data?.collections.flatMap(({ name, links }) =>
            (links ?? []).map((link) => ({ collectionName: name, link }))
        );
    return entries ? { entries, entrySchema: linkwardenEntry } : null;
}

export const JSON_FORMATS: readonly JsonFormat[] = [
    defineArrayFormat('omnivore', 'savedAt', omnivoreEntry),
    defineArrayFormat('wallabag', 'is_archived', wallabagEntry),
    defineArrayFormat('goodlinks', 'addedAt', goodLinksEntry),
    defineArrayFormat('pinboard', 'href', pinboardEntry),
    { source: 'karakeep', findEntries: findKarakeepEntries },
    { source: 'linkwarden', findEntries: findLinkwardenEntries },
];
