/** The model: a log of what the users did, and the merge rules restated as checks against it. */
import assert from 'node:assert/strict';
import sortBy from 'lodash/sortBy';
import type { ItemView } from './library-view';

export type Field = keyof ItemView['fields'];

export interface FieldChange {
    field: Field;
    value: unknown;
    rank?: number;
}

export interface Write {
    id: number;
    url: string;
    author: string;
    time: number;
    /** The earlier writes to the item that the author had seen. */
    seenIds: number[];
    isUserEdit: boolean;
    changes: FieldChange[];
    /** The note text that the write edited or dismissed. */
    removedNote?: string | null;
    /** The author had the item's attachment on its disk. */
    hasAttachment: boolean;
}

export interface Model {
    writes: Write[];
    purges: { url: string; seenIds: number[] }[];
    /** Names that a rename, merge or deletion has applied to. */
    changedTopicNames: Set<string>;
}

interface Version extends FieldChange {
    writeId: number;
    order: [rank: number, time: number, counter: number];
}

const DEFAULT_VALUES: Partial<Record<Field, unknown>> = {
    archived: false,
    deleted: false,
    tag: false,
};

/** Returns the versions with the highest order. Several tie when only their authors differ. */
function getLatestVersions(versions: Version[]): Version[] {
    const latest = sortBy(versions, ['order.0', 'order.1', 'order.2']).at(-1);
    return versions.filter((version) => String(version.order) === String(latest?.order));
}

/** Orders each write of `field` by its time, but after the version that it replaced. */
function getVersions(writes: Write[], field: Field): Version[] {
    const versions: Version[] = [];
    for (const write of writes) {
        const change = write.changes.find((candidate) => candidate.field === field);
        if (!change) continue;
        const seenVersions = versions.filter((version) => write.seenIds.includes(version.writeId));
        const [seenRank, seenTime, seenCounter] = getLatestVersions(seenVersions)[0]?.order ?? [
            0, 0, 0,
        ];
        const { rank = 0 } = change;
        if (rank < seenRank) continue;
        const order: Version['order'] =
            write.time > seenTime ? [rank, write.time, 0] : [rank, seenTime, seenCounter + 1];
        versions.push({ ...change, writeId: write.id, order });
    }
    return versions;
}

function assertLatestValue(model: Model, writes: Write[], item: ItemView, field: Field): void {
    const versions = getVersions(writes, field).filter(({ writeId }) =>
        item.writeIds.includes(writeId)
    );
    const values = getLatestVersions(versions).map((version) => version.value);
    if (values.length === 0) values.push(DEFAULT_VALUES[field] ?? null);
    if (field === 'topic' && values.some((name) => model.changedTopicNames.has(String(name))))
        return;
    assert.ok(
        values.includes(item.fields[field]),
        `${field} of ${item.url} is ${item.fields[field]}, expected ${values.join(' or ')}`
    );
}

/** A note text stays visible until a write that saw it edits or dismisses it. */
function assertNotesKept(keptWrites: Write[], requiredWrites: Write[], item: ItemView): void {
    const visibleTexts: unknown[] = [item.fields.note, ...item.conflictingNotes];
    const removedTexts = new Set<unknown>(keptWrites.map((write) => write.removedNote));
    for (const write of keptWrites) {
        const text = write.changes.find((change) => change.field === 'note')?.value;
        if (!text) continue;
        if (removedTexts.has(text)) assert.ok(!visibleTexts.includes(text), `${text} came back`);
        else if (requiredWrites.includes(write))
            assert.ok(visibleTexts.includes(text), `${text} is lost`);
    }
}

/** Returns the user edits that no purge has seen. Seeing an edit covers its author's earlier ones. */
export function getUnpurgedEdits(model: Model, url: string): Write[] {
    const edits = model.writes.filter((write) => write.url === url && write.isUserEdit);
    const purgedEdits = edits.filter((edit) =>
        model.purges.some(({ seenIds }) => seenIds.includes(edit.id))
    );
    return edits.filter(
        (edit) =>
            !purgedEdits.some((purged) => purged.author === edit.author && purged.id >= edit.id)
    );
}

export function wasPurged(model: Model, url: string): boolean {
    return model.purges.some((purge) => purge.url === url);
}

function assertItem(model: Model, url: string, item: ItemView | undefined): void {
    const writes = model.writes.filter((write) => write.url === url);
    const unpurgedEdits = getUnpurgedEdits(model, url);
    assert.equal(item !== undefined, unpurgedEdits.length > 0, `Existence of ${url}`);
    if (!item) return;

    const requiredWrites = wasPurged(model, url) ? unpurgedEdits : writes;
    for (const id of requiredWrites.flatMap((write) => [write.id, ...write.seenIds])) {
        assert.ok(item.writeIds.includes(id), `Write ${id} to ${url} is lost`);
    }
    const keptWrites = writes.filter((write) => item.writeIds.includes(write.id));
    assertNotesKept(keptWrites, requiredWrites, item);
    for (const field of ['title', 'note', 'color', 'archived', 'topic', 'cover', 'tag'] as const) {
        assertLatestValue(model, writes, item, field);
    }

    const getChanges = (field: Field) =>
        keptWrites.filter((write) =>
            write.changes.some((change) => change.field === field && change.value)
        );
    if (!wasPurged(model, url)) {
        assertLatestValue(model, writes, item, 'deleted');
        assert.equal(item.fields.text !== null, getChanges('text').length > 0, `Text of ${url}`);
    } else if (item.fields.deleted) {
        const isUnseen = ({ id }: Write) =>
            model.purges.every(({ seenIds }) => !seenIds.includes(id));
        assert.ok(getChanges('deleted').some(isUnseen), `${url} came back into the trash`);
    }
}

export function assertExpectedState(model: Model, items: ItemView[]): void {
    for (const url of new Set(model.writes.map((write) => write.url))) {
        const matches = items.filter((item) => item.url === url);
        assert.ok(matches.length <= 1, `${url} has ${matches.length} items`);
        assertItem(model, url, matches[0]);
    }
}
