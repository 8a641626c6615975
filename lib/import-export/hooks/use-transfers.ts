import { createRequiredContext } from '@/hooks/required-context';
import { useObservableState } from '@/hooks/use-observable-state';
import type { ExportState } from '@/lib/import-export/export/export-controller';
import type { ImportState } from '@/lib/import-export/import/import-state';
import type { Transfers } from '@/lib/import-export/transfers';

export const [TransfersContext, useTransfers] =
    createRequiredContext<Transfers>('TransfersContext');

export function useImportState(): ImportState {
    return useObservableState(useTransfers().importController);
}

export function useExportState(): ExportState {
    return useObservableState(useTransfers().exportController);
}
