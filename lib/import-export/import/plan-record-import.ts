import { createTextTitle } from '@/lib/capture/item-content';
import type { ImportRecord } from '@/lib/import-export/import-record';
import type { ParsedExport } from '@/lib/import-export/parsing/parse-export-file';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { extractFragment } from '@/lib/page-extraction/extract-fragment';
import { backdateItems, getSavedTexts } from '@/stores/db/import-queries';
import { insertItems, type NewItem } from '@/stores/db/insert-items';
import { findItemIdsByLinkKey } from '@/stores/db/item-queries';
import { JOB_PRIORITIES } from '@/stores/db/jobs';
import { mergeImportedItems } from '@/stores/db/merge-imported-items';
import type { RowReader } from '@/stores/db/transaction';
import { LIMITS } from '@/utils/limits';
import { getLinkKind } from '@/utils/link-kind';
import { getPreferredLanguageTag } from '@/utils/preferred-language';
import { yieldWhenDue } from '@/utils/time-slicing';
import {
    createEmptyReport,
    getItemLabel,
    type ImportPlan,
    type ImportReport,
    SAMPLE_ITEM_COUNT,
    splitIntoBatches,
} from './import-plan';

const TEXT_PAGE_SIZE = 200;

/** A text item has no link key, so its text is what identifies it. */
async function getItemIdsByText(reader: RowReader): Promise<Map<string, string>> {
    const itemIds = new Map<string, string>();
    for (let sortKey: number | undefined = -1; sortKey !== undefined;) {
        const texts = await getSavedTexts(reader, sortKey, TEXT_PAGE_SIZE);
        for (const { id, text } of texts) itemIds.set(text.replace(/\r\n?/g, '\n').trim(), id);
        sortKey = texts.at(-1)?.sortKey;
        await yieldWhenDue();
    }
    return itemIds;
}

/** Returns, for each of `records`, the id of the item that already holds it. */
async function findSavedItemIds(
    reader: RowReader,
    records: readonly ImportRecord[],
    idsByText: ReadonlyMap<string, string>
): Promise<(string | undefined)[]> {
    const linkKeys = records.flatMap((record) => record.linkKey ?? []);
    const idsByLinkKey = await findItemIdsByLinkKey(reader, linkKeys);
    return records.map(({ linkKey, text }) =>
        linkKey ? idsByLinkKey.get(linkKey) : idsByText.get(text ?? '')
    );
}

/**
 * Consecutive ids land on the same pages of every index on the item id. With random ones, each
 * commit rewrites hundreds of pages more.
 */
function createSequentialUuid(baseUuid: string, index: number): string {
    return baseUuid.slice(0, -8) + index.toString(16).padStart(8, '0');
}

async function createItem(
    record: ImportRecord,
    fields: Pick<NewItem, 'id' | 'createdAt' | 'language'>
): Promise<NewItem> {
    const linkUrl = record.linkKey ? record.url : null;
    const articleHtml = record.articleHtml?.slice(0, LIMITS.pageByteCount);
    const article = linkUrl && articleHtml ? await extractFragment(articleHtml, linkUrl) : null;
    const placeholderTitle = linkUrl ?? createTextTitle(record.text ?? '');
    const title = record.title ?? placeholderTitle;
    return {
        ...fields,
        kind: linkUrl ? getLinkKind(linkUrl) : 'text',
        title,
        // The user may have edited the title, and today's page may be a parked domain.
        titleSource: title === placeholderTitle ? 'placeholder' : 'user',
        url: record.url,
        linkKey: record.linkKey,
        bodyText: record.text ?? article?.text,
        blocks: article?.blocks,
        note: record.note,
        topic: record.topic ? { name: record.topic, source: 'user' } : null,
        tags: record.tags.map((label) => ({ label, source: 'user' })),
        color: record.color,
        isArchived: record.isArchived,
    };
}

function batchRecords(records: readonly ImportRecord[]): AsyncGenerator<ImportRecord[]> {
    return splitIntoBatches(records, ({ text, note, articleHtml }) =>
        [text, note, articleHtml].reduce((sum, value) => sum + (value?.length ?? 0), 0)
    );
}

async function* importRecords(
    { services, store, signal }: TransferContext,
    { records, skippedRows, incompleteRows }: ParsedExport
): AsyncGenerator<ImportReport> {
    const report = { ...createEmptyReport(), skippedRows, incompleteRows };
    yield { ...report };
    const idsByText = await getItemIdsByText(store);
    const startTime = services.clock.getTime();
    const language = getPreferredLanguageTag(services.device);
    const baseUuid = services.device.createUuid();
    let recordIndex = 0;
    for await (const batch of batchRecords(records)) {
        const items: NewItem[] = [];
        for (const record of batch) {
            // Undated rows keep their file order. A future date would stay above every new save.
            const createdAt = Math.min(record.savedAt ?? startTime - recordIndex, startTime);
            const id = createSequentialUuid(baseUuid, recordIndex++);
            items.push(await createItem(record, { id, createdAt, language }));
            await yieldWhenDue();
        }
        signal?.throwIfAborted();
        const counts = await store.write(async (transaction) => {
            const savedIds = await findSavedItemIds(transaction, batch, idsByText);
            const newItems = items.filter((_, index) => !savedIds[index]);
            const savedItems = items.flatMap((item, index) => {
                const id = savedIds[index];
                // Another app's title is no better than the one that the saved item has.
                return id ? { ...item, id, title: '' } : [];
            });
            await insertItems(transaction, newItems, JOB_PRIORITIES.bulk);
            await backdateItems(
                transaction,
                newItems.map(({ id, createdAt }) => ({ id, updatedAt: createdAt }))
            );
            const updatedIds = await mergeImportedItems(transaction, savedItems);
            return { addedCount: newItems.length, updatedCount: updatedIds.length };
        });
        report.addedCount += counts.addedCount;
        report.alreadySavedCount += batch.length - counts.addedCount;
        report.updatedCount += counts.updatedCount;
        yield { ...report };
    }
}

/** Plans the import of another app's export, or of our own HTML or CSV. */
export async function planRecordImport(
    context: TransferContext,
    parsedExport: ParsedExport
): Promise<ImportPlan> {
    const { source, records, skippedRows } = parsedExport;
    const idsByText = await getItemIdsByText(context.store);
    let alreadySavedCount = 0;
    for await (const batch of batchRecords(records)) {
        context.signal?.throwIfAborted();
        const savedIds = await findSavedItemIds(context.store, batch, idsByText);
        alreadySavedCount += savedIds.filter(Boolean).length;
        await yieldWhenDue();
    }
    return {
        preview: {
            source,
            itemCount: records.length,
            alreadySavedCount,
            skippedCount: skippedRows.length,
            hasOnlyLinks: records.every((record) => record.linkKey),
            sampleItems: records.slice(0, SAMPLE_ITEM_COUNT).map((record) => ({
                label: getItemLabel([record.title, record.text, record.url]),
                url: record.url,
                savedAt: record.savedAt,
            })),
        },
        importBatches: () => importRecords(context, parsedExport),
    };
}
