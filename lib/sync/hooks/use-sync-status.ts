import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useReducer } from 'react';
import { useDeviceState } from '@/hooks/use-device-state';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import { IS_SYNC_ENABLED, LAST_SYNC_TIME } from '@/lib/sync/sync-settings';
import type { SyncProblem } from '@/lib/sync/sync-state';
import { useSyncState } from './use-sync-controller';

export type SyncStatusType = 'off' | 'syncing' | 'neverSynced' | 'synced' | SyncProblem['type'];

export interface SyncStatus {
    type: SyncStatusType;
    /** The time since the last complete sync, such as "2 minutes ago". */
    timeAgo: string | null;
}

/** Returns the text for the time since `time`, and renders again each minute. */
function useTimeAgo(time: number | null): string | null {
    const { clock } = useServices();
    const { formatTimeAgo } = useFormatters();
    const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
    useEffect(() => clock.startTimer(millisecondsInMinute, renderAgain));
    return time === null ? null : formatTimeAgo(clock.getTime() - time);
}

/** Returns the one state that the user is shown, or `undefined` while it loads. */
export function useSyncStatus(): SyncStatus | undefined {
    const { isSyncing, changesProblem, mediaProblem } = useSyncState();
    const [isEnabled] = useDeviceState(IS_SYNC_ENABLED);
    const [lastSyncTime] = useDeviceState(LAST_SYNC_TIME);
    const timeAgo = useTimeAgo(lastSyncTime ?? null);
    if (isEnabled === undefined || lastSyncTime === undefined) return undefined;

    if (!isEnabled) return { type: 'off', timeAgo };
    if (isSyncing) return { type: 'syncing', timeAgo };
    const problem = changesProblem ?? mediaProblem;
    return { type: problem?.type ?? (timeAgo ? 'synced' : 'neverSynced'), timeAgo };
}
