import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useThemeColors } from '@/hooks/use-theme-colors';
import type { ThemeColorName } from '@/theme/colors';

export function Spinner({ color = 'muted' }: { color?: ThemeColorName }): ReactElement {
    return <ActivityIndicator color={useThemeColors()[color]} />;
}
