import { pressDrawerRow } from './harness/navigation';
import { waitForPreview } from './harness/preview-page';
import { testPreview } from './harness/preview-test';

testPreview('goes back from a pushed screen', { library: 'empty' }, async (page) => {
    await pressDrawerRow(page, 'Settings');
    await page.getByRole('button', { name: 'Privacy' }).click();

    await page.getByRole('button', { name: 'Back' }).click();

    await page.getByRole('heading', { name: 'Settings' }).waitFor();
});

testPreview('shows the sidebar when the window grows', { library: 'empty' }, async (page) => {
    const menuButton = page.getByRole('button', { name: 'Open menu' });
    await menuButton.waitFor();

    await page.setViewportSize({ width: 1194, height: 820 });

    await menuButton.waitFor({ state: 'detached' });
    await page.getByRole('button', { name: 'Settings' }).waitFor();
});

testPreview('keeps a setting after a restart', { library: 'empty' }, async (page) => {
    const switchThatIsOff = page.getByRole('switch', { name: 'Auto-organize', checked: false });
    await pressDrawerRow(page, 'Settings');
    await page.getByRole('switch', { name: 'Auto-organize' }).click();
    await switchThatIsOff.waitFor();

    await page.reload();
    await waitForPreview(page);
    await pressDrawerRow(page, 'Settings');

    await switchThatIsOff.waitFor();
});
