import { strToU8 } from 'fflate';
import chunk from 'lodash/chunk';
import { yieldWhenDue } from '@/utils/time-slicing';

export interface ExportResult {
    itemCount: number;
    /** Files that an item refers to but that are not on this device, such as undownloaded photos. */
    missingFileCount: number;
}

/** `progress` runs from 0 to 1. */
export type ProgressListener = (progress: number) => void;

const ENCODED_CHUNK_LENGTH = 32 * 1024;

/** Yields the items of `rowIds`, holding `batchSize` of them in memory. */
export async function* readInBatches<Item>(
    rowIds: readonly number[],
    batchSize: number,
    readItems: (rowIds: number[]) => Promise<Item[]>,
    onProgress: ProgressListener
): AsyncGenerator<Item> {
    for (const [batchIndex, batch] of chunk(rowIds, batchSize).entries()) {
        onProgress((batchIndex * batchSize) / rowIds.length);
        for (const item of await readItems(batch)) {
            yield item;
            await yieldWhenDue();
        }
    }
}

/** Encodes `texts` as UTF-8, joined into chunks that are worth a write. */
export async function* encodeTexts(texts: AsyncIterable<string>): AsyncGenerator<Uint8Array> {
    let pendingText = '';
    for await (const text of texts) {
        pendingText += text;
        if (pendingText.length < ENCODED_CHUNK_LENGTH) continue;
        yield strToU8(pendingText);
        pendingText = '';
    }
    yield strToU8(pendingText);
}
