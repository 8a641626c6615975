import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItems } from '@/test/insert-test-item';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

test('after the model’s download, Settings offers to sort the skipped items', async () => {
    const services = createTestServices();
    services.localModel.setStatus('downloadable');
    await renderApp({ services, seedStore: (store) => insertTestItems(store, 2) });
    await pressDrawerRow('Settings');

    await pressButton('Download Model');
    await pressButton(/^Sort 2 Earlier Items/);
    await pressDrawerRow('Library');

    await waitFor(() => expect(screen.getAllByText('hiking · spain · huts')).toHaveLength(2));
});
