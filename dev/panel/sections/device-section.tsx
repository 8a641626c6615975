import type { ReactElement } from 'react';
import { SettingSelect } from '@/dev/panel/setting-select';
import type { PreviewControls } from '@/dev/preview-controls';
import { CATALOG_LOADERS } from '@/locales/catalogs';

const LANGUAGE_TAGS = Object.keys(CATALOG_LOADERS);
const languageNames = new Intl.DisplayNames('en', { type: 'language' });

export function DeviceSection({ controls }: { controls: PreviewControls }): ReactElement {
    const { settings } = controls;
    return (
        <section>
            <h2>Device</h2>
            <SettingSelect
                label="Frame"
                setting={settings.frame}
                options={[
                    ['small', 'Small phone (320)'],
                    ['phone', 'Phone (390)'],
                    ['tablet', 'Tablet (1024)'],
                    ['fill', 'Fill the window'],
                ]}
            />
            <SettingSelect
                label="Platform"
                setting={settings.os}
                options={[
                    ['ios', 'iOS'],
                    ['android', 'Android'],
                ]}
                isReloadNeeded
            />
            <SettingSelect
                label="Language"
                setting={settings.language}
                options={[
                    ['', 'The browser’s'],
                    ...LANGUAGE_TAGS.map((tag) => [tag, languageNames.of(tag) ?? tag] as const),
                ]}
            />
            <SettingSelect
                label="Network"
                setting={settings.network}
                options={[
                    ['unmetered', 'Wi-Fi'],
                    ['metered', 'Cellular'],
                    ['offline', 'Offline'],
                ]}
            />
            <SettingSelect
                label="Clock"
                setting={settings.clockOffsetDays}
                options={[
                    [0, 'Today'],
                    [1, 'Tomorrow'],
                    [4, 'In 4 days'],
                    [6, 'In 6 days'],
                    [31, 'In 31 days'],
                ]}
            />
        </section>
    );
}
