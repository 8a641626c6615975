/** Returns the `code` that native modules and Node put on their errors. */
export function getErrorCode(error: unknown): unknown {
    return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}
