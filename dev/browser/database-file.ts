import type { Database, DatabaseFile, SqlValue } from '@/services/database';

type WorkerRequest =
    | { operation: 'open' | 'openInMemory' | 'close' | 'saveAndClose' | 'quarantine' | 'erase' }
    | { operation: 'execute'; sql: string; parameters?: readonly SqlValue[] };

interface WorkerResponse {
    requestId: number;
    result?: unknown;
    errorMessage?: string;
}

export interface BrowserDatabaseFile extends DatabaseFile {
    /** Deletes the closed database. */
    eraseDatabase(): Promise<void>;
    /** Opens an empty database in memory, for bulk writes. Closing it replaces the file. */
    openBufferedDatabase(): Promise<Database>;
}

function connectWorker(worker: Worker): <Result>(request: WorkerRequest) => Promise<Result> {
    const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
    let nextRequestId = 0;
    worker.addEventListener('message', ({ data }: MessageEvent<WorkerResponse>) => {
        responseHandlers.get(data.requestId)?.(data);
        responseHandlers.delete(data.requestId);
    });
    return <Result>(request: WorkerRequest) =>
        new Promise<Result>((resolve, reject) => {
            const requestId = nextRequestId++;
            responseHandlers.set(requestId, ({ result, errorMessage }) => {
                if (errorMessage === undefined) resolve(result as Result);
                else reject(new Error(errorMessage));
            });
            worker.postMessage({ requestId, request });
        });
}

/** SQLite with FTS5 in a worker, stored under `directory` in the origin-private file system. */
export function createBrowserDatabaseFile(directory: string): BrowserDatabaseFile {
    const workerUrl = `/database-worker.js?${new URLSearchParams({ directory })}`;
    const sendRequest = connectWorker(new Worker(workerUrl, { type: 'module' }));
    const database: Database = {
        executeScript: (sql) => sendRequest({ operation: 'execute', sql }),
        runStatement: (sql, parameters) => sendRequest({ operation: 'execute', sql, parameters }),
        getRows: (sql, parameters) => sendRequest({ operation: 'execute', sql, parameters }),
        close: () => sendRequest({ operation: 'close' }),
    };
    return {
        async openDatabase() {
            await sendRequest({ operation: 'open' });
            return database;
        },
        async openBufferedDatabase() {
            await sendRequest({ operation: 'openInMemory' });
            return { ...database, close: () => sendRequest({ operation: 'saveAndClose' }) };
        },
        quarantineDatabase: () => sendRequest({ operation: 'quarantine' }),
        eraseDatabase: () => sendRequest({ operation: 'erase' }),
    };
}
