import { screen, within } from '@testing-library/react-native';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, queryCard, typeSearchText } from '@/test/library-screen';
import { renderApp } from '@/test/render-app';

test('shows “Crème brûlée” on each keystroke of “creme”', async () => {
    await renderApp({
        async seedStore(store) {
            await insertTestItem(store, { title: 'Crème brûlée' });
            await insertTestItem(store, { title: 'Apple pie' });
        },
    });
    await findCard('Apple pie');

    for (const [typedText, markedText] of [
        ['c', 'C'],
        ['cr', 'Cr'],
        ['cre', 'Crè'],
        ['crem', 'Crèm'],
        ['creme', 'Crème'],
    ] as const) {
        await typeSearchText(typedText);
        await screen.findByText(markedText);

        const card = await findCard('Crème brûlée');
        expect(within(card).getByTestId('search-match')).toHaveTextContent(markedText);
        expect(queryCard('Apple pie')).toBeNull();
    }
});
