import { randomUUID } from 'node:crypto';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { syncLibrary } from '@/lib/sync/sync-library';
import { moveItemsToTrash } from '@/stores/db/item-edits';
import { getItemIds } from '@/stores/db/item-lists';
import { getItem, getItems } from '@/stores/db/item-queries';
import { purgeItems } from '@/stores/db/purge';
import type { Store } from '@/stores/db/store';
import type { Transaction } from '@/stores/db/transaction';
import { getMediaPath } from '@/utils/media-paths';
import { addCleanup } from './cleanup';
import { createTestServices, openTestStore, type TestServices } from './create-test-services';
import { createFakeCloud, type FakeCloud } from './fakes/sync-store';
import { insertTestItem } from './insert-test-item';

export type SyncDevice = Awaited<ReturnType<typeof openSyncDevice>>;

/** A library that syncs only when the test says so. */
export async function openSyncDevice(cloud: FakeCloud, services = createTestServices({ cloud })) {
    const store = await openTestStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    addCleanup(() => maintenance.stop());
    return {
        services,
        store,
        async sync() {
            await maintenance.waitUntilIdle();
            const result = await syncLibrary({ services, store });
            await maintenance.waitUntilIdle();
            return result;
        },
        /** Calls a store function with the arguments after its transaction. */
        write: <Arguments extends unknown[], Result>(
            writeRows: (transaction: Transaction, ...rest: Arguments) => Promise<Result>,
            ...rest: Arguments
        ) => store.write((transaction) => writeRows(transaction, ...rest)),
        getItem: (itemId: string) => getItem(store, itemId),
        /** Returns the items outside the trash, newest first. */
        getItems: async () => getItems(store, await getItemIds(store, {})),
    };
}

export async function openDevicePair() {
    const cloud = createFakeCloud();
    const phone = await openSyncDevice(cloud);
    const tablet = await openSyncDevice(cloud);
    return {
        cloud,
        phone,
        tablet,
        /** Syncs until each device has the other's changes and its answers to them. */
        async syncBoth() {
            for (const device of [phone, tablet, phone, tablet]) await device.sync();
        },
        advanceClocks(durationMs: number) {
            for (const { services } of [phone, tablet]) services.clock.advanceTime(durationMs);
        },
    };
}

/** Two devices that both hold the item `itemId`. */
export async function openPairWithItem(overrides: Parameters<typeof insertTestItem>[1] = {}) {
    const pair = await openDevicePair();
    const itemId = await insertTestItem(pair.phone.store, overrides);
    await pair.syncBoth();
    pair.advanceClocks(1000);
    return { ...pair, itemId };
}

export async function insertTestPhoto(
    { services, store }: { services: TestServices; store: Store },
    overrides: Parameters<typeof insertTestItem>[1] = {}
) {
    const itemId = randomUUID();
    const localPath = getMediaPath(itemId, 'original', 'jpg');
    const thumbnailPath = getMediaPath(itemId, 'thumbnail', 'jpg');
    for (const path of [localPath, thumbnailPath]) {
        await services.fileStore.writeBytes(path, Buffer.from(path));
    }
    const size = { width: 4, height: 3 };
    await insertTestItem(store, {
        id: itemId,
        kind: 'photo',
        cover: { path: thumbnailPath, ...size },
        attachments: [{ id: randomUUID(), localPath, thumbnailPath, mime: 'image/jpeg', ...size }],
        ...overrides,
    });
    return { itemId, localPath, thumbnailPath };
}

export async function hasFile({ services }: { services: TestServices }, path: string) {
    return (await services.fileStore.getByteCount(path)) !== null;
}

export async function trashAndPurgeItem(device: SyncDevice, itemId: string) {
    await device.write(moveItemsToTrash, [itemId]);
    await device.sync();
    await device.write(purgeItems, [itemId]);
    await device.sync();
}

export function getCloudText(cloud: FakeCloud): string {
    return Buffer.concat([...cloud.changeFiles.values()]).toString();
}
