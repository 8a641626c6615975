import { mkdir } from 'node:fs/promises';
import {
    type Command,
    parseOptions,
    resolveCallerPath,
    UsageError,
    writeOutput,
} from '@/dev/cli/command';
import { withLibrary } from '@/dev/cli/with-library';
import { createDirectorySyncStore } from '@/dev/node/directory-sync-store';
import { syncLibrary } from '@/lib/sync/sync-library';
import { OtherAccountError, switchAccount } from '@/lib/sync/sync-session';
import { createFakeNetworkMonitor } from '@/test/fakes/network-monitor';

const SWITCH_ACCOUNT_FLAG = '--switch-account';

/**
 * Does one full pull and push, and prints the counts as JSON. Each CLOUD_DIRECTORY stands for one
 * cloud account.
 */
export const runCommand: Command = async ({ args, dataDirectory }) => {
    const { positionals } = parseOptions(
        args.filter((arg) => arg !== SWITCH_ACCOUNT_FLAG),
        []
    );
    const [directory] = positionals;
    if (!directory || positionals.length > 1)
        throw new UsageError('sync needs one CLOUD_DIRECTORY');
    const cloudDirectory = resolveCallerPath(directory);
    await mkdir(cloudDirectory, { recursive: true });

    await withLibrary(dataDirectory, async ({ services, store }) => {
        const syncStore = createDirectorySyncStore({
            cloudDirectory,
            fileStore: services.fileStore,
        });
        const networkMonitor = createFakeNetworkMonitor();
        const session = { services: { ...services, networkMonitor, syncStore }, store };
        const result = await syncLibrary(session).catch(async (error) => {
            if (!(error instanceof OtherAccountError)) throw error;
            if (!args.includes(SWITCH_ACCOUNT_FLAG)) {
                throw new Error(
                    `The library syncs with another directory; ${SWITCH_ACCOUNT_FLAG} merges it into ${cloudDirectory}`
                );
            }
            await store.write((transaction) => switchAccount(transaction, error.accountId));
            return syncLibrary(session);
        });
        await writeOutput(`${JSON.stringify(result)}\n`);
    });
};
