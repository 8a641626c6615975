import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { AUTOSAVE_DELAY_MS } from '@/lib/item-detail/hooks/use-text-draft';
import { MAX_PART_LENGTH } from '@/lib/item-detail/text-parts';
import { setItemNote, setItemTitle } from '@/stores/db/item-edits';
import { getItemText } from '@/stores/db/item-queries';
import type { Store } from '@/stores/db/store';
import { expectStoredItem, typeText } from '@/test/item-detail-screen';
import { pressButton } from '@/test/render-app';
import { LIMITS } from '@/utils/limits';
import { openFirstItem, swipeToItem } from './item-detail-fixtures';

function failWrites(store: Store) {
    jest.spyOn(console, 'error').mockImplementation(noop);
    return jest.spyOn(store, 'write').mockRejectedValue(new Error('disk I/O error'));
}

afterEach(() => jest.restoreAllMocks());

test('saves a title as the user’s after a pause in typing', async () => {
    const { services, store, itemId } = await openFirstItem({});
    await typeText('Title', 'Summer route');

    services.clock.advanceTime(AUTOSAVE_DELAY_MS);

    await expectStoredItem(store, itemId, { title: 'Summer route', titleSource: 'user' });
});

test('saves a note when a swipe unmounts its item', async () => {
    const { store, itemId } = await openFirstItem({}, { title: 'Second' }, { title: 'Third' });
    await typeText('Note', 'Bring cash');

    await swipeToItem(2);

    await expectStoredItem(store, itemId, { note: 'Bring cash' });
});

test('saves a note when the user goes back', async () => {
    const { store, itemId } = await openFirstItem({});
    await typeText('Note', 'Bring cash');

    await pressButton('Back');

    await expectStoredItem(store, itemId, { note: 'Bring cash' });
});

test('saves a note when the app leaves the foreground', async () => {
    const { services, store, itemId } = await openFirstItem({});
    await typeText('Note', 'Bring cash');

    services.appLifecycle.setForeground(false);

    await expectStoredItem(store, itemId, { note: 'Bring cash' });
});

test('keeps typed text when the stored note changes meanwhile', async () => {
    const { store, itemId } = await openFirstItem({});
    await typeText('Note', 'Bring cash');

    await store.write(async (transaction) => {
        await setItemNote(transaction, itemId, 'From another window');
        await setItemTitle(transaction, itemId, 'Refetched', 'user');
    });

    await screen.findByDisplayValue('Refetched');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring cash');
});

test('follows the stored note again after the editing has ended', async () => {
    const { store, itemId } = await openFirstItem({});
    await typeText('Note', 'Bring cash');
    await fireEvent(screen.getByLabelText('Note'), 'blur');
    await expectStoredItem(store, itemId, { note: 'Bring cash' });

    await store.write((transaction) => setItemNote(transaction, itemId, 'From another window'));

    expect(await screen.findByDisplayValue('From another window')).toBeVisible();
});

test('a failed write tells the user, and Try Again saves the text that was kept', async () => {
    const { services, store, itemId } = await openFirstItem({});
    const write = failWrites(store);
    await typeText('Note', 'Bring cash');
    services.clock.advanceTime(AUTOSAVE_DELAY_MS);
    await screen.findByText('Your changes aren’t saved yet.');
    write.mockRestore();

    await pressButton('Try Again');

    await expectStoredItem(store, itemId, { note: 'Bring cash' });
    await waitFor(() => expect(screen.queryByText('Your changes aren’t saved yet.')).toBeNull());
});

test('text whose write failed on leaving is shown when the item is opened again', async () => {
    const { store } = await openFirstItem({});
    failWrites(store);
    await typeText('Note', 'Bring cash');
    await pressButton('Back');
    await screen.findByText(/That didn’t work/);

    await pressButton(/^Ridge walks,/);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Bring cash');
});

test('editing the first part of a long text keeps the rest', async () => {
    const firstPart = 'a'.repeat(MAX_PART_LENGTH - 1);
    const rest = 'The rest of the text.\n'.repeat(1000);
    const bodyText = `${firstPart}\n${rest}`;
    const { services, store, itemId } = await openFirstItem({ kind: 'text', bodyText });
    await typeText('Saved text', 'A new start');

    services.clock.advanceTime(AUTOSAVE_DELAY_MS);

    await expectStoredItem(store, itemId, { title: 'A new start' });
    expect(await getItemText(store, itemId)).toBe(`A new start\n${rest}`);
});

test('refuses text past the limit and keeps the previous text', async () => {
    await openFirstItem({ note: 'Bring cash' });

    await typeText('Note', 'a'.repeat(LIMITS.textByteCount + 1));

    await screen.findByText('That’s more text than one item can hold.');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Bring cash');
});
