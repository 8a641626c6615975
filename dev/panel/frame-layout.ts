import type { EdgeInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { createUrlSetting } from '@/dev/browser/url-setting';

const frameSchema = z.enum(['small', 'phone', 'tablet', 'fill']);
type FrameName = z.infer<typeof frameSchema>;

export const frameSetting = createUrlSetting('frame', frameSchema, 'phone');
export const panelSetting = createUrlSetting('panel', z.enum(['shown', 'hidden']), 'shown');

const FRAME_SIZES = {
    small: { width: 320, height: 568 },
    phone: { width: 390, height: 844 },
    tablet: { width: 1024, height: 768 },
};
const FRAME_MARGIN = 20;
/** The dev panel with its gap and the page margins. */
const PANEL_SPACE_WIDTH = 380;
const PHONE_MAX_WIDTH = 600;
const SMALL_PHONE_MAX_WIDTH = 359;

export interface FrameLayout {
    width: number;
    height: number;
    insets: EdgeInsets;
    /** `false` when the app fills the viewport. */
    hasBezel: boolean;
    isPanelBeside: boolean;
}

/** Those of a phone with a home button, a phone with a home indicator, and a tablet. */
function getInsets(width: number): EdgeInsets {
    if (width <= SMALL_PHONE_MAX_WIDTH) return { top: 20, bottom: 0, left: 0, right: 0 };
    if (width <= PHONE_MAX_WIDTH) return { top: 54, bottom: 34, left: 0, right: 0 };
    return { top: 24, bottom: 20, left: 0, right: 0 };
}

export function getFrameLayout(
    frameName: FrameName,
    viewport: { width: number; height: number }
): FrameLayout {
    if (frameName === 'fill' || viewport.width <= PHONE_MAX_WIDTH) {
        const insets = getInsets(viewport.width);
        return { ...viewport, insets, hasBezel: false, isPanelBeside: false };
    }
    const width = Math.min(FRAME_SIZES[frameName].width, viewport.width - 2 * FRAME_MARGIN);
    return {
        width,
        height: Math.min(FRAME_SIZES[frameName].height, viewport.height - 2 * FRAME_MARGIN),
        insets: getInsets(width),
        hasBezel: true,
        isPanelBeside: width + PANEL_SPACE_WIDTH <= viewport.width,
    };
}
