import { MAX_BATCH_ITEM_COUNT } from '@/lib/import-export/import/import-plan';
import { createTransfers } from '@/lib/import-export/transfers';
import { insertTestItem } from '@/test/insert-test-item';
import { LIMITS } from '@/utils/limits';
import { createPickedFile, createUrlList, openTestLibrary, readAllItems } from './test-library';

async function openTransfers() {
    const library = await openTestLibrary();
    return { ...library, ...createTransfers(library) };
}

test('cancelling keeps the committed batches and reports them', async () => {
    const { importController, services, store } = await openTransfers();
    const urlList = createUrlList(2 * MAX_BATCH_ITEM_COUNT);
    await importController.openFile(await createPickedFile(services, urlList));
    store.subscribe(({ scopes }) => scopes.has('membership') && importController.cancelImport());

    await importController.startImport();

    expect(importController.getState()).toMatchObject({
        isCancelled: true,
        report: { addedCount: MAX_BATCH_ITEM_COUNT },
    });
    expect(await readAllItems({ store })).toHaveLength(MAX_BATCH_ITEM_COUNT);
});

test('a save goes through while an import is running', async () => {
    const { importController, services, store } = await openTransfers();
    await importController.openFile(await createPickedFile(services, createUrlList(1000)));
    const importing = importController.startImport();
    await new Promise((resolve) => store.subscribe(resolve));

    await insertTestItem(store);

    expect(importController.getState().step).toBe('importing');
    await importing;
});

test('cancelling while the file is read shows no preview', async () => {
    const { importController, services } = await openTransfers();
    const opening = importController.openFile(await createPickedFile(services, createUrlList(1)));

    await Promise.all([opening, importController.cancelImport()]);

    expect(importController.getState()).toEqual({ step: 'idle' });
});

test('deletes its copy of the file after the import', async () => {
    const { importController, services } = await openTransfers();
    await importController.openFile(await createPickedFile(services, createUrlList(1)));

    await importController.startImport();

    expect(await services.fileStore.listDirectory('transfers')).toEqual([]);
});

test('refuses an oversized file before copying it', async () => {
    const { importController, services } = await openTransfers();
    const file = await createPickedFile(services, createUrlList(1));

    await importController.openFile({ ...file, byteCount: LIMITS.importByteCount + 1 });

    expect(importController.getState()).toMatchObject({ failure: 'fileTooLarge' });
});

test('an export on a full disk fails with that reason', async () => {
    const { exportController, services } = await openTransfers();
    jest.spyOn(services.fileStore, 'openWriter').mockRejectedValue(new Error('ENOSPC'));

    await exportController.startExport('zip');

    expect(exportController.getState()).toMatchObject({ failure: 'storageFull' });
});

test('a cancelled export leaves no file', async () => {
    const { exportController, services, store } = await openTransfers();
    await insertTestItem(store);

    await Promise.all([exportController.startExport('zip'), exportController.cancelExport()]);

    expect(exportController.getState()).toEqual({ step: 'idle' });
    expect(await services.fileStore.listDirectory('transfers')).toEqual([]);
});
