import type { FileStore } from './file-store';
import type { Unsubscribe } from './subscription';

/** The directory that the app and the share sheet both reach. */
export interface ShareInbox {
    /** Holds `inbox/<id>/` entries and `entitlement.json`. */
    readonly files: FileStore;
    /** Calls `listener` when the share sheet adds an entry while the app is running. */
    subscribe(listener: () => void): Unsubscribe;
}
