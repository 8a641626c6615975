export interface MediaType {
    category: 'image' | 'video';
    mimeType: string;
    /** Lowercase, without the dot. */
    extension: string;
}

/** The first extension of a MIME type is the one that a stored file gets. */
const MIME_TYPES_BY_EXTENSION = new Map([
    ['jpg', 'image/jpeg'],
    ['jpeg', 'image/jpeg'],
    ['png', 'image/png'],
    ['gif', 'image/gif'],
    ['webp', 'image/webp'],
    ['heic', 'image/heic'],
    ['heif', 'image/heif'],
    ['avif', 'image/avif'],
    ['bmp', 'image/bmp'],
    ['tiff', 'image/tiff'],
    ['tif', 'image/tiff'],
    ['dng', 'image/x-adobe-dng'],
    ['mp4', 'video/mp4'],
    ['mov', 'video/quicktime'],
    ['m4v', 'video/x-m4v'],
    ['webm', 'video/webm'],
    ['mkv', 'video/x-matroska'],
    ['3gp', 'video/3gpp'],
]);

/**
 * Returns the type of an image or video file, or `null` for any other file. Source apps also
 * declare `image/*` or `application/octet-stream`, so the extension of `fileName` is the fallback.
 */
export function getMediaType(declaredMimeType: string | null, fileName: string): MediaType | null {
    const declaredType = declaredMimeType?.toLowerCase() ?? '';
    const fileExtension = /\.([a-z\d]{1,5})$/.exec(fileName.toLowerCase())?.[1];
    const knownTypes = [...MIME_TYPES_BY_EXTENSION];
    const [extension, mimeType] = knownTypes.find(([, type]) => type === declaredType) ??
        knownTypes.find(([candidate]) => candidate === fileExtension) ?? [
            fileExtension ?? 'bin',
            declaredType,
        ];
    if (mimeType.startsWith('image/')) return { category: 'image', mimeType, extension };
    if (mimeType.startsWith('video/')) return { category: 'video', mimeType, extension };
    return null;
}
