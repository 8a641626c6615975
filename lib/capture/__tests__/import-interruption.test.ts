/** Interrupts an import at every file and database call in turn. */
import mapValues from 'lodash/mapValues';
import { importInbox } from '@/lib/capture/import-inbox';
import { openStore } from '@/stores/db/store';
import { createTestServices, type TestServices } from '@/test/create-test-services';
import {
    createPhoto,
    DAMAGED_PHOTO,
    deliverShare,
    launchImporter,
    listItems,
    listStoredFiles,
    type TestShare,
} from './capture-fixtures';

/** `kill` never returns from the call; `error` rejects it, and later calls work. */
type Fault = 'kill' | 'error';

/** Runs an import whose call number `faultyCallNumber` fails. Returns whether it got that far. */
async function importWithFault(services: TestServices, fault: Fault, faultyCallNumber: number) {
    const database = await services.databaseFile.openDatabase();
    let callCount = Number.NEGATIVE_INFINITY;
    let reportKill = () => {};
    const killed = new Promise<void>((resolve) => {
        reportKill = resolve;
    });

    function injectFault<Service extends object>(service: Service): Service {
        return mapValues(service, (method: (...args: unknown[]) => unknown, name) => {
            if (name === 'getUri') return method;
            return async (...args: unknown[]) => {
                if (++callCount !== faultyCallNumber) return method(...args);
                if (fault === 'error') throw new Error('EIO: injected fault');
                reportKill();
                return new Promise(() => {});
            };
        }) as Service;
    }

    const faultyServices = {
        ...services,
        databaseFile: { ...services.databaseFile, openDatabase: async () => injectFault(database) },
        fileStore: injectFault(services.fileStore),
        shareInbox: { ...services.shareInbox, files: injectFault(services.shareInbox.files) },
    };
    const context = { services: faultyServices, store: await openStore(faultyServices) };
    callCount = 0;
    const importRun = importInbox(context, new AbortController().signal).catch(() => undefined);
    await Promise.race([importRun, killed]);
    await database.close();
    return callCount >= faultyCallNumber;
}

/** Yields the state after a relaunch, for each call at which `fault` can strike. */
async function* interruptEachCall(share: TestShare, fault: Fault) {
    for (let callNumber = 1; ; callNumber++) {
        const services = createTestServices();
        await deliverShare(services, share);
        if (!(await importWithFault(services, fault, callNumber))) return;
        yield launchImporter(services);
    }
}

describe.each(['kill', 'error'] as const)('after a fault of type %s at any call', (fault) => {
    test('photos are saved once, and no other file remains', async () => {
        const share = { files: [await createPhoto(), DAMAGED_PHOTO] };
        expect.hasAssertions();

        for await (const { services, store, importer } of interruptEachCall(share, fault)) {
            const items = await listItems(store);
            expect(items).toMatchObject([{ attachmentCount: 1 }]);
            const [{ localPath, thumbnailPath }] = items[0].attachments;
            expect(listStoredFiles(services)).toEqual([localPath, thumbnailPath].sort());
            expect(await services.shareInbox.files.listDirectory('inbox')).toEqual([]);
            expect(await importer.getProblems()).toEqual([{ reason: 'someFilesFailed', count: 1 }]);
        }
    }, 120_000);

    test('an unsupported share is quarantined and reported once', async () => {
        expect.hasAssertions();

        for await (const { services, importer } of interruptEachCall({ text: ' ' }, fault)) {
            expect(await services.shareInbox.files.listDirectory('quarantine')).toHaveLength(1);
            expect(await importer.getProblems()).toEqual([{ reason: 'unsupported', count: 1 }]);
        }
    }, 120_000);
});
