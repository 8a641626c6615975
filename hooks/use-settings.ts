import { getSettings, type Settings } from '@/stores/db/settings';
import { useStoreQuery } from './use-store-query';

/** Returns the synced settings, or `undefined` while they load. */
export function useSettings(): Settings | undefined {
    return useStoreQuery({ key: ['settings'], read: getSettings, scopes: ['settings'] }).data;
}
