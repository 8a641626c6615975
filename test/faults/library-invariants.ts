import difference from 'lodash/difference';
import { listStoredFiles } from '@/lib/capture/__tests__/capture-fixtures';
import { updateSearchIndex } from '@/stores/db/search-index';
import type { Store } from '@/stores/db/store';
import { type RowReader, selectValues } from '@/stores/db/transaction';
import type { TestServices } from '@/test/create-test-services';
import { getItemDirectory } from '@/utils/media-paths';

/** Files that an item may have without a row that names them. */
const CACHE_FILE_SUFFIX = /\/(shared-page\.html|reader-images\/\w+)$/;

function getSearchTerms(reader: RowReader): Promise<string[]> {
    return selectValues(reader, `SELECT concat_ws(' ', doc, col, term) AS value FROM search_terms`);
}

/** Rebuilds the index from the items, and returns how the stored one differed. */
function compareSearchIndex(store: Store) {
    return store.write(async (transaction) => {
        await transaction.runStatement(
            `CREATE VIRTUAL TABLE IF NOT EXISTS temp.search_terms
             USING fts5vocab(main, item_search, instance)`
        );
        const storedTerms = await getSearchTerms(transaction);
        await transaction.runStatement(
            `INSERT INTO item_search (item_search) VALUES ('delete-all')`
        );
        for (const itemId of await selectValues(transaction, 'SELECT id AS value FROM items')) {
            await updateSearchIndex(transaction, [itemId]);
        }
        const expectedTerms = await getSearchTerms(transaction);
        return {
            missingSearchTerms: difference(expectedTerms, storedTerms),
            staleSearchTerms: difference(storedTerms, expectedTerms),
        };
    });
}

async function compareFiles(services: TestServices, store: Store) {
    const referencedPaths = await selectValues(
        store,
        `SELECT value FROM (
            SELECT cover_path AS value FROM items
            UNION SELECT local_path FROM attachments
            UNION SELECT thumbnail_path FROM attachments)
         WHERE value IS NOT NULL`
    );
    const queuedPaths = await selectValues(
        store,
        `SELECT path AS value FROM media_files WHERE state = 'toDownload'`
    );
    const itemIds = await selectValues(store, 'SELECT id AS value FROM items');
    const itemDirectories = itemIds.map(getItemDirectory);
    const storedPaths = listStoredFiles(services);
    return {
        missingFiles: difference(referencedPaths, storedPaths, queuedPaths),
        orphanedFiles: difference(storedPaths, referencedPaths).filter(
            (path) => !itemDirectories.includes(path.replace(CACHE_FILE_SUFFIX, ''))
        ),
    };
}

/** Asserts what holds for every library once a launch's maintenance has finished. */
export async function expectLibraryIntact(library: { services: TestServices; store: Store }) {
    const { services, store } = library;
    expect({
        integrity: await store.getRows('PRAGMA integrity_check'),
        brokenReferences: await store.getRows('PRAGMA foreign_key_check'),
        incompleteItemIds: await selectValues(
            store,
            `SELECT id AS value FROM items
             WHERE id NOT IN (SELECT item_id FROM item_texts)
                OR NOT EXISTS (SELECT 1 FROM item_records WHERE item_id = items.id)`
        ),
        ...(await compareSearchIndex(store)),
        ...(await compareFiles(services, store)),
    }).toEqual({
        integrity: [{ integrity_check: 'ok' }],
        brokenReferences: [],
        incompleteItemIds: [],
        missingSearchTerms: [],
        staleSearchTerms: [],
        missingFiles: [],
        orphanedFiles: [],
    });
}
