import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { networkSetting } from '@/dev/browser/network-monitor';
import type { FrameLayout } from './frame-layout';
import { useSettingValue } from './use-setting-value';

const NETWORK_ICONS = { offline: Plane, metered: Signal, unmetered: Wifi };

function StatusBar({ height }: { height: number }): ReactElement {
    const NetworkIcon = NETWORK_ICONS[useSettingValue(networkSetting)];
    return (
        <div className="status-bar" style={{ height }} aria-hidden>
            9:41
            <span>
                <NetworkIcon size={17} color="white" />
                <BatteryFull size={19} color="white" />
            </span>
        </div>
    );
}

/** A device's screen: gives `children` its size and safe area, and draws the system bars. */
export function DeviceFrame({
    layout: { width, height, insets, hasBezel },
    children,
}: {
    layout: FrameLayout;
    children: ReactNode;
}): ReactElement {
    const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
    return (
        <main className="device-frame" data-has-bezel={hasBezel} style={{ width, height }}>
            <SafeAreaFrameContext value={frame}>
                <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
            </SafeAreaFrameContext>
            <StatusBar height={insets.top} />
            {insets.bottom > 0 && <div className="home-indicator" />}
        </main>
    );
}
