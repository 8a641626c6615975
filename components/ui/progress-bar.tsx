import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from '@/theme/merge-classes';

interface ProgressBarProps {
    /** From 0 to 1. */
    progress: number;
    /** Read by screen readers. */
    label: string;
    className?: string;
}

export function ProgressBar({ progress, label, className }: ProgressBarProps): ReactElement {
    const percentage = Math.round(clamp(progress, 0, 1) * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentage}
            className={mergeClasses('h-1 overflow-hidden rounded-full bg-border', className)}
        >
            <View className="h-full rounded-full bg-accent" style={{ width: `${percentage}%` }} />
        </View>
    );
}
