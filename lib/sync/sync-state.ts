import { logError } from '@/utils/log-error';
import { isStorageFullError } from '@/utils/storage-full-error';
import { SyncStoreError } from '@/utils/sync-store-error';
import {
    isCloudFullError,
    OtherAccountError,
    type SyncProgress,
    SyncStoppedError,
} from './sync-session';

export type SyncProblem =
    | { type: 'unavailable' | 'signedOut' | 'cloudFull' | 'deviceFull' | 'newerFormat' | 'failed' }
    | { type: 'otherAccount'; accountId: string };

export interface SyncState {
    /** A run that the user should see is under way. A periodic run without changes is not shown. */
    isSyncing: boolean;
    progress: SyncProgress | null;
    /** Why the last run over the change files did not finish. */
    changesProblem: SyncProblem | null;
    mediaProblem: SyncProblem | null;
    /** Items with a photo, video or cover that is still to be transferred. */
    mediaItemCount: number;
    isWaitingForWifi: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
    isSyncing: false,
    progress: null,
    changesProblem: null,
    mediaProblem: null,
    mediaItemCount: 0,
    isWaitingForWifi: false,
};

/** Returns what the user is told about `error`, and logs an unexpected one. */
export function getSyncProblem(error: unknown): SyncProblem | null {
    if (error instanceof SyncStoppedError) return null;
    if (error instanceof OtherAccountError)
        return { type: 'otherAccount', accountId: error.accountId };
    if (isCloudFullError(error)) return { type: 'cloudFull' };
    if (isStorageFullError(error)) return { type: 'deviceFull' };
    if (error instanceof SyncStoreError) {
        return { type: error.reason === 'signedOut' ? 'signedOut' : 'unavailable' };
    }
    logError('Sync', error);
    return { type: 'failed' };
}
