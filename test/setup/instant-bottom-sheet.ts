import noop from 'lodash/noop';
import { type ReactNode, type Ref, useImperativeHandle } from 'react';

interface InstantBottomSheetProps {
    ref: Ref<{ snapToIndex(): void; forceClose(): void }>;
    onClose(): void;
    children: ReactNode;
}

/** A sheet without animation. The library's own mock never reports that it has closed. */
export function InstantBottomSheet({ ref, onClose, children }: InstantBottomSheetProps): ReactNode {
    useImperativeHandle(ref, () => ({ snapToIndex: noop, forceClose: onClose }));
    return children;
}
