import {
    keepPreviousData,
    type QueryKey,
    type UseQueryResult,
    useQuery,
} from '@tanstack/react-query';
import type { ChangeScope, RowReader } from '@/stores/db/transaction';
import { useStore } from './use-store';

interface StoreQueryOptions<Data> {
    key: QueryKey;
    /** Must not resolve to `undefined`. */
    read(reader: RowReader): Promise<Data>;
    /** The query runs again after a write in one of these scopes. */
    scopes?: readonly ChangeScope[];
    /** The query runs again after any write to this item. */
    itemId?: string;
    isEnabled?: boolean;
    /** Keeps the data of the previous `key` until the new data has been read. */
    keepsPreviousData?: boolean;
}

/** Reads from the store and follows its changes. A failed read reaches the error boundary. */
export function useStoreQuery<Data>(options: StoreQueryOptions<Data>): UseQueryResult<Data> {
    const store = useStore();
    return useQuery({
        queryKey: options.key,
        queryFn: () => options.read(store),
        meta: { scopes: options.scopes, itemId: options.itemId },
        enabled: options.isEnabled,
        placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    });
}
