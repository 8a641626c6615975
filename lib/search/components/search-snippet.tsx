import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { useStoreQuery } from '@/hooks/use-store-query';
import { getSearchSnippet } from '@/lib/search/snippet';
import { MarkedText } from './marked-text';

interface SearchSnippetProps {
    itemId: string;
    /** The text that the card already shows. */
    visibleText: string;
    words: readonly string[];
}

/** The passage that explains why an item matches. Only mounted cards read one. */
export function SearchSnippet({
    itemId,
    visibleText,
    words,
}: SearchSnippetProps): ReactElement | null {
    const { data: snippet } = useStoreQuery({
        key: ['snippet', itemId, visibleText, words],
        read: async (reader) => ({
            itemId,
            segments: await getSearchSnippet(reader, itemId, visibleText, words),
        }),
        itemId,
        keepsPreviousData: true,
    });
    // The previous snippet keeps the card's height while typing, unless the cell was recycled.
    if (snippet?.itemId !== itemId || !snippet.segments) return null;
    return (
        <Text variant="footnote" color="muted" numberOfLines={2}>
            <MarkedText segments={snippet.segments} />
        </Text>
    );
}
