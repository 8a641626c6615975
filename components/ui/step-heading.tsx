import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';
import { Icon, type IconComponent } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

const TONES = {
    neutral: { className: 'bg-card', color: 'accent' },
    success: { className: 'bg-brand', color: 'white' },
    failure: { className: 'bg-card', color: 'destructive' },
} as const;

interface StepHeadingProps {
    /** Without an icon, a spinner shows. */
    icon?: IconComponent;
    tone?: keyof typeof TONES;
    title: string;
    message?: string;
}

export function StepHeading({
    icon,
    tone = 'neutral',
    title,
    message,
}: StepHeadingProps): ReactElement {
    const { className, color } = TONES[tone];
    // Steps replace each other without navigation, which a screen reader would not notice.
    useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

    return (
        <View className="items-center px-2 pb-6 pt-3">
            <View
                className={mergeClasses(
                    'h-[72px] w-[72px] items-center justify-center rounded-full',
                    className
                )}
            >
                {icon ? <Icon icon={icon} size={32} color={color} /> : <Spinner color={color} />}
            </View>
            <Text role="heading" variant="title" className="mt-4 max-w-full text-center">
                {title}
            </Text>
            {message ? (
                <View className="mt-1.5 w-full max-w-[360px]">
                    <Text color="muted" className="text-center leading-[21px]">
                        {message}
                    </Text>
                </View>
            ) : null}
        </View>
    );
}
