const OBJECT_STORE_NAME = 'blobs';

/** A persistent map of blobs that is read synchronously. */
export interface BlobStorage {
    readonly blobs: ReadonlyMap<string, Blob>;
    /** Applies all entries in one transaction. A `null` blob deletes its key. */
    writeBlobs(entries: (readonly [key: string, blob: Blob | null])[]): Promise<void>;
}

function getResult<Result>(request: IDBRequest<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
    });
}

/** Opens the IndexedDB database `name`. Only blob handles are loaded, not their content. */
export async function openBlobStorage(name: string): Promise<BlobStorage> {
    const openRequest = indexedDB.open(name);
    openRequest.onupgradeneeded = () =>
        openRequest.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: 'key' });
    const database = await getResult(openRequest);
    const records = await getResult<{ key: string; blob: Blob }[]>(
        database.transaction(OBJECT_STORE_NAME).objectStore(OBJECT_STORE_NAME).getAll()
    );
    const blobs = new Map(records.map(({ key, blob }) => [key, blob]));

    return {
        blobs,
        async writeBlobs(entries) {
            const transaction = database.transaction(OBJECT_STORE_NAME, 'readwrite');
            const objectStore = transaction.objectStore(OBJECT_STORE_NAME);
            for (const [key, blob] of entries) {
                if (blob) objectStore.put({ key, blob });
                else objectStore.delete(key);
            }
            await new Promise((resolve, reject) => {
                transaction.oncomplete = resolve;
                transaction.onabort = () => reject(transaction.error);
            });
            for (const [key, blob] of entries) {
                if (blob) blobs.set(key, blob);
                else blobs.delete(key);
            }
        },
    };
}
