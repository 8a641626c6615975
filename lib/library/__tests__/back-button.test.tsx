import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { selectCards, typeSearchText } from '@/test/library-screen';
import { pressButton, renderApp } from '@/test/render-app';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const testOnAndroid = Platform.OS === 'android' ? test : test.skip;

/** Returns a function that offers a press to the listeners as Android does: the newest first. */
function captureBackButton() {
    const listeners = new Set<BackListener>();
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
    const event = {} as Parameters<BackListener>[0];
    return () => act(() => [...listeners].reverse().some((listener) => listener(event)));
}

testOnAndroid('back closes the sheet, then the selection, then the search', async () => {
    const pressBack = captureBackButton();
    await renderApp({ seedStore: (store) => insertTestItem(store, { title: 'Figs' }) });
    await typeSearchText('figs');
    await screen.findByText('1 result');
    await selectCards('Figs');
    await pressButton('Set Topic');

    await pressBack();
    expect(screen.queryByLabelText('Find or create a topic')).toBeNull();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();

    await pressBack();
    expect(screen.queryByText('1 selected')).toBeNull();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('figs');

    await pressBack();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
});
