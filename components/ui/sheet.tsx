import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './overlay';
import { SheetPanel } from './sheet-panel';
import { Text } from './text';

export interface SheetProps {
    isOpen: boolean;
    /** Called when the user asks to close the sheet. The owner then sets `isOpen` to false. */
    onClose(): void;
    title?: string;
    /**
     * `fit` is as tall as its content, pads it and scrolls it when it overflows. `list` has a fixed
     * height and no padding; its content brings a `SheetScrollView` or a `BottomSheetFlatList`.
     */
    layout?: 'fit' | 'list';
    /** Mounted only while the sheet shows. Keep the state of a text input inside this content. */
    children: ReactNode;
}

/** Scrolling content of a sheet, with its side margins and clear of the home indicator. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
    const paddingBottom = Math.max(useSafeAreaInsets().bottom, 12) + 8;
    return (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View className="px-5" style={{ paddingBottom }}>
                {children}
            </View>
        </BottomSheetScrollView>
    );
}

function SheetContent({
    title,
    layout,
    children,
}: Pick<SheetProps, 'title' | 'layout' | 'children'>): ReactElement {
    const heading = title ? (
        <Text role="heading" variant="title" numberOfLines={3} className="pb-3 pt-1">
            {title}
        </Text>
    ) : null;

    if (layout === 'list') {
        return (
            <View className="flex-1">
                <View className="px-5">{heading}</View>
                {children}
            </View>
        );
    }
    return (
        <SheetScrollView>
            {heading}
            {children}
        </SheetScrollView>
    );
}

export function Sheet({ isOpen, onClose, ...contentProps }: SheetProps): ReactElement | null {
    const [isMounted, setIsMounted] = useState(isOpen);
    if (isOpen && !isMounted) {
        setIsMounted(true);
    }

    // The sheet slides out with its last open content, since owners clear their state on closing.
    const lastOpenContentProps = useRef(contentProps);
    useEffect(() => {
        if (isOpen) {
            lastOpenContentProps.current = contentProps;
        }
    });

    function handleHidden(): void {
        setIsMounted(false);
        if (isOpen) {
            onClose();
        }
    }

    if (!isMounted) {
        return null;
    }
    return (
        <Overlay isOpen={isOpen} onClose={onClose}>
            <SheetPanel
                isOpen={isOpen}
                isTall={contentProps.layout === 'list'}
                onBackdropPress={onClose}
                onHidden={handleHidden}
            >
                <SheetContent {...(isOpen ? contentProps : lastOpenContentProps.current)} />
            </SheetPanel>
        </Overlay>
    );
}
