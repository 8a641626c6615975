import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings } from '@/stores/db/settings';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

test.each([
    ['Auto-organize', { autoOrganize: false, readScreenshots: true }],
    ['Read screenshots', { autoOrganize: true, readScreenshots: false }],
])('turning off "%s" stores that setting only', async (name, expectedSettings) => {
    const { store } = await renderApp();
    await pressDrawerRow('Settings');

    await fireEvent.press(await screen.findByRole('switch', { name, checked: true }));

    await screen.findByRole('switch', { name, checked: false });
    expect(await getSettings(store)).toEqual(expectedSettings);
});

test('shows the version of the app', async () => {
    const { services } = await renderApp();

    await pressDrawerRow('Settings');

    expect(screen.getByText(`Bowerbird ${services.device.appVersion}`)).toBeOnTheScreen();
});

test('discloses the private web view on the Privacy page', async () => {
    await renderApp();
    await pressDrawerRow('Settings');

    await pressButton('Privacy');

    expect(screen.getByText(/private web view/)).toBeOnTheScreen();
});

test('returns to Settings when the Privacy page is swiped away', async () => {
    await renderApp();
    await pressDrawerRow('Settings');
    await pressButton('Privacy');

    await fireEvent(screen.getByRole('heading', { name: 'Privacy' }), 'dismissed', {
        nativeEvent: { dismissCount: 1 },
    });

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
