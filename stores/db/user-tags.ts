import { getLabelKey } from '@/utils/label-key';
import { getTagLabel } from './tag-label';
import { writeTag } from './tags';
import type { Transaction } from './transaction';

/** Adds a tag that the user typed or picked, spelled as the library already spells it. */
export async function addUserTag(
    transaction: Transaction,
    itemId: string,
    label: string
): Promise<void> {
    const existingLabel = await getTagLabel(transaction, getLabelKey(label));
    await writeTag(transaction, [itemId], { label: existingLabel ?? label, source: 'user' });
}

export function removeUserTag(
    transaction: Transaction,
    itemId: string,
    label: string
): Promise<void> {
    return writeTag(transaction, [itemId], { label, source: 'user', isRemoved: true });
}
