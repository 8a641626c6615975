import { getQueryParameter, type WebUrl } from './web-url';

const YOUTUBE_HOST_PATTERN = /^((m|music)\.)?youtube(-nocookie)?\.com$/;
const VIDEO_PATH_PATTERN = /^\/(?:shorts|embed|live|v)\/(?!videoseries)([\w-]+)/;

/** Returns the video id that any of YouTube's URL forms names, or `null` for another URL. */
export function getYoutubeVideoId({ host, path, query }: WebUrl): string | null {
    if (host === 'youtu.be') return path.split('/')[1] || null;
    if (!YOUTUBE_HOST_PATTERN.test(host)) return null;
    if (path === '/watch' || path === '/watch/') return getQueryParameter(query, 'v') || null;
    return VIDEO_PATH_PATTERN.exec(path)?.[1] ?? null;
}
