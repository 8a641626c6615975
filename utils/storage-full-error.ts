/** POSIX and Android, SQLite, Foundation (`NSFileWriteOutOfSpaceError` is code 640). */
const STORAGE_FULL_PATTERN =
    /ENOSPC|no space left|disk is full|out of space|enough space|NSCocoaErrorDomain Code=640/i;

/** Tells whether `error` or one of its causes reports a full disk. */
export function isStorageFullError(error: unknown): boolean {
    if (typeof error !== 'object' || error === null) return false;
    if ('message' in error && STORAGE_FULL_PATTERN.test(String(error.message))) return true;
    return 'cause' in error && isStorageFullError(error.cause);
}
