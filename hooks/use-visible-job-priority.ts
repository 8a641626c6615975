import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import type { ItemCard } from '@/stores/db/item-types';
import { prioritizeVisibleJobs } from '@/stores/db/jobs';
import { useBackgroundWrite } from './use-background-write';

/** Cards that are visible only during a fling are not reported. */
const DEBOUNCE_MS = 250;

/** Returns a function that takes the cards on screen and has their pages fetched first. */
export function useVisibleJobPriority(): (visibleCards: ItemCard[]) => void {
    const writeInBackground = useBackgroundWrite();
    const reportVisibleCards = useMemo(
        () =>
            debounce((visibleCards: ItemCard[]) => {
                const pendingIds = visibleCards
                    .filter((card) => card.pageStatus === 'pending')
                    .map((card) => card.id);
                if (pendingIds.length === 0) return;
                writeInBackground('Prioritizing visible jobs', (transaction) =>
                    prioritizeVisibleJobs(transaction, pendingIds)
                );
            }, DEBOUNCE_MS),
        [writeInBackground]
    );
    useEffect(() => reportVisibleCards.cancel, [reportVisibleCards]);
    return reportVisibleCards;
}
