/**
 * Hybrid logical clock values: `<milliseconds>-<counter>-<device>`, fixed-width hexadecimal, so
 * that text order is clock order.
 *
 * A new value is greater than the one it replaces, whatever the wall clock says. It follows only
 * that value, not everything the device has seen, so a wrong clock on one device does not spread
 * to the fields that the device never wrote.
 */

const MAX_COUNTER = 0xffff;

function formatClockValue(time: number, counter: number, deviceId: string): string {
    return [
        time.toString(16).padStart(12, '0'),
        counter.toString(16).padStart(4, '0'),
        deviceId.replaceAll('-', '').slice(-12),
    ].join('-');
}

/** Returns the clock value of a write at `time` that replaces the version `previousValue`. */
export function createClockValue(
    time: number,
    deviceId: string,
    previousValue: string | null
): string {
    const [previousTime = -1, counter = 0] =
        previousValue?.split('-', 2).map((part) => Number.parseInt(part, 16)) ?? [];
    if (time > previousTime) return formatClockValue(time, 0, deviceId);
    if (counter === MAX_COUNTER) return formatClockValue(previousTime + 1, 0, deviceId);
    return formatClockValue(previousTime, counter + 1, deviceId);
}
