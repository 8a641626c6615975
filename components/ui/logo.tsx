import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { ITEM_COLOR_VALUES, LIGHT_COLORS } from '@/theme/colors';

/** The app icon, with the shapes of assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
            <Rect width={100} height={100} rx={23} fill={LIGHT_COLORS.brand} />
            <Path d="M66 33l16 7-16 7z" fill={ITEM_COLOR_VALUES.yellow} />
            <Path d="M30 41a19 19 0 0 1 38 0v39L49 67 30 80z" fill={LIGHT_COLORS.white} />
            <Circle cx={56} cy={38} r={3.6} fill={LIGHT_COLORS.brand} />
        </Svg>
    );
}
