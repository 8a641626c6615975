import type { Clock } from '@/services/clock';

export const TEST_START_TIME = new Date(2027, 0, 11, 9, 41).getTime();

export interface FakeClock extends Clock {
    /** Moves the time forward and calls the timers that become due, earliest first. */
    advanceTime(durationMs: number): void;
    /** Sets the wall clock, as a user can. Timers keep their remaining delay. */
    setTime(time: number): void;
}

/** A clock that stands still until it is advanced. */
export function createFakeClock(startTime = TEST_START_TIME): FakeClock {
    let time = startTime;
    const timers = new Set<{ dueTime: number; callback: () => void }>();
    return {
        getTime: () => time,
        startTimer(delayMs, callback) {
            const timer = { dueTime: time + delayMs, callback };
            timers.add(timer);
            return () => void timers.delete(timer);
        },
        advanceTime(durationMs) {
            time += durationMs;
            for (const timer of [...timers].sort((a, b) => a.dueTime - b.dueTime)) {
                if (timer.dueTime <= time && timers.delete(timer)) timer.callback();
            }
        },
        setTime(newTime) {
            for (const timer of timers) timer.dueTime += newTime - time;
            time = newTime;
        },
    };
}
