import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type {
    PlayBillingModule,
    PlayPurchase,
    PlayPurchases,
} from '@/modules/billing/play-billing-module';
import type {
    Billing,
    BillingFailure,
    EntitlementResult,
    ProductResult,
    PurchaseResult,
    StoreEntitlement,
} from '@/services/billing';
import type { Clock } from '@/services/clock';
import { createEmitter } from '@/utils/emitter';
import { applyQueryTimeout } from './query-timeout';

/** The values of `BillingClient.BillingResponseCode` that have a meaning of their own here. */
export const RESPONSE_CODES = {
    serviceDisconnected: -1,
    ok: 0,
    userCancelled: 1,
    serviceUnavailable: 2,
    itemAlreadyOwned: 7,
    networkError: 12,
} as const;

const UNREACHABLE_CODES: number[] = [
    RESPONSE_CODES.serviceDisconnected,
    RESPONSE_CODES.serviceUnavailable,
    RESPONSE_CODES.networkError,
];

export interface PlayBillingOptions {
    playBilling: PlayBillingModule;
    productId: string;
    clock: Clock;
}

export function createPlayBilling({ playBilling, productId, clock }: PlayBillingOptions): Billing {
    const entitlementEmitter = createEmitter<StoreEntitlement>();
    /** Set while the purchase sheet is open. Play reports its result as an update event. */
    let resolvePurchaseFlow: ((update: PlayPurchases) => void) | null = null;
    let currentPurchase: Promise<PurchaseResult> | null = null;

    playBilling.addListener('onPurchasesUpdated', (update) => {
        if (resolvePurchaseFlow) return resolvePurchaseFlow(update);
        const entitlement = acceptPurchases(update.purchases);
        if (entitlement.status === 'purchased') entitlementEmitter.emit(entitlement);
    });

    function filterByProduct(purchases: PlayPurchase[]): PlayPurchase[] {
        return purchases.filter(({ productIds }) => productIds.includes(productId));
    }

    /** Returns the entitlement that `purchases` give, and acknowledges the paid one. */
    function acceptPurchases(purchases: PlayPurchase[]): StoreEntitlement {
        const purchase = filterByProduct(purchases).find(({ isPurchased }) => isPurchased);
        if (!purchase) return { status: 'none' };
        if (!purchase.isAcknowledged) {
            // Google refunds after three days without this. The next query repeats a failed call.
            playBilling.acknowledgePurchase(purchase.token).catch(() => {});
        }
        // The id is synced and exported, so it is a hash and not the token itself.
        return { status: 'purchased', receiptId: bytesToHex(sha256(utf8ToBytes(purchase.token))) };
    }

    async function runConnected<Result>(
        operation: () => Promise<Result>
    ): Promise<Result | BillingFailure> {
        try {
            const responseCode = await applyQueryTimeout(clock, playBilling.connectClient());
            if (typeof responseCode !== 'number') return responseCode;
            return responseCode === RESPONSE_CODES.ok ? await operation() : toFailure(responseCode);
        } catch {
            return { status: 'failed' };
        }
    }

    async function queryProduct(): Promise<ProductResult> {
        const { responseCode, formattedPrice } = await playBilling.queryProduct(productId);
        if (!formattedPrice) return toFailure(responseCode);
        const product = { localizedPrice: formattedPrice, isFamilyShareable: false };
        return { status: 'available', product };
    }

    async function queryEntitlement(): Promise<EntitlementResult> {
        const { responseCode, purchases } = await playBilling.queryPurchases();
        if (responseCode !== RESPONSE_CODES.ok) return toFailure(responseCode);
        return acceptPurchases(purchases);
    }

    async function runPurchaseFlow(): Promise<PlayPurchases> {
        const update = new Promise<PlayPurchases>((resolve) => {
            resolvePurchaseFlow = resolve;
        });
        try {
            const responseCode = await playBilling.launchPurchaseFlow(productId);
            return responseCode === RESPONSE_CODES.ok
                ? await update
                : { responseCode, purchases: [] };
        } finally {
            resolvePurchaseFlow = null;
        }
    }

    async function purchaseProduct(): Promise<PurchaseResult> {
        const flowResult = await runPurchaseFlow();
        if (flowResult.responseCode === RESPONSE_CODES.userCancelled)
            return { status: 'cancelled' };
        const { responseCode, purchases } =
            flowResult.responseCode === RESPONSE_CODES.itemAlreadyOwned
                ? await playBilling.queryPurchases()
                : flowResult;

        const entitlement = acceptPurchases(purchases);
        if (entitlement.status === 'purchased') return entitlement;
        const isPending = filterByProduct(purchases).some((purchase) => purchase.isPending);
        return isPending ? { status: 'pending' } : toFailure(responseCode);
    }

    function getCurrentEntitlement(): Promise<EntitlementResult> {
        return runConnected(() => applyQueryTimeout(clock, queryEntitlement()));
    }

    return {
        getProduct: () => runConnected(() => applyQueryTimeout(clock, queryProduct())),
        buyProduct() {
            currentPurchase ??= runConnected(purchaseProduct).finally(() => {
                currentPurchase = null;
            });
            return currentPurchase;
        },
        // Play has no separate restore call: a query returns what the account owns.
        restorePurchase: getCurrentEntitlement,
        getCurrentEntitlement,
        subscribe: entitlementEmitter.subscribe,
    };
}

function toFailure(responseCode: number): BillingFailure {
    return { status: UNREACHABLE_CODES.includes(responseCode) ? 'unreachable' : 'failed' };
}
