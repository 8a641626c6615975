import { millisecondsInDay } from 'date-fns/constants';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';
import type { Services } from '@/services/services';
import { type Entitlement, getEntitlement, mergeEntitlement } from '@/stores/db/entitlement';
import type { Store } from '@/stores/db/store';
import { logError } from '@/utils/log-error';
import { createSerialTask } from '@/utils/serial-task';
import { getTrialEndTime } from '@/utils/trial';
import { type Access, getAccess } from './access';
import { readBackupEntitlement, writeEntitlementFiles } from './entitlement-files';

export type AccessServices = Pick<Services, 'clock' | 'fileStore' | 'shareInbox'>;

export interface AccessMonitor {
    /** Resolves when the access has been reported and the entitlement files are current. */
    refreshAccess(): Promise<void>;
    stop(): Promise<void>;
}

/** Adopts the entitlement of a system backup. Without one, the trial starts at `launchTime`. */
async function startTrial(
    { fileStore }: AccessServices,
    store: Store,
    launchTime: number
): Promise<void> {
    const backup = await readBackupEntitlement(fileStore).catch((error) => {
        logError('Reading the entitlement backup', error);
        return null;
    });
    await store.write(async (transaction) => {
        if (backup) await mergeEntitlement(transaction, backup);
        // The earliest start wins, so merging every launch time would let a clock that is reset
        // to 1970 end the trial for good.
        if ((await getEntitlement(transaction)).trialStart === null) {
            await mergeEntitlement(transaction, { trialStart: launchTime });
        }
    });
}

/**
 * Starts the trial on the first launch. Calls `onAccess` at launch, after each change of the
 * entitlement, a synced one included, and at the end of each trial day.
 */
export function startAccessMonitor(
    services: AccessServices,
    store: Store,
    onAccess: (access: Access) => void
): AccessMonitor {
    const { clock } = services;
    const trialStarted = startTrial(services, store, clock.getTime()).catch((error) =>
        logError('Starting the trial', error)
    );
    let writtenEntitlement: Entitlement | null = null;
    let cancelDayTimer: () => void = noop;

    const task = createSerialTask('Refreshing the access', async () => {
        await trialStarted;
        const entitlement = await getEntitlement(store);
        const time = clock.getTime();
        const access = getAccess(entitlement, time);
        onAccess(access);

        cancelDayTimer();
        if (access.status === 'trial') {
            const remainingMs = getTrialEndTime(entitlement.trialStart ?? time) - time;
            const delayMs = remainingMs % millisecondsInDay || millisecondsInDay;
            cancelDayTimer = clock.startTimer(delayMs, task.requestRun);
        }

        if (isEqual(entitlement, writtenEntitlement)) return;
        await writeEntitlementFiles(services, entitlement);
        writtenEntitlement = entitlement;
    });
    const unsubscribe = store.subscribe(({ scopes }) => {
        if (scopes.has('entitlement')) task.requestRun();
    });
    task.requestRun();

    return {
        refreshAccess: task.requestRun,
        async stop() {
            unsubscribe();
            await Promise.all([trialStarted, task.stop()]);
            cancelDayTimer();
        },
    };
}
