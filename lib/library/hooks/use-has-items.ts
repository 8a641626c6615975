import { useLibraryCounts } from '@/hooks/use-library-counts';

/** Whether the library or the archive holds an item. True until the counts have been read. */
export function useHasItems(): boolean {
    const counts = useLibraryCounts();
    return !counts || counts.libraryCount + counts.archiveCount > 0;
}
