import { fireEvent, screen } from '@testing-library/react-native';
import type { NewItem } from '@/stores/db/insert-items';
import { insertItems } from '@/stores/db/insert-items';
import { createTestItem } from '@/test/insert-test-item';
import { pressButton, renderApp } from '@/test/render-app';

/** Launches the app with `items`, newest first, and opens the first of them. */
export async function openFirstItem(...items: Partial<NewItem>[]) {
    const newItems = items.map((item) => createTestItem({ title: 'Ridge walks', ...item }));
    const app = await renderApp({
        seedStore: (store) =>
            store.write((transaction) => insertItems(transaction, [...newItems].reverse())),
    });
    const [firstItem] = newItems;
    const label = firstItem?.titleSource === 'placeholder' ? firstItem.bodyText : firstItem?.title;
    await pressButton(new RegExp(`^${label?.slice(0, 11)}`));
    await screen.findByLabelText('Title');
    return { ...app, itemId: firstItem?.id ?? '', itemIds: newItems.map(({ id }) => id) };
}

export function swipeToItem(pageIndex: number) {
    return fireEvent(screen.getByTestId('item-pager'), 'pageIndexChange', pageIndex);
}
