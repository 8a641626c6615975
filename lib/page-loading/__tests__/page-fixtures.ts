import sharp from 'sharp';
import { startJobRunner } from '@/lib/jobs/job-runner';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { createPageJobHandler, requestPageRefresh } from '@/lib/page-loading/page-job';
import { insertItems, type NewItem } from '@/stores/db/insert-items';
import { getItem, getItemText } from '@/stores/db/item-queries';
import { findNextJob, JOB_PRIORITIES, type JobPriority, type JobType } from '@/stores/db/jobs';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore } from '@/test/create-test-services';
import type { CannedResponse } from '@/test/fakes/page-fetcher';
import { createTestItem } from '@/test/insert-test-item';
import { getLinkKind } from '@/utils/link-kind';

export const PAGE_URL = 'https://ridges.example/walks/first';
export const COVER_URL = 'https://ridges.example/cover.jpg';
export const COVER_TAG = `<meta property="og:image" content="${COVER_URL}">`;
export const FIRST_RETRY_DELAY_MS = 30_000;

/** Returns distinct paragraphs of 20 words each. */
export function createParagraphs(paragraphCount: number, topic = 'ridge') {
    return Array.from(
        { length: paragraphCount },
        (_, index) =>
            `<p>Stage ${index} follows the ${topic} past the last village, and then climbs through beech woods to a small stone hut.</p>`
    ).join('');
}

export function createHtml({ title = 'Ridge walks', head = '', body = createParagraphs(12) } = {}) {
    return `<html><head><title>${title}</title>${head}</head><body><article>${body}</article></body></html>`;
}

export async function createImageResponse(width = 1200, height = 600): Promise<CannedResponse> {
    const image = sharp({ create: { width, height, channels: 3, background: 'teal' } });
    return { body: await image.jpeg().toBuffer(), contentType: 'image/jpeg' };
}

export async function waitUntil(isMet: () => boolean) {
    while (!isMet()) await new Promise((resolve) => setTimeout(resolve, 1));
}

/** Saves a link whose page has not been read. No job runs before `runJobs`. */
export async function saveLink(
    overrides: Partial<NewItem> = {},
    priority: JobPriority = JOB_PRIORITIES.newSave
) {
    const services = createTestServices();
    const store = await openTestStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    addCleanup(() => maintenance.stop());
    await maintenance.waitUntilIdle();
    const url = overrides.url ?? PAGE_URL;
    const link = { url, kind: getLinkKind(url), title: url, titleSource: 'placeholder' } as const;
    const item = createTestItem({ ...link, fetchedAt: null, ...overrides });
    await store.write((transaction) => insertItems(transaction, [item], priority));

    const context = { services, store };
    let runner: ReturnType<typeof startJobRunner> | undefined;
    async function runJobs() {
        runner ??= startJobRunner(services, store, { page: createPageJobHandler(context) });
        await runner.runDueJobs();
        await maintenance.waitUntilIdle();
    }
    addCleanup(async () => runner?.stop());

    return {
        ...services,
        context,
        store,
        itemId: item.id,
        runJobs,
        async refreshPage() {
            await store.write((transaction) => requestPageRefresh(transaction, item.id));
            await runJobs();
        },
        readItem: () => getItem(store, item.id),
        readText: () => getItemText(store, item.id),
        findJob: (type: JobType) =>
            findNextJob(store, {
                type,
                minimumPriority: JOB_PRIORITIES.bulk,
                time: Number.MAX_SAFE_INTEGER,
                busyResources: [],
            }),
    };
}

/** Saves a link, serves `response` at its URL and runs its job. */
export async function loadLink(response: CannedResponse, overrides: Partial<NewItem> = {}) {
    const link = await saveLink(overrides);
    link.pageFetcher.setResponse(overrides.url ?? PAGE_URL, response);
    await link.runJobs();
    return link;
}
