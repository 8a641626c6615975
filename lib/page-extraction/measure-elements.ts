import { forEachSliced } from './for-each-sliced';
import type { PageDocument } from './page-document';

/** A block's unlinked text counts as prose beyond this length, which labels rarely reach. */
const LABEL_LENGTH = 30;

/** Updates `textLength`, `linkLength` and `proseLength`, leaving out excluded elements. */
export async function measureElements({ elements }: PageDocument): Promise<void> {
    await forEachSliced(elements, (element) => {
        if (element.parent?.isExcluded) element.isExcluded = true;
        const textLength = element.isExcluded ? 0 : element.ownTextLength;
        const linkLength = element.isExcluded ? 0 : element.ownLinkLength;
        element.textLength = textLength;
        element.linkLength = linkLength;
        element.proseLength = Math.max(0, textLength - linkLength - LABEL_LENGTH);
    });
    // In reverse document order, an element is complete before it is added to its parent.
    await forEachSliced(elements.slice().reverse(), (element) => {
        const { parent } = element;
        if (parent === null) return;
        parent.textLength += element.textLength;
        parent.linkLength += element.linkLength;
        parent.proseLength += element.proseLength;
    });
}
