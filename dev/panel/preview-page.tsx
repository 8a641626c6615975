import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PreviewControls } from '@/dev/preview-controls';
import { DevPanel } from './dev-panel';
import { DeviceFrame } from './device-frame';
import { type FrameLayout, frameSetting, getFrameLayout, panelSetting } from './frame-layout';
import { CONFIRMATION_DURATION_MS, ShareConfirmation } from './share-confirmation';
import { useSettingValue } from './use-setting-value';

const HANDLE_MAX_HEIGHT = 30;

function getHandleStyle(
    layout: FrameLayout,
    viewportHeight: number
): { top: number; height: number } {
    const height = Math.min(HANDLE_MAX_HEIGHT, layout.insets.top - 2);
    return { top: (viewportHeight - layout.height + layout.insets.top - height) / 2, height };
}

/** The app in a device frame, with the dev panel beside it or behind a handle. */
export function PreviewPage({
    controls,
    children,
}: {
    controls: PreviewControls;
    children: ReactNode;
}): ReactElement {
    const { width, height } = useWindowDimensions();
    const frameName = useSettingValue(frameSetting);
    const layout = useMemo(
        () => getFrameLayout(frameName, { width, height }),
        [frameName, width, height]
    );
    const hasPanel = useSettingValue(panelSetting) === 'shown';
    const [isOverlayOpen, setIsOverlayOpen] = useState(false);
    const [isConfirmationShown, setIsConfirmationShown] = useState(false);

    function confirmShare(): void {
        setIsOverlayOpen(false);
        setIsConfirmationShown(true);
        setTimeout(() => setIsConfirmationShown(false), CONFIRMATION_DURATION_MS);
    }

    const isPanelOpen = layout.isPanelBeside || isOverlayOpen;
    return (
        <div className="preview-page">
            <DeviceFrame layout={layout}>
                {children}
                {isConfirmationShown && <ShareConfirmation />}
            </DeviceFrame>
            {hasPanel && isPanelOpen && (
                <DevPanel
                    controls={controls}
                    onShared={confirmShare}
                    onClose={layout.isPanelBeside ? undefined : () => setIsOverlayOpen(false)}
                />
            )}
            {hasPanel && !isPanelOpen && (
                <button
                    type="button"
                    className="panel-handle"
                    style={getHandleStyle(layout, height)}
                    onClick={() => setIsOverlayOpen(true)}
                >
                    Dev panel
                </button>
            )}
        </div>
    );
}
