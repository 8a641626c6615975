import { PixelRatio } from 'react-native';
import { LARGE_FONT_SCALE } from '@/theme/layout';

/** Whether the system text is so large that a row has to stack or drop some of its content. */
export function isTextLarge(): boolean {
    return PixelRatio.getFontScale() >= LARGE_FONT_SCALE;
}
