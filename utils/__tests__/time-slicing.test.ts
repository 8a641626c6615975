import { setTimeSlicingEnabled, yieldWhenDue } from '../time-slicing';

/** Calls `yieldWhenDue` after the time slice has ended, and tracks whether the call has resolved. */
function startYield(): { isResolved(): Promise<boolean> } {
    jest.setSystemTime(Date.now() + 1000);
    let isResolved = false;
    void yieldWhenDue().then(() => {
        isResolved = true;
    });
    return {
        async isResolved() {
            await new Promise((resolve) => setImmediate(resolve));
            return isResolved;
        },
    };
}

beforeAll(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => setTimeSlicingEnabled(true));
afterAll(() => jest.useRealTimers());

test('a yield waits for a timer once the time slice has ended', async () => {
    const pendingYield = startYield();
    expect(await pendingYield.isResolved()).toBe(false);

    jest.runAllTimers();

    expect(await pendingYield.isResolved()).toBe(true);
});

test('a yield needs no timer while time slicing is disabled', async () => {
    setTimeSlicingEnabled(false);

    expect(await startYield().isResolved()).toBe(true);
});

test('disabling time slicing resolves a pending yield', async () => {
    const pendingYield = startYield();

    setTimeSlicingEnabled(false);

    expect(await pendingYield.isResolved()).toBe(true);
});
