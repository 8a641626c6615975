import type { InferenceQueue } from '@/lib/inference/inference-queue';
import { loadFullText } from '@/lib/page-loading/load-full-text';
import type { PageServices } from '@/lib/page-loading/page-context';
import { getItem, getItemText } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';
import type { SummaryContent } from '@/stores/db/summaries';
import { LIMITS } from '@/utils/limits';
import { createChunkSummarizer, type SummaryServices } from './chunk-summarizer';
import { splitIntoChunks } from './split-into-chunks';
import { summarizeChunks } from './summarize-chunks';

/** The part of the time limit that no inference is planned for. */
const DEADLINE_MARGIN_MS = 2000;

export interface SummaryContext {
    services: PageServices & SummaryServices;
    store: Store;
    inferenceQueue: InferenceQueue;
}

export interface SummaryProgress {
    step: 'loading' | 'summarizing';
    /** From 0 to 1. */
    fraction: number;
}

export type SummaryResult =
    { state: 'ready'; content: SummaryContent } | { state: 'no_text' | 'failed' };

export function hasEnoughText({ wordCount }: Item): boolean {
    return wordCount >= LIMITS.minSummarizedWordCount;
}

/** Loads the page's full text and summarizes it. Of the summary, nothing is stored. */
export async function createSummary(
    { services, store, inferenceQueue }: SummaryContext,
    itemId: string,
    signal: AbortSignal,
    onProgress: (progress: SummaryProgress) => void
): Promise<SummaryResult> {
    const { clock } = services;
    const deadline = clock.getTime() + LIMITS.inferenceTimeoutMs - DEADLINE_MARGIN_MS;
    const textStatus = await loadFullText({ services, store }, itemId, signal);
    const item = await getItem(store, itemId);
    if (!item || !hasEnoughText(item)) {
        const mayHaveText = textStatus === 'offline' || textStatus === 'unreachable';
        return { state: mayHaveText ? 'failed' : 'no_text' };
    }

    onProgress({ step: 'summarizing', fraction: 0 });
    const chunks = await splitIntoChunks((await getItemText(store, itemId)) ?? '');
    const summarizer = createChunkSummarizer(services, {
        language: item.language,
        deadline,
        signal,
    });
    const { points, isSampled } = await inferenceQueue.runTask('summary', signal, () =>
        summarizeChunks(summarizer, chunks, (fraction) =>
            onProgress({ step: 'summarizing', fraction })
        )
    );
    return {
        state: 'ready',
        content: {
            points,
            isSampled: isSampled || textStatus !== 'complete',
            createdAt: clock.getTime(),
        },
    };
}
