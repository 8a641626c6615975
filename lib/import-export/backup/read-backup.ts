import { TextDecoder } from '@exodus/bytes/encoding.js';
import sumBy from 'lodash/sumBy';
import { ImportError } from '@/lib/import-export/import-error';
import { assertImportRowCount } from '@/lib/import-export/import-limits';
import type { RowIssue } from '@/lib/import-export/import-record';
import { splitLines } from '@/lib/import-export/text-lines';
import { readEntryChunks } from '@/lib/import-export/zip/zip-entry-chunks';
import {
    createDamageError,
    isZipArchive,
    listZipEntries,
    type ZipEntry,
} from '@/lib/import-export/zip/zip-reader';
import type { FileStore } from '@/services/file-store';
import type { CompleteItem, CompleteTopic } from '@/stores/db/export-queries';
import { type ContentBlock, contentBlockSchema } from '@/utils/content-blocks';
import { LIMITS } from '@/utils/limits';
import { parseJsonOrNull } from '@/utils/parse-json';
import { yieldWhenDue } from '@/utils/time-slicing';
import {
    BACKUP_VERSION,
    ITEMS_ENTRY,
    itemSchema,
    MANIFEST_ENTRY,
    manifestSchema,
    TOPICS_ENTRY,
    topicSchema,
} from './backup-format';

/** Text compresses to about a tenth and media not at all; a ZIP bomb to a thousandth. */
const MAX_COMPRESSION_RATIO = 100;

export interface BackupRow {
    rowNumber: number;
    item: CompleteItem;
}

export interface Backup {
    /** Yields the valid items. Each line that holds none is added to `skippedRows`. */
    readItems(skippedRows: RowIssue[]): AsyncGenerator<BackupRow>;
    readTopics(): AsyncGenerator<CompleteTopic>;
    /** Throws `damagedArchive` when the entry is missing or fails its checksum. */
    readFile(entryName: string): AsyncGenerator<Uint8Array>;
}

async function parseItem(line: string): Promise<CompleteItem | null> {
    const { data: item } = itemSchema.safeParse(parseJsonOrNull(line));
    if (!item) return null;
    const blocks: ContentBlock[] = [];
    for (const value of item.blocks ?? []) {
        const { data: block } = contentBlockSchema.safeParse(value);
        if (!block) return null;
        blocks.push(block);
        await yieldWhenDue();
    }
    return { ...item, blocks: item.blocks && blocks };
}

async function readEntries(fileStore: FileStore, path: string): Promise<Map<string, ZipEntry>> {
    const reader = await fileStore.openReader(path);
    try {
        return (await isZipArchive(reader)) ? await listZipEntries(reader) : new Map();
    } finally {
        await reader.close();
    }
}

/** A backup has no size limit, so its unzipped size is bounded by the size of the file. */
function assertPlausibleSize(entries: Iterable<ZipEntry>, fileByteCount: number): void {
    const byteCount = sumBy([...entries], 'byteCount');
    if (byteCount <= Math.max(LIMITS.importByteCount, fileByteCount * MAX_COMPRESSION_RATIO))
        return;
    throw createDamageError(`its ${fileByteCount} bytes would expand to ${byteCount} bytes`);
}

/** Returns `null` when the file at `path` is not a backup. Rejects one of a newer version. */
export async function findBackup(fileStore: FileStore, path: string): Promise<Backup | null> {
    const entries = await readEntries(fileStore, path);
    // A backup that was unzipped and zipped again has its entries in a directory.
    const manifestName = [...entries.keys()].find(
        (name) => name === MANIFEST_ENTRY || name.endsWith(`/${MANIFEST_ENTRY}`)
    );
    if (!manifestName) return null;
    assertPlausibleSize(entries.values(), (await fileStore.getByteCount(path)) ?? 0);
    const directory = manifestName.slice(0, -MANIFEST_ENTRY.length);

    async function* readFile(entryName: string): AsyncGenerator<Uint8Array> {
        const entry = entries.get(directory + entryName);
        if (!entry) throw createDamageError(`entry "${entryName}" is missing`);
        const reader = await fileStore.openReader(path);
        try {
            yield* readEntryChunks(reader, entry);
        } finally {
            await reader.close();
        }
    }

    async function* readText(entryName: string): AsyncGenerator<string> {
        const decoder = new TextDecoder();
        for await (const bytes of readFile(entryName)) {
            yield decoder.decode(bytes, { stream: true });
        }
    }

    let manifestText = '';
    for await (const text of readText(MANIFEST_ENTRY)) manifestText += text;
    const { data: manifest } = manifestSchema.safeParse(parseJsonOrNull(manifestText));
    if (!manifest) throw createDamageError(`entry "${MANIFEST_ENTRY}" is not a backup manifest`);
    if (manifest.version > BACKUP_VERSION) {
        throw new ImportError(
            'newerBackup',
            `The backup has version ${manifest.version}; this app reads up to ${BACKUP_VERSION}.`
        );
    }

    return {
        readFile,
        async *readItems(skippedRows) {
            let rowNumber = 0;
            let itemCount = 0;
            for await (const line of splitLines(readText(ITEMS_ENTRY))) {
                rowNumber++;
                // Items are unlimited; blank and unreadable lines are not.
                assertImportRowCount(rowNumber - itemCount - 1);
                if (line.trim() === '') continue;
                const item = await parseItem(line);
                if (item) {
                    itemCount++;
                    yield { rowNumber, item };
                } else {
                    skippedRows.push({ rowNumber, reason: 'unreadable', label: '' });
                }
            }
        },
        async *readTopics() {
            let rowCount = 0;
            for await (const line of splitLines(readText(TOPICS_ENTRY))) {
                assertImportRowCount(++rowCount);
                const { data: topic } = topicSchema.safeParse(parseJsonOrNull(line));
                if (topic) yield topic;
            }
        },
    };
}
