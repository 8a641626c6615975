import type { CaptureProblem } from '@/lib/capture/capture-problems';
import type { InboxImporter } from '@/lib/capture/inbox-importer';

const PROBLEM_DESCRIPTIONS: Record<CaptureProblem['reason'], string> = {
    someFilesFailed: 'Shared files that could not be saved',
    unsupported: 'Inbox entries quarantined as unsupported',
    unreadable: 'Inbox entries quarantined as unreadable',
    failed: 'Inbox entries that failed and are retried by the next command',
    storageFull: 'Inbox entries waiting for disk space',
    newerVersion: 'Inbox entries with a newer format version',
};

/** Writes to stderr what the app shows as a notice. */
export async function reportProblems(importer: InboxImporter): Promise<void> {
    for (const { reason, count } of await importer.getProblems()) {
        console.error(`${PROBLEM_DESCRIPTIONS[reason]}: ${count}`);
        if (reason !== 'failed') await importer.dismissProblem(reason);
    }
}
