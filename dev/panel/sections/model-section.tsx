import { type ReactElement, useEffect } from 'react';
import { SettingSelect } from '@/dev/panel/setting-select';
import type { PreviewControls } from '@/dev/preview-controls';

export function ModelSection({ controls }: { controls: PreviewControls }): ReactElement {
    const { settings, getRuntime } = controls;
    // On a phone, the app notices the change when it returns from the system's settings.
    useEffect(
        () =>
            settings.model.subscribe(async () => (await getRuntime()).modelMonitor.refreshStatus()),
        [settings, getRuntime]
    );
    return (
        <section>
            <h2>On-device intelligence</h2>
            <SettingSelect
                label="Model"
                setting={settings.model}
                options={[
                    ['available', 'Ready'],
                    ['unsupportedDevice', 'Unsupported device'],
                    ['unsupportedSystem', 'System too old'],
                    ['unsupportedLanguage', 'Unsupported language'],
                    ['disabled', 'Switched off'],
                    ['downloadable', 'Not downloaded'],
                    ['downloading', 'Downloading'],
                ]}
            />
            <SettingSelect
                label="Inference"
                setting={settings.inference}
                options={[
                    ['normal', 'Takes a second'],
                    ['slow', 'Takes 8 s'],
                    ['tooSlow', 'Takes over 60 s'],
                    ['busy', 'Busy'],
                    ['refused', 'Refusing'],
                ]}
            />
            <SettingSelect
                label="Screenshots"
                setting={settings.ocr}
                options={[
                    ['text', 'Read as a boarding pass'],
                    ['noText', 'Have no text'],
                    ['slow', 'Take 20 s'],
                    ['failed', 'Cannot be read'],
                ]}
            />
        </section>
    );
}
