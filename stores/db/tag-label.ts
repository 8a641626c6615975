import { type RowReader, selectValues } from './transaction';

/** Returns an SQL expression for the label that the oldest item with the key `keySql` has. */
export function selectTagLabel(keySql: string): string {
    return `(SELECT label FROM tags AS labels WHERE labels.label_key = ${keySql} AND is_removed = 0
             ORDER BY item_sort_key LIMIT 1)`;
}

/** Returns how the tag with `tagKey` is spelled, or `null` when no item has it. */
export async function getTagLabel(reader: RowReader, tagKey: string): Promise<string | null> {
    const sql = `SELECT ${selectTagLabel('?')} AS value`;
    const [label = null] = await selectValues<string | null>(reader, sql, [tagKey]);
    return label;
}
