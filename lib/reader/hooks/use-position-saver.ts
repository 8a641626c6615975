import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';
import { useBackgroundWrite } from '@/hooks/use-background-write';
import { useServices } from '@/hooks/use-services';
import { writeItemFields } from '@/stores/db/item-fields';

const SAVE_DELAY_MS = 1000;

/**
 * Returns a function that stores the reading position once scrolling pauses, the reader closes or
 * the app leaves the foreground.
 */
export function usePositionSaver(itemId: string): (readingPosition: number) => void {
    const writeInBackground = useBackgroundWrite();
    const { appLifecycle } = useServices();
    const savePosition = useMemo(
        () =>
            debounce((readingPosition: number) => {
                writeInBackground(`Saving the position of item ${itemId}`, (transaction) =>
                    writeItemFields(transaction, [itemId], 'reading', { readingPosition })
                );
            }, SAVE_DELAY_MS),
        [itemId, writeInBackground]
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
