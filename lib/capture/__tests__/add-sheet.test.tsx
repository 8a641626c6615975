import { fireEvent, screen } from '@testing-library/react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, typeSearchText } from '@/test/library-screen';
import { pressButton, renderApp } from '@/test/render-app';

async function typeDraft(text: string) {
    await pressButton('Add');
    await fireEvent.changeText(await screen.findByLabelText('Link or text'), text);
}

test('a saved text shows although a search was active', async () => {
    await renderApp({ seedStore: (store) => insertTestItem(store) });
    await typeSearchText('zeppelin');
    await screen.findByText('No results for “zeppelin”');

    await typeDraft('Buy figs');
    await pressButton('Save');

    expect(await findCard('Buy figs')).toBeOnTheScreen();
});

test('saving an empty field says what to enter', async () => {
    await renderApp();

    await typeDraft('  ');
    await pressButton('Save');

    expect(await screen.findByText('Enter a link or some text.')).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
    const { services } = await renderApp();
    jest.spyOn(services.shareInbox.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

    await typeDraft('Buy figs');
    await pressButton('Save');

    await screen.findByText(/storage is full/);
    expect(screen.getByLabelText('Link or text')).toHaveDisplayValue('Buy figs');
});

test('Paste a Link opens the sheet with the copied link', async () => {
    const { services } = await renderApp();
    await services.externalApps.setClipboardText('https://site.example/figs');

    await pressButton('Paste a Link');

    expect(await screen.findByDisplayValue('https://site.example/figs')).toBeOnTheScreen();
});
