import { act, fireEvent, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { insertTestItem } from '@/test/insert-test-item';
import { findCard, queryCard } from '@/test/library-screen';
import { pressButton, pressDrawerRow, renderApp } from '@/test/render-app';

const ITEMS = [
    { title: 'Figs', createdAt: new Date(2026, 11, 20, 12).getTime() },
    { title: 'Lamps', createdAt: new Date(2027, 0, 9, 23, 59).getTime(), isArchived: true },
    { title: 'Rivers', createdAt: new Date(2027, 0, 10).getTime() },
];

async function renderCalendar() {
    const app = await renderApp({
        async seedStore(store) {
            for (const item of ITEMS) await insertTestItem(store, item);
        },
    });
    await pressDrawerRow('Calendar');
    return app;
}

test('lists the items of a pressed day, archived ones included', async () => {
    await renderCalendar();

    await pressButton('Saturday, January 9, 1 item');

    expect(await findCard('Lamps')).toBeOnTheScreen();
    expect(queryCard('Rivers')).toBeNull();
});

test('shows the last day with saves of another month', async () => {
    await renderCalendar();

    await pressButton('Previous month');

    expect(await findCard('Figs')).toBeOnTheScreen();
});

test('leads from a day without saves to the last day with some', async () => {
    await renderCalendar();

    await pressButton('Go to Jan 10, 2027');

    expect(await findCard('Rivers')).toBeOnTheScreen();
});

test('swipes between the items of one day in item detail', async () => {
    const { store } = await renderCalendar();
    const createdAt = new Date(2027, 0, 9, 8).getTime();
    await act(() => insertTestItem(store, { title: 'Kites', createdAt }));
    await pressButton('Saturday, January 9, 2 items');

    await fireEvent.press(await findCard('Lamps'));

    const queryOptions = { includeHiddenElements: true };
    expect(await screen.findByDisplayValue('Kites', queryOptions)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Rivers', queryOptions)).toBeNull();
});

test('selects the new day at midnight', async () => {
    const { services } = await renderCalendar();

    await act(() => services.clock.advanceTime(millisecondsInDay));

    const name = 'Today, Tuesday, January 12, 0 items';
    expect(await screen.findByRole('button', { name, selected: true })).toBeOnTheScreen();
});
