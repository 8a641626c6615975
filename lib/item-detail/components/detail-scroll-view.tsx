import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import {
    KeyboardAwareScrollView,
    type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** The distance between the keyboard and the line that is being typed. */
const KEYBOARD_CLEARANCE = 48;

interface DetailScrollViewProps {
    /** The distance scrolled past `leadingHeight`. It carries over to a view that replaces this one. */
    positionRef?: RefObject<number>;
    /** The height of leading content that the other layout shows outside its scroll view. */
    leadingHeight?: number;
    onOffsetChange?(offset: number): void;
    children: ReactNode;
}

/** Scrolls the focused input clear of the keyboard. */
export function DetailScrollView(props: DetailScrollViewProps): ReactElement {
    const { positionRef, leadingHeight = 0, onOffsetChange, children } = props;
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const isRestoredRef = useRef(false);

    function restorePosition(): void {
        if (!isRestoredRef.current && positionRef?.current) {
            const y = leadingHeight + positionRef.current;
            scrollViewRef.current?.scrollTo({ y, animated: false });
        }
        isRestoredRef.current = true;
    }

    function handleScroll(offset: number): void {
        if (positionRef) positionRef.current = Math.max(0, offset - leadingHeight);
        onOffsetChange?.(offset);
    }

    return (
        <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            style={{ flex: 1 }}
            contentContainerStyle={{ flexGrow: 1 }}
            onContentSizeChange={restorePosition}
            onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
