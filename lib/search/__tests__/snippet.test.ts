import { openTestStore } from '@/test/create-test-services';
import { insertTestItem } from '@/test/insert-test-item';
import { highlightWords } from '../highlight';
import { getSearchSnippet } from '../snippet';

function formatSegments(segments) {
    return segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
    ['Crème brûlée', ['creme', 'bru'], '[Crème] [brû]lée'],
    ['Straße', ['strass'], '[Straß]e'],
    ['Cardboard board', ['board'], 'Cardboard [board]'],
    ['北京烤鸭做法', ['烤鸭'], '北京[烤鸭]做法'],
    ['مُحَمَّد', ['محمد'], `[${'مُحَمَّد'.normalize('NFC')}]`],
])('highlights the typed part of %s', (text, words, expected) => {
    expect(formatSegments(highlightWords(text, words))).toBe(expected);
});

test('shows the passage around a match deep in the text', async () => {
    const store = await openTestStore();
    const bodyText = `${'The path climbs. '.repeat(200)}We took half board at each hut.`;
    const itemId = await insertTestItem(store, { bodyText });

    const snippet = await getSearchSnippet(store, itemId, 'Four days', ['board']);

    expect(formatSegments(snippet)).toBe('…We took half [board] at each hut.');
});

test('shows no passage when the card already shows every word', async () => {
    const store = await openTestStore();
    const itemId = await insertTestItem(store, { bodyText: 'Half board' });

    expect(await getSearchSnippet(store, itemId, 'Board games', ['board'])).toBeNull();
});
