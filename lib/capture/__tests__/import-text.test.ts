import { getEntryFilePath } from '@/lib/capture/inbox-paths';
import { moveItemsToTrash, setItemNote, setItemsArchived } from '@/stores/db/item-edits';
import { getItem, getItemText } from '@/stores/db/item-queries';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { getSharedPageHtmlPath } from '@/utils/media-paths';
import { deliverShare, importShares, launchImporter, listItems } from './capture-fixtures';

const URL = 'https://example.com/a';

describe('a new link', () => {
    test.each([
        ['web', URL],
        ['video', 'https://youtu.be/dQw4w9WgXcQ'],
        ['app', 'https://apps.apple.com/us/app/some-app/id123'],
        ['post', 'https://www.reddit.com/r/birds/comments/abc/title/'],
    ])('is a %s item that waits for its page', async (kind, url) => {
        const { items } = await importShares({ url });

        expect(items).toMatchObject([{ kind, url, title: url, pageStatus: 'pending' }]);
    });

    test('has the text that came with it as its title', async () => {
        const { items } = await importShares({ text: `Ridge walks ${URL}` });

        expect(items).toMatchObject([{ title: 'Ridge walks', titleSource: 'sharedText' }]);
    });

    test('has the subject as its title and other text as its note', async () => {
        const { items } = await importShares({ subject: 'Ridge walks', text: `For May ${URL}` });

        expect(items).toMatchObject([{ title: 'Ridge walks', note: 'For May' }]);
    });

    test('has no note when the text repeats the subject', async () => {
        const { items } = await importShares({ subject: 'Walks', text: `Walks ${URL}` });

        expect(items).toMatchObject([{ title: 'Walks', note: null }]);
    });

    test('keeps the page from Safari for the page job', async () => {
        const services = createTestServices();
        const html = new TextEncoder().encode('<title>Members only</title>');
        const entryId = await deliverShare(services, { url: URL, pageHtmlFileName: 'page.html' });
        await services.shareInbox.files.writeBytes(getEntryFilePath(entryId, 'page.html'), html);

        const [item] = await listItems((await launchImporter(services)).store);

        expect(await services.fileStore.readBytes(getSharedPageHtmlPath(item.id))).toEqual(html);
    });
});

describe('a link that is already saved', () => {
    test('stays one item with the URL of its first share', async () => {
        const firstUrl = 'http://www.example.com/a/?utm_source=mail';

        const { items } = await importShares({ url: firstUrl }, { url: URL });

        expect(items).toMatchObject([{ url: firstUrl }]);
    });

    test('returns to the top and keeps its creation time', async () => {
        const { items } = await importShares({ url: URL }, { text: 'Later' }, { url: URL });

        expect(items.map((item) => item.kind)).toEqual(['web', 'text']);
        expect(items[0].createdAt).toBeLessThan(items[1].createdAt);
    });

    test('leaves the archive and the trash', async () => {
        const { store, importer } = await launchImporter();
        const itemId = await insertTestItem(store, { url: URL });
        await store.write((transaction) => setItemsArchived(transaction, [itemId], true));
        await store.write((transaction) => moveItemsToTrash(transaction, [itemId]));

        const result = await importer.saveShare({ text: URL });

        expect(result).toMatchObject({ status: 'alreadySaved', itemId });
        expect(await getItem(store, itemId)).toMatchObject({ isArchived: false, deletedAt: null });
    });

    test('gets new text added to its note', async () => {
        const { store, importer } = await launchImporter();
        const itemId = await insertTestItem(store, { url: URL, title: 'Ridge walks' });
        await store.write((transaction) => setItemNote(transaction, itemId, 'For May'));

        await importer.saveShare({ text: `Ask Sam ${URL}` });

        expect(await getItem(store, itemId)).toMatchObject({ note: 'For May\n\nAsk Sam' });
    });

    test('gets no note from text that repeats its title', async () => {
        const share = { text: `Ridge walks ${URL}` };

        const { items } = await importShares(share, share);

        expect(items).toMatchObject([{ title: 'Ridge walks', note: null }]);
    });
});

describe('text', () => {
    test('is saved whole, with its first line as the title', async () => {
        const text = 'TODO: buy milk\n"and" <eggs> \u0001 \\';

        const { store, items } = await importShares({ text });

        expect(items).toMatchObject([{ kind: 'text', title: 'TODO: buy milk' }]);
        expect(await getItemText(store, items[0].id)).toBe(text);
    });

    test('gets a title that is cut between characters', async () => {
        const { items } = await importShares({ text: `a${'🐦'.repeat(200)}` });

        expect(items[0].title).toBe(`a${'🐦'.repeat(79)}…`);
    });

    test('may arrive as a subject alone', async () => {
        const { items } = await importShares({ subject: 'Buy milk' });

        expect(items).toMatchObject([{ kind: 'text', excerpt: 'Buy milk' }]);
    });

    test('quoted twice from one page makes two items beside the link', async () => {
        const { items } = await importShares(
            { url: URL },
            { text: `"One" ${URL}#:~:text=One` },
            { text: `"Two" ${URL}#:~:text=Two` }
        );

        expect(items.map((item) => item.excerpt)).toEqual(['Two', 'One', null]);
    });

    test('is not dated in the future by a wrong clock', async () => {
        const { services, items } = await importShares({ text: 'Hello', sharedAt: 9e12 });

        expect(items[0].createdAt).toBe(services.clock.getTime());
    });
});
