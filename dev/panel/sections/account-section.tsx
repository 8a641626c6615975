import type { ReactElement } from 'react';
import { SettingSelect } from '@/dev/panel/setting-select';
import type { PreviewControls } from '@/dev/preview-controls';

export function AccountSection({ controls }: { controls: PreviewControls }): ReactElement {
    const { settings, services } = controls;
    return (
        <section>
            <h2>Cloud drive and app store</h2>
            <SettingSelect
                label="Cloud"
                setting={settings.cloud}
                options={[
                    ['available', 'Available'],
                    ['slow', 'Slow'],
                    ['unreachable', 'Unreachable'],
                    ['refused', 'Refusing'],
                    ['signedOut', 'Signed out'],
                    ['storageFull', 'Storage full'],
                ]}
            />
            <SettingSelect
                label="Account"
                setting={settings.cloudAccount}
                options={[
                    ['first', 'First account'],
                    ['second', 'Second account'],
                ]}
            />
            <SettingSelect
                label="Purchase"
                setting={settings.billing}
                options={[
                    ['purchased', 'Succeeds'],
                    ['cancelled', 'Is cancelled'],
                    ['pending', 'Stays pending'],
                    ['failed', 'Fails'],
                    ['unreachable', 'Store unreachable'],
                ]}
            />
            <div className="panel-row">
                <button type="button" onClick={services.billing.completePurchase}>
                    Complete purchase
                </button>
                <button type="button" onClick={services.billing.revokePurchase}>
                    Refund
                </button>
            </div>
        </section>
    );
}
