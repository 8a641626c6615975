import { Parser } from 'htmlparser2';
import { assertImportRowCount } from '@/lib/import-export/import-limits';
import type { ImportSource, SourceRow, SourceRows } from '@/lib/import-export/import-record';
import { yieldWhenDue } from '@/utils/time-slicing';
import type { TextChunks } from './decode-text';
import { getTopicName, isTrue, parseTagList } from './field-values';

type Attributes = Partial<Record<string, string>>;

const SOURCE_MARKERS: [ImportSource, RegExp][] = [
    ['bowerbird', /<meta name="generator" content="Bowerbird"/i],
    ['browser', /NETSCAPE-Bookmark-file|<dt>\s*<a\s[^>]*add_date/i],
    ['pocket', /<title>\s*Pocket Export|<a\s[^>]*time_added/i],
    ['instapaper', /<title>\s*Instapaper: Export/i],
];

/** Browsers leave `<DT>` and `<DD>` unclosed, so their text runs until one of these tags. */
const TEXT_BOUNDARY_TAGS = new Set(['dt', 'dd', 'dl', 'li', 'h1', 'h3']);

/** Returns `null` for HTML that is not a bookmark export, such as a saved web page. */
export function findBookmarkSource(leadingText: string): ImportSource | null {
    return SOURCE_MARKERS.find(([, marker]) => marker.test(leadingText))?.[0] ?? null;
}

function mapLinkAttributes(attributes: Attributes): Omit<SourceRow, 'rowNumber'> {
    return {
        url: attributes.href,
        date: attributes['data-saved-at'] ?? attributes.add_date ?? attributes.time_added,
        tags: parseTagList(attributes['data-tags'] ?? attributes.tags ?? '', ','),
        color: attributes['data-color'],
    };
}

/** Reads Netscape bookmark files and the HTML exports of Pocket and Instapaper. */
export async function parseBookmarkHtml(
    chunks: TextChunks,
    source: ImportSource
): Promise<SourceRows> {
    const rows: SourceRow[] = [];
    /** The topic inside each open `<DL>`, innermost last. */
    const topicStack: (string | null)[] = [];
    /** The topic that the last `<H3>` gives to the next `<DL>`. */
    let nextTopic: string | null = null;
    let isArchiveSection = false;
    let hasSeenFolder = false;
    /** The link that a following `<DD>` describes. */
    let lastLink: SourceRow | null = null;
    let openElementCount = 0;
    let text = '';
    let receiveText: ((text: string) => void) | null = null;

    function finishText(): void {
        receiveText?.(text.trim());
        receiveText = null;
        text = '';
    }

    function startLink(attributes: Attributes): void {
        const link: SourceRow = {
            rowNumber: rows.length + 1,
            topic: topicStack.at(-1),
            isArchived: isArchiveSection || isTrue(attributes['data-archived']),
            ...mapLinkAttributes(attributes),
        };
        rows.push(link);
        lastLink = link;
        receiveText = (title) => Object.assign(link, { title });
    }

    function startFolder(attributes: Attributes): void {
        // Safari marks nothing, but writes no outer <DL> and its Favorites first.
        const isBuiltIn =
            'personal_toolbar_folder' in attributes ||
            'unfiled_bookmarks_folder' in attributes ||
            ('folded' in attributes && topicStack.length === 0 && !hasSeenFolder);
        hasSeenFolder = true;
        lastLink = null;
        receiveText = (name) => {
            if (source === 'bowerbird') nextTopic = name;
            else nextTopic = isBuiltIn ? null : getTopicName(name);
        };
    }

    const parser = new Parser({
        onopentag(name, attributes) {
            openElementCount++;
            if (TEXT_BOUNDARY_TAGS.has(name)) finishText();
            if (name === 'a' && !receiveText) startLink(attributes);
            else if (name === 'h3') startFolder(attributes);
            else if (name === 'br') text += '\n';
            else if (name === 'dd') receiveText = (note) => Object.assign(lastLink ?? {}, { note });
            else if (name === 'h1') {
                receiveText = (heading) => {
                    isArchiveSection = /^(read\s+)?archive$/i.test(heading);
                };
            } else if (name === 'dl') {
                topicStack.push(nextTopic ?? topicStack.at(-1) ?? null);
                nextTopic = null;
            }
        },
        ontext(data) {
            if (receiveText) text += data;
        },
        onclosetag(name) {
            openElementCount--;
            const endsTitle = name === 'a' && lastLink?.title === undefined;
            if (endsTitle || TEXT_BOUNDARY_TAGS.has(name)) finishText();
            if (name === 'dl') topicStack.pop();
        },
    });
    for (const chunk of chunks) {
        parser.write(chunk);
        // The parser keeps every open element, as this function keeps every row.
        assertImportRowCount(Math.max(rows.length, openElementCount));
        await yieldWhenDue();
    }
    parser.end();
    return { source, rows };
}
