import type { Services } from '@/services/services';
import type { Store } from '@/stores/db/store';

export interface CaptureContext {
    services: Pick<Services, 'clock' | 'device' | 'fileStore' | 'imageProcessor' | 'shareInbox'>;
    store: Store;
}
