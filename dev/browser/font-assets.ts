import { FONT_FAMILIES } from '@/theme/typography';

/** A native build embeds the fonts; only the preview loads them at run time. */
export const FONT_ASSETS = {
    [FONT_FAMILIES.sans]: require('@/assets/fonts/Inter-Regular.ttf'),
    [FONT_FAMILIES.italic]: require('@/assets/fonts/Inter-Italic.ttf'),
    [FONT_FAMILIES.medium]: require('@/assets/fonts/Inter-Medium.ttf'),
    [FONT_FAMILIES.semibold]: require('@/assets/fonts/Inter-SemiBold.ttf'),
    [FONT_FAMILIES.bold]: require('@/assets/fonts/Inter-Bold.ttf'),
    [FONT_FAMILIES.serif]: require('@/assets/fonts/Newsreader-Regular.ttf'),
    [FONT_FAMILIES['serif-italic']]: require('@/assets/fonts/Newsreader-Italic.ttf'),
    [FONT_FAMILIES['serif-semibold']]: require('@/assets/fonts/Newsreader-SemiBold.ttf'),
};
