import type { ReactElement } from 'react';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon, type IconComponent } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Spinner } from './spinner';
import { Text, type TextColor } from './text';

const VARIANTS = {
    primary: { className: 'bg-foreground', color: 'background' },
    secondary: { className: 'bg-fill', color: 'foreground' },
    destructive: { className: 'bg-fill', color: 'destructive' },
    plain: { className: '', color: 'foreground' },
    link: { className: 'px-0', color: 'accent' },
    destructiveLink: { className: 'px-0', color: 'destructive' },
} satisfies Record<string, { className: string; color: TextColor }>;

const SIZES = {
    large: {
        className: 'min-h-[50px] gap-2 rounded-card px-6 py-2.5',
        labelClassName: 'font-semibold text-list',
        iconSize: 18,
        hitSlop: 0,
    },
    small: {
        className: 'min-h-8 gap-1.5 rounded-full px-3.5 py-1',
        labelClassName: 'font-medium text-label',
        iconSize: 15,
        hitSlop: 6,
    },
};

export interface ButtonProps extends Omit<PressableProps, 'children'> {
    label: string;
    variant?: keyof typeof VARIANTS;
    size?: keyof typeof SIZES;
    icon?: IconComponent;
    /** Shows a spinner in place of the icon and ignores presses. */
    isLoading?: boolean;
    labelClassName?: string;
}

export function Button({
    label,
    variant = 'primary',
    size = 'large',
    icon,
    isLoading = false,
    className,
    labelClassName,
    onPress,
    ...props
}: ButtonProps): ReactElement {
    const { color, className: variantClassName } = VARIANTS[variant];
    const sizeStyle = SIZES[size];

    return (
        <Pressable
            aria-label={label}
            aria-busy={isLoading}
            hitSlop={sizeStyle.hitSlop}
            onPress={isLoading ? undefined : onPress}
            className={mergeClasses(
                'flex-row items-center justify-center',
                sizeStyle.className,
                variantClassName,
                className
            )}
            {...props}
        >
            {isLoading && <Spinner color={color} />}
            {icon && !isLoading && <Icon icon={icon} size={sizeStyle.iconSize} color={color} />}
            <Text
                color={color}
                className={mergeClasses(
                    'shrink text-center',
                    sizeStyle.labelClassName,
                    labelClassName
                )}
            >
                {label}
            </Text>
        </Pressable>
    );
}
