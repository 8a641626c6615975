import { ImportError } from '@/lib/import-export/import-error';
import { assertImportByteCount, assertImportRowCount } from '@/lib/import-export/import-limits';
import type { SourceRow, SourceRows } from '@/lib/import-export/import-record';
import { readEntryChunks } from '@/lib/import-export/zip/zip-entry-chunks';
import type { ZipEntry } from '@/lib/import-export/zip/zip-reader';
import type { FileReader } from '@/services/file-store';
import { decodeText, type TextChunks } from './decode-text';
import { parseText } from './parse-text';

/**
 * The first pattern that matches an entry selects the files to import. That leaves out the rest
 * of an export, such as the passwords and history beside Safari's bookmarks.
 */
const EXPORT_FILE_PATTERNS = [
    /(^|\/)metadata_[^/]*\.json$/i,
    /(^|\/)part_[^/]*\.csv$/i,
    /\.html?$/i,
    /\.[ct]sv$/i,
    /\.json$/i,
    /\.txt$/i,
];
/** Entries that identify Excel, OpenDocument and Numbers files. */
const SPREADSHEET_ENTRY_NAMES = ['xl/workbook.xml', 'content.xml', 'Index/Document.iwa'];
const HIDDEN_ENTRY_PATTERN = /(^|\/)(\.[^./]|__MACOSX\/)/;

function selectExportEntries(entries: ReadonlyMap<string, ZipEntry>): ZipEntry[] {
    if (SPREADSHEET_ENTRY_NAMES.some((name) => entries.has(name))) {
        throw new ImportError('spreadsheetFile', 'The file is a spreadsheet. Save it as CSV.');
    }
    const files = [...entries.values()].filter(({ name }) => !HIDDEN_ENTRY_PATTERN.test(name));
    assertImportByteCount(files.reduce((sum, entry) => sum + entry.byteCount, 0));
    const pattern = EXPORT_FILE_PATTERNS.find((candidate) =>
        files.some(({ name }) => candidate.test(name))
    );
    return files.filter(({ name }) => pattern?.test(name));
}

/** Reads another app's ZIP export. Nothing is extracted to disk. */
export async function parseArchive(
    reader: FileReader,
    entries: ReadonlyMap<string, ZipEntry>
): Promise<SourceRows> {
    let readByteCount = 0;

    function readText(entry: ZipEntry): Promise<TextChunks> {
        // Any number of rows can name one entry.
        readByteCount += entry.byteCount;
        assertImportByteCount(readByteCount);
        return decodeText(readEntryChunks(reader, entry));
    }

    async function readOptionalText(name: string): Promise<string | undefined> {
        const entry = entries.get(name);
        return entry && (await readText(entry)).join('');
    }

    async function addOmnivoreFiles(row: SourceRow, metadataName: string): Promise<void> {
        const directory = metadataName.replace(/[^/]*$/, '');
        row.articleHtml = await readOptionalText(`${directory}content/${row.slug}.html`);
        row.note = await readOptionalText(`${directory}highlights/${row.slug}.md`);
    }

    let result: SourceRows | undefined;
    const exportEntries = selectExportEntries(entries);
    for (const entry of exportEntries) {
        const part = await parseText(await readText(entry)).catch(ignoreEmptyFile);
        if (!part) continue;
        result ??= { source: part.source, rows: [] };
        for (const row of part.rows) {
            if (row.slug) await addOmnivoreFiles(row, entry.name);
            if (exportEntries.length > 1) row.fileName = entry.name;
            result.rows.push(row);
        }
        assertImportRowCount(result.rows.length);
    }
    if (result) return result;
    throw new ImportError('unknownFormat', 'The ZIP archive holds no HTML, CSV or JSON export.');
}

function ignoreEmptyFile(error: unknown): null {
    if (error instanceof ImportError && error.code === 'emptyFile') return null;
    throw error;
}
