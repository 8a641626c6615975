import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextSegment } from '@/lib/search/highlight';

/** Spans for the inside of a `Text`, with the matching segments highlighted. */
export function MarkedText({ segments }: { segments: readonly TextSegment[] }): ReactNode {
    return segments.map(({ text, isMatch }, index) =>
        isMatch ? (
            <NativeText key={index} testID="search-match" className="bg-highlight text-foreground">
                {text}
            </NativeText>
        ) : (
            text
        )
    );
}
