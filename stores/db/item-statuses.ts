import type { OcrStatus, PageStatus, SortStatus } from './item-types';
import { IN_JSON_ARRAY, type Transaction } from './transaction';

export interface ItemStatuses {
    pageStatus?: PageStatus;
    ocrStatus?: OcrStatus;
    sortStatus?: SortStatus;
}

/** Sets the given job statuses. They belong to this device and do not sync. */
export async function setItemStatuses(
    transaction: Transaction,
    itemIds: readonly string[],
    { pageStatus, ocrStatus, sortStatus }: ItemStatuses
): Promise<void> {
    await transaction.runStatement(
        `UPDATE items SET page_status = coalesce(?, page_status),
            ocr_status = coalesce(?, ocr_status), sort_status = coalesce(?, sort_status)
         WHERE id ${IN_JSON_ARRAY}`,
        [pageStatus ?? null, ocrStatus ?? null, sortStatus ?? null, JSON.stringify(itemIds)]
    );
    transaction.reportChange(['statuses'], itemIds);
}
