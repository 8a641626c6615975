import { chooseImportFile } from './harness/import-page';
import { getCard, pressButton, searchFor } from './harness/library-page';
import { testPreview } from './harness/preview-test';

testPreview('the library can be searched while a large import runs', {}, async (page) => {
    const urls = Array.from({ length: 50_000 }, (_, index) => `https://news.example/${index}`);
    await chooseImportFile(page, urls.join('\n'));
    await pressButton(page, 'Import 50,000 Items');
    await pressButton(page, 'Go to Library');

    await searchFor(page, 'creme');

    await getCard(page, 'Crème brûlée').waitFor();
    await page.getByRole('progressbar', { name: 'Importing…' }).waitFor();
});
