import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useScreenMargin } from '@/hooks/use-window-size';
import { mergeClasses } from '@/theme/merge-classes';

/** A centered column of at most the readable width, with the screen margin on both sides. */
export function ReadableColumn({ className, style, ...props }: ViewProps): ReactElement {
    const paddingHorizontal = useScreenMargin();
    return (
        <View
            className={mergeClasses('w-full max-w-readable self-center', className)}
            style={[{ paddingHorizontal }, style]}
            {...props}
        />
    );
}
