import { getBlockText } from '@/lib/page-extraction/block-text';
import { forEachSliced } from '@/lib/page-extraction/for-each-sliced';
import { splitIntoParagraphs } from '@/lib/page-loading/plain-text';
import { getItemBlocks, getItemText } from '@/stores/db/item-queries';
import type { RowReader } from '@/stores/db/transaction';
import type { ContentBlock, TextSpan } from '@/utils/content-blocks';
import { splitText } from '@/utils/split-text';

/** A longer block is split, because a list can only virtualize whole rows. */
export const MAX_ROW_LENGTH = 4000;
/** An image counts as much towards the reading position as a short paragraph. */
const IMAGE_LENGTH = 200;

/** One row of the reader's list. `start` and `end` count characters from the start of the page. */
export interface ReaderRow {
    block: ContentBlock;
    start: number;
    end: number;
    /** The type of the row before, which decides the gap between them. */
    previousType: ContentBlock['type'] | null;
}

function splitSpans(spans: readonly TextSpan[]): TextSpan[][] {
    const groups: TextSpan[][] = [];
    let groupLength = Number.POSITIVE_INFINITY;
    for (const span of spans) {
        for (const text of splitText(span.text, MAX_ROW_LENGTH)) {
            if (groupLength + text.length > MAX_ROW_LENGTH) {
                groups.push([]);
                groupLength = 0;
            }
            groups.at(-1)?.push({ ...span, text });
            groupLength += text.length;
        }
    }
    return groups;
}

function splitBlock(block: ContentBlock): ContentBlock[] {
    if (block.type === 'image') return [block];
    if (block.type === 'code') {
        return [...splitText(block.text, MAX_ROW_LENGTH)].map((text) => ({ ...block, text }));
    }
    return splitSpans(block.spans).map((spans, index) =>
        index > 0 && block.type === 'listItem' ? { type: 'paragraph', spans } : { ...block, spans }
    );
}

export async function createReaderRows(blocks: readonly ContentBlock[]): Promise<ReaderRow[]> {
    const rows: ReaderRow[] = [];
    await forEachSliced(blocks, (wholeBlock) => {
        for (const block of splitBlock(wholeBlock)) {
            const previousRow = rows.at(-1);
            const start = previousRow?.end ?? 0;
            const length = block.type === 'image' ? IMAGE_LENGTH : getBlockText(block).length;
            const previousType = previousRow?.block.type ?? null;
            rows.push({ block, start, end: start + length, previousType });
        }
    });
    return rows;
}

async function readBlocks(reader: RowReader, itemId: string): Promise<ContentBlock[]> {
    const blocks = await getItemBlocks(reader, itemId);
    if (blocks.length > 0) return blocks;
    // Some imports bring an article as plain text.
    return splitIntoParagraphs((await getItemText(reader, itemId)) ?? '');
}

/** Leaves out a first heading that repeats `title`, which the reader shows above the rows. */
export async function readReaderRows(
    reader: RowReader,
    itemId: string,
    title: string
): Promise<ReaderRow[]> {
    const blocks = await readBlocks(reader, itemId);
    const [firstBlock] = blocks;
    const repeatsTitle = firstBlock?.type === 'heading' && getBlockText(firstBlock) === title;
    return createReaderRows(repeatsTitle ? blocks.slice(1) : blocks);
}
