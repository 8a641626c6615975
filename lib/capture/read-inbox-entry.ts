import { z } from 'zod';
import type { FileStore } from '@/services/file-store';
import {
    INBOX_FORMAT_VERSION,
    type InboxManifest,
    inboxManifestSchema,
} from '@/utils/inbox-manifest';
import { parseJsonOrNull } from '@/utils/parse-json';
import { getEntryFilePath, MANIFEST_FILE_NAME } from './inbox-paths';

const newerManifestSchema = z.object({ version: z.number().gt(INBOX_FORMAT_VERSION) });

export interface InboxEntry {
    id: string;
    manifest: InboxManifest;
}

/** Rejects only when the file system does, which may succeed on another attempt. */
export async function readInboxEntry(
    files: FileStore,
    entryId: string
): Promise<InboxEntry | 'newerVersion' | 'unreadable'> {
    const path = getEntryFilePath(entryId, MANIFEST_FILE_NAME);
    if ((await files.getByteCount(path)) === null) return 'unreadable';

    const json = parseJsonOrNull(new TextDecoder().decode(await files.readBytes(path)));
    if (newerManifestSchema.safeParse(json).success) return 'newerVersion';
    const { data: manifest } = inboxManifestSchema.safeParse(json);
    return manifest ? { id: entryId, manifest } : 'unreadable';
}
