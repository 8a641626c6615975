import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/hooks/required-context';
import type { PurchaseController } from '@/lib/purchase/purchase-controller';
import type { PurchaseState } from '@/lib/purchase/purchase-state';

export const [PurchaseControllerContext, usePurchaseController] =
    createRequiredContext<PurchaseController>('PurchaseControllerContext');

export function usePurchaseState(): PurchaseState {
    const { subscribe, getState } = usePurchaseController();
    return useSyncExternalStore(subscribe, getState);
}
