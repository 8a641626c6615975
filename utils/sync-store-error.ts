export type SyncStoreErrorReason = 'unreachable' | 'refused' | 'signedOut' | 'storageFull';

export class SyncStoreError extends Error {
    constructor(
        readonly reason: SyncStoreErrorReason,
        message: string,
        options?: ErrorOptions
    ) {
        super(message, options);
        this.name = 'SyncStoreError';
    }
}
