import { randomUUID } from 'node:crypto';
import { insertItems, type NewItem } from '@/stores/db/insert-items';
import type { Store } from '@/stores/db/store';
import { getLinkKey } from '@/utils/link-key';
import { TEST_START_TIME } from './fakes/clock';

/** Returns a link whose page has been read. Pass `fetchedAt: null` for one that waits for it. */
export function createTestItem(overrides: Partial<NewItem> = {}): NewItem {
    const id = overrides.id ?? randomUUID();
    const isLink = !['text', 'photo', 'screenshot'].includes(overrides.kind ?? 'web');
    const url = overrides.url ?? (isLink ? `https://site.example/${id}` : null);
    return {
        id,
        kind: 'web',
        title: isLink ? 'Untitled' : '',
        titleSource: isLink ? 'page' : 'placeholder',
        language: 'en-US',
        createdAt: TEST_START_TIME,
        url,
        linkKey: isLink && url ? getLinkKey(url) : null,
        fetchedAt: isLink ? TEST_START_TIME : null,
        ...overrides,
    };
}

/** Inserts one item and returns its id. Of two items with the same time, the later is newer. */
export async function insertTestItem(store: Store, overrides: Partial<NewItem> = {}) {
    const item = createTestItem(overrides);
    await store.write((transaction) => insertItems(transaction, [item]));
    return item.id;
}

/** Inserts `itemCount` items and returns their ids, oldest first. */
export async function insertTestItems(
    store: Store,
    itemCount: number,
    overrides: Partial<NewItem> = {}
) {
    const items = Array.from({ length: itemCount }, () => createTestItem(overrides));
    await store.write((transaction) => insertItems(transaction, items));
    return items.map((item) => item.id);
}
