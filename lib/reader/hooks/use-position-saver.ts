import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-services';
import { writeItemFields } from '@/stores/db/item-fields';
import { logError } from '@/utils/log-error';

const SAVE_DELAY_MS = 1000;

/**
 * Returns a function that stores the reading position once scrolling pauses, the reader closes or
 * the app leaves the foreground. Reading never locks, and a failure is not worth a message.
 */
export function usePositionSaver(itemId: string): (readingPosition: number) => void {
    const runAction = useAction();
    const { appLifecycle } = useServices();
    const savePosition = useMemo(
        () =>
            debounce((readingPosition: number) => {
                void runAction(
                    (store) =>
                        store
                            .write((transaction) =>
                                writeItemFields(transaction, [itemId], 'reading', {
                                    readingPosition,
                                })
                            )
                            .catch((error) =>
                                logError(`Saving the position of item ${itemId}`, error)
                            ),
                    { isAllowedWhenLocked: true }
                );
            }, SAVE_DELAY_MS),
        [itemId, runAction]
    );

    useEffect(() => {
        const unsubscribe = appLifecycle.subscribe(() => savePosition.flush());
        return () => {
            unsubscribe();
            savePosition.flush();
        };
    }, [appLifecycle, savePosition]);

    return savePosition;
}
