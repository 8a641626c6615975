import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { CompleteItem } from '@/stores/db/export-queries';
import { resolveItemIds } from '@/stores/db/import-queries';
import { findItemIdsByLinkKey } from '@/stores/db/item-queries';
import type { RowReader } from '@/stores/db/transaction';
import { getLinkKey } from '@/utils/link-key';
import { getItemDirectory, getMediaFileName } from '@/utils/media-paths';
import type { BackupRow } from './read-backup';

export interface MatchedRow extends BackupRow {
    /** The id of the library's item when `isSaved`, or else the id to restore under. */
    targetId: string;
    linkKey: string | null;
    isSaved: boolean;
}

/** Returns a UUID (version 8) that is the same for every restore and on every device. */
function deriveUuid(seed: string): string {
    const hex = bytesToHex(sha256(utf8ToBytes(seed)));
    return hex.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

/** A tombstone is permanent, so a purged item returns under an id derived from its own. */
async function findTarget(
    reader: RowReader,
    itemId: string,
    knownIds: ReadonlyMap<string, string | null>
): Promise<Pick<MatchedRow, 'targetId' | 'isSaved'>> {
    const currentId = knownIds.get(itemId);
    if (currentId !== null) return { targetId: currentId ?? itemId, isSaved: Boolean(currentId) };
    const nextId = deriveUuid(itemId);
    return findTarget(reader, nextId, await resolveItemIds(reader, [nextId]));
}

/** Finds each row's item in the library, or earlier in `rows`, by its id or its link. */
export async function matchBackupRows(
    reader: RowReader,
    rows: readonly BackupRow[]
): Promise<MatchedRow[]> {
    const linkKeys = rows.map(({ item }) =>
        item.isLink && item.url ? getLinkKey(item.url) : null
    );
    const idsByLinkKey = await findItemIdsByLinkKey(
        reader,
        linkKeys.flatMap((linkKey) => linkKey ?? [])
    );
    const knownIds = await resolveItemIds(
        reader,
        rows.map((row) => row.item.id)
    );
    const matchedRows: MatchedRow[] = [];
    for (const [index, row] of rows.entries()) {
        const linkKey = linkKeys[index] ?? null;
        const linkItemId = linkKey && idsByLinkKey.get(linkKey);
        const target = linkItemId
            ? { targetId: linkItemId, isSaved: true }
            : await findTarget(reader, row.item.id, knownIds);
        matchedRows.push({ ...row, ...target, linkKey });
        knownIds.set(row.item.id, target.targetId);
        if (linkKey) idsByLinkKey.set(linkKey, target.targetId);
    }
    return matchedRows;
}

/**
 * Returns where the backup's file `path` is restored to. Under a new item id it gets a new name,
 * because sync deletes the files of a purged item by their names.
 */
export function getRestoredPath({ item, targetId }: MatchedRow, path: string): string {
    const fileName = getMediaFileName(path);
    const restoredName =
        targetId === item.id
            ? fileName
            : fileName.replace(/^[^.]+/, deriveUuid(targetId + fileName));
    return `${getItemDirectory(targetId)}/${restoredName}`;
}

/** Returns the row's item with the id and paths that it has in this library. */
export function createRestoredItem(row: MatchedRow): CompleteItem & { linkKey: string | null } {
    const { item, targetId, linkKey } = row;
    return {
        ...item,
        id: targetId,
        linkKey,
        cover: item.cover && { ...item.cover, path: getRestoredPath(row, item.cover.path) },
        attachments: item.attachments.map(({ id, localPath, thumbnailPath, ...attachment }) => ({
            ...attachment,
            id: targetId === item.id ? id : deriveUuid(targetId + id),
            localPath: getRestoredPath(row, localPath),
            thumbnailPath: thumbnailPath && getRestoredPath(row, thumbnailPath),
        })),
    };
}
