import type { Unsubscribe } from './subscription';

export interface Product {
    /** Formatted by the store in the user's currency, such as `$19.99`. */
    localizedPrice: string;
    /** Always `false` on Google Play, whose Family Library excludes in-app purchases. */
    isFamilyShareable: boolean;
}

/** `unreachable` means no connection to the store; `failed` is any other error. */
export type BillingFailure = { status: 'failed' } | { status: 'unreachable' };

/**
 * What the store says about the signed-in store account. A `receiptId` is the same on every device
 * that sees the purchase. Only `revoked` may lock the app again: `none` is also the answer for
 * another store account. Google Play tells an app nothing about refunds and never gives `revoked`.
 */
export type StoreEntitlement =
    | { status: 'purchased'; receiptId: string }
    | { status: 'revoked'; receiptId: string }
    | { status: 'none' };

export type ProductResult = { status: 'available'; product: Product } | BillingFailure;

export type PurchaseResult =
    | { status: 'purchased'; receiptId: string }
    | { status: 'cancelled' }
    /** Awaits a parent's approval or a slow payment. `subscribe` reports its completion. */
    | { status: 'pending' }
    | BillingFailure;

export type EntitlementResult = StoreEntitlement | BillingFailure;

/** `cancelled` means that the user closed the store's sign-in prompt. */
export type RestoreResult = EntitlementResult | { status: 'cancelled' };

/** The app store's billing for the one non-consumable product. No call rejects. */
export interface Billing {
    getProduct(): Promise<ProductResult>;
    /** Shows the store's purchase sheet. */
    buyProduct(): Promise<PurchaseResult>;
    /** May ask the user to sign in to the store, so call it only from a Restore control. */
    restorePurchase(): Promise<RestoreResult>;
    /** Shows no UI. Call it on launch and foreground: it also acknowledges a Play purchase. */
    getCurrentEntitlement(): Promise<EntitlementResult>;
    /** Reports what happens outside `buyProduct`: a late completion, a family share, a refund. */
    subscribe(listener: (entitlement: StoreEntitlement) => void): Unsubscribe;
}
