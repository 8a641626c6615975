import { Mutex } from 'async-mutex';
import { formatISO } from 'date-fns/formatISO';
import { deleteReservedFiles, reserveTransferDirectory } from '@/lib/import-export/reserved-files';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import { logError } from '@/utils/log-error';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { isStorageFullError } from '@/utils/storage-full-error';
import type { ExportResult } from './export-batches';
import { type ExportFormat, exportLibrary } from './export-library';

export type ExportState =
    | { step: 'idle' }
    | { step: 'exporting'; format: ExportFormat; percentage: number }
    | ({ step: 'ready'; format: ExportFormat; path: string; fileName: string } & ExportResult)
    | { step: 'failed'; format: ExportFormat; failure: 'storageFull' | 'unexpected' };

/** Runs one export at a time. No call rejects: a failure becomes the state. */
export interface ExportController extends ObservableState<ExportState> {
    startExport(format: ExportFormat): Promise<void>;
    /** Returns to `idle`, and resolves when a running export has ended. */
    cancelExport(): Promise<void>;
}

export function createExportController(context: TransferContext): ExportController {
    const [state, setState] = createObservableState<ExportState>({ step: 'idle' });
    const mutex = new Mutex();
    let abortController = new AbortController();
    // The app that receives the file may still be reading it, so it stays until the next export.
    let directory: string | null = null;

    async function writeFile(format: ExportFormat, signal: AbortSignal): Promise<void> {
        if (directory) await deleteReservedFiles(context, [directory]);
        directory = await reserveTransferDirectory(context);
        const day = formatISO(context.services.clock.getTime(), { representation: 'date' });
        const fileName = `Bowerbird-${day}.${format}`;
        const path = `${directory}/${fileName}`;

        let percentage = 0;
        const result = await exportLibrary({ ...context, signal }, format, path, (progress) => {
            if (Math.floor(progress * 100) === percentage) return;
            percentage = Math.floor(progress * 100);
            setState({ step: 'exporting', format, percentage });
        });
        signal.throwIfAborted();
        setState({ step: 'ready', format, path, fileName, ...result });
    }

    return {
        ...state,
        async startExport(format) {
            if (state.getState().step === 'exporting') return;
            abortController = new AbortController();
            const { signal } = abortController;
            setState({ step: 'exporting', format, percentage: 0 });
            try {
                await mutex.runExclusive(() => writeFile(format, signal));
            } catch (error) {
                if (signal.aborted) return;
                const failure = isStorageFullError(error) ? 'storageFull' : 'unexpected';
                if (failure === 'unexpected') logError('The export', error);
                setState({ step: 'failed', format, failure });
            }
        },
        cancelExport() {
            abortController.abort();
            setState({ step: 'idle' });
            return mutex.waitForUnlock();
        },
    };
}
