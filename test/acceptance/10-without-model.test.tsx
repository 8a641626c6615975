import { fireEvent, screen, within } from '@testing-library/react-native';
import { createPhoto, deliverShare, listItems } from '@/lib/capture/__tests__/capture-fixtures';
import { createTestServices } from '@/test/create-test-services';
import { createTopic } from '@/test/item-detail-screen';
import { renderApp } from '@/test/render-app';

test('without a model, a screenshot is saved and read, and gets its topic by hand', async () => {
    const services = createTestServices();
    services.localModel.setStatus('unsupportedDevice');
    services.textReader.setText('Boarding gate');
    await deliverShare(services, { files: [{ ...(await createPhoto()), isScreenshot: true }] });
    const { store } = await renderApp({ services });

    const grid = within(await screen.findByTestId('item-grid'));
    await fireEvent.press(await grid.findByRole('button', { name: 'Screenshot' }));
    await screen.findByText('Recognized text');
    await createTopic('Add Topic', 'Flights');

    expect(await listItems(store)).toMatchObject([
        { ocrText: 'Boarding gate', sortStatus: 'skipped', topicName: 'Flights' },
    ]);
});
