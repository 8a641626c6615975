/** Half a frame, so that the step which crosses the limit still ends within 16 ms. */
const TIME_SLICE_MS = 8;

let sliceStartTime = Date.now();

/**
 * Lets rendering and input run when background work has used its time slice. Call it between the
 * small steps of any long loop. All callers share one slice, because they share one thread.
 */
export async function yieldWhenDue(): Promise<void> {
    if (Math.abs(Date.now() - sliceStartTime) < TIME_SLICE_MS) return;
    // React Native runs setImmediate as a microtask, so only a timer reaches the event loop.
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
}
