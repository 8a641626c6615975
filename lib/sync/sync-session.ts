import type { Services } from '@/services/services';
import type { SyncStore } from '@/services/sync-store';
import { getDeviceState, setDeviceState } from '@/stores/db/device-state';
import type { Store } from '@/stores/db/store';
import { deleteChangeFileRows, getKnownFileNames } from '@/stores/db/sync/change-files';
import { enqueueAllRecords } from '@/stores/db/sync/pending-records';
import type { Transaction } from '@/stores/db/transaction';
import { SyncStoreError } from '@/utils/sync-store-error';
import { IS_SYNC_ENABLED, LAST_MEDIA_CHECK_TIME, SYNC_ACCOUNT_ID } from './sync-settings';

export type SyncServices = Pick<
    Services,
    'clock' | 'device' | 'fileStore' | 'networkMonitor' | 'syncStore'
>;

export interface SyncProgress {
    direction: 'download' | 'upload';
    completedCount: number;
    totalCount: number;
}

/** What one run of sync works with. */
export interface SyncSession {
    services: SyncServices;
    store: Store;
    signal?: AbortSignal;
    reportProgress?(progress: SyncProgress): void;
}

/** Ends a run because sync was switched off or the runtime is stopping. */
export class SyncStoppedError extends Error {
    constructor() {
        super('Sync is disabled or its signal is aborted');
        this.name = 'SyncStoppedError';
    }
}

export class OtherAccountError extends Error {
    constructor(readonly accountId: string) {
        super('The cloud account differs from the one that this library syncs with');
        this.name = 'OtherAccountError';
    }
}

export function isCloudFullError(error: unknown): boolean {
    return error instanceof SyncStoreError && error.reason === 'storageFull';
}

export async function assertSyncEnabled({ store, signal }: SyncSession): Promise<void> {
    if (signal?.aborted || !(await getDeviceState(store, IS_SYNC_ENABLED))) {
        throw new SyncStoppedError();
    }
}

async function getAccountId(syncStore: SyncStore): Promise<string> {
    const status = await syncStore.getStatus();
    if (status.state === 'available') return status.accountId;
    throw new SyncStoreError(status.state, `The cloud drive's status is ${status.state}`);
}

/**
 * Rejects unless the library's own cloud account is reachable. The first account becomes its own.
 * Call it before every upload, because the account can change during a run.
 */
export async function assertAccountAvailable(session: SyncSession): Promise<void> {
    const { services, store } = session;
    await assertSyncEnabled(session);
    if (services.networkMonitor.getState() === 'offline') {
        throw new SyncStoreError('unreachable', 'The network state is offline');
    }
    const accountId = await getAccountId(services.syncStore);
    const ownAccountId = await getDeviceState(store, SYNC_ACCOUNT_ID);
    if (ownAccountId === accountId) return;
    if (ownAccountId !== null) throw new OtherAccountError(accountId);
    await store.write((transaction) => setDeviceState(transaction, SYNC_ACCOUNT_ID, accountId));
}

/** Clears the sync cursor, so that the whole library and its files are uploaded again. */
export async function resetCloudState(transaction: Transaction): Promise<void> {
    await deleteChangeFileRows(transaction, await getKnownFileNames(transaction));
    await enqueueAllRecords(transaction);
    await setDeviceState(transaction, LAST_MEDIA_CHECK_TIME, null);
}

/** Makes `accountId` the library's account. The library is merged with the one stored there. */
export async function switchAccount(transaction: Transaction, accountId: string): Promise<void> {
    await setDeviceState(transaction, SYNC_ACCOUNT_ID, accountId);
    await resetCloudState(transaction);
}
