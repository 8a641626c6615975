import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { NoticeName } from '@/lib/purchase/notices';
import { mergeClasses } from '@/theme/merge-classes';

const FAILURE_ICON = { icon: CircleAlert, color: 'destructive' } as const;

const ICONS: Record<NoticeName, ComponentProps<typeof Icon>> = {
    pending: { icon: Hourglass, color: 'accent' },
    unreachable: { icon: WifiOff, color: 'muted' },
    priceFailed: FAILURE_ICON,
    buyFailed: FAILURE_ICON,
    restoreFailed: FAILURE_ICON,
    nothingToRestore: { icon: Info, color: 'muted' },
};

interface PurchaseNoticeProps {
    name: NoticeName;
    className?: string;
}

export function PurchaseNotice({ name, className }: PurchaseNoticeProps): ReactElement {
    const { t } = useTranslation('purchase');
    const title = t(`notices.${name}.title`);
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return (
        <View className={mergeClasses('flex-row gap-2.5 px-3.5 py-3', className)}>
            <Icon {...ICONS[name]} />
            <View className="flex-1 gap-0.5">
                <Text variant="cardTitle" className="pt-px">
                    {title}
                </Text>
                <Text variant="footnote" color="muted">
                    {t(`notices.${name}.message`)}
                </Text>
            </View>
        </View>
    );
}
