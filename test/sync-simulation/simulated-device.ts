import { createHash } from 'node:crypto';
import { openNodeDatabase } from '@/dev/node/database';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { syncLibrary } from '@/lib/sync/sync-library';
import type { Database } from '@/services/database';
import type { FileStore } from '@/services/file-store';
import { openStore } from '@/stores/db/store';
import { selectValues } from '@/stores/db/transaction';
import { createFakeClock } from '@/test/fakes/clock';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeNetworkMonitor } from '@/test/fakes/network-monitor';
import { createFakeSyncStore, type FakeCloud } from '@/test/fakes/sync-store';
import { type ServiceCall, wrapCalls } from '@/test/faults/wrap-calls';
import { SyncStoreError } from '@/utils/sync-store-error';

export class KillError extends Error {}

export interface SyncFaults {
    /** The process dies at this step. Every database, file and cloud call has two steps. */
    killStep?: number;
    /** Runs before the cloud call with this index, while the sync is under way. */
    interruption?: { callIndex: number; run(): Promise<void> };
    isTruncated?(name: string): boolean;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** Emptied databases. Reusing their schema and prepared statements halves the time of a history. */
const idleDatabases: Database[] = [];

async function releaseDatabase(database: Database): Promise<void> {
    const tables = await selectValues(
        database,
        `SELECT name AS value FROM pragma_table_list
         WHERE schema = 'main' AND type <> 'shadow' AND name <> 'sqlite_schema'`
    );
    for (const table of tables) await database.runStatement(`DELETE FROM ${table}`);
    idleDatabases.push(database);
}

function createMemoryFileStore(files: Map<string, Uint8Array>): FileStore {
    const fileStore: Partial<FileStore> = {
        getByteCount: async (path) => files.get(path)?.length ?? null,
        readBytes: async (path) => files.get(path) ?? Promise.reject(new Error(`No file ${path}`)),
        writeBytes: async (path, bytes) => void files.set(path, bytes),
        async deletePath(path) {
            for (const filePath of files.keys()) {
                if (filePath === path || filePath.startsWith(`${path}/`)) files.delete(filePath);
            }
        },
    };
    return fileStore as FileStore;
}

/** A device on real SQLite whose database and files outlive its process. Its ids follow from `name`. */
export async function createSimulatedDevice(name: string, cloud: FakeCloud) {
    const files = new Map<string, Uint8Array>();
    const database = idleDatabases.pop() ?? openNodeDatabase(':memory:');
    const fileStore = createMemoryFileStore(files);
    const clock = createFakeClock();
    const syncStore = createFakeSyncStore({ fileStore, cloud, clock });
    let uuidCount = 0;
    let installationCount = 0;
    let remainingStepCount = Number.POSITIVE_INFINITY;

    async function runSteps(call: ServiceCall): Promise<unknown> {
        if (--remainingStepCount < 0) throw new KillError();
        const result = await call.run();
        if (--remainingStepCount < 0) throw new KillError();
        return result;
    }

    const services = {
        clock,
        databaseFile: {
            openDatabase: async () => wrapCalls(database, runSteps),
            quarantineDatabase: async () => undefined,
        },
        device: createFakeDevice({
            getDeviceId: async () => `${name}-${installationCount}`,
            createUuid: () => createHash('md5').update(`${name}-${++uuidCount}`).digest('hex'),
        }),
        fileStore: wrapCalls(fileStore, runSteps),
        networkMonitor: createFakeNetworkMonitor(),
    };

    async function runSync({ interruption, isTruncated }: SyncFaults): Promise<void> {
        let callIndex = 0;
        const damagedStore: typeof syncStore = {
            ...syncStore,
            async pullChanges(fileName) {
                const bytes = await syncStore.pullChanges(fileName);
                return bytes && isTruncated?.(fileName) ? bytes.slice(0, bytes.length / 2) : bytes;
            },
        };
        const interruptedStore = wrapCalls(damagedStore, async (call) => {
            if (callIndex++ === interruption?.callIndex) await interruption.run();
            return runSteps(call);
        });
        await syncLibrary({
            services: { ...services, syncStore: interruptedStore },
            store: device.store,
        });
    }

    const device = {
        clock,
        files,
        networkMonitor: services.networkMonitor,
        syncStore,
        store: await openStore(services),
        /** Changes with each system restore. */
        getInstallationName: () => `${name}-${installationCount}`,
        close: () => releaseDatabase(database),

        async deleteReleasedFiles(): Promise<void> {
            const maintenance = startStoreMaintenance(fileStore, device.store);
            await maintenance.waitUntilIdle();
            await maintenance.stop();
        },

        async restoreFromSystemBackup(): Promise<void> {
            installationCount += 1;
            device.store = await openStore(services);
        },

        /** Syncs once. A killed process loses its open transaction and starts again. */
        async sync(faults: SyncFaults = {}): Promise<void> {
            remainingStepCount = faults.killStep ?? Number.POSITIVE_INFINITY;
            await runSync(faults).catch((error) => {
                if (!(error instanceof KillError || error instanceof SyncStoreError)) throw error;
            });
            const wasKilled = remainingStepCount < 0;
            remainingStepCount = Number.POSITIVE_INFINITY;
            if (!wasKilled) return;
            await database.executeScript('ROLLBACK').catch(() => undefined);
            device.store = await openStore(services);
        },
    };
    return device;
}
