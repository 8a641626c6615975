import { cleanLink } from '@/utils/clean-link';

const TARGET = 'https://example.com/a?id=1&page=2';
const ENCODED_TARGET = encodeURIComponent(TARGET);

test.each([
    `https://www.google.com/url?sa=t&q=&url=${ENCODED_TARGET}`,
    `https://www.google.co.uk/url?q=${ENCODED_TARGET}`,
    `https://l.facebook.com/l.php?u=${ENCODED_TARGET}&h=1`,
    `https://eur01.safelinks.protection.outlook.com/?url=${ENCODED_TARGET}`,
    `https://google.com/url?q=${encodeURIComponent(`https://out.reddit.com/x?url=${ENCODED_TARGET}`)}`,
])('returns the target of %s', (url) => {
    expect(cleanLink(url)).toBe(TARGET);
});

test.each([
    `https://www.google.com/search?q=${ENCODED_TARGET}`,
    `https://example.com/url?q=${ENCODED_TARGET}`,
    'https://www.google.com/url?q=javascript:alert(1)',
    'https://www.google.com/url?q=https%3A%2F%2F%',
])('keeps %s', (url) => {
    expect(cleanLink(url)).toBe(url);
});

test.each(['', 'example.com', 'javascript:alert(1)', 'file:///a', 'https://', 'https://a b/'])(
    'refuses %j',
    (input) => {
        expect(cleanLink(input)).toBeNull();
    }
);
