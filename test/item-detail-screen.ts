import { fireEvent, screen } from '@testing-library/react-native';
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
