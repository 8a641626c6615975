import type { FieldValues } from '@/stores/db/field-groups';
import { createTextFields } from '@/stores/db/item-edits';
import { writeItemFields } from '@/stores/db/item-fields';
import { getItem } from '@/stores/db/item-queries';
import { setItemStatuses } from '@/stores/db/item-statuses';
import type { Item } from '@/stores/db/item-types';
import type { JobPriority } from '@/stores/db/jobs';
import { queueClassification } from '@/stores/db/organizing-jobs';
import { setTextStatus } from '@/stores/db/page-loads';
import type { Store } from '@/stores/db/store';
import type { Transaction } from '@/stores/db/transaction';
import {
    isHomePageUrl,
    type LinkedPage,
    MIN_FULL_TEXT_WORD_COUNT,
    type PageResult,
} from './linked-page';
import { updatePageFields } from './page-fields';
import { saveTitle } from './save-title';

/** A page with less than this share of the stored text is a stub, a paywall or a parked domain. */
const MIN_TRUSTED_TEXT_SHARE = 0.5;

interface SaveOptions {
    itemId: string;
    /** The priority of the classification job. */
    priority: JobPriority;
    /** Records the cover's candidates in the same transaction, so that a kill cannot lose them. */
    storeCoverUrls(transaction: Transaction, coverUrls: string[]): Promise<void>;
}

type Attribution = Pick<Item, 'kind' | 'siteName' | 'developer' | 'community'>;

/** Takes each field from `preferred`, or from `other` where `preferred` lacks it. */
function mergeAttribution(preferred: Attribution, other: Attribution): Attribution {
    return {
        kind: preferred.kind === 'web' ? other.kind : preferred.kind,
        siteName: preferred.siteName ?? other.siteName,
        developer: preferred.developer ?? other.developer,
        community: preferred.community ?? other.community,
    };
}

/** Whether `page`, with `wordCount` words, is a substitute for the page that `item` holds. */
function isDegradedPage(item: Item, page: LinkedPage, wordCount: number): boolean {
    if (wordCount < item.wordCount * MIN_TRUSTED_TEXT_SHARE) return true;
    // Many sites redirect a removed article to their home page, which can have more text.
    const isRedirectedHome = page.isHomePage && !isHomePageUrl(item.url);
    return isRedirectedHome && item.wordCount >= MIN_FULL_TEXT_WORD_COUNT;
}

/** Returns the URLs from which the item's cover should be downloaded. */
async function writePage(
    transaction: Transaction,
    item: Item,
    page: LinkedPage,
    textFields: FieldValues<'text'>
): Promise<string[]> {
    const { wordCount } = textFields;
    // A degraded page sets only the fields that are empty.
    const isDegraded = isDegradedPage(item, page, wordCount);
    if (!isDegraded || item.title === item.url) await saveTitle(transaction, item, page);
    await updatePageFields(transaction, item.id, {
        ...(isDegraded ? mergeAttribution(item, page) : mergeAttribution(page, item)),
        fetchedAt: transaction.time,
    });
    if (!isDegraded && wordCount > 0 && wordCount >= item.wordCount) {
        await writeItemFields(transaction, [item.id], 'text', textFields);
    }

    const isShort = Math.max(wordCount, item.wordCount) < MIN_FULL_TEXT_WORD_COUNT;
    const isPartial = page.isRenderable && (isShort || (page.isExtendable && !isDegraded));
    await setTextStatus(transaction, item.id, isPartial ? 'partial' : 'complete');
    await setItemStatuses(transaction, [item.id], { pageStatus: 'done' });
    return isDegraded && item.cover ? [] : page.coverUrls;
}

/** Merges `page` into its item as the item is now, which may have changed since the request. */
export async function savePage(
    store: Store,
    page: LinkedPage,
    { itemId, priority, storeCoverUrls }: SaveOptions
): Promise<void> {
    // Serializing a long page takes many time slices, during which a transaction would block reads.
    const textFields = await createTextFields(page.text, page.blocks);
    await store.write(async (transaction) => {
        const item = await getItem(transaction, itemId);
        if (!item) return;
        await storeCoverUrls(transaction, await writePage(transaction, item, page, textFields));
        if (item.fetchedAt === null || textFields.wordCount > item.wordCount) {
            await queueClassification(transaction, [itemId], priority);
        }
    });
}

/** Records that the page could not be read. The item keeps all of its content. */
export async function saveFailure(
    transaction: Transaction,
    itemId: string,
    { status, fallbackPage }: Exclude<PageResult, { status: 'read' }>
): Promise<void> {
    const item = await getItem(transaction, itemId);
    if (!item) return;
    if (fallbackPage) {
        await saveTitle(transaction, item, fallbackPage);
        await updatePageFields(transaction, itemId, mergeAttribution(item, fallbackPage));
    }
    const pageStatus = status === 'gone' ? 'gone' : 'unreachable';
    await setItemStatuses(transaction, [itemId], { pageStatus });
}
