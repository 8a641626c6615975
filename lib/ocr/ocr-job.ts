import type { JobAttempt, JobHandler, JobOutcome } from '@/lib/jobs/job-handler';
import type { Services } from '@/services/services';
import { writeItemFields } from '@/stores/db/item-fields';
import { getItem } from '@/stores/db/item-queries';
import { setItemStatuses } from '@/stores/db/item-statuses';
import type { Attachment, Item } from '@/stores/db/item-types';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { queueClassification, skipOcr } from '@/stores/db/organizing-jobs';
import { getSettings } from '@/stores/db/settings';
import type { Store } from '@/stores/db/store';
import type { Transaction } from '@/stores/db/transaction';
import { rejectOnAbort } from '@/utils/reject-on-abort';

export interface OcrContext {
    services: Pick<Services, 'appLifecycle' | 'fileStore' | 'textReader'>;
    store: Store;
}

/** The text of each image; `null` for one that could not be read. */
type ImageTexts = (string | null)[];

export function getImageAttachments(item: Item): Attachment[] {
    return item.attachments.filter(({ mime }) => mime.startsWith('image/'));
}

async function readImages(
    { fileStore, textReader }: OcrContext['services'],
    item: Item,
    signal: AbortSignal
): Promise<ImageTexts> {
    const texts = [];
    for (const { localPath } of getImageAttachments(item)) {
        if (signal.aborted) break;
        const reading = rejectOnAbort(textReader.readText(fileStore.getUri(localPath)), signal);
        texts.push(
            await reading.then(
                (text) => text.trim(),
                () => null
            )
        );
    }
    return texts;
}

async function saveTexts(
    transaction: Transaction,
    { itemId, priority }: JobAttempt,
    texts: ImageTexts
): Promise<void> {
    const item = await getItem(transaction, itemId);
    // The switch was turned off meanwhile, or another device's text arrived.
    if (item?.ocrStatus !== 'pending') return;

    const isComplete = !texts.includes(null);
    const ocrText = texts.filter(Boolean).join('\n\n');
    // After a failure, the text of the other images is kept unless it would replace a longer one.
    const isKept = isComplete || ocrText.length > (item.ocrText?.length ?? 0);
    if (isKept) await writeItemFields(transaction, [itemId], 'ocr', { ocrText });
    await setItemStatuses(transaction, [itemId], { ocrStatus: isComplete ? 'done' : 'failed' });

    const hasNewText = isKept && ocrText !== (item.ocrText ?? '');
    if (hasNewText || item.sortStatus === 'pending') {
        await queueClassification(transaction, [itemId], priority);
    }
}

/** Reads every image of an item, and then queues its classification. */
export function createOcrJobHandler({ services, store }: OcrContext): JobHandler {
    return {
        // A background task has about 30 seconds, which go to new saves.
        getMinimumPriority: async () =>
            services.appLifecycle.isForeground() ? JOB_PRIORITIES.bulk : JOB_PRIORITIES.newSave,
        async runJob(attempt): Promise<JobOutcome> {
            const { itemId, priority, signal } = attempt;
            const { readScreenshots } = await getSettings(store);
            if (!readScreenshots && priority !== JOB_PRIORITIES.requested) {
                await store.write((transaction) => skipOcr(transaction, priority));
                return 'done';
            }
            const item = await getItem(store, itemId);
            if (!item) return 'done';
            const texts = await readImages(services, item, signal);
            if (signal.aborted) return 'postpone';
            await store.write((transaction) => saveTexts(transaction, attempt, texts));
            return 'done';
        },
    };
}
