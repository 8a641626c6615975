import type { Services } from '@/services/services';
import { getRuntime } from './get-runtime';

/** Imports the waiting shares, then runs the jobs that are due, such as fetching their pages. */
export async function runBackgroundWork(services: Services): Promise<void> {
    const { inboxImporter, jobRunner } = await getRuntime(services);
    await inboxImporter.importInbox();
    await jobRunner.runDueJobs();
}
