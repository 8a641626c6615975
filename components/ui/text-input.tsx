import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import {
    type ComponentProps,
    type ReactElement,
    use,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { TextInput as NativeTextInput, type TextInputInstance } from 'react-native';
import { useInputFocusReport } from '@/hooks/use-is-typing';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { mergeClasses } from '@/theme/merge-classes';
import { IsSheetSlidingInContext } from './sheet-context';

export type TextInputProps = ComponentProps<typeof NativeTextInput>;

/** A text input in the theme's font and colors, without a box. It also works inside a `Sheet`. */
export function TextInput({
    ref,
    autoFocus,
    className,
    onFocus,
    onBlur,
    ...props
}: TextInputProps): ReactElement {
    const colors = useThemeColors();
    const enclosingSheet = useBottomSheetInternal(true);
    const inputRef = useRef<TextInputInstance>(null);
    useImperativeHandle(ref, () => inputRef.current as TextInputInstance, []);
    const [isFocused, setIsFocused] = useState(false);
    useInputFocusReport(isFocused);

    // Focusing an input that is still below the window's edge would displace its sheet.
    const isSheetSlidingIn = use(IsSheetSlidingInContext);
    useEffect(() => {
        if (autoFocus && !isSheetSlidingIn) inputRef.current?.focus();
    }, [autoFocus, isSheetSlidingIn]);

    return (
        <NativeTextInput
            ref={inputRef}
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            className={mergeClasses(
                'p-0 font-sans text-[16px] text-foreground web:outline-none',
                className
            )}
            onFocus={(event) => {
                // A sheet moves above the keyboard only after one of its inputs became the target.
                enclosingSheet?.animatedKeyboardState.set((state) => ({
                    ...state,
                    target: event.nativeEvent.target,
                }));
                setIsFocused(true);
                onFocus?.(event);
            }}
            onBlur={(event) => {
                setIsFocused(false);
                onBlur?.(event);
            }}
            {...props}
        />
    );
}
