import type { Clock } from '@/services/clock';
import type { SyncStore, SyncStoreStatus } from '@/services/sync-store';
import { SyncStoreError, type SyncStoreErrorReason } from '@/utils/sync-store-error';
import { waitForDelay } from '@/utils/wait-for-delay';

export interface FaultInjectingSyncStore extends SyncStore {
    /**
     * Makes later calls reject with `reason`; `null` restores normal behavior. `storageFull` fails
     * only uploads, `refused` leaves the status available, and `connectAccount` ends `signedOut`.
     */
    setFault(reason: SyncStoreErrorReason | null): void;
    /** Makes each later call wait `delayMs` on the store's clock. */
    setDelay(delayMs: number): void;
}

/** Wraps `store` so that it can be slow, unreachable, refusing, signed out or full. */
export function addFaultInjection(store: SyncStore, clock: Clock): FaultInjectingSyncStore {
    let fault: SyncStoreErrorReason | null = null;
    let callDelayMs = 0;

    async function applyDelay(): Promise<void> {
        if (callDelayMs > 0) await waitForDelay(clock, callDelayMs);
    }

    async function getStatus(): Promise<SyncStoreStatus> {
        await applyDelay();
        if (fault === 'unreachable' || fault === 'signedOut') return { state: fault };
        return store.getStatus();
    }

    function wrapCall<Arguments extends unknown[], Result>(
        call: (...callArguments: Arguments) => Promise<Result>,
        { isUpload } = { isUpload: false }
    ): (...callArguments: Arguments) => Promise<Result> {
        return async (...callArguments) => {
            await applyDelay();
            if (fault !== null && (fault !== 'storageFull' || isUpload)) {
                throw new SyncStoreError(fault, `The sync store has the injected fault "${fault}"`);
            }
            return call(...callArguments);
        };
    }

    return {
        provider: store.provider,
        getStatus,
        connectAccount() {
            if (fault === 'signedOut') fault = null;
            return getStatus();
        },
        listChangeFiles: wrapCall(store.listChangeFiles),
        pushChanges: wrapCall(store.pushChanges, { isUpload: true }),
        pullChanges: wrapCall(store.pullChanges),
        deleteChangeFile: wrapCall(store.deleteChangeFile),
        listMediaFiles: wrapCall(store.listMediaFiles),
        uploadMediaFile: wrapCall(store.uploadMediaFile, { isUpload: true }),
        downloadMediaFile: wrapCall(store.downloadMediaFile),
        deleteMediaFile: wrapCall(store.deleteMediaFile),
        setFault(reason) {
            fault = reason;
        },
        setDelay(delayMs) {
            callDelayMs = delayMs;
        },
    };
}
