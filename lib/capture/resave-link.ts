import { resaveItem, setItemNote, setItemTitle } from '@/stores/db/item-edits';
import { getItem } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import { enqueueJobs, JOB_PRIORITIES } from '@/stores/db/jobs';
import type { Transaction } from '@/stores/db/transaction';
import type { ItemContent } from './item-content';

interface RepeatedLink {
    itemId: string;
    content: ItemContent;
    savedTime: number;
    hasPageHtml: boolean;
}

/** Returns an already saved link to the top, and keeps what the new share adds to it. */
export async function resaveLink(transaction: Transaction, link: RepeatedLink): Promise<void> {
    const item = await getItem(transaction, link.itemId);
    if (!item) throw new Error(`itemId ${link.itemId} was purged during the import`);

    await resaveItem(transaction, item.id, Math.max(link.savedTime, item.lastSavedAt));
    await keepSharedText(transaction, item, link.content);
    if (link.hasPageHtml || item.pageStatus !== 'done') {
        await enqueueJobs(transaction, 'page', [item.id], JOB_PRIORITIES.newSave);
    }
}

async function keepSharedText(
    transaction: Transaction,
    item: Item,
    { title, titleSource, note, url }: ItemContent
): Promise<void> {
    const isTitleTaken = item.titleSource === 'placeholder' && title !== url;
    if (isTitleTaken) await setItemTitle(transaction, item.id, title, titleSource);

    const caption = titleSource === 'sharedText' && !isTitleTaken ? title : note;
    if (!caption || item.title.includes(caption) || item.note?.includes(caption)) return;
    await setItemNote(transaction, item.id, item.note ? `${item.note}\n\n${caption}` : caption);
}
