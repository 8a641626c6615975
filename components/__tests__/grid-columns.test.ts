import { getColumnCount } from '@/components/grid-columns';

test.each([
    { contentWidth: 288, expectedCount: 2 },
    { contentWidth: 398, expectedCount: 2 },
    { contentWidth: 882, expectedCount: 4 },
    { contentWidth: 1288, expectedCount: 6 },
])('$contentWidth points hold $expectedCount columns', ({ contentWidth, expectedCount }) => {
    expect(getColumnCount(contentWidth, 1)).toBe(expectedCount);
});

test('a phone has one column at 200% text size', () => {
    expect(getColumnCount(358, 2)).toBe(1);
});
