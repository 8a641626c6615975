/** Paths inside `ShareInbox.files`. The Swift and Kotlin writers use the same names. */
export const INBOX_DIRECTORY = 'inbox';
export const STAGING_DIRECTORY = 'staging';
export const QUARANTINE_DIRECTORY = 'quarantine';
export const MANIFEST_FILE_NAME = 'manifest.json';

export function getEntryDirectory(entryId: string): string {
    return `${INBOX_DIRECTORY}/${entryId}`;
}

export function getEntryFilePath(entryId: string, fileName: string): string {
    return `${getEntryDirectory(entryId)}/${fileName}`;
}
