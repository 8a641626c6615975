import { type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { flushSync } from 'react-dom';
import type { PagerProps } from '@/services/pager';

const DRAG_START_DISTANCE = 8;
const PAGE_CHANGE_DISTANCE = 50;
const SETTLE_DURATION_MS = 200;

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
    const trackRef = useRef<HTMLDivElement>(null);
    const gestureRef = useRef<Gesture | null>(null);
    const [dragDistance, setDragDistance] = useState(0);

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
        setDragDistance(hasTargetPage(distance) ? distance : 0);
    }

    async function endGesture(event: PointerEvent): Promise<void> {
        const gesture = gestureRef.current;
        gestureRef.current = null;
        if (!gesture?.isDragging) return;
        const distance = event.type === 'pointerup' ? event.clientX - gesture.startX : 0;
        const isPageChanged = Math.abs(distance) >= PAGE_CHANGE_DISTANCE && hasTargetPage(distance);
        const targetIndex = isPageChanged ? getTargetIndex(distance) : pageIndex;

        const keyframe = { transform: getTransform(targetIndex, 0) };
        const timing = { duration: SETTLE_DURATION_MS, easing: 'ease-out' };
        await trackRef.current?.animate(keyframe, timing).finished;
        // Rendering before the next paint keeps the previous page from showing for one frame.
        flushSync(() => {
            setDragDistance(0);
            if (isPageChanged) onPageIndexChange(targetIndex);
        });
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
                ref={trackRef}
                className="pager-track"
                style={{ transform: getTransform(pageIndex, dragDistance) }}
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
