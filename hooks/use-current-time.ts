import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useServices } from './use-services';

/**
 * Returns the clock's time, and renders a focused screen again at each full minute and when the app
 * returns to the foreground.
 */
export function useCurrentTime(): number {
    const { appLifecycle, clock } = useServices();
    const isFocused = useIsFocused();
    const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
    const time = clock.getTime();

    useEffect(() => {
        if (!isFocused) return;
        return clock.startTimer(millisecondsInMinute - (time % millisecondsInMinute), forceRender);
    });
    useEffect(() => appLifecycle.subscribe(forceRender), [appLifecycle]);
    return time;
}
