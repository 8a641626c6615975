import { millisecondsInDay } from 'date-fns/constants';
import upperFirst from 'lodash/upperFirst';
import type { NewItem } from '@/stores/db/insert-items';
import type { Cover } from '@/stores/db/item-types';
import { ITEM_COLORS } from '@/utils/item-colors';
import { getLinkKey } from '@/utils/link-key';
import { GRID_THUMBNAIL_BOUNDS } from '@/utils/media-paths';
import { getThumbnailLayout } from '@/utils/thumbnail-layout';
import { getPictureSize, type PictureName } from './pictures/pictures';
import { createRandom, type Random } from './random';
import type { SampleItem } from './sample-item';
import { SAMPLE_ITEMS } from './sample-items';
import { createVocabulary, type Vocabulary } from './vocabulary';

const TIME_SPAN_MS = 3 * 365 * millisecondsInDay;
const SHORT_TEXT_WORD_COUNT = 25;
const PARAGRAPH_WORD_COUNT = 80;
const TITLE_OPENINGS = [
    'A short guide to',
    'Notes on',
    'The case for',
    'What I learned about',
    'A history of',
    'Rethinking',
    'In praise of',
    'Ten questions about',
    'The trouble with',
    'A year of',
];
const TITLE_ENDINGS = [
    '',
    '',
    '',
    ' for beginners',
    ' on a budget',
    ', revisited',
    ' in pictures',
    ', explained',
    ' and why it matters',
    ' the slow way',
];

export interface GeneratorOptions {
    itemCount: number;
    /** The mean length of a page's text. Lengths are distributed exponentially. */
    meanWordCount: number;
    /** The newest item's save time. The others spread over the three years before it. */
    endTime: number;
    seed?: number;
}

/** Generated items share one file per picture, which lies outside the directory of any item. */
export function getSharedCover(name: PictureName): Cover {
    const { size } = getThumbnailLayout(getPictureSize(name), GRID_THUMBNAIL_BOUNDS);
    return { path: `generated-covers/${name}.jpg`, ...size };
}

function generateText(random: Random, vocabulary: Vocabulary, wordCount: number): string {
    const paragraphs: string[][] = [];
    for (let writtenCount = 0; writtenCount < wordCount;) {
        const length = Math.min(random.getInteger(6, 24), wordCount - writtenCount);
        const words = Array.from({ length }, () => vocabulary.drawWord(random));
        const paragraphIndex = Math.floor(writtenCount / PARAGRAPH_WORD_COUNT);
        paragraphs[paragraphIndex] ??= [];
        paragraphs[paragraphIndex].push(`${upperFirst(words.join(' '))}.`);
        writtenCount += length;
    }
    return paragraphs.map((sentences) => sentences.join(' ')).join('\n\n');
}

function generateLinkFields(random: Random, template: SampleItem, url: string): Partial<NewItem> {
    const subject = random.getElement(template.tags);
    return {
        title: `${random.getElement(TITLE_OPENINGS)} ${subject}${random.getElement(TITLE_ENDINGS)}`,
        titleSource: 'page',
        url,
        linkKey: getLinkKey(url),
        siteName: template.siteName,
        developer: template.developer,
        community: template.community,
    };
}

function generateAttachments(random: Random, covers: Cover[]): NewItem['attachments'] {
    return covers.map(({ path, ...size }) => ({
        id: random.createUuid(),
        localPath: path,
        thumbnailPath: path,
        mime: 'image/jpeg',
        ...size,
    }));
}

/**
 * Yields items newest first; equal options give equal items. Each takes its kind, topic and
 * pictures from a sample item, and needs no background job.
 */
export function* generateItems(options: GeneratorOptions): Generator<NewItem> {
    const { itemCount, meanWordCount, endTime, seed = 1 } = options;
    const random = createRandom(seed);
    const vocabulary = createVocabulary();
    const createText = (wordCount: number): string => generateText(random, vocabulary, wordCount);

    for (let index = 0; index < itemCount; index++) {
        const template = random.getElement(SAMPLE_ITEMS);
        const id = random.createUuid();
        const createdAt = endTime - Math.round((index * TIME_SPAN_MS) / itemCount);
        const covers = (template.pictures ?? []).map(getSharedCover);
        const pageWordCount = Math.ceil(-meanWordCount * Math.log(1 - random.getNumber(0, 1)));
        const bodyWordCount = template.text ? SHORT_TEXT_WORD_COUNT : pageWordCount;
        const labels = new Set([...template.tags, vocabulary.drawWord(random)]);
        yield {
            id,
            kind: template.kind,
            title: '',
            titleSource: 'placeholder',
            language: 'en',
            createdAt,
            ...(template.url
                ? {
                      ...generateLinkFields(random, template, `${template.url}/${id}`),
                      fetchedAt: createdAt,
                  }
                : { attachments: generateAttachments(random, covers) }),
            cover: covers[0],
            bodyText: template.html || template.text ? createText(bodyWordCount) : null,
            ocrText: template.ocrText ? createText(SHORT_TEXT_WORD_COUNT) : null,
            note: random.getBoolean(0.05) ? createText(SHORT_TEXT_WORD_COUNT) : null,
            topic: { name: template.topic, source: 'auto' },
            tags: [...labels].map((label) => ({ label, source: 'auto' })),
            color: random.getBoolean(0.2) ? random.getElement(ITEM_COLORS) : null,
            isArchived: random.getBoolean(0.1),
        };
    }
}
