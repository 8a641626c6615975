import { useSyncExternalStore } from 'react';
import type { ObservableState } from '@/utils/observable-state';

/** Returns the current state of `observable`, and re-renders when it changes. */
export function useObservableState<State>(observable: ObservableState<State>): State {
    return useSyncExternalStore(observable.subscribe, observable.getState);
}
