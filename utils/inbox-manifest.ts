import { z } from 'zod';

export const INBOX_FORMAT_VERSION = 1;

/** A file name inside the entry's directory; it cannot name another directory. */
const entryFileNameSchema = z.string().regex(/^\w[\w.-]*$/);

const inboxFileSchema = z.object({
    fileName: entryFileNameSchema,
    /** The name that the source app gave. */
    originalName: z.string().nullish(),
    mimeType: z.string().nullish(),
    /** Set only where the system flags a screenshot. */
    isScreenshot: z.boolean().nullish(),
});

/**
 * `inbox/<uuid>/manifest.json`: the raw facts of one share. The writer fills `staging/<uuid>/` and
 * renames that directory into `inbox/`, so an entry is whole or absent.
 */
export const inboxManifestSchema = z.object({
    version: z.literal(INBOX_FORMAT_VERSION),
    /** Milliseconds since the Unix epoch. */
    sharedAt: z.number().int().nonnegative(),
    text: z.string().nullish(),
    subject: z.string().nullish(),
    url: z.string().nullish(),
    /** The UTF-8 HTML of the page that was open in Safari. */
    pageHtmlFileName: entryFileNameSchema.nullish(),
    files: z.array(inboxFileSchema),
    /** Files of the share that the writer could not copy. */
    failedFileCount: z.number().int().nonnegative(),
    /** In physical pixels. */
    screenSize: z.object({ width: z.number(), height: z.number() }).nullish(),
});

export type InboxManifest = z.infer<typeof inboxManifestSchema>;
export type InboxFile = z.infer<typeof inboxFileSchema>;
