import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { openItem } from '@/test/item-detail-screen';
import { findCard, queryCard, selectCards, typeSearchText } from '@/test/library-screen';
import { pressButton, renderApp, renderWindow } from '@/test/render-app';

const WINDOW_WIDTH = 600;

async function renderFirstWindow({ isTablet = true } = {}) {
    const services = createTestServices();
    if (isTablet) services.windowManager.enableMultipleWindows();
    const app = await renderApp({
        services,
        width: WINDOW_WIDTH,
        async seedStore(store) {
            for (const title of ['Figs', 'Lamps'])
                await insertTestItem(store, { id: title, title });
        },
    });
    await findCard('Figs');

    /** From here on, `screen` and the helpers address the second window. */
    const openSecondWindow = (itemId?: string) =>
        renderWindow(app.App, WINDOW_WIDTH, { windowId: 'second', itemId });
    return { ...app, firstWindow: app.window, openSecondWindow };
}

afterEach(() => jest.restoreAllMocks());

describe('opening a window', () => {
    test('New Window requests a window on the library', async () => {
        const { services } = await renderFirstWindow();

        await pressButton('New Window');

        expect(services.windowManager.requests).toMatchObject([{ itemId: undefined }]);
    });

    test('Open in New Window requests a window on the item', async () => {
        const { services } = await renderFirstWindow();
        await openItem('Figs');

        await pressButton('More actions');
        await pressButton('Open in New Window');

        expect(services.windowManager.requests).toMatchObject([{ itemId: 'Figs' }]);
    });

    test('is not offered on a device with one window', async () => {
        await renderFirstWindow({ isTablet: false });

        expect(screen.queryByRole('button', { name: 'New Window' })).toBeNull();
    });

    test('shows a message when the system refuses', async () => {
        jest.spyOn(console, 'error').mockImplementation(noop);
        const { services } = await renderFirstWindow();
        await pressButton('New Window');

        await act(() => services.windowManager.requests[0]?.onFailure(new Error('Refused')));

        expect(await screen.findByText(/^A new window can’t be opened/)).toBeOnTheScreen();
    });

    test('on an item leads back to the library', async () => {
        const { openSecondWindow } = await renderFirstWindow();
        await openSecondWindow('Figs');
        await screen.findByDisplayValue('Figs');

        await pressButton('Back');

        expect(await findCard('Lamps')).toBeOnTheScreen();
    });

    test('starts no second runtime', async () => {
        const { services, openSecondWindow } = await renderFirstWindow();
        const openDatabase = jest.spyOn(services.databaseFile, 'openDatabase');

        await openSecondWindow();
        await findCard('Figs');

        expect(openDatabase).not.toHaveBeenCalled();
    });
});

describe('each window has its own', () => {
    async function renderTwoWindows() {
        const { firstWindow, openSecondWindow } = await renderFirstWindow();
        await openSecondWindow();
        return firstWindow;
    }

    test('navigation', async () => {
        const firstWindow = await renderTwoWindows();

        await openItem('Figs');
        await screen.findByDisplayValue('Figs');

        expect(firstWindow.queryByDisplayValue('Figs')).toBeNull();
    });

    test('search', async () => {
        const firstWindow = await renderTwoWindows();
        await findCard('Lamps');

        await typeSearchText('figs');
        await waitFor(() => expect(queryCard('Lamps')).toBeNull());

        expect(firstWindow.getByLabelText(/^Lamps,/)).toBeTruthy();
    });

    test('selection', async () => {
        const firstWindow = await renderTwoWindows();

        await selectCards('Figs');
        await screen.findByText('1 selected');

        expect(firstWindow.queryByText('1 selected')).toBeNull();
    });

    test('sheets', async () => {
        const firstWindow = await renderTwoWindows();

        await pressButton('Add');
        await screen.findByTestId('overlay');

        expect(firstWindow.queryByTestId('overlay')).toBeNull();
    });

    test('toasts', async () => {
        const firstWindow = await renderTwoWindows();
        await selectCards('Figs');

        await pressButton('Archive');
        await screen.findByText('Archived 1 item');

        expect(firstWindow.queryByText('Archived 1 item')).toBeNull();
    });
});

describe('a change in one window', () => {
    test('shows in the other', async () => {
        const { firstWindow, openSecondWindow } = await renderFirstWindow();
        await openSecondWindow('Figs');
        const titleField = await screen.findByDisplayValue('Figs');

        await fireEvent.changeText(titleField, 'Roasted figs');
        await fireEvent(titleField, 'blur');

        expect(await firstWindow.findByLabelText(/^Roasted figs,/)).toBeTruthy();
    });

    test('that deletes an item closes it in the other, with a message', async () => {
        const { firstWindow, openSecondWindow } = await renderFirstWindow();
        await openItem('Figs');
        await screen.findByDisplayValue('Figs');
        await openSecondWindow('Figs');

        await pressButton('Delete');

        await firstWindow.findByText('This item was deleted.');
        expect(firstWindow.queryByDisplayValue('Figs')).toBeNull();
    });

    test.each(['Delete', 'Archive'])(
        'by %s removes the item from the selection of the other',
        async (buttonName) => {
            const { firstWindow, openSecondWindow } = await renderFirstWindow();
            await selectCards('Figs', 'Lamps');
            await openSecondWindow('Figs');

            await pressButton(buttonName);

            expect(await firstWindow.findByText('1 selected')).toBeTruthy();
        }
    );
});

test('a window keeps following the library after another has closed', async () => {
    const { firstWindow, openSecondWindow, store } = await renderFirstWindow();
    const secondWindow = await openSecondWindow();
    await findCard('Figs');
    await secondWindow.unmount();

    await insertTestItem(store, { title: 'Rivers' });

    expect(await firstWindow.findByLabelText(/^Rivers,/)).toBeTruthy();
});
