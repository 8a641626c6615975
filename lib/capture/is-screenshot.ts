import type { PixelSize } from '@/services/device';
import type { InboxFile } from '@/utils/inbox-manifest';

/**
 * Screens of other devices, as short side × long side. Sizes that cameras and video frames also
 * have (1080×1920, 1536×2048) are left out; they count only on a device with that screen.
 */
const KNOWN_SCREEN_SIZES = new Set(
    [
        // iPhone
        '640×1136 750×1334 828×1792 1125×2436 1170×2532 1179×2556 1206×2622 1242×2208',
        '1242×2688 1260×2736 1284×2778 1290×2796 1320×2868',
        // iPad
        '1488×2266 1640×2360 1668×2224 1668×2388 1668×2420 2048×2732 2064×2752',
        // Android
        '720×1520 720×1560 720×1600 720×1612 1080×2160 1080×2220 1080×2280 1080×2316 1080×2340',
        '1080×2400 1080×2408 1080×2412 1080×2424 1080×2520 1080×2640 1220×2712 1280×2856',
        '1344×2992 1440×2960 1440×3040 1440×3088 1440×3120 1440×3200',
    ].flatMap((sizes) => sizes.split(' '))
);

/** Android and macOS have no screenshot flag; they name the file instead. */
const SCREENSHOT_NAME_PATTERN = /^screen ?shot[ _-]/i;

/** Tells whether an image is flagged as a screenshot or has a screen's size in either orientation. */
export function isScreenshot(
    file: InboxFile,
    imageSize: PixelSize,
    screenSize: PixelSize | null | undefined
): boolean {
    if (file.isScreenshot || SCREENSHOT_NAME_PATTERN.test(file.originalName ?? '')) return true;
    const size = formatSize(imageSize);
    return KNOWN_SCREEN_SIZES.has(size) || (!!screenSize && size === formatSize(screenSize));
}

function formatSize({ width, height }: PixelSize): string {
    return `${Math.min(width, height)}×${Math.max(width, height)}`;
}
