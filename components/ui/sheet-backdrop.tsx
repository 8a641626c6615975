import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

interface SheetBackdropProps extends BottomSheetBackdropProps {
    onPress(): void;
}

/** Unlike the library's backdrop, a press leaves the decision to close to the sheet's owner. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
    const { t } = useTranslation();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: interpolate(animatedIndex.value, [-1, 0], [0, 1], 'clamp'),
    }));

    return (
        <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
            <Pressable
                role="button"
                aria-label={t('actions.close')}
                onPress={onPress}
                className="flex-1 bg-black/45"
            />
        </Animated.View>
    );
}
