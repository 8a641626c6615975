import type Menu from 'lucide-react-native/icons/menu';
import type { ReactElement } from 'react';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ThemeColorName } from '@/theme/colors';

/** The default export of a `lucide-react-native/icons/*` module. */
export type IconComponent = typeof Menu;

interface IconProps {
    icon: IconComponent;
    size?: number;
    color?: ThemeColorName;
    strokeWidth?: number;
    isFilled?: boolean;
}

/** A decorative icon. The control around it carries the screen-reader label. */
export function Icon({
    icon: LucideIcon,
    size = 20,
    color = 'foreground',
    strokeWidth = 2,
    isFilled = false,
}: IconProps): ReactElement {
    const colorValue = useThemeColors()[color];
    return (
        <LucideIcon
            aria-hidden
            size={size}
            color={colorValue}
            fill={isFilled ? colorValue : 'none'}
            strokeWidth={strokeWidth}
            style={{ flexShrink: 0 }}
        />
    );
}
