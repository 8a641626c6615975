import type { Clock } from '@/services/clock';

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
    return new Promise((resolve) => clock.startTimer(delayMs, resolve));
}
