import { forEachSliced } from './for-each-sliced';
import type { PageElement } from './page-document';

/** A block's unlinked text counts as prose beyond this length, which labels rarely reach. */
const LABEL_LENGTH = 30;

/**
 * Updates `textLength`, `linkLength` and `proseLength` of `elements`, which are in document order.
 * Returns those that are neither excluded nor inside an excluded element.
 */
export async function measureElements(elements: PageElement[]): Promise<PageElement[]> {
    const remainingElements: PageElement[] = [];
    await forEachSliced(elements, (element) => {
        if (element.isExcluded || element.parent?.isExcluded) {
            element.isExcluded = true;
            return;
        }
        const { ownTextLength, ownLinkLength } = element;
        const proseLength = ownTextLength - ownLinkLength - LABEL_LENGTH;
        element.textLength = ownTextLength;
        element.linkLength = ownLinkLength;
        element.proseLength = Math.max(0, proseLength);
        remainingElements.push(element);
    });
    // In reverse document order, an element is complete before it is added to its parent.
    await forEachSliced(remainingElements.slice().reverse(), (element) => {
        const { parent } = element;
        if (parent === null || element.textLength === 0) return;
        parent.textLength += element.textLength;
        parent.linkLength += element.linkLength;
        parent.proseLength += element.proseLength;
    });
    return remainingElements;
}
