import type { BillingFailure } from '@/services/billing';
import type { Clock } from '@/services/clock';

export const QUERY_TIMEOUT_MS = 30_000;

/** Bounds a store call that shows no UI. A call that waits for the user has no timeout. */
export function applyQueryTimeout<Result>(
    clock: Clock,
    query: Promise<Result>
): Promise<Result | BillingFailure> {
    return new Promise((resolve, reject) => {
        const cancelTimeout = clock.startTimer(QUERY_TIMEOUT_MS, () =>
            resolve({ status: 'unreachable' })
        );
        query.then(resolve, reject).finally(cancelTimeout);
    });
}
