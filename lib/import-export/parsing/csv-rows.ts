import Papa from 'papaparse';
import { assertImportRowCount } from '@/lib/import-export/import-limits';
import { LIMITS } from '@/utils/limits';
import { yieldWhenDue } from '@/utils/time-slicing';
import type { TextChunks } from './decode-text';

export interface CsvRow {
    cells: string[];
    /** The row's quotes do not pair up; `cells` holds its first line. */
    isMalformed: boolean;
}

/** A quoted cell that is still open after this many characters has lost its closing quote. */
const MAX_ROW_LENGTH = 4 * LIMITS.textByteCount;
/** The header, and the empty row after the last line break. */
const UNCOUNTED_ROW_COUNT = 2;

/** Appends rows up to the first that is unfinished or malformed, and returns the text from there. */
function consumeRows(text: string, delimiter: string, isFinal: boolean, rows: CsvRow[]) {
    let rowStart = 0;
    let isMalformed = false;
    Papa.parse<string[]>(text, {
        delimiter,
        newline: '\n',
        step({ data, errors, meta }, parser) {
            // The end of a chunk can make one quote look misplaced, but not two.
            const hasStrayQuotes = errors.filter(({ code }) => code === 'InvalidQuotes').length > 1;
            const mayContinue = !isFinal && !hasStrayQuotes && meta.cursor >= text.length;
            isMalformed = mayContinue ? text.length - rowStart > MAX_ROW_LENGTH : errors.length > 0;
            if (mayContinue || isMalformed) return parser.abort();
            rows.push({ cells: data, isMalformed });
            rowStart = meta.cursor;
        },
    });
    return { remainder: text.slice(rowStart), isMalformed };
}

/** Parses chunk by chunk. A stray quote costs its own line, not the rows that follow it. */
export async function parseCsvRows(chunks: TextChunks, delimiter: string): Promise<CsvRow[]> {
    const rows: CsvRow[] = [];
    let pendingText = '';
    for (const [chunkIndex, chunk] of chunks.entries()) {
        const isFinal = chunkIndex === chunks.length - 1;
        pendingText += chunk;
        const canEndRow = isFinal || chunk.includes('\n') || pendingText.length > MAX_ROW_LENGTH;
        if (!canEndRow) continue;
        let result = consumeRows(pendingText, delimiter, isFinal, rows);
        while (result.isMalformed) {
            const [firstLine = ''] = result.remainder.split('\n', 1);
            rows.push({ cells: [firstLine], isMalformed: true });
            await yieldWhenDue();
            const nextLines = result.remainder.slice(firstLine.length + 1);
            result = consumeRows(nextLines, delimiter, isFinal, rows);
        }
        pendingText = result.remainder;
        assertImportRowCount(rows.length - UNCOUNTED_ROW_COUNT);
        await yieldWhenDue();
    }
    return rows;
}
