import { ImportError } from '@/lib/import-export/import-error';
import { assertImportByteCount } from '@/lib/import-export/import-limits';
import type { ImportSource } from '@/lib/import-export/import-record';
import { isZipArchive, listZipEntries } from '@/lib/import-export/zip/zip-reader';
import type { FileStore } from '@/services/file-store';
import { readChunks } from '@/utils/file-chunks';
import type { DateOrder } from './dates';
import { decodeText } from './decode-text';
import { parseArchive } from './parse-archive';
import { parseText } from './parse-text';
import { type ValidatedRows, validateRows } from './validate-rows';

export interface ParsedExport extends ValidatedRows {
    source: ImportSource;
}

/** Reads the export file of another app, or our own HTML or CSV. Refusals are `ImportError`s. */
export async function parseExportFile(
    fileStore: FileStore,
    path: string,
    dateOrder?: DateOrder
): Promise<ParsedExport> {
    const reader = await fileStore.openReader(path);
    try {
        assertImportByteCount(reader.byteCount);
        const { source, rows } = (await isZipArchive(reader))
            ? await parseArchive(reader, await listZipEntries(reader))
            : await parseText(await decodeText(readChunks(fileStore, path)));
        if (rows.length === 0) throw new ImportError('emptyFile', 'The export has no entries.');
        return { source, ...(await validateRows(rows, dateOrder)) };
    } finally {
        await reader.close();
    }
}
