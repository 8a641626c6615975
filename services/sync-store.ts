export type SyncStoreStatus =
    /** `accountId` is opaque, stable for one cloud account and differs between accounts. */
    | { state: 'available'; accountId: string }
    /** The user has to sign in to the drive or grant access; see `connectAccount`. */
    | { state: 'signedOut' }
    | { state: 'unreachable' };

export interface CloudFile {
    /** Letters, digits and `_.+=@~-`; see `utils/cloud-file-name.ts`. */
    name: string;
    /** `false` while the file exists on this device only. */
    isUploaded: boolean;
}

/**
 * The user's own cloud drive: two flat collections of immutable, uniquely named files. Change
 * files hold records; media files hold attachments and covers. Files may arrive late, twice, out
 * of order or truncated. Failed calls reject with `SyncStoreError` (`utils/sync-store-error.ts`).
 */
export interface SyncStore {
    readonly provider: 'icloud' | 'googleDrive';
    getStatus(): Promise<SyncStoreStatus>;
    /** Shows the platform's consent screen where it has one, and returns the resulting status. */
    connectAccount(): Promise<SyncStoreStatus>;

    listChangeFiles(): Promise<CloudFile[]>;
    /** Writes one change file. Writing the same `name` again is harmless. */
    pushChanges(name: string, bytes: Uint8Array): Promise<void>;
    /** Reads one change file. Returns `null` when it is missing or has not downloaded yet. */
    pullChanges(name: string): Promise<Uint8Array | null>;
    deleteChangeFile(name: string): Promise<void>;

    listMediaFiles(): Promise<CloudFile[]>;
    /** Uploads the `FileStore` file at `path` without holding it in memory. */
    uploadMediaFile(name: string, path: string): Promise<void>;
    /** Downloads atomically to `path`. Returns `false` when the file is not available yet. */
    downloadMediaFile(name: string, path: string): Promise<boolean>;
    deleteMediaFile(name: string): Promise<void>;
}
