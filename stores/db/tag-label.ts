import { type RowReader, selectValues } from './transaction';

/** Returns how the tag with `tagKey` is spelled, or `null` when no item has it. */
export async function getTagLabel(reader: RowReader, tagKey: string): Promise<string | null> {
    const [label = null] = await selectValues<string>(
        reader,
        'SELECT label AS value FROM tags WHERE label_key = ? AND is_removed = 0 LIMIT 1',
        [tagKey]
    );
    return label;
}
