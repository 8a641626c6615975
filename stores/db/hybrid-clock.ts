/**
 * Hybrid logical clock values: `<milliseconds>-<counter>-<replica>`, fixed-width hexadecimal, so
 * that text order is clock order.
 *
 * A new value is greater than the one it replaces, whatever the time says. The time is the sync
 * time of `sync/replica.ts`, which orders writes that have not seen each other.
 */

export const CLOCK_VALUE_PATTERN = /^[\da-f]{12}-[\da-f]{4}-[\da-f]{12}$/;

const MAX_COUNTER = 0xffff;

function formatClockValue(time: number, counter: number, replicaId: string): string {
    return [
        time.toString(16).padStart(12, '0'),
        counter.toString(16).padStart(4, '0'),
        replicaId,
    ].join('-');
}

/** Returns the clock value of a write at `time` that replaces the version `previousValue`. */
export function createClockValue(
    time: number,
    replicaId: string,
    previousValue: string | null
): string {
    const [previousTime = -1, counter = 0] =
        previousValue?.split('-', 2).map((part) => Number.parseInt(part, 16)) ?? [];
    if (time > previousTime) return formatClockValue(time, 0, replicaId);
    if (counter === MAX_COUNTER) return formatClockValue(previousTime + 1, 0, replicaId);
    return formatClockValue(previousTime, counter + 1, replicaId);
}
