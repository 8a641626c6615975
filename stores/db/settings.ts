import { recordFieldWrite } from './field-versions';
import type { RowReader, Transaction } from './transaction';

/** The settings that sync. Those of one device are in `device-state.ts`. */
export interface Settings {
    autoOrganize: boolean;
    readScreenshots: boolean;
}

const DEFAULT_SETTINGS: Settings = { autoOrganize: true, readScreenshots: true };

export async function getSettings(reader: RowReader): Promise<Settings> {
    const rows = await reader.getRows<{ name: keyof Settings; isEnabled: number }>(
        'SELECT name, is_enabled AS isEnabled FROM settings'
    );
    const settings = { ...DEFAULT_SETTINGS };
    for (const { name, isEnabled } of rows) settings[name] = isEnabled === 1;
    return settings;
}

export async function setSetting(
    transaction: Transaction,
    name: keyof Settings,
    isEnabled: boolean
): Promise<void> {
    await transaction.runStatement('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
        name,
        Number(isEnabled),
    ]);
    await recordFieldWrite(transaction, {
        recordType: 'setting',
        recordIds: [name],
        fieldGroup: 'value',
        rank: 0,
    });
    transaction.reportChange(['settings']);
}
