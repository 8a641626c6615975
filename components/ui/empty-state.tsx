import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Button, type ButtonProps } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';

interface EmptyStateProps {
    icon?: IconComponent;
    /** Shown in place of `icon`. */
    illustration?: ReactNode;
    title: string;
    message?: ReactNode;
    action?: ButtonProps;
    className?: string;
    /** Shown under `action`. */
    children?: ReactNode;
}

/** An empty or failed state, centered in the free space. Put it in a scrolling parent. */
export function EmptyState({
    icon,
    illustration,
    title,
    message,
    action,
    className,
    children,
}: EmptyStateProps): ReactElement {
    return (
        <View
            className={mergeClasses('grow items-center justify-center px-8 pb-24 pt-10', className)}
        >
            {illustration}
            {icon && (
                <View className="h-[72px] w-[72px] items-center justify-center rounded-full bg-fill">
                    <Icon icon={icon} size={30} color="muted" strokeWidth={1.75} />
                </View>
            )}
            <Text
                role="heading"
                variant="heading"
                className="mt-5 max-w-[300px] text-center text-[18px] leading-[25px]"
            >
                {title}
            </Text>
            {message ? (
                <Text color="muted" className="mt-2 max-w-[320px] text-center leading-[21px]">
                    {message}
                </Text>
            ) : null}
            {action && <Button variant="secondary" className="mt-6 min-w-[200px]" {...action} />}
            {children}
        </View>
    );
}
