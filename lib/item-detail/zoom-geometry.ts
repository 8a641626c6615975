export interface Size {
    width: number;
    height: number;
}

const MIN_DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE_FACTOR = 2;

/** Returns the size of `image` when it is scaled to fit inside `frame`. */
export function getContainedSize(image: Size, frame: Size): Size {
    if (image.width <= 0 || image.height <= 0) return frame;
    const scale = Math.min(frame.width / image.width, frame.height / image.height);
    return { width: image.width * scale, height: image.height * scale };
}

/** A double tap at least fills `frame`, so that a long screenshot or a panorama is legible. */
export function getZoomScales(content: Size, frame: Size): { doubleTap: number; max: number } {
    const fillScale = Math.max(frame.width / content.width, frame.height / content.height);
    const doubleTap = Math.max(MIN_DOUBLE_TAP_SCALE, fillScale);
    return { doubleTap, max: doubleTap * MAX_SCALE_FACTOR };
}

/** Returns how far centered content can move along one axis before its edge enters the frame. */
export function getMaxOffset(contentLength: number, frameLength: number): number {
    'worklet';
    return Math.max(0, (contentLength - frameLength) / 2);
}

/** Returns the offset that keeps `focus` in position while the scale is multiplied by `factor`. */
export function getZoomedOffset(offset: number, focus: number, factor: number): number {
    'worklet';
    return focus + (offset - focus) * factor;
}
