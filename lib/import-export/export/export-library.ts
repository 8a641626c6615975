import { writeBackup } from '@/lib/import-export/backup/write-backup';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { getExportedItems, getExportRowIds } from '@/stores/db/export-queries';
import { writeChunks } from '@/utils/file-chunks';
import {
    type ExportResult,
    encodeTexts,
    type ProgressListener,
    readInBatches,
} from './export-batches';
import { formatBookmarkHtml } from './format-bookmark-html';
import { formatCsv } from './format-csv';

/** Each format is named by its file extension. */
export const EXPORT_FORMATS = ['zip', 'html', 'csv'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const TEXT_FORMATS = {
    html: { selection: 'linksByTopic', formatItems: formatBookmarkHtml },
    csv: { selection: 'linksAndTexts', formatItems: formatCsv },
} as const;
const BATCH_SIZE = 200;

/** Streams the library to the `FileStore` file at `path`. After a failure, no file is there. */
export async function exportLibrary(
    { services, store, signal }: TransferContext,
    format: ExportFormat,
    path: string,
    onProgress?: ProgressListener
): Promise<ExportResult> {
    function reportProgress(progress: number): void {
        signal?.throwIfAborted();
        onProgress?.(progress);
    }
    if (format === 'zip') return writeBackup({ services, store }, path, reportProgress);

    const { selection, formatItems } = TEXT_FORMATS[format];
    const rowIds = await getExportRowIds(store, selection);
    const items = readInBatches(
        rowIds,
        BATCH_SIZE,
        (batch) => getExportedItems(store, batch),
        reportProgress
    );
    await writeChunks(services.fileStore, path, encodeTexts(formatItems(items)));
    return { itemCount: rowIds.length, missingFileCount: 0 };
}
