import { z } from 'zod';
import { type DeviceStateEntry, getDeviceState, setDeviceState } from '@/stores/db/device-state';
import type { RowReader, Transaction } from '@/stores/db/transaction';

const storedProblemSchema = z.object({
    entryId: z.string(),
    /** `failed` is an entry that may import on another try; an `unreadable` one never will. */
    reason: z.enum(['unsupported', 'unreadable', 'failed', 'someFilesFailed']),
    /** The number of files for `someFilesFailed`, and otherwise 1. */
    count: z.number(),
    quarantinePath: z.string().optional(),
});

/** What went wrong with one entry that has left the inbox. It is kept until the user dismisses it. */
export type StoredProblem = z.infer<typeof storedProblemSchema>;

/** Why an entry stays in the inbox. Every import finds these again, so they are not stored. */
export type WaitReason = 'storageFull' | 'newerVersion';

/** All problems with one reason, as the notice shows them. */
export interface CaptureProblem {
    reason: StoredProblem['reason'] | WaitReason;
    count: number;
}

const STORED_PROBLEMS: DeviceStateEntry<StoredProblem[]> = {
    name: 'captureProblems',
    schema: z.array(storedProblemSchema),
    defaultValue: [],
};

export function getStoredProblems(reader: RowReader): Promise<StoredProblem[]> {
    return getDeviceState(reader, STORED_PROBLEMS);
}

/** Replaces an earlier problem of the same entry. */
export async function storeProblem(
    transaction: Transaction,
    problem: StoredProblem
): Promise<void> {
    const problems = await getStoredProblems(transaction);
    const otherProblems = problems.filter(({ entryId }) => entryId !== problem.entryId);
    await setDeviceState(transaction, STORED_PROBLEMS, [...otherProblems, problem]);
}

export async function deleteStoredProblems(
    transaction: Transaction,
    reason: CaptureProblem['reason']
): Promise<void> {
    const problems = await getStoredProblems(transaction);
    const otherProblems = problems.filter((problem) => problem.reason !== reason);
    await setDeviceState(transaction, STORED_PROBLEMS, otherProblems);
}

/** Adds up the counts of each reason. */
export function groupProblems(problems: readonly CaptureProblem[]): CaptureProblem[] {
    const counts = new Map<CaptureProblem['reason'], number>();
    for (const { reason, count } of problems) counts.set(reason, (counts.get(reason) ?? 0) + count);
    return [...counts].map(([reason, count]) => ({ reason, count }));
}
