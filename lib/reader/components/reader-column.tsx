import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View, type ViewStyle } from 'react-native';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';

const SIDE_MARGIN = 24;

interface ReaderColumnProps {
    typography: ReaderTypography;
    style?: ViewStyle;
    children: ReactNode;
}

/** Centers `children` at a line length that stays readable in a wide window. */
export function ReaderColumn({ typography, style, children }: ReaderColumnProps): ReactElement {
    const maxWidth = typography.maxColumnWidth * PixelRatio.getFontScale() + 2 * SIDE_MARGIN;
    return (
        <View
            className="w-full self-center"
            style={[{ maxWidth, paddingHorizontal: SIDE_MARGIN }, style]}
        >
            {children}
        </View>
    );
}
