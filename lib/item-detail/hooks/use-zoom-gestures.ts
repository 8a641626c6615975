import {
    type ComposedGesture,
    usePanGesture,
    usePinchGesture,
    useSimultaneousGestures,
    useTapGesture,
} from 'react-native-gesture-handler';
import {
    clamp,
    type SharedValue,
    useSharedValue,
    withDecay,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
    getMaxOffset,
    getZoomedOffset,
    getZoomScales,
    type Size,
} from '@/lib/item-detail/zoom-geometry';

const MIN_PINCH_SCALE = 0.7;
const TAP_MAX_DISTANCE = 12;
const DISMISS_START_DISTANCE = 16;
const DISMISS_DISTANCE = 120;

export interface ZoomOptions {
    frame: Size;
    /** The size of the content at scale 1. */
    content: Size;
    isZoomed: boolean;
    onZoomChange(isZoomed: boolean): void;
    onDismiss(): void;
}

interface Zoom {
    gesture: ComposedGesture;
    scale: SharedValue<number>;
    offsetX: SharedValue<number>;
    offsetY: SharedValue<number>;
}

/** Pinch and double tap zoom. A drag moves zoomed content; otherwise a vertical drag dismisses. */
export function useZoomGestures(options: ZoomOptions): Zoom {
    const { frame, content, isZoomed, onZoomChange, onDismiss } = options;
    const scales = getZoomScales(content, frame);
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    function getMaxOffsets(atScale: number): { x: number; y: number } {
        'worklet';
        return {
            x: getMaxOffset(content.width * atScale, frame.width),
            y: getMaxOffset(content.height * atScale, frame.height),
        };
    }

    function animateZoom(targetScale: number, x: number, y: number): void {
        'worklet';
        const max = getMaxOffsets(targetScale);
        scale.set(withTiming(targetScale));
        offsetX.set(withTiming(clamp(x, -max.x, max.x)));
        offsetY.set(withTiming(clamp(y, -max.y, max.y)));
        scheduleOnRN(onZoomChange, targetScale > 1);
    }

    const pinch = usePinchGesture({
        onUpdate: ({ scaleChange, focalX, focalY }) => {
            'worklet';
            const newScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, scales.max);
            const factor = newScale / scale.get();
            scale.set(newScale);
            offsetX.set(getZoomedOffset(offsetX.get(), focalX - frame.width / 2, factor));
            offsetY.set(getZoomedOffset(offsetY.get(), focalY - frame.height / 2, factor));
        },
        onDeactivate: () => {
            'worklet';
            animateZoom(Math.max(1, scale.get()), offsetX.get(), offsetY.get());
        },
    });

    const doubleTap = useTapGesture({
        numberOfTaps: 2,
        maxDistance: TAP_MAX_DISTANCE,
        onActivate: ({ x, y }) => {
            'worklet';
            animateZoom(
                isZoomed ? 1 : scales.doubleTap,
                getZoomedOffset(0, x - frame.width / 2, scales.doubleTap),
                getZoomedOffset(0, y - frame.height / 2, scales.doubleTap)
            );
        },
    });

    const move = usePanGesture({
        enabled: isZoomed,
        maxPointers: 1,
        onUpdate: ({ changeX, changeY }) => {
            'worklet';
            const max = getMaxOffsets(scale.get());
            offsetX.set(clamp(offsetX.get() + changeX, -max.x, max.x));
            offsetY.set(clamp(offsetY.get() + changeY, -max.y, max.y));
        },
        onDeactivate: ({ velocityX, velocityY, canceled }) => {
            'worklet';
            if (canceled) return;
            const max = getMaxOffsets(scale.get());
            offsetX.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
            offsetY.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
        },
    });

    const dismiss = usePanGesture({
        enabled: !isZoomed,
        maxPointers: 1,
        activeOffsetY: [-DISMISS_START_DISTANCE, DISMISS_START_DISTANCE],
        // A horizontal drag belongs to the pager.
        failOffsetX: [-DISMISS_START_DISTANCE, DISMISS_START_DISTANCE],
        onUpdate: ({ translationY }) => {
            'worklet';
            offsetY.set(translationY);
        },
        onDeactivate: ({ translationY, canceled }) => {
            'worklet';
            if (!canceled && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
            else offsetY.set(withTiming(0));
        },
    });

    const gesture = useSimultaneousGestures(pinch, doubleTap, move, dismiss);
    return { gesture, scale, offsetX, offsetY };
}
