import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { logError } from '@/utils/log-error';

const TASK_NAME = 'import-shares';
/** The shortest interval that Android allows. Both systems treat it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

/**
 * Asks the system to call `run` periodically while the app is closed or in the background. Call it
 * while the bundle loads: a background launch mounts no component.
 */
export function registerBackgroundTask(run: () => Promise<void>): void {
    defineTask(TASK_NAME, async () => {
        try {
            await run();
            return BackgroundTaskResult.Success;
        } catch (error) {
            logError('The background task', error);
            return BackgroundTaskResult.Failed;
        }
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }).catch((error) =>
        logError('Registering the background task', error)
    );
}
