import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** The distance between the keyboard and the line that is being typed. */
const KEYBOARD_CLEARANCE = 48;

/** Scrolls the focused input clear of the keyboard. */
export function DetailScrollView(
    props: Pick<ScrollViewProps, 'children' | 'onScroll'>
): ReactElement {
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1 }}
            {...props}
        />
    );
}
