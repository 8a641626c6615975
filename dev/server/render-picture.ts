import memoize from 'lodash/memoize';
import sharp from 'sharp';
import { z } from 'zod';
import {
    createPictureSvg,
    PICTURE_NAMES,
    type RenderPicture,
} from '@/dev/sample-library/pictures/pictures';

export const pictureNameSchema = z.enum(PICTURE_NAMES);

/** Renders each picture and size once per server process. */
export const renderPicture: RenderPicture = memoize<RenderPicture>(
    (name, bounds) =>
        sharp(Buffer.from(createPictureSvg(name, bounds)))
            .jpeg({ quality: 88, chromaSubsampling: '4:4:4' })
            .toBuffer(),
    (name, bounds) => `${name} ${bounds.maxWidth} ${bounds.maxHeight}`
);
