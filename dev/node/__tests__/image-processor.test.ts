import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createNodeImageProcessor } from '@/dev/node/image-processor';
import { GRID_THUMBNAIL_BOUNDS } from '@/utils/media-paths';

test('decodes a rotated HEIC image upright', async () => {
    // A plain 96×64 image whose orientation turns it by 90 degrees.
    const uri = pathToFileURL(join(__dirname, 'fixtures/rotated.heic')).href;

    const { size } = await createNodeImageProcessor().createImageThumbnail(
        uri,
        GRID_THUMBNAIL_BOUNDS
    );

    expect(size).toEqual({ width: 64, height: 96 });
});
