import { Mutex } from 'async-mutex';
import { ImportError } from '@/lib/import-export/import-error';
import { assertImportByteCount } from '@/lib/import-export/import-limits';
import type { DateOrder } from '@/lib/import-export/parsing/dates';
import { deleteReservedFiles, reserveTransferDirectory } from '@/lib/import-export/reserved-files';
import type { TransferContext } from '@/lib/import-export/transfer-context';
import type { PickedFile } from '@/services/file-picker';
import { logError } from '@/utils/log-error';
import { createObservableState, type ObservableState } from '@/utils/observable-state';
import { isStorageFullError } from '@/utils/storage-full-error';
import { createEmptyReport, type ImportPlan } from './import-plan';
import { getProcessedCount, type ImportFailure, type ImportState } from './import-state';
import { planImport } from './plan-import';

/** Runs one import at a time. No call rejects: a failure becomes the state. */
export interface ImportController extends ObservableState<ImportState> {
    /** Reads `file` up to its preview. Ignored while an import is running. */
    openFile(file: PickedFile): Promise<void>;
    chooseDateOrder(dateOrder: DateOrder): Promise<void>;
    startImport(): Promise<void>;
    /** Ends a running import with its report so far, or else returns to `idle`. */
    cancelImport(): Promise<void>;
}

interface ImportSession {
    file: PickedFile;
    abortController: AbortController;
    directory?: string;
    plan?: ImportPlan;
}

/** Bounds how often an import renders its progress. */
const PROGRESS_STEP_COUNT = 200;

function createFailedState(error: unknown, fallback: ImportFailure, addedCount = 0): ImportState {
    if (error instanceof ImportError) {
        if (error.code === 'ambiguousDate') return { step: 'dateOrder', ...error.details };
        return { step: 'failed', failure: error.code, addedCount };
    }
    if (isStorageFullError(error)) return { step: 'failed', failure: 'storageFull', addedCount };
    logError('The import', error);
    return { step: 'failed', failure: fallback, addedCount };
}

export function createImportController(context: TransferContext): ImportController {
    const [state, setState] = createObservableState<ImportState>({ step: 'idle' });
    // A cancelled step takes a moment to end, and its files are deleted only after that.
    const mutex = new Mutex();
    let currentSession: ImportSession | null = null;

    function closeSession(): Promise<void> {
        const session = currentSession;
        currentSession = null;
        session?.abortController.abort();
        return mutex.runExclusive(async () => {
            if (session?.directory) await deleteReservedFiles(context, [session.directory]);
        });
    }

    async function readFile(session: ImportSession, dateOrder?: DateOrder): Promise<ImportState> {
        const { file, abortController } = session;
        // Only a backup may exceed the limit, so any other file is refused before it is copied.
        if (!/\.zip$/i.test(file.name)) assertImportByteCount(file.byteCount ?? 0);
        session.directory ??= await reserveTransferDirectory(context);
        const path = `${session.directory}/import`;
        await context.services.fileStore.copyFromUri(file.uri, path);
        const { signal } = abortController;
        session.plan = await planImport({ ...context, signal }, path, dateOrder);
        return { step: 'preview', fileName: file.name, preview: session.plan.preview };
    }

    async function previewFile(session: ImportSession, dateOrder?: DateOrder): Promise<void> {
        setState({ step: 'reading', fileName: session.file.name });
        try {
            const nextState = await mutex.runExclusive(() => readFile(session, dateOrder));
            if (session === currentSession) setState(nextState);
        } catch (error) {
            if (session === currentSession) setState(createFailedState(error, 'unreadableFile'));
        }
    }

    async function runPlan(plan: ImportPlan, signal: AbortSignal): Promise<ImportState> {
        const { preview } = plan;
        let report = createEmptyReport();
        let nextShownCount = 0;
        try {
            for await (report of plan.importBatches()) {
                if (getProcessedCount(report) < nextShownCount) continue;
                nextShownCount += Math.floor(preview.itemCount / PROGRESS_STEP_COUNT);
                setState({ step: 'importing', preview, report });
            }
            return { step: 'finished', preview, report, isCancelled: false };
        } catch (error) {
            if (signal.aborted) return { step: 'finished', preview, report, isCancelled: true };
            return createFailedState(error, 'interrupted', report.addedCount);
        }
    }

    return {
        ...state,
        async openFile(file) {
            if (state.getState().step === 'importing') return;
            const closing = closeSession();
            currentSession = { file, abortController: new AbortController() };
            await Promise.all([closing, previewFile(currentSession)]);
        },
        async chooseDateOrder(dateOrder) {
            if (state.getState().step !== 'dateOrder' || !currentSession) return;
            await previewFile(currentSession, dateOrder);
        },
        async startImport() {
            if (state.getState().step !== 'preview' || !currentSession?.plan) return;
            const { plan, abortController } = currentSession;
            setState({ step: 'importing', preview: plan.preview, report: createEmptyReport() });
            setState(await mutex.runExclusive(() => runPlan(plan, abortController.signal)));
            await closeSession();
        },
        cancelImport() {
            if (state.getState().step !== 'importing') setState({ step: 'idle' });
            return closeSession();
        },
    };
}
