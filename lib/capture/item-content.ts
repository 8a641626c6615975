/** Turns what a share holds into the fields of one item. */
import type { NewItem } from '@/stores/db/insert-items';
import type { InboxManifest } from '@/utils/inbox-manifest';
import { getLinkKey } from '@/utils/link-key';
import { getLinkKind } from '@/utils/link-kind';
import type { SharedMedia } from './copy-shared-media';
import { interpretText, isTitleLike, type SharedLink, type SharedText } from './interpret-text';

const MAX_TEXT_TITLE_LENGTH = 80;
const MAX_SUBJECT_TITLE_LENGTH = 200;

export type ItemContent = Omit<NewItem, 'id' | 'language' | 'createdAt'>;

/** Returns `null` when the share holds neither text nor media. */
export function createItemContent(
    manifest: InboxManifest,
    media: readonly SharedMedia[]
): ItemContent | null {
    const { sharedText, subject } = readText(manifest);
    const subjectTitle = createTitle(subject, MAX_SUBJECT_TITLE_LENGTH);
    const [firstMedia] = media;
    // Source apps add one preview image to a link. A screenshot or several photos are the content.
    const hasOnlyPreviewImage = media.length === 1 && firstMedia?.kind === 'photo';
    if (sharedText?.type === 'link' && (!firstMedia || hasOnlyPreviewImage)) {
        return { ...createLinkContent(sharedText, subjectTitle), cover: firstMedia?.thumbnail };
    }
    if (firstMedia) return createMediaContent(media, sharedText, subjectTitle);
    if (sharedText?.type !== 'text') return null;
    return {
        kind: 'text',
        title: subjectTitle || createTextTitle(sharedText.bodyText),
        titleSource: subjectTitle ? 'sharedText' : 'placeholder',
        bodyText: sharedText.bodyText,
        url: sharedText.sourceUrl,
    };
}

/** A subject without text or files is itself the shared text. */
function readText(manifest: InboxManifest): { sharedText: SharedText | null; subject: string } {
    const sharedText = interpretText(manifest);
    const subject = manifest.subject?.trim() ?? '';
    const hasFiles = manifest.files.length + manifest.failedFileCount > 0;
    if (sharedText || hasFiles) return { sharedText, subject };
    return { sharedText: interpretText({ text: subject }), subject: '' };
}

function createLinkContent({ url, caption }: SharedLink, subject: string): ItemContent {
    const link = { kind: getLinkKind(url), url, linkKey: getLinkKey(url) };
    if (caption !== '' && subject === '' && isTitleLike(caption)) {
        return { ...link, title: caption, titleSource: 'sharedText' };
    }
    const note = caption === subject ? null : caption;
    return { ...link, title: subject || url, titleSource: 'placeholder', note };
}

function createMediaContent(
    media: readonly SharedMedia[],
    sharedText: SharedText | null,
    subject: string
): ItemContent {
    const kinds = new Set(media.map(({ kind }) => kind));
    const [kind = 'photo'] = kinds.size === 1 ? kinds : [];
    // Some galleries and file managers pass a file's name as the subject.
    const isFileName = media.some(({ originalName }) => originalName === subject);
    const title = isFileName ? '' : subject;
    const videoName = kind === 'video' ? media[0]?.originalName?.replace(/\.\w+$/, '') : null;
    return {
        kind,
        title: title || videoName || '',
        titleSource: title ? 'sharedText' : 'placeholder',
        url: sharedText?.type === 'link' ? sharedText.url : sharedText?.sourceUrl,
        note: sharedText?.type === 'link' ? sharedText.caption : sharedText?.bodyText,
        cover: media.find(({ thumbnail }) => thumbnail)?.thumbnail,
        attachments: media.map(({ attachment }) => attachment),
    };
}

/** Returns the placeholder title of a text item. */
export function createTextTitle(bodyText: string): string {
    return createTitle(bodyText, MAX_TEXT_TITLE_LENGTH);
}

/** Returns the first line of `text`, cut to `maxLength` code points. */
function createTitle(text: string, maxLength: number): string {
    const [firstLine = ''] = text.slice(0, 2 * maxLength + 2).split(/[\r\n]/);
    const codePoints = [...firstLine.trim()];
    if (codePoints.length <= maxLength) return codePoints.join('');
    return `${codePoints.slice(0, maxLength).join('').trimEnd()}…`;
}
