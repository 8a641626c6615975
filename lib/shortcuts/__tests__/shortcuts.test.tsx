import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItem } from '@/stores/db/item-queries';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { openItem } from '@/test/item-detail-screen';
import { findCard, queryCard, selectCards } from '@/test/library-screen';
import {
    pressButton,
    pressDrawerRow,
    renderApp,
    renderWindow,
    resizeWindow,
} from '@/test/render-app';

/** Lists Rivers, Lamps and Figs, in that order. */
async function renderLibrary(services = createTestServices()) {
    const app = await renderApp({
        services,
        async seedStore(store) {
            for (const title of ['Figs', 'Lamps', 'Rivers']) {
                await insertTestItem(store, { id: title, title });
            }
        },
    });
    await findCard('Figs');
    const { pressKey } = services.keyboardShortcuts;
    return {
        ...app,
        pressWithModifier: (key: string) => act(async () => pressKey('main', key, true)),
        pressEscape: () => act(async () => pressKey('main', 'Escape', false)),
    };
}

async function renderItem(title: string) {
    const app = await renderLibrary();
    await openItem(title);
    await screen.findByDisplayValue(title);
    return app;
}

describe('on an item', () => {
    test.each([
        ['ArrowLeft', 'Rivers'],
        ['ArrowRight', 'Figs'],
    ])('%s shows its neighbor', async (key, expectedTitle) => {
        const { pressWithModifier } = await renderItem('Lamps');

        await pressWithModifier(key);

        expect(await screen.findByDisplayValue(expectedTitle)).toBeOnTheScreen();
    });

    test('E archives it, and no mounted neighbor', async () => {
        const { pressWithModifier, store } = await renderItem('Lamps');

        await pressWithModifier('e');

        await screen.findByText('Archived 1 item');
        expect(await getItem(store, 'Lamps')).toMatchObject({ isArchived: true });
    });

    test('Backspace deletes it and returns to the library', async () => {
        const { pressWithModifier } = await renderItem('Lamps');

        await pressWithModifier('Backspace');

        await findCard('Figs');
        await waitFor(() => expect(queryCard('Lamps')).toBeNull());
    });

    test('a focused text input keeps the editing keys', async () => {
        const { pressWithModifier } = await renderItem('Lamps');

        await fireEvent(screen.getByDisplayValue('Lamps'), 'focus', { nativeEvent: {} });

        for (const key of ['Backspace', 'ArrowLeft', 'ArrowRight', 'e']) {
            expect(await pressWithModifier(key)).toBe(false);
        }
    });

    test('an open sheet suspends its shortcuts', async () => {
        const { pressWithModifier } = await renderItem('Lamps');

        await pressButton('More actions');

        expect(await pressWithModifier('Backspace')).toBe(false);
    });

    test('Escape closes an open sheet and not the item', async () => {
        const { pressEscape } = await renderItem('Lamps');
        await pressButton('More actions');

        await pressEscape();

        expect(await screen.findByDisplayValue('Lamps')).toBeOnTheScreen();
    });

    test('Escape returns to the library', async () => {
        const { pressEscape } = await renderItem('Lamps');

        await pressEscape();

        expect(await findCard('Figs')).toBeOnTheScreen();
    });
});

describe('in the library', () => {
    test('Backspace deletes the selection', async () => {
        const { pressWithModifier } = await renderLibrary();
        await selectCards('Figs', 'Lamps');

        await pressWithModifier('Backspace');

        expect(await screen.findByText('Moved 2 items to Trash')).toBeOnTheScreen();
    });

    test('a selection on a hidden screen takes no shortcut', async () => {
        const { pressWithModifier } = await renderLibrary();
        await resizeWindow(1194);
        await selectCards('Figs');

        await pressButton(/^Trash/);

        expect(await pressWithModifier('Backspace')).toBe(false);
    });

    test('Escape ends the selection', async () => {
        const { pressEscape } = await renderLibrary();
        await selectCards('Figs');

        await pressEscape();

        expect(screen.queryByText('1 selected')).toBeNull();
    });
});

test('D opens the add sheet from another screen', async () => {
    const { pressWithModifier } = await renderLibrary();
    await pressDrawerRow('Trash');

    await pressWithModifier('d');

    expect(await screen.findByTestId('overlay')).toBeOnTheScreen();
});

test('N requests a window on a tablet', async () => {
    const services = createTestServices();
    services.windowManager.enableMultipleWindows();
    const { pressWithModifier } = await renderLibrary(services);

    await pressWithModifier('n');

    expect(services.windowManager.requests).toHaveLength(1);
});

test('a shortcut in one window does not reach the item of another', async () => {
    const { App, pressWithModifier } = await renderLibrary();
    await renderWindow(App, 600, { windowId: 'second', itemId: 'Figs' });
    await screen.findByDisplayValue('Figs');

    expect(await pressWithModifier('Backspace')).toBe(false);
});
