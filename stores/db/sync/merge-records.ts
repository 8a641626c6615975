/**
 * The merge rules, as pure functions. Devices that have received the same records hold the same
 * state, whatever the order of arrival.
 */
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { type FieldVersion, isLongTextGroup } from '@/stores/db/field-versions';
import {
    type ItemFields,
    type ItemRecord,
    type ItemState,
    type NoteVersions,
    SYNCED_GROUPS,
    type Tombstone,
    type TopicRecord,
    type Versioned,
} from './sync-records';
import { containsAllEdits, containsEdit, mergeVectors } from './version-vector';

function isNewerVersion(candidate: FieldVersion, current: FieldVersion): boolean {
    if (candidate.rank !== current.rank) return candidate.rank > current.rank;
    return candidate.clock > current.clock;
}

/**
 * Returns the version with the higher rank, then clock value. A device can repeat a clock value
 * after a purge has erased its earlier version; the JSON of the values then decides.
 */
export function pickVersion<Version extends Versioned<unknown>>(
    local: Version,
    remote: Version
): Version {
    if (isNewerVersion(remote, local)) return remote;
    if (isNewerVersion(local, remote)) return local;
    return JSON.stringify(remote.value) > JSON.stringify(local.value) ? remote : local;
}

/** The first of two saves of one link keeps its URL and creation time. */
function pickOrigin(
    local: ItemFields['origin'],
    remote: ItemFields['origin']
): ItemFields['origin'] {
    if (local.value.createdAt === remote.value.createdAt) return pickVersion(local, remote);
    return local.value.createdAt < remote.value.createdAt ? local : remote;
}

function mergeFields(local: ItemFields, remote: ItemFields): ItemFields {
    const merged = { ...remote, ...local };
    for (const group of SYNCED_GROUPS) {
        const localVersion: Versioned<unknown> | undefined = local[group];
        const remoteVersion: Versioned<unknown> | undefined = remote[group];
        if (!localVersion || !remoteVersion) continue;
        // A merge does not load the local long texts, so only their versions can be compared.
        const isRemoteNewer = isLongTextGroup(group)
            ? isNewerVersion(remoteVersion, localVersion)
            : pickVersion(localVersion, remoteVersion) === remoteVersion;
        if (isRemoteNewer) Object.assign(merged, { [group]: remoteVersion });
    }
    return { ...merged, origin: pickOrigin(local.origin, remote.origin) };
}

function mergeTags(local: ItemState['tags'], remote: ItemState['tags']): ItemState['tags'] {
    const tagsByKey = new Map(local.map((tag) => [tag.value.labelKey, tag]));
    for (const tag of remote) {
        const localTag = tagsByKey.get(tag.value.labelKey);
        tagsByKey.set(tag.value.labelKey, localTag ? pickVersion(localTag, tag) : tag);
    }
    return [...tagsByKey.values()];
}

/** Keeps each text unless one side knows its edit and no longer holds it. */
function mergeNoteVersions(local: NoteVersions, remote: NoteVersions): NoteVersions {
    const keptTexts = local.texts.filter(
        (entry) =>
            !containsEdit(remote.edits, entry.replicaId, entry.editNumber) ||
            remote.texts.some((remoteEntry) => isEqual(remoteEntry, entry))
    );
    const addedTexts = remote.texts.filter(
        (entry) => !containsEdit(local.edits, entry.replicaId, entry.editNumber)
    );
    return {
        edits: mergeVectors(local.edits, remote.edits),
        texts: sortBy([...keptTexts, ...addedTexts], ['replicaId', 'editNumber']),
    };
}

function mergeItemStates(local: ItemState, remote: ItemState): ItemState {
    return {
        id: local.id,
        edits: mergeVectors(local.edits, remote.edits),
        fields: mergeFields(local.fields, remote.fields),
        tags: mergeTags(local.tags, remote.tags),
        noteVersions: mergeNoteVersions(local.noteVersions, remote.noteVersions),
    };
}

function mergeTombstones(local: Tombstone | null, remote: Tombstone | null): Tombstone | null {
    if (!local || !remote) return local ?? remote;
    const { trashClock } = local.trashClock > remote.trashClock ? local : remote;
    return { edits: mergeVectors(local.edits, remote.edits), trashClock };
}

/**
 * Returns what `tombstone` leaves of the record's item: nothing, unless the item has a user edit
 * that no purge has seen. Such an item stays, without the move to the trash that led to the purge.
 */
export function applyTombstone(record: ItemRecord, tombstone: Tombstone | null): ItemState | null {
    const { item } = record;
    if (!item || !tombstone || isEqual(record.tombstone, tombstone)) return item;
    if (containsAllEdits(tombstone.edits, item.edits)) return null;
    const { deleted } = item.fields;
    if (deleted && deleted.clock > tombstone.trashClock) return item;
    return { ...item, fields: omit(item.fields, 'deleted') };
}

/** The result keeps the local item's id, which differs between two saves of one link. */
export function mergeItemRecords(local: ItemRecord, remote: ItemRecord): ItemRecord {
    const tombstone = mergeTombstones(local.tombstone, remote.tombstone);
    const localItem = applyTombstone(local, tombstone);
    const remoteItem = applyTombstone(remote, tombstone);
    const item =
        localItem && remoteItem
            ? mergeItemStates(localItem, remoteItem)
            : (localItem ?? remoteItem);
    return { ...local, tombstone, item: item && { ...item, id: local.item?.id ?? item.id } };
}

export function mergeTopicRecords(local: TopicRecord, remote: TopicRecord): TopicRecord {
    return {
        ...local,
        name: pickVersion(local.name, remote.name),
        nameKeys: union(local.nameKeys, remote.nameKeys),
        successor:
            local.successor && remote.successor
                ? pickVersion(local.successor, remote.successor)
                : (local.successor ?? remote.successor),
    };
}
