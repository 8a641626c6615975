import chunk from 'lodash/chunk';
import { getItems, getItemText } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import type { RowReader } from '@/stores/db/transaction';
import { writeOutput } from './command';

const BATCH_SIZE = 200;

/** Prints one JSON array with an item on each line. Only one batch is in memory at a time. */
export async function printItems(reader: RowReader, itemIds: readonly string[]): Promise<void> {
    await writeOutput('[');
    for (const [batchIndex, batchIds] of chunk(itemIds, BATCH_SIZE).entries()) {
        const lines = [];
        for (const item of await getItems(reader, batchIds)) {
            lines.push(formatItem(item, await getItemText(reader, item.id)));
        }
        await writeOutput(`${batchIndex === 0 ? '' : ',\n'}${lines.join(',\n')}`);
    }
    await writeOutput(']\n');
}

function formatItem(item: Item, bodyText: string | null): string {
    return JSON.stringify({
        kind: item.kind,
        title: item.title,
        url: item.url,
        bodyText,
        note: item.note,
        topic: item.topicName,
        tags: item.tags,
        color: item.color,
        archived: item.isArchived,
        createdAt: new Date(item.createdAt).toISOString(),
        attachmentCount: item.attachmentCount,
    });
}
