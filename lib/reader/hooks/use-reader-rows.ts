import { useStoreQuery } from '@/hooks/use-store-query';
import { type ReaderRow, readReaderRows } from '@/lib/reader/reader-rows';
import type { Item } from '@/stores/db/item-types';

/**
 * Returns `undefined` while loading. The key follows the text and not every write to the item, so
 * that saving the reading position does not read the page again.
 */
export function useReaderRows({ id, title, wordCount, fetchedAt }: Item): ReaderRow[] | undefined {
    const { data, isPlaceholderData } = useStoreQuery({
        key: ['readerRows', id, title, wordCount, fetchedAt],
        read: (reader) => readReaderRows(reader, id, title),
        keepsPreviousData: true,
    });
    return isPlaceholderData && data?.length === 0 ? undefined : data;
}
