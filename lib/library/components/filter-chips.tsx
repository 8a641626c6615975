import { useAtom } from 'jotai';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useScreenMargin } from '@/hooks/use-window-size';
import { useResetFilters } from '@/lib/library/hooks/use-reset-filters';
import { kindFilterAtom } from '@/lib/library/stores/filter-atoms';

const KIND_FILTERS = [undefined, 'web', 'photo', 'screenshot', 'video', 'app', 'text'] as const;

/** The kind chips, after a chip that removes the route's topic, tag or color. */
export function FilterChips({ scopeName }: { scopeName: string | null }): ReactElement {
    const { t } = useTranslation('library');
    const paddingHorizontal = useScreenMargin();
    const resetFilters = useResetFilters();
    const [selectedKind, setSelectedKind] = useAtom(kindFilterAtom);
    return (
        <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            // With two candidates, a tap on the iOS status bar would scroll neither.
            scrollsToTop={false}
        >
            <View className="flex-row gap-1.5 pb-2 pt-3" style={{ paddingHorizontal }}>
                {scopeName ? (
                    <Chip
                        variant="accent"
                        label={scopeName}
                        aria-label={t('header.removeFilter', { name: scopeName })}
                        endIcon={X}
                        className="max-w-[200px]"
                        onPress={() => resetFilters()}
                    />
                ) : null}
                {KIND_FILTERS.map((kind) => (
                    <Chip
                        key={kind ?? 'all'}
                        label={t(`kinds.${kind ?? 'all'}`)}
                        isSelected={kind === selectedKind}
                        className="px-[13px]"
                        onPress={() => setSelectedKind(kind)}
                    />
                ))}
            </View>
        </ScrollView>
    );
}
