import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/hooks/required-context';
import { useStoreQuery } from '@/hooks/use-store-query';
import type { SummaryProgress } from '@/lib/summary/create-summary';
import type { SummaryController } from '@/lib/summary/summary-controller';
import { getSummary, type Summary } from '@/stores/db/summaries';

export const [SummaryControllerContext, useSummaryController] =
    createRequiredContext<SummaryController>('SummaryControllerContext');

/** Returns `undefined` while loading and `null` for an item that was never summarized. */
export function useSummary(itemId: string): Summary | null | undefined {
    return useStoreQuery({
        key: ['summary', itemId],
        read: (reader) => getSummary(reader, itemId),
        itemId,
    }).data;
}

/** Returns `undefined` unless the item is being summarized. */
export function useSummaryProgress(itemId: string): SummaryProgress | undefined {
    const { subscribe, getState } = useSummaryController();
    return useSyncExternalStore(subscribe, () => getState().get(itemId));
}
