import { getCoverRatio } from '@/components/item-card/cover-ratio';

function createCover(width: number, height: number) {
    return { path: 'cover.jpg', width, height };
}

test('a page’s image keeps its own ratio', () => {
    expect(getCoverRatio('web', createCover(600, 400))).toBe(1.5);
});

test('a page’s image is at most twice as wide as tall', () => {
    expect(getCoverRatio('web', createCover(1000, 100))).toBe(2);
});

test('a page’s image is at most 3:4 tall', () => {
    expect(getCoverRatio('web', createCover(100, 1000))).toBe(3 / 4);
});

test('a vertical video has a 16:9 cover', () => {
    expect(getCoverRatio('video', createCover(1080, 1920))).toBe(16 / 9);
});

test('a cover without a size has the ratio of a missing one', () => {
    expect(getCoverRatio('web', createCover(0, 0))).toBe(getCoverRatio('web', null));
});
