const MEGABYTE = 1024 * 1024;

/** The input limits that docs/limits.md states. */
export const LIMITS = {
    shareFileCount: 100,
    imageByteCount: 100 * MEGABYTE,
    videoByteCount: 2048 * MEGABYTE,
    textByteCount: MEGABYTE,
    pageByteCount: 5 * MEGABYTE,
    pageRedirectCount: 10,
    pageTimeoutMs: 10_000,
    renderTimeoutMs: 15_000,
    coverByteCount: 15 * MEGABYTE,
    importByteCount: 100 * MEGABYTE,
    importRowCount: 500_000,
    /** The characters that can be typed for a title. */
    titleLength: 1000,
    /** The characters that can be typed for a topic name or a tag. */
    labelLength: 60,
    automaticTagCount: 6,
    /** For one classification, and for one summary from request to result. */
    inferenceTimeoutMs: 60_000,
    minSummarizedWordCount: 200,
    minSummaryPointCount: 3,
    maxSummaryPointCount: 6,
} as const;
