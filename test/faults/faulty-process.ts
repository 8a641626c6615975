import type { Database } from '@/services/database';
import type { FileReader, FileStore, FileWriter } from '@/services/file-store';
import type { TestServices } from '@/test/create-test-services';
import { type ServiceCall, wrapCalls } from './wrap-calls';

/**
 * `kill`: the step and all later calls never return. `fullDisk`: every write fails from the step on.
 * `ioError`: only the step fails.
 */
export const FAULTS = ['kill', 'fullDisk', 'ioError'] as const;
export type Fault = (typeof FAULTS)[number];

const FILE_WRITES = ['writeBytes', 'copyFromUri', 'openWriter', 'appendBytes', 'downloadMediaFile'];

/** In WAL mode, a small transaction reaches the disk at its commit. */
function needsDiskSpace({ name, callArguments: [sql] }: ServiceCall): boolean {
    return FILE_WRITES.includes(name) || name === 'runStatement' || sql === 'COMMIT';
}

function changesState({ name, callArguments: [sql] }: ServiceCall): boolean {
    return !/^(get|list|read|pull|openReader)/.test(name) && sql !== 'BEGIN IMMEDIATE';
}

/** A fault at any other call has the same effect as one at the next of these. */
const IS_STEP: Record<Fault, (call: ServiceCall) => boolean> = {
    kill: changesState,
    fullDisk: needsDiskSpace,
    ioError: () => true,
};

/**
 * Returns the services of a process in which `fault` strikes at step `faultyStepIndex`. Steps are
 * file, cloud and database calls. The statements inside a transaction are none, because a fault
 * there has the effect of one at its COMMIT.
 */
export function createFaultyProcess(services: TestServices, fault: Fault, faultyStepIndex: number) {
    let reportKill = () => {};
    const killed = new Promise<void>((resolve) => {
        reportKill = resolve;
    });
    const startedCalls: Promise<unknown>[] = [];
    const releaseHandles: (() => Promise<void>)[] = [];
    let stepCount = Number.NEGATIVE_INFINITY;
    let isInTransaction = false;
    let isDead = false;

    const hasStruck = () => stepCount > faultyStepIndex;

    function runCall(call: ServiceCall, canBeStep = true): Promise<unknown> {
        const isStep = canBeStep && IS_STEP[fault](call);
        const isFaultyStep = isStep && stepCount++ === faultyStepIndex;
        if (isFaultyStep && fault === 'kill') {
            isDead = true;
            reportKill();
        }
        if (isDead) return new Promise(() => {});
        if (isFaultyStep && fault === 'ioError') return Promise.reject(new Error('EIO: injected'));
        if (fault === 'fullDisk' && hasStruck() && needsDiskSpace(call)) {
            return Promise.reject(new Error('ENOSPC: injected'));
        }
        const result = call.run();
        startedCalls.push(result);
        return result;
    }

    async function runDatabaseCall(call: ServiceCall): Promise<unknown> {
        const [sql] = call.callArguments;
        if (sql === 'COMMIT' || sql === 'ROLLBACK') isInTransaction = false;
        const result = await runCall(call, !isInTransaction);
        if (sql === 'BEGIN IMMEDIATE') isInTransaction = true;
        return result;
    }

    async function openDatabase(): Promise<Database> {
        const database = await services.databaseFile.openDatabase();
        releaseHandles.push(database.close);
        return wrapCalls(database, runDatabaseCall);
    }

    function wrapFileStore(fileStore: FileStore): FileStore {
        async function openReader(path: string): Promise<FileReader> {
            const reader = await fileStore.openReader(path);
            releaseHandles.push(reader.close);
            return wrapCalls(reader, runCall);
        }
        async function openWriter(path: string): Promise<FileWriter> {
            const writer = await fileStore.openWriter(path);
            // On a device, the next launch deletes the temporary file of an open writer.
            releaseHandles.push(writer.abort);
            return wrapCalls(writer, runCall);
        }
        return wrapCalls({ ...fileStore, openReader, openWriter }, runCall);
    }

    return {
        services: {
            ...services,
            databaseFile: { ...services.databaseFile, openDatabase },
            fileStore: wrapFileStore(services.fileStore),
            shareInbox: { ...services.shareInbox, files: wrapFileStore(services.shareInbox.files) },
            syncStore: wrapCalls(services.syncStore, runCall),
        } satisfies TestServices,
        /** Makes the next step the one with index 0. No earlier step fails. */
        startCountingSteps(): void {
            stepCount = 0;
        },
        killed,
        hasStruck,
        /** Does what the system does when a process ends. An open transaction is rolled back. */
        async terminate(): Promise<void> {
            isDead = true;
            await Promise.allSettled(startedCalls);
            for (const releaseHandle of releaseHandles) await releaseHandle();
        },
    };
}
