import { fireEvent, screen } from '@testing-library/react-native';

function createLabelPattern(title: string): RegExp {
    return new RegExp(`^${title},`);
}

export function findCard(title: string) {
    return screen.findByLabelText(createLabelPattern(title));
}

export function queryCard(title: string) {
    return screen.queryByLabelText(createLabelPattern(title));
}

export async function typeSearchText(text: string) {
    await fireEvent.changeText(await screen.findByLabelText('Search words, tags, colors'), text);
}

/** Starts a selection with a long press on the first card, and taps the others. */
export async function selectCards(...titles: string[]) {
    for (const [index, title] of titles.entries()) {
        await fireEvent(await findCard(title), index === 0 ? 'longPress' : 'press');
    }
}
