import fc from 'fast-check';
import {
    joinTextParts,
    MAX_PART_LENGTH,
    replaceTextPart,
    splitTextParts,
} from '@/lib/item-detail/text-parts';

const longText = fc
    .array(fc.tuple(fc.constantFrom('a', ' ', '\n', '😀', 'word '), fc.nat(5000)), {
        maxLength: 12,
    })
    .map((runs) => runs.map(([unit, count]) => unit.repeat(count)).join(''));

test('joining the parts of any text gives the text', () => {
    fc.assert(
        fc.property(longText, (text) => joinTextParts(splitTextParts(text)) === text),
        { seed: 1, numRuns: 100 }
    );
});

test('an empty text has one part to type in', () => {
    expect(splitTextParts('')).toEqual([{ text: '', separator: '' }]);
});

test('typing past the part length does not move text to another part', () => {
    const typedText = 'a'.repeat(MAX_PART_LENGTH + 1);

    const parts = replaceTextPart(splitTextParts('a'), 0, typedText);

    expect(parts).toEqual([{ text: typedText, separator: '' }]);
});

test('a long paste is split and keeps the line break that follows it', () => {
    const pastedText = 'word '.repeat(MAX_PART_LENGTH);
    const oldParts = [
        { text: 'first', separator: '\n' },
        { text: 'last', separator: '' },
    ];

    const parts = replaceTextPart(oldParts, 0, pastedText);

    expect(Math.max(...parts.map(({ text }) => text.length))).toBeLessThanOrEqual(MAX_PART_LENGTH);
    expect(joinTextParts(parts)).toBe(`${pastedText}\nlast`);
});
