import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import type { ItemCard } from '@/stores/db/item-types';
import { prioritizeVisibleJobs } from '@/stores/db/jobs';
import { logError } from '@/utils/log-error';
import { useAction } from './use-action';

/** Cards that only pass by during a fling are not reported. */
const SETTLE_DELAY_MS = 250;

/** Returns a function that takes the cards on screen and has their pages fetched first. */
export function useVisibleJobPriority(): (visibleCards: ItemCard[]) => void {
    const runAction = useAction();
    const reportVisibleCards = useMemo(
        () =>
            debounce((visibleCards: ItemCard[]) => {
                const pendingIds = visibleCards
                    .filter((card) => card.pageStatus === 'pending')
                    .map((card) => card.id);
                if (pendingIds.length === 0) return;
                void runAction(
                    (store) =>
                        store
                            .write((transaction) => prioritizeVisibleJobs(transaction, pendingIds))
                            .catch((error) => logError('Prioritizing visible jobs', error)),
                    { isAllowedWhenLocked: true }
                );
            }, SETTLE_DELAY_MS),
        [runAction]
    );
    useEffect(() => reportVisibleCards.cancel, [reportVisibleCards]);
    return reportVisibleCards;
}
