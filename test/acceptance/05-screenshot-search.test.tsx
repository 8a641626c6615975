import { screen, within } from '@testing-library/react-native';
import { createPhoto, deliverShare } from '@/lib/capture/__tests__/capture-fixtures';
import { createTestServices } from '@/test/create-test-services';
import { typeSearchText } from '@/test/library-screen';
import { renderApp } from '@/test/render-app';

test('a screenshot of “Boarding gate” is found by “boarding”', async () => {
    const services = createTestServices();
    services.textReader.setText('Boarding gate');
    const { width, height } = services.device.getScreenSize();
    await deliverShare(services, { files: [await createPhoto(width, height)] });
    await renderApp({ services });

    await typeSearchText('boarding');

    expect(await screen.findByTestId('search-match')).toHaveTextContent('Boarding');
    expect(within(screen.getByTestId('item-grid')).getByText('Screenshot')).toBeVisible();
});
