import type { ComponentType, ReactElement } from 'react';

export interface PagerProps {
    /** The visible page. A change from outside moves the pager there without animation. */
    pageIndex: number;
    /** Called when a swipe has settled on another page. */
    onPageIndexChange(pageIndex: number): void;
    isSwipeEnabled?: boolean;
    /** One keyed element per page. Each fills the pager, which fills its parent. */
    children: ReactElement[];
    testID?: string;
}

/** Horizontal pages. A nested pager takes a swipe first and passes it on at its ends. */
export type Pager = ComponentType<PagerProps>;
