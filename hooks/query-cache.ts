import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import { type ItemPage, PAGE_SIZE } from '@/stores/db/item-lists';
import { getItemCards } from '@/stores/db/item-queries';
import type { ItemCard } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';
import type { ChangeScope, StoreChange } from '@/stores/db/transaction';
import { createSerialTask } from '@/utils/serial-task';
import { yieldWhenDue } from '@/utils/time-slicing';

declare module '@tanstack/react-query' {
    interface Register {
        queryMeta: { scopes?: readonly ChangeScope[]; itemId?: string };
    }
}

export const ITEM_LIST_KEY = 'itemList';

interface QueryCache {
    queryClient: QueryClient;
    stop(): Promise<void>;
}

type ListData = InfiniteData<ItemPage>;

function isQueryAffected({ meta }: Query, { scopes, itemIds }: StoreChange): boolean {
    if (meta?.itemId !== undefined && itemIds.has(meta.itemId)) return true;
    return meta?.scopes?.some((scope) => scopes.has(scope)) ?? false;
}

function replaceCards(list: ListData, cardsById: Map<string, ItemCard>): ListData | undefined {
    let hasChanged = false;
    const pages = list.pages.map((page) => ({
        ...page,
        cards: page.cards.map((card) => {
            const newCard = cardsById.get(card.id);
            if (!newCard || isEqual(newCard, card)) return card;
            hasChanged = true;
            return newCard;
        }),
    }));
    return hasChanged ? { ...list, pages } : undefined;
}

/** Rereads the changed cards of one list whose membership and order are unchanged. */
async function refreshCards(store: Store, query: Query, itemIds: Set<string>): Promise<void> {
    // A page that is being read may be older than the change, and would overwrite the new cards.
    if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
    const getList = (): ListData | undefined => query.state.data as ListData | undefined;
    const cards = getList()?.pages.flatMap((page) => page.cards) ?? [];
    const changedIds = cards.filter((card) => itemIds.has(card.id)).map((card) => card.id);
    if (changedIds.length === 0) return;

    const cardsById = new Map<string, ItemCard>();
    for (const batch of chunk(changedIds, PAGE_SIZE)) {
        for (const card of await getItemCards(store, batch)) cardsById.set(card.id, card);
        await yieldWhenDue();
    }
    if (query.state.fetchStatus === 'fetching') return refreshCards(store, query, itemIds);
    const list = getList();
    const newList = list && replaceCards(list, cardsById);
    if (newList) query.setState({ data: newList });
}

/**
 * Creates the process's query cache and keeps it consistent with `store`. Changes that arrive
 * during a refresh are merged into the next one, so a long import cannot flood the screens with
 * reads.
 */
export function startQueryCache(store: Store): QueryCache {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: {
                networkMode: 'always',
                staleTime: Number.POSITIVE_INFINITY,
                retry: false,
                throwOnError: (_, query) => query.state.data === undefined,
            },
        },
    });
    let pendingChange: StoreChange = { itemIds: new Set(), scopes: new Set() };

    const refresher = createSerialTask('Refreshing queries', async () => {
        const change = pendingChange;
        pendingChange = { itemIds: new Set(), scopes: new Set() };
        const predicate = (query: Query): boolean => isQueryAffected(query, change);
        const unaffectedLists = queryClient
            .getQueryCache()
            .findAll({ queryKey: [ITEM_LIST_KEY], predicate: (query) => !predicate(query) });

        // A first read that is under way may be older than the change, and is not restarted by
        // invalidation alone.
        await queryClient.cancelQueries({ predicate });
        await Promise.all([
            queryClient.invalidateQueries({ predicate }),
            ...unaffectedLists.map((query) => refreshCards(store, query, change.itemIds)),
        ]);
        await yieldWhenDue();
    });

    const unsubscribe = store.subscribe(({ itemIds, scopes }) => {
        for (const itemId of itemIds) pendingChange.itemIds.add(itemId);
        for (const scope of scopes) pendingChange.scopes.add(scope);
        refresher.requestRun();
    });

    return {
        queryClient,
        async stop() {
            unsubscribe();
            await refresher.stop();
            queryClient.clear();
        },
    };
}
