import type { Clock } from '@/services/clock';

const FIRST_DELAY_MS = 30_000;
const MAX_DELAY_MS = 60 * 60 * 1000;

/** Spaces out the downloads of change files that were unreadable. */
export interface FileBackoff {
    recordFailures(names: readonly string[]): void;
    getDelayedNames(): Set<string>;
    clearDelays(): void;
}

export function createFileBackoff(clock: Clock): FileBackoff {
    const failures = new Map<string, { delayMs: number; retryTime: number }>();
    return {
        recordFailures(names) {
            for (const name of names) {
                const lastDelayMs = failures.get(name)?.delayMs;
                const delayMs = lastDelayMs
                    ? Math.min(lastDelayMs * 2, MAX_DELAY_MS)
                    : FIRST_DELAY_MS;
                failures.set(name, { delayMs, retryTime: clock.getTime() + delayMs });
            }
        },
        getDelayedNames() {
            const delayed = [...failures].filter(
                ([, { retryTime }]) => retryTime > clock.getTime()
            );
            return new Set(delayed.map(([name]) => name));
        },
        clearDelays: () => failures.clear(),
    };
}
