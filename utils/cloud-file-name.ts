/** One path segment, not hidden, that needs no escaping in a path, URL or Drive query. */
const CLOUD_FILE_NAME_PATTERN = /^\w[\w.+=@~-]{0,199}$/;

export function isCloudFileName(name: string): boolean {
    return CLOUD_FILE_NAME_PATTERN.test(name);
}

export function assertCloudFileName(name: string): void {
    if (!isCloudFileName(name)) {
        throw new Error(`Cloud file name "${name}" does not match ${CLOUD_FILE_NAME_PATTERN}`);
    }
}
