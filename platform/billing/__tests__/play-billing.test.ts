import type {
    PlayBillingModule,
    PlayPurchase,
    PlayPurchases,
} from '@/modules/billing/play-billing-module';
import { createPlayBilling, RESPONSE_CODES } from '@/platform/billing/play-billing';
import { QUERY_TIMEOUT_MS } from '@/platform/billing/query-timeout';
import type { Billing } from '@/services/billing';
import { createEmitter, type Emitter } from '@/utils/emitter';
import { systemClock } from '@/utils/system-clock';

const productId = 'lifetime';
const { ok } = RESPONSE_CODES;
const DEVELOPER_ERROR_CODE = 5;
const PAID: PlayPurchase = {
    token: 'token',
    productIds: [productId],
    isPurchased: true,
    isPending: false,
    isAcknowledged: false,
};
const PENDING = { ...PAID, isPurchased: false, isPending: true };
const PURCHASED = { status: 'purchased', receiptId: expect.stringMatching(/^[0-9a-f]{64}$/) };

let updates: Emitter<PlayPurchases>;
let acknowledgePurchase: jest.Mock;

function createBilling(overrides: Partial<PlayBillingModule> = {}): Billing {
    const playBilling: PlayBillingModule = {
        connectClient: async () => ok,
        queryProduct: async () => ({ responseCode: ok, formattedPrice: '¥2,000' }),
        launchPurchaseFlow: async () => ok,
        queryPurchases: async () => ({ responseCode: ok, purchases: [] }),
        acknowledgePurchase,
        addListener: (_eventName, listener) => ({ remove: updates.subscribe(listener) }),
        ...overrides,
    };
    return createPlayBilling({ playBilling, productId, clock: systemClock });
}

function createBillingThatOwns(purchase: PlayPurchase): Billing {
    return createBilling({
        launchPurchaseFlow: async () => RESPONSE_CODES.itemAlreadyOwned,
        queryPurchases: async () => ({ responseCode: ok, purchases: [purchase] }),
    });
}

/** Lets all timeouts pass, as a slow user would, and then closes the purchase sheet. */
async function closeSheet(responseCode: number, purchases: PlayPurchase[] = []): Promise<void> {
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS * 10);
    updates.emit({ responseCode, purchases });
}

beforeEach(() => {
    updates = createEmitter();
    acknowledgePurchase = jest.fn(async () => ok);
    jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test("returns the store's price and no family sharing", async () => {
    expect(await createBilling().getProduct()).toEqual({
        status: 'available',
        product: { localizedPrice: '¥2,000', isFamilyShareable: false },
    });
});

test('fails when the store does not know the product', async () => {
    const billing = createBilling({
        queryProduct: async () => ({ responseCode: ok, formattedPrice: null }),
    });

    expect(await billing.getProduct()).toEqual({ status: 'failed' });
});

test('is unreachable when the connection times out', async () => {
    const result = createBilling({ connectClient: () => new Promise(() => {}) }).buyProduct();

    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unreachable' });
});

test('fails when a native call rejects', async () => {
    const billing = createBilling({
        launchPurchaseFlow: () => Promise.reject(new Error('No activity')),
    });

    expect(await billing.buyProduct()).toEqual({ status: 'failed' });
});

test('returns and acknowledges a paid purchase', async () => {
    const result = createBilling().buyProduct();

    await closeSheet(ok, [PAID]);

    expect(await result).toEqual(PURCHASED);
    expect(acknowledgePurchase).toHaveBeenCalledWith('token');
});

test('does not acknowledge a pending purchase', async () => {
    const result = createBilling().buyProduct();

    await closeSheet(ok, [PENDING]);

    expect(await result).toEqual({ status: 'pending' });
    expect(acknowledgePurchase).not.toHaveBeenCalled();
});

test.each([
    [RESPONSE_CODES.userCancelled, 'cancelled'],
    [RESPONSE_CODES.networkError, 'unreachable'],
    [RESPONSE_CODES.serviceUnavailable, 'unreachable'],
    [DEVELOPER_ERROR_CODE, 'failed'],
])('maps response code %i to %s', async (responseCode, status) => {
    const result = createBilling().buyProduct();

    await closeSheet(responseCode);

    expect(await result).toEqual({ status });
});

test('opens one sheet for two concurrent purchases', async () => {
    const launchPurchaseFlow = jest.fn(async () => ok);
    const billing = createBilling({ launchPurchaseFlow });
    const results = Promise.all([billing.buyProduct(), billing.buyProduct()]);

    await closeSheet(ok, [PAID]);

    expect(await results).toEqual([PURCHASED, PURCHASED]);
    expect(launchPurchaseFlow).toHaveBeenCalledTimes(1);
});

test('returns the existing purchase when the product is already owned', async () => {
    expect(await createBillingThatOwns(PAID).buyProduct()).toEqual(PURCHASED);
});

test('reports a pending purchase once it is paid', async () => {
    const billing = createBillingThatOwns(PENDING);
    const listener = jest.fn();
    billing.subscribe(listener);
    await billing.buyProduct();

    updates.emit({ responseCode: ok, purchases: [PAID] });

    expect(listener.mock.calls).toEqual([[PURCHASED]]);
});

test('unlocks after a failed acknowledgement and repeats it on the next query', async () => {
    acknowledgePurchase.mockRejectedValueOnce(new Error('Disconnected'));
    const billing = createBillingThatOwns(PAID);

    expect(await billing.getCurrentEntitlement()).toEqual(PURCHASED);
    await billing.getCurrentEntitlement();

    expect(acknowledgePurchase).toHaveBeenCalledTimes(2);
});

test.each([
    ['a pending purchase', PENDING],
    ['another product', { ...PAID, productIds: ['other'] }],
])('restores nothing from %s', async (_name, purchase) => {
    expect(await createBillingThatOwns(purchase).restorePurchase()).toEqual({ status: 'none' });
});

test('does not report a failed query as no purchase', async () => {
    const billing = createBilling({
        queryPurchases: async () => ({ responseCode: RESPONSE_CODES.networkError, purchases: [] }),
    });

    expect(await billing.getCurrentEntitlement()).toEqual({ status: 'unreachable' });
});
