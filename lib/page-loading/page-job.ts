import type { JobAttempt, JobHandler, JobOutcome } from '@/lib/jobs/job-handler';
import { getItem } from '@/stores/db/item-queries';
import { setItemStatuses } from '@/stores/db/item-statuses';
import { enqueueJobs, JOB_PRIORITIES } from '@/stores/db/jobs';
import { queueClassification } from '@/stores/db/organizing-jobs';
import { getPendingCoverUrls, setPendingCoverUrls } from '@/stores/db/page-loads';
import type { Transaction } from '@/stores/db/transaction';
import { logError } from '@/utils/log-error';
import { getSharedPageHtmlPath } from '@/utils/media-paths';
import type { PageResult } from './linked-page';
import type { PageContext } from './page-context';
import { readLink } from './read-link';
import { saveCover } from './save-cover';
import { saveFailure, savePage } from './save-page';

/** On a metered network, the pages of an import wait unless their cards are on screen. */
const MINIMUM_PRIORITIES = {
    offline: null,
    metered: JOB_PRIORITIES.visible,
    unmetered: JOB_PRIORITIES.bulk,
};

/** Whether a failed request says nothing about the site. */
function isInterrupted({ services }: PageContext, { signal }: JobAttempt): boolean {
    return signal.aborted || services.networkMonitor.getState() === 'offline';
}

/** Stores the page's title and text. `done` also covers a page that no longer exists. */
async function loadPage(context: PageContext, attempt: JobAttempt): Promise<JobOutcome> {
    const { services, store } = context;
    const { id: jobId, itemId, priority, signal } = attempt;
    const item = await getItem(store, itemId);
    if (!item?.url) return 'done';

    const result = await readLink(services, { itemId, url: item.url }, signal).catch(
        (error): PageResult => {
            logError(`Reading the page of item ${itemId}`, error);
            return { status: 'unreachable' };
        }
    );
    if (result.status === 'read') {
        await savePage(store, result.page, {
            itemId,
            priority,
            storeCoverUrls: (transaction, urls) => setPendingCoverUrls(transaction, jobId, urls),
        });
        return 'done';
    }
    if (isInterrupted(context, attempt)) return 'postpone';

    await store.write(async (transaction) => {
        await saveFailure(transaction, itemId, result);
        // Retries can take days, so the first failure lets classification use what is known.
        if (item.pageStatus === 'pending' && item.fetchedAt === null) {
            await queueClassification(transaction, [itemId], priority);
        }
    });
    return result.status === 'gone' ? 'done' : 'retry';
}

/** Reads a link's page, and then downloads its cover. Once the page is stored, only that repeats. */
export function createPageJobHandler(context: PageContext): JobHandler {
    const { services, store } = context;
    return {
        getMinimumPriority: async () => MINIMUM_PRIORITIES[services.networkMonitor.getState()],
        async runJob(attempt) {
            const { id: jobId, itemId, signal } = attempt;
            const isPageStored = (await getPendingCoverUrls(store, jobId)) !== null;
            const outcome = isPageStored ? 'done' : await loadPage(context, attempt);
            if (outcome === 'postpone') return outcome;
            await services.fileStore.deletePath(getSharedPageHtmlPath(itemId));
            if (outcome === 'retry') return outcome;

            const coverUrls = (await getPendingCoverUrls(store, jobId)) ?? [];
            if (await saveCover(context, itemId, coverUrls, signal)) return 'done';
            return isInterrupted(context, attempt) ? 'postpone' : 'retry';
        },
    };
}

/** Reads the item's page again, ahead of all other jobs. */
export async function requestPageRefresh(transaction: Transaction, itemId: string): Promise<void> {
    await setItemStatuses(transaction, [itemId], { pageStatus: 'pending' });
    await enqueueJobs(transaction, 'page', [itemId], JOB_PRIORITIES.requested);
}
