import { isSameYear } from 'date-fns/isSameYear';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KIND_ICONS } from '@/components/item-card/kind-icons';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';
import type { Item } from '@/stores/db/item-types';
import { isReadableKind } from '@/utils/item-kinds';
import { getReadingMinutes } from '@/utils/reading-time';
import { getUrlHost } from '@/utils/url-host';

/** The line under the title: where the item comes from, when it was saved and how long it is. */
export function ItemMetadata({ item }: { item: Item }): ReactElement {
    const { t } = useTranslation('item-detail');
    const { formatDate } = useFormatters();
    const { clock } = useServices();
    const dateStyle = isSameYear(item.createdAt, clock.getTime()) ? 'monthDay' : 'date';
    const readingMinutes = isReadableKind(item.kind) ? getReadingMinutes(item.wordCount) : 0;

    const metadataTexts = compact([
        item.community,
        item.developer,
        item.siteName || getUrlHost(item.url),
        t('facts.saved', { date: formatDate(item.createdAt, dateStyle) }),
        readingMinutes > 0 && t('facts.readingTime', { count: readingMinutes }),
        item.isArchived && t('facts.archived'),
    ]);

    return (
        <View className="flex-row items-center gap-1.5">
            <Icon icon={KIND_ICONS[item.kind]} size={14} color="muted" />
            <Text variant="footnote" color="muted" className="flex-1">
                {uniq(metadataTexts).join(' · ')}
            </Text>
        </View>
    );
}
