import BottomSheet, { type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { useWindowHeight, useWindowWidth } from '@/hooks/use-window-size';
import { RADII, SHEET_MAX_WIDTH } from '@/theme/layout';
import { SheetBackdrop } from './sheet-backdrop';
import { IsSheetSlidingInContext } from './sheet-context';

const TALL_SNAP_POINTS = ['72%'];
const TOP_MARGIN = 12;

interface SheetPanelProps {
    isOpen: boolean;
    isTall: boolean;
    onBackdropPress(): void;
    /** Called when the panel has left the window, after a swipe or after `isOpen` became false. */
    onHidden(): void;
    children: ReactNode;
}

function SheetHandle(): ReactElement {
    return <View className="mb-3 mt-2 h-[5px] w-9 self-center rounded-full bg-track" />;
}

/** The sliding part of `Sheet`: drives the library's imperative sheet from `isOpen`. */
export function SheetPanel({
    isOpen,
    isTall,
    onBackdropPress,
    onHidden,
    children,
}: SheetPanelProps): ReactElement {
    const sheetRef = useRef<BottomSheet>(null);
    const [isSlidingIn, setIsSlidingIn] = useState(true);
    const colors = useThemeColors();
    const topInset = useSafeAreaInsets().top + TOP_MARGIN;
    const maxHeight = useWindowHeight() - topInset;
    const marginHorizontal = Math.max(0, (useWindowWidth() - SHEET_MAX_WIDTH) / 2);

    useEffect(() => {
        if (isOpen) {
            sheetRef.current?.snapToIndex(0);
        } else {
            Keyboard.dismiss();
            sheetRef.current?.forceClose();
        }
    }, [isOpen]);

    // The library remounts the backdrop whenever this component's identity changes.
    const onBackdropPressRef = useRef(onBackdropPress);
    useEffect(() => {
        onBackdropPressRef.current = onBackdropPress;
    });
    const Backdrop = useCallback(
        (props: BottomSheetBackdropProps) => (
            <SheetBackdrop {...props} onPress={() => onBackdropPressRef.current()} />
        ),
        []
    );

    function handleSnap(snapIndex: number): void {
        setIsSlidingIn(false);
        // The library ignores a close request that arrives before its first layout.
        if (!isOpen && snapIndex >= 0) {
            onHidden();
        }
    }

    return (
        <BottomSheet
            ref={sheetRef}
            // By default the sheet is one accessibility element, which hides its controls on iOS.
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
            enableDynamicSizing={!isTall}
            maxDynamicContentSize={maxHeight}
            topInset={topInset}
            enablePanDownToClose
            enableBlurKeyboardOnGesture
            keyboardBlurBehavior="restore"
            backdropComponent={Backdrop}
            handleComponent={SheetHandle}
            backgroundComponent={null}
            style={{
                marginHorizontal,
                backgroundColor: colors.card,
                borderTopStartRadius: RADII.sheet,
                borderTopEndRadius: RADII.sheet,
            }}
            onChange={handleSnap}
            onClose={onHidden}
        >
            <IsSheetSlidingInContext value={isSlidingIn}>{children}</IsSheetSlidingInContext>
        </BottomSheet>
    );
}
