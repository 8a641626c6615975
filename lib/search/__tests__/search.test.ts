import fc from 'fast-check';
import { moveItemsToTrash, setItemsArchived } from '@/stores/db/item-edits';
import { countItems, getItemIds, getItemPage } from '@/stores/db/item-lists';
import { openTestStore } from '@/test/create-test-services';
import { insertTestItem, insertTestItems } from '@/test/insert-test-item';
import { MAX_QUERY_LENGTH, parseSearchQuery } from '../search-query';

function getFilter(text) {
    return parseSearchQuery(text, 'en-US').filter;
}

function searchIds(store, text) {
    return getItemIds(store, getFilter(text));
}

test.each([
    ['Crème brûlée', 'creme'],
    ['Crème brûlée'.normalize('NFD'), 'CRÈME'],
    ['Crème brûlée', 'bru cre'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['Smørrebrød', 'smorrebrod'],
    ['œuvre', 'oeuvre'],
    ['Đà Nẵng', 'da nang'],
    ['Işık', 'isik'],
    ['İstanbul', 'istanbul'],
    ['Αθήνα', 'αθηνα'],
    ['Οδυσσέας', 'ΟΔΥΣ'],
    ['ёлка', 'елка'],
    ['مُحَمَّد', 'محمد'],
    ['שָׁלוֹם', 'שלום'],
    ['हिन्दी भाषा', 'भाषा'],
    ['ＷｉＦｉ', 'wifi'],
    ['東京の美味しいラーメン', 'ラーメン'],
    ['ガイドブック', 'ｶﾞｲﾄﾞ'],
    ['北京烤鸭做法', '烤鸭'],
    ['北京烤鸭做法', '鸭'],
    ['新しいiPhoneの噂', 'iphone'],
    ['ร้านอาหารไทย', 'อาหาร'],
    ['신라면을 끓이는 법', '라면'],
    ['don’t', "don't"],
    ['e-mail', 'e-mail'],
    ['C++', 'c++'],
    ['C++', 'c'],
    ['hy\u00adphen', 'hyphen'],
    ['Pizza🍕night', '🍕'],
    ['Salt AND pepper', 'AND'],
    ['Near the title', 'NEAR( title:'],
])('finds %s by typing %s', async (title, query) => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title });

    expect(await searchIds(store, query)).toEqual([itemId]);
});

test.each([
    ['默认', '默想'],
    ['Cooking', 'c++'],
    ['Cardboard', 'board'],
    ['Ridge walks', 'ridge runs'],
    ['Anything', '"'],
    ['Anything', '*'],
    ['Anything', '-'],
    ['Anything', '%'],
])('does not find %s by typing %s', async (title, query) => {
    const store = await openTestStore();
    await insertTestItem(store, { title });

    expect(await searchIds(store, query)).toEqual([]);
});

test.each([
    { bodyText: 'a lighthouse' },
    { ocrText: 'a lighthouse' },
    { note: 'a lighthouse' },
    { siteName: 'Lighthouse' },
    { developer: 'Lighthouse Labs' },
    { url: 'https://www.lighthouse.example/a' },
    { tags: [{ label: 'lighthouse', source: 'auto' }] },
    { topic: { name: 'Lighthouses', source: 'user' } },
])('searches %j', async (fields) => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, fields);

    expect(await searchIds(store, 'lighth')).toEqual([itemId]);
});

test('matches words that are spread over the title and the text', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Ridge', bodyText: 'walks' });

    expect(await searchIds(store, 'ridge walks')).toEqual([itemId]);
});

test('lists title matches before text matches, newest first within each', async () => {
    const store = await openTestStore();
    const newTitleId = await insertTestItem(store, { title: 'Fig', createdAt: 2000 });
    const oldTextId = await insertTestItem(store, { bodyText: 'fig', createdAt: 3000 });
    const newTextId = await insertTestItem(store, { bodyText: 'fig', createdAt: 4000 });
    const oldTitleId = await insertTestItem(store, { title: 'Fig', createdAt: 1000 });

    expect(await searchIds(store, 'fig')).toEqual([newTitleId, oldTitleId, newTextId, oldTextId]);
});

test('pages through title and text matches without a gap or a repeat', async () => {
    const store = await openTestStore();
    await insertTestItems(store, 70, { title: 'Fig' });
    await insertTestItems(store, 70, { bodyText: 'fig' });

    const pagedIds = [];
    let page = { nextCursor: undefined };
    do {
        page = await getItemPage(store, getFilter('fig'), page.nextCursor);
        pagedIds.push(...page.cards.map((card) => card.id));
    } while (page.nextCursor);

    expect(pagedIds).toEqual(await searchIds(store, 'fig'));
});

test('never searches the trash', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { title: 'Fig' });
    await store.write((transaction) => moveItemsToTrash(transaction, [itemId]));

    expect(await searchIds(store, 'fig')).toEqual([]);
});

test('counts archived matches separately', async () => {
    const store = await openTestStore();
    const [itemId] = await insertTestItems(store, 3, { title: 'Fig' });
    await store.write((transaction) => setItemsArchived(transaction, [itemId], true));

    expect(await countItems(store, getFilter('fig'))).toEqual({
        unarchivedCount: 2,
        archivedCount: 1,
    });
});

test('filters by color for a whole color word', async () => {
    const store = await openTestStore();
    const greenItemId = await insertTestItem(store, { title: 'Tea', color: 'green' });
    await insertTestItem(store, { title: 'Green tea' });

    expect(await searchIds(store, 'Green tea')).toEqual([greenItemId]);
});

test('searches for a quoted color word as text', async () => {
    const store = await openTestStore();
    await insertTestItem(store, { title: 'Tea', color: 'green' });
    const mentionId = await insertTestItem(store, { title: 'Green tea' });

    const { literalText } = parseSearchQuery('green tea', 'en-US');

    expect(await searchIds(store, literalText)).toEqual([mentionId]);
});

test('reads blank text as no search', () => {
    expect(parseSearchQuery(' \n', 'en-US')).toBeNull();
});

test('refuses a query past the length limit', () => {
    expect(() => parseSearchQuery('a'.repeat(MAX_QUERY_LENGTH + 1), 'en-US')).toThrow(RangeError);
});

test('accepts any typed text without an error', async () => {
    const store = await openTestStore();
    await fc.assert(
        fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), async (text) => {
            expect(await searchIds(store, `"${text}`)).toEqual([]);
        }),
        { seed: 1, numRuns: 300 }
    );
});
