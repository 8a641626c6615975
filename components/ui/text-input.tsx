import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ComponentProps, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { mergeClasses } from '@/theme/merge-classes';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** A text input in the theme's font and colors, without a box. It also works inside a `Sheet`. */
export function TextInput({ className, onFocus, ...props }: TextInputProps): ReactElement {
    const colors = useThemeColors();
    const enclosingSheet = useBottomSheetInternal(true);

    return (
        <NativeTextInput
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            className={mergeClasses(
                'p-0 font-sans text-[16px] text-foreground web:outline-none',
                className
            )}
            onFocus={(event) => {
                // A sheet moves above the keyboard only after one of its inputs became the target.
                const { target } = event.nativeEvent;
                enclosingSheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
                onFocus?.(event);
            }}
            {...props}
        />
    );
}
