import { ImportError } from '@/lib/import-export/import-error';
import type { SourceRows } from '@/lib/import-export/import-record';
import { findBookmarkSource, parseBookmarkHtml } from './bookmark-html';
import { findCsvLayout, parseCsvTable } from './csv-table';
import type { TextChunks } from './decode-text';
import { getWebUrl } from './field-values';
import { parseJsonDocument } from './json-document';
import { parseUrlList } from './url-list';

const LEADING_CHUNK_COUNT = 3;
/** Excludes a Markdown link such as `[Title](https://…)`. */
const JSON_START = /^\s*(\{|\[\s*([[\]{"]|null|$))/;
/** JSON behind a comment or a code fence, which must not pass for a list of URLs. */
const JSON_OBJECT = /\{\s*"\w+"\s*:/;
const MARKUP_START = /^\s*<[!?a-z][^:>]*[\s>]/i;

/** Recognizes the format from the start of the text, and maps its rows. */
export async function parseText(chunks: TextChunks): Promise<SourceRows> {
    const leadingText = chunks.slice(0, LEADING_CHUNK_COUNT).join('');
    if (leadingText.trim() === '') throw new ImportError('emptyFile', 'The file is empty.');
    if (/\0.?\0/s.test(leadingText.slice(0, 64))) {
        throw new ImportError(
            'invalidEncoding',
            'The file is binary, or UTF-16 without a byte order mark. Save it as UTF-8 text.'
        );
    }
    if (JSON_START.test(leadingText)) return parseJsonDocument(chunks);
    if (MARKUP_START.test(leadingText)) {
        const source = findBookmarkSource(leadingText);
        if (source) return parseBookmarkHtml(chunks, source);
        throw new ImportError('unknownFormat', 'The HTML or XML file is not a bookmark export.');
    }

    const layout = await findCsvLayout(leadingText);
    if (layout) return parseCsvTable(chunks, layout);

    if (JSON_OBJECT.test(leadingText)) return parseJsonDocument(chunks);

    const list = await parseUrlList(chunks);
    if (list.rows.some((row) => getWebUrl(row.url ?? ''))) return list;
    throw new ImportError(
        'missingUrlColumn',
        'The file has no links. Expected a CSV column named "url", or one URL on each line.'
    );
}
