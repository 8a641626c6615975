import truncate from 'lodash/truncate';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getCardTitle, getSourceName } from '@/components/item-card/card-text';
import { isTextLarge } from '@/components/large-text';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { ItemCard } from '@/stores/db/item-types';
import { TrashThumbnail } from './trash-thumbnail';

/** From this many remaining days down, the count is red. */
const WARNING_DAY_COUNT = 3;
const MAX_QUOTED_TITLE_LENGTH = 80;

interface TrashRowProps {
    card: ItemCard;
    remainingDayCount: number;
    onRestore(): void;
    /** Receives the row's title, truncated for the confirmation dialog. */
    onDelete(title: string): void;
}

export function TrashRow({
    card,
    remainingDayCount,
    onRestore,
    onDelete,
}: TrashRowProps): ReactElement {
    const { t } = useTranslation('trash');
    const { t: translateLibrary } = useTranslation('library');
    const excerpt = card.excerpt?.replace(/\s+/g, ' ').trim();
    const fullTitle = getCardTitle(card) || excerpt || getSourceName(card, translateLibrary);
    const title = truncate(fullTitle, { length: MAX_QUOTED_TITLE_LENGTH, omission: '…' });
    const hasLargeText = isTextLarge();

    return (
        <View className={hasLargeText ? 'gap-3 py-3.5' : 'flex-row gap-3.5 py-3.5'}>
            <TrashThumbnail card={card} />
            <View className={hasLargeText ? undefined : 'flex-1'}>
                <Text numberOfLines={hasLargeText ? 3 : 2} className="font-semibold">
                    {fullTitle}
                </Text>
                <Text
                    variant="footnote"
                    color={remainingDayCount <= WARNING_DAY_COUNT ? 'destructive' : 'muted'}
                    className="mt-0.5"
                >
                    {remainingDayCount > 0
                        ? t('daysLeft', { count: remainingDayCount })
                        : t('expired')}
                </Text>
                <View className="mt-auto flex-row flex-wrap items-center gap-x-4 gap-y-3 pt-2.5">
                    <Button
                        label={t('restore')}
                        aria-label={t('restoreLabel', { title })}
                        icon={Undo}
                        variant="secondary"
                        size="small"
                        className="px-3"
                        onPress={onRestore}
                    />
                    <Button
                        label={t('delete.action')}
                        aria-label={t('delete.label', { title })}
                        variant="destructiveLink"
                        size="small"
                        onPress={() => onDelete(title)}
                    />
                </View>
            </View>
        </View>
    );
}
