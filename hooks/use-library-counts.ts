import { getLibraryCounts, type LibraryCounts } from '@/stores/db/item-queries';
import { useStoreQuery } from './use-store-query';

export function useLibraryCounts(): LibraryCounts | undefined {
    return useStoreQuery({ key: ['libraryCounts'], read: getLibraryCounts, scopes: ['membership'] })
        .data;
}
