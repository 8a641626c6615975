import type { Services } from '@/services/services';
import type { Store } from '@/stores/db/store';

/** What an import or export works with. */
export interface TransferContext {
    services: Pick<Services, 'clock' | 'device' | 'fileStore'>;
    store: Store;
    /** Aborting makes the work reject with the signal's reason. Committed batches stay. */
    signal?: AbortSignal;
}
