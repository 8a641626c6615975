import { screen } from '@testing-library/react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { queryCard, selectCards, typeSearchText } from '@/test/library-screen';
import { pressButton, renderApp } from '@/test/render-app';

const COLORED_TITLES = ['Lemons', 'Taxis', 'Sunflowers'];
const TITLES = [...COLORED_TITLES, 'Yellow Submarine', 'Rivers'];

test('“yellow” finds exactly the three yellow items, and none after Remove Color', async () => {
    await renderApp({
        async seedStore(store) {
            for (const title of TITLES) await insertTestItem(store, { title });
        },
    });
    await selectCards(...COLORED_TITLES);
    await pressButton('Color');
    await pressButton('Yellow');
    await screen.findByText('Set the color of 3 items');

    await typeSearchText('yellow');
    await screen.findByText('3 results');
    expect(TITLES.filter(queryCard)).toEqual(COLORED_TITLES);

    await selectCards(...COLORED_TITLES);
    await pressButton('Remove Color');
    await screen.findByText('No results for “yellow”');
    expect(TITLES.filter(queryCard)).toEqual([]);
});
