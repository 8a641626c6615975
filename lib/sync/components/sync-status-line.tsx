import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/lib/sync/hooks/use-sync-status';
import { MAX_BAR_FONT_SCALE } from '@/theme/typography';
import { STATUS_ICONS } from './status-icons';

/** The drawer's last line. `onPress` opens Settings. */
export function SyncStatusLine({ onPress }: { onPress(): void }): ReactElement | null {
    const { t } = useTranslation('sync');
    const status = useSyncStatus();
    if (!status) return null;
    return (
        <Pressable
            feedback="dim"
            onPress={onPress}
            className="min-h-11 flex-row items-center gap-2 px-6"
        >
            <Icon icon={STATUS_ICONS[status.type].icon} size={16} color="muted" />
            <Text
                variant="footnote"
                color="muted"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="flex-1"
            >
                {t(`status.${status.type}`, { timeAgo: status.timeAgo })}
            </Text>
        </Pressable>
    );
}
