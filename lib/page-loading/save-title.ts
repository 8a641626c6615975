import { setItemNote, setItemTitle } from '@/stores/db/item-edits';
import type { Item } from '@/stores/db/item-types';
import type { Transaction } from '@/stores/db/transaction';
import type { LinkedPage } from './linked-page';

/** Drops case, spacing and ASCII or typographic punctuation. An emoji stays. */
function createTitleKey(text: string | null): string {
    return (text ?? '')
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[\s\p{P}|]+/gu, '');
}

/** Browsers share a page's title with or without the name of its site and community. */
function isPageTitle(sharedText: string, { title, siteName, community }: LinkedPage): boolean {
    const sharedKey = createTitleKey(sharedText);
    if (createTitleKey(title).includes(sharedKey)) return true;
    const remainder = [title, siteName, community].reduce<string>(
        (key, part) => key.replace(createTitleKey(part), ''),
        sharedKey
    );
    return remainder === '';
}

async function moveTitleToNote(transaction: Transaction, { id, title, note }: Item): Promise<void> {
    if (note?.includes(title)) return;
    await setItemNote(transaction, id, note ? `${note}\n\n${title}` : title, 'auto');
}

/** Gives `item` the title of `page`. Shared text that is not that title becomes part of the note. */
export async function saveTitle(
    transaction: Transaction,
    item: Item,
    page: LinkedPage
): Promise<void> {
    if (item.titleSource === 'user') return;
    if (page.title === null) {
        if (page.fallbackTitle === null || item.title !== item.url) return;
        return setItemTitle(transaction, item.id, page.fallbackTitle, 'placeholder');
    }
    if (item.titleSource === 'sharedText' && !isPageTitle(item.title, page)) {
        await moveTitleToNote(transaction, item);
    }
    if (item.titleSource !== 'page' || item.title !== page.title) {
        await setItemTitle(transaction, item.id, page.title, 'page');
    }
}
