import { screen, waitFor } from '@testing-library/react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { closePaywall, endTrial, findPaywall } from '@/test/purchase';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';
import { createPickedFile, exportContent, openTestLibrary, readAllItems } from './test-library';

const POCKET_CSV = `title,url,time_added,tags,status
Custard,https://example.com/a,1714557600,baking,unread
Old server,ftp://example.com/b,1714557600,,unread`;

async function chooseFile(content: string | Uint8Array, { isLocked = false } = {}) {
    const app = await renderApp({ seedStore: isLocked ? endTrial : undefined });
    if (isLocked) await closePaywall();
    app.services.filePicker.setPickedFiles([await createPickedFile(app.services, content)]);
    await pressDrawerRow('Settings');
    await pressButton('Import');
    await pressButton('Choose File');
    return app;
}

test('previews an export, imports it and lists the skipped row with its reason', async () => {
    await chooseFile(POCKET_CSV);
    expect(await screen.findByText('1 link from Pocket')).toBeOnTheScreen();

    await pressButton('Import 1 Item');

    expect(await screen.findByText('Row 3 · Not a web link')).toBeOnTheScreen();
});

test('asks how to read an ambiguous date', async () => {
    await chooseFile('url,date\nhttps://example.com/a,01/02/2024');

    await pressButton(/Day comes first/);

    expect(await screen.findByText('Feb 1, 2024')).toBeOnTheScreen();
});

test('names the cause when a file cannot be read', async () => {
    await chooseFile(Buffer.from('title,url\nCrème,https://example.com/a', 'latin1'));

    expect(await screen.findByText('This file isn’t UTF-8 text')).toBeOnTheScreen();
});

test("does not import another app's export after the trial", async () => {
    const app = await chooseFile(POCKET_CSV, { isLocked: true });

    await pressButton('Import 1 Item');

    await findPaywall();
    expect(await readAllItems(app)).toEqual([]);
    expect(app.runtime.transfers.importController.getState().step).toBe('preview');
});

test('restores a backup after the trial', async () => {
    const source = await openTestLibrary();
    await insertTestItem(source.store);
    await chooseFile(await exportContent(source, 'zip'), { isLocked: true });

    await pressButton('Restore 1 Item');

    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

test('shares an export after the trial', async () => {
    const { services } = await renderApp({
        seedStore: (store) => Promise.all([endTrial(store), insertTestItem(store)]),
    });
    await closePaywall();
    await pressDrawerRow('Settings');
    await pressButton('Export');

    await pressButton(/Full Backup/);
    await pressButton('Save or Share');

    await waitFor(() => expect(services.externalApps.sharedFileUris).toHaveLength(1));
});
