import { claimFiles, reserveFiles } from '@/stores/db/unreferenced-files';
import { logError } from '@/utils/log-error';
import type { TransferContext } from './transfer-context';

/** Returns a new directory for a picked or exported file. The next launch deletes it at the latest. */
export async function reserveTransferDirectory({
    services,
    store,
}: TransferContext): Promise<string> {
    const directory = `transfers/${services.device.createUuid()}`;
    await store.write((transaction) => reserveFiles(transaction, [directory]));
    return directory;
}

/** Never rejects. Deletes before it writes to the database, because the disk may be full. */
export async function deleteReservedFiles(
    { services, store }: TransferContext,
    paths: readonly string[]
): Promise<void> {
    try {
        for (const path of paths) await services.fileStore.deletePath(path);
        await store.write((transaction) => claimFiles(transaction, paths));
    } catch (error) {
        logError('Deleting reserved files, which stay listed for the next launch', error);
    }
}
