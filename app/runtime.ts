import type { QueryClient } from '@tanstack/react-query';
import { startQueryCache } from '@/hooks/query-cache';
import { type InboxImporter, startInboxImporter } from '@/lib/capture/inbox-importer';
import { createTransfers, type Transfers } from '@/lib/import-export/transfers';
import { type JobRunner, startJobRunner } from '@/lib/jobs/job-runner';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { createPageJobHandler } from '@/lib/page-loading/page-job';
import { type SyncController, startSyncController } from '@/lib/sync/sync-controller';
import { startTrashPurger } from '@/lib/trash/purge-trash';
import type { Services } from '@/services/services';
import { openStore, type Store } from '@/stores/db/store';

/** What exists once per process, however many windows are open. */
export interface Runtime {
    services: Services;
    store: Store;
    queryClient: QueryClient;
    jobRunner: JobRunner;
    inboxImporter: InboxImporter;
    transfers: Transfers;
    syncController: SyncController;
    /** Ends all background work and closes the database. */
    stop(): Promise<void>;
}

/** Opens the library and starts its background work, without waiting for that work. */
export async function startRuntime(services: Services): Promise<Runtime> {
    const store = await openStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    const queryCache = startQueryCache(store);
    const jobRunner = startJobRunner(services, store, {
        page: createPageJobHandler({ services, store }),
    });
    const inboxImporter = startInboxImporter(services, store);
    const transfers = createTransfers({ services, store });
    const syncController = startSyncController(services, store);
    const trashPurger = startTrashPurger(services, store);

    return {
        services,
        store,
        queryClient: queryCache.queryClient,
        jobRunner,
        inboxImporter,
        transfers,
        syncController,
        async stop() {
            await trashPurger.stop();
            await syncController.stop();
            await transfers.stop();
            await inboxImporter.stop();
            await jobRunner.stop();
            await queryCache.stop();
            await maintenance.stop();
            await store.close();
        },
    };
}
