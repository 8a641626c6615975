import compact from 'lodash/compact';
import identity from 'lodash/identity';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/use-is-offline';
import type { ItemCard } from '@/stores/db/item-types';
import { ITEM_COLOR_VALUES } from '@/theme/colors';
import { getCardTitle, getStatusText } from './card-text';
import { hasPostCover, ItemCover, type RenderCardText } from './item-cover';
import { KIND_ICONS } from './kind-icons';
import { SelectionMark } from './selection-mark';

export const MAX_CARD_TAG_COUNT = 3;

export interface ItemCardViewProps extends Omit<PressableProps, 'children'> {
    card: ItemCard;
    /** Absent outside a selection. */
    isSelected?: boolean;
    renderText?: RenderCardText;
    /** The passage that matches a search, shown under the title. */
    snippet?: ReactNode;
}

/** One item in a grid. It keeps no state of the item, so a list can recycle it. */
export function ItemCardView({
    card,
    isSelected,
    renderText = identity,
    snippet,
    ...pressableProps
}: ItemCardViewProps): ReactElement {
    const { t } = useTranslation('library');
    const { t: translateCommon } = useTranslation();
    const title = getCardTitle(card);
    const statusText = getStatusText(card, useIsOffline(), t);
    // The state of an unread page is a sentence, and a source is a name.
    const statusLineCount = card.titleSource === 'placeholder' ? 2 : 1;
    const tagLine = card.tags.slice(0, MAX_CARD_TAG_COUNT).join(' · ');
    const colorName = card.color && translateCommon(`colors.${card.color}`);
    const isPost = hasPostCover(card);

    return (
        <Pressable
            role={isSelected === undefined ? 'button' : 'checkbox'}
            aria-checked={isSelected}
            aria-label={compact([title || card.excerpt, statusText, colorName, tagLine]).join(', ')}
            {...pressableProps}
        >
            <View>
                <ItemCover card={card} renderText={renderText} />
                {isSelected !== undefined && (
                    <SelectionMark
                        isSelected={isSelected}
                        isOverText={isPost || card.kind === 'text'}
                    />
                )}
            </View>
            <View className="gap-[3px] px-0.5 pt-2">
                {title !== '' && !isPost && (
                    <Text variant="cardTitle" numberOfLines={3}>
                        {renderText(title)}
                    </Text>
                )}
                {snippet}
                <View className="flex-row items-center gap-1">
                    <Icon icon={KIND_ICONS[card.kind]} size={12} color="muted" />
                    <Text
                        variant="caption"
                        color="muted"
                        numberOfLines={statusLineCount}
                        className="flex-1"
                    >
                        {renderText(statusText)}
                    </Text>
                    {card.color && (
                        <View
                            className="h-2.5 w-2.5 rounded-full"
                            style={{ backgroundColor: ITEM_COLOR_VALUES[card.color] }}
                        />
                    )}
                </View>
                {tagLine !== '' && (
                    <Text color="muted" numberOfLines={1} className="text-caption">
                        {renderText(tagLine)}
                    </Text>
                )}
            </View>
        </Pressable>
    );
}
