import { screen } from '@testing-library/react-native';
import { mergeEntitlement } from '@/stores/db/entitlement';
import type { Store } from '@/stores/db/store';
import { pressButton } from './render-app';

const PAYWALL_TITLE = 'Pay once. Keep it for life.';

export function endTrial(store: Store) {
    return store.write((transaction) => mergeEntitlement(transaction, { trialStart: 1 }));
}

export function recordPurchase(store: Store) {
    return store.write((transaction) =>
        mergeEntitlement(transaction, { receipts: { 'test-receipt': 'purchased' } })
    );
}

export function findPaywall() {
    return screen.findByText(PAYWALL_TITLE);
}

export function queryPaywall() {
    return screen.queryByText(PAYWALL_TITLE);
}

/** Waits for the paywall, and closes it. */
export async function closePaywall() {
    await findPaywall();
    await pressButton('Close');
}
