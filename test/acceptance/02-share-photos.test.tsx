import { fireEvent, screen } from '@testing-library/react-native';
import { createPhoto, deliverShare, listItems } from '@/lib/capture/__tests__/capture-fixtures';
import { createTestServices } from '@/test/create-test-services';
import { pressButton, renderApp } from '@/test/render-app';

test('four photos shared at once become one card with four pages in detail', async () => {
    const services = createTestServices();
    const files = await Promise.all([40, 50, 60, 70].map((width) => createPhoto(width)));
    await deliverShare(services, { files });

    const { store } = await renderApp({ services });

    await pressButton(/^4 photos/);
    expect(await listItems(store)).toHaveLength(1);
    await screen.findByRole('button', { name: 'Picture 1 of 4' });
    for (const pageIndex of [1, 2, 3]) {
        await fireEvent(screen.getByTestId('photo-pager'), 'pageIndexChange', pageIndex);
        expect(screen.getByRole('button', { name: `Picture ${pageIndex + 1} of 4` })).toBeVisible();
    }
});
