import isEqual from 'lodash/isEqual';
import type { EntitlementResult, PurchaseResult, RestoreResult } from '@/services/billing';
import type { Services } from '@/services/services';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { type AccessServices, startAccessMonitor } from './access-monitor';
import { INITIAL_PURCHASE_STATE, type PurchaseOutcome, type PurchaseState } from './purchase-state';
import { recordConfirmedPurchase, recordStoreEntitlement } from './receipts';

/** How long an action that would be locked waits for the launch's store query. */
export const LAUNCH_QUERY_WAIT_MS = 3_000;

type PurchaseServices = AccessServices &
    Pick<Services, 'appLifecycle' | 'billing' | 'networkMonitor'>;

/** No call rejects. */
export interface PurchaseController extends ObservableState<PurchaseState> {
    isLocked(): boolean;
    checkIsLocked(): Promise<boolean>;
    /** Asks the store for the price, unless it is known or a request is under way. */
    loadPrice(): Promise<void>;
    buyProduct(): Promise<PurchaseOutcome>;
    restorePurchase(): Promise<PurchaseOutcome>;
    /** Does not wait for store calls. Their late answers are ignored. */
    stop(): Promise<void>;
}

/** Asks the store at launch, on each return to the foreground and when the network returns. */
export function startPurchaseController(
    services: PurchaseServices,
    store: Store
): PurchaseController {
    const { appLifecycle, billing, clock, networkMonitor } = services;
    const [observableState, setState] = createObservableState(INITIAL_PURCHASE_STATE);
    const { getState } = observableState;
    let isStopped = false;
    let isLoadingPrice = false;

    function updateState(update: Partial<PurchaseState>): void {
        const state = { ...getState(), ...update };
        if (state.access?.status === 'purchased') state.isPending = false;
        if (!isStopped && !isEqual(state, getState())) setState(state);
    }

    const monitor = startAccessMonitor(services, store, (access) => updateState({ access }));
    const isLocked = (): boolean => getState().access?.status === 'locked';

    async function loadPrice(): Promise<void> {
        if (isLoadingPrice || getState().price.status === 'available') return;
        isLoadingPrice = true;
        updateState({ price: { status: 'loading' } });
        const price = await billing.getProduct();
        isLoadingPrice = false;
        updateState({ price });
    }

    async function recordResult(result: EntitlementResult): Promise<void> {
        if (isStopped || (result.status !== 'purchased' && result.status !== 'revoked')) return;
        await store
            .write((transaction) => recordStoreEntitlement(transaction, result))
            .catch((error) => logError('Recording the store entitlement', error));
    }

    async function queryStore(): Promise<void> {
        await recordResult(await billing.getCurrentEntitlement());
        await monitor.refreshAccess();
        if (getState().access?.status !== 'purchased') void loadPrice();
    }

    async function checkOpening(): Promise<void> {
        // Timers do not run in the background, and the store may answer late.
        await Promise.all([monitor.refreshAccess(), queryStore()]);
        updateState({ checkedOpeningCount: getState().checkedOpeningCount + 1 });
    }

    async function runActivity(
        activity: 'buying' | 'restoring',
        callStore: () => Promise<PurchaseResult | RestoreResult>
    ): Promise<PurchaseOutcome> {
        if (getState().activity !== 'idle') return 'cancelled';
        updateState({ activity });
        try {
            const result = await callStore();
            if (result.status === 'pending') updateState({ isPending: true });
            if (result.status === 'revoked') await recordResult(result);
            if (result.status === 'purchased' && !isStopped) {
                await store.write((transaction) =>
                    recordConfirmedPurchase(transaction, result.receiptId)
                );
            }
            await monitor.refreshAccess();
            return result.status;
        } catch (error) {
            logError('Recording the purchase', error);
            return 'failed';
        } finally {
            updateState({ activity: 'idle' });
        }
    }

    const subscriptions = [
        billing.subscribe(recordResult),
        appLifecycle.subscribe((isForeground) => {
            if (isForeground) void checkOpening();
        }),
        networkMonitor.subscribe((networkState) => {
            if (networkState !== 'offline') void queryStore();
        }),
    ];
    const launchCheck = checkOpening();

    function waitForLaunchCheck(): Promise<void> {
        return new Promise((resolve) => {
            const cancelTimer = clock.startTimer(LAUNCH_QUERY_WAIT_MS, resolve);
            void launchCheck.then(resolve).then(cancelTimer);
        });
    }

    return {
        ...observableState,
        isLocked,
        async checkIsLocked() {
            await monitor.refreshAccess();
            if (isLocked()) await waitForLaunchCheck();
            return isLocked();
        },
        loadPrice,
        buyProduct: () => runActivity('buying', () => billing.buyProduct()),
        restorePurchase: () => runActivity('restoring', () => billing.restorePurchase()),
        stop() {
            isStopped = true;
            for (const unsubscribe of subscriptions) unsubscribe();
            return monitor.stop();
        },
    };
}
