import type { ProductResult, PurchaseResult, RestoreResult } from '@/services/billing';
import type { Access } from './access';

/** How Buy or Restore ended. */
export type PurchaseOutcome = (PurchaseResult | RestoreResult)['status'];

export interface PurchaseState {
    /** `null` until the entitlement has been read. */
    access: Access | null;
    price: ProductResult | { status: 'loading' };
    activity: 'idle' | 'buying' | 'restoring';
    /** A purchase awaits approval. The store reports no refusal, so Buy stays available. */
    isPending: boolean;
    /** The launches and returns to the foreground whose store query has ended. */
    checkedOpeningCount: number;
}

export const INITIAL_PURCHASE_STATE: PurchaseState = {
    access: null,
    price: { status: 'loading' },
    activity: 'idle',
    isPending: false,
    checkedOpeningCount: 0,
};
