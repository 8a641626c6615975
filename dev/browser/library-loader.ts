import { z } from 'zod';
import type { BrowserServices } from './browser-services';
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
