import type { ReactElement } from 'react';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon, type IconComponent } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text, type TextColor } from './text';

const VARIANTS = {
    default: { className: 'bg-fill', color: 'foreground' },
    accent: { className: 'bg-accent-fill', color: 'accent' },
    selected: { className: 'bg-foreground', color: 'background' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ChipProps extends Omit<PressableProps, 'children'> {
    label: string;
    variant?: 'default' | 'accent';
    isSelected?: boolean;
    icon?: IconComponent;
    endIcon?: IconComponent;
}

export function Chip({
    label,
    variant = 'default',
    isSelected,
    icon,
    endIcon,
    className,
    ...props
}: ChipProps): ReactElement {
    const variantStyle = VARIANTS[isSelected ? 'selected' : variant];
    return (
        <Pressable
            aria-label={label}
            aria-selected={isSelected}
            hitSlop={{ top: 6, bottom: 6, left: 3, right: 3 }}
            className={mergeClasses(
                'min-h-8 max-w-full flex-row items-center gap-1.5 rounded-full px-3.5 py-1',
                variantStyle.className,
                className
            )}
            {...props}
        >
            {icon && <Icon icon={icon} size={15} color={variantStyle.color} />}
            <Text variant="label" color={variantStyle.color} numberOfLines={1} className="shrink">
                {label}
            </Text>
            {endIcon && <Icon icon={endIcon} size={14} color={variantStyle.color} />}
        </Pressable>
    );
}
