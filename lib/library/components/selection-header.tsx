import { useAtomValue, useSetAtom } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useAction } from '@/hooks/use-action';
import { useScreenMargin } from '@/hooks/use-window-size';
import { selectedCountAtom, selectedIdsAtom } from '@/lib/library/stores/selection-atoms';
import { useMatchCounts } from '@/lib/search/hooks/use-match-counts';
import { getItemIds, type ItemFilter } from '@/stores/db/item-lists';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';

/** Three labels share one line, so each shrinks before it wraps or is cut. */
const BAR_TEXT_PROPS = {
    numberOfLines: 1,
    adjustsFontSizeToFit: true,
    minimumFontScale: 0.7,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

function HeaderButton({ label, onPress }: { label: string; onPress(): void }): ReactElement {
    return (
        <Pressable
            feedback="dim"
            className="min-h-11 min-w-11 shrink justify-center"
            onPress={onPress}
        >
            <Text color="accent" className="text-heading" {...BAR_TEXT_PROPS}>
                {label}
            </Text>
        </Pressable>
    );
}

/** Covers the title row during a selection. Select All takes the whole list of `filter`. */
export function SelectionHeader({ filter }: { filter: ItemFilter }): ReactElement {
    const { t } = useTranslation(['library', 'common']);
    const paddingHorizontal = useScreenMargin();
    const runAction = useAction();
    const selectedCount = useAtomValue(selectedCountAtom);
    const setSelectedIds = useSetAtom(selectedIdsAtom);
    const itemCount = useMatchCounts(filter)?.shownCount;
    const isAllSelected = itemCount !== undefined && selectedCount >= itemCount;

    async function selectAll(): Promise<void> {
        const result = await runAction((store) => getItemIds(store, filter), {
            isAllowedWhenLocked: true,
        });
        // The user may have cancelled the selection while the ids were read.
        if (result.isDone) setSelectedIds((selectedIds) => selectedIds && new Set(result.value));
    }

    return (
        <View
            testID="selection-header"
            className="absolute inset-x-0 top-0 z-20 min-h-[60px] flex-row items-center gap-3 bg-background"
            style={{ paddingHorizontal }}
        >
            <HeaderButton label={t('common:actions.cancel')} onPress={() => setSelectedIds(null)} />
            <Text
                role="heading"
                aria-live="polite"
                variant="heading"
                className="shrink grow text-center"
                {...BAR_TEXT_PROPS}
            >
                {t('selection.count', { count: selectedCount })}
            </Text>
            <HeaderButton
                label={t(isAllSelected ? 'selection.deselectAll' : 'selection.selectAll')}
                onPress={isAllSelected ? () => setSelectedIds(new Set()) : selectAll}
            />
        </View>
    );
}
