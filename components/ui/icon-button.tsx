import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ThemeColorName } from '@/theme/colors';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon, type IconComponent } from './icon';
import { Pressable, type PressableProps } from './pressable';

const VARIANTS = {
    primary: { className: 'bg-foreground', color: 'background', iconSize: 20 },
    secondary: { className: 'bg-fill', color: 'foreground', iconSize: 20 },
    accent: { className: 'bg-accent-fill', color: 'accent', iconSize: 20 },
    plain: { className: '', color: 'foreground', iconSize: 24 },
    muted: { className: '', color: 'muted', iconSize: 20 },
    overMedia: { className: 'bg-black/55', color: 'white', iconSize: 20 },
} satisfies Record<string, { className: string; color: ThemeColorName; iconSize: number }>;

export interface IconButtonProps extends Omit<PressableProps, 'children'> {
    icon: IconComponent;
    /** Read by screen readers. */
    label: string;
    variant?: keyof typeof VARIANTS;
}

/** A 36-point circle in a 44-point touch target, so neighbors need no gap. */
export function IconButton({
    icon,
    label,
    variant = 'secondary',
    className,
    ...props
}: IconButtonProps): ReactElement {
    const { className: circleClassName, color, iconSize } = VARIANTS[variant];
    return (
        <Pressable
            aria-label={label}
            className={mergeClasses('h-11 w-11 p-1', className)}
            {...props}
        >
            <View
                className={mergeClasses(
                    'flex-1 items-center justify-center rounded-full',
                    circleClassName
                )}
            >
                <Icon icon={icon} color={color} size={iconSize} />
            </View>
        </Pressable>
    );
}
