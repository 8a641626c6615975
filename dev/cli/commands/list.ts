import { type CommandInput, UsageError } from '@/dev/cli/command';
import { printItems } from '@/dev/cli/print-items';
import { withLibrary } from '@/dev/cli/with-library';
import { getItemIds } from '@/stores/db/item-lists';

export async function runCommand({ args, dataDirectory }: CommandInput): Promise<void> {
    if (args.length > 0) throw new UsageError(`list takes no arguments, got ${args.join(' ')}`);
    await withLibrary(dataDirectory, async ({ store }) => {
        await printItems(store, await getItemIds(store, {}));
    });
}
