// Runs SQLite for dev/browser/database-file.ts. Only a worker has synchronous access to the
// origin-private file system. The URL's `directory` parameter names the storage directory.
import loadSqlite from '/preview/sqlite3.mjs';

const DATABASE_PATH = '/library.db';
const QUARANTINE_PATH = '/quarantined.db';
// In a private window each page read or write is a slow call to another process.
const PAGE_PRAGMAS = 'PRAGMA page_size = 16384; PRAGMA cache_size = 8192';

const directory = new URLSearchParams(location.search).get('directory');
let sqlite = null;
let database = null;

async function openFilePool() {
    // After a reload, the previous worker holds the files until the browser has terminated it.
    await new Promise((resolve) => {
        navigator.locks.request(`database:${directory}`, () => new Promise(() => resolve()));
    });
    // The other two OPFS file systems need cross-origin isolation and warn without it.
    globalThis.sqlite3ApiConfig = { disable: { vfs: { opfs: true, 'opfs-wl': true } } };
    sqlite = await loadSqlite();
    return sqlite.installOpfsSAHPoolVfs({ directory });
}

const filePoolPromise = openFilePool();

const operations = {
    open(filePool) {
        database ??= new filePool.OpfsSAHPoolDb(DATABASE_PATH);
        // This file system has no shared memory, so WAL mode needs an exclusive lock.
        database.exec('PRAGMA locking_mode = EXCLUSIVE');
        database.exec(`PRAGMA synchronous = OFF; ${PAGE_PRAGMAS}`);
    },
    openInMemory() {
        database = new sqlite.oo1.DB(':memory:');
        database.exec(PAGE_PRAGMAS);
    },
    saveAndClose(filePool) {
        filePool.importDb(DATABASE_PATH, sqlite.capi.sqlite3_js_db_export(database));
        operations.close();
    },
    execute(_filePool, { sql, parameters }) {
        const bind = parameters?.length > 0 ? parameters : undefined;
        return database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
    },
    close() {
        database?.close();
        database = null;
    },
    quarantine(filePool) {
        filePool.importDb(QUARANTINE_PATH, filePool.exportFile(DATABASE_PATH));
        filePool.unlink(DATABASE_PATH);
    },
    erase(filePool) {
        return filePool.wipeFiles();
    },
};

addEventListener('message', async ({ data: { requestId, request } }) => {
    try {
        const result = await operations[request.operation](await filePoolPromise, request);
        postMessage({ requestId, result });
    } catch (error) {
        postMessage({ requestId, errorMessage: error.message });
    }
});
