import type { SourceRow, SourceRows } from '@/lib/import-export/import-record';
import { yieldWhenDue } from '@/utils/time-slicing';
import { findCsvFormat, URL_COLUMNS } from './csv-formats';
import { parseCsvRows } from './csv-rows';
import type { TextChunks } from './decode-text';

export interface CsvLayout {
    delimiter: string;
    /** -1 when the table has no header. */
    headerIndex: number;
    /** Normalized by `normalizeColumnName`. */
    columnNames: string[];
}

const DELIMITERS = [',', ';', '\t', '|'];
/** The header may follow a title, comments and empty rows. */
const SAMPLE_ROW_COUNT = 30;

function normalizeColumnName(name: string): string {
    return name.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function isUrlCell(cell: string): boolean {
    return /^\s*https?:\/\/\S+\s*$/i.test(cell);
}

/** Finds a header that names its URL column. */
function findNamedLayout(rows: string[][], delimiter: string): CsvLayout | null {
    let layout: CsvLayout | null = null;
    for (const [headerIndex, cells] of rows.entries()) {
        if (cells.some((cell) => cell.includes('://'))) {
            if (layout) break;
            continue;
        }
        const columnNames = cells.map(normalizeColumnName);
        const nameCount = columnNames.filter(Boolean).length;
        const isWider = nameCount > (layout?.columnNames.filter(Boolean).length ?? 0);
        if (isWider && columnNames.some((name) => URL_COLUMNS.includes(name))) {
            layout = { delimiter, headerIndex, columnNames };
            // A single word, such as "Links", may be a title above the real header.
            if (nameCount > 1) break;
        }
    }
    return layout;
}

/** Finds the URL column by its values, for a header in another language or no header. */
function findUnnamedLayout(rows: string[][], delimiter: string): CsvLayout | null {
    const firstIndex = rows.findIndex((cells) => cells.some(isUrlCell));
    const firstRow = rows[firstIndex];
    if (!firstRow || firstRow.length < 2) return null;
    const urlIndex = firstRow.findIndex(isUrlCell);
    const linkRows = rows.filter((cells) => cells.some((cell) => cell.includes('://')));
    if (linkRows.some((cells) => cells.length !== firstRow.length)) return null;

    const header = rows[firstIndex - 1];
    if (header?.length === firstRow.length) {
        const columnNames = header.map(normalizeColumnName);
        columnNames[urlIndex] = 'url';
        return { delimiter, headerIndex: firstIndex - 1, columnNames };
    }
    // Without a header, the delimiter could be part of a URL, as in "maps/@48.8,2.3".
    const isTable = urlIndex > 0 || linkRows.some((cells) => /\S\s+\S/.test(cells.join(delimiter)));
    if (!isTable || firstRow.filter(isUrlCell).length > 1) return null;
    const columnNames: string[] = firstRow.map((_, index) => (index === urlIndex ? 'url' : ''));
    columnNames[urlIndex === 0 ? 1 : 0] = 'title';
    return { delimiter, headerIndex: -1, columnNames };
}

/** Returns `null` when no delimiter makes `leadingText` a table with a URL column. */
export async function findCsvLayout(leadingText: string): Promise<CsvLayout | null> {
    const sampleText = leadingText.split('\n', SAMPLE_ROW_COUNT).join('\n');
    const namedLayouts: (CsvLayout | null)[] = [];
    const unnamedLayouts: (CsvLayout | null)[] = [];
    for (const delimiter of DELIMITERS) {
        const rows = (await parseCsvRows([sampleText], delimiter)).map((row) => row.cells);
        namedLayouts.push(findNamedLayout(rows, delimiter));
        unnamedLayouts.push(findUnnamedLayout(rows, delimiter));
    }
    const layouts = [...namedLayouts, ...unnamedLayouts];
    return layouts.find((layout) => layout && layout.columnNames.length > 1) ?? null;
}

export async function parseCsvTable(chunks: TextChunks, layout: CsvLayout): Promise<SourceRows> {
    const { columnNames, headerIndex } = layout;
    const format = findCsvFormat(columnNames);
    const csvRows = await parseCsvRows(chunks, layout.delimiter);
    const headerText = csvRows[headerIndex]?.cells.join();
    const rows: SourceRow[] = [];
    for (const [rowIndex, { cells, isMalformed }] of csvRows.entries()) {
        const isEmpty = cells.every((cell) => cell.trim() === '');
        // Files that were concatenated repeat their header.
        if (rowIndex <= headerIndex || isEmpty || cells.join() === headerText) continue;

        const getCell = (...names: string[]): string =>
            names.map((name) => cells[columnNames.indexOf(name)]?.trim()).find(Boolean) ?? '';
        const rowNumber = rowIndex + 1;
        if (isMalformed) rows.push({ rowNumber, title: cells[0], skipReason: 'unreadable' });
        else rows.push({ rowNumber, ...format.mapRow(getCell) });
        await yieldWhenDue();
    }
    return { source: format.source, rows };
}
