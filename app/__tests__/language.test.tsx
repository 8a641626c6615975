import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/create-test-services';
import { createFakeDevice } from '@/test/fakes/device';
import { renderApp } from '@/test/render-app';
import { createEmitter } from '@/utils/emitter';

test('follows a change of the device language while it runs', async () => {
    const languageChanges = createEmitter();
    const device = createFakeDevice({ subscribeToLanguages: languageChanges.subscribe });
    await renderApp({ services: { ...createTestServices(), device } });

    device.getLanguageTags = () => ['de-DE'];
    await act(() => languageChanges.emit());

    expect(await screen.findByRole('button', { name: 'Menü öffnen' })).toBeOnTheScreen();
});
