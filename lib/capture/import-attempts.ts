/**
 * Counts the imports of an entry that began and did not finish. The count is stored before the
 * work starts, so it also covers a file that crashes the process in a native decoder.
 */
import omit from 'lodash/omit';
import { z } from 'zod';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from '@/stores/db/device-state';
import type { Transaction } from '@/stores/db/transaction';

export const MAX_ATTEMPT_COUNT = 5;

const ATTEMPT_COUNTS: DeviceStateEntry<Record<string, number>> = {
    name: 'inboxAttemptCounts',
    schema: z.record(z.string(), z.number()),
    defaultValue: {},
};

/** Returns the number of the attempt that begins, from 1. */
export async function beginAttempt(transaction: Transaction, entryId: string): Promise<number> {
    const counts = await getDeviceState(transaction, ATTEMPT_COUNTS);
    const attemptNumber = (counts[entryId] ?? 0) + 1;
    await setDeviceState(transaction, ATTEMPT_COUNTS, { ...counts, [entryId]: attemptNumber });
    return attemptNumber;
}

export async function clearAttempts(transaction: Transaction, entryId: string): Promise<void> {
    const counts = await getDeviceState(transaction, ATTEMPT_COUNTS);
    await setDeviceState(transaction, ATTEMPT_COUNTS, omit(counts, [entryId]));
}
