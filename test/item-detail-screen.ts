import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItem } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';
import { findCard } from './library-screen';
import { pressButton } from './render-app';

export async function openItem(title: string) {
    await fireEvent.press(await findCard(title));
}

/** Gives the open item a new topic, starting from the chip with the label `chipLabel`. */
export async function createTopic(chipLabel: string, name: string) {
    await pressButton(chipLabel);
    await fireEvent.changeText(await screen.findByPlaceholderText('Find or create a topic'), name);
    await pressButton(`Create “${name}”`);
    await screen.findByRole('button', { name: `Topic: ${name}` });
}

/** Focuses the input with this label and replaces its text. */
export async function typeText(label: string, text: string) {
    await fireEvent(await screen.findByLabelText(label), 'focus');
    await fireEvent.changeText(screen.getByLabelText(label), text);
}

export function expectStoredItem(store: Store, itemId: string, expected: Partial<Item>) {
    return waitFor(async () => expect(await getItem(store, itemId)).toMatchObject(expected));
}
