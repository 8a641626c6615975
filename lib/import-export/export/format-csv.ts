import Papa from 'papaparse';
import { FORMULA_PATTERN } from '@/lib/import-export/csv-formula';
import { formatTagList } from '@/lib/import-export/parsing/field-values';
import type { ExportedItem } from '@/stores/db/export-queries';

/** Excel reads a file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
const HEADER = 'url,title,text,note,topic,tags,color,archived,saved_at';

function formatRow(item: ExportedItem): string {
    const cells = [
        item.url,
        item.title,
        item.text,
        item.note,
        item.topic,
        formatTagList(item.tags),
        item.color,
        String(item.isArchived),
        new Date(item.savedAt).toISOString(),
    ];
    return Papa.unparse([cells], { quotes: true, escapeFormulae: FORMULA_PATTERN });
}

export async function* formatCsv(items: AsyncIterable<ExportedItem>): AsyncGenerator<string> {
    yield `${BYTE_ORDER_MARK}${HEADER}\r\n`;
    for await (const item of items) yield `${formatRow(item)}\r\n`;
}
