/** Half a frame, so that the step which crosses the limit still ends within 16 ms. */
const TIME_SLICE_MS = 8;

let sliceStartTime = Date.now();
let isTimeSlicingEnabled = true;
const pendingResolvers = new Set<() => void>();

/**
 * Lets rendering and input run when background work has used its time slice. Call it between the
 * small steps of any long loop. All callers share one slice, because they share one thread.
 */
export async function yieldWhenDue(): Promise<void> {
    if (!isTimeSlicingEnabled || Math.abs(Date.now() - sliceStartTime) < TIME_SLICE_MS) return;
    await new Promise<void>((resolve) => {
        pendingResolvers.add(resolve);
        // React Native runs setImmediate as a microtask, so only a timer reaches the event loop.
        setTimeout(() => {
            pendingResolvers.delete(resolve);
            resolve();
        }, 0);
    });
    sliceStartTime = Date.now();
}

/**
 * With `isEnabled` false, `yieldWhenDue` waits for no timer, and its pending calls resolve. Android
 * fires no timer while the app is in the background, which would leave a transaction uncommitted.
 */
export function setTimeSlicingEnabled(isEnabled: boolean): void {
    isTimeSlicingEnabled = isEnabled;
    if (isEnabled) return;
    for (const resolve of pendingResolvers) resolve();
    pendingResolvers.clear();
}
