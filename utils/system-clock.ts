import type { Clock } from '@/services/clock';

export const systemClock: Clock = {
    getTime: () => Date.now(),
    startTimer(delayMs, callback) {
        const timer = setTimeout(callback, delayMs);
        return () => clearTimeout(timer);
    },
};
