import { z } from 'zod';
import type { RenderPicture } from '@/dev/sample-library/pictures/pictures';
import {
    writeGeneratedLibrary,
    writeSharedCovers,
} from '@/dev/sample-library/write-generated-library';
import { writeSampleLibrary } from '@/dev/sample-library/write-sample-library';
import { IS_SYNC_ENABLED } from '@/lib/sync/sync-settings';
import { setDeviceState } from '@/stores/db/device-state';
import { openStore } from '@/stores/db/store';
import type { BrowserServices } from './browser-services';
import { showStartMessage } from './start-message';
import { eraseCloud } from './sync-store';
import { createUrlSetting } from './url-setting';

const libraryNameSchema = z.enum(['empty', 'sample', 'large']);
export type LibraryName = z.infer<typeof libraryNameSchema>;

/** `stored` keeps the device's library; a new device gets the sample library. */
const librarySetting = createUrlSetting(
    'library',
    libraryNameSchema.or(z.literal('stored')),
    'stored'
);

const itemCountSetting = createUrlSetting('itemCount', z.coerce.number().int().positive(), 10_000);
const LARGE_LIBRARY_MEAN_WORD_COUNT = 150;

const fetchPicture: RenderPicture = async (name, { maxWidth, maxHeight }) => {
    const response = await fetch(
        `/preview/picture?name=${name}&maxWidth=${maxWidth}&maxHeight=${maxHeight}`
    );
    if (!response.ok) throw new Error(`The picture ${name} returned status ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
};

async function writeLibrary(services: BrowserServices, libraryName: LibraryName): Promise<void> {
    const { databaseFile } = services;
    const pictureServices = { ...services, renderPicture: fetchPicture };
    const store = await openStore({
        ...services,
        databaseFile: { ...databaseFile, openDatabase: databaseFile.openBufferedDatabase },
    });
    if (libraryName === 'sample') await writeSampleLibrary(pictureServices, store);
    if (libraryName === 'large') {
        const itemCount = itemCountSetting.getValue();
        await writeSharedCovers(pictureServices);
        // Sync transfers only the files in an item's own directory, which shared covers are not.
        await store.write((transaction) => setDeviceState(transaction, IS_SYNC_ENABLED, false));
        await writeGeneratedLibrary(
            store,
            {
                itemCount,
                meanWordCount: LARGE_LIBRARY_MEAN_WORD_COUNT,
                endTime: services.clock.getTime(),
            },
            (writtenCount) => showStartMessage(`Generated ${writtenCount} of ${itemCount} items…`)
        );
    }
    await store.close();
}

/** The stored value names the library that was last loaded on the device. */
async function getLoadedLibraryKey({ device }: BrowserServices): Promise<string> {
    return `${await device.getDeviceId()}:library`;
}

async function eraseDevice(services: BrowserServices): Promise<void> {
    localStorage.removeItem(await getLoadedLibraryKey(services));
    services.device.eraseDeviceId();
    await services.databaseFile.eraseDatabase();
    await services.fileStore.eraseFiles();
    await services.shareInbox.files.eraseFiles();
}

/** Loads the library that the URL asks for, unless it is loaded. Call it before the app starts. */
export async function loadLibrary(services: BrowserServices): Promise<void> {
    const loadedName = localStorage.getItem(await getLoadedLibraryKey(services));
    const requestedName = librarySetting.getValue();
    if (loadedName !== null && [loadedName, 'stored'].includes(requestedName)) return;

    const libraryName = requestedName === 'stored' ? 'sample' : requestedName;
    await eraseDevice(services);
    // Sync would otherwise bring the replaced library back.
    if (requestedName !== 'stored') await eraseCloud();
    await writeLibrary(services, libraryName);
    localStorage.setItem(await getLoadedLibraryKey(services), libraryName);
}

/** Reloads the page, which then erases the device and loads `libraryName`. */
export async function replaceLibrary(
    services: BrowserServices,
    libraryName: LibraryName
): Promise<void> {
    localStorage.removeItem(await getLoadedLibraryKey(services));
    librarySetting.setValue(libraryName);
    location.reload();
}
