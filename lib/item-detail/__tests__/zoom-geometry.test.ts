import {
    getContainedSize,
    getMaxOffset,
    getZoomedOffset,
    getZoomScales,
} from '@/lib/item-detail/zoom-geometry';

const FRAME = { width: 400, height: 800 };

test('a double tap widens a long screenshot to the width of the frame', () => {
    const content = getContainedSize({ width: 1000, height: 20_000 }, FRAME);

    expect(content.width * getZoomScales(content, FRAME).doubleTap).toBe(FRAME.width);
});

test('content that is smaller than the frame cannot be moved', () => {
    expect(getMaxOffset(300, FRAME.height)).toBe(0);
});

test('the point under the fingers stays in position during a zoom', () => {
    const [offset, focus, factor] = [30, 100, 2];
    const distanceFromCenter = focus - offset;

    expect(getZoomedOffset(offset, focus, factor) + distanceFromCenter * factor).toBe(focus);
});
