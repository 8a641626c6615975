import { strToU8 } from 'fflate';
import {
    type ExportResult,
    encodeTexts,
    type ProgressListener,
    readInBatches,
} from '@/lib/import-export/export/export-batches';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { createZipWriter, type ZipWriter } from '@/lib/import-export/zip/zip-writer';
import { getCompleteItems, getCompleteTopics, getExportRowIds } from '@/stores/db/export-queries';
import { readChunks } from '@/utils/file-chunks';
import {
    BACKUP_FORMAT,
    BACKUP_VERSION,
    getItemFilePaths,
    ITEMS_ENTRY,
    MANIFEST_ENTRY,
    TOPICS_ENTRY,
} from './backup-format';

/** Small, because each item carries its page's whole text. */
const BATCH_SIZE = 20;
/** The share of the progress that the items take; their files take the rest. */
const ITEMS_PROGRESS = 0.4;

async function writeEntries(
    { services: { clock, fileStore }, store }: TransferContext,
    zip: ZipWriter,
    onProgress: ProgressListener
): Promise<ExportResult> {
    const result = { itemCount: 0, missingFileCount: 0 };
    const filePaths = new Set<string>();

    async function* formatItemLines(): AsyncGenerator<string> {
        const items = readInBatches(
            await getExportRowIds(store, 'everything'),
            BATCH_SIZE,
            (rowIds) => getCompleteItems(store, rowIds),
            (progress) => onProgress(progress * ITEMS_PROGRESS)
        );
        for await (const item of items) {
            result.itemCount++;
            for (const path of getItemFilePaths(item)) filePaths.add(path);
            yield `${JSON.stringify(item)}\n`;
        }
    }

    async function* formatTopicLines(): AsyncGenerator<string> {
        for (const topic of await getCompleteTopics(store)) yield `${JSON.stringify(topic)}\n`;
    }

    async function* readFile(path: string, fileIndex: number): AsyncGenerator<Uint8Array> {
        for await (const bytes of readChunks(fileStore, path)) {
            onProgress(ITEMS_PROGRESS + ((1 - ITEMS_PROGRESS) * fileIndex) / filePaths.size);
            yield bytes;
        }
    }

    const manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt: clock.getTime() };
    await zip.addStoredEntry(MANIFEST_ENTRY, [strToU8(JSON.stringify(manifest))]);
    await zip.addCompressedEntry(TOPICS_ENTRY, encodeTexts(formatTopicLines()));
    await zip.addCompressedEntry(ITEMS_ENTRY, encodeTexts(formatItemLines()));
    for (const [fileIndex, path] of [...filePaths].entries()) {
        if ((await fileStore.getByteCount(path)) === null) result.missingFileCount++;
        else await zip.addStoredEntry(path, readFile(path, fileIndex));
    }
    return result;
}

/** `onProgress` may throw to end the backup. */
export async function writeBackup(
    context: TransferContext,
    path: string,
    onProgress: ProgressListener
): Promise<ExportResult> {
    const writer = await context.services.fileStore.openWriter(path);
    const zip = createZipWriter(writer);
    let result: ExportResult;
    try {
        result = await writeEntries(context, zip, onProgress);
        await zip.finishArchive();
    } catch (error) {
        await writer.abort();
        throw error;
    }
    await writer.commit();
    return result;
}
