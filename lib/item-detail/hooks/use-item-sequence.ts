import { useId, useState } from 'react';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getNeighborIds, type ItemFilter } from '@/stores/db/item-lists';

/** The number of ids that are read on each side of the anchor item. */
const NEIGHBOR_COUNT = 20;
/** The next ids are read when at most this many remain on one side. */
const RELOAD_MARGIN = 2;

interface ItemSequence {
    /** A section of the list that contains the current item. Empty until it has been read. */
    itemIds: string[];
    currentIndex: number;
    setCurrentIndex(index: number): void;
    removeItem(itemId: string): void;
}

/**
 * The items that a swipe moves between. The ids are a snapshot of the list around an anchor item, so
 * an edit never moves the open item, and the cost does not depend on the length of the list.
 */
export function useItemSequence(initialItemId: string, filter?: ItemFilter): ItemSequence {
    const snapshotId = useId();
    const [currentId, setCurrentId] = useState(initialItemId);
    const [anchorId, setAnchorId] = useState(initialItemId);
    const [removedIds, setRemovedIds] = useState<string[]>([]);

    const { data: snapshot } = useStoreQuery({
        key: ['itemSequence', snapshotId, anchorId],
        async read(reader) {
            const { previousIds, nextIds } = filter
                ? await getNeighborIds(reader, filter, anchorId, NEIGHBOR_COUNT)
                : { previousIds: [], nextIds: [] };
            return {
                itemIds: [...previousIds, anchorId, ...nextIds],
                hasMoreBefore: previousIds.length === NEIGHBOR_COUNT,
                hasMoreAfter: nextIds.length === NEIGHBOR_COUNT,
            };
        },
        keepsPreviousData: true,
    });

    const itemIds = snapshot?.itemIds.filter((id) => !removedIds.includes(id)) ?? [];
    const currentIndex = itemIds.indexOf(currentId);
    const needsNewAnchor =
        currentIndex === -1 ||
        (snapshot?.hasMoreBefore && currentIndex <= RELOAD_MARGIN) ||
        (snapshot?.hasMoreAfter && itemIds.length - 1 - currentIndex <= RELOAD_MARGIN);
    if (needsNewAnchor && anchorId !== currentId) setAnchorId(currentId);

    return {
        itemIds,
        currentIndex,
        setCurrentIndex: (index) => setCurrentId(itemIds[index] ?? currentId),
        removeItem: (itemId) => setRemovedIds((ids) => [...ids, itemId]),
    };
}
