import sharp from 'sharp';
import { createTestServices } from '@/test/create-test-services';
import { GRID_THUMBNAIL_BOUNDS } from '@/utils/media-paths';
import {
    createImage,
    createPhoto,
    DAMAGED_PHOTO,
    deliverShare,
    importShares,
    launchImporter,
    listItems,
    listStoredFiles,
} from './capture-fixtures';

const URL = 'https://example.com/a';
const VIDEO = { mimeType: 'video/mp4', originalName: 'Dance.mp4', bytes: new Uint8Array([1]) };

test('four photos make one card, in the order of the share', async () => {
    const files = await Promise.all([10, 20, 30, 40].map((width) => createPhoto(width)));

    const { items } = await importShares({ files });

    expect(items).toMatchObject([{ kind: 'photo', title: '', cover: { width: 10 } }]);
    expect(items[0].attachments.map(({ width }) => width)).toEqual([10, 20, 30, 40]);
});

test('the original file is stored unchanged', async () => {
    const photo = await createPhoto();

    const { services, items } = await importShares({ files: [photo] });

    const storedBytes = await services.fileStore.readBytes(items[0].attachments[0].localPath);
    expect(storedBytes).toEqual(new Uint8Array(photo.bytes));
});

test('one unreadable photo of four is reported and the others are saved', async () => {
    const photo = await createPhoto();

    const { importer, items } = await importShares({ files: [DAMAGED_PHOTO, photo, photo, photo] });

    expect(items).toMatchObject([{ attachmentCount: 3 }]);
    expect(await importer.getProblems()).toEqual([{ reason: 'someFilesFailed', count: 1 }]);
});

test('an undecodable photo among readable ones is kept in quarantine', async () => {
    const services = createTestServices();
    const entryId = await deliverShare(services, { files: [DAMAGED_PHOTO, await createPhoto()] });

    await launchImporter(services);

    const { files } = services.shareInbox;
    expect(await files.listDirectory(`quarantine/${entryId}`)).toEqual(['file-0']);
    expect(await files.readBytes(`quarantine/${entryId}/file-0`)).toEqual(DAMAGED_PHOTO.bytes);
});

test('text with photos is their note', async () => {
    const { items } = await importShares({ text: 'At the lake', files: [await createPhoto()] });

    expect(items).toMatchObject([{ kind: 'photo', note: 'At the lake' }]);
});

test('a link with a preview image is a link, and only the cover is stored', async () => {
    const { services, items } = await importShares({ text: URL, files: [await createPhoto()] });

    expect(items).toMatchObject([{ kind: 'web', url: URL, attachmentCount: 0 }]);
    expect(listStoredFiles(services)).toEqual([items[0].cover?.path]);
});

test('several photos with a link are photos with that source', async () => {
    const photo = await createPhoto();

    const { items } = await importShares({ text: URL, files: [photo, photo] });

    expect(items).toMatchObject([{ kind: 'photo', url: URL, pageStatus: 'none' }]);
});

test('an image of the screen size is a screenshot that waits for text recognition', async () => {
    const share = { screenSize: { width: 30, height: 60 }, files: [await createPhoto(60, 30)] };

    const { items } = await importShares(share);

    expect(items).toMatchObject([{ kind: 'screenshot', ocrStatus: 'pending' }]);
});

test('a screenshot with a link stays a screenshot', async () => {
    const screenshot = { ...(await createPhoto()), isScreenshot: true };

    const { items } = await importShares({ text: URL, files: [screenshot] });

    expect(items).toMatchObject([{ kind: 'screenshot', url: URL, attachmentCount: 1 }]);
});

test.each(['png', 'webp', 'gif'] as const)(
    'a %s file that is declared as image/* gets its type from its name',
    async (format) => {
        const bytes = await createImage(40, 30).toFormat(format).toBuffer();
        const file = { mimeType: 'image/*', originalName: `Image.${format.toUpperCase()}`, bytes };

        const { items } = await importShares({ files: [file] });

        expect(items[0].attachments).toMatchObject([{ mime: `image/${format}`, width: 40 }]);
    }
);

test('a rotated JPEG is upright', async () => {
    const bytes = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { items } = await importShares({ files: [{ mimeType: 'image/jpeg', bytes }] });

    const uprightSize = { width: 30, height: 40 };
    expect(items).toMatchObject([{ cover: uprightSize, attachments: [uprightSize] }]);
});

test('the thumbnail of a very tall image is its top part', async () => {
    const image = createImage(1000, 3000).extend({ bottom: 9000, background: 'red' });
    const file = { mimeType: 'image/png', bytes: await image.png().toBuffer() };

    const { services, items } = await importShares({ files: [file] });

    const thumbnail = sharp(await services.fileStore.readBytes(items[0].cover?.path ?? ''));
    const { maxWidth: width, maxHeight: height } = GRID_THUMBNAIL_BOUNDS;
    expect(await thumbnail.metadata()).toMatchObject({ width, height });
    const [redChannel] = (await thumbnail.stats()).channels;
    expect(redChannel.max).toBeLessThan(20);
});

test('a video file has a frame as its cover and its name as its title', async () => {
    const services = createTestServices();
    const size = { width: 64, height: 36 };
    const frame = { bytes: new Uint8Array([1]), size, sourceSize: size };
    services.imageProcessor.createVideoThumbnail = async () => frame;
    await deliverShare(services, { files: [VIDEO] });

    const { store } = await launchImporter(services);

    expect(await listItems(store)).toMatchObject([{ kind: 'video', title: 'Dance', cover: size }]);
});

test('a video that the device cannot decode is kept without a cover', async () => {
    const { items } = await importShares({ files: [VIDEO] });

    expect(items).toMatchObject([{ kind: 'video', cover: null, attachmentCount: 1 }]);
});
