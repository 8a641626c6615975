/** The number of partial summaries that one inference merges. Together they fit the context. */
export const MERGE_GROUP_SIZE = 6;

/** Returns the number of inferences that merge `summaryCount` partial summaries into one. */
export function countMerges(summaryCount: number): number {
    if (summaryCount <= 1) return 0;
    const groupCount = Math.ceil(summaryCount / MERGE_GROUP_SIZE);
    return groupCount + countMerges(groupCount);
}

interface PlanInput {
    summaryCount: number;
    remainingChunkCount: number;
    /** How many more inferences fit before the deadline. */
    inferenceCount: number;
}

/** Returns how many of the remaining chunks can be summarized with time left to merge them. */
export function countSchedulableChunks({
    summaryCount,
    remainingChunkCount,
    inferenceCount,
}: PlanInput): number {
    const maxChunkCount = Math.min(remainingChunkCount, inferenceCount);
    for (let chunkCount = maxChunkCount; chunkCount > 0; chunkCount--) {
        if (chunkCount + countMerges(summaryCount + chunkCount) <= inferenceCount)
            return chunkCount;
    }
    // With only the start summarized, the end of the page is worth more than the merge.
    return summaryCount <= 1 ? Math.min(maxChunkCount, 1) : 0;
}

/** Returns up to `count` evenly spaced elements, the first and the last among them. */
export function pickEvenly<Element>(elements: readonly Element[], count: number): Element[] {
    const stride = Math.max((elements.length - 1) / (count - 1), 1);
    const indexes = Array.from({ length: count }, (_, position) => Math.round(position * stride));
    return elements.filter((_, index) => indexes.includes(index));
}
