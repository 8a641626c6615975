/** Writes an error that has no user to tell to the device's console. Nothing leaves the device. */
export function logError(operation: string, error: unknown): void {
    console.error(`${operation} failed`, error);
}
