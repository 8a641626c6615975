import { type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useThemeColors } from '@/hooks/use-theme-colors';

const styles = css.create({
    sweep: {
        animationName: css.keyframes({
            from: { transform: [{ translateX: '-100%' }] },
            to: { transform: [{ translateX: '100%' }] },
        }),
        animationDuration: 1_400,
        animationIterationCount: 'infinite',
    },
});

/** A loading gradient that moves across its parent. It is static with Reduce Motion. */
export function Shimmer(): ReactElement {
    const gradientId = useId();
    const { raised } = useThemeColors();
    const isMotionReduced = useReducedMotion();
    return (
        <Animated.View style={[StyleSheet.absoluteFill, !isMotionReduced && styles.sweep]}>
            <Svg width="100%" height="100%">
                <Defs>
                    <LinearGradient id={gradientId} x1="0" y1="0.45" x2="1" y2="0.55">
                        <Stop offset="0.15" stopColor={raised} stopOpacity={0} />
                        <Stop offset="0.5" stopColor={raised} stopOpacity={0.65} />
                        <Stop offset="0.85" stopColor={raised} stopOpacity={0} />
                    </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
            </Svg>
        </Animated.View>
    );
}
