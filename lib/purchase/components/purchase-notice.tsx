import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { IconComponent } from '@/components/ui/icon';
import { StatusNotice } from '@/components/ui/status-notice';
import type { NoticeName } from '@/lib/purchase/notices';

const ICONS: Record<NoticeName, IconComponent> = {
    pending: Hourglass,
    unreachable: WifiOff,
    priceFailed: CircleAlert,
    buyFailed: CircleAlert,
    restoreFailed: CircleAlert,
    nothingToRestore: Info,
};

export function PurchaseNotice({ name }: { name: NoticeName }): ReactElement {
    const { t } = useTranslation('purchase');
    const title = t(`notices.${name}.title`);
    // VoiceOver ignores live regions.
    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(title);
    }, [title]);

    return <StatusNotice icon={ICONS[name]} title={title} message={t(`notices.${name}.message`)} />;
}
