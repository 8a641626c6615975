import clamp from 'lodash/clamp';
import type { Attachment, Item } from '@/stores/db/item-types';
import { READABLE_WIDTH, WIDE_WINDOW_MIN_WIDTH } from '@/theme/layout';
import type { Size } from './zoom-geometry';

const FALLBACK_SIZE: Size = { width: 1600, height: 900 };
const MAX_BANNER_HEIGHT_FRACTION = 0.56;
/** Ratios are width over height. */
const MIN_PHOTO_RATIO = 3 / 4;
const MIN_COVER_RATIO = 1;
const MAX_BANNER_RATIO = 3 / 2;
const PLACEHOLDER_RATIO = 16 / 9;

/** One page of an item's media: an attachment, or a link's cover. */
export interface Picture extends Size {
    id: string;
    /** A small image that loads first. For a video or a cover it is the only image. */
    thumbnailPath: string | null;
    originalPath: string | null;
    isVideo: boolean;
}

function getKnownSize({ width, height }: Size): Size {
    return width > 0 && height > 0 ? { width, height } : FALLBACK_SIZE;
}

export function getAttachmentPicture(attachment: Attachment): Picture {
    const isVideo = attachment.mime.startsWith('video/');
    return {
        ...getKnownSize(attachment),
        id: attachment.id,
        thumbnailPath: attachment.thumbnailPath,
        originalPath: isVideo ? null : attachment.localPath,
        isVideo,
    };
}

export function getItemPictures({ attachments, cover, kind }: Item): Picture[] {
    if (attachments.length > 0) return attachments.map(getAttachmentPicture);
    if (!cover) return [];
    const isVideo = kind === 'video';
    const size = getKnownSize(cover);
    return [{ ...size, id: cover.path, thumbnailPath: cover.path, originalPath: null, isVideo }];
}

/**
 * Whether a cropped picture fills its area. Cropping would spoil a screenshot, an app's icon, and a
 * photo in a tablet's low banner.
 */
export function isEdgeToEdge(item: Item, windowWidth: number): boolean {
    if (item.kind === 'screenshot' || item.kind === 'app') return false;
    if (item.attachments.length > 0) return windowWidth <= READABLE_WIDTH;
    return item.cover !== null && windowWidth < WIDE_WINDOW_MIN_WIDTH;
}

function getBannerRatio(item: Item): number {
    const [picture] = getItemPictures(item);
    if (!picture) return PLACEHOLDER_RATIO;
    if (item.kind === 'app') return MAX_BANNER_RATIO;
    const minRatio = item.attachments.length > 0 ? MIN_PHOTO_RATIO : MIN_COVER_RATIO;
    return clamp(picture.width / picture.height, minRatio, MAX_BANNER_RATIO);
}

/** Returns the height of the media above the details, which leaves room for the title and tags. */
export function getBannerHeight(item: Item, window: Size): number {
    const fullHeight = window.width / getBannerRatio(item);
    return Math.round(Math.min(fullHeight, window.height * MAX_BANNER_HEIGHT_FRACTION));
}
