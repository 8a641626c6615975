import type { Clock } from '@/services/clock';

/** Runs `operation` with a signal that aborts after `timeoutMs`, or when `parentSignal` does. */
export async function runWithTimeout<Result>(
    clock: Clock,
    timeoutMs: number,
    parentSignal: AbortSignal,
    operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
    const controller = new AbortController();
    const abortOperation = (): void => controller.abort();
    if (parentSignal.aborted) abortOperation();
    parentSignal.addEventListener('abort', abortOperation);
    const cancelTimer = clock.startTimer(timeoutMs, abortOperation);
    try {
        return await operation(controller.signal);
    } finally {
        cancelTimer();
        parentSignal.removeEventListener('abort', abortOperation);
    }
}
