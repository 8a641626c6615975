import escapeHtml from 'lodash/escape';
import { formatTagList } from '@/lib/import-export/parsing/field-values';
import type { ExportedItem } from '@/stores/db/export-queries';

const HEADER = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<META NAME="generator" CONTENT="Bowerbird">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
`;
const LIST_END = '</DL><p>\n';

/** Chrome reads the file line by line, so one entry never spans lines. */
function escapeText(text: string): string {
    return escapeHtml(text).replace(/\r?\n/g, '&#10;');
}

/** The `DATA-` attributes hold what the format lacks. Browsers ignore them; our import reads them. */
function formatLink(item: ExportedItem): string {
    const plainTags = item.tags.join(',');
    const exactTags = formatTagList(item.tags);
    const attributes = Object.entries({
        HREF: item.url,
        ADD_DATE: String(Math.floor(item.savedAt / 1000)),
        TAGS: plainTags,
        'DATA-TAGS': exactTags === plainTags ? null : exactTags,
        'DATA-SAVED-AT': new Date(item.savedAt).toISOString(),
        'DATA-COLOR': item.color,
        'DATA-ARCHIVED': item.isArchived ? 'true' : null,
    }).flatMap(([name, value]) => (value ? `${name}="${escapeText(value)}"` : []));
    const link = `<DT><A ${attributes.join(' ')}>${escapeText(item.title)}</A>\n`;
    return item.note ? `${link}<DD>${escapeText(item.note)}\n` : link;
}

/** Writes a Netscape bookmark file with one folder a topic. `links` must be grouped by topic. */
export async function* formatBookmarkHtml(
    links: AsyncIterable<ExportedItem>
): AsyncGenerator<string> {
    yield HEADER;
    let openTopic: string | null = null;
    for await (const link of links) {
        if (link.topic !== openTopic) {
            if (openTopic !== null) yield LIST_END;
            if (link.topic !== null) yield `<DT><H3>${escapeText(link.topic)}</H3>\n<DL><p>\n`;
            openTopic = link.topic;
        }
        yield formatLink(link);
    }
    yield openTopic === null ? LIST_END : LIST_END.repeat(2);
}
