import { useSyncExternalStore } from 'react';
import { createRequiredContext } from '@/hooks/required-context';
import type { ExportState } from '@/lib/import-export/export/export-controller';
import type { ImportState } from '@/lib/import-export/import/import-state';
import type { Transfers } from '@/lib/import-export/transfers';

export const [TransfersContext, useTransfers] = createRequiredContext<Transfers>('Transfers');

export function useImportState(): ImportState {
    const { subscribe, getState } = useTransfers().importController;
    return useSyncExternalStore(subscribe, getState);
}

export function useExportState(): ExportState {
    const { subscribe, getState } = useTransfers().exportController;
    return useSyncExternalStore(subscribe, getState);
}
