import truncate from 'lodash/truncate';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowList } from '@/components/row-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { Spinner } from '@/components/ui/spinner';
import { useOpenLibrary } from '@/hooks/use-app-navigation';
import { useScreenMargin } from '@/hooks/use-window-size';
import type { LabelEditor } from '@/lib/topics/hooks/use-label-editor';
import { filterLabels, type Label, type LabelType } from '@/lib/topics/labels';
import { LABEL_ICONS } from './label-mosaic';
import { LabelRow } from './label-row';

/** A list with more labels than this has a filter field. */
const MAX_UNFILTERED_COUNT = 12;
const MAX_QUOTED_TEXT_LENGTH = 40;

interface LabelListProps {
    type: LabelType;
    labels: readonly Label[] | undefined;
    editor: LabelEditor;
}

export function LabelList({ type, labels, editor }: LabelListProps): ReactElement {
    const { t } = useTranslation('topics');
    const paddingHorizontal = useScreenMargin();
    const openLibrary = useOpenLibrary();
    const [text, setText] = useState('');
    const matchingLabels = useMemo(() => labels && filterLabels(labels, text), [labels, text]);

    function openLabel({ id, itemCount, archivedCount }: Label): void {
        const isArchived = itemCount === 0 && archivedCount > 0;
        openLibrary(type === 'topic' ? { topicId: id, isArchived } : { tagKey: id, isArchived });
    }

    function renderEmptyState(): ReactElement {
        if (labels?.length) {
            const query = truncate(text, { length: MAX_QUOTED_TEXT_LENGTH, omission: '…' });
            return (
                <EmptyState
                    icon={Search}
                    title={t(`${type}.noMatch`, { query })}
                    className="justify-start"
                />
            );
        }
        const createAction = {
            label: t('create.title'),
            onPress: () => editor.openStep({ name: 'create' }),
        };
        return (
            <EmptyState
                icon={LABEL_ICONS[type]}
                title={t(`${type}.emptyTitle`)}
                message={t(`${type}.emptyMessage`)}
                action={type === 'topic' ? createAction : undefined}
            />
        );
    }

    if (!labels) {
        return (
            <View className="flex-1 items-center justify-center pb-24">
                <Spinner />
            </View>
        );
    }
    return (
        <>
            {(labels.length > MAX_UNFILTERED_COUNT || text !== '') && (
                <View className="w-full max-w-[465px] pb-1.5 pt-1" style={{ paddingHorizontal }}>
                    <SearchField
                        value={text}
                        placeholder={t(`${type}.filter`)}
                        onChangeText={setText}
                    />
                </View>
            )}
            <RowList
                testID="label-list"
                scrollKey={text}
                rows={matchingLabels}
                getRowKey={(label) => label.id}
                renderRow={(label) => (
                    <LabelRow
                        label={label}
                        size={type === 'topic' ? 'large' : 'small'}
                        onPress={() => openLabel(label)}
                        onOpenMenu={() => editor.openStep({ name: 'menu', label })}
                    />
                )}
                emptyState={renderEmptyState()}
            />
        </>
    );
}
