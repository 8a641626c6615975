import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SortStatusLine } from '@/lib/classification/components/sort-status-line';
import { OcrStatusNotice } from '@/lib/ocr/components/ocr-status-notice';
import { SummarySection } from '@/lib/summary/components/summary-section';
import type { Item } from '@/stores/db/item-types';
import { ItemMetadata } from './item-metadata';
import { ItemTags } from './item-tags';
import { NoteField } from './note-field';
import { PageStatusNotice } from './page-status-notice';
import { RecognizedText } from './recognized-text';
import { TitleField } from './title-field';
import { TopicAndColor } from './topic-and-color';

/** The details column. A section that does not apply to `item` renders nothing. */
export function ItemDetails({ item }: { item: Item }): ReactElement {
    return (
        <View className="gap-3.5">
            <View className="gap-1.5">
                <TitleField item={item} />
                <ItemMetadata item={item} />
                <TopicAndColor item={item} />
                <ItemTags item={item} />
                <SortStatusLine item={item} />
            </View>
            <PageStatusNotice item={item} />
            <SummarySection item={item} />
            <OcrStatusNotice item={item} />
            <RecognizedText item={item} />
            <NoteField item={item} />
        </View>
    );
}
