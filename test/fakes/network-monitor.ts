import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';
import { createEmitter } from '@/utils/emitter';

export interface FakeNetworkMonitor extends NetworkMonitor {
    setState(state: NetworkState): void;
}

export function createFakeNetworkMonitor(
    initialState: NetworkState = 'unmetered'
): FakeNetworkMonitor {
    let state = initialState;
    const changes = createEmitter<NetworkState>();
    return {
        getState: () => state,
        subscribe: changes.subscribe,
        setState(newState) {
            state = newState;
            changes.emit(newState);
        },
    };
}
