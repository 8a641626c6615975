import { millisecondsInDay } from 'date-fns/constants';
import { getEntitlement, mergeEntitlement } from '@/stores/db/entitlement';
import {
    moveItemsToTrash,
    resaveItem,
    setItemNote,
    setItemsArchived,
    setItemsColor,
    setItemText,
    setItemTitle,
} from '@/stores/db/item-edits';
import { getItemIds } from '@/stores/db/item-lists';
import { getItemBlocks, getItemText } from '@/stores/db/item-queries';
import { getSettings, setSetting } from '@/stores/db/settings';
import { getSummary, setSummaryContent } from '@/stores/db/summaries';
import { dismissConflictingNote, getConflictingNotes } from '@/stores/db/sync/note-versions';
import { writeTag } from '@/stores/db/tags';
import { TEST_START_TIME } from '@/test/fakes/clock';
import { insertTestItem } from '@/test/insert-test-item';
import { openDevicePair, openPairWithItem } from '@/test/sync-device';

const YEAR_MS = 365 * millisecondsInDay;
const URL = 'https://site.example/figs';

describe('what syncs', () => {
    test('every field of an item', async () => {
        const { phone, tablet, itemId } = await openPairWithItem({
            kind: 'post',
            siteName: 'Forum',
            developer: 'Ada',
            community: 'r/figs',
            bodyText: 'Ripe in autumn',
            ocrText: 'Gate 4',
            note: 'For May',
            topic: { name: 'Food', source: 'user' },
            tags: [{ label: 'fig', source: 'auto' }],
            color: 'green',
            isArchived: true,
            readingPosition: 1 / 3,
        });

        expect(await tablet.getItem(itemId)).toEqual(await phone.getItem(itemId));
    });

    test('a page text that is longer than one line of a change file', async () => {
        const bodyText = 'Fig 🌳 '.repeat(60_000);
        const blocks = [{ type: 'paragraph' as const, spans: [{ text: bodyText }] }];

        const { tablet, itemId } = await openPairWithItem({ bodyText, blocks });

        expect(await getItemText(tablet.store, itemId)).toBe(bodyText);
        expect(await getItemBlocks(tablet.store, itemId)).toEqual(blocks);
    });

    test('a changed text, which search then finds', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem({ bodyText: 'Pear' });

        await phone.write(setItemText, itemId, 'Quince');
        await syncBoth();

        expect(await getItemIds(tablet.store, { searchTokens: ['quince'] })).toEqual([itemId]);
    });

    test('a summary', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem();
        const content = { points: ['One', 'Two'], isSampled: true, createdAt: 5 };

        await phone.write(setSummaryContent, itemId, content);
        await syncBoth();

        expect(await getSummary(tablet.store, itemId)).toEqual({ state: 'ready', content });
    });

    test('the position of a link that is saved again', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem({ createdAt: 1000 });
        const otherId = await insertTestItem(phone.store, { createdAt: 2000 });
        await syncBoth();

        await phone.write(resaveItem, itemId, 3000);
        await syncBoth();

        expect(await getItemIds(tablet.store, {})).toEqual([itemId, otherId]);
    });

    test('a setting', async () => {
        const { phone, tablet, syncBoth } = await openDevicePair();

        await phone.write(setSetting, 'autoOrganize', false);
        await syncBoth();

        expect(await getSettings(tablet.store)).toMatchObject({ autoOrganize: false });
    });

    test('the earliest trial start and the purchase', async () => {
        const { phone, tablet, syncBoth } = await openDevicePair();
        await phone.write(mergeEntitlement, { trialStart: 100 });
        await tablet.write(mergeEntitlement, { trialStart: 200, receipts: { a: 'purchased' } });

        await syncBoth();

        const expected = { trialStart: 100, receipts: { a: 'purchased' } };
        expect(await getEntitlement(phone.store)).toEqual(expected);
        expect(await getEntitlement(tablet.store)).toEqual(expected);
    });
});

describe('concurrent edits', () => {
    test('of different fields are both kept', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem();

        await phone.write(setItemsColor, [itemId], 'red');
        await tablet.write(setItemsArchived, [itemId], true);
        await syncBoth();

        expect(await phone.getItem(itemId)).toMatchObject({ color: 'red', isArchived: true });
    });

    test("keep the user's title against a later automatic one", async () => {
        const { phone, tablet, itemId, syncBoth, advanceClocks } = await openPairWithItem();

        await phone.write(setItemTitle, itemId, 'Mine', 'user');
        advanceClocks(1000);
        await tablet.write(setItemTitle, itemId, 'From the page', 'page');
        await syncBoth();

        expect(await tablet.getItem(itemId)).toMatchObject({ title: 'Mine' });
    });

    test('that add the same tag end as one tag', async () => {
        const { phone, tablet, itemId, syncBoth, advanceClocks } = await openPairWithItem();

        await phone.write(writeTag, [itemId], { label: 'slow food', source: 'user' });
        advanceClocks(1000);
        await tablet.write(writeTag, [itemId], { label: 'Slow-Food', source: 'user' });
        await syncBoth();

        expect(await phone.getItem(itemId)).toMatchObject({ tags: ['Slow-Food'] });
    });
});

describe('one link saved on two devices', () => {
    test("ends as one item with both sides' edits and the first creation time", async () => {
        const { phone, tablet, syncBoth, advanceClocks } = await openDevicePair();
        await insertTestItem(phone.store, { url: URL, createdAt: 1000, note: 'For May' });
        advanceClocks(1000);
        await insertTestItem(tablet.store, {
            url: `${URL}?utm_source=x`,
            createdAt: 2000,
            color: 'red',
        });

        await syncBoth();

        const expected = [
            { url: URL, createdAt: 1000, lastSavedAt: 2000, note: 'For May', color: 'red' },
        ];
        expect(await phone.getItems()).toMatchObject(expected);
        expect(await tablet.getItems()).toMatchObject(expected);
    });

    test('leaves the trash when the second save is later than the deletion', async () => {
        const { phone, tablet, syncBoth, advanceClocks } = await openDevicePair();
        await phone.write(moveItemsToTrash, [await insertTestItem(phone.store, { url: URL })]);
        advanceClocks(1000);
        await insertTestItem(tablet.store, { url: URL });

        await syncBoth();

        expect(await phone.getItems()).toMatchObject([{ url: URL }]);
    });
});

describe.each([
    ['ahead', YEAR_MS],
    ['behind', -YEAR_MS],
])('with one clock a year %s', (_, offsetMs) => {
    async function openSkewedPair() {
        const pair = await openDevicePair();
        pair.tablet.services.clock.setTime(TEST_START_TIME + offsetMs);
        const itemId = await insertTestItem(pair.phone.store);
        await pair.syncBoth();
        pair.advanceClocks(1000);
        return { ...pair, itemId };
    }

    test.each([
        ['phone', 'tablet'],
        ['tablet', 'phone'],
    ] as const)(
        'a concurrent edit on the %s loses to a later one on the %s',
        async (first, second) => {
            const pair = await openSkewedPair();

            await pair[first].write(setItemsColor, [pair.itemId], 'red');
            pair.advanceClocks(1000);
            await pair[second].write(setItemsColor, [pair.itemId], 'blue');
            await pair.syncBoth();

            expect(await pair[first].getItem(pair.itemId)).toMatchObject({ color: 'blue' });
        }
    );
});

describe('notes', () => {
    async function editNoteOnBothDevices() {
        const pair = await openPairWithItem({ note: 'Original' });
        await pair.phone.write(setItemNote, pair.itemId, 'Earlier');
        pair.advanceClocks(1000);
        await pair.tablet.write(setItemNote, pair.itemId, 'Later');
        await pair.syncBoth();
        return pair;
    }

    test('the last write wins, and the other text stays on both devices', async () => {
        const { phone, tablet, itemId } = await editNoteOnBothDevices();

        for (const device of [phone, tablet]) {
            expect(await device.getItem(itemId)).toMatchObject({ note: 'Later' });
            expect(await getConflictingNotes(device.store, itemId)).toEqual(['Earlier']);
        }
    });

    test('the other text outlasts a further edit', async () => {
        const { phone, tablet, itemId, syncBoth } = await editNoteOnBothDevices();

        await phone.write(setItemNote, itemId, 'Later still');
        await syncBoth();

        expect(await getConflictingNotes(tablet.store, itemId)).toEqual(['Earlier']);
    });

    test('a dismissal reaches the other device', async () => {
        const { phone, tablet, itemId, syncBoth } = await editNoteOnBothDevices();

        await phone.write(dismissConflictingNote, itemId, 'Earlier');
        await syncBoth();

        expect(await getConflictingNotes(tablet.store, itemId)).toEqual([]);
    });

    test('several edits on one device are no conflict', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem({ note: 'One' });

        for (const note of ['Two', 'Three']) await phone.write(setItemNote, itemId, note);
        await syncBoth();

        expect(await getConflictingNotes(tablet.store, itemId)).toEqual([]);
    });

    test('a note that arrives while the user types is kept', async () => {
        const { phone, tablet, itemId, syncBoth } = await openPairWithItem({ note: 'Original' });
        await phone.write(setItemNote, itemId, 'Arrived');
        await syncBoth();

        await tablet.write(setItemNote, itemId, 'Original, continued', 'user', 'Original');

        expect(await getConflictingNotes(tablet.store, itemId)).toEqual(['Arrived']);
    });
});
