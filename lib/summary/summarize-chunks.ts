import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import type { SummaryContent } from '@/stores/db/summaries';
import { LIMITS } from '@/utils/limits';
import { ModelError } from '@/utils/model-error';
import type { ChunkSummarizer } from './chunk-summarizer';
import { countMerges, countSchedulableChunks, MERGE_GROUP_SIZE, pickEvenly } from './summary-plan';

/** Receives a value from 0 to 1. It can fall when the plan changes. */
type ProgressListener = (progress: number) => void;

/**
 * Returns the points of each summarized chunk. After every inference it plans again with the
 * measured speed, and steps over chunks evenly when not all of the rest fit.
 */
async function collectSummaries(
    summarizer: ChunkSummarizer,
    chunks: readonly string[],
    onProgress: ProgressListener
): Promise<string[][]> {
    const summaries: string[][] = [];
    let index = 0;
    while (true) {
        const points = await summarizer.summarizeChunk(chunks[index] ?? '');
        if (points) summaries.push(points);

        const summaryCount = summaries.length;
        const remainingChunkCount = chunks.length - 1 - index;
        const inferenceCount = summarizer.countInferencesBeforeDeadline();
        const chunkCount = countSchedulableChunks({
            summaryCount,
            remainingChunkCount,
            inferenceCount,
        });
        const plannedCount = summaryCount + chunkCount;
        onProgress(summaryCount / Math.max(plannedCount + countMerges(plannedCount), 1));
        if (chunkCount === 0) return summaries;
        index += Math.round(remainingChunkCount / chunkCount);
    }
}

/** Where the model has no time for a merge or gives too little, points are picked instead. */
async function mergeSummaries(
    summarizer: ChunkSummarizer,
    summaries: string[][]
): Promise<string[]> {
    if (summaries.length <= 1) return summaries.flat();
    const mergedSummaries = [];
    for (const group of chunk(summaries, MERGE_GROUP_SIZE)) {
        const points = uniq(group.flat());
        const canMerge = group.length > 1 && summarizer.countInferencesBeforeDeadline() > 0;
        const merged = canMerge ? await summarizer.summarizeChunk(points.join('\n')) : null;
        const isUsable = merged !== null && merged.length >= LIMITS.minSummaryPointCount;
        mergedSummaries.push(isUsable ? merged : pickEvenly(points, LIMITS.maxSummaryPointCount));
    }
    return mergeSummaries(summarizer, mergedSummaries);
}

export async function summarizeChunks(
    summarizer: ChunkSummarizer,
    chunks: readonly string[],
    onProgress: ProgressListener
): Promise<Omit<SummaryContent, 'createdAt'>> {
    const summaries = await collectSummaries(summarizer, chunks, onProgress);
    const points = await mergeSummaries(summarizer, summaries);
    if (points.length < LIMITS.minSummaryPointCount) throw new ModelError('invalidReply');
    return {
        points: points.slice(0, LIMITS.maxSummaryPointCount),
        isSampled: summaries.length < chunks.length,
    };
}
