/** Settles as `promise` does, or rejects as soon as `signal` aborts. The work itself goes on. */
export function rejectOnAbort<Result>(
    promise: Promise<Result>,
    signal: AbortSignal
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const rejectWithReason = (): void => reject(signal.reason);
        if (signal.aborted) rejectWithReason();
        signal.addEventListener('abort', rejectWithReason);
        promise
            .then(resolve, reject)
            .finally(() => signal.removeEventListener('abort', rejectWithReason));
    });
}
