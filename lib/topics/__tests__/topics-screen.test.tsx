import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { NewItem } from '@/stores/db/insert-items';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, queryCard } from '@/test/library-screen';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

const ITEMS: Partial<NewItem>[] = [
    { title: 'Figs', topic: { name: 'Food', source: 'auto' } },
    { title: 'Huts', topic: { name: 'Travel', source: 'auto' } },
    { title: 'Lamps', tags: [{ label: 'lighting', source: 'auto' }], isArchived: true },
];

async function renderTopics() {
    await renderApp({
        async seedStore(store) {
            for (const item of ITEMS) await insertTestItem(store, item);
        },
    });
    await pressDrawerRow('Topics');
}

async function openRenameSheet(name: string) {
    await pressButton(`Options for ${name}`);
    await pressButton('Rename');
}

function dismissSheet() {
    return fireEvent(screen.getByTestId('overlay'), 'accessibilityEscape');
}

async function submitName(name: string) {
    const field = await screen.findByLabelText('Name');
    await fireEvent.changeText(field, name);
    await fireEvent(field, 'submitEditing');
}

test('opens the items of a topic', async () => {
    await renderTopics();

    await pressButton('Food, 1 item');

    await findCard('Figs');
    await waitFor(() => expect(queryCard('Huts')).toBeNull());
});

test('opens the archive for a tag that only archived items have', async () => {
    await renderTopics();
    await fireEvent.press(await screen.findByRole('tab', { name: 'Tags' }));

    await pressButton('lighting, 1 archived item');

    expect(await findCard('Lamps')).toBeOnTheScreen();
});

test('creates a topic', async () => {
    await renderTopics();

    await pressButton('New Topic');
    await submitName(' Gift  Ideas ');

    expect(await screen.findByLabelText('Gift Ideas, No items')).toBeOnTheScreen();
});

test.each([
    { name: ' # ', expectedMessage: 'Type a name.' },
    { name: 'FOOD', expectedMessage: 'You already have a topic called “Food”.' },
])('refuses to create the topic “$name”', async ({ name, expectedMessage }) => {
    await renderTopics();

    await pressButton('New Topic');
    await submitName(name);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('keeps a typed name when its sheet is dismissed', async () => {
    await renderTopics();
    await pressButton('New Topic');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Gift Ideas');

    await dismissSheet();
    await pressButton('New Topic');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Gift Ideas');
});

test('does not offer the typed name of one topic for another', async () => {
    await renderTopics();
    await openRenameSheet('Food');
    await fireEvent.changeText(await screen.findByLabelText('Name'), 'Recipes');

    await dismissSheet();
    await openRenameSheet('Travel');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Travel');
});

test('starts with an empty name after a topic was created', async () => {
    await renderTopics();
    await pressButton('New Topic');
    await submitName('Gift Ideas');

    await screen.findByLabelText('Gift Ideas, No items');
    await pressButton('New Topic');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('offers to merge when a topic is renamed to the name of another', async () => {
    await renderTopics();
    await openRenameSheet('Food');

    await submitName('travel');
    await pressButton('Merge');

    expect(await screen.findByLabelText('Travel, 2 items')).toBeOnTheScreen();
});

test('deletes a topic after a confirmation', async () => {
    await renderTopics();
    await pressButton('Options for Food');

    await pressButton('Delete Topic');
    await screen.findByText('Delete “Food”?');
    await pressButton('Delete Topic');

    await screen.findByText('Topic deleted');
    await waitFor(() => expect(screen.queryByText('Food')).toBeNull());
});
