import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '@/theme/colors';

/** The current color scheme's tokens, for props and styles that cannot take a class. */
export function useThemeColors(): ThemeColors {
    return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
