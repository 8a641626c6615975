import type { Services } from '@/services/services';
import { correctTrashTimes, purgeItems } from '@/stores/db/purge';
import type { Store } from '@/stores/db/store';
import { getLatestDeletedAt, getTrashedIds } from '@/stores/db/trash-queries';
import { createSerialTask, type SerialTask } from '@/utils/serial-task';
import { yieldWhenDue } from '@/utils/time-slicing';
import { RETENTION_MS } from './retention';

export const PURGE_BATCH_SIZE = 50;

/** Each batch is selected in its own transaction, so an item restored meanwhile is kept. */
async function purgeInBatches(
    store: Store,
    maxDeletedAt: number,
    signal?: AbortSignal
): Promise<void> {
    while (!signal?.aborted) {
        const purgedCount = await store.write(async (transaction) => {
            const itemIds = await getTrashedIds(transaction, maxDeletedAt, PURGE_BATCH_SIZE);
            await purgeItems(transaction, itemIds);
            return itemIds.length;
        });
        if (purgedCount < PURGE_BATCH_SIZE) return;
        await yieldWhenDue();
    }
}

/** Purges the items that are in the trash now, and none that is deleted while it runs. */
export async function emptyTrash(store: Store): Promise<void> {
    const latestDeletedAt = await getLatestDeletedAt(store);
    if (latestDeletedAt !== null) await purgeInBatches(store, latestDeletedAt);
}

/**
 * Purges expired items at launch and on each return to the foreground, because a phone can keep the
 * process for weeks.
 */
export function startTrashPurger(
    { appLifecycle, clock }: Pick<Services, 'appLifecycle' | 'clock'>,
    store: Store
): SerialTask {
    const task = createSerialTask('Purging expired items', async (signal) => {
        await store.write(correctTrashTimes);
        await purgeInBatches(store, clock.getTime() - RETENTION_MS, signal);
    });
    const unsubscribe = appLifecycle.subscribe((isForeground) => {
        if (isForeground) task.requestRun();
    });
    task.requestRun();

    return {
        ...task,
        stop() {
            unsubscribe();
            return task.stop();
        },
    };
}
