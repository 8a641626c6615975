import { screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { insertTestItem } from '@/test/insert-test-item';
import { selectCards } from '@/test/library-screen';
import { findPaywall } from '@/test/purchase';
import { pressButton, renderApp } from '@/test/render-app';

test('shows the paywall 6 days after the first launch, and buying unlocks the features', async () => {
    const { closeApp, services } = await renderApp({
        seedStore: (store) => insertTestItem(store, { title: 'Lemons' }),
    });
    await closeApp();

    services.clock.advanceTime(6 * millisecondsInDay);
    await renderApp({ services });
    await findPaywall();

    await pressButton('Buy for $19.99');
    await pressButton('Continue');

    await selectCards('Lemons');
    await pressButton('Color');
    await pressButton('Yellow');
    expect(await screen.findByText('Set the color of 1 item')).toBeOnTheScreen();
});
