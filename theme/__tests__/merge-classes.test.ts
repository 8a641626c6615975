import { mergeClasses } from '@/theme/merge-classes';

test('keeps a text size next to a text color', () => {
    expect(mergeClasses('text-footnote', 'text-muted')).toBe('text-footnote text-muted');
});

test('treats a font weight class as a font family', () => {
    expect(mergeClasses('font-sans', 'font-semibold')).toBe('font-semibold');
});
