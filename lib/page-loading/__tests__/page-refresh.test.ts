import { createHtml, createParagraphs, loadLink, PAGE_URL } from './page-fixtures';

const STUB_PAGE = { body: createHtml({ title: 'Members only', body: '<p>Subscribe now.</p>' }) };
const PARKED_PAGE = { body: createHtml({ title: 'For sale', body: '<p>Buy this domain.</p>' }) };

describe('a refresh', () => {
    test('takes the new title and text of an updated page', async () => {
        const link = await loadLink({ body: createHtml() });
        const body = createHtml({ title: 'Coast walks', body: createParagraphs(13, 'coast') });
        link.pageFetcher.setResponse(PAGE_URL, { body });

        await link.refreshPage();

        expect(await link.readItem()).toMatchObject({ title: 'Coast walks' });
        expect(await link.readText()).toContain('coast');
    });

    test.each([
        ['a server error', { status: 500, body: createHtml({ title: 'Error' }) }],
        ['status 404', { status: 404, body: '' }],
        ['a stub', STUB_PAGE],
        ['a parked domain', PARKED_PAGE],
        [
            "a redirect to a domain seller's longer page",
            {
                finalUrl: 'https://seller.example/profile?d=ridges.example',
                body: createHtml({
                    title: 'Ridges.example is for sale | Seller',
                    body: createParagraphs(30, 'domain'),
                }),
            },
        ],
        [
            'a redirect to the home page',
            {
                finalUrl: 'https://ridges.example/',
                body: createHtml({ title: 'Welcome', body: createParagraphs(30, 'news') }),
            },
        ],
    ])('keeps title and text after %s', async (_, response) => {
        const link = await loadLink({ body: createHtml() });
        const storedText = await link.readText();
        link.pageFetcher.setResponse(PAGE_URL, response);

        await link.refreshPage();

        expect(await link.readItem()).toMatchObject({ title: 'Ridge walks' });
        expect(await link.readText()).toBe(storedText);
    });
});

test('a parked domain does not rename a link that has no text', async () => {
    const link = await loadLink({ body: createHtml({ body: '<img src="ridge.jpg">' }) });
    link.pageFetcher.setResponse(PAGE_URL, PARKED_PAGE);

    await link.refreshPage();

    expect(await link.readItem()).toMatchObject({ title: 'Ridge walks' });
});

describe('imported article text', () => {
    const bodyText = 'An imported sentence of six words. '.repeat(10);
    const importedLink = { bodyText, title: 'Imported', titleSource: 'user' } as const;

    test('stays when the page has less', async () => {
        const link = await loadLink(STUB_PAGE, importedLink);

        expect(await link.readText()).toBe(bodyText);
    });

    test('is replaced when the page has more', async () => {
        const link = await loadLink({ body: createHtml() }, importedLink);

        expect(await link.readText()).toContain('Stage 11');
    });
});
