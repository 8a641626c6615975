import { useIsFocused } from '@react-navigation/native';
import { useStoreQuery } from '@/hooks/use-store-query';
import { countItemsByRange, type TimeRange } from '@/stores/db/calendar-queries';

/** Returns the number of items saved in each of `ranges`, or `undefined` while it is read. */
export function useRangeCounts(ranges: readonly TimeRange[]): number[] | undefined {
    return useStoreQuery({
        key: ['rangeCounts', ranges],
        read: (reader) => countItemsByRange(reader, ranges),
        scopes: ['membership'],
        isEnabled: useIsFocused(),
    }).data;
}
