import { memo, type ReactElement } from 'react';
import { PixelRatio, ScrollView, type TextStyle, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ReaderTypography } from '@/lib/reader/reader-appearance';
import type { ReaderRow } from '@/lib/reader/reader-rows';
import type { ContentBlock } from '@/utils/content-blocks';
import { CODE_FONT_FAMILY, CODE_SIZE_RATIO, InlineText } from './inline-text';
import { ReaderColumn } from './reader-column';
import { ReaderImage } from './reader-image';

/** By heading level, from 1. Deeper levels, such as a post's author, take the last ratio. */
const HEADING_SIZE_RATIOS = [1.1, 1.05, 0.92, 0.78];
/** Deeper lists would leave no width for their text on a phone. */
const MAX_LIST_DEPTH = 3;

interface BlockProps<Type extends ContentBlock['type']> {
    block: Extract<ContentBlock, { type: Type }>;
    typography: ReaderTypography;
}

function getBodyStyle({ fonts, fontSize, lineHeight }: ReaderTypography): TextStyle {
    return { fontFamily: fonts.regular, fontSize, lineHeight };
}

function BodyText({
    block,
    typography,
}: BlockProps<'paragraph' | 'listItem' | 'quote'>): ReactElement {
    return (
        <Text selectable style={getBodyStyle(typography)}>
            <InlineText spans={block.spans} typography={typography} />
        </Text>
    );
}

function Heading({ block, typography }: BlockProps<'heading'>): ReactElement {
    const ratio = HEADING_SIZE_RATIOS[Math.min(block.level, HEADING_SIZE_RATIOS.length) - 1] ?? 1;
    const fontSize = Math.round(typography.textSize * ratio);
    return (
        <Text
            selectable
            role="heading"
            variant={block.level <= 2 ? 'title' : 'heading'}
            style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
        >
            <InlineText spans={block.spans} />
        </Text>
    );
}

function ListItem({ block, typography }: BlockProps<'listItem'>): ReactElement {
    const { formatNumber } = useFormatters();
    const indent = typography.textSize * 1.3;
    return (
        <View
            className="flex-row"
            style={{ paddingStart: indent * Math.min(block.depth, MAX_LIST_DEPTH) }}
        >
            <Text
                aria-hidden={block.ordinal === undefined}
                color="muted"
                className="pe-1.5"
                style={[getBodyStyle(typography), { minWidth: indent * PixelRatio.getFontScale() }]}
            >
                {block.ordinal === undefined ? '•' : `${formatNumber(block.ordinal)}.`}
            </Text>
            <View className="flex-1">
                <BodyText block={block} typography={typography} />
            </View>
        </View>
    );
}

function Code({ block, typography }: BlockProps<'code'>): ReactElement {
    const fontSize = Math.round(typography.textSize * CODE_SIZE_RATIO);
    const lineHeight = Math.round(fontSize * 1.5);
    return (
        <ScrollView horizontal className="rounded-field bg-fill" contentContainerClassName="p-3.5">
            <Text selectable style={{ fontFamily: CODE_FONT_FAMILY, fontSize, lineHeight }}>
                {block.text.trimEnd()}
            </Text>
        </ScrollView>
    );
}

/** Returns the space above a row, in multiples of the text size. */
function getGapRatio({ block, previousType }: ReaderRow): number {
    if (previousType === null) return 0;
    if (previousType === 'heading') return 0.35;
    if (block.type === 'heading') return 1.4;
    return block.type === 'listItem' && previousType === 'listItem' ? 0.35 : 0.9;
}

interface BlockRowProps {
    itemId: string;
    row: ReaderRow;
    typography: ReaderTypography;
}

function BlockContent({ itemId, row: { block, start }, typography }: BlockRowProps): ReactElement {
    switch (block.type) {
        case 'heading':
            return <Heading block={block} typography={typography} />;
        case 'listItem':
            return <ListItem block={block} typography={typography} />;
        case 'code':
            // The key resets the horizontal scroll offset of a recycled row.
            return <Code key={start} block={block} typography={typography} />;
        case 'image':
            return <ReaderImage key={block.url} itemId={itemId} url={block.url} alt={block.alt} />;
        case 'paragraph':
        case 'quote':
            return <BodyText block={block} typography={typography} />;
    }
}

export const BlockRow = memo(function BlockRow(props: BlockRowProps): ReactElement {
    const { row, typography } = props;
    const gap = Math.round(typography.textSize * getGapRatio(row));
    if (row.block.type !== 'quote') {
        return (
            <ReaderColumn typography={typography} style={{ paddingTop: gap }}>
                <BlockContent {...props} />
            </ReaderColumn>
        );
    }
    // The rule beside a quotation continues through the gap between its paragraphs.
    const innerGap = row.previousType === 'quote' ? gap : 0;
    return (
        <ReaderColumn typography={typography} style={{ paddingTop: gap - innerGap }}>
            <View className="flex-row gap-4">
                <View className="w-[3px] bg-track" />
                <View className="flex-1" style={{ paddingTop: innerGap }}>
                    <BlockContent {...props} />
                </View>
            </View>
        </ReaderColumn>
    );
});
