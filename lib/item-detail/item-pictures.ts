import clamp from 'lodash/clamp';
import type { Attachment, Item } from '@/stores/db/item-types';
import type { Size } from './zoom-geometry';

const FALLBACK_SIZE: Size = { width: 1600, height: 900 };
const MAX_BANNER_HEIGHT_FRACTION = 0.6;
const MIN_BANNER_RATIO = 3 / 4;
const MAX_BANNER_RATIO = 3 / 2;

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

/** Cropping would spoil a screenshot or an app's icon, so these are shown whole on a backdrop. */
export function isShownWhole({ kind }: Item): boolean {
    return kind === 'screenshot' || kind === 'app';
}

/** Returns the height of the media above the details, which leaves room for the title and tags. */
export function getBannerHeight(item: Item, window: Size): number {
    const [{ width, height } = FALLBACK_SIZE] = getItemPictures(item);
    const minRatio = item.attachments.length > 0 ? MIN_BANNER_RATIO : 1;
    const ratio = clamp(width / height, minRatio, MAX_BANNER_RATIO);
    const fullHeight = window.width / (item.kind === 'app' ? MAX_BANNER_RATIO : ratio);
    return Math.round(Math.min(fullHeight, window.height * MAX_BANNER_HEIGHT_FRACTION));
}
