import type { StoreKitModule, StoreKitTransaction } from '@/modules/billing/store-kit-module';
import type {
    Billing,
    BillingFailure,
    EntitlementResult,
    ProductResult,
    PurchaseResult,
    StoreEntitlement,
} from '@/services/billing';
import type { Clock } from '@/services/clock';
import { getErrorCode } from '@/utils/error-code';
import { applyQueryTimeout } from './query-timeout';

export interface AppStoreBillingOptions {
    storeKit: StoreKitModule;
    productId: string;
    clock: Clock;
}

export function createAppStoreBilling(options: AppStoreBillingOptions): Billing {
    const { storeKit, productId, clock } = options;

    async function queryProduct(): Promise<ProductResult> {
        return { status: 'available', product: await storeKit.getProduct(productId) };
    }

    async function purchaseProduct(): Promise<PurchaseResult> {
        const result = await storeKit.purchaseProduct(productId);
        if (result.status !== 'purchased') return result;
        const entitlement = toEntitlement([result.transaction]);
        return entitlement.status === 'purchased' ? entitlement : { status: 'failed' };
    }

    function getCurrentEntitlement(): Promise<EntitlementResult> {
        const query = storeKit.getTransactions(productId).then(toEntitlement, toFailure);
        return applyQueryTimeout(clock, query);
    }

    return {
        getProduct: () => applyQueryTimeout(clock, queryProduct().catch(toFailure)),
        buyProduct: () => purchaseProduct().catch(toCancellationOrFailure),
        restorePurchase: () =>
            storeKit.syncTransactions().then(getCurrentEntitlement, toCancellationOrFailure),
        getCurrentEntitlement,
        subscribe(listener) {
            const subscription = storeKit.addListener('onTransaction', async (transaction) => {
                if (transaction.productId !== productId) return;
                // A revoked family share does not end the user's own purchase, nor the reverse.
                const currentTransactions = transaction.isRevoked
                    ? await storeKit.getTransactions(productId).catch(() => [])
                    : [];
                const otherTransactions = currentTransactions.filter(
                    ({ id }) => id !== transaction.id
                );
                listener(toEntitlement([transaction, ...otherTransactions]));
            });
            return () => subscription.remove();
        },
    };
}

function toEntitlement(transactions: StoreKitTransaction[]): StoreEntitlement {
    const transaction = transactions.find(({ isRevoked }) => !isRevoked) ?? transactions[0];
    if (!transaction) return { status: 'none' };
    return { status: transaction.isRevoked ? 'revoked' : 'purchased', receiptId: transaction.id };
}

function toFailure(error: unknown): BillingFailure {
    return { status: getErrorCode(error) === 'ERR_STORE_UNREACHABLE' ? 'unreachable' : 'failed' };
}

function toCancellationOrFailure(error: unknown): BillingFailure | { status: 'cancelled' } {
    return getErrorCode(error) === 'ERR_STORE_CANCELLED'
        ? { status: 'cancelled' }
        : toFailure(error);
}
