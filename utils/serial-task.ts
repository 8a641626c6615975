import { logError } from './log-error';

export interface SerialTask {
    /** Starts the task, or repeats it once after the current run. Resolves when it is idle again. */
    requestRun(): Promise<void>;
    /** Ignores further requests and resolves when the current run has ended. */
    stop(): Promise<void>;
}

/**
 * Wraps background work that must not overlap with itself. `run` should return early once its
 * `signal` is aborted. An error is logged under `name`, and the next request runs the task again.
 */
export function createSerialTask(
    name: string,
    run: (signal: AbortSignal) => Promise<void>
): SerialTask {
    const controller = new AbortController();
    let isRequested = false;
    let currentRun: Promise<void> | null = null;

    async function runWhileRequested(): Promise<void> {
        // Lets `requestRun` store this promise before `run` can request another run.
        await Promise.resolve();
        while (isRequested && !controller.signal.aborted) {
            isRequested = false;
            await run(controller.signal).catch((error) => logError(name, error));
        }
        currentRun = null;
    }

    return {
        requestRun() {
            isRequested = true;
            currentRun ??= runWhileRequested();
            return currentRun;
        },
        async stop() {
            controller.abort();
            await currentRun;
        },
    };
}
