import { JOB_PRIORITIES } from '@/stores/db/jobs';
import {
    resumeClassification,
    resumeOcr,
    skipClassification,
    skipOcr,
} from '@/stores/db/organizing-jobs';
import { getSettings } from '@/stores/db/settings';
import type { Store } from '@/stores/db/store';
import { createSerialTask, type SerialTask } from '@/utils/serial-task';

/**
 * Skips queued work when its switch is off, and queues what was skipped when it is turned on. It
 * watches the store, because a switch can also change on another device.
 */
export function startSettingsWatcher(store: Store): SerialTask {
    let wasOrganizing = true;

    const task = createSerialTask('Applying the settings', async () => {
        wasOrganizing = await store.write(async (transaction) => {
            const { autoOrganize, readScreenshots } = await getSettings(transaction);
            if (readScreenshots) await resumeOcr(transaction);
            else await skipOcr(transaction, JOB_PRIORITIES.bulk);
            // Items that were skipped for lack of a model wait for the offer in Settings.
            if (!autoOrganize) await skipClassification(transaction);
            else if (!wasOrganizing) await resumeClassification(transaction);
            return autoOrganize;
        });
    });
    const unsubscribe = store.subscribe(({ scopes }) => {
        if (scopes.has('settings')) task.requestRun();
    });
    task.requestRun();

    return {
        requestRun: task.requestRun,
        stop() {
            unsubscribe();
            return task.stop();
        },
    };
}
