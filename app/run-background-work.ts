import type { Services } from '@/services/services';
import { getRuntime } from './get-runtime';

/** Imports the waiting shares, runs the due jobs, such as fetching their pages, and syncs. */
export async function runBackgroundWork(services: Services): Promise<void> {
    const { inboxImporter, jobRunner, syncController } = await getRuntime(services);
    await inboxImporter.importInbox();
    await jobRunner.runDueJobs();
    await syncController.runPeriodicSync();
}
