import { screen } from '@testing-library/react-native';
import { createTestServices } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { createTopic, openItem } from '@/test/item-detail-screen';
import { pressButton, renderApp } from '@/test/render-app';

test('a topic that the user chose stays after Sort Again', async () => {
    const services = createTestServices();
    services.localModel.setStatus('available');
    await renderApp({
        services,
        seedStore: (store) => insertTestItem(store, { title: 'Hut to hut' }),
    });
    await openItem('Hut to hut');
    await createTopic('Topic: Travel', 'Summer');
    services.localModel.setClassification({ topic: 'Sport', tags: ['climbing'] });

    await pressButton('More actions');
    await pressButton('Sort Again');

    await screen.findByRole('button', { name: 'Show items tagged climbing' });
    expect(screen.getByRole('button', { name: 'Topic: Summer' })).toBeVisible();
});
