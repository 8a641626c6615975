import { find as findLinks } from 'linkifyjs';
import { assertImportRowCount } from '@/lib/import-export/import-limits';
import type { SourceRecord, SourceRow, SourceRows } from '@/lib/import-export/import-record';
import { splitLines } from '@/lib/import-export/text-lines';
import type { TextChunks } from './decode-text';
import { getWebUrl } from './field-values';

/** Bullets, numbering, brackets and separators around a title that shares a line with its URL. */
const TITLE_PADDING = /^(?:\d+[.)]\s)?[\s\-*•–—|:,;"<>()[\]]*|[\s\-–—|:,;."<>([\]]*$/g;
/** A longer line is prose or data, and searching it for links would stall the thread. */
const MAX_LINE_LENGTH = 8192;

function mapLine(line: string): SourceRecord[] {
    if (!/[\s"]/.test(line) && getWebUrl(line)) return [{ url: line }];
    const links = findLinks(line.slice(0, MAX_LINE_LENGTH), 'url').filter((link) =>
        /^(https?:\/\/|www\.)/i.test(link.value)
    );
    const [link] = links;
    if (!link || line.length > MAX_LINE_LENGTH) return [{ url: line }];
    if (links.length > 1) return links.map(({ value }) => ({ url: value }));
    const title = [line.slice(0, link.start), line.slice(link.end)]
        .map((part) => part.replace(TITLE_PADDING, ''))
        .find(Boolean);
    return [{ url: link.value, title }];
}

/** Reads one URL a line. Other text on that line is the link's title. */
export async function parseUrlList(chunks: TextChunks): Promise<SourceRows> {
    const rows: SourceRow[] = [];
    let rowNumber = 0;
    for await (const line of splitLines(chunks)) {
        rowNumber++;
        assertImportRowCount(Math.max(rowNumber, rows.length + 1));
        if (line.trim() === '') continue;
        rows.push(...mapLine(line.trim()).map((record) => ({ rowNumber, ...record })));
    }
    return { source: 'urlList', rows };
}
