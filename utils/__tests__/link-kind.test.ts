import { getLinkKind } from '@/utils/link-kind';

test.each([
    ['video', 'https://youtu.be/dQw4w9WgXcQ'],
    ['video', 'https://m.youtube.com/shorts/dQw4w9WgXcQ'],
    ['video', 'https://vimeo.com/76979871'],
    ['video', 'https://www.tiktok.com/@someone/video/123'],
    ['app', 'https://apps.apple.com/us/app/some-app/id123'],
    ['app', 'https://play.google.com/store/apps/details?id=com.example'],
    ['post', 'https://old.reddit.com/r/birds/comments/abc/title/'],
    ['post', 'https://www.reddit.com/r/birds/s/AbC'],
    ['post', 'https://news.ycombinator.com/item?id=1'],
    ['post', 'https://cooking.stackexchange.com/questions/1/title'],
    ['post', 'https://forum.example.com/t/title/123'],
    ['web', 'https://www.youtube.com/@channel'],
    ['web', 'https://vimeo.com/pricing'],
    ['web', 'https://www.reddit.com/r/birds/'],
    ['web', 'https://play.google.com/store/books/details?id=1'],
    ['web', 'https://youtube.com.example.com/watch?v=1'],
    ['web', 'https://example.com/?next=reddit.com/r/a/comments/1'],
])('the kind is %s for %s', (kind, url) => {
    expect(getLinkKind(url)).toBe(kind);
});
