import { getItemLabel } from '@/lib/import-export/import/import-plan';
import type {
    ImportRecord,
    RowIssue,
    SkipReason,
    SourceRow,
} from '@/lib/import-export/import-record';
import { ITEM_COLORS } from '@/utils/item-colors';
import { LIMITS } from '@/utils/limits';
import { getLinkKey } from '@/utils/link-key';
import { yieldWhenDue } from '@/utils/time-slicing';
import { type DateOrder, inferDateOrder, parseDate } from './dates';
import { getWebUrl, joinParagraphs } from './field-values';

export interface ValidatedRows {
    /** In file order, each link and each text once. */
    records: ImportRecord[];
    skippedRows: RowIssue[];
    /** Rows among `records` whose date could not be read. */
    incompleteRows: RowIssue[];
}

function trimToNull(text: string | null | undefined): string | null {
    return text?.replaceAll('\0', '').trim() || null;
}

function createIssue(row: SourceRow, reason: RowIssue['reason'], value?: string): RowIssue {
    return {
        rowNumber: row.rowNumber,
        fileName: row.fileName,
        reason,
        label: getItemLabel([row.title, row.url, row.text]),
        value: value && getItemLabel([value]),
    };
}

function createRecord(row: SourceRow, savedAt: number | null): ImportRecord | SkipReason {
    if (row.skipReason) return row.skipReason;
    const sourceUrl = trimToNull(row.url);
    const url = sourceUrl && getWebUrl(sourceUrl);
    const text = trimToNull(row.text);
    if (!url && !text) return sourceUrl ? 'notWebLink' : 'noContent';
    const texts = [sourceUrl, text, row.title, row.note];
    if (texts.some((value) => (value?.length ?? 0) > LIMITS.textByteCount)) return 'textTooLong';

    const title = trimToNull(row.title?.replace(/\s*[\n\t]\s*/g, ' '));
    return {
        url,
        linkKey: url && !text ? getLinkKey(url) : null,
        text,
        title: title === sourceUrl ? null : title,
        note: trimToNull(row.note),
        savedAt,
        tags: row.tags?.map((tag) => tag.trim()).filter(Boolean) ?? [],
        topic: trimToNull(row.topic),
        color: ITEM_COLORS.find((color) => color === row.color?.toLowerCase()) ?? null,
        isArchived: row.isArchived ?? false,
        articleHtml: trimToNull(row.articleHtml),
    };
}

/** Keeps what only the repeated row has, such as the tags of a link bookmarked twice. */
function mergeRepeatedRecord(first: ImportRecord, repeated: ImportRecord): void {
    for (const tag of repeated.tags) if (!first.tags.includes(tag)) first.tags.push(tag);
    if (repeated.note && !first.note?.includes(repeated.note)) {
        first.note = joinParagraphs([first.note, repeated.note]);
    }
    first.title ??= repeated.title;
    first.topic ??= repeated.topic;
    first.articleHtml ??= repeated.articleHtml;
}

/** Without `dateOrder`, throws `ambiguousDate` when the file does not prove one. */
export async function validateRows(
    rows: readonly SourceRow[],
    dateOrder?: DateOrder
): Promise<ValidatedRows> {
    const order = dateOrder ?? (await inferDateOrder(rows));
    const result: ValidatedRows = { records: [], skippedRows: [], incompleteRows: [] };
    const recordsByKey = new Map<string, ImportRecord>();
    for (const row of rows) {
        await yieldWhenDue();
        // Browsers write 0 for a missing date.
        const dateText = String(row.date ?? '').replace(/^\s*0?\s*$|^\s+|\s+$/g, '');
        const record = createRecord(row, dateText ? parseDate(dateText, order) : null);
        if (typeof record === 'string') {
            result.skippedRows.push(createIssue(row, record));
            continue;
        }
        const key = record.linkKey ?? `text ${record.text}`;
        const firstRecord = recordsByKey.get(key);
        if (firstRecord) {
            mergeRepeatedRecord(firstRecord, record);
            result.skippedRows.push(createIssue(row, 'repeated'));
            continue;
        }
        recordsByKey.set(key, record);
        result.records.push(record);
        if (dateText && record.savedAt === null) {
            result.incompleteRows.push(createIssue(row, 'unreadableDate', dateText));
        }
    }
    return result;
}
