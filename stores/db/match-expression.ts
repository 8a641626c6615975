import { type RowReader, selectValues } from './transaction';

/** `item_search` has a prefix index for each length up to this one. */
const MAX_INDEXED_PREFIX_LENGTH = 4;
const MAX_COMPLETION_COUNT = 16;

/** Keeps anything that a user types from being read as FTS5 syntax. */
function quoteTerm(term: string): string {
    return `"${term.replaceAll('"', '""')}"`;
}

/** Returns up to `limit` indexed terms that start with `prefix`, with one index seek for each. */
function getCompletions(reader: RowReader, prefix: string, limit: number): Promise<string[]> {
    return selectValues(
        reader,
        `WITH RECURSIVE terms (value) AS (
            SELECT (SELECT term FROM search_terms WHERE term >= ? LIMIT 1)
            UNION ALL
            SELECT (SELECT term FROM search_terms WHERE term >= value || char(1) LIMIT 1)
            FROM terms WHERE instr(value, ?) = 1 LIMIT ?)
         SELECT value FROM terms WHERE instr(value, ?) = 1`,
        [prefix, prefix, limit, prefix]
    );
}

/**
 * For a prefix without an index, FTS5 reads every match before it returns the first. It reads the
 * matches of whole terms only as far as a page needs them.
 */
async function createPrefixExpression(reader: RowReader, prefix: string): Promise<string> {
    const prefixExpression = `${quoteTerm(prefix)}*`;
    if ([...prefix].length <= MAX_INDEXED_PREFIX_LENGTH) return prefixExpression;
    const terms = await getCompletions(reader, prefix, MAX_COMPLETION_COUNT + 1);
    if (terms.length === 0 || terms.length > MAX_COMPLETION_COUNT) return prefixExpression;
    return `(${terms.map(quoteTerm).join(' OR ')})`;
}

/** Returns the FTS5 expression for rows that match each of `prefixes`; without any, for no row. */
export async function createMatchExpression(
    reader: RowReader,
    prefixes: readonly string[]
): Promise<string> {
    const expressions: string[] = [];
    for (const prefix of prefixes) expressions.push(await createPrefixExpression(reader, prefix));
    return `(${expressions.join(' AND ') || '""'})`;
}
