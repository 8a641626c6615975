import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { openStore, type Store } from '@/stores/db/store';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import { createFakeCloud } from '@/test/fakes/sync-store';

export interface Library {
    services: TestServices;
    store: Store;
}

/** Opens the library as a launch does, calls `run`, finishes the maintenance and closes it. */
export async function withLibrary<Result>(
    services: TestServices,
    run: (library: Library) => Promise<Result>
): Promise<Result> {
    const store = await openStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    try {
        await maintenance.waitUntilIdle();
        return await run({ services, store });
    } finally {
        await maintenance.waitUntilIdle();
        await maintenance.stop();
        await store.close();
    }
}

/** A killed process loses nothing that it has written, so these tests need not wait for fsync. */
export function createUnflushedServices(cloud = createFakeCloud()): TestServices {
    const services = createTestServices({ cloud });
    async function openDatabase() {
        const database = await services.databaseFile.openDatabase();
        await database.executeScript('PRAGMA synchronous = OFF');
        return database;
    }
    return { ...services, databaseFile: { ...services.databaseFile, openDatabase } };
}

export function withNewLibrary<Result>(
    run: (library: Library) => Promise<Result>
): Promise<Result> {
    return withLibrary(createUnflushedServices(), run);
}
