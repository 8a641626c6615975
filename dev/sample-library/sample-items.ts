import { PHOTO_ITEMS, SCREENSHOT_ITEMS } from './items/image-items';
import { APP_ITEMS, POST_ITEMS, VIDEO_ITEMS } from './items/link-items';
import { TEXT_ITEMS } from './items/text-items';
import { WEB_ITEMS } from './items/web-items';
import type { SampleItem } from './sample-item';

export const SAMPLE_ITEMS: readonly SampleItem[] = [
    ...WEB_ITEMS,
    ...PHOTO_ITEMS,
    ...SCREENSHOT_ITEMS,
    ...VIDEO_ITEMS,
    ...APP_ITEMS,
    ...TEXT_ITEMS,
    ...POST_ITEMS,
];
