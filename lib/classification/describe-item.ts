import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import { truncateToTokenCount } from '@/lib/inference/token-count';
import type { Services } from '@/services/services';
import { getItemText } from '@/stores/db/item-queries';
import type { Item } from '@/stores/db/item-types';
import type { RowReader } from '@/stores/db/transaction';
import { getUrlHost } from '@/utils/url-host';

/** The start of a text shows its subject, and a short input keeps the inference fast. */
const MAX_TEXT_TOKEN_COUNT = 1000;
const MAX_FIELD_TOKEN_COUNT = 100;
const MAX_LABELED_IMAGE_COUNT = 4;

type ImageServices = Pick<Services, 'fileStore' | 'imageLabeler'>;

async function labelImages(
    { fileStore, imageLabeler }: ImageServices,
    { attachments }: Item
): Promise<string[]> {
    const labels = [];
    for (const { thumbnailPath, localPath, mime } of attachments.slice(
        0,
        MAX_LABELED_IMAGE_COUNT
    )) {
        const path = thumbnailPath ?? (mime.startsWith('image/') ? localPath : null);
        if (path) labels.push(...(await imageLabeler.labelImage(fileStore.getUri(path))));
    }
    return uniq(labels);
}

function formatField(
    name: string,
    value: string | null,
    maxTokenCount = MAX_FIELD_TOKEN_COUNT
): string {
    return value ? `${name}: ${truncateToTokenCount(value, maxTokenCount)}` : '';
}

/** Returns the text by which `item` is classified; '' when nothing is known about it. */
export async function describeItem(
    services: ImageServices,
    reader: RowReader,
    item: Item
): Promise<string> {
    const text = item.ocrText || (await getItemText(reader, item.id));
    // The labels of any screenshot are "screenshot" and "document".
    const isDescribedByText = item.kind === 'screenshot' && Boolean(text);
    const imageLabels = isDescribedByText ? [] : await labelImages(services, item);
    const source = compact([item.siteName ?? getUrlHost(item.url), item.community, item.developer]);
    return compact([
        formatField('Title', item.title),
        formatField('Source', source.join(', ')),
        formatField('Note', item.note),
        formatField('The picture shows', imageLabels.join(', ')),
        formatField('Text', text, MAX_TEXT_TOKEN_COUNT),
    ]).join('\n');
}
