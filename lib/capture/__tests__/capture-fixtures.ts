import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { startInboxImporter } from '@/lib/capture/inbox-importer';
import { getEntryFilePath, MANIFEST_FILE_NAME } from '@/lib/capture/inbox-paths';
import { startStoreMaintenance } from '@/lib/maintenance/store-maintenance';
import { getItemIds } from '@/stores/db/item-lists';
import { getItems } from '@/stores/db/item-queries';
import type { Store } from '@/stores/db/store';
import { addCleanup } from '@/test/cleanup';
import { createTestServices, openTestStore, type TestServices } from '@/test/create-test-services';
import type { InboxFile, InboxManifest } from '@/utils/inbox-manifest';

export type TestFile = Omit<InboxFile, 'fileName'> & { bytes: Uint8Array };
export type TestShare = Partial<Omit<InboxManifest, 'files'>> & { files?: TestFile[] };

export const DAMAGED_PHOTO: TestFile = { mimeType: 'image/jpeg', bytes: new Uint8Array([1, 2, 3]) };

export function createImage(width: number, height: number) {
    return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export async function createPhoto(width = 40, height = 30): Promise<TestFile> {
    return { mimeType: 'image/jpeg', bytes: await createImage(width, height).jpeg().toBuffer() };
}

/** Writes an entry as the native share sheets do, and returns its id. */
export async function deliverShare(
    { shareInbox, clock, device }: TestServices,
    { files = [], ...facts }: TestShare,
    entryId: string = randomUUID()
) {
    for (const [index, { bytes }] of files.entries()) {
        await shareInbox.files.writeBytes(getEntryFilePath(entryId, `file-${index}`), bytes);
    }
    const manifest = {
        version: 1,
        sharedAt: clock.getTime(),
        failedFileCount: 0,
        screenSize: device.getScreenSize(),
        files: files.map(({ bytes: _, ...file }, index) => ({
            ...file,
            fileName: `file-${index}`,
        })),
        ...facts,
    };
    const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
    await shareInbox.files.writeBytes(getEntryFilePath(entryId, MANIFEST_FILE_NAME), manifestBytes);
    return entryId;
}

/** Starts the store, its maintenance and the importer as a launch does, and waits for them. */
export async function launchImporter(services = createTestServices()) {
    const store = await openTestStore(services);
    const maintenance = startStoreMaintenance(services.fileStore, store);
    const importer = startInboxImporter(services, store);
    addCleanup(() => Promise.all([importer.stop(), maintenance.stop()]));
    await Promise.all([importer.importInbox(), maintenance.waitUntilIdle()]);
    return { services, store, importer };
}

/** Delivers `shares` a minute apart to a new library, imports them and returns its items. */
export async function importShares(...shares: TestShare[]) {
    const services = createTestServices();
    for (const share of shares) {
        await deliverShare(services, share);
        services.clock.advanceTime(61_000);
    }
    const launch = await launchImporter(services);
    return { ...launch, items: await listItems(launch.store) };
}

/** Newest first. */
export async function listItems(store: Store) {
    return getItems(store, await getItemIds(store, {}));
}

/** Returns the sorted path of every file in the app's file store. */
export function listStoredFiles({ directory }: TestServices): string[] {
    const root = join(directory, 'files');
    if (!statSync(root, { throwIfNoEntry: false })) return [];
    return readdirSync(root, { recursive: true, encoding: 'utf8' })
        .filter((path) => statSync(join(root, path)).isFile())
        .sort();
}
