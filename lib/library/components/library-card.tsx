import { atom, useAtomValue, useSetAtom } from 'jotai';
import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ItemCardView } from '@/components/item-card/item-card-view';
import type { GridCardProps } from '@/components/item-grid';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { selectedIdsAtom, toggleSelectedAtom } from '@/lib/library/stores/selection-atoms';
import { useCardMatches } from '@/lib/search/hooks/use-card-matches';

const LONG_PRESS_DELAY_MS = 350;

/** A card that can be selected and shows search matches. It follows only its own selected state. */
export const LibraryCard = memo(function LibraryCard({
    card,
    onOpen,
}: GridCardProps): ReactElement {
    const { t } = useTranslation('library');
    const matchProps = useCardMatches(card);
    const isSelectedAtom = useMemo(
        () => atom((get) => get(selectedIdsAtom)?.has(card.id)),
        [card.id]
    );
    const isSelected = useAtomValue(isSelectedAtom);
    const isSelecting = isSelected !== undefined;
    const toggleSelected = useSetAtom(toggleSelectedAtom);

    function toggleCard(): void {
        Keyboard.dismiss();
        playSelectionHaptic();
        toggleSelected(card.id);
    }

    return (
        <ItemCardView
            {...matchProps}
            isSelected={isSelected}
            delayLongPress={LONG_PRESS_DELAY_MS}
            accessibilityActions={
                isSelecting ? [] : [{ name: 'select', label: t('selection.start') }]
            }
            onAccessibilityAction={toggleCard}
            onLongPress={toggleCard}
            onPress={isSelecting ? toggleCard : () => onOpen(card.id)}
        />
    );
});
