import { isScreenshot } from '@/lib/capture/is-screenshot';

const FILE = { fileName: 'file-0.png' };
const PHOTO_SIZE = { width: 4032, height: 3024 };
const SCREEN_SIZE = { width: 1000, height: 2222 };

test('a flagged image of any size is a screenshot', () => {
    expect(isScreenshot({ ...FILE, isScreenshot: true }, PHOTO_SIZE, SCREEN_SIZE)).toBe(true);
});

test('an image that the system named a screenshot is one', () => {
    const file = { ...FILE, originalName: 'Screenshot_20270111-052000.png' };

    expect(isScreenshot(file, PHOTO_SIZE, SCREEN_SIZE)).toBe(true);
});

test.each([SCREEN_SIZE, { width: 2222, height: 1000 }])(
    "an image of this device's screen size %j is a screenshot",
    (size) => {
        expect(isScreenshot(FILE, size, SCREEN_SIZE)).toBe(true);
    }
);

test("an image of another phone's screen size is a screenshot", () => {
    expect(isScreenshot(FILE, { width: 2556, height: 1179 }, SCREEN_SIZE)).toBe(true);
});

test.each([PHOTO_SIZE, { width: 1920, height: 1080 }])('an image of %j is a photo', (size) => {
    expect(isScreenshot(FILE, size, SCREEN_SIZE)).toBe(false);
});
