import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { WritableStoreContext } from '@/hooks/use-action';
import { LockContext } from '@/hooks/use-is-locked';
import { ServicesContext } from '@/hooks/use-services';
import { StoreContext } from '@/hooks/use-store';
import { InboxImporterContext } from '@/lib/capture/hooks/use-inbox-importer';
import { TransfersContext } from '@/lib/import-export/hooks/use-transfers';
import { ModelMonitorContext } from '@/lib/inference/hooks/use-model-status';
import { PurchaseControllerContext } from '@/lib/purchase/hooks/use-purchase-controller';
import { SummaryControllerContext } from '@/lib/summary/hooks/use-summary';
import { SyncControllerContext } from '@/lib/sync/hooks/use-sync-controller';
import type { Runtime } from './runtime';

interface RuntimeProviderProps {
    runtime: Runtime;
    children: ReactNode;
}

/** The contexts that the shared hooks read. */
function CoreProviders({ runtime, children }: RuntimeProviderProps): ReactElement {
    return (
        <ServicesContext value={runtime.services}>
            <StoreContext value={runtime.store}>
                <WritableStoreContext value={runtime.store}>
                    <LockContext value={runtime.purchaseController}>
                        <QueryClientProvider client={runtime.queryClient}>
                            {children}
                        </QueryClientProvider>
                    </LockContext>
                </WritableStoreContext>
            </StoreContext>
        </ServicesContext>
    );
}

/** Makes the process's runtime available to one window's hooks. */
export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
    return (
        <CoreProviders runtime={runtime}>
            <PurchaseControllerContext value={runtime.purchaseController}>
                <InboxImporterContext value={runtime.inboxImporter}>
                    <TransfersContext value={runtime.transfers}>
                        <SyncControllerContext value={runtime.syncController}>
                            <ModelMonitorContext value={runtime.modelMonitor}>
                                <SummaryControllerContext value={runtime.summaryController}>
                                    {children}
                                </SummaryControllerContext>
                            </ModelMonitorContext>
                        </SyncControllerContext>
                    </TransfersContext>
                </InboxImporterContext>
            </PurchaseControllerContext>
        </CoreProviders>
    );
}
