import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import type { ItemCard } from '@/stores/db/item-types';
import { prioritizeVisibleJobs } from '@/stores/db/jobs';
import { logError } from '@/utils/log-error';
import { useStore } from './use-store';

/** Cards that only pass by during a fling are not reported. */
const SETTLE_DELAY_MS = 250;

/** Returns a function that takes the cards on screen and has their pages fetched first. */
export function useVisibleJobPriority(): (visibleCards: ItemCard[]) => void {
    const store = useStore();
    const reportVisibleCards = useMemo(
        () =>
            debounce((visibleCards: ItemCard[]) => {
                const pendingIds = visibleCards
                    .filter((card) => card.pageStatus === 'pending')
                    .map((card) => card.id);
                if (pendingIds.length === 0) return;
                store
                    .write((transaction) => prioritizeVisibleJobs(transaction, pendingIds))
                    .catch((error) => logError('Prioritizing visible jobs', error));
            }, SETTLE_DELAY_MS),
        [store]
    );
    useEffect(() => reportVisibleCards.cancel, [reportVisibleCards]);
    return reportVisibleCards;
}
