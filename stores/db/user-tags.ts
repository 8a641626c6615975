import { getLabelKey } from '@/utils/label-key';
import { writeTag } from './tags';
import { selectValues, type Transaction } from './transaction';

/** Adds a tag that the user typed or picked, spelled as the library already spells it. */
export async function addUserTag(
    transaction: Transaction,
    itemId: string,
    label: string
): Promise<void> {
    const [existingLabel] = await selectValues(
        transaction,
        'SELECT label AS value FROM tags WHERE label_key = ? AND is_removed = 0 ORDER BY label LIMIT 1',
        [getLabelKey(label)]
    );
    await writeTag(transaction, [itemId], { label: existingLabel ?? label, source: 'user' });
}

export function removeUserTag(
    transaction: Transaction,
    itemId: string,
    label: string
): Promise<void> {
    return writeTag(transaction, [itemId], { label, source: 'user', isRemoved: true });
}
