import { useCurrentTime } from '@/hooks/use-current-time';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatters } from '@/hooks/use-formatters';
import { IS_SYNC_ENABLED, LAST_SYNC_TIME } from '@/lib/sync/sync-settings';
import type { SyncProblem } from '@/lib/sync/sync-state';
import { useSyncState } from './use-sync-controller';

export type SyncStatusType = 'off' | 'syncing' | 'neverSynced' | 'synced' | SyncProblem['type'];

export interface SyncStatus {
    type: SyncStatusType;
    /** The time since the last complete sync, such as "2 minutes ago". */
    timeAgo: string | null;
}

/** Returns the one state that the user is shown, or `undefined` while it loads. */
export function useSyncStatus(): SyncStatus | undefined {
    const { isSyncing, changesProblem, mediaProblem } = useSyncState();
    const [isEnabled] = useDeviceState(IS_SYNC_ENABLED);
    const [lastSyncTime] = useDeviceState(LAST_SYNC_TIME);
    const { formatTimeAgo } = useFormatters();
    const time = useCurrentTime();
    if (isEnabled === undefined || lastSyncTime === undefined) return undefined;

    const timeAgo = lastSyncTime === null ? null : formatTimeAgo(time - lastSyncTime);
    if (!isEnabled) return { type: 'off', timeAgo };
    if (isSyncing) return { type: 'syncing', timeAgo };
    const problem = changesProblem ?? mediaProblem;
    return { type: problem?.type ?? (timeAgo ? 'synced' : 'neverSynced'), timeAgo };
}
