import type { PixelSize } from '@/services/device';
import type { ThumbnailBounds } from '@/services/image-processor';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';
import * as birds from './birds';
import * as food from './food';
import * as graphics from './graphics';
import { bookshelf, pendantLamps, readingCorner } from './interiors';
import * as landscapes from './landscapes';
import * as photos from './photos';
import { boardingPass, chat, concertTicket, recipe, walkingRoute } from './screenshots';
import { createSvgDocument } from './svg';

/** The pixels per SVG unit of a full-size picture; a screenshot then has a phone's size. */
const PIXEL_RATIO = 3;

export const PICTURES = {
    ...birds,
    ...food,
    ...graphics,
    ...landscapes,
    ...photos,
    ...{ bookshelf, pendantLamps, readingCorner },
    ...{ boardingPass, chat, concertTicket, recipe, walkingRoute },
};

export type PictureName = keyof typeof PICTURES;

export const PICTURE_NAMES = Object.keys(PICTURES) as PictureName[];

/** Returns the JPEG bytes of a picture's thumbnail within `bounds`. */
export type RenderPicture = (name: PictureName, bounds: ThumbnailBounds) => Promise<Uint8Array>;

export function getPictureSize(name: PictureName): PixelSize {
    const { width, height } = PICTURES[name];
    return { width: width * PIXEL_RATIO, height: height * PIXEL_RATIO };
}

/** Returns the picture as an SVG document, scaled and cropped like a thumbnail within `bounds`. */
export function createPictureSvg(name: PictureName, bounds: ThumbnailBounds): string {
    const { size, cropHeight } = getThumbnailLayout(getPictureSize(name), bounds);
    return createSvgDocument(PICTURES[name], size.width, cropHeight / PIXEL_RATIO);
}
