import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import identifiers from '@/identifiers.json';
import { INBOX_DIRECTORY, STAGING_DIRECTORY } from '@/lib/capture/inbox-paths';
import type { ShareInbox } from '@/services/share-inbox';
import { createFileStore } from './file-store';

/** A share sheet may still be writing a staging directory that is younger than this. */
const MAX_STAGING_AGE_MS = 24 * 60 * 60 * 1000;

/** The `share/` directory that targets/share (iOS) and modules/share-inbox (Android) write. */
export function createShareInbox(): ShareInbox {
    const rootDirectory = new Directory(getSharedContainer(), 'share');
    const inboxDirectory = new Directory(rootDirectory, INBOX_DIRECTORY);
    inboxDirectory.create({ intermediates: true, idempotent: true });
    deleteStaleStagingDirectories(new Directory(rootDirectory, STAGING_DIRECTORY));

    return {
        files: createFileStore(rootDirectory),
        subscribe(listener) {
            // Also fires when the app removes an imported entry.
            const subscription = inboxDirectory.watch(() => listener());
            return () => subscription.remove();
        },
    };
}

function getSharedContainer(): Directory {
    if (Platform.OS !== 'ios') return Paths.document;
    const appGroup = `group.${identifiers.applicationId}`;
    const container = Paths.appleSharedContainers[appGroup];
    if (!container) throw new Error(`The app is not signed with the App Group ${appGroup}`);
    return container;
}

/** Deletes what a share sheet left when the system killed it during a copy. */
function deleteStaleStagingDirectories(stagingDirectory: Directory): void {
    if (!stagingDirectory.exists) return;
    for (const entry of stagingDirectory.list()) {
        try {
            const modificationTime = entry.info().modificationTime ?? 0;
            if (Date.now() - modificationTime > MAX_STAGING_AGE_MS) entry.delete();
        } catch (error) {
            // A running share sheet may have committed the entry since the listing.
            console.warn(`Cannot check the staging directory ${entry.name}`, error);
        }
    }
}
