import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable as NativePressable, type ViewProps, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const DISABLED_STYLE: ViewStyle = { opacity: 0.4 };
const HOVERED_STYLE: ViewStyle = { opacity: 0.8 };
const DIMMED_STYLE: ViewStyle = { opacity: 0.6 };
const SCALED_STYLE: ViewStyle = { opacity: 0.7, transform: [{ scale: 0.97 }] };

type NativePressableProps = ComponentProps<typeof NativePressable>;

export interface PressableProps
    extends Omit<
        NativePressableProps,
        'children' | 'style' | 'onPressIn' | 'onPressOut' | 'onPointerEnter' | 'onPointerLeave'
    > {
    /** `scale` dims and shrinks (cards, buttons); `dim` only dims (full-width rows). */
    feedback?: 'scale' | 'dim';
    style?: ViewProps['style'];
    children?: ReactNode;
}

/** The base of every control: a button role, and pressed, hovered and disabled styles. */
export function Pressable({ feedback = 'scale', style, ...props }: PressableProps): ReactElement {
    const [isPressed, setIsPressed] = useState(false);
    const [isHovered, setIsHovered] = useState(false);
    const isMotionReduced = useReducedMotion();
    const pressedStyle = feedback === 'scale' && !isMotionReduced ? SCALED_STYLE : DIMMED_STYLE;

    return (
        <NativePressable
            role="button"
            style={[
                style,
                isHovered && HOVERED_STYLE,
                isPressed && pressedStyle,
                props.disabled === true && DISABLED_STYLE,
            ]}
            onPressIn={() => setIsPressed(true)}
            onPressOut={() => setIsPressed(false)}
            // `onHoverIn` never fires on iOS or Android.
            onPointerEnter={({ nativeEvent }) => setIsHovered(nativeEvent.pointerType !== 'touch')}
            onPointerLeave={() => setIsHovered(false)}
            {...props}
        />
    );
}
