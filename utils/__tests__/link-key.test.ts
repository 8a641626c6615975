import { getLinkKey } from '@/utils/link-key';

test.each([
    ['https://example.com/a', 'https://example.com/a?utm_source=x&utm_medium=y'],
    ['https://example.com/a', 'https://example.com/a?fbclid=1'],
    ['https://example.com/a', 'http://www.EXAMPLE.com:80/a/'],
    ['https://example.com/a', 'https://example.com/a#section-2'],
    ['https://example.com/a', 'https://example.com/a#:~:text=a/b'],
    ['https://example.com/a', 'https://google.com/url?q=https%3A%2F%2Fexample.com%2Fa'],
    ['https://example.com', 'https://example.com/#/'],
    ['https://example.com/?a=1&b=2', 'https://example.com?b=2&gclid=3&a=1'],
    ['https://example.com/café', 'https://example.com/caf%c3%a9'],
    ['https://youtu.be/dQw4w9WgXcQ?si=abc', 'https://www.youtube.com/watch?v=dQw4w9WgXcQ'],
    ['https://youtube.com/shorts/dQw4w9WgXcQ', 'https://m.youtube.com/watch?t=9&v=dQw4w9WgXcQ'],
    ['https://twitter.com/a/status/1?s=20&t=x', 'https://x.com/a/status/1'],
])('%s and %s have one key', (firstUrl, secondUrl) => {
    expect(getLinkKey(firstUrl)).toBe(getLinkKey(secondUrl));
});

test.each([
    ['https://example.com/?id=1', 'https://example.com/?id=2'],
    ['https://example.com/#/inbox', 'https://example.com/#/sent'],
    ['https://example.com/#!inbox', 'https://example.com/#!sent'],
    ['https://example.com/a', 'https://example.com/A'],
    ['https://example.com/a%2Fb', 'https://example.com/a/b'],
    ['https://example.com/100%', 'https://example.com/200%'],
    ['https://example.com/a', 'https://example.com:8080/a'],
    ['https://example.com/a', 'https://blog.example.com/a'],
    ['https://example.com/?s=owl', 'https://example.com/?s=wren'],
    ['https://youtu.be/aaaaaaaaaaa', 'https://youtu.be/AAAAAAAAAAA'],
])('%s and %s have different keys', (firstUrl, secondUrl) => {
    expect(getLinkKey(firstUrl)).not.toBe(getLinkKey(secondUrl));
});
