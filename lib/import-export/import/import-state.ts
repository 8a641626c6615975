import type { ImportErrorCode, ImportErrorDetails } from '@/lib/import-export/import-error';
import type { ImportPreview, ImportReport } from './import-plan';

export type ImportFailure =
    Exclude<ImportErrorCode, 'ambiguousDate'> | 'storageFull' | 'unreadableFile' | 'interrupted';

export type ImportState =
    | { step: 'idle' }
    | { step: 'reading'; fileName: string }
    | ({ step: 'dateOrder' } & ImportErrorDetails)
    | { step: 'preview'; fileName: string; preview: ImportPreview }
    | { step: 'importing'; preview: ImportPreview; report: ImportReport }
    | { step: 'finished'; preview: ImportPreview; report: ImportReport; isCancelled: boolean }
    /** `addedCount` items were committed before the failure. */
    | { step: 'failed'; failure: ImportFailure; addedCount: number };

export type ImportStep<Step extends ImportState['step']> = Extract<ImportState, { step: Step }>;

export function getProcessedCount(report: ImportReport): number {
    return report.addedCount + report.alreadySavedCount;
}

export function getImportOutcome({
    preview,
    report,
    isCancelled,
}: ImportStep<'finished'>): 'cancelled' | 'nothingAdded' | 'restored' | 'imported' {
    if (isCancelled) return 'cancelled';
    if (report.addedCount === 0) return 'nothingAdded';
    return preview.source === 'backup' ? 'restored' : 'imported';
}
