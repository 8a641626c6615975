import type { Unsubscribe } from '@/services/subscription';
import { createEmitter } from './emitter';

export interface ObservableState<State> {
    getState(): State;
    subscribe(listener: () => void): Unsubscribe;
}

/** State that belongs to the process, so that work outlives the screen and window that began it. */
export function createObservableState<State>(
    initialState: State
): [ObservableState<State>, (state: State) => void] {
    const changes = createEmitter();
    let currentState = initialState;

    function setState(state: State): void {
        currentState = state;
        changes.emit();
    }
    return [{ getState: () => currentState, subscribe: changes.subscribe }, setState];
}
