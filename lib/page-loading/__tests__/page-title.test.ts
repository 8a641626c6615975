import { moveItemsToTrash, setItemTitle } from '@/stores/db/item-edits';
import { purgeItems } from '@/stores/db/purge';
import type { Transaction } from '@/stores/db/transaction';
import { createHtml, loadLink, PAGE_URL, saveLink } from './page-fixtures';

const SITE_TAG = '<meta property="og:site_name" content="Field Notes">';

describe('the title of a page', () => {
    test.each([
        ['Walker&#039;s guide &amp; map', "Walker's guide & map"],
        ['Write &amp;amp; in HTML', 'Write &amp; in HTML'],
        ['Ridge walks | Field Notes', 'Ridge walks'],
    ])('%s becomes %s', async (title, expectedTitle) => {
        const link = await loadLink({ body: createHtml({ title, head: SITE_TAG }) });

        expect(await link.readItem()).toMatchObject({ title: expectedTitle });
    });

    test('does not replace the title that the user gave', async () => {
        const userTitle = { title: 'Summer plan', titleSource: 'user' } as const;
        const link = await loadLink({ body: createHtml() }, userTitle);

        expect(await link.readItem()).toMatchObject({ ...userTitle, note: null });
    });
});

describe('text that was shared with the link', () => {
    const loadSharedLink = (title: string, note?: string) =>
        loadLink(
            { body: createHtml({ head: SITE_TAG }) },
            { title, note, titleSource: 'sharedText' }
        );

    test('becomes the note when it is not the page title', async () => {
        const link = await loadSharedLink('Ridge walks for Maren');

        expect(await link.readItem()).toMatchObject({
            title: 'Ridge walks',
            note: 'Ridge walks for Maren',
        });
    });

    test('is added to an existing note', async () => {
        const link = await loadSharedLink('For the weekend', 'Ask Maren');

        expect(await link.readItem()).toMatchObject({ note: 'Ask Maren\n\nFor the weekend' });
    });

    test.each(['Ridge walks', 'RIDGE WALKS – Field Notes', 'Field Notes | Ridge walks', 'Ridge…'])(
        'makes no note when it is the page title, as in %s',
        async (sharedText) => {
            const link = await loadSharedLink(sharedText);

            expect(await link.readItem()).toMatchObject({ title: 'Ridge walks', note: null });
        }
    );
});

describe('an edit during the request', () => {
    async function editDuringRequest(
        edit: (transaction: Transaction, id: string) => Promise<unknown>
    ) {
        const link = await saveLink();
        const { fetchResource } = link.pageFetcher;
        link.pageFetcher.setResponse(PAGE_URL, { body: createHtml() });
        link.pageFetcher.fetchResource = async (request) => {
            await link.store.write((transaction) => edit(transaction, link.itemId));
            return fetchResource(request);
        };
        await link.runJobs();
        return link.readItem();
    }

    test('keeps a renamed item renamed', async () => {
        const item = await editDuringRequest((transaction, itemId) =>
            setItemTitle(transaction, itemId, 'Summer plan', 'user')
        );

        expect(item).toMatchObject({ title: 'Summer plan', pageStatus: 'done' });
    });

    test('keeps a deleted item in the trash', async () => {
        const item = await editDuringRequest((transaction, itemId) =>
            moveItemsToTrash(transaction, [itemId])
        );

        expect(item).toMatchObject({ deletedAt: expect.any(Number) });
    });

    test('does not bring back a purged item', async () => {
        const item = await editDuringRequest(async (transaction, itemId) => {
            await moveItemsToTrash(transaction, [itemId]);
            await purgeItems(transaction, [itemId]);
        });

        expect(item).toBeNull();
    });
});
