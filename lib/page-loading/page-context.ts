import type { Services } from '@/services/services';
import type { Store } from '@/stores/db/store';

export type PageServices = Pick<
    Services,
    | 'clock'
    | 'device'
    | 'fileStore'
    | 'imageProcessor'
    | 'networkMonitor'
    | 'pageFetcher'
    | 'pageRenderer'
>;

export interface PageContext {
    services: PageServices;
    store: Store;
}
