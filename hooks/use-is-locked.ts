import { getEntitlement, isLocked } from '@/stores/db/entitlement';
import { useServices } from './use-services';
import { useStoreQuery } from './use-store-query';

/** Whether the trial had ended without a purchase at this render. `useAction` enforces the lock. */
export function useIsLocked(): boolean {
    const { clock } = useServices();
    const { data } = useStoreQuery({
        key: ['entitlement'],
        read: getEntitlement,
        scopes: ['entitlement'],
    });
    return data !== undefined && isLocked(data, clock.getTime());
}
