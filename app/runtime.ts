import type { QueryClient } from '@tanstack/react-query';
import { startQueryCache } from '@/hooks/query-cache';
import { type InboxImporter, startInboxImporter } from '@/lib/capture/inbox-importer';
import { createClassificationJobHandler } from '@/lib/classification/classification-job';
import { startSettingsWatcher } from '@/lib/classification/settings-watcher';
import { createTransfers, type Transfers } from '@/lib/import-export/transfers';
import { createInferenceQueue } from '@/lib/inference/inference-queue';
import { type ModelMonitor, startModelMonitor } from '@/lib/inference/model-monitor';
import { type JobRunner, startJobRunner } from '@/lib/jobs/job-runner';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { createOcrJobHandler } from '@/lib/ocr/ocr-job';
import { createPageJobHandler } from '@/lib/page-loading/page-job';
import {
    type PurchaseController,
    startPurchaseController,
} from '@/lib/purchase/purchase-controller';
import { type SummaryController, startSummaryController } from '@/lib/summary/summary-controller';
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
    modelMonitor: ModelMonitor;
    purchaseController: PurchaseController;
    summaryController: SummaryController;
    /** Ends all background work and closes the database. */
    stop(): Promise<void>;
}

/** Opens the library and starts its background work, without waiting for that work. */
export async function startRuntime(services: Services): Promise<Runtime> {
    const store = await openStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    const queryCache = startQueryCache(store);
    const purchaseController = startPurchaseController(services, store);
    const inferenceQueue = createInferenceQueue(services.clock);
    const jobRunner = startJobRunner(services, store, {
        page: createPageJobHandler({ services, store }),
        ocr: createOcrJobHandler({ services, store }),
        classification: createClassificationJobHandler({ services, store, inferenceQueue }),
    });
    const settingsWatcher = startSettingsWatcher(store);
    const modelMonitor = startModelMonitor(services);
    const summaryController = startSummaryController({ services, store, inferenceQueue });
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
        modelMonitor,
        purchaseController,
        summaryController,
        async stop() {
            await trashPurger.stop();
            await syncController.stop();
            await transfers.stop();
            await inboxImporter.stop();
            await summaryController.stop();
            await modelMonitor.stop();
            await settingsWatcher.stop();
            await jobRunner.stop();
            await purchaseController.stop();
            await queryCache.stop();
            await maintenance.stop();
            await store.close();
        },
    };
}
