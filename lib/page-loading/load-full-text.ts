import { getItem } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { enqueueCoverJob, getTextStatus } from '@/stores/db/page-loads';
import type { Store } from '@/stores/db/store';
import { LIMITS } from '@/utils/limits';
import { runWithTimeout } from '@/utils/run-with-timeout';
import { parseWebUrl } from '@/utils/web-url';
import { type LinkedPage, MIN_FULL_TEXT_WORD_COUNT } from './linked-page';
import type { PageContext } from './page-context';
import { readLink, type SavedLink } from './read-link';
import { readHtml } from './read-response';
import { saveFailure, savePage } from './save-page';

/**
 * `complete`: the stored text is all that the page has, which may be none. With any other status,
 * the stored text is what earlier attempts left.
 */
export type FullTextStatus = 'complete' | 'offline' | 'unreachable' | 'gone';

/** Android's web view would hand such a file to the download manager. */
const PDF_PATH_PATTERN = /\.pdf$/i;

async function findNextStep(store: Store, item: Item): Promise<'fetch' | 'render' | null> {
    const textStatus = await getTextStatus(store, item.id);
    if (textStatus !== 'unchecked') return textStatus === 'partial' ? 'render' : null;
    return item.wordCount < MIN_FULL_TEXT_WORD_COUNT || item.kind === 'post' ? 'fetch' : null;
}

function saveRequestedPage(store: Store, itemId: string, page: LinkedPage): Promise<void> {
    const priority = JOB_PRIORITIES.requested;
    return savePage(store, page, {
        itemId,
        priority,
        async storeCoverUrls(transaction, coverUrls) {
            const hasCover = Boolean((await getItem(transaction, itemId))?.cover);
            if (hasCover || coverUrls.length === 0) return;
            await enqueueCoverJob(transaction, itemId, coverUrls, priority);
        },
    });
}

/** Returns `null` when the web view should be tried next. */
async function fetchText(
    { services, store }: PageContext,
    link: SavedLink,
    signal: AbortSignal
): Promise<FullTextStatus | null> {
    const result = await readLink(services, link, signal);
    switch (result.status) {
        case 'read':
            await saveRequestedPage(store, link.itemId, result.page);
            return (await getTextStatus(store, link.itemId)) === 'partial' ? null : 'complete';
        case 'refused':
            return PDF_PATH_PATTERN.test(parseWebUrl(link.url)?.path ?? '') ? 'unreachable' : null;
        case 'gone':
            await store.write((transaction) => saveFailure(transaction, link.itemId, result));
            return 'gone';
        case 'unreachable':
            return 'unreachable';
    }
}

async function renderText(
    { services: { clock, pageRenderer }, store }: PageContext,
    { itemId, url }: SavedLink,
    signal: AbortSignal
): Promise<FullTextStatus> {
    const rendered = await runWithTimeout(clock, LIMITS.renderTimeoutMs, signal, (timeoutSignal) =>
        pageRenderer.renderPage(url, timeoutSignal).catch(() => null)
    );
    const result = rendered && (await readHtml(rendered.html, rendered.finalUrl));
    if (result?.status !== 'read') return 'unreachable';
    // Without any text the page may have been too slow, so the next request renders it again.
    await saveRequestedPage(store, itemId, { ...result.page, isRenderable: !result.page.text });
    return 'complete';
}

/**
 * Stores the fullest text of a link that can be had now; read it with `getItemText` or
 * `getItemBlocks`. It may run the page's scripts, so call it only when the user has asked to read
 * or summarize. An aborted `signal` ends it with `unreachable`.
 */
export async function loadFullText(
    context: PageContext,
    itemId: string,
    signal: AbortSignal
): Promise<FullTextStatus> {
    const { services, store } = context;
    const item = await getItem(store, itemId);
    if (!item?.url || item.pageStatus === 'none') return 'complete';
    const step = await findNextStep(store, item);
    if (step === null) return 'complete';
    if (item.pageStatus === 'gone') return 'gone';
    if (services.networkMonitor.getState() === 'offline') return 'offline';

    const link = { itemId, url: item.url };
    const fetchStatus = step === 'fetch' ? await fetchText(context, link, signal) : null;
    return fetchStatus ?? renderText(context, link, signal);
}
