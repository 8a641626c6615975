import clamp from 'lodash/clamp';
import {
    type PointerEvent,
    type ReactElement,
    type TransitionEvent,
    useRef,
    useState,
} from 'react';
import type { PagerProps } from '@/services/pager';

const DRAG_START_DISTANCE = 8;
const PAGE_CHANGE_DISTANCE = 50;
const SETTLE_TRANSITION = 'transform 200ms ease-out';

interface Gesture {
    startX: number;
    startY: number;
    isDragging: boolean;
}

function getTransform(pageIndex: number, dragDistance: number): string {
    return `translateX(calc(${-100 * pageIndex}% + ${dragDistance}px))`;
}

/** Pages that follow a touch or mouse drag. The class names are in public/preview.css. */
export function BrowserPager({
    pageIndex,
    onPageIndexChange,
    isSwipeEnabled = true,
    children,
    testID,
}: PagerProps): ReactElement {
    const gestureRef = useRef<Gesture | null>(null);
    const [dragDistance, setDragDistance] = useState(0);
    /** The page that the track is sliding to after a drag. */
    const [settlingIndex, setSettlingIndex] = useState<number | null>(null);

    const getTargetIndex = (distance: number): number => pageIndex - Math.sign(distance);
    const hasTargetPage = (distance: number): boolean => getTargetIndex(distance) in children;

    function startGesture({ clientX, clientY }: PointerEvent): void {
        if (!isSwipeEnabled) return;
        gestureRef.current = { startX: clientX, startY: clientY, isDragging: false };
    }

    function moveGesture(event: PointerEvent): void {
        const gesture = gestureRef.current;
        if (!gesture || event.buttons === 0) return;
        const distance = event.clientX - gesture.startX;
        if (!gesture.isDragging) {
            const verticalDistance = Math.abs(event.clientY - gesture.startY);
            if (Math.abs(distance) < Math.max(DRAG_START_DISTANCE, verticalDistance)) return;
            // At either end the event bubbles on, and an enclosing pager takes the drag.
            if (!hasTargetPage(distance)) return;
            gesture.isDragging = true;
            event.currentTarget.setPointerCapture(event.pointerId);
        }
        event.stopPropagation();
        getSelection()?.removeAllRanges();
        if (settlingIndex !== null) return;
        // Stopping short of the next page leaves a distance for the transition to cover.
        const maxDistance = event.currentTarget.clientWidth - 1;
        setDragDistance(hasTargetPage(distance) ? clamp(distance, -maxDistance, maxDistance) : 0);
    }

    function endGesture(): void {
        gestureRef.current = null;
        if (dragDistance === 0) return;
        const isPageChanged = Math.abs(dragDistance) >= PAGE_CHANGE_DISTANCE;
        setSettlingIndex(isPageChanged ? getTargetIndex(dragDistance) : pageIndex);
        setDragDistance(0);
    }

    function finishSettling(event: TransitionEvent): void {
        if (event.target !== event.currentTarget || settlingIndex === null) return;
        setSettlingIndex(null);
        if (settlingIndex !== pageIndex) onPageIndexChange(settlingIndex);
    }

    return (
        // biome-ignore lint/a11y/noStaticElementInteractions: the pages hold their own controls.
        <div
            className="pager"
            data-testid={testID}
            onPointerDown={startGesture}
            onPointerMove={moveGesture}
            onPointerUp={endGesture}
            onPointerCancel={endGesture}
            onDragStart={(event) => event.preventDefault()}
        >
            <div
                className="pager-track"
                style={{
                    transform: getTransform(settlingIndex ?? pageIndex, dragDistance),
                    transition: settlingIndex === null ? 'none' : SETTLE_TRANSITION,
                }}
                onTransitionEnd={finishSettling}
            >
                {children.map((page, index) => (
                    <div
                        key={page.key}
                        className="pager-page"
                        aria-hidden={index !== pageIndex}
                        inert={index !== pageIndex}
                    >
                        {page}
                    </div>
                ))}
            </div>
        </div>
    );
}
