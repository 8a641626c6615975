import { JSONParser, TokenType } from '@streamparser/json';
import { ImportError } from '@/lib/import-export/import-error';
import { assertImportRowCount } from '@/lib/import-export/import-limits';
import type { SourceRow, SourceRows } from '@/lib/import-export/import-record';
import { yieldWhenDue } from '@/utils/time-slicing';
import type { TextChunks } from './decode-text';
import { JSON_FORMATS, type JsonEntries } from './json-formats';

/** A browser's bookmark tree takes two levels per folder. */
const MAX_DEPTH = 200;
/** Estimates the rows before the format is known. A bookmark has about this many tokens. */
const TOKENS_PER_ROW = 30;

/** Equivalent to `JSON.parse`, which would block the thread for the whole of a large file. */
async function parseJson(chunks: TextChunks): Promise<unknown> {
    let document: unknown;
    const parser = new JSONParser({ paths: ['$'] });
    parser.onValue = ({ value }) => {
        document = value;
    };
    let depth = 0;
    let tokenCount = 0;
    parser.onToken = ({ token }) => {
        tokenCount++;
        if (token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) depth++;
        if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth--;
        if (depth > MAX_DEPTH) throw new Error(`It is nested deeper than ${MAX_DEPTH} levels`);
    };
    try {
        for (const chunk of chunks) {
            parser.write(chunk);
            assertImportRowCount(tokenCount / TOKENS_PER_ROW);
            await yieldWhenDue();
        }
        if (!parser.isEnded) parser.end();
    } catch (error) {
        if (error instanceof ImportError) throw error;
        const cause = error instanceof Error ? error.message : String(error);
        throw new ImportError('invalidJson', `The file is incomplete or invalid JSON: ${cause}`);
    }
    return document;
}

async function mapEntries({ entries, entrySchema }: JsonEntries): Promise<SourceRow[]> {
    assertImportRowCount(entries.length);
    const rows: SourceRow[] = [];
    for (const entry of entries) {
        const rowNumber = rows.length + 1;
        const { data } = entrySchema.safeParse(entry);
        if (data) rows.push({ rowNumber, ...data });
        else rows.push({ rowNumber, title: JSON.stringify(entry), skipReason: 'unreadable' });
        await yieldWhenDue();
    }
    return rows;
}

export async function parseJsonDocument(chunks: TextChunks): Promise<SourceRows> {
    const document = await parseJson(chunks);
    if (Array.isArray(document) && document.length === 0) {
        throw new ImportError('emptyFile', 'The JSON array has no entries.');
    }
    for (const format of JSON_FORMATS) {
        const entries = format.findEntries(document);
        if (entries) return { source: format.source, rows: await mapEntries(entries) };
    }
    const sources = JSON_FORMATS.map((format) => format.source).join(', ');
    throw new ImportError('unknownFormat', `The JSON has none of these formats: ${sources}.`);
}
