import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { moveItemsToTrash } from '@/stores/db/item-edits';
import { deleteItemRows } from '@/stores/db/purge';
import { expectStoredItem } from '@/test/item-detail-screen';
import { findCard, queryCard } from '@/test/library-screen';
import { pressButton } from '@/test/render-app';
import { openFirstItem, swipeToItem } from './item-detail-fixtures';

const HIDDEN = { includeHiddenElements: true };

async function runNextItemAction() {
    const nativeEvent = { actionName: 'Next Item' };
    const button = await screen.findByRole('button', { name: 'More actions' });
    await fireEvent(button, 'accessibilityAction', { nativeEvent });
}

function getMountedTitles() {
    return screen.getAllByLabelText('Title', HIDDEN).map((input) => input.props.value);
}

describe('the pager', () => {
    const createItems = (count: number) =>
        range(count).map((index) => ({ title: `Item ${index}` }));

    test('mounts only the current item and its neighbors', async () => {
        await openFirstItem(...createItems(6));

        await swipeToItem(3);

        await waitFor(() => expect(getMountedTitles()).toEqual(['Item 2', 'Item 3', 'Item 4']));
    });

    test('continues past the ids that it read first', async () => {
        await openFirstItem(...createItems(30));
        await swipeToItem(20);

        await waitFor(() => expect(getMountedTitles()).toContain('Item 21'));
        await runNextItemAction();

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Item 21');
    });

    test('keeps an item in position after it is archived', async () => {
        await openFirstItem(...createItems(2));

        await pressButton('Archive');

        await screen.findByRole('button', { name: 'Unarchive' });
        expect(getMountedTitles()).toEqual(['Item 0', 'Item 1']);
    });

    test('skips a neighbor that is deleted elsewhere', async () => {
        const { store, itemIds } = await openFirstItem(...createItems(3));

        await store.write((transaction) => moveItemsToTrash(transaction, itemIds.slice(1, 2)));

        await waitFor(() => expect(getMountedTitles()).toEqual(['Item 0', 'Item 2']));
    });
});

describe('deletion', () => {
    test('closes the screen, and after Undo the item opens again', async () => {
        await openFirstItem({});
        await pressButton('Delete');
        await screen.findByRole('heading', { name: 'Library' });

        await pressButton('Undo');
        await pressButton(/^Ridge walks,/);

        expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ridge walks');
    });

    test.each([
        ['trashed', moveItemsToTrash],
        ['purged', deleteItemRows],
    ])('closes the screen with a message when the item is %s elsewhere', async (_, deleteItems) => {
        const { store, itemId } = await openFirstItem({});

        await store.write((transaction) => deleteItems(transaction, [itemId]));

        await screen.findByText('This item was deleted.');
        expect(screen.getByRole('heading', { name: 'Library' })).toBeVisible();
    });
});

describe('tags', () => {
    const tags = [{ label: 'New York', source: 'auto' as const }];

    test('a typed tag takes the spelling that the library has', async () => {
        const { store, itemId } = await openFirstItem({}, { title: 'Second', tags });
        await pressButton('Add Tags');

        await fireEvent.changeText(
            await screen.findByLabelText('Find or add a tag'),
            '#new-york, food'
        );
        await fireEvent(screen.getByLabelText('Find or add a tag'), 'submitEditing');

        await expectStoredItem(store, itemId, { tags: ['New York', 'food'] });
    });

    test('Undo restores a removed tag', async () => {
        const { store, itemId } = await openFirstItem({ tags });
        await pressButton('Remove tag New York');
        await expectStoredItem(store, itemId, { tags: [] });

        await pressButton('Undo');

        await expectStoredItem(store, itemId, { tags: ['New York'] });
    });

    test('pressing a tag lists the items that have it', async () => {
        await openFirstItem({ tags }, { title: 'Second' });

        await pressButton('Show items tagged New York');

        await findCard('Ridge walks');
        await waitFor(() => expect(queryCard('Second')).toBeNull());
    });

    test('pressing a tag of an archived item lists the archived items that have it', async () => {
        await openFirstItem({ tags });
        await pressButton('Archive');
        await screen.findByRole('button', { name: 'Unarchive' });

        await pressButton('Show items tagged New York');

        expect(await screen.findByRole('heading', { name: 'Archive' })).toBeOnTheScreen();
        expect(await findCard('Ridge walks')).toBeOnTheScreen();
    });
});

describe('a link', () => {
    const url = 'https://site.example/ridge?utm_source=feed';

    test('opens at the URL that was shared', async () => {
        const { services } = await openFirstItem({ url });

        await pressButton('Open Original');

        await waitFor(() => expect(services.externalApps.openedUrls).toEqual([url]));
    });

    test('is copied from the menu', async () => {
        const { services } = await openFirstItem({ url });

        await pressButton('More actions');
        await pressButton('Copy Link');

        await screen.findByText('Link copied');
        expect(await services.externalApps.getClipboardText()).toBe(url);
    });
});

test('sharing a quotation shares its text and not its source', async () => {
    const quotation = { bodyText: 'Simplify, simplify.', url: 'https://site.example/walden' };
    const { services } = await openFirstItem({ kind: 'text', ...quotation });

    await pressButton('Share');

    await waitFor(() => expect(services.externalApps.sharedTexts).toEqual([quotation.bodyText]));
});
