import type { ImportSource, RowIssue } from '@/lib/import-export/import-record';

export interface SampleItem {
    /** The title, or else the text or URL. */
    label: string;
    url: string | null;
    savedAt: number | null;
}

export interface ImportPreview {
    source: ImportSource;
    /** The readable items in the file, saved ones included. */
    itemCount: number;
    alreadySavedCount: number;
    skippedCount: number;
    hasOnlyLinks: boolean;
    sampleItems: SampleItem[];
}

/** What an import has committed so far. */
export interface ImportReport {
    addedCount: number;
    alreadySavedCount: number;
    /** Those of the already saved items that gained a tag, note or other field. */
    updatedCount: number;
    skippedRows: RowIssue[];
    /** Rows that were imported without their date or without a file. */
    incompleteRows: RowIssue[];
}

/** A file that has been read and checked, and has changed nothing yet. */
export interface ImportPlan {
    preview: ImportPreview;
    /** Yields the report at the start and after each committed batch. */
    importBatches(): AsyncGenerator<ImportReport>;
}

export const SAMPLE_ITEM_COUNT = 3;
const MAX_LABEL_LENGTH = 200;
/** The most that a write adds to the search index at once. */
export const MAX_BATCH_ITEM_COUNT = 250;
/** Keeps the JSON of a batch small enough to build within a frame. */
const MAX_BATCH_TEXT_LENGTH = 200_000;

export function getItemLabel(candidates: readonly (string | null | undefined)[]): string {
    const label = candidates.map((candidate) => candidate?.trim()).find(Boolean) ?? '';
    return label.slice(0, MAX_LABEL_LENGTH);
}

export function createEmptyReport(): ImportReport {
    return {
        addedCount: 0,
        alreadySavedCount: 0,
        updatedCount: 0,
        skippedRows: [],
        incompleteRows: [],
    };
}

/** Groups `items` into transactions that are short enough for the library to stay usable. */
export async function* splitIntoBatches<Item>(
    items: AsyncIterable<Item> | Iterable<Item>,
    getTextLength: (item: Item) => number
): AsyncGenerator<Item[]> {
    let batch: Item[] = [];
    let textLength = 0;
    for await (const item of items) {
        batch.push(item);
        textLength += getTextLength(item);
        if (batch.length < MAX_BATCH_ITEM_COUNT && textLength < MAX_BATCH_TEXT_LENGTH) continue;
        yield batch;
        batch = [];
        textLength = 0;
    }
    if (batch.length > 0) yield batch;
}

/** Runs `plan` to its end, for a caller that shows no progress. */
export async function importAllBatches(plan: ImportPlan): Promise<ImportReport> {
    let lastReport = createEmptyReport();
    for await (const report of plan.importBatches()) lastReport = report;
    return lastReport;
}
