import escapeHtml from 'lodash/escape';
import type { SampleItem } from '@/dev/sample-library/sample-item';
import { SAMPLE_ITEMS } from '@/dev/sample-library/sample-items';
import type { PageFetcher, ResourceResponse } from '@/services/page-fetcher';
import { COVER_BOUNDS } from '@/utils/media-paths';
import { pictureNameSchema, renderPicture } from './render-picture';

const PICTURE_PATH_PATTERN = /^\/pictures\/(\w+)\.jpg$/;

function createPageHtml({ title, siteName, pictures, html = '' }: SampleItem): string {
    const coverTag = pictures
        ? `<meta property="og:image" content="/pictures/${pictures[0]}.jpg">`
        : '';
    return `<!doctype html><html lang="en"><head><title>${escapeHtml(title)}</title>
        <meta property="og:site_name" content="${escapeHtml(siteName)}">${coverTag}</head>
        <body><article>${html}</article></body></html>`;
}

async function getSampleResource(
    url: URL
): Promise<Pick<ResourceResponse, 'contentType' | 'bytes'>> {
    const item = SAMPLE_ITEMS.find((sample) => sample.url === url.href);
    if (item) {
        return {
            contentType: 'text/html; charset=utf-8',
            bytes: Buffer.from(createPageHtml(item)),
        };
    }
    const pictureName = pictureNameSchema.safeParse(PICTURE_PATH_PATTERN.exec(url.pathname)?.[1]);
    if (!pictureName.success) throw new Error(`No sample site serves ${url}.`);
    return {
        contentType: 'image/jpeg',
        bytes: await renderPicture(pictureName.data, COVER_BOUNDS),
    };
}

/** Answers `.example` URLs from the sample library, and passes the others to `networkFetcher`. */
export function addSampleSites(networkFetcher: PageFetcher): PageFetcher {
    return {
        async fetchResource(request) {
            const url = new URL(request.url);
            if (!url.hostname.endsWith('.example')) return networkFetcher.fetchResource(request);
            const { contentType, bytes } = await getSampleResource(url);
            return {
                status: 200,
                finalUrl: url.href,
                contentType,
                bytes: bytes.subarray(0, request.maxByteCount),
                isTruncated: bytes.length > request.maxByteCount,
            };
        },
    };
}
