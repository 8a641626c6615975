import type { ReactElement } from 'react';
import type { PreviewControls } from '@/dev/preview-controls';
import { AccountSection } from './sections/account-section';
import { DeviceSection } from './sections/device-section';
import { LibrarySection } from './sections/library-section';
import { ModelSection } from './sections/model-section';
import { ShareSection } from './sections/share-section';

interface DevPanelProps {
    controls: PreviewControls;
    onShared(): void;
    /** Given when the panel covers the app. */
    onClose?(): void;
}

export function DevPanel({ controls, onShared, onClose }: DevPanelProps): ReactElement {
    return (
        <aside className="dev-panel" aria-label="Dev panel" data-is-overlay={Boolean(onClose)}>
            <header>
                <h1>Dev panel</h1>
                {onClose && (
                    <button type="button" onClick={onClose}>
                        Close
                    </button>
                )}
            </header>
            <ShareSection controls={controls} onShared={onShared} />
            <LibrarySection controls={controls} />
            <DeviceSection controls={controls} />
            <ModelSection controls={controls} />
            <AccountSection controls={controls} />
        </aside>
    );
}
