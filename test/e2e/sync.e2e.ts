import { getCard } from './harness/library-page';
import { waitForPreview } from './harness/preview-page';
import { testPreview } from './harness/preview-test';

testPreview('a save in one tab shows in a second tab', { library: 'empty' }, async (page) => {
    const secondPage = await page.context().newPage();
    await secondPage.goto(page.url());
    await waitForPreview(secondPage);

    await page.evaluate(async () => {
        const { inboxImporter } = await window.preview.getRuntime();
        await inboxImporter.saveShare({ text: 'Walden in winter', files: [] });
    });
    for (const tab of [page, secondPage]) {
        await tab.evaluate(async () =>
            (await window.preview.getRuntime()).syncController.syncNow()
        );
    }

    await getCard(secondPage, 'Walden in winter').waitFor();
});
