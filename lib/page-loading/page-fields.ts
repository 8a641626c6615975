import isMatch from 'lodash/isMatch';
import type { FieldValues } from '@/stores/db/field-groups';
import { readItemFields, writeItemFields } from '@/stores/db/item-fields';
import type { Transaction } from '@/stores/db/transaction';

/** Changes some fields of the `page` group. Without a difference it writes and syncs nothing. */
export async function updatePageFields(
    transaction: Transaction,
    itemId: string,
    changes: Partial<FieldValues<'page'>>
): Promise<void> {
    const [fields] = await readItemFields(transaction, [itemId], 'page');
    if (!fields || isMatch(fields, changes)) return;
    await writeItemFields(transaction, [itemId], 'page', { ...fields, ...changes });
}
