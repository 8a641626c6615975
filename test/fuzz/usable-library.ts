import { format } from 'date-fns/format';
import { readAllItems } from '@/lib/import-export/__tests__/test-library';
import { exportLibrary } from '@/lib/import-export/export/export-library';
import { decodeChangeFile } from '@/lib/sync/change-file';
import { pushChanges } from '@/lib/sync/push-changes';
import { resetCloudState } from '@/lib/sync/sync-session';
import { getItem, getItemBlocks } from '@/stores/db/item-queries';
import type { Library } from '@/test/faults/with-library';
import { contentBlockSchema } from '@/utils/content-blocks';
import { parseWebUrl } from '@/utils/web-url';

/** Asserts that whatever a parser let in can be shown, exported, and read by another device. */
export async function expectLibraryUsable(library: Library): Promise<void> {
    const { services, store } = library;
    for (const { id, url, createdAt, lastSavedAt } of await readAllItems(library)) {
        expect(await getItem(store, id)).not.toBeNull();
        if (url !== null) expect(parseWebUrl(url)).not.toBeNull();
        for (const time of [createdAt, lastSavedAt]) format(time, 'yyyy');
        for (const block of await getItemBlocks(store, id)) contentBlockSchema.parse(block);
    }
    await exportLibrary(library, 'csv', 'export');

    const { changeFiles } = services.syncStore.getCloud();
    changeFiles.clear();
    await store.write(resetCloudState);
    await pushChanges(library);
    for (const bytes of changeFiles.values()) {
        expect(await decodeChangeFile(bytes)).toMatchObject({ isComplete: true });
    }
}
