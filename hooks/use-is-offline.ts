import { useSyncExternalStore } from 'react';
import { useServices } from './use-services';

export function useIsOffline(): boolean {
    const { networkMonitor } = useServices();
    return useSyncExternalStore(
        networkMonitor.subscribe,
        () => networkMonitor.getState() === 'offline'
    );
}
