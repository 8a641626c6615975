import { createRequiredContext } from '@/hooks/required-context';
import { useObservableState } from '@/hooks/use-observable-state';
import type { PurchaseController } from '@/lib/purchase/purchase-controller';
import type { PurchaseState } from '@/lib/purchase/purchase-state';

export const [PurchaseControllerContext, usePurchaseController] =
    createRequiredContext<PurchaseController>('PurchaseControllerContext');

export function usePurchaseState(): PurchaseState {
    return useObservableState(usePurchaseController());
}
