import type {
    Billing,
    BillingFailure,
    Product,
    PurchaseResult,
    StoreEntitlement,
} from '@/services/billing';
import { createEmitter } from '@/utils/emitter';

export const FAKE_PRODUCT: Product = { localizedPrice: '$19.99', isFamilyShareable: true };

export interface FakeBilling extends Billing {
    /** Sets how `buyProduct` ends. The default is `purchased`. */
    setPurchaseOutcome(outcome: PurchaseResult['status']): void;
    /** Makes every call end in `failure`; `null` restores normal behavior. */
    setFailure(failure: BillingFailure['status'] | null): void;
    setProduct(product: Product): void;
    /** Sets what the store account owns, without notifying subscribers. */
    setEntitlement(entitlement: StoreEntitlement): void;
    /** Completes a pending purchase, or a family member's, and notifies subscribers. */
    completePurchase(): void;
    /** Refunds the account's purchase, recording one first if it has none, and notifies subscribers. */
    revokePurchase(): void;
    /** Keeps calls unanswered until the returned function is called. */
    holdResponses(): () => void;
}

export function createFakeBilling(): FakeBilling {
    const emitter = createEmitter<StoreEntitlement>();
    let product = FAKE_PRODUCT;
    let entitlement: StoreEntitlement = { status: 'none' };
    let purchaseOutcome: PurchaseResult['status'] = 'purchased';
    let failure: BillingFailure['status'] | null = null;
    let responsesReleased = Promise.resolve();
    let receiptCount = 0;

    async function sendResponse<Result>(getResult: () => Result): Promise<Result | BillingFailure> {
        await responsesReleased;
        return failure ? { status: failure } : getResult();
    }

    function recordPurchase(): Extract<StoreEntitlement, { status: 'purchased' }> {
        if (entitlement.status !== 'purchased') {
            receiptCount += 1;
            entitlement = { status: 'purchased', receiptId: `receipt-${receiptCount}` };
        }
        return entitlement;
    }

    return {
        getProduct: () => sendResponse(() => ({ status: 'available', product }) as const),
        buyProduct: () =>
            sendResponse<PurchaseResult>(() =>
                purchaseOutcome === 'purchased' ? recordPurchase() : { status: purchaseOutcome }
            ),
        restorePurchase: () => sendResponse(() => entitlement),
        getCurrentEntitlement: () => sendResponse(() => entitlement),
        subscribe: emitter.subscribe,
        setPurchaseOutcome(outcome) {
            purchaseOutcome = outcome;
        },
        setFailure(nextFailure) {
            failure = nextFailure;
        },
        setProduct(nextProduct) {
            product = nextProduct;
        },
        setEntitlement(nextEntitlement) {
            entitlement = nextEntitlement;
        },
        completePurchase: () => emitter.emit(recordPurchase()),
        revokePurchase() {
            entitlement = { status: 'revoked', receiptId: recordPurchase().receiptId };
            emitter.emit(entitlement);
        },
        holdResponses() {
            let releaseResponses = (): void => {};
            responsesReleased = new Promise((resolve) => {
                releaseResponses = resolve;
            });
            return releaseResponses;
        },
    };
}
