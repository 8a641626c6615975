import type { Page } from 'playwright-core';
import { openItem } from '@/test/e2e/harness/item-detail-page';
import { pressDrawerRow } from '@/test/e2e/harness/navigation';
import type { Scene } from '@/test/e2e/harness/scene';

async function showSyncSection(page: Page, text: string | RegExp): Promise<void> {
    await pressDrawerRow(page, 'Settings');
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await page.getByRole('switch', { name: /mobile data/ }).scrollIntoViewIfNeeded();
}

function createSectionScene(
    name: string,
    text: string | RegExp,
    parameters: Scene['parameters'] = {}
): Scene {
    return { name, parameters, arrange: (page) => showSyncSection(page, text) };
}

async function signInToOtherAccount(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const { syncController } = await window.preview.getRuntime();
        await syncController.waitUntilIdle();
        window.preview.settings.cloudAccount.setValue('second');
        await syncController.syncNow();
    });
}

export const scenes: Scene[] = [
    createSectionScene('synced', /^Last synced/),
    createSectionScene('unavailable', /when the connection is back/, { cloud: 'unreachable' }),
    createSectionScene('signed-out', /sign in to iCloud/, { cloud: 'signedOut' }),
    createSectionScene('connect', /^Connect to keep/, { cloud: 'signedOut', os: 'android' }),
    createSectionScene('cloud-full', /^Free up space/, { cloud: 'storageFull' }),
    createSectionScene('waiting-for-wifi', /waiting for Wi-Fi/, { network: 'metered' }),
    {
        name: 'progress',
        library: 'large',
        parameters: { cloud: 'slow', itemCount: '1500' },
        async arrange(page) {
            await pressDrawerRow(page, 'Settings');
            await page.getByRole('switch', { name: 'Sync this device' }).click();
            await page.getByText(/^Uploading/).waitFor({ timeout: 60_000 });
        },
    },
    {
        name: 'off',
        async arrange(page) {
            await showSyncSection(page, /^Last synced/);
            await page.getByRole('switch', { name: 'Sync this device' }).click();
        },
    },
    { name: 'account-question', arrange: signInToOtherAccount },
    {
        name: 'paused',
        async arrange(page) {
            await signInToOtherAccount(page);
            await page.getByRole('button', { name: 'Not Now' }).click();
            await showSyncSection(page, /different account/);
        },
    },
    { name: 'drawer', arrange: (page) => page.getByRole('button', { name: 'Open menu' }).click() },
    {
        name: 'conflicting-note',
        async arrange(page) {
            await page.evaluate(async () => {
                const { store } = await window.preview.getRuntime();
                const text = 'Book the second hut by March; it sells out. Ask Inês about the map.';
                await store.write((transaction) =>
                    transaction.runStatement(
                        `UPDATE item_records
                         SET note_versions_json = json_insert(note_versions_json, '$.texts[#]', json(?))`,
                        [JSON.stringify({ replicaId: '000000000000', editNumber: 1, text })]
                    )
                );
            });
            await openItem(page, 'Four days hut to hut');
            await page.getByText('Another version of this note').first().scrollIntoViewIfNeeded();
        },
    },
];
