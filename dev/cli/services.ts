import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { createNodeDatabaseFile } from '@/dev/node/database';
import { createNodeFileStore } from '@/dev/node/file-store';
import { createNodeImageProcessor } from '@/dev/node/image-processor';
import type { FileStore } from '@/services/file-store';
import type { Services } from '@/services/services';
import { createFakeAppLifecycle } from '@/test/fakes/app-lifecycle';
import { createFakeDevice } from '@/test/fakes/device';
import { createFakeShareInbox } from '@/test/fakes/share-inbox';
import { systemClock } from '@/utils/system-clock';

const DEVICE_ID_PATH = 'device-id';

/** Nothing here reaches a network. */
export type CliServices = Pick<
    Services,
    | 'appLifecycle'
    | 'clock'
    | 'databaseFile'
    | 'device'
    | 'fileStore'
    | 'imageProcessor'
    | 'shareInbox'
>;

/** One device, all of whose state is in `dataDirectory`. */
export function createCliServices(dataDirectory: string): CliServices {
    const fileStore = createNodeFileStore(dataDirectory);
    return {
        appLifecycle: createFakeAppLifecycle(),
        clock: systemClock,
        databaseFile: createNodeDatabaseFile(join(dataDirectory, 'library.db')),
        device: createFakeDevice({ getDeviceId: () => readOrCreateDeviceId(fileStore) }),
        fileStore,
        imageProcessor: createNodeImageProcessor(),
        shareInbox: createFakeShareInbox(createNodeFileStore(join(dataDirectory, 'share'))),
    };
}

async function readOrCreateDeviceId(fileStore: FileStore): Promise<string> {
    if ((await fileStore.getByteCount(DEVICE_ID_PATH)) === null) {
        await fileStore.writeBytes(DEVICE_ID_PATH, new TextEncoder().encode(randomUUID()));
    }
    return new TextDecoder().decode(await fileStore.readBytes(DEVICE_ID_PATH));
}
