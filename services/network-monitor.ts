import type { Unsubscribe } from './subscription';

/** `unmetered` is Wi-Fi or Ethernet; `metered` is any other connection. */
export type NetworkState = 'offline' | 'metered' | 'unmetered';

export interface NetworkMonitor {
    getState(): NetworkState;
    subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}
