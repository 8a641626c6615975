import type { ReactElement } from 'react';
import type { UrlSetting } from '@/dev/browser/url-setting';
import { useSettingValue } from './use-setting-value';

interface SettingSelectProps<Value> {
    label: string;
    setting: UrlSetting<Value>;
    options: readonly (readonly [value: NoInfer<Value>, label: string])[];
    /** For a setting that the app reads only at launch. */
    isReloadNeeded?: boolean;
}

export function SettingSelect<Value extends string | number>({
    label,
    setting,
    options,
    isReloadNeeded = false,
}: SettingSelectProps<Value>): ReactElement {
    const currentValue = useSettingValue(setting);

    function selectOption(optionIndex: number): void {
        setting.setValue(options[optionIndex]?.[0] ?? currentValue);
        if (isReloadNeeded) location.reload();
    }

    return (
        <label className="panel-row">
            {label}
            <select
                value={currentValue}
                onChange={(event) => selectOption(event.target.selectedIndex)}
            >
                {options.map(([value, optionLabel]) => (
                    <option key={value} value={value}>
                        {optionLabel}
                    </option>
                ))}
                {/* The URL may hold a value that no option names. */}
                {!options.some(([value]) => value === currentValue) && (
                    <option>{currentValue}</option>
                )}
            </select>
        </label>
    );
}
