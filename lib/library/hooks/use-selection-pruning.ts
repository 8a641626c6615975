import { useStore as useAtomStore, useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useId } from 'react';
import { useStoreQuery } from '@/hooks/use-store-query';
import { isArchiveShownAtom } from '@/lib/library/stores/filter-atoms';
import {
    deselectAtom,
    isSelectingAtom,
    selectedIdsAtom,
} from '@/lib/library/stores/selection-atoms';
import { findUnlistedIds } from '@/stores/db/item-lists';

/** Deselects the items that another window or device deletes, archives or unarchives. */
export function useSelectionPruning(): void {
    const atomStore = useAtomStore();
    const deselect = useSetAtom(deselectAtom);
    const isArchived = useAtomValue(isArchiveShownAtom);

    const { data: unlistedIds } = useStoreQuery({
        key: ['unlistedSelection', useId()],
        read: (reader) =>
            findUnlistedIds(reader, [...(atomStore.get(selectedIdsAtom) ?? [])], isArchived),
        scopes: ['membership'],
        isEnabled: useAtomValue(isSelectingAtom),
    });

    useEffect(() => {
        if (unlistedIds?.length) deselect(unlistedIds);
    }, [deselect, unlistedIds]);
}
