import chunk from 'lodash/chunk';
import { z } from 'zod';
import { yieldWhenDue } from './time-slicing';

/** The number of blocks that are serialized or parsed in one step. */
export const BLOCK_BATCH_SIZE = 100;

/** A run of inline text with one formatting. */
const textSpanSchema = z.object({
    text: z.string(),
    href: z.string().optional(),
    isBold: z.boolean().optional(),
    isItalic: z.boolean().optional(),
    isCode: z.boolean().optional(),
});
const spans = z.array(textSpanSchema);

/** One block of a page's main content, as stored for the reader. */
export const contentBlockSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('heading'), level: z.number(), spans }),
    z.object({ type: z.literal('paragraph'), spans }),
    z.object({
        type: z.literal('listItem'),
        depth: z.number(),
        /** The item's number in an ordered list. */
        ordinal: z.number().optional(),
        spans,
    }),
    z.object({ type: z.literal('quote'), spans }),
    z.object({ type: z.literal('code'), text: z.string() }),
    z.object({ type: z.literal('image'), url: z.string(), alt: z.string() }),
]);

export type TextSpan = z.infer<typeof textSpanSchema>;
export type ContentBlock = z.infer<typeof contentBlockSchema>;

/** Returns the same text as `JSON.stringify(blocks)`, without stalling the UI on a long page. */
export async function serializeBlocks(blocks: readonly ContentBlock[]): Promise<string> {
    const parts: string[] = [];
    for (const batch of chunk(blocks, BLOCK_BATCH_SIZE)) {
        parts.push(JSON.stringify(batch).slice(1, -1));
        await yieldWhenDue();
    }
    return `[${parts.join(',')}]`;
}
