import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isTextLarge } from '@/components/large-text';
import { RowList } from '@/components/row-list';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useBulkEdit } from '@/hooks/use-bulk-edit';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useToast } from '@/hooks/use-toast';
import { EmptyTrashButton } from '@/lib/trash/components/empty-trash-button';
import { TrashRow } from '@/lib/trash/components/trash-row';
import { useTrashEntries } from '@/lib/trash/hooks/use-trash-entries';
import { getRemainingDayCount, RETENTION_DAY_COUNT } from '@/lib/trash/retention';
import { purgeItems } from '@/stores/db/purge';

export function TrashScreen(): ReactElement {
    const { t } = useTranslation(['trash', 'common']);
    const { entries, loadNextPage } = useTrashEntries();
    const time = useCurrentTime();
    const editItems = useBulkEdit();
    const runAction = useAction();
    const showToast = useToast();
    const [itemToPurge, setItemToPurge] = useState<{ id: string; title: string } | null>(null);
    const hasLargeText = isTextLarge();

    async function purgeItem(): Promise<void> {
        if (!itemToPurge) return;
        setItemToPurge(null);
        const { isDone } = await runAction(
            (store) => store.write((transaction) => purgeItems(transaction, [itemToPurge.id])),
            { isAllowedWhenLocked: true }
        );
        if (isDone) showToast({ message: t('delete.done'), icon: Trash });
    }

    const listHeader = (
        <View className="items-start gap-3">
            <Text variant="footnote" color="muted">
                {t('retention', { count: RETENTION_DAY_COUNT })}
            </Text>
            {hasLargeText && <EmptyTrashButton />}
        </View>
    );

    return (
        <Screen>
            <ScreenHeader title={t('common:screens.trash')}>
                {!hasLargeText && <EmptyTrashButton />}
            </ScreenHeader>
            <RowList
                testID="trash-list"
                rows={entries}
                getRowKey={({ card }) => card.id}
                renderRow={({ card, deletedAt }) => (
                    <TrashRow
                        card={card}
                        remainingDayCount={getRemainingDayCount(deletedAt, time)}
                        onRestore={() => editItems([card.id], { type: 'trash', isInTrash: false })}
                        onDelete={(title) => setItemToPurge({ id: card.id, title })}
                    />
                )}
                header={entries?.length ? listHeader : undefined}
                emptyState={
                    <EmptyState
                        icon={Trash}
                        title={t('empty.title')}
                        message={t('empty.message', { count: RETENTION_DAY_COUNT })}
                    />
                }
                onEndReached={loadNextPage}
            />
            <ConfirmDialog
                isOpen={itemToPurge !== null}
                title={t('delete.title')}
                message={t('delete.message', { title: itemToPurge?.title ?? '' })}
                confirmLabel={t('delete.action')}
                isDestructive
                onConfirm={purgeItem}
                onCancel={() => setItemToPurge(null)}
            />
        </Screen>
    );
}
