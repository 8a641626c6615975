import { type CommandInput, UsageError } from '@/dev/cli/command';
import { printItems } from '@/dev/cli/print-items';
import { withLibrary } from '@/dev/cli/with-library';
import { parseSearchQuery } from '@/lib/search/search-query';
import { getItemIds } from '@/stores/db/item-lists';
import { getPreferredLanguageTag } from '@/utils/preferred-language';

/** Every argument is query text, also one that starts with a dash. */
export async function runCommand({ args, dataDirectory }: CommandInput): Promise<void> {
    if (args.length === 0) throw new UsageError('search needs a QUERY');
    await withLibrary(dataDirectory, async ({ services, store }) => {
        const languageTag = getPreferredLanguageTag(services.device);
        const query = parseSearchQuery(args.join(' '), languageTag);
        await printItems(store, await getItemIds(store, query?.filter ?? {}));
    });
}
