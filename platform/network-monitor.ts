import * as Network from 'expo-network';
import type { NetworkMonitor, NetworkState } from '@/services/network-monitor';
import { createEmitter } from '@/utils/emitter';

const UNMETERED_TYPES = [Network.NetworkStateType.WIFI, Network.NetworkStateType.ETHERNET];

export function createNetworkMonitor(): NetworkMonitor {
    const changes = createEmitter<NetworkState>();
    // Until the system answers, small requests may try and large transfers wait.
    let state: NetworkState = 'metered';

    function updateState(systemState: Network.NetworkState): void {
        const nextState = toNetworkState(systemState);
        if (nextState === state) return;
        state = nextState;
        changes.emit(state);
    }

    Network.addNetworkStateListener(updateState);
    Network.getNetworkStateAsync().then(updateState, console.warn);
    return { getState: () => state, subscribe: changes.subscribe };
}

/** Ignores `isInternetReachable`: Android clears it on networks that block Google's probe. */
function toNetworkState({ isConnected, type }: Network.NetworkState): NetworkState {
    if (isConnected === false) return 'offline';
    return type && UNMETERED_TYPES.includes(type) ? 'unmetered' : 'metered';
}
