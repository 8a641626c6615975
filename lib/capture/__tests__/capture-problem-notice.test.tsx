import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices } from '@/test/create-test-services';
import { pressButton, renderApp } from '@/test/render-app';
import { createPhoto, DAMAGED_PHOTO, deliverShare, listItems } from './capture-fixtures';

test('the library reports a file that could not be saved until it is dismissed', async () => {
    const services = createTestServices();
    await deliverShare(services, { text: 'At the lake', files: [DAMAGED_PHOTO] });
    await renderApp({ services });
    await screen.findByText('1 file couldn’t be saved');

    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText('1 file couldn’t be saved')).toBeNull());
});

test('Try Again adds a share that was waiting for storage', async () => {
    const services = createTestServices();
    const copyFromUri = jest.spyOn(services.fileStore, 'copyFromUri');
    copyFromUri.mockRejectedValue(new Error('ENOSPC'));
    await deliverShare(services, { files: [await createPhoto()] });
    const { store } = await renderApp({ services });
    await screen.findByText(/waiting for storage/);
    copyFromUri.mockRestore();

    await pressButton('Try Again');

    await waitFor(() => expect(screen.queryByText(/waiting for storage/)).toBeNull());
    expect(await listItems(store)).toHaveLength(1);
});
