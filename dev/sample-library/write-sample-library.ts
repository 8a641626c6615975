import { millisecondsInDay } from 'date-fns/constants';
import { extractFragment } from '@/lib/page-extraction/extract-fragment';
import type { ThumbnailBounds } from '@/services/image-processor';
import type { Services } from '@/services/services';
import { insertItems, type NewItem } from '@/stores/db/insert-items';
import type { Cover } from '@/stores/db/item-types';
import type { Store } from '@/stores/db/store';
import { getLinkKey } from '@/utils/link-key';
import { COVER_BOUNDS, GRID_THUMBNAIL_BOUNDS, getMediaPath } from '@/utils/media-paths';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';
import { getPictureSize, type PictureName, type RenderPicture } from './pictures/pictures';
import { createRandom } from './random';
import type { SampleItem } from './sample-item';
import { SAMPLE_ITEMS } from './sample-items';

const FULL_SIZE_BOUNDS: ThumbnailBounds = { maxWidth: 4000, maxHeight: 4000 };

export interface PictureServices extends Pick<Services, 'clock' | 'fileStore'> {
    renderPicture: RenderPicture;
}

async function writePictures(
    { fileStore, renderPicture }: PictureServices,
    { url, pictures = [] }: SampleItem,
    itemId: string,
    createUuid: () => string
): Promise<Pick<NewItem, 'cover' | 'attachments'>> {
    async function writePicture(name: PictureName, bounds: ThumbnailBounds): Promise<Cover> {
        const path = getMediaPath(itemId, createUuid(), 'jpg');
        await fileStore.writeBytes(path, await renderPicture(name, bounds));
        return { path, ...getThumbnailLayout(getPictureSize(name), bounds).size };
    }

    if (url) return { cover: pictures[0] && (await writePicture(pictures[0], COVER_BOUNDS)) };
    const thumbnails = [];
    const attachments = [];
    for (const name of pictures) {
        const { path: localPath, ...size } = await writePicture(name, FULL_SIZE_BOUNDS);
        const thumbnail = await writePicture(name, GRID_THUMBNAIL_BOUNDS);
        thumbnails.push(thumbnail);
        attachments.push({
            id: createUuid(),
            localPath,
            thumbnailPath: thumbnail.path,
            mime: 'image/jpeg',
            ...size,
        });
    }
    return { cover: thumbnails[0], attachments };
}

async function createItem(
    services: PictureServices,
    sample: SampleItem,
    seed: number
): Promise<NewItem> {
    // Fixed ids keep two synced devices from holding the sample library twice.
    const { createUuid } = createRandom(seed);
    const id = createUuid();
    const getPastTime = (days: number): number =>
        services.clock.getTime() - Math.round(days * millisecondsInDay);
    const {
        ageDays,
        daysInTrash,
        html,
        pictures: _pictures,
        text,
        topic,
        tags,
        ...fields
    } = sample;
    const content = html && sample.url ? await extractFragment(html, sample.url) : null;
    return {
        ...fields,
        ...(await writePictures(services, sample, id, createUuid)),
        id,
        title: sample.title ?? '',
        titleSource: sample.title ? 'page' : 'placeholder',
        language: 'en',
        createdAt: getPastTime(ageDays),
        deletedAt: daysInTrash === undefined ? null : getPastTime(daysInTrash),
        linkKey: sample.url && getLinkKey(sample.url),
        fetchedAt: sample.url ? getPastTime(ageDays) : null,
        bodyText: content?.text ?? text,
        blocks: content?.blocks,
        topic: { name: topic, source: 'auto' },
        tags: tags.map((label) => ({ label, source: 'auto' })),
    };
}

/** Adds the sample items and their pictures to an empty library. */
export async function writeSampleLibrary(services: PictureServices, store: Store): Promise<void> {
    const items = await Promise.all(
        SAMPLE_ITEMS.map((sample, index) => createItem(services, sample, index))
    );
    await store.write((transaction) => insertItems(transaction, items));
}
