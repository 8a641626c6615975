import { type ReactElement, useId } from 'react';
import { View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface VerticalFadeProps {
    color: string;
    topOpacity: number;
    bottomOpacity: number;
    style: ViewProps['style'];
}

/** A gradient over the full width of its parent. `style` sets its height and vertical position. */
export function VerticalFade(props: VerticalFadeProps): ReactElement {
    const { color, topOpacity, bottomOpacity, style } = props;
    const gradientId = useId();
    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-x-0" style={style}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                        <Stop offset="0" stopColor={color} stopOpacity={topOpacity} />
                        <Stop offset="1" stopColor={color} stopOpacity={bottomOpacity} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </View>
    );
}
