import type { StoreKitModule, StoreKitTransaction } from '@/modules/billing/store-kit-module';
import { createAppStoreBilling } from '@/platform/billing/app-store-billing';
import { QUERY_TIMEOUT_MS } from '@/platform/billing/query-timeout';
import type { Billing, StoreEntitlement } from '@/services/billing';
import { createEmitter, type Emitter } from '@/utils/emitter';
import { systemClock } from '@/utils/system-clock';

const productId = 'lifetime';
const PRODUCT = { localizedPrice: '19,99 €', isFamilyShareable: true };
const ACTIVE = { id: 'active', productId, isRevoked: false };
const REVOKED = { id: 'refunded', productId, isRevoked: true };

let updates: Emitter<StoreKitTransaction>;

function createBilling(overrides: Partial<StoreKitModule> = {}): Billing {
    const storeKit: StoreKitModule = {
        getProduct: async () => PRODUCT,
        purchaseProduct: async () => ({ status: 'purchased', transaction: ACTIVE }),
        getTransactions: async () => [],
        syncTransactions: async () => {},
        addListener: (_eventName, listener) => ({ remove: updates.subscribe(listener) }),
        ...overrides,
    };
    return createAppStoreBilling({ storeKit, productId, clock: systemClock });
}

async function collectReports(
    billing: Billing,
    transaction: StoreKitTransaction
): Promise<StoreEntitlement[]> {
    const reports: StoreEntitlement[] = [];
    billing.subscribe((entitlement) => reports.push(entitlement));
    updates.emit(transaction);
    await jest.runAllTimersAsync();
    return reports;
}

beforeEach(() => {
    updates = createEmitter();
    jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("returns the store's price and family sharing", async () => {
    expect(await createBilling().getProduct()).toEqual({ status: 'available', product: PRODUCT });
});

test('is unreachable when the product query times out', async () => {
    const result = createBilling({ getProduct: () => new Promise(() => {}) }).getProduct();

    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unreachable' });
});

test('returns the receipt of a purchase', async () => {
    expect(await createBilling().buyProduct()).toEqual({
        status: 'purchased',
        receiptId: 'active',
    });
});

test.each(['cancelled', 'pending', 'failed'] as const)(
    'passes on the result %s',
    async (status) => {
        const billing = createBilling({ purchaseProduct: async () => ({ status }) });

        expect(await billing.buyProduct()).toEqual({ status });
    }
);

test('fails a purchase that returns a revoked transaction', async () => {
    const billing = createBilling({
        purchaseProduct: async () => ({ status: 'purchased', transaction: REVOKED }),
    });

    expect(await billing.buyProduct()).toEqual({ status: 'failed' });
});

test.each([
    ['ERR_STORE_UNREACHABLE', 'unreachable'],
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_FAILED', 'failed'],
])('maps the native error %s to %s', async (code, status) => {
    const rejectCall = () => Promise.reject({ code });
    const billing = createBilling({ purchaseProduct: rejectCall, syncTransactions: rejectCall });

    expect(await billing.buyProduct()).toEqual({ status });
    expect(await billing.restorePurchase()).toEqual({ status });
});

test.each([
    ['no transaction', [], { status: 'none' }],
    ['a refund', [REVOKED], { status: 'revoked', receiptId: 'refunded' }],
    ['a refund and a purchase', [REVOKED, ACTIVE], { status: 'purchased', receiptId: 'active' }],
])('derives the entitlement from %s', async (_name, transactions, expected) => {
    const billing = createBilling({ getTransactions: async () => transactions });

    expect(await billing.getCurrentEntitlement()).toEqual(expected);
});

test('finds a purchase that only the sign-in of Restore reveals', async () => {
    const transactions: StoreKitTransaction[] = [];
    const billing = createBilling({
        getTransactions: async () => transactions,
        syncTransactions: async () => void transactions.push(ACTIVE),
    });

    expect(await billing.getCurrentEntitlement()).toEqual({ status: 'none' });
    expect(await billing.restorePurchase()).toMatchObject({ status: 'purchased' });
});

test('reports a purchase that completes later', async () => {
    expect(await collectReports(createBilling(), ACTIVE)).toEqual([
        { status: 'purchased', receiptId: 'active' },
    ]);
});

test('reports a refund while the transaction list is still stale', async () => {
    const billing = createBilling({
        getTransactions: async () => [{ ...REVOKED, isRevoked: false }],
    });

    expect(await collectReports(billing, REVOKED)).toEqual([
        { status: 'revoked', receiptId: 'refunded' },
    ]);
});

test('stays purchased when one of two transactions is revoked', async () => {
    const billing = createBilling({ getTransactions: async () => [ACTIVE] });

    expect(await collectReports(billing, REVOKED)).toEqual([
        { status: 'purchased', receiptId: 'active' },
    ]);
});

test('ignores a transaction of another product', async () => {
    expect(await collectReports(createBilling(), { ...ACTIVE, productId: 'other' })).toEqual([]);
});
